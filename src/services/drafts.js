import { findById, withoutId, withRecord } from '../utils/lists';

/** The id of each form's draft. */
export const draftIds = {
  memory: (childId, year) => `memory ${year} ${childId}`,
  newMilestone: (childId) => `new-milestone ${childId}`,
  milestone: (id) => `milestone ${id}`,
  newIntention: (childId, year) => `new-intention ${year} ${childId}`,
  intention: (id) => `intention ${id}`,
  dedication: (childId) => `dedication ${childId}`,
};

/** Keeps `values` in a form's draft, beside those that it already holds. */
export function keepDraft({ journal }, { id, childId, values }) {
  return journal.change(({ drafts, children }) => {
    if (!findById(children, childId)) return {};
    const all = { ...findById(drafts, id)?.values, ...values };
    return { drafts: withRecord(drafts, { id, childId, values: all }) };
  });
}

export const dropDraft = ({ journal }, id) =>
  journal.change(({ drafts }) => ({ drafts: withoutId(drafts, id) }));
