import { createPace } from '../../src/services/pace';
import { readBackup } from '../../src/services/backup/readBackup';
import { Refusal } from '../../src/utils/refusal';

/**
 * Runs the app's reader on a JSON string, or on bytes, at most `readSize` bytes at a time. Gives
 * `{data: {exportedAt, records, photos}}`, with each photo's base64 by its name, or `{error}`.
 */
export async function readBackupText(text, { readSize = Infinity } = {}) {
  const bytes = Buffer.from(text);
  const photos = {};
  let at = 0;
  const reader = {
    size: bytes.length,
    read: async (length) => bytes.subarray(at, (at += Math.min(length, readSize))),
  };
  function stagePhoto({ extension, base64 }) {
    const name = `photo-${Object.keys(photos).length}.${extension}`;
    photos[name] = base64;
    return name;
  }

  try {
    return { data: { ...(await readBackup(reader, { stagePhoto, pace: createPace() })), photos } };
  } catch (error) {
    if (error instanceof Refusal) return { error };
    throw error;
  }
}
