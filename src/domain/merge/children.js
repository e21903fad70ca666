import { inOrder, nextOrder } from '../../utils/lists';
import { isSameName } from '../forms';
import { FIELDS } from '../schemas';
import { byId, differIn, listAfter, newerSide } from './versions';

const DETAILS = Object.keys(FIELDS.child);

const joinedIdsOf = (child) => child.joinedIds ?? [];
const idsOf = (child) => [child.id, ...joinedIdsOf(child)];

function lookUpBy(keysOf, children) {
  const groups = new Map();
  for (const child of children) {
    for (const key of keysOf(child)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(child);
    }
  }
  return (key) => groups.get(key) ?? [];
}

/**
 * The incoming children who seem to be a local child under another id. Two children of one file
 * stay two, unless this phone has joined them before and they `canBeOne`.
 */
function findSameChildren(local, incoming, { apart, canBeOne }) {
  const localIds = new Set(local.map((child) => child.id));
  const knownAs = lookUpBy(idsOf, local);
  const bornOn = lookUpBy((child) => [child.birthDate], local);
  // From a local child's id to the ids of the incoming children who are that child.
  const claimed = new Map(incoming.map((child) => [child.id, [child.id]]));
  const claimants = (other, child) => [...(claimed.get(other.id) ?? []), child.id];
  const offers = new Map();

  const joinedHere = (child) =>
    knownAs(child.id).find((other) => !claimed.has(other.id) || canBeOne(claimants(other, child)));
  const joinedElsewhere = (child) =>
    joinedIdsOf(child)
      .flatMap((id) => knownAs(id))
      .find((other) => !claimed.has(other.id));
  const namesake = (child) =>
    bornOn(child.birthDate).find(
      (other) => !claimed.has(other.id) && isSameName(other.firstName, child.firstName),
    );

  for (const findMatch of [joinedHere, joinedElsewhere, namesake]) {
    for (const child of incoming) {
      const match = !localIds.has(child.id) && !offers.has(child.id) && findMatch(child);
      if (!match) continue;
      const joined = apart[child.id] !== true;
      if (joined) claimed.set(match.id, claimants(match, child));
      offers.set(child.id, { incoming: child, local: match, joined });
    }
  }
  return offers;
}

function withJoinedIds(child, ids) {
  const { joinedIds: known = [], ...rest } = child;
  if (ids.length === known.length && ids.every((id, at) => id === known[at])) return child;
  return ids.length ? { ...rest, joinedIds: ids } : rest;
}

/** `ids` leads from each incoming child's id to the id that the child has in `list`. */
export function mergeChildren(local, incoming, joining) {
  const arriving = inOrder(incoming);
  const offers = findSameChildren(inOrder(local), arriving, joining);
  const inFile = byId(incoming);
  const merged = byId(local);
  const aliases = new Map(local.map((child) => [child.id, joinedIdsOf(child)]));
  const ids = new Map();
  let order = nextOrder(local);

  for (const child of arriving) {
    const id = offers.get(child.id)?.joined ? offers.get(child.id).local.id : child.id;
    const known = merged.get(id);
    if (!known) {
      merged.set(id, local.length ? { ...child, order: order++ } : child);
    } else if (newerSide(known, child) === 'incoming') {
      merged.set(id, { ...child, id, order: known.order, createdAt: known.createdAt });
    }
    const itsOthers = joinedIdsOf(child).filter((other) => !inFile.has(other));
    aliases.set(id, [...(aliases.get(id) ?? []), child.id, ...itsOthers]);
    ids.set(child.id, id);
  }
  for (const [id, all] of aliases) {
    // An id that has a child of its own here was kept apart.
    const joinedIds = [...new Set(all)].filter((other) => !merged.has(other));
    merged.set(id, withJoinedIds(merged.get(id), joinedIds));
  }

  return {
    list: listAfter(local, merged),
    ids,
    offers: [...offers.values()],
    added: merged.size - local.length,
    updated: local.filter((child) => differIn(DETAILS, child, merged.get(child.id))).length,
  };
}
