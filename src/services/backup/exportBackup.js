import { localDay } from '../../domain/days';
import { inspectPhoto } from '../../domain/photoFormat';
import { familyRecords, photosIn } from '../../domain/records';
import { findById } from '../../utils/lists';
import { Refusal } from '../../utils/refusal';
import { shareFile } from '../outbox';
import { backupParts, summerTexts } from './layout';
import { BACKUP_LIMITS, hasTooManyRecords } from './limits';
import { createPace } from '../pace';

const WRITE_BYTES = 256 * 1024;

/** Writes all texts through one buffer, and refuses a file that import would find too large. */
function createOutput(writer) {
  const encoder = new TextEncoder();
  const buffer = new Uint8Array(WRITE_BYTES);
  let filled = 0;
  let size = 0;

  async function flush() {
    size += filled;
    if (size > BACKUP_LIMITS.fileBytes) throw new Refusal('backup.tooLargeToExport');
    await writer.write(filled === WRITE_BYTES ? buffer : buffer.slice(0, filled));
    filled = 0;
  }

  async function add(text) {
    for (let at = 0; at < text.length;) {
      // The buffer is full before the end of a whole slice, so no character is ever split.
      const slice = text.slice(at, at + WRITE_BYTES + 1);
      const { read, written } = encoder.encodeInto(slice, buffer.subarray(filled));
      filled += written;
      at += read;
      if (at < text.length) await flush();
    }
  }

  return { add, flush };
}

/** `{mime, data}`, or null for a photo that is missing or that import would refuse. */
async function readPhoto(folder, name) {
  const data = await folder.readBase64(name).catch(() => '');
  const photo = inspectPhoto(data);
  return photo && photo.size <= BACKUP_LIMITS.photoBytes ? { ...photo, data } : null;
}

/** Returns the summers whose photo had to be left out. */
async function writeBackup(writer, { records, now, photos, pace }) {
  const output = createOutput(writer);
  const lacking = [];
  // Photos take nearly all the time. The last step is the rest of the file.
  const steps = photosIn(records).length + 1;
  let done = 0;

  async function addSummer(summer) {
    const photo = summer.photoPath && (await readPhoto(photos, summer.photoPath));
    for (const text of summerTexts(summer, photo)) await output.add(text);
    if (!summer.photoPath) return;
    done += 1;
    if (photo) return;
    const { firstName } = findById(records.children, summer.childId);
    lacking.push({ firstName, seasonYear: summer.seasonYear });
  }

  for (const part of backupParts(records, now)) {
    await (typeof part === 'string' ? output.add(part) : addSummer(part));
    await pace(done / steps);
  }
  await output.flush();
  return lacking;
}

/**
 * Writes the journal to a file and opens the share sheet with it. Progress reaches 1 when the file
 * is whole, just before the sheet opens.
 */
export async function exportBackup(app, watching) {
  const { journal, device } = app;
  const pace = createPace(watching);
  const now = new Date();
  const name = `summers-backup-${localDay(now)}.json`;
  let lackingPhotos;

  await journal.settle();
  const state = journal.store.getState();
  // An unreadable store leaves the safety copy's records in the state, which are worth saving.
  if (state.status !== 'ready' && !state.children.length) throw new Refusal('errors.unreadable');
  const records = familyRecords(state);
  if (hasTooManyRecords(records)) throw new Refusal('backup.tooLargeToExport');

  // The photos of this state stay, whatever is edited while the file is written.
  const lease = journal.leasePhotos();
  async function write(outbox) {
    const writer = await outbox.openWriter(name);
    try {
      lackingPhotos = await writeBackup(writer, {
        records,
        now,
        photos: device.files.photos,
        pace,
      });
    } finally {
      await writer.close();
    }
    // The sheet may never answer, and no deleted photo must wait for it.
    await lease.end();
    await pace(1);
  }

  try {
    await shareFile(app, { name, mimeType: 'application/json', write });
  } catch (error) {
    await lease.end();
    throw error;
  }
  return { lackingPhotos };
}
