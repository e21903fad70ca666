import { createRepository } from '../../../src/store/repository';
import { createFakePhone } from '../../support/fakePhone';
import { createMemoryRepository } from '../../support/memoryRepository';

const STAMPS = { createdAt: '2025-07-15T10:00:00.000Z', updatedAt: '2025-07-15T10:00:00.000Z' };
const child = (id) => ({
  id,
  firstName: id,
  birthDate: '2020-03-10',
  color: 'sky',
  order: 0,
  ...STAMPS,
});
const milestone = (id, note = '') => ({
  id,
  childId: 'Ana',
  date: '2021-02-02',
  title: id,
  note,
  ...STAMPS,
});
const settings = { hemisphere: 'south', language: 'ja', selectedChildId: 'Ana' };
const EMPTY = {
  children: [],
  summers: [],
  intentions: [],
  milestones: [],
  drafts: [],
  adopted: [],
};

const onPhone = (platform) => () => {
  const phone = createFakePhone({ platform });
  return () => createRepository(phone.boot().storage);
};

function inMemory() {
  const repository = createMemoryRepository();
  return () => repository;
}

describe.each([
  ['in memory', inMemory],
  ['on iOS', onPhone('ios')],
  ['on Android', onPhone('android')],
])('the repository %s', (_, install) => {
  let open, repository;

  function restart() {
    repository = open();
    return repository.load();
  }
  const recordsAfterRestart = async () => (await restart()).records;

  async function commit(collections) {
    for (const entry of Object.entries(collections)) await repository.save(...entry);
    return repository.commit();
  }

  beforeEach(() => {
    open = install();
    return restart();
  });

  test('starts empty', async () => {
    expect(await restart()).toEqual({
      journalId: expect.stringMatching(/^1-/),
      documents: {},
      records: EMPTY,
      others: [],
    });
  });

  test('forgets what was saved and not committed', async () => {
    await repository.save('children', [child('Ana')]);
    await restart();
    await repository.commit();
    expect(await recordsAfterRestart()).toEqual(EMPTY);
  });

  test('commits several collections together, and leaves the others as they were', async () => {
    await commit({ children: [child('Ana')], milestones: [milestone('Steps')] });
    await commit({ settings, milestones: [milestone('Words')] });
    expect(await recordsAfterRestart()).toEqual({
      ...EMPTY,
      settings,
      children: [child('Ana')],
      milestones: [milestone('Words')],
    });
  });

  test('commits the last save of a collection', async () => {
    await repository.save('children', [child('Ana')]);
    await commit({ children: [child('Bo')] });
    expect((await recordsAfterRestart()).children).toEqual([child('Bo')]);
  });

  test('gives a new revision only to what changed, and the same ones after a restart', async () => {
    const first = await commit({ children: [child('Ana')], settings });
    const second = await commit({ children: [child('Bo')] });
    expect(second.settings).toEqual(first.settings);
    expect(second.children.revision).toBeGreaterThan(first.settings.revision);
    expect(await commit({})).toEqual(second);
    expect((await restart()).documents).toEqual(second);
  });

  test('keeps its id once it has committed', async () => {
    const { journalId } = await restart();
    await commit({});
    expect((await restart()).journalId).toBe(journalId);
  });

  test.each(['🌻', '\ufeff', '\ud83c', '"\\\n\0'])(
    'returns %j intact from any place',
    async (odd) => {
      const note = `a${odd.repeat(120)}z`;
      const milestones = Array.from({ length: 1500 }, (__, at) => milestone(`m${at}`, note));
      const drafts = ['a', 'ab'].map((id) => ({
        id,
        childId: 'Ana',
        values: { note: odd.repeat(900) },
      }));
      await commit({ children: [child('Ana')], milestones, drafts });
      const loaded = await recordsAfterRestart();
      expect(
        JSON.stringify([loaded.milestones, loaded.drafts]) === JSON.stringify([milestones, drafts]),
      ).toBe(true);
    },
  );

  test('is empty after clear, and can be used again', async () => {
    await commit({ children: [child('Ana')], settings });
    await repository.save('milestones', [milestone('Steps')]);
    await repository.clear();
    await commit({ children: [child('Bo')] });
    expect(await restart()).toMatchObject({ others: [] });
    expect(await recordsAfterRestart()).toEqual({ ...EMPTY, children: [child('Bo')] });
  });

  test('keeps what is live and what is staged while it clears another journal', async () => {
    await commit({ children: [child('Ana')] });
    await repository.save('settings', settings);
    await repository.clear(['7-other']);
    await repository.commit();
    expect(await recordsAfterRestart()).toEqual({ ...EMPTY, settings, children: [child('Ana')] });
  });
});
