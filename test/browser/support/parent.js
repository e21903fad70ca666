import { expect } from '@playwright/test';
import { backupOf } from './backups';

// What a parent does, by the names that a screen reader would give the controls.

export const named = (scope, role, name) => scope.getByRole(role, { name, exact: true });
export const button = (scope, name) => named(scope, 'button', name);
export const shown = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
export const dialog = (page) => page.getByRole('dialog');
export const tile = (page, index) => button(page, new RegExp(`^Summer ${index},`));

export const tap = (scope, name) => button(scope, name).click();
export const openTab = (page, name) => named(page, 'tab', name).click();

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function save(page) {
  await tap(page, 'Save');
  await expect(button(page, 'Save')).toBeHidden();
}

export async function addChild(page, { name = 'Maya', born = '2020-03-10', choose = [] } = {}) {
  await tap(page, /^Add (a )?child$/);
  await fillIn(page, { 'First name': name, 'Birth date': born });
  for (const option of choose) await named(page, 'radio', option).click();
  await save(page);
}

/** A fresh install with one child. */
export async function startWithChild(page, child) {
  await page.goto('/');
  await addChild(page, child);
}

export async function offerFile(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, control)]);
  await chooser.setFiles(file);
}

export async function choosePhoto(page, file) {
  const photo = page.getByRole('img', { name: /^Photo of summer/ });
  const before = (await photo.count()) ? await photo.getAttribute('src') : '';
  await offerFile(page, /^(Choose|Change) photo$/, file);
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveAttribute('src', before);
}

/** From a summer's page. */
export async function keepMemory(page, { photo, ...texts }) {
  await tap(page, /^Golden memory/);
  await fillIn(page, texts);
  if (photo) await choosePhoto(page, photo);
  await save(page);
}

export async function addMilestone(page, values) {
  await tap(page, 'Add milestone');
  await fillIn(page, values);
  await save(page);
}

export async function addIntention(page, text) {
  await field(page, 'Add your own').fill(text);
  await field(page, 'Add your own').press('Enter');
  await expect(named(page, 'checkbox', text)).toBeVisible();
  await expect(field(page, 'Add your own')).toHaveValue('');
}

export const backupFile = (backup) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(typeof backup === 'string' ? backup : JSON.stringify(backup)),
});

export async function offerBackup(page, backup) {
  await openTab(page, 'Settings');
  await offerFile(page, 'Import backup', backupFile(backup));
}

export async function replaceAllWith(page, backup) {
  await offerBackup(page, backup);
  await tap(page, 'Replace all');
  await tap(named(page, 'dialog', 'Replace everything on this phone?'), 'Replace all');
  await expect(dialog(page)).toBeHidden();
}

/** A phone that already holds `records`, opened at `path`. */
export async function startWith(page, records, path = '/') {
  await page.goto('/');
  await replaceAllWith(page, backupOf(records));
  await page.goto(path);
}

/** Exports, and returns the file's name and text. */
export async function exportBackup(page) {
  await openTab(page, 'Settings');
  await tap(page, 'Export backup');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'I understand')]);
  const chunks = await (await download.createReadStream()).toArray();
  return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
}

/** Drags sideways from the middle of `target`, and leaves the finger down. */
export async function drag(page, target, distance) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
}

export async function swipe(page, target, distance) {
  await drag(page, target, distance);
  await page.mouse.up();
}
