import { stampAfter } from '../days';
import { hasMemory, memoryOf, seasonKey } from '../memories';
import { FIELDS } from '../schemas';
import { idsBeside } from './ids';
import { byId, differIn, listAfter, newerSide } from './versions';

const WORDS = Object.keys(FIELDS.memory);
const SIDES = ['local', 'incoming'];

const comparingMemories = (isSamePhoto) => (a, b) =>
  !differIn(WORDS, a, b) && isSamePhoto(a.photoPath, b.photoPath);

/** Whether two of these children hold different memories of one summer. */
export function memoriesClash(summers, childIds, isSamePhoto) {
  const memories = summers.filter((one) => childIds.includes(one.childId) && hasMemory(one));
  const ofYear = new Map(memories.map((one) => [one.seasonYear, one]));
  return !memories.every((one) => comparingMemories(isSamePhoto)(one, ofYear.get(one.seasonYear)));
}

/**
 * A summer is matched by its child and year, so an id that the phone uses for another summer never
 * draws a memory there. `ids` leads from each incoming summer's id to its id in `list`.
 */
export function mergeSummers(local, incoming, { childIds, chosen, isSamePhoto }) {
  const merged = new Map(local.map((one) => [seasonKey(one.childId, one.seasonYear), one]));
  const freeId = idsBeside(local);
  const ids = new Map();
  const conflicts = [];
  const isSameMemory = comparingMemories(isSamePhoto);

  function taking(known, summer) {
    const { photoPath } = isSamePhoto(known.photoPath, summer.photoPath) ? known : summer;
    return { ...known, ...memoryOf(summer), photoPath, updatedAt: summer.updatedAt };
  }

  function settle(known, summer) {
    if (!hasMemory(summer)) return known;
    if (!hasMemory(known)) return taking(known, summer);
    const newer = newerSide(known, summer);
    if (isSameMemory(known, summer)) return newer === 'incoming' ? taking(known, summer) : known;

    const choice = SIDES.find((side) => side === chosen[summer.id]);
    const kept = choice ?? newer ?? 'local';
    const { id, seasonYear } = summer;
    conflicts.push({ id, seasonYear, local: known, incoming: summer, newer, kept });
    const result = kept === 'local' ? known : taking(known, summer);
    // Choosing against the clock is an edit, or the next merge would undo it.
    const isEdit = choice && choice !== newer;
    return isEdit ? { ...result, updatedAt: stampAfter(known, summer) } : result;
  }

  for (const summer of incoming) {
    const childId = childIds.get(summer.childId);
    const key = seasonKey(childId, summer.seasonYear);
    const known = merged.get(key);
    merged.set(key, known ? settle(known, summer) : { ...summer, id: freeId(summer.id), childId });
    ids.set(summer.id, merged.get(key).id);
  }

  const list = listAfter(local, merged);
  const before = byId(local);
  const counts = { added: 0, updated: 0 };
  for (const summer of list.filter(hasMemory)) {
    const known = before.get(summer.id);
    if (!hasMemory(known)) counts.added += 1;
    else if (!isSameMemory(known, summer)) counts.updated += 1;
  }
  return { list, ids, conflicts, ...counts };
}
