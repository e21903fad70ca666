import { randomUUID } from 'node:crypto';
import { Refusal, refusingAs } from '../../../src/utils/refusal';
import { sizeOfImage } from './jpeg';

/** The device on files in memory. Libraries leave their copies under `cache/`. */
export function createDevice(disk, world, { bind }) {
  const { files } = world;
  const root = () => `file:///container-${world.container}/`;
  const uriOf = (path) => root() + path;
  const pathOf = (uri) => uri.replace(root(), '');
  const pathsIn = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

  function read(path) {
    if (!disk.read(`read ${path}`) || !files.has(path)) throw new Error(`Cannot read ${path}`);
    return files.get(path);
  }

  function write(path, bytes, before = Buffer.alloc(0)) {
    const put = (length) => files.set(path, Buffer.concat([before, bytes.subarray(0, length)]));
    if (!disk.write(`write ${path}`, bytes.length, () => put(bytes.length >> 1))) {
      throw new Error('Le volume est plein.');
    }
    put(bytes.length);
  }

  function remove(path) {
    if (!files.has(path)) return;
    if (!disk.write(`remove ${path}`)) throw new Error(`Cannot remove ${path}`);
    files.delete(path);
  }

  function leaveCopy(library, bytes) {
    if (!bytes) return null;
    const path = `cache/${library}/${randomUUID()}`;
    write(path, bytes);
    return uriOf(path);
  }

  const folder = (name) => ({
    uri: (file) => uriOf(`${name}/${file}`),
    ...bind({
      list() {
        if (!disk.read(`list ${name}`)) throw new Error(`Cannot list ${name}`);
        return pathsIn(name).map((path) => path.slice(name.length + 1));
      },
      remove: (file) => remove(`${name}/${file}`),
      readText: (file) =>
        new TextDecoder('utf-8', { fatal: world.platform === 'ios' }).decode(
          read(`${name}/${file}`),
        ),
      readBase64: (file) => read(`${name}/${file}`).toString('base64'),
      writeText: (file, text) => write(`${name}/${file}`, Buffer.from(text)),
      writeBase64: (file, base64) => write(`${name}/${file}`, Buffer.from(base64, 'base64')),
      copyIn: (uri, file) => write(`${name}/${file}`, read(pathOf(uri))),
      openWriter(file) {
        const path = `${name}/${file}`;
        write(path, Buffer.alloc(0));
        return bind({ write: (bytes) => write(path, bytes, files.get(path)), close() {} });
      },
    }),
  });

  function openReader(uri) {
    const bytes = read(pathOf(uri));
    let at = 0;
    const next = (length) => new Uint8Array(bytes.subarray(at, (at += length)));
    return { size: bytes.length, ...bind({ read: next, close() {} }) };
  }

  /** The result keeps the picture's bytes, so that a test can follow them. */
  function shrink(uri, options) {
    const bytes = read(pathOf(uri));
    const { width, height } = sizeOfImage(bytes);
    const scale = Math.min(1, options.maxEdge / Math.max(width, height));
    const path = `cache/ImageManipulator/${randomUUID()}`;
    world.shrunk.push({ uri, ...options });
    try {
      write(path, bytes);
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      // Android ignores a failed encode, and hands over half a file.
      if (world.platform === 'ios') throw new Refusal('errors.noSpace');
    }
    return {
      uri: uriOf(path),
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      ...(options.base64 && { base64: files.get(path).toString('base64') }),
    };
  }

  function share(uri, { name, mimeType }) {
    if (!world.canShare) return 'unavailable';
    const bytes = read(pathOf(uri));
    world.shared.push({ name, mimeType, uri, bytes, text: bytes.toString() });
    return world.platform === 'ios' ? 'closed' : 'handedOver';
  }

  const photos = bind({
    pick: () => leaveCopy('ImagePicker', world.offers.photos.shift()),
    shrink,
    clearCache: () => pathsIn('imageCache').forEach(remove),
  });

  return {
    newId: randomUUID,
    files: {
      photos: folder('photos'),
      safety: folder('safety'),
      outbox: folder('outbox'),
      ...bind({
        openReader,
        discard: (uri) => (/^(cache|outbox)\//.test(pathOf(uri)) ? remove(pathOf(uri)) : undefined),
        clearLeftovers: () => pathsIn('cache').forEach(remove),
      }),
    },
    photos: { ...photos, pick: () => refusingAs('errors.photoUnavailable', photos.pick) },
    ...bind({
      pickDocument: () => leaveCopy('DocumentPicker', world.offers.documents.shift()),
      share,
      printToFile(job) {
        world.printed.push(job);
        return leaveCopy('Print', Buffer.from(`%PDF-1.7\n${job.html}\n%%EOF\n`));
      },
    }),
  };
}
