import { calendarFor } from '../../../src/domain/calendar';
import { chaptersOf } from '../../../src/domain/chapters';
import { localDay, spokenAge } from '../../../src/domain/days';
import {
  addChild,
  deleteChild,
  memoriesHiddenByEdit,
  updateChild,
} from '../../../src/services/children';
import {
  addIntention,
  removeIntention,
  rewordIntention,
  toggleIntention,
} from '../../../src/services/intentions';
import { saveMemory } from '../../../src/services/memories';
import { saveMilestone } from '../../../src/services/milestones';
import { changeSettings, memoriesHiddenByHemisphere } from '../../../src/services/settings';
import { createFakePhone } from '../../support/fakePhone';

const JOAO = { firstName: 'João', birthDate: '2020-03-10', color: 'sky' };
const bornOn = (birthDate) => ({ ...JOAO, birthDate });

let phone, app, childId;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2025, 9, 15, 12) });
  phone = createFakePhone();
  app = await phone.start();
  childId = await addChild(app, JOAO);
});

const state = () => app.journal.store.getState();
const calendar = () =>
  calendarFor(state().children[0].birthDate, state().settings.hemisphere, localDay());
const add = (text, more) => addIntention(app, { childId, year: 2025, text, ...more });
const remember = (...years) =>
  Promise.all(
    years.map((year) =>
      saveMemory(app, { childId, year, memoryTitle: `${year}`, memoryStory: '' }),
    ),
  );
const titlesInSight = () =>
  state()
    .summers.filter((summer) => calendar().isOpen(summer.seasonYear))
    .map((summer) => summer.memoryTitle);

describe('hidden summers', () => {
  test('a later birth date hides memories, and the earlier one brings them back', async () => {
    await remember(2020, 2021, 2023);
    expect(memoriesHiddenByEdit(app, childId, bornOn('2021-08-31'))).toBe(2);
    await updateChild(app, childId, bornOn('2021-08-31'));
    app = await phone.start();
    expect([titlesInSight(), calendar().summer(2023).index]).toEqual([['2023'], 2]);
    await updateChild(app, childId, JOAO);
    expect(titlesInSight()).toEqual(['2020', '2021', '2023']);
  });

  test('an earlier birth date hides what falls after summer 18', async () => {
    await remember(2025, 2026);
    expect(memoriesHiddenByEdit(app, childId, bornOn('2008-03-10'))).toBe(1);
  });

  test('the warning counts neither what is hidden already nor a summer with no memory', async () => {
    await remember(2020);
    await add('Swim', { year: 2021 });
    await updateChild(app, childId, bornOn('2021-03-10'));
    expect(memoriesHiddenByEdit(app, childId, bornOn('2022-03-10'))).toBe(0);
  });

  test('a change of hemisphere hides a memory whose summer is then still to come', async () => {
    await remember(2025, 2026);
    expect(memoriesHiddenByHemisphere(app, 'south')).toBe(1);
    await changeSettings(app, { hemisphere: 'south' });
    expect(titlesInSight()).toEqual(['2025']);
    expect(memoriesHiddenByHemisphere(app, 'north')).toBe(0);
    await changeSettings(app, { hemisphere: 'north' });
    expect(titlesInSight()).toEqual(['2025', '2026']);
  });

  test('moving north hides the first summer of each child born in a southern January', async () => {
    await changeSettings(app, { hemisphere: 'south' });
    for (const year of [2021, 2023]) {
      childId = await addChild(app, bornOn(`${year}-01-20`));
      await remember(year - 1, year);
    }
    expect(memoriesHiddenByHemisphere(app, 'north')).toBe(2);
  });
});

test('a milestone from before a new birth date stays, in summer 1, with no age', async () => {
  const milestone = await saveMilestone(app, {
    childId,
    date: '2021-02-02',
    title: 'Steps',
    note: '',
  });
  await updateChild(app, childId, bornOn('2022-10-05'));
  expect([...chaptersOf(state().milestones, childId, calendar())]).toEqual([[2023, [milestone]]]);
  expect(spokenAge('2022-10-05', milestone.date)).toBeNull();
});

test('a child who has since turned 19 gets a new color', async () => {
  jest.setSystemTime(new Date(2039, 5, 1));
  await updateChild(await phone.start(), childId, { ...JOAO, color: 'rose' });
  app = await phone.start();
  expect(state().children).toMatchObject([{ color: 'rose' }]);
});

test('a child is deleted only by their name, however it is composed', async () => {
  await expect(deleteChild(app, childId, 'Joana')).rejects.toMatchObject({
    fields: { typedName: { key: 'errors.nameDiffers' } },
  });
  expect(state().children).toHaveLength(1);
  await deleteChild(app, childId, 'joa\u0303o ');
  expect(state().children).toEqual([]);
});

describe('intentions', () => {
  const addMany = (length) => Promise.allSettled(Array.from({ length }, (_, at) => add(`${at}`)));
  const FULL = { key: 'intentions.full', values: { max: 12 } };

  test('a summer takes twelve, even when asked all at once, and the next its own', async () => {
    expect((await addMany(13)).at(-1).reason).toMatchObject(FULL);
    expect(state().intentions).toHaveLength(12);
    await add('Swim', { year: 2026 });
    expect(state().intentions).toHaveLength(13);
  });

  test('Undo does not make a thirteenth', async () => {
    await addMany(12);
    const undo = await removeIntention(app, state().intentions[0].id);
    await add('Swim');
    await expect(undo()).rejects.toMatchObject(FULL);
  });

  test('Undo still works where a merge has left more than twelve', async () => {
    await addMany(12);
    await app.journal.change(({ intentions }) => ({
      intentions: [...intentions, { ...intentions[0], id: 'merged' }],
    }));
    const undo = await removeIntention(app, 'merged');
    await undo();
    expect(state().intentions).toHaveLength(13);
  });

  test('a suggestion is added once to a summer, also after it was reworded', async () => {
    await add('Fly a kite', { suggestionKey: 'kite' });
    await rewordIntention(app, state().intentions[0].id, { text: 'Fly the red kite' });
    await add('Volar una cometa', { suggestionKey: 'kite' });
    expect(state().intentions).toMatchObject([{ text: 'Fly the red kite', fromSuggestion: true }]);
  });

  test('neither a tick nor saving the same memory makes the summer newer', async () => {
    await remember(2025);
    const { summers } = state();
    jest.advanceTimersByTime(60_000);
    await add('Swim');
    await toggleIntention(app, state().intentions[0].id);
    await remember(2025);
    expect(state().summers).toEqual(summers);
  });
});
