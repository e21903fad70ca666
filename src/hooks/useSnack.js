import { create } from 'zustand';
import { Refusal } from '../utils/refusal';

/** The passing message at the foot of the screen: `{key, values, undo}` or null. */
export const useSnack = create(() => ({ snack: null }));

export const say = (key, { values, undo } = {}) =>
  useSnack.setState({ snack: { key, values, undo } });

export const hush = () => useSnack.setState({ snack: null });

export function sayFailure(error, undo) {
  if (error instanceof Refusal) return say(error.key, { values: error.values, undo });
  console.error(error);
  say('errors.unexpected', { undo });
}
