import { useRef, useState } from 'react';
import { dropDraft, keepDraft } from '../services/drafts';
import { findById } from '../utils/lists';
import { useApp } from './useApp';
import { useLastChance } from './useLastChance';
import { sayFailure } from './useSnack';
import { useValues } from './useValues';

const WRITE_EVERY_MS = 400;

/**
 * A form's values, kept on the phone as they are typed, apart from the saved record. The draft holds
 * only the fields that were touched and those `alwaysKept`, so it cannot hide what a merge brings.
 */
export function useDraft({ id, childId, saved, alwaysKept = [] }) {
  const app = useApp();
  const [found] = useState(() => findById(app.journal.store.getState().drafts, id));
  const form = useValues(saved, found?.values);
  const unwritten = useRef(null);
  const isUnsaved = useRef(Boolean(found));
  const timer = useRef(null);

  function takeUnwritten() {
    const values = unwritten.current;
    clearTimeout(timer.current);
    timer.current = null;
    unwritten.current = null;
    return values;
  }

  const write = (values) => values && keepDraft(app, { id, childId, values }).catch(sayFailure);
  const flush = () => write(takeUnwritten());
  useLastChance(flush);

  return {
    ...form,
    wasRestored: Boolean(found),
    isUnsaved: () => isUnsaved.current,
    flush,
    change(name, value) {
      form.change(name, value);
      isUnsaved.current = true;
      const kept = Object.fromEntries(alwaysKept.map((other) => [other, form.values[other]]));
      unwritten.current = { ...kept, ...unwritten.current, [name]: value };
      timer.current ??= setTimeout(flush, WRITE_EVERY_MS);
    },
    /** Runs a save, which clears the draft in its own commit. If it fails, the draft is kept. */
    async saveWith(save) {
      const values = takeUnwritten();
      isUnsaved.current = false;
      try {
        return await save(form.values);
      } catch (error) {
        isUnsaved.current = true;
        write(values);
        throw error;
      }
    },
    discard() {
      takeUnwritten();
      isUnsaved.current = false;
      dropDraft(app, id).catch(sayFailure);
    },
  };
}
