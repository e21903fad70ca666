import { openFolder } from './folder';

// Streams the object URL, because `response.blob()` would copy the whole file first.
async function openReader(uri) {
  const { headers, body } = await fetch(uri);
  const reader = body.getReader({ mode: 'byob' });
  return {
    size: Number(headers.get('Content-Length')),
    read: async (length) => (await reader.read(new Uint8Array(length))).value,
    close: () => reader.cancel(),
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
