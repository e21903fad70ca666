import {
  mergeBackup,
  openBackup,
  previewReplace,
  replaceWithBackup,
} from '../../../src/services/backup/importBackup';
import { keepDraft } from '../../../src/services/drafts';
import { range } from '../../../src/utils/lists';
import { child, family, file, milestone, photo, summer } from './files';
import { phoneWith } from './phones';

const theo = () =>
  file({
    children: [child('theo', { firstName: 'Théodore' })],
    summers: [summer('barn', { childId: 'theo', photo: photo('barn') })],
    milestones: [milestone('Lost a tooth', { childId: 'theo' })],
  });

const withPhotos = (count, options) =>
  file({
    summers: range(1, count).map((n) =>
      summer(`${n}`, { seasonYear: 2000 + n, photo: photo(n, options) }),
    ),
  });

const everythingOn = (phone) => [phone.records(), phone.keys(), phone.files()];

test('opening and closing a backup changes nothing and leaves no file', async () => {
  const phone = await phoneWith(theo());
  const before = everythingOn(phone);
  const backup = await phone.open(family());
  expect(phone.files('cache')).toEqual({});
  await backup.close();
  expect(everythingOn(phone)).toEqual(before);
});

test('a backup is judged by its content, so one saved as .txt opens', async () => {
  const phone = await phoneWith();
  phone.setFile('outbox/backup.txt', JSON.stringify(family()));
  const backup = await openBackup(phone.app, phone.app.device.files.outbox.uri('backup.txt'));
  await replaceWithBackup(phone.app, backup);
  expect(phone.journal()).toEqual((await phoneWith(family())).journal());
});

test('Replace all leaves no trace of what went, even before the backup is closed', async () => {
  const phone = await phoneWith(theo(), { platform: 'android' });
  await keepDraft(phone.app, { id: 'draft', childId: 'theo', values: { note: 'unsaved words' } });
  await phone.export();

  await replaceWithBackup(phone.app, await phone.open(family()));
  const traces = ['Théodore', '<photo barn>', 'Lost a tooth', 'unsaved words'];
  expect(traces.flatMap((trace) => phone.find(trace))).toEqual([]);
  expect(phone.state()).toMatchObject({ shownChildId: 'ines', drafts: [] });
});

test.each([
  ['sora', family().children, 'sora'],
  ['nobody', family().children, 'ines'],
  ['nobody', [], null],
])('the selected child "%s" ends up as one who exists, or none', async (id, children, expected) => {
  const phone = await phoneWith(theo());
  await phone.replace(file({ children, settings: { ...file().settings, selectedChildId: id } }));
  expect(phone.state().settings.selectedChildId).toBe(expected);
});

test('the preview of Replace all counts the memories that would be hidden', async () => {
  const phone = await phoneWith(theo());
  const early = summer('early', { seasonYear: 2016, memoryTitle: 'Before the birth date' });
  const backup = await phone.open(
    file({ summers: [early, summer('blank', { seasonYear: 2015 })] }),
  );
  expect(previewReplace(phone.app, backup)).toEqual({ hiddenMemories: 1 });
});

test('when the last of 54 photos cannot be written, all is as it was', async () => {
  const phone = await phoneWith(theo());
  const before = everythingOn(phone);
  // The picker's copy is the first write.
  phone.failWrite(1 + 54);
  await expect(phone.open(withPhotos(54))).rejects.toMatchObject({ key: 'errors.noSpace' });
  expect(phone.writes.filter((write) => write.startsWith('remove photos/'))).toHaveLength(54);
  expect(everythingOn(phone)).toEqual(before);
});

test.each(['replace', 'merge'])('when the commit of a %s fails, all is as it was', async (way) => {
  const phone = await phoneWith(theo());
  const before = [phone.journal(), phone.files('photos')];
  phone.failWrites(/pointer/);
  await expect(phone[way](withPhotos(54))).rejects.toMatchObject({ key: 'errors.noSpace' });
  expect([phone.journal(), phone.files('photos')]).toEqual(before);
  phone.heal();
  await phone.restart();
  expect([phone.journal(), phone.files('photos')]).toEqual(before);
});

test('progress rises to 1', async () => {
  const phone = await phoneWith();
  const seen = [];
  await phone.open(withPhotos(5, { padding: 60_000 }), { onProgress: (done) => seen.push(done) });
  expect(seen.length).toBeGreaterThan(5);
  expect(seen).toEqual([...seen].sort((a, b) => a - b));
  expect(seen.at(-1)).toBe(1);
});

test('Cancel halfway stops the reading and leaves no file', async () => {
  const phone = await phoneWith(theo());
  const before = everythingOn(phone);
  const controller = new AbortController();
  const onProgress = jest.fn((done) => done > 0.5 && controller.abort());

  await expect(
    phone.open(withPhotos(10, { padding: 60_000 }), { onProgress, signal: controller.signal }),
  ).rejects.toThrow();
  expect(onProgress.mock.lastCall[0]).toBeLessThan(0.6);
  expect(everythingOn(phone)).toEqual(before);
});

test('closing during a merge keeps its photos, and a closed backup cannot be merged', async () => {
  const phone = await phoneWith();
  const backup = await phone.open(family());
  await Promise.all([mergeBackup(phone.app, backup), backup.close()]);
  expect(phone.journal()).toEqual((await phoneWith(family())).journal());
  await expect(mergeBackup(phone.app, backup)).rejects.toThrow('closed');
});

test.each([mergeBackup, replaceWithBackup])('%p tapped twice applies once', async (apply) => {
  const phone = await phoneWith();
  const backup = await phone.open(family());
  await Promise.all([apply(phone.app, backup), apply(phone.app, backup)]);
  expect(phone.journal()).toEqual((await phoneWith(family())).journal());
});
