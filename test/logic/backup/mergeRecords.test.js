import { toggleIntention } from '../../../src/services/intentions';
import { range } from '../../../src/utils/lists';
import { child, EARLIER, family, file, intention, LATER, milestone, photo, summer } from './files';
import { counts, NOTHING_NEW, phoneWith } from './phones';

const remembering = (id, fields) =>
  file({ summers: [summer(id, { memoryTitle: id, photo: photo(id), ...fields })] });

test('a merge adds, keeps the newer record, keeps the local one on a tie, and deletes nothing', async () => {
  const versions = (title, times) =>
    Object.entries(times).map(([id, updatedAt]) => milestone(id, { title, updatedAt }));
  const phone = await phoneWith(
    file({ milestones: versions('ours', { a: EARLIER, b: LATER, c: LATER, d: LATER }) }),
  );
  const preview = await phone.merge(
    file({
      children: [child('ines', { color: 'rose', updatedAt: LATER })],
      milestones: versions('theirs', { a: LATER, b: EARLIER, c: '2025-04-01T09:00:00Z', e: LATER }),
    }),
  );

  expect(preview.added).toEqual(counts({ milestones: 1 }));
  expect(preview.updated).toEqual(counts({ children: 1, milestones: 1 }));
  expect(phone.state().children).toMatchObject([{ color: 'rose' }]);
  const titles = phone.state().milestones.map(({ id, title }) => `${id} ${title}`);
  expect(titles).toEqual(['a theirs', 'b ours', 'c ours', 'd ours', 'e theirs']);
});

test('the phone keeps its settings unless it has no child yet', async () => {
  const settings = { hemisphere: 'south', language: 'ja', selectedChildId: 'sora' };
  const [used, fresh] = [await phoneWith(file()), await phoneWith()];
  const before = used.state().settings;
  for (const phone of [used, fresh]) await phone.merge({ ...family(), settings });
  expect(used.state().settings).toEqual(before);
  expect(fresh.state()).toMatchObject({ settings, shownChildId: 'sora' });
});

test('one child and year under two summer ids, merged twice, is one summer with all intentions', async () => {
  const planning = (id) =>
    file({ summers: [summer(id)], intentions: range(1, 12).map((n) => intention(id + n, id)) });
  const phone = await phoneWith(planning('ours'));
  expect((await phone.merge(planning('theirs'))).added).toEqual(counts({ intentions: 12 }));
  expect(await phone.merge(planning('theirs'))).toMatchObject(NOTHING_NEW);

  expect(phone.state().summers).toMatchObject([{ id: 'ours' }]);
  expect(phone.state().intentions.map((one) => one.summerId)).toEqual(Array(24).fill('ours'));
  expect((await phoneWith(await phone.export())).journal()).toEqual(phone.journal());
});

test('a blank memory never replaces a filled one, however new it is', async () => {
  const blank = file({ summers: [summer('blank', { updatedAt: LATER })] });
  const [filled, emptied] = [await phoneWith(remembering('lake')), await phoneWith(blank)];
  expect(await filled.merge(blank)).toMatchObject({ ...NOTHING_NEW, conflicts: [] });
  expect((await emptied.merge(remembering('lake'))).added).toEqual(counts({ memories: 1 }));
  for (const phone of [filled, emptied]) {
    expect(phone.journal().summers).toMatchObject([
      { memoryTitle: 'lake', photo: photo('lake').data },
    ]);
  }
});

test('the same words and photo bytes are the same memory, also where siblings share a photo', async () => {
  const backup = family();
  backup.summers[2].photo = backup.summers[0].photo;
  const phone = await phoneWith(backup);
  const before = [phone.keys(), phone.files()];
  expect(await phone.merge(backup)).toMatchObject({ ...NOTHING_NEW, conflicts: [] });
  expect([phone.keys(), phone.files()]).toEqual(before);
});

test('photos of one size that differ in one byte are different memories', async () => {
  const showing = (label) => remembering('lake', { photo: photo(label) });
  const phone = await phoneWith(showing('a'));
  expect((await phone.preview(showing('b'))).conflicts).toMatchObject([
    { newer: null, kept: 'local' },
  ]);
});

test('a photo that the phone lost can be taken from the backup', async () => {
  const phone = await phoneWith(remembering('lake'));
  phone.setFile(`photos/${phone.state().summers[0].photoPath}`, undefined);
  await phone.merge(remembering('lake'), { kept: { lake: 'incoming' } });
  expect(phone.journal().summers).toMatchObject([{ photo: photo('lake').data }]);
});

