import { readSafetyCopy } from './safetyCopy';
import { journalOfFile } from './storageLayout';

/**
 * Every journal that has keys or files on the phone and is neither the open one nor adopted by it,
 * as `{id, reason, copy}`. `copy` holds the records of its safety copy, where that can be restored.
 */
export async function findSetAside(files, { journalId, records, others }) {
  const names = (await Promise.all([files.safety.list(), files.photos.list()])).flat();
  const ids = new Set([...others.map(({ id }) => id), ...names.map(journalOfFile)]);
  for (const id of [undefined, journalId, ...records.adopted]) ids.delete(id);

  return Promise.all(
    [...ids].map(async (id) => {
      const stored = others.find((other) => other.id === id);
      const copy = await readSafetyCopy(files.safety, id);
      if (stored?.newer || copy.newer) return { id, reason: 'newer', copy: null };
      return { id, reason: stored ? 'damaged' : 'wiped', copy: copy.records ?? null };
    }),
  );
}
