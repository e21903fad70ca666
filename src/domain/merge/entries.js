import { idsBeside, originalId } from './ids';
import { byId, differIn, listAfter, newerSide } from './versions';

/**
 * Merges intentions or milestones, which belong to the owner that their field `link` names. A record
 * never changes owner: where its id is in use under another one, each owner keeps a copy.
 */
export function mergeEntries(local, incoming, { link, ownerIds, shown }) {
  const merged = byId(local);
  const ownerOf = (record) => ownerIds.get(record[link]);
  const originKey = (owner, id) => `${owner.length} ${owner}${originalId(id)}`;
  const strangers = [];

  function keepNewer(known, record) {
    if (newerSide(known, record) !== 'incoming') return;
    merged.set(known.id, { ...record, id: known.id, [link]: known[link] });
  }

  for (const record of incoming) {
    const known = merged.get(record.id);
    if (known?.[link] === ownerOf(record)) keepNewer(known, record);
    else strangers.push(record);
  }

  if (strangers.length) {
    const freeId = idsBeside(local);
    const origins = new Map(local.map((known) => [originKey(known[link], known.id), known.id]));
    for (const record of strangers) {
      const origin = originKey(ownerOf(record), record.id);
      const known = merged.get(origins.get(origin));
      if (known) {
        keepNewer(known, record);
      } else {
        const id = freeId(record.id);
        merged.set(id, { ...record, id, [link]: ownerOf(record) });
        origins.set(origin, id);
      }
    }
  }
  const updated = local.filter((known) => differIn(shown, known, merged.get(known.id))).length;
  return { list: listAfter(local, merged), added: merged.size - local.length, updated };
}
