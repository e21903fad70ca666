import { KEPT_PHOTO } from '../../domain/limits';
import { inspectPhoto } from '../../domain/photoFormat';
import { Refusal } from '../../utils/refusal';

// About 270 dots an inch across the page.
const BEST = { maxEdge: 1800, quality: 0.8 };
const LEANER_QUALITY = 0.7;
const SMALLEST_EDGE = 200;

/** The kept file itself, where it needs no turning, stripping or scaling. */
async function asItIs(folder, name, maxLength) {
  const base64 = await folder.readBase64(name).catch(() => '');
  const pixels = base64.length <= maxLength && inspectPhoto(base64)?.barePixels;
  const fits = pixels && Math.max(pixels.width, pixels.height) <= KEPT_PHOTO.maxEdge;
  return fits && { ...pixels, base64 };
}

/** A copy for print of at most `maxLength` in base64, or null if the photo is missing or damaged. */
export async function printPhoto({ files, photos }, name, maxLength) {
  const kept = await asItIs(files.photos, name, maxLength);
  if (kept) return kept;

  let options = BEST;
  while (options.maxEdge >= SMALLEST_EDGE) {
    let copy;
    try {
      copy = await photos.shrink(files.photos.uri(name), { ...options, base64: true });
    } catch (error) {
      // A full disk says nothing about the photo.
      if (error instanceof Refusal) throw error;
      return null;
    }
    await Promise.allSettled([files.discard(copy.uri)]);
    // On a full disk Android leaves half a JPEG and reports success.
    if (!inspectPhoto(copy.base64)) throw new Refusal('errors.noSpace');
    if (copy.base64.length <= maxLength) return copy;

    const scale = Math.min(0.9, Math.sqrt(maxLength / copy.base64.length));
    const maxEdge = Math.floor(Math.max(copy.width, copy.height) * scale);
    options = { maxEdge, quality: LEANER_QUALITY };
  }
  throw new Error('The book has no room for this photo.');
}
