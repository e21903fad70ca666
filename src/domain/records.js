import * as v from 'valibot';
import { seasonKey } from './memories';
import { RECORD_LISTS, Settings, STORED_SCHEMAS } from './schemas';

const STORED_LISTS = Object.keys(STORED_SCHEMAS);

export const emptyRecords = (hemisphere) => ({
  settings: { hemisphere, language: 'system', selectedChildId: null },
  ...Object.fromEntries(STORED_LISTS.map((list) => [list, []])),
});

/** The family's journal, without whatever else `state` holds. */
export const familyRecords = ({ settings, children, summers, intentions, milestones }) => ({
  settings,
  children,
  summers,
  intentions,
  milestones,
});

const PARENTS = {
  summers: ['childId', 'children'],
  intentions: ['summerId', 'summers'],
  milestones: ['childId', 'children'],
};

/**
 * The first record that does not fit with the others, as `{fault, list, position}`, or null.
 * With `changed`, only what a change to those lists can have broken is looked at.
 */
export function findMisfit(records, changed = RECORD_LISTS) {
  for (const list of RECORD_LISTS) {
    const [link, parents] = PARENTS[list] ?? [];
    if (!changed.includes(list) && !changed.includes(parents)) continue;
    const parentIds = new Set(records[parents]?.map((parent) => parent.id));
    const ids = new Set();
    const seasons = new Set();
    for (const record of records[list]) {
      const position = ids.size;
      if (ids.add(record.id).size === position) return { fault: 'duplicateId', list, position };
      if (link && !parentIds.has(record[link])) return { fault: 'orphan', list, position };
      if (
        list === 'summers' &&
        seasons.add(seasonKey(record.childId, record.seasonYear)).size === position
      ) {
        return { fault: 'duplicateSummer', list, position };
      }
    }
  }
  return null;
}

const StoredRecords = v.object({
  settings: v.optional(Settings),
  ...Object.fromEntries(
    STORED_LISTS.map((list) => [list, v.optional(v.array(STORED_SCHEMAS[list]), [])]),
  ),
});

/** The records in what was read from the phone's own storage, or null when they are damaged. */
export function soundRecords(stored) {
  const { success, output } = v.safeParse(StoredRecords, stored, { abortEarly: true });
  return success && !findMisfit(output) ? output : null;
}

/** Throws unless `before` with `changes` would load again. */
export function assertSound(before, changes) {
  for (const [name, value] of Object.entries(changes)) {
    if (name === 'settings') {
      v.assert(Settings, value);
    } else {
      const checked = new Set(before[name]);
      for (const entry of value) if (!checked.has(entry)) v.assert(STORED_SCHEMAS[name], entry);
    }
  }
  const misfit = findMisfit({ ...before, ...changes }, Object.keys(changes));
  if (misfit) throw new Error(`Unsound records: ${JSON.stringify(misfit)}`);
}

/** The photo files that summers and drafts refer to. */
export const photosIn = ({ summers, drafts = [] }) =>
  [...summers, ...drafts.map((draft) => draft.values)]
    .map((holder) => holder.photoPath)
    .filter(Boolean);
