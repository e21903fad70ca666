import { readSafetyCopy } from './safetyCopy';
import { journalOfFile, oldestFirst } from './storageLayout';

/**
 * Every journal that has keys or files on the phone and is neither the open one nor adopted by it,
 * oldest first, as `{id, reason, copy}`. `copy` holds the records of its safety copy, where that
 * can be restored.
 */
export function findSetAside(folder, fileNames, { journalId, records, others }) {
  const ids = oldestFirst([...others.map(({ id }) => id), ...fileNames.map(journalOfFile)]);
  return Promise.all(
    ids
      .filter((id) => id !== journalId && !records.adopted.includes(id))
      .map(async (id) => {
        const stored = others.find((other) => other.id === id);
        const copy = await readSafetyCopy(folder, id);
        if (stored?.newer || copy?.newer) return { id, reason: 'newer', copy: null };
        return { id, reason: stored ? 'damaged' : 'wiped', copy: copy?.records ?? null };
      }),
  );
}
