import { spokenAge, yearOf } from './days';

/** "July 9, 2025 · 5 years". Under the heading of its own `year`, the date goes without it. */
export function milestoneCaption({ t, longDay, monthDay }, { birthDate, date, year }) {
  const day = yearOf(date) === year ? monthDay(date) : longDay(date);
  const age = spokenAge(birthDate, date);
  if (!age) return day;
  return t('milestones.caption', { date: day, age: t(`age.in.${age.unit}`, { count: age.count }) });
}

/** "Summer 6 · 2025 · Age 5". */
export const summerCaption = ({ t }, { index, label, age }) =>
  t('summer.caption', { index, year: label, age: t('age.label', { count: age }) });
