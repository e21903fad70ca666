import * as v from 'valibot';
import { soundRecords } from '../domain/records';
import { isNewerFormat, SCHEMA_VERSION } from '../domain/schemas';
import { jsonIn } from '../utils/json';
import {
  journalIdAfter,
  journalOfKey,
  journalsIn,
  keysOf,
  Pointer,
  pointerKey,
  splitDocument,
} from './storageLayout';

const readPointer = async (storage, journalId) =>
  jsonIn(await storage.getItem(pointerKey(journalId)));

/** A journal's pointer and records, or null when they cannot be understood. */
async function readJournal(storage, journalId) {
  const pointer = await readPointer(storage, journalId);
  if (!v.is(Pointer, pointer)) return null;
  const collections = await Promise.all(
    Object.entries(pointer.documents).map(async ([collection, stored]) => {
      const keys = keysOf(journalId, { [collection]: stored });
      const text = (await Promise.all(keys.map((key) => storage.getItem(key)))).join('');
      return [collection, (text.length === stored.length && jsonIn(text)) || null];
    }),
  );
  const records = soundRecords(Object.fromEntries(collections));
  return records && { documents: pointer.documents, records };
}

/**
 * The journal on async-storage. `save` stages a collection under fresh keys, and `commit` makes all
 * that is staged live with one write of the pointer. A failure of either drops what was staged.
 * The caller makes one call at a time.
 */
export function createRepository(storage) {
  let journalId = null;
  let live = null; // The pointer's documents, once there is a pointer.
  let staged = {};
  let revision = 0;
  let stale = [];

  const writePointer = (documents) =>
    storage.setItem(
      pointerKey(journalId),
      JSON.stringify({ schemaVersion: SCHEMA_VERSION, documents }),
    );

  /** Unused keys do no harm, so those that resist are tried again after the next commit. */
  async function discard(keys) {
    try {
      if (keys.length) await storage.multiRemove(keys);
    } catch {
      stale.push(...keys);
    }
  }

  function unstage() {
    const keys = keysOf(journalId, staged);
    staged = {};
    return keys;
  }

  function assertLoaded() {
    // On iOS, any write after a failed read drops the key that could not be read.
    if (!journalId) throw new Error('The store was not read, so it must not be written.');
  }

  /** A journal starts with its pointer, so that documents without one always mean damage. */
  async function claim() {
    assertLoaded();
    if (live) return;
    await writePointer({});
    live = {};
  }

  return {
    /**
     * Opens the latest journal. When that cannot be understood, it is left as it is and an empty
     * one takes its place. `others` lists every journal but the open one.
     */
    async load() {
      journalId = null;
      const keys = await storage.getAllKeys();
      const ids = journalsIn(keys);
      const latest = ids.at(-1);
      const found = latest && (await readJournal(storage, latest));
      const others = await Promise.all(
        (found ? ids.slice(0, -1) : ids).map(async (id) => ({
          id,
          newer: isNewerFormat(await readPointer(storage, id)),
        })),
      );

      journalId = found ? latest : journalIdAfter(latest);
      live = found ? found.documents : null;
      staged = {};
      stale = [];
      revision = Math.max(0, ...Object.values(live ?? {}).map((stored) => stored.revision));
      const used = new Set([pointerKey(journalId), ...keysOf(journalId, live ?? {})]);
      await discard(keys.filter((key) => journalOfKey(key) === journalId && !used.has(key)));
      return { journalId, records: found ? found.records : soundRecords({}), others };
    },

    async save(collection, records) {
      await claim();
      const text = JSON.stringify(records);
      const pieces = splitDocument(text);
      revision += 1;
      const fresh = { [collection]: { revision, pieces: pieces.length, length: text.length } };
      if (staged[collection])
        stale.push(...keysOf(journalId, { [collection]: staged[collection] }));
      Object.assign(staged, fresh);
      try {
        await storage.multiSet(keysOf(journalId, fresh).map((key, at) => [key, pieces[at]]));
      } catch (error) {
        await discard(unstage());
        throw error;
      }
    },

    async commit() {
      await claim();
      const next = { ...live, ...staged };
      const fresh = unstage();
      if (!fresh.length) return;
      try {
        await writePointer(next);
      } catch (error) {
        // iOS keeps the failed pointer in memory, and its next write would persist it. Until the
        // old one is back, the documents of both must stay.
        stale.push(...fresh);
        await writePointer(live);
        await discard(stale.splice(0));
        throw error;
      }
      const used = new Set(keysOf(journalId, next));
      stale.push(...keysOf(journalId, live).filter((key) => !used.has(key)));
      live = next;
      await discard(stale.splice(0));
    },

    /** Removes the keys of other journals by their ids. With no argument, removes every journal. */
    async clear(journalIds) {
      assertLoaded();
      const keys = await storage.getAllKeys();
      const ids = journalIds ?? journalsIn(keys);
      const doomed = keys.filter((key) => ids.includes(journalOfKey(key)));
      if (doomed.length) await storage.multiRemove(doomed);
      if (ids.includes(journalId)) {
        live = null;
        staged = {};
      }
    },
  };
}
