import { MAX_INTENTIONS } from '../domain/limits';
import { findMisfit } from '../domain/records';
import { findById, withoutId } from '../utils/lists';
import { Refusal } from '../utils/refusal';
import { mustFind } from './editing';

const isSummerFull = ({ intentions }, { summerId }) =>
  intentions.filter((intention) => intention.summerId === summerId).length >= MAX_INTENTIONS;

/** Deletes a record with its draft, and returns the function that puts the record back. */
export async function removeWithUndo({ journal }, { list, id, draftId }) {
  let removed, madeRoom;
  await journal.change((state) => {
    removed = mustFind(state[list], id);
    const remaining = { [list]: withoutId(state[list], id) };
    madeRoom = list === 'intentions' && !isSummerFull(remaining, removed);
    return { ...remaining, drafts: withoutId(state.drafts, draftId) };
  });

  return () =>
    journal.change((state) => {
      if (findById(state[list], id)) return {};
      if (madeRoom && isSummerFull(state, removed)) {
        throw new Refusal('intentions.full', { values: { max: MAX_INTENTIONS } });
      }
      const changes = { [list]: [...state[list], removed] };
      if (findMisfit({ ...state, ...changes }, [list])) throw new Refusal('errors.gone');
      return changes;
    });
}
