import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { Platform } from 'react-native';

export const onIos = Platform.OS === 'ios';

export const newContainer = () =>
  onIos
    ? `/var/mobile/Containers/Data/Application/${randomUUID()}`
    : `/data/${randomUUID()}/app.sunkept`;

/** What the fakes share. Files and folders are kept by their full path. */
export const state = {};

export const documentFolder = () => `${state.container}/${onIos ? 'Documents' : 'files'}`;
export const cacheFolder = () => `${state.container}/${onIos ? 'Library/Caches' : 'cache'}`;

export const uriOf = (path) => `file://${encodeURI(path)}`;
export const pathOf = (uri) => posix.resolve('/', decodeURI(uri.replace('file://', '')));

export function makeFolders(path) {
  for (let at = path; at !== '/'; at = posix.dirname(at)) state.folders.add(at);
}

export function readFile(path) {
  if (!state.files.has(path)) throw new Error(`No such file: ${path}`);
  return state.files.get(path);
}

export function writeFile(path, content) {
  if (!state.folders.has(posix.dirname(path))) throw new Error(`No such folder for ${path}`);
  const bytes = Buffer.from(content);
  // Writing is not atomic: a full disk leaves the start of the file.
  state.files.set(path, state.diskFull ? bytes.subarray(0, bytes.length / 2) : bytes);
  if (state.diskFull && bytes.length > 0) throw new Error('No space left on device');
}

/** Leaves a file in a library's folder of the cache, and gives its uri. */
export function leaveInCache(folder, extension, content, write = writeFile) {
  const path = `${cacheFolder()}/${folder}/${randomUUID()}.${extension}`;
  makeFolders(posix.dirname(path));
  write(path, content);
  return uriOf(path);
}

export function reset() {
  Object.assign(state, {
    container: newContainer(),
    files: new Map(),
    folders: new Set(),
    diskFull: false,
    photoAccess: 'all',
    nextPhoto: null,
    nextDocument: null,
    nextDate: null,
    permissionRequests: 0,
    largestDecode: 0,
    unreleased: new Set(),
    shared: [],
    printed: [],
  });
  makeFolders(documentFolder());
  makeFolders(cacheFolder());
}

reset();
