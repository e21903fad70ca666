import * as fc from 'fast-check';
import { calendarFor, earliestBirthDate, startingDayIn } from '../../../src/domain/calendar';
import { isRealDay, spokenAge } from '../../../src/domain/days';

// The oracle does no date arithmetic. It lists every day, and counts along that list.
const DAYS = [];
const pad = (number) => String(number).padStart(2, '0');
for (let year = 2070; year <= 2135; year += 1) {
  const february = year % 4 === 0 && year !== 2100 ? 29 : 28;
  [31, february, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].forEach((length, at) => {
    for (let day = 1; day <= length; day += 1) {
      const text = `${year}-${pad(at + 1)}-${pad(day)}`;
      DAYS.push({ at: DAYS.length, year, month: at + 1, day, length, text });
    }
  });
}

function windowsOf(months) {
  const windows = [];
  for (const day of DAYS.filter(({ month }) => months.includes(month))) {
    if (windows.at(-1)?.end.at === day.at - 1) windows.at(-1).end = day;
    else windows.push({ start: day, end: day });
  }
  return windows;
}

const monthBirthdays = (birth, until) =>
  DAYS.slice(birth.at + 1, until.at + 1).filter(
    ({ day, length }) => day === Math.min(birth.day, length),
  );
const birthdays = (birth, until) =>
  monthBirthdays(birth, until).filter(({ month }) => month === birth.month).length;

/** A day from `first` to `last`, often one at the turn of a season or a year. */
function dayAmong(first, last) {
  const days = DAYS.slice(first, last + 1);
  const edges = days.filter(({ text }) =>
    /(02-2[789]|(03|06|09|12|01)-01|(05|08|11|12)-3.)$/.test(text),
  );
  const oneOf = (list) => fc.nat(list.length - 1).map((at) => list[at]);
  return fc.oneof(oneOf(days), oneOf(edges));
}

const YEAR = 366;
const birthAndDay = (before, after) =>
  dayAmong(3 * YEAR, 35 * YEAR).chain((birth) =>
    fc.tuple(fc.constant(birth), dayAmong(birth.at - before, birth.at + after)),
  );

const always = (input, check) => fc.assert(fc.property(input, check), { seed: 18, numRuns: 200 });

describe.each([
  ['north', windowsOf([6, 7, 8])],
  ['south', windowsOf([12, 1, 2])],
])('in the %s', (hemisphere, windows) => {
  const summersOf = (birth) => windows.filter(({ end }) => end.at > birth.at).slice(0, 18);

  test('the eighteen summers have the right days, ages and phases', () => {
    always(birthAndDay(2, 22 * YEAR), ([birth, today]) => {
      const summers = summersOf(birth);
      const current = summers.find(({ end }) => end.at >= today.at);
      const anniversaries = monthBirthdays(birth, summers[17].end).filter(
        ({ month }) => month === birth.month,
      );
      const expected = summers.map(({ start, end }, at) => ({
        index: at + 1,
        year: start.year,
        start: start.text,
        end: end.text,
        age: anniversaries.filter((day) => day.at <= start.at).length,
        phase: end === current?.end ? 'current' : end.at < today.at ? 'past' : 'future',
      }));
      const open = expected.filter(({ phase }) => phase !== 'future').map(({ year }) => year);

      const calendar = calendarFor(birth.text, hemisphere, today.text);
      expect(expected.map(({ year }) => calendar.summer(year))).toMatchObject(expected);
      expect(windows.map(({ start }) => start.year).filter(calendar.isOpen)).toEqual(open);
      expect([calendar.currentYear, calendar.lastYear]).toEqual([open.at(-1), expected[17].year]);
    });
  });

  test('a milestone belongs to the summer whose year is nearest its own', () => {
    always(birthAndDay(2 * YEAR, 25 * YEAR), ([birth, day]) => {
      const [nearest] = summersOf(birth)
        .map(({ start }) => start.year)
        .sort((a, b) => Math.abs(a - day.year) - Math.abs(b - day.year));
      expect(calendarFor(birth.text, hemisphere, birth.text).chapterOf(day.text)).toBe(nearest);
    });
  });

  test('a new milestone starts between birth and today, in its chapter if any day can', () => {
    always(birthAndDay(0, 22 * YEAR), ([birth, today]) => {
      const { summer, isOpen, chapterOf } = calendarFor(birth.text, hemisphere, today.text);
      const years = windows.map(({ start }) => start.year).filter(isOpen);
      const days = years.map((year) => startingDayIn(summer(year), birth.text, today.text));
      const isLived = (_, at) => years[at] >= birth.year && years[at] <= today.year;
      expect(days.filter((day) => day < birth.text || day > today.text)).toEqual([]);
      expect(days.map(chapterOf).filter(isLived)).toEqual(years.filter(isLived));
    });
  });
});

test('an age is spoken in days, then weeks, then months, then years', () => {
  always(fc.oneof(birthAndDay(5, 120), birthAndDay(0, 4 * YEAR)), ([birth, day]) => {
    const days = day.at - birth.at;
    const months = monthBirthdays(birth, day).length;
    const [, age] = [
      [days < 0, null],
      [days < 7, { unit: 'days', count: days }],
      [months < 3, { unit: 'weeks', count: Math.floor(days / 7) }],
      [months < 24, { unit: 'months', count: months }],
      [true, { unit: 'years', count: birthdays(birth, day) }],
    ].find(([applies]) => applies);
    expect(spokenAge(birth.text, day.text)).toEqual(age);
  });
});

test('the earliest birth date is that of a child who has just turned 18', () => {
  always(dayAmong(20 * YEAR, 60 * YEAR), (today) => {
    const earliest = earliestBirthDate(today.text);
    const birth = DAYS.find(({ text }) => text === earliest);
    expect([birthdays(birth, DAYS[today.at - 2]), birthdays(birth, today)]).toEqual([17, 18]);
  });
});

test('the real days of a common, a leap and a century year are exactly the listed ones', () => {
  for (const year of [2095, 2096, 2100]) {
    const texts = Array.from(
      { length: 14 * 33 },
      (_, at) => `${year}-${pad(Math.floor(at / 33))}-${pad(at % 33)}`,
    );
    expect(texts.filter(isRealDay)).toEqual(
      DAYS.filter((day) => day.year === year).map(({ text }) => text),
    );
  }
});
