import { create } from 'zustand';
import { Refusal } from '../utils/refusal';

/** The passing message at the foot of the screen: `{key, values, undo}` or null. */
export const useSnack = create(() => ({ snack: null }));

export const say = (key, { values, undo } = {}) =>
  useSnack.setState(({ snack }) => {
    const earlier = undo && snack?.undo && (snack.undo === undo ? snack.earlier : snack);
    return { snack: { key, values, undo, earlier } };
  });

/** After an Undo, offers that of the deletion just before it. */
export const sayEarlier = () =>
  useSnack.setState(({ snack }) => ({ snack: snack?.earlier ?? null }));

export const hush = () => useSnack.setState({ snack: null });

export function sayFailure(error, undo) {
  if (error instanceof Refusal) return say(error.key, { values: error.values, undo });
  console.error(error);
  say('errors.unexpected', { undo });
}
