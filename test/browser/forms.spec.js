import { backupOf } from './support/backups';
import {
  addChild,
  button,
  choosePhoto,
  dialog,
  exportBackup,
  field,
  fillIn,
  keepMemory,
  named,
  offerBackup,
  openTab,
  save,
  shown,
  startWith,
  startWithChild,
  tap,
} from './support/parent';
import { drawPhoto, fillDisk, photoFiles, storedText } from './support/phone';
import { expect, test } from './support/test';

const DRAFT_LINE = /^Here is the draft/;

test('length counts characters, and typing is never cut off', async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'This Summer');
  await tap(page, /^Golden memory/);
  await fillIn(page, { Title: '𠮷'.repeat(61) });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('60 characters');
  await expect(field(page, 'Title')).toHaveValue('𠮷'.repeat(61));
  await fillIn(page, { Title: ` ${'𠮷'.repeat(60)} ` });
  await save(page);
  await expect(button(page, `Golden memory: ${'𠮷'.repeat(60)}`)).toBeVisible();
});

test('a missing title is brought on screen, and the note stays', async ({ page }) => {
  const note = 'A long note. '.repeat(38).trim();
  await page.setViewportSize({ width: 320, height: 400 });
  await startWith(page, {}, '/milestone/form?text=2');
  await fillIn(page, { Note: note });
  await page.mouse.move(5, 200);
  await page.mouse.wheel(0, 2000);
  await expect(field(page, 'Title')).not.toBeInViewport();
  await tap(page, 'Save');
  await expect(shown(page, 'Enter a title.')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Note')).toHaveValue(note);
});

test('a name that looks like code is the same text everywhere', async ({ page }) => {
  const name = "D'Arcy <b>{{name}}</b> $t(x)";
  await startWithChild(page, { name });
  await expect(button(page, name)).toHaveText(/D'Arcy <b>\{\{name\}\}<\/b> \$t\(x\)$/);
  await expect(named(page, 'heading', `${name}’s summers`)).toBeVisible();
  await tap(page, `Edit ${name}`);
  await tap(page, 'Delete');
  await expect(named(page, 'heading', `Delete ${name}’s journal?`)).toBeVisible();
  await page.goto('/');
  expect(JSON.parse((await exportBackup(page)).text).children[0].firstName).toBe(name);
  await expect(button(page, 'Children')).toContainText(name);
});

test('Save tapped twice makes one record', async ({ page }) => {
  const saveTwice = () =>
    button(page, 'Save').evaluate(async (element) => {
      element.click();
      element.click();
      await new Promise((resolve) => setTimeout(resolve));
      element.click();
    });
  await page.goto('/child/form');
  await fillIn(page, { 'First name': 'Maya', 'Birth date': '2020-03-10' });
  await saveTwice();
  await openTab(page, 'Milestones');
  await tap(page, 'Add milestone');
  await fillIn(page, { Title: 'Once' });
  await saveTwice();
  await expect(button(page, /^Once/)).toHaveCount(1);
  expect((await storedText(page)).match(/Maya|Once/g).sort()).toEqual(['Maya', 'Once']);
});

test('saving a child from another tab leads to their Horizon', async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'Book');
  await addChild(page, { name: 'Theo' });
  await expect(named(page, 'heading', 'Theo’s summers')).toBeVisible();
});

test('leaving asks only when something was changed', async ({ page }) => {
  await startWith(page, {}, '/this-summer');
  await tap(page, /^Golden memory/);
  await tap(page, 'Cancel');
  await tap(page, /^Golden memory/);
  await fillIn(page, { Story: 'Once upon' });
  await tap(page, 'Cancel');
  await tap(named(page, 'dialog', 'Discard changes?'), 'Keep editing');
  await expect(field(page, 'Story')).toHaveValue('Once upon');
  await tap(page, 'Cancel');
  await tap(dialog(page), 'Discard');
  await tap(page, /^Golden memory/);
  await expect(field(page, 'Story')).toHaveValue('');
  expect(await storedText(page)).not.toContain('Once upon');
});

test('a story and its photo outlive a kill, apart from the saved memory', async ({ page }) => {
  await startWith(page, {}, '/this-summer');
  await keepMemory(page, { Title: 'Saved' });
  await tap(page, /^Golden memory/);
  await choosePhoto(page, await drawPhoto(page));
  await fillIn(page, { Title: 'Unsaved', Story: 'In the middle of' });
  await expect.poll(() => storedText(page)).toContain('In the middle of');

  await page.goto('/this-summer');
  await tap(page, 'Golden memory: Saved');
  await expect(shown(page, DRAFT_LINE)).toBeVisible();
  await expect(field(page, 'Story')).toHaveValue('In the middle of');
  await save(page);
  await expect(button(page, 'Golden memory: Unsaved').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  expect(await photoFiles(page)).toHaveLength(1);
  expect((await storedText(page)).match(/In the middle of/g)).toHaveLength(1);
});

test('a milestone’s draft outlives a kill, until it is discarded', async ({ page }) => {
  await startWith(page, {}, '/milestone/form');
  await fillIn(page, { Date: '2021-02-02' });
  await expect(shown(page, 'Goes in the chapter Summer 2 (2021)')).toBeVisible();
  await tap(page, 'First steps');
  await expect.poll(() => storedText(page)).toContain('First steps');

  await page.reload();
  await expect(shown(page, DRAFT_LINE)).toBeVisible();
  await expect(field(page, 'Date')).toHaveValue('2021-02-02');
  await expect(field(page, 'Title')).toHaveValue('First steps');
  await tap(page, 'Cancel');
  await tap(page, 'Discard');
  await expect.poll(() => storedText(page)).not.toContain('First steps');
});

test('a full disk is said, and what was typed can be saved later', async ({ page }) => {
  await startWith(page, { children: [{}, { firstName: 'Theo' }] }, '/this-summer');
  const free = await fillDisk(page);
  await tap(page, 'Theo');
  await expect(button(page, 'Theo')).toHaveAttribute('aria-pressed', 'true');
  await tap(page, /^Golden memory/);
  await fillIn(page, { Title: 'Lake days' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Not enough space on this device');
  expect((await storedText(page)).includes('Lake days')).toBe(false);

  await free();
  await save(page);
  await expect(button(page, 'Golden memory: Lake days')).toBeVisible();
});

test('a draft of the title does not hide a story that a merge brought', async ({ page }) => {
  const summer = { seasonYear: 2025, memoryStory: 'Old story' };
  await startWith(page, { summers: [summer] }, '/memory/form?year=2025');
  await fillIn(page, { Title: 'Drafted' });
  await expect.poll(() => storedText(page)).toContain('Drafted');
  await page.goto('/');
  const newer = { ...summer, memoryStory: 'Their story', updatedAt: '2025-07-05T10:00:00.000Z' };
  await offerBackup(page, backupOf({ summers: [newer] }));
  await tap(page, 'Merge');
  await openTab(page, 'This Summer');
  await tap(page, /^Golden memory/);
  await expect(field(page, 'Title')).toHaveValue('Drafted');
  await expect(field(page, 'Story')).toHaveValue('Their story');
});

test('an idea tapped again gives back the title that it replaced', async ({ page }) => {
  await startWith(page, {}, '/milestone/form');
  await fillIn(page, { Date: '2021-02-02', Title: 'My own words' });
  for (const title of ['First steps', 'My own words']) {
    await tap(page, 'First steps');
    await expect(field(page, 'Title')).toHaveValue(title);
  }
});
