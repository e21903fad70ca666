import { localDay } from '../domain/days';
import { isSameName, readChildForm } from '../domain/forms';
import { countNewlyHidden } from '../domain/memories';
import { findById, inOrder, nextOrder, withoutId, withRecord } from '../utils/lists';
import { InvalidFields, Refusal } from '../utils/refusal';
import { created, edited, mustFind } from './editing';
import { removeTraces } from './traces';

/** Adds a child and selects them. The first child's form also brings the `hemisphere`. */
export async function addChild({ journal, device }, { hemisphere, ...values }) {
  const child = created(device, readChildForm(values, { today: localDay() }));
  await journal.change(({ children, settings }) => ({
    children: [...children, { ...child, order: nextOrder(children) }],
    settings: {
      ...settings,
      hemisphere: (!children.length && hemisphere) || settings.hemisphere,
      selectedChildId: child.id,
    },
  }));
  return child.id;
}

function childrenAfterEdit({ children }, id, values) {
  const stored = mustFind(children, id);
  return withRecord(children, edited(stored, readChildForm(values, { stored, today: localDay() })));
}

export function memoriesHiddenByEdit({ journal }, id, values) {
  const state = journal.store.getState();
  const children = childrenAfterEdit(state, id, values);
  return countNewlyHidden(state, { ...state, children }, localDay());
}

export const updateChild = ({ journal }, id, values) =>
  journal.change((state) => ({
    children: childrenAfterEdit(state, id, values),
    settings: { ...state.settings, selectedChildId: id },
  }));

export async function deleteChild(app, id, typedName) {
  await app.journal.change((state) => {
    if (!isSameName(typedName, mustFind(state.children, id).firstName)) {
      throw new InvalidFields({ typedName: new Refusal('errors.nameDiffers') });
    }
    const ofOthers = (records) => records.filter((record) => record.childId !== id);
    const children = withoutId(state.children, id);
    const summers = ofOthers(state.summers);
    const summerIds = new Set(summers.map((summer) => summer.id));
    const selected = findById(children, state.shownChildId) ?? inOrder(children)[0];
    return {
      children,
      summers,
      intentions: state.intentions.filter((intention) => summerIds.has(intention.summerId)),
      milestones: ofOthers(state.milestones),
      drafts: ofOthers(state.drafts),
      settings: { ...state.settings, selectedChildId: selected?.id ?? null },
    };
  });
  await removeTraces(app);
}

/** Shows a child at once, and remembers the choice for the next launch. */
export function selectChild({ journal }, id) {
  journal.store.setState({ shownChildId: id });
  return journal.change(({ children, settings }) =>
    findById(children, id) ? { settings: { ...settings, selectedChildId: id } } : {},
  );
}
