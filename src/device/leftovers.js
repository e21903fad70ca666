import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Where the pickers, the manipulator and expo-print put their copies, on both platforms.
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

const entriesOf = (directory) => (directory.exists ? directory.list() : []);

function empty(directory) {
  for (const entry of entriesOf(directory)) entry.delete();
}

/** iOS puts a picked document in `tmp/<bundle id>-Inbox`; the picker copies it and leaves it. */
export function clearInbox() {
  if (Platform.OS !== 'ios') return;
  entriesOf(new Directory(Paths.document.parentDirectory, 'tmp'))
    .filter((entry) => entry instanceof Directory && entry.name.endsWith('-Inbox'))
    .forEach(empty);
}

/** Removes a library's temporary copy, and leaves anything outside the cache alone. */
export async function discard(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

export async function clearLeftovers() {
  for (const name of LIBRARY_CACHES) empty(new Directory(Paths.cache, name));
  clearInbox();
}
