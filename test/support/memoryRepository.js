import { soundRecords } from '../../src/domain/records';
import { checksumOf } from '../../src/store/storageLayout';

const pluck = (saved, part) =>
  Object.fromEntries(Object.entries(saved).map(([collection, entry]) => [collection, entry[part]]));

/** The repository's methods, in memory. `load()` again stands for a restart. */
export function createMemoryRepository() {
  let live = {};
  let staged = {};
  let revision = 0;
  return {
    async load() {
      staged = {};
      const records = soundRecords(pluck(live, 'records'));
      return { journalId: '1-memory', documents: pluck(live, 'stored'), records, others: [] };
    },
    async save(collection, records) {
      const text = JSON.stringify(records);
      revision += 1;
      const stored = { revision, pieces: 1, checksum: checksumOf(text) };
      staged[collection] = { stored, records: JSON.parse(text) };
    },
    async commit() {
      live = { ...live, ...staged };
      staged = {};
      return pluck(live, 'stored');
    },
    async clear(journalIds) {
      if (journalIds) return;
      live = {};
      staged = {};
    },
  };
}
