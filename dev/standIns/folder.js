/** A folder in the browser's private file system, with the methods of src/device/folder.js. */
export async function openFolder(root, folderName) {
  const directory = await root.getDirectoryHandle(folderName, { create: true });
  const list = () => Array.fromAsync(directory.keys());
  const read = async (name) => (await directory.getFileHandle(name)).getFile();

  // `uri` must answer at once, so each file has its object URL ready.
  const urls = new Map();
  const publish = async (name) => urls.set(name, URL.createObjectURL(await read(name)));
  await Promise.all((await list()).map(publish));

  async function openWriter(name) {
    const file = await directory.getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    return {
      write: (content) => stream.write(content),
      async close() {
        await stream.close();
        await publish(name);
      },
    };
  }

  async function write(name, content) {
    const writer = await openWriter(name);
    await writer.write(content);
    await writer.close();
  }

  async function remove(name) {
    try {
      await directory.removeEntry(name);
    } catch (error) {
      if (error.name !== 'NotFoundError') throw error;
    }
    URL.revokeObjectURL(urls.get(name));
    urls.delete(name);
  }

  return {
    uri: (name) => urls.get(name) ?? `blob:${window.location.origin}/missing`,
    list,
    remove,
    readText: async (name) => (await read(name)).text(),
    readBase64: async (name) => (await (await read(name)).bytes()).toBase64(),
    writeText: write,
    writeBase64: async (name, base64) => write(name, Uint8Array.fromBase64(base64)),
    copyIn: async (uri, name) => write(name, await (await fetch(uri)).blob()),
    openWriter,
  };
}
