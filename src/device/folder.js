import { File, FileMode } from 'expo-file-system';

/**
 * A flat folder of files, known by name. `locate` gives its `Directory` at each use, because the
 * app's container moves with updates.
 */
export function createFolder(locate) {
  const fileAt = (name) => new File(locate(), name);

  function makeRoomFor(name) {
    locate().create({ intermediates: true, idempotent: true });
    return fileAt(name);
  }

  return {
    uri: (name) => fileAt(name).uri,

    async list() {
      const directory = locate();
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },

    async remove(name) {
      const file = fileAt(name);
      if (file.exists) file.delete();
    },

    readText: async (name) => fileAt(name).text(),
    readBase64: async (name) => fileAt(name).base64(),
    writeText: async (name, text) => makeRoomFor(name).write(text),
    writeBase64: async (name, base64) => makeRoomFor(name).write(base64, { encoding: 'base64' }),
    copyIn: async (uri, name) => new File(uri).copy(makeRoomFor(name), { overwrite: true }),

    // On a full disk a handle throws, whereas `write` with `append` would crash iOS.
    async openWriter(name) {
      const file = makeRoomFor(name);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        write: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
  };
}
