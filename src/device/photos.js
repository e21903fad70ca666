import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { writing } from '../utils/refusal';
import { pickPhoto } from './pickPhoto';

// Decoders round as they please, so decode a little larger and let the resize set the exact size.
const DECODE_MARGIN = 1.25;

function fitWithin(maxEdge, { width, height }) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Writes an upright temporary JPEG with no metadata, at most `maxEdge` on its long edge. */
async function shrink(uri, { maxEdge, quality, base64 = false }) {
  let decoded, context, rendered;
  try {
    // expo-image downsamples while it decodes. The manipulator would take 800 MB for 200 MP.
    const limit = Math.ceil(maxEdge * DECODE_MARGIN);
    decoded = await Image.loadAsync(uri, { maxWidth: limit, maxHeight: limit });

    // Android's manipulator refuses a decoded animation, but reads the first frame of its file.
    context = ImageManipulator.manipulate(decoded.isAnimated ? uri : decoded);
    if (decoded.isAnimated || Math.max(decoded.width, decoded.height) > maxEdge) {
      context.resize(fitWithin(maxEdge, decoded));
    }
    rendered = await context.renderAsync();
    return await writing(() =>
      rendered.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64 }),
    );
  } finally {
    for (const held of [rendered, context, decoded]) held?.release();
    // `loadAsync` always caches on disk, and what it keeps may carry the photo's location.
    await Image.clearDiskCache();
  }
}

async function clearCache() {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export const photos = { pick: pickPhoto, shrink, clearCache };
