import { setItemThrough } from './setItem';

const CURSOR_WINDOW = 2 * 1024 * 1024;

/** async-storage on SQLite: each call is one transaction, and a row over 2 MB cannot be read. */
export function createAndroidStorage(disk) {
  const rows = new Map();

  function transact(verb, keys, size) {
    if (!disk.write(`${verb} ${keys.join(' ')}`, size)) throw [new Error('SQLITE_FULL')];
  }

  function multiSet(pairs) {
    const encoded = new Map(pairs.map(([key, value]) => [key, Buffer.from(value)]));
    const size = [...encoded.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    transact('set', [...encoded.keys()], size);
    for (const [key, bytes] of encoded) rows.set(key, bytes.toString());
  }

  const calls = {
    getAllKeys() {
      if (!disk.read('list keys')) throw new Error('Database Error');
      return [...rows.keys()].sort();
    },
    getItem(key) {
      if (!disk.read(`get ${key}`)) throw new Error('SQLITE_IOERR');
      if (Buffer.byteLength(rows.get(key) ?? '') > CURSOR_WINDOW) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows.get(key) || null;
    },
    multiSet,
    setItem: setItemThrough(multiSet),
    multiRemove(keys) {
      // Even a deletion needs room, for SQLite's rollback journal.
      transact('unset', keys, 1);
      for (const key of keys) rows.delete(key);
    },
  };

  return {
    open: () => calls,
    keys: () => Object.fromEntries(rows),
    setKey: (key, value) => (value === undefined ? rows.delete(key) : rows.set(key, value)),
    wipe: () => rows.clear(),
    everything: () => [...rows],
  };
}