describe('two memories of one summer', () => {
  const older = { ...remembering('lake'), intentions: [intention('swim', 'lake')] };
  const newer = remembering('hills', { updatedAt: LATER });

  test('are both shown, and the newer is kept, whatever intention was ticked since', async () => {
    const phone = await phoneWith(older);
    await toggleIntention(phone.app, 'swim');
    expect(await phone.merge(newer)).toMatchObject({
      conflicts: [
        {
          firstName: 'Inês',
          seasonYear: 2022,
          local: { memoryTitle: 'lake' },
          incoming: { memoryTitle: 'hills' },
          newer: 'incoming',
          kept: 'incoming',
        },
      ],
      updated: counts({ memories: 1 }),
    });
    expect(phone.journal().summers).toMatchObject([{ photo: photo('hills').data }]);
    expect(phone.find('<photo lake>')).toEqual([]);
  });

  test.each([
    ['local', older, newer],
    ['incoming', newer, older],
    ['local', older, remembering('hills', { updatedAt: '2090-01-01T00:00:00.000Z' })],
  ])('keeping the older, %s one holds in later merges on both phones', async (side, a, b) => {
    const [phone, partner] = [await phoneWith(a), await phoneWith(b)];
    const [{ id }] = (await phone.preview(b)).conflicts;
    await phone.merge(b, { kept: { [id]: side } });
    const merged = phone.journal();

    expect(await phone.merge(b)).toMatchObject(NOTHING_NEW);
    await partner.merge(await phone.export());
    expect(await phone.merge(await partner.export())).toMatchObject({
      ...NOTHING_NEW,
      conflicts: [],
    });
    expect(phone.journal()).toEqual(merged);
    for (const one of [phone, partner]) {
      expect(one.journal().summers).toMatchObject([{ photo: photo('lake').data }]);
      expect(one.find('<photo hills>')).toEqual([]);
    }
  });
});

test('the preview counts the memories that a newer birth date would hide', async () => {
  const phone = await phoneWith(remembering('lake'));
  const children = [child('ines', { birthDate: '2023-01-01', updatedAt: LATER })];
  expect((await phone.merge(file({ children }))).hiddenMemories).toBe(1);
  expect(phone.state().summers).toHaveLength(1);
});

test.each([
  ['year', { seasonYear: 2023 }],
  ['child', { childId: 'sora' }],
])('a summer whose id the phone uses for another %s is kept beside it', async (_, place) => {
  const holding = (memoryTitle, fields) => ({
    ...family(),
    summers: [summer('one', { memoryTitle, ...fields })],
    intentions: [intention('plan', 'one', { text: memoryTitle })],
  });
  const phone = await phoneWith(holding('ours'));
  await phone.merge(holding('theirs', place));
  expect(await phone.merge(holding('theirs', place))).toMatchObject(NOTHING_NEW);

  const { summers, intentions } = phone.state();
  expect(summers).toMatchObject([{ memoryTitle: 'ours' }, { memoryTitle: 'theirs', ...place }]);
  expect(intentions).toMatchObject(
    summers.map((one) => ({ summerId: one.id, text: one.memoryTitle })),
  );
});

describe('a file with one child and year under two summer ids', () => {
  const doubled = (first, second) =>
    file({
      summers: [summer('first', first), summer('second', { updatedAt: LATER, ...second })],
      intentions: [intention('swim', 'first'), intention('climb', 'second')],
    });
  const lake = { memoryTitle: 'Lake', photo: photo('lake') };

  test.each([
    ['one is blank', {}],
    ['both hold the same memory', lake],
  ])('gives one summer with all intentions when %s', async (_, second) => {
    const { children, summers, intentions } = (await phoneWith(doubled(lake, second))).journal();
    expect(children).toHaveLength(1);
    expect(summers).toMatchObject([{ memoryTitle: 'Lake', photo: lake.photo.data }]);
    expect(intentions.map((one) => one.summerId)).toEqual([summers[0].id, summers[0].id]);
  });

  test('keeps the older of two different memories under a second profile, once', async () => {
    const phone = await phoneWith(file());
    const backup = doubled(lake, { memoryTitle: 'Hills' });
    await phone.merge(backup);
    expect(await phone.merge(backup)).toMatchObject(NOTHING_NEW);

    const { children, summers } = phone.journal();
    expect(children).toMatchObject([{ firstName: 'Inês' }, { firstName: 'Inês' }]);
    expect(summers).toMatchObject([
      { childId: 'ines', memoryTitle: 'Hills' },
      { childId: children[1].id, memoryTitle: 'Lake', photo: lake.photo.data },
    ]);
  });
});
