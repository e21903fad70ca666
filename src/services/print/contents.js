import { calendarFor } from '../../domain/calendar';
import { chaptersOf } from '../../domain/chapters';
import { findSummer, hasMemory, memoryOf } from '../../domain/memories';
import { inOrder, range } from '../../utils/lists';

/**
 * What a child's book holds, oldest first. A summer that is still ahead is there only for the
 * milestones that already belong to it.
 */
export function chaptersToPrint(records, { child, skipEmpty, today }) {
  const calendar = calendarFor(child.birthDate, records.settings.hemisphere, today);
  const milestones = chaptersOf(records.milestones, child.id, calendar);

  return range(calendar.firstYear, calendar.lastYear).flatMap((year) => {
    const ahead = !calendar.isOpen(year);
    const kept = ahead ? undefined : findSummer(records.summers, child.id, year);
    const chapter = {
      summer: calendar.summer(year),
      ...memoryOf(kept),
      done: inOrder(records.intentions.filter((one) => one.done && one.summerId === kept?.id)),
      milestones: milestones.get(year) ?? [],
    };
    const empty = !hasMemory(kept) && !chapter.done.length && !chapter.milestones.length;
    return empty && (skipEmpty || ahead) ? [] : chapter;
  });
}
