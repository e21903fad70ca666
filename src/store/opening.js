import { copiedRevisions, readSafetyCopy } from './safetyCopy';
import { findSetAside } from './setAside';
import { journalOfFile, oldestFirst } from './storageLayout';

async function readStore(repository, { safety, photos }) {
  const listings = await Promise.allSettled([safety.list(), photos.list()]);
  const fileNames = listings.flatMap(({ value }) => value ?? []);
  const loaded = await repository.load(copiedRevisions(fileNames));
  const { journalId, documents, records } = loaded;

  // Only its files tell a wiped journal from a first run. A journal that is there needs none.
  const failed = listings.find(({ status }) => status === 'rejected');
  if (failed && !records.children.length) throw failed.reason;
  const setAside = failed ? [] : await findSetAside(safety, fileNames, loaded);
  return { ...records, status: 'ready', journalId, documents, setAside };
}

async function latestCopy(folder) {
  const latest = oldestFirst((await folder.list()).map(journalOfFile)).at(-1);
  return (await readSafetyCopy(folder, latest))?.records;
}

/**
 * The journal's first state, found without a write. When the store is unreadable it holds the
 * safety copy's records, which can be exported but not changed.
 */
export async function openingState(repository, files) {
  const state = await readStore(repository, files).catch(async () => ({
    ...(await latestCopy(files.safety).catch(() => undefined)),
    status: 'unreadable',
  }));
  return { ...state, shownChildId: state.settings?.selectedChildId ?? null };
}
