import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A day is a 'YYYY-MM-DD' string. Arithmetic runs in UTC, where every day has a midnight.
const DAY = 'YYYY-MM-DD';

export const localDay = (instant = new Date()) => dayjs(instant).format(DAY);

export const millisecondsToMidnight = () => dayjs().add(1, 'day').startOf('day').diff();

export const yearOf = (day) => Number(day.slice(0, 4));

/** Adding months or years stops at a month's end: 29 February plus a year is 28 February. */
export const shiftDay = (day, amount, unit) => dayjs.utc(day).add(amount, unit).format(DAY);

export const isRealDay = (text) =>
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  (text.slice(8) <= '28' || shiftDay(text, 0, 'day') === text);

/** Whole months of age on `day`, and 0 before the birth. */
export function monthsOld(birthDate, day) {
  const monthNumber = (date) => yearOf(date) * 12 + Number(date.slice(5, 7));
  const months = monthNumber(day) - monthNumber(birthDate);
  return Math.max(0, shiftDay(birthDate, months, 'month') > day ? months - 1 : months);
}

export const yearsOld = (birthDate, day) => Math.floor(monthsOld(birthDate, day) / 12);

/** An age as parents say it: days, then weeks, then months until two. Null before the birth. */
export function spokenAge(birthDate, day) {
  if (day < birthDate) return null;
  const months = monthsOld(birthDate, day);
  if (months >= 24) return { unit: 'years', count: Math.floor(months / 12) };
  if (months >= 3) return { unit: 'months', count: months };
  const days = dayjs.utc(day).diff(dayjs.utc(birthDate), 'day');
  return days < 7 ? { unit: 'days', count: days } : { unit: 'weeks', count: Math.floor(days / 7) };
}

/** The time of an edit: now, yet later than each version that it replaces, whatever the clock says. */
export function stampAfter(...records) {
  const replaced = records.filter(Boolean).map((record) => Date.parse(record.updatedAt) + 1);
  return new Date(Math.max(Date.now(), ...replaced)).toISOString();
}
