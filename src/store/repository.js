import * as v from 'valibot';
import { soundRecords } from '../domain/records';
import { isNewerFormat, SCHEMA_VERSION } from '../domain/schemas';
import { jsonIn } from '../utils/json';
import {
  checksumOf,
  INLINE_LENGTH,
  journalIdAfter,
  journalOfKey,
  keysOf,
  oldestFirst,
  Pointer,
  pointerKey,
  revisionOf,
  splitDocument,
} from './storageLayout';

const FILLER = ' '.repeat(INLINE_LENGTH + 1);

const readPointer = async (storage, journalId) =>
  jsonIn(await storage.getItem(pointerKey(journalId)));

/** A journal's documents and records, or null when they are damaged or have lost a commit. */
async function readJournal(storage, journalId, knownRevision = 0) {
  const pointer = await readPointer(storage, journalId);
  if (!v.is(Pointer, pointer) || revisionOf(pointer.documents) < knownRevision) return null;
  const collections = await Promise.all(
    Object.entries(pointer.documents).map(async ([collection, stored]) => {
      const keys = keysOf(journalId, { [collection]: stored });
      const text = (await Promise.all(keys.map((key) => storage.getItem(key)))).join('');
      return [collection, checksumOf(text) === stored.checksum && jsonIn(text)];
    }),
  );
  if (collections.some(([, records]) => !records)) return null;
  // The records were checked before they were written, and these are the same bytes.
  const records = { ...soundRecords({}), ...Object.fromEntries(collections) };
  return { documents: pointer.documents, records };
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
  // iOS keeps a failed write in memory, where reading cannot tell it from one that is on disk.
  let diskInDoubt = false;
  const recordsOf = new WeakMap();

  async function writePointer(documents) {
    const pointer = JSON.stringify({ schemaVersion: SCHEMA_VERSION, documents });
    diskInDoubt = true;
    await storage.setItem(pointerKey(journalId), pointer);
    diskInDoubt = false;
    live = documents;
  }

  /** iOS can remove a long value's file only once its manifest lists that file. */
  const listFiles = (keys) => keys.length && storage.multiSet(keys.map((key) => [key, FILLER]));

  /** Removes the keys of `otherIds`, and those of the open journal that are not in use. */
  async function sweep(otherIds = []) {
    if (diskInDoubt && live) await writePointer(live);
    const owners = [journalId, ...otherIds];
    const used = new Set([live ?? {}, staged].flatMap((some) => keysOf(journalId, some)));
    if (live) used.add(pointerKey(journalId));
    const keys = await storage.getAllKeys();
    const unused = keys.filter((key) => owners.includes(journalOfKey(key)) && !used.has(key));
    if (!unused.length) return;
    diskInDoubt = true;
    await storage.multiRemove(unused);
    diskInDoubt = false;
  }

  // Unused keys do not change how a commit went. The next commit or `clear` tries them again.
  const trySweep = () => Promise.allSettled([sweep()]);

  function assertLoaded() {
    // On iOS, any write after a failed read drops the key that could not be read.
    if (!journalId) throw new Error('The store was not read, so it must not be written.');
  }

  async function staging(task) {
    assertLoaded();
    try {
      // A journal starts with its pointer, so that documents without one always mean damage.
      if (!live) await writePointer({});
      await task();
    } catch (error) {
      staged = {};
      await trySweep();
      throw error;
    }
  }

  async function stage(collection, records) {
    const text = JSON.stringify(records);
    const pieces = splitDocument(collection, text);
    revision += 1;
    const fresh = { revision, pieces: pieces.length, checksum: checksumOf(text) };
    const keys = keysOf(journalId, { [collection]: fresh });
    await listFiles(keys.filter((_, at) => pieces[at].length > INLINE_LENGTH));
    await storage.multiSet(keys.map((key, at) => [key, pieces[at]]));
    staged[collection] = fresh;
    recordsOf.set(fresh, records);
  }

  /** Android can delete its database while the app runs. What it lost is still in memory. */
  async function stageWhatIsMissing() {
    const present = new Set(await storage.getAllKeys());
    for (const [collection, stored] of Object.entries({ ...live, ...staged })) {
      if (keysOf(journalId, { [collection]: stored }).every((key) => present.has(key))) continue;
      await stage(collection, recordsOf.get(stored));
    }
  }

  return {
    /**
     * Opens the latest journal. When that cannot be understood, it is left as it is and an empty
     * one takes its place. `others` lists every journal but the open one. `knownRevisions` says,
     * by id, how far each journal is known to have come.
     */
    async load(knownRevisions = {}) {
      journalId = null;
      const ids = oldestFirst((await storage.getAllKeys()).map(journalOfKey));
      const latest = ids.at(-1);
      const found = latest && (await readJournal(storage, latest, knownRevisions[latest]));
      const others = await Promise.all(
        (found ? ids.slice(0, -1) : ids).map(async (id) => ({
          id,
          newer: isNewerFormat(await readPointer(storage, id)),
        })),
      );

      const { documents, records } = found || { documents: {}, records: soundRecords({}) };
      journalId = found ? latest : journalIdAfter([...ids, ...Object.keys(knownRevisions)]);
      live = found ? documents : null;
      staged = {};
      revision = revisionOf(documents);
      for (const [name, stored] of Object.entries(documents)) recordsOf.set(stored, records[name]);
      return { journalId, documents, records, others };
    },

    save: (collection, records) => staging(() => stage(collection, records)),

    /** Returns the `documents` that are live now. */
    async commit() {
      await staging(async () => {
        await stageWhatIsMissing();
        if (Object.keys(staged).length) await writePointer({ ...live, ...staged });
      });
      staged = {};
      await trySweep();
      return live;
    },

    /** Removes these other journals, and any unused key. With no argument, removes every journal. */
    async clear(journalIds, unlistedKeys = []) {
      assertLoaded();
      // When iOS wipes itself it only forgets its keys: the files of long values stay.
      await listFiles(unlistedKeys);
      if (journalIds) return sweep(journalIds);
      live = null;
      staged = {};
      return sweep(oldestFirst((await storage.getAllKeys()).map(journalOfKey)));
    },
  };
}
