import { backupOf } from './support/backups';
import {
  button,
  dialog,
  exportBackup,
  named,
  offerBackup,
  openTab,
  shown,
  startWith,
  tap,
} from './support/parent';
import {
  closeApp,
  drawPhoto,
  fillDisk,
  filesIn,
  holdWrites,
  photoFiles,
  storedValues,
} from './support/phone';
import { expect, test } from './support/test';

const OURS = { summers: [{ seasonYear: 2024, memoryTitle: 'Our lake' }] };

/** The other parent's journal of the same child, with a newer memory of the same summer. */
const theirs = async (page) =>
  backupOf({
    children: [{ id: 'their-maya' }],
    summers: [
      {
        id: 'their-summer',
        seasonYear: 2024,
        memoryTitle: 'Their sea',
        updatedAt: '2025-07-05T10:00:00.000Z',
        photo: await drawPhoto(page),
      },
    ],
    milestones: [{ date: '2021-02-02', title: 'First steps' }],
  });

test('Merge joins the same child, and remembers which memory was kept', async ({ page }) => {
  await startWith(page, OURS);
  const backup = await theirs(page);
  await offerBackup(page, backup);
  await expect(dialog(page)).toHaveAccessibleName('Backup from July 10, 2025');
  await expect(dialog(page)).toContainText(/Adds 1 milestone.*Updates 1 memory/);
  await expect(named(page, 'checkbox', /are the same child/)).toBeChecked();
  await expect(named(page, 'radio', /Their sea/)).toBeChecked();
  await named(page, 'radio', /Our lake/).click();
  await tap(page, 'Merge');
  await expect(button(page, 'Maya')).toHaveCount(1);
  await expect.poll(() => photoFiles(page)).toEqual([]);

  await offerBackup(page, backup);
  await expect(named(page, 'radio', /Our lake/)).toBeChecked();
  await expect(shown(page, 'Merging would change nothing on this phone.')).toBeVisible();
  await tap(page, 'Cancel');
  await openTab(page, 'Milestones');
  await expect(button(page, /^First steps/)).toBeVisible();
});

test('two children of one name can be kept apart', async ({ page }) => {
  await startWith(page, OURS);
  await offerBackup(page, await theirs(page));
  await named(page, 'checkbox', /are the same child/).click();
  await expect(shown(page, 'Adds 1 child')).toBeVisible();
  await tap(page, 'Merge');
  await expect(button(page, 'Maya')).toHaveCount(2);
});

test('the preview says how many memories a newer birth date would hide', async ({ page }) => {
  await startWith(page, OURS);
  await offerBackup(
    page,
    backupOf({ children: [{ birthDate: '2025-01-01', updatedAt: '2025-07-05T10:00:00.000Z' }] }),
  );
  await expect(dialog(page)).toContainText('1 memory will be hidden');
});

test('Replace all names whose journals go, and backing out changes nothing', async ({ page }) => {
  await startWith(page, { children: [{}, { firstName: 'Theo' }] });
  const before = await storedValues(page);
  await offerBackup(page, await theirs(page));
  await tap(page, 'Replace all');
  await expect(dialog(page)).toContainText('Maya, Theo');
  await tap(page, 'Cancel');
  await expect(button(page, 'Merge')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
  await expect.poll(() => photoFiles(page)).toEqual([]);
  expect(await storedValues(page)).toEqual(before);
});

test('a full disk stops a merge, which works once there is room', async ({ page }) => {
  await startWith(page, OURS);
  await offerBackup(page, await theirs(page));
  await expect(button(page, 'Merge')).toBeVisible();
  const free = await fillDisk(page);
  await tap(page, 'Merge');
  await expect(page.getByRole('alert')).toHaveText('Not enough space on this device');
  await free();
  await tap(page, 'Merge');
  await openTab(page, 'Book');
  await expect(named(page, 'heading', 'Their sea')).toBeVisible();
  expect(await photoFiles(page)).toHaveLength(1);
});

test('Cancel ends an import or an export, and leaves no file', async ({ page }) => {
  await startWith(page, OURS, '/settings');
  const backup = await theirs(page);
  const startExport = async () => {
    await tap(page, 'Export backup');
    await tap(page, 'I understand');
  };
  for (const start of [() => offerBackup(page, backup), startExport]) {
    const release = await holdWrites(page);
    await start();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await tap(page, 'Cancel');
    await release();
    await expect(dialog(page)).toBeHidden();
    expect([...(await photoFiles(page)), ...(await filesIn(page, 'outbox'))]).toEqual([]);
  }
});

test('an export names the summer whose photo is missing', async ({ page }) => {
  await startWith(page, { summers: [{ ...OURS.summers[0], photo: await drawPhoto(page) }] });
  await closeApp(page);
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    for await (const name of folder.keys()) await folder.removeEntry(name);
  });
  await page.goto('/settings');
  expect((await exportBackup(page)).text).toContain('Our lake');
  await expect(dialog(page)).toContainText('Maya, summer 2024');
});
