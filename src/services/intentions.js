import { readIntentionForm } from '../domain/forms';
import { isSummerFull, MAX_INTENTIONS } from '../domain/limits';
import { findById, nextOrder, withoutId, withRecord } from '../utils/lists';
import { Refusal } from '../utils/refusal';
import { draftIds } from './drafts';
import { created, edited, mustFind, summerToEdit } from './editing';
import { removeWithUndo } from './undo';

const ofSummer = (intentions, summerId) =>
  intentions.filter((intention) => intention.summerId === summerId);

function refuseIfFull(siblings) {
  if (isSummerFull(siblings)) {
    throw new Refusal('intentions.full', { values: { max: MAX_INTENTIONS } });
  }
}

/** `typed` says that the text comes from the add field, whose draft it then clears. */
export async function addIntention({ journal, device }, { childId, year, typed, ...values }) {
  const { text } = readIntentionForm(values);
  const suggestionKey = values.suggestionKey ?? null;
  await journal.change((state) => {
    const summer = summerToEdit(device, state, childId, year);
    const siblings = ofSummer(state.intentions, summer.id);
    if (suggestionKey && siblings.some((other) => other.suggestionKey === suggestionKey)) return {};
    refuseIfFull(siblings);
    const intention = created(device, {
      summerId: summer.id,
      text,
      done: false,
      fromSuggestion: suggestionKey !== null,
      suggestionKey,
      order: nextOrder(siblings),
    });
    return {
      summers: findById(state.summers, summer.id) ? state.summers : [...state.summers, summer],
      intentions: [...state.intentions, intention],
      drafts: typed ? withoutId(state.drafts, draftIds.newIntention(childId, year)) : state.drafts,
    };
  });
}

export const toggleIntention = ({ journal }, id) =>
  journal.change(({ intentions }) => {
    const intention = mustFind(intentions, id);
    return { intentions: withRecord(intentions, edited(intention, { done: !intention.done })) };
  });

/** An editor saves once more as it closes, which it also does when its intention is deleted. */
export const rewordIntention = ({ journal }, id, values) =>
  journal.change(({ intentions, drafts }) => {
    const stored = findById(intentions, id);
    const saved = stored && edited(stored, readIntentionForm(values));
    return {
      intentions: saved === stored ? intentions : withRecord(intentions, saved),
      drafts: withoutId(drafts, draftIds.intention(id)),
    };
  });

export const removeIntention = (app, id) =>
  removeWithUndo(app, {
    list: 'intentions',
    id,
    draftId: draftIds.intention(id),
    beforeUndo({ summerId }, { left, now }) {
      // A summer that a merge took past the limit may have its own back.
      if (!isSummerFull(ofSummer(left, summerId))) refuseIfFull(ofSummer(now, summerId));
    },
  });
