import { exportBackup } from '../../../src/services/backup/exportBackup';
import { keepDraft } from '../../../src/services/drafts';
import { removePhoto, saveMemory } from '../../../src/services/memories';
import { range } from '../../../src/utils/lists';
import { child, family, file, milestone, photo, summer } from './files';
import { phoneWith } from './phones';

const large = summer('large', { photo: photo('a large one!', { padding: 500_000 }) });
const photoOf = (phone, at) => `photos/${phone.state().summers[at].photoPath}`;

afterEach(() => jest.useRealTimers());

test('the file is named for the local day, and is indented JSON in the stated shape', async () => {
  const phone = await phoneWith(family());
  await keepDraft(phone.app, { id: 'draft', childId: 'ines', values: { note: 'unsaved words' } });
  const now = new Date(2027, 0, 1, 0, 30);
  jest.useFakeTimers({ now });
  const text = await phone.export();

  const backup = JSON.parse(text);
  expect(phone.shared[0]).toMatchObject({
    name: 'summers-backup-2027-01-01.json',
    mimeType: 'application/json',
  });
  expect(text).toBe(`${JSON.stringify(backup, null, 2)}\n`);
  expect(Object.keys(backup)).toEqual(Object.keys(file()));
  expect(backup).toMatchObject({
    ...family(),
    exportedAt: now.toISOString(),
    settings: { ...file().settings, selectedChildId: 'ines' },
    summers: family().summers.map((one) => ({
      ...one,
      index: one.seasonYear - 2017,
      photoPath: expect.stringMatching(/^[\w-]+\.jpg$/),
    })),
  });
  expect(text).not.toContain('unsaved words');
});

test.each([
  ['three different photos', family()],
  ['a photo that takes many writes', file({ summers: [large] })],
  [
    'text that takes many writes',
    file({ milestones: range(1, 200).map((n) => milestone(`${n}`, { note: '夏😀'.repeat(250) })) }),
  ],
  ['a journal that never had a photo', file({ milestones: [milestone('steps')] })],
  ['a journal with no child', file({ children: [] })],
  [
    'markup in a name',
    file({ children: [child('x', { firstName: "D'Arcy <b>{{name}}</b> $&" })] }),
  ],
])('%s: a new phone gets the same journal', async (_, backup) => {
  const old = await phoneWith(backup);
  const fresh = await phoneWith(await old.export());
  await fresh.restart();
  expect(fresh.journal()).toEqual(old.journal());
  expect(fresh.state().children).toMatchObject(backup.children);
  expect(fresh.journal().summers.map((one) => [one.id, one.photo])).toEqual(
    backup.summers.map((one) => [one.id, one.photo.data]),
  );
});

test('hidden summers are included, numbered within 1 to 18', async () => {
  const summers = [2001, 2050].map((seasonYear) => summer(`${seasonYear}`, { seasonYear }));
  const phone = await phoneWith(file({ summers }));
  expect(JSON.parse(await phone.export()).summers).toMatchObject([
    { seasonYear: 2001, index: 1 },
    { seasonYear: 2050, index: 18 },
  ]);
});

test('a missing and a damaged photo are named, and the rest imports', async () => {
  const phone = await phoneWith(family());
  phone.setFile(photoOf(phone, 0), undefined);
  phone.setFile(photoOf(phone, 2), phone.files()[photoOf(phone, 2)].subarray(0, -10));

  expect((await exportBackup(phone.app)).lackingPhotos).toEqual([
    { firstName: 'Inês', seasonYear: 2022 },
    { firstName: 'そら', seasonYear: 2022 },
  ]);
  const fresh = await phoneWith(phone.shared[0].text);
  expect(fresh.journal().summers).toMatchObject([
    { memoryTitle: 'Dunes / 夏 😀', photo: null },
    { photo: photo('river').data },
    { photo: null },
  ]);
});

test('an edit made while the file is written does not reach it', async () => {
  const phone = await phoneWith(family());
  const before = phone.journal();
  const { photos } = phone.app.device.files;
  jest.spyOn(photos, 'readBase64').mockImplementationOnce(async (name) => {
    const place = { childId: 'sora', year: 2022 };
    await removePhoto(phone.app, place);
    await saveMemory(phone.app, { ...place, memoryTitle: 'No photo', memoryStory: '' });
    await phone.app.journal.settle();
    return photos.readBase64(name);
  });

  expect((await phoneWith(await phone.export())).journal()).toEqual(before);
  await phone.app.journal.settle();
  expect(Object.keys(phone.files('photos'))).toHaveLength(2);
});

test.each([1, 2, 3, 4])('if write %i fails, nothing is shared and no file is left', async (nth) => {
  const phone = await phoneWith(file({ summers: [large] }));
  phone.failWrite(nth);
  await expect(exportBackup(phone.app)).rejects.toMatchObject({ key: 'errors.noSpace' });
  expect(phone.shared).toEqual([]);
  expect(phone.files('outbox')).toEqual({});
});

test('progress rises to 1 before the sheet opens', async () => {
  const phone = await phoneWith(family());
  const seen = [];
  await exportBackup(phone.app, { onProgress: (done) => seen.push([done, phone.shared.length]) });
  expect(seen).toEqual([0.25, 0.5, 0.75, 1].map((done) => [done, 0]));
});

test('Cancel gets through though file calls never yield, and leaves nothing', async () => {
  const phone = await phoneWith(family());
  const controller = new AbortController();
  let clock = Date.now();
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (clock += 60));
  const onProgress = () => setTimeout(() => controller.abort());

  await expect(
    exportBackup(phone.app, { onProgress, signal: controller.signal }),
  ).rejects.toThrow();
  slowClock.mockRestore();
  expect(phone.shared).toEqual([]);
  expect(phone.files('outbox')).toEqual({});
});

test('on iOS the file goes when the sheet closes', async () => {
  const phone = await phoneWith(family(), { platform: 'ios' });
  await phone.export();
  expect(phone.files('outbox')).toEqual({});
});

test('on Android the file stays for its receiver until the next launch', async () => {
  const phone = await phoneWith(family(), { platform: 'android' });
  jest.useFakeTimers();
  await phone.export();
  await jest.advanceTimersByTimeAsync(2000);
  expect(Object.values(phone.files('outbox'))).toEqual([phone.shared[0].bytes]);
  await phone.restart();
  expect(phone.files('outbox')).toEqual({});
});

test('the file goes when sharing is unavailable', async () => {
  const phone = await phoneWith(family(), { platform: 'android' });
  phone.disableSharing();
  await expect(exportBackup(phone.app)).rejects.toMatchObject({ key: 'errors.cannotShare' });
  expect(phone.files('outbox')).toEqual({});
});

test('a journal that could not be read is exported from its safety copy, or not at all', async () => {
  const phone = await phoneWith(family(), { platform: 'android' });
  phone.failReads(/sunkept:/);
  await phone.restart();
  expect(phone.state().status).toBe('unreadable');
  expect(await exportBackup(phone.app)).toEqual({ lackingPhotos: [] });
  expect(JSON.parse(phone.shared[0].text).milestones).toMatchObject(family().milestones);

  for (const path of Object.keys(phone.files()))
    if (path.startsWith('safety/')) phone.setFile(path, undefined);
  phone.failReads(/sunkept:/);
  await phone.restart();
  await expect(exportBackup(phone.app)).rejects.toMatchObject({ key: 'errors.unreadable' });
  expect(phone.shared).toHaveLength(1);
});
