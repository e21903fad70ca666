/** @jest-environment ./test/logic/domain/zonedEnvironment.js */
import { calendarFor } from '../../../src/domain/calendar';
import {
  isRealDay,
  localDay,
  millisecondsToMidnight,
  spokenAge,
  yearsOld,
} from '../../../src/domain/days';
import { addChild } from '../../../src/services/children';
import { saveMilestone } from '../../../src/services/milestones';
import { createFakePhone } from '../../support/fakePhone';

const HOUR = 3_600_000;

function travelTo(zone, instant) {
  globalThis.setTimeZone(zone);
  jest.useFakeTimers({ now: Date.parse(instant) });
}

async function phoneWithMilestoneToday(birthDate) {
  const phone = createFakePhone();
  const app = await phone.start();
  const childId = await addChild(app, { firstName: 'Ana', birthDate, color: 'sky' });
  await saveMilestone(app, { childId, date: localDay(), title: 'Today', note: '' });
  return phone;
}

const milestoneOn = async (phone) => (await phone.start()).journal.store.getState().milestones[0];

test('a milestone saved on New Year’s Day in Auckland keeps its day in São Paulo', async () => {
  travelTo('Pacific/Auckland', '2023-01-01T00:30+13:00');
  const phone = await phoneWithMilestoneToday('2020-03-10');
  travelTo('America/Sao_Paulo', '2023-01-01T00:30+13:00');
  expect(localDay()).toBe('2022-12-31');
  const { date } = await milestoneOn(phone);
  expect(date).toBe('2023-01-01');
  expect(calendarFor('2020-03-10', 'north', localDay()).chapterOf(date)).toBe(2023);
});

test('at 08:00 on 1 January in Tokyo, today is 1 January', () => {
  travelTo('Asia/Tokyo', '2027-01-01T08:00+09:00');
  expect(localDay()).toBe('2027-01-01');
  expect(millisecondsToMidnight()).toBe(16 * HOUR);
});

test('a day that had no midnight is a birthday like any other', () => {
  travelTo('America/Sao_Paulo', '2015-10-18T01:00-02:00');
  expect(new Date(2015, 9, 18).getHours()).toBe(1);
  expect([localDay(), isRealDay('2015-10-18')]).toEqual(['2015-10-18', true]);
  expect(yearsOld('2015-10-18', '2016-10-17')).toBe(0);
  expect(yearsOld('2015-10-18', '2016-10-18')).toBe(1);
  expect(spokenAge('2015-10-18', '2015-10-25')).toEqual({ unit: 'weeks', count: 1 });
});

test('the wait for a midnight that is skipped ends on the next day', () => {
  travelTo('America/Sao_Paulo', '2015-10-17T20:00-03:00');
  expect(localDay(Date.now() + millisecondsToMidnight())).toBe('2015-10-18');
});

test('a baby born today gets a milestone at 09:00, while it is still yesterday in UTC', async () => {
  travelTo('Pacific/Auckland', '2026-06-08T09:00+12:00');
  const phone = await phoneWithMilestoneToday('2026-06-08');
  expect((await milestoneOn(phone)).date).toBe('2026-06-08');
});
