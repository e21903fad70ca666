import { localDay } from '../../domain/days';
import { countNewlyHidden } from '../../domain/memories';
import { mergeJournals } from '../../domain/merge';
import { foldSummers } from '../../domain/merge/unasked';
import { photosIn } from '../../domain/records';
import { createQueue } from '../../utils/queue';
import { Refusal, writing } from '../../utils/refusal';
import { removeTraces } from '../traces';
import { invalid } from './invalid';
import { backupSize } from './layout';
import { BACKUP_LIMITS, hasTooManyRecords } from './limits';
import { createPace } from '../pace';
import { readBackup, refuseAsUnreadable } from './readBackup';
import { surveyPhotos } from './surveyPhotos';

// The rest of the progress is for comparing photos.
const READING_SHARE = 0.95;

async function readFile(files, uri, { lease, pace }) {
  async function stagePhoto({ extension, base64 }) {
    const name = await lease.newName(extension);
    await writing(() => files.photos.writeBase64(name, base64));
    return name;
  }

  let reader;
  try {
    reader = await files.openReader(uri).catch(refuseAsUnreadable);
    return await readBackup(reader, { stagePhoto, pace: (done) => pace(done * READING_SHARE) });
  } finally {
    // The next launch removes a copy that resists.
    await Promise.allSettled([reader?.close()]);
    await Promise.allSettled([files.discard(uri)]);
  }
}

/**
 * Reads the picker's copy at `uri` and stages its photos, changing nothing in the journal. The caller
 * must `close()` the backup, which removes each staged photo that the journal did not take.
 */
export async function openBackup({ journal, device: { files } }, uri, watching) {
  const pace = createPace(watching);
  const lease = journal.leasePhotos();
  // Closing waits for a commit under way, whose photos it would otherwise remove.
  const inTurn = createQueue();
  let isOpen = true;

  const close = () =>
    inTurn(() => {
      isOpen = false;
      return lease.end();
    });
  const whileOpen = (task) =>
    inTurn(() => {
      if (!isOpen) throw new Error('The backup was closed, and its photos are gone.');
      return task();
    });

  try {
    const { exportedAt, records: read } = await readFile(files, uri, { lease, pace });
    await journal.opened;
    const names = [journal.store.getState(), read].flatMap((records) => photosIn(records));
    const photos = await surveyPhotos(files, names, pace);
    const records = foldSummers(read, photos.isSamePhoto);
    if (hasTooManyRecords(records)) throw invalid('backup.causes.tooManyRecords');
    await pace(1);
    return { exportedAt, records, photos, whileOpen, close };
  } catch (error) {
    await close();
    throw error;
  }
}

const mergeInto = (state, { records, photos }, choices) =>
  mergeJournals(state, records, { ...choices, isSamePhoto: photos.isSamePhoto });

/** `choices` is `{apart: {[incoming child's id]: true}, kept: {[conflict's id]: side}}`. */
export function previewMerge({ journal }, backup, choices) {
  const state = journal.store.getState();
  const { records, ...preview } = mergeInto(state, backup, choices);
  return { ...preview, hiddenMemories: countNewlyHidden(state, records, localDay()) };
}

export const previewReplace = ({ journal }, backup) => ({
  hiddenMemories: countNewlyHidden(journal.store.getState(), backup.records, localDay()),
});

function exportable(records, { sizeOf }) {
  if (hasTooManyRecords(records) || backupSize(records, sizeOf) > BACKUP_LIMITS.fileBytes) {
    throw new Refusal('backup.tooLargeToMerge');
  }
  return records;
}

export const mergeBackup = ({ journal }, backup, choices) =>
  backup.whileOpen(() =>
    journal.change((state) => exportable(mergeInto(state, backup, choices).records, backup.photos)),
  );

export async function replaceWithBackup(app, backup) {
  await backup.whileOpen(() => app.journal.change(() => ({ ...backup.records, drafts: [] })));
  // No photo is deleted while the backup holds its lease.
  await backup.close();
  await removeTraces(app);
}
