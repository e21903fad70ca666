import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { createFolder } from './folder';
import { clearLeftovers, discard } from './leftovers';

// plugins/withoutICloudBackup.js marks this folder at launch. Deleting it would lose the mark.
const HOME = 'sunkept';

async function openReader(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size,
    read: async (length) => handle.readBytes(length),
    close: async () => handle.close(),
  };
}

export const files = {
  photos: createFolder(() => new Directory(Paths.document, HOME, 'photos')),
  safety: createFolder(() => new Directory(Paths.document, HOME, 'safety')),
  outbox: createFolder(() => new Directory(Paths.cache, 'outbox')),
  openReader,
  discard,
  clearLeftovers,
};
