import { calendarFor, hemisphereOfRegion } from '../../../src/domain/calendar';
import { isRealDay, spokenAge, yearsOld } from '../../../src/domain/days';

test.each([
  ['north', '2020-03-10', '2020', '2020-08-31'],
  ['north', '2020-08-30', '2020', '2020-08-31'],
  ['north', '2020-08-31', '2021', '2021-08-31'],
  ['north', '2022-10-05', '2023', '2023-08-31'],
  ['south', '2024-02-28', '2023–24', '2024-02-29'],
  ['south', '2024-02-29', '2024–25', '2025-02-28'],
  ['south', '2023-02-28', '2023–24', '2024-02-29'],
  ['south', '2099-12-31', '2099–00', '2100-02-28'],
])('in the %s, born %s, summer 1 is %s and ends on %s', (hemisphere, birthDate, label, end) => {
  const { summer, firstYear, currentYear } = calendarFor(birthDate, hemisphere, birthDate);
  expect(summer(firstYear)).toMatchObject({ index: 1, age: 0, label, end, phase: 'current' });
  expect(currentYear).toBe(firstYear);
});

test('born in mid-summer, summers 1 and 2 are both at age 0', () => {
  const { summer } = calendarFor('2020-07-15', 'north', '2025-07-15');
  expect([2020, 2021, 2022].map((year) => summer(year).age)).toEqual([0, 0, 1]);
});

test('after summer 18 nothing is this summer, and its page stays open', () => {
  expect(calendarFor('2000-03-10', 'north', '2017-08-31').summer(2017).phase).toBe('current');
  const { summer, currentYear, isOpen } = calendarFor('2000-03-10', 'north', '2017-09-01');
  expect(summer(currentYear)).toMatchObject({ index: 18, phase: 'past' });
  expect([2017, 2018].map(isOpen)).toEqual([true, false]);
});

test('born on 29 February, the birthday in other years is 28 February', () => {
  const days = ['2021-02-27', '2021-02-28', '2024-02-28', '2024-02-29'];
  expect(days.map((day) => yearsOld('2020-02-29', day))).toEqual([0, 1, 3, 4]);
});

test.each([
  ['2026-06-08', 0, 'days'],
  ['2026-06-15', 1, 'weeks'],
  ['2026-09-08', 3, 'months'],
  ['2027-01-08', 7, 'months'],
  ['2028-06-07', 23, 'months'],
  ['2028-06-08', 2, 'years'],
])('born 2026-06-08, the age on %s is %i %s', (day, count, unit) => {
  expect(spokenAge('2026-06-08', day)).toEqual({ count, unit });
});

test('only a plain calendar day is a day', () => {
  const texts = ['2023-02-30', '2100-02-29', '2023-2-3', '2023-02-03T00:00', '2023-02-03\n', ''];
  expect(texts.filter(isRealDay)).toEqual([]);
});

test('the region gives the first hemisphere, and north when it is unknown', () => {
  expect(new Set(['AU', 'BR', 'ZA'].map(hemisphereOfRegion))).toEqual(new Set(['south']));
  expect(new Set(['JP', 'US', '', null].map(hemisphereOfRegion))).toEqual(new Set(['north']));
});
