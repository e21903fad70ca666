import { compareText } from '../utils/lists';

const byDate = (a, b) => compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt);

// Several screens ask for the same chapters, so each list of milestones is grouped once.
const grouped = new WeakMap();

/** A child's milestones as a Map from a chapter's year to its milestones, both oldest first. */
export function chaptersOf(milestones, childId, calendar) {
  if (!grouped.has(milestones)) grouped.set(milestones, new Map());
  const known = grouped.get(milestones);
  const key = `${calendar.firstYear} ${childId}`;
  if (!known.has(key)) {
    const chapters = new Map();
    for (const milestone of milestones.filter((one) => one.childId === childId).sort(byDate)) {
      const year = calendar.chapterOf(milestone.date);
      if (!chapters.has(year)) chapters.set(year, []);
      chapters.get(year).push(milestone);
    }
    known.set(key, chapters);
  }
  return known.get(key);
}
