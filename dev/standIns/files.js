import { openFolder } from './folder';

// Reads the object URL by ranges, because `response.blob()` would copy the whole file first.
async function openReader(uri) {
  const { headers, body } = await fetch(uri);
  await body.cancel();
  const size = Number(headers.get('Content-Length'));
  let offset = 0;
  return {
    size,
    async read(length) {
      const start = offset;
      offset = Math.min(size, start + length);
      if (offset === start) return new Uint8Array();
      const piece = await fetch(uri, { headers: { Range: `bytes=${start}-${offset - 1}` } });
      return new Uint8Array(await piece.arrayBuffer());
    },
    // Nothing is held open between reads.
    close: async () => {},
  };
}

export async function openFiles() {
  const root = await navigator.storage.getDirectory();
  const [photos, safety, outbox] = await Promise.all(
    ['photos', 'safety', 'outbox'].map((name) => openFolder(root, name)),
  );
  return {
    photos,
    safety,
    outbox,
    openReader,
    discard: async (uri) => URL.revokeObjectURL(uri),
    // Temporary copies are object URLs here, and go with the page.
    clearLeftovers: async () => {},
  };
}
