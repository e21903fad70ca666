import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { calendarFor } from '../domain/calendar';
import { chaptersOf } from '../domain/chapters';
import { findSummer } from '../domain/memories';
import { findById, inOrder } from '../utils/lists';
import { useJournal } from './useApp';
import { useToday } from './useToday';

export const shownChildIn = ({ children, shownChildId }) =>
  findById(children, shownChildId) ?? inOrder(children)[0];

export const useShownChild = () => useJournal(shownChildIn);

export const useChildren = () => useJournal(useShallow((state) => inOrder(state.children)));

export function useCalendar({ birthDate }) {
  const hemisphere = useJournal((state) => state.settings.hemisphere);
  const today = useToday();
  return useMemo(() => calendarFor(birthDate, hemisphere, today), [birthDate, hemisphere, today]);
}

export function useChapters(child) {
  const milestones = useJournal((state) => state.milestones);
  return chaptersOf(milestones, child.id, useCalendar(child));
}

/** What is kept of one summer, or undefined before its first edit. */
export const useSummerRecord = (child, year) =>
  useJournal((state) => findSummer(state.summers, child.id, year));

export function useIntentions(child, year) {
  const summerId = useSummerRecord(child, year)?.id;
  const all = useJournal((state) => state.intentions);
  return useMemo(() => inOrder(all.filter((one) => one.summerId === summerId)), [all, summerId]);
}
