import { localDay } from '../domain/days';
import { countNewlyHidden } from '../domain/memories';

export function memoriesHiddenByHemisphere({ journal }, hemisphere) {
  const state = journal.store.getState();
  const settings = { ...state.settings, hemisphere };
  return countNewlyHidden(state, { ...state, settings }, localDay());
}

export const changeSettings = ({ journal }, values) =>
  journal.change(({ settings }) => ({ settings: { ...settings, ...values } }));
