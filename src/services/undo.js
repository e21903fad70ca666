import { findMisfit } from '../domain/records';
import { findById, withoutId } from '../utils/lists';
import { Refusal } from '../utils/refusal';
import { mustFind } from './editing';

/**
 * Deletes a record with its draft, and returns the function that puts the record back.
 * `beforeUndo(record, {left, now})` sees the list as it was left and as it is, and may refuse.
 */
export async function removeWithUndo({ journal }, { list, id, draftId, beforeUndo }) {
  let removed, remaining;
  await journal.change((state) => {
    removed = mustFind(state[list], id);
    remaining = withoutId(state[list], id);
    return { [list]: remaining, drafts: withoutId(state.drafts, draftId) };
  });

  return () =>
    journal.change((state) => {
      if (findById(state[list], id)) return {};
      beforeUndo?.(removed, { left: remaining, now: state[list] });
      const changes = { [list]: [...state[list], removed] };
      if (findMisfit({ ...state, ...changes }, [list])) throw new Refusal('errors.gone');
      return changes;
    });
}
