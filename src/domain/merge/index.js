import { findById, inOrder } from '../../utils/lists';
import { FIELDS } from '../schemas';
import { mergeChildren } from './children';
import { mergeEntries } from './entries';
import { memoriesClash, mergeSummers } from './summers';
import { byId } from './versions';

/** The settings with a selected child who exists, or none when there is no child. */
export function selectingAmong(children, settings) {
  const child = findById(children, settings.selectedChildId) ?? inOrder(children)[0];
  const selectedChildId = child?.id ?? null;
  return selectedChildId === settings.selectedChildId ? settings : { ...settings, selectedChildId };
}

/**
 * Merges two sound journals by the rules in docs/backup.md. Returns the `records` that result, in
 * which an unchanged collection is the local one itself, and what the preview tells of them.
 */
export function mergeJournals(local, incoming, { isSamePhoto, apart = {}, kept = {} }) {
  const children = mergeChildren(local.children, incoming.children, {
    apart,
    canBeOne: (childIds) => !memoriesClash(incoming.summers, childIds, isSamePhoto),
  });
  const summers = mergeSummers(local.summers, incoming.summers, {
    childIds: children.ids,
    chosen: kept,
    isSamePhoto,
  });
  const intentions = mergeEntries(local.intentions, incoming.intentions, {
    link: 'summerId',
    ownerIds: summers.ids,
    shown: [...Object.keys(FIELDS.intention), 'done'],
  });
  const milestones = mergeEntries(local.milestones, incoming.milestones, {
    link: 'childId',
    ownerIds: children.ids,
    shown: Object.keys(FIELDS.milestone),
  });

  const family = byId(children.list);
  const { settings } = local.children.length ? local : incoming;
  const counts = (kind) => ({
    children: children[kind],
    memories: summers[kind],
    intentions: intentions[kind],
    milestones: milestones[kind],
  });
  return {
    records: {
      settings: selectingAmong(children.list, settings),
      children: children.list,
      summers: summers.list,
      intentions: intentions.list,
      milestones: milestones.list,
    },
    sameChildren: children.offers,
    conflicts: summers.conflicts.map((conflict) => ({
      ...conflict,
      firstName: family.get(conflict.local.childId).firstName,
    })),
    added: counts('added'),
    updated: counts('updated'),
  };
}
