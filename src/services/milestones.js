import { localDay } from '../domain/days';
import { readMilestoneForm } from '../domain/forms';
import { withoutId, withRecord } from '../utils/lists';
import { draftIds } from './drafts';
import { created, edited, mustFind } from './editing';
import { removeWithUndo } from './undo';

export const milestoneDraftId = ({ id, childId }) =>
  id ? draftIds.milestone(id) : draftIds.newMilestone(childId);

/** Changes the milestone with this `id`, or adds one. Returns it as saved. */
export async function saveMilestone({ journal, device }, { id, childId, ...values }) {
  let milestone;
  await journal.change(({ children, milestones, drafts }) => {
    const stored = id && mustFind(milestones, id);
    const { birthDate } = mustFind(children, childId);
    const fields = readMilestoneForm(values, { stored, birthDate, today: localDay() });
    milestone = stored ? edited(stored, fields) : created(device, { childId, ...fields });
    return {
      milestones: withRecord(milestones, milestone),
      drafts: withoutId(drafts, milestoneDraftId({ id, childId })),
    };
  });
  return milestone;
}

export const removeMilestone = (app, id) =>
  removeWithUndo(app, { list: 'milestones', id, draftId: draftIds.milestone(id) });
