import { openFolder } from './folder';

async function openReader(uri) {
  const blob = await (await fetch(uri)).blob();
  let offset = 0;
  return {
    size: blob.size,
    async read(length) {
      const piece = blob.slice(offset, offset + length);
      offset += piece.size;
      return new Uint8Array(await piece.arrayBuffer());
    },
    // A blob holds nothing open.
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
