import { posix } from 'node:path';

import {
  cacheFolder,
  documentFolder,
  makeFolders,
  pathOf,
  readFile,
  state,
  uriOf,
  writeFile,
} from './state';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' };

const allPaths = () => [...state.folders, ...state.files.keys()];

class Entry {
  constructor(parent, ...names) {
    this.path = posix.join(pathOf(parent.uri ?? parent), ...names);
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(uriOf(posix.dirname(this.path)));
  }

  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.path}: it does not exist`);
    for (const path of allPaths().filter((one) => `${one}/`.startsWith(`${this.path}/`))) {
      state.files.delete(path);
      state.folders.delete(path);
    }
  }
}

export class Directory extends Entry {
  get uri() {
    return `${uriOf(this.path)}/`;
  }

  get exists() {
    return state.folders.has(this.path);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists ? !idempotent : !intermediates && !this.parentDirectory.exists) {
      throw new Error(`Unable to create ${this.path}`);
    }
    makeFolders(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.path}`);
    return allPaths()
      .filter((path) => posix.dirname(path) === this.path)
      .map((path) => new (state.folders.has(path) ? Directory : File)(uriOf(path)));
  }
}

class FileHandle {
  constructor(path, mode) {
    Object.assign(this, { path, mode, offset: 0, size: readFile(path).length });
    state.unreleased.add(this);
  }

  contentFor(access) {
    if (!state.unreleased.has(this)) throw new Error('The file handle is closed');
    if (!this.mode.includes(access)) throw new Error(`The file was opened as "${this.mode}"`);
    return readFile(this.path);
  }

  readBytes(length) {
    const bytes = this.contentFor('r').subarray(this.offset, this.offset + length);
    this.offset += bytes.length;
    return Uint8Array.from(bytes);
  }

  writeBytes(bytes) {
    const old = this.contentFor('w');
    const end = this.offset + bytes.length;
    writeFile(this.path, Buffer.concat([old.subarray(0, this.offset), bytes, old.subarray(end)]));
    Object.assign(this, { offset: end, size: Math.max(this.size, end) });
  }

  close() {
    state.unreleased.delete(this);
  }
}

export class File extends Entry {
  get uri() {
    return uriOf(this.path);
  }

  get exists() {
    return state.files.has(this.path);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.path} already exists`);
    writeFile(this.path, '');
  }

  write(content, { encoding = 'utf8' } = {}) {
    writeFile(this.path, Buffer.from(content, encoding));
  }

  open(mode = FileMode.ReadWrite) {
    return new FileHandle(this.path, mode);
  }

  async text() {
    return readFile(this.path).toString('utf8');
  }

  async base64() {
    return readFile(this.path).toString('base64');
  }

  async copy(destination, { overwrite } = {}) {
    // It runs on another thread, so a caller that does not wait finds no file.
    await Promise.resolve();
    if (destination.exists && !overwrite) throw new Error(`${destination.path} already exists`);
    writeFile(destination.path, readFile(this.path));
  }
}

export const Paths = {
  get document() {
    return new Directory(uriOf(documentFolder()));
  },
  get cache() {
    return new Directory(uriOf(cacheFolder()));
  },
};
