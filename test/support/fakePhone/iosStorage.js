import { setItemThrough } from './setItem';

const INLINE_LENGTH = 1024;
const IN_FILE = null;

/**
 * async-storage on iOS. A manifest lists the keys and holds the short values; a longer value has a
 * file of its own. A process changes the manifest in memory, then writes all of it.
 */
export function createIosStorage(disk) {
  let saved = new Map();
  const valueFiles = new Map();

  function open() {
    const manifest = new Map(saved);
    const cache = new Map();

    function writeManifest(verb, keys) {
      const size = JSON.stringify([...manifest]).length;
      if (!disk.write(`${verb} ${keys.join(' ')}`, size)) {
        return [new Error('Failed to write manifest file.')];
      }
      saved = new Map(manifest);
      return [];
    }

    // Only a listed key loses its file. The library would not report a failure, so none is made.
    function removeFile(key) {
      if (manifest.get(key) !== IN_FILE) return;
      disk.write(`remove value ${key}`);
      valueFiles.delete(key);
      cache.delete(key);
    }

    function multiSet(pairs) {
      const errors = [];
      const changed = [];
      for (const [key, value] of pairs) {
        if (value.length <= INLINE_LENGTH) {
          removeFile(key);
          manifest.set(key, value);
          changed.push(key);
          continue;
        }
        cache.set(key, value);
        if (value.isWellFormed() && disk.write(`write value ${key}`, Buffer.byteLength(value))) {
          valueFiles.set(key, value);
          if (manifest.get(key) !== IN_FILE) changed.push(key);
          manifest.set(key, IN_FILE);
        } else {
          errors.push(new Error('Failed to write value.'));
        }
      }
      if (changed.length) errors.push(...writeManifest('set', changed));
      if (errors.length) throw errors;
    }

    return {
      getAllKeys() {
        if (!disk.read('list keys')) throw new Error('Failed to read storage file.');
        return [...manifest.keys()].reverse();
      },
      getItem(key) {
        if (manifest.get(key) !== IN_FILE) return manifest.get(key) || null;
        if (cache.has(key)) return cache.get(key);
        const readable = disk.read(`get ${key}`);
        if (!readable || !valueFiles.has(key)) manifest.delete(key);
        if (!readable) throw new Error('Failed to read storage file.');
        return valueFiles.get(key)?.replace(/^\ufeff/, '') ?? null;
      },
      multiSet,
      setItem: setItemThrough(multiSet),
      multiRemove(keys) {
        const listed = keys.filter((key) => manifest.has(key));
        for (const key of listed) {
          removeFile(key);
          manifest.delete(key);
        }
        const errors = listed.length ? writeManifest('unset', listed) : [];
        if (errors.length) throw errors;
      },
    };
  }

  return {
    open,
    keys: () =>
      Object.fromEntries([...saved].map(([key, value]) => [key, value ?? valueFiles.get(key)])),
    setKey(key, value) {
      saved.delete(key);
      valueFiles.delete(key);
      if (value === undefined) return;
      if (value.length > INLINE_LENGTH) valueFiles.set(key, value);
      saved.set(key, valueFiles.has(key) ? IN_FILE : value);
    },
    // Only the manifest is replaced: the files of long values stay, with nothing to list them.
    wipe: () => saved.clear(),
    everything: () => [...[...saved].filter(([, value]) => value !== IN_FILE), ...valueFiles],
  };
}
