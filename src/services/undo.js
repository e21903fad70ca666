import { findMisfit } from '../domain/records';
import { findById, withoutId } from '../utils/lists';
import { Refusal } from '../utils/refusal';
import { mustFind } from './editing';

/** Deletes a record with its draft, and returns the function that puts the record back. */
export async function removeWithUndo({ journal }, { list, id, draftId }) {
  let removed;
  await journal.change((state) => {
    removed = mustFind(state[list], id);
    return { [list]: withoutId(state[list], id), drafts: withoutId(state.drafts, draftId) };
  });

  return () =>
    journal.change((state) => {
      if (findById(state[list], id)) return {};
      const changes = { [list]: [...state[list], removed] };
      if (findMisfit({ ...state, ...changes }, [list])) throw new Refusal('errors.gone');
      return changes;
    });
}
