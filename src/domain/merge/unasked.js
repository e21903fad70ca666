import { nextOrder } from '../../utils/lists';
import { hasMemory, seasonKey } from '../memories';
import { idsBeside } from './ids';
import { mergeJournals } from './index';
import { byId, newerSide } from './versions';

// Where two memories of one summer meet and no parent is asked to choose, both are kept.

const holdsAllOf = (kept, other, isSamePhoto) =>
  kept.memoryTitle.includes(other.memoryTitle) &&
  kept.memoryStory.includes(other.memoryStory) &&
  (!other.photoPath || isSamePhoto(kept.photoPath, other.photoPath));

/** A summer holds one memory, so each of `spare` goes to a second profile of its child. */
function withSpareMemories(records, spare) {
  if (!spare.length) return records;
  const family = byId(records.children);
  const freeChildId = idsBeside(records.children);
  const freeSummerId = idsBeside(records.summers);
  const firstOrder = nextOrder(records.children);
  const profiles = new Map();
  const seen = new Map();

  const summers = spare.map((summer) => {
    const season = seasonKey(summer.childId, summer.seasonYear);
    seen.set(season, (seen.get(season) ?? 0) + 1);
    const key = `${seen.get(season)} ${summer.childId}`;
    if (!profiles.has(key)) {
      const { joinedIds, ...child } = family.get(summer.childId);
      profiles.set(key, { ...child, id: freeChildId(child.id), order: firstOrder + profiles.size });
    }
    return { ...summer, id: freeSummerId(summer.id), childId: profiles.get(key).id };
  });
  return {
    ...records,
    children: [...records.children, ...profiles.values()],
    summers: [...records.summers, ...summers],
  };
}

/** Makes one summer, with all their intentions, of those that share a child and a year. */
export function foldSummers(records, isSamePhoto) {
  const keyOf = (summer) => seasonKey(summer.childId, summer.seasonYear);
  const beats = (summer, known) =>
    hasMemory(summer) && (!hasMemory(known) || newerSide(known, summer) === 'incoming');
  const kept = new Map();
  for (const summer of records.summers) {
    const known = kept.get(keyOf(summer));
    if (!known || beats(summer, known)) kept.set(keyOf(summer), summer);
  }
  if (kept.size === records.summers.length) return records;

  const keptFor = new Map(records.summers.map((summer) => [summer.id, kept.get(keyOf(summer))]));
  const intentions = records.intentions.map((intention) => ({
    ...intention,
    summerId: keptFor.get(intention.summerId).id,
  }));
  return withSpareMemories(
    { ...records, summers: [...kept.values()], intentions },
    records.summers.filter((summer) => !holdsAllOf(keptFor.get(summer.id), summer, isSamePhoto)),
  );
}

/** The records of both journals. Two profiles become one only where no memories of theirs clash. */
export function mergeUnasked(local, incoming, isSamePhoto, apart = {}) {
  const merge = mergeJournals(local, incoming, { isSamePhoto, apart });
  const clashing = merge.sameChildren.find(
    (offer) =>
      offer.joined &&
      merge.conflicts.some((conflict) => conflict.incoming.childId === offer.incoming.id),
  );
  if (clashing) {
    return mergeUnasked(local, incoming, isSamePhoto, { ...apart, [clashing.incoming.id]: true });
  }

  const spare = merge.conflicts.flatMap((conflict) => {
    const other = conflict.kept === 'local' ? conflict.incoming : conflict.local;
    if (holdsAllOf(conflict[conflict.kept], other, isSamePhoto)) return [];
    return { ...other, childId: conflict.local.childId };
  });
  return withSpareMemories(merge.records, spare);
}
