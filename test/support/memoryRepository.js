import { soundRecords } from '../../src/domain/records';

/** The repository's methods, in memory. `load()` again stands for a restart. */
export function createMemoryRepository() {
  let live = {};
  let staged = {};
  return {
    async load() {
      staged = {};
      return { journalId: '1-memory', records: soundRecords(live), others: [] };
    },
    async save(collection, records) {
      staged[collection] = JSON.parse(JSON.stringify(records));
    },
    async commit() {
      live = { ...live, ...staged };
      staged = {};
    },
    async clear(journalIds) {
      if (journalIds) return;
      live = {};
      staged = {};
    },
  };
}
