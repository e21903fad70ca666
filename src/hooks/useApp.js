import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { findById } from '../utils/lists';

export const AppContext = createContext(null);

/** The journal and the device: what every service takes first. */
export const useApp = () => useContext(AppContext);

export const useJournal = (selector) => useStore(useApp().journal.store, selector);

/** A record as it was when its form opened, so that the form outlasts the record's deletion. */
export function useRecordAsOpened(list, id) {
  const { store } = useApp().journal;
  return useMemo(() => findById(store.getState()[list], id), [store, list, id]);
}
