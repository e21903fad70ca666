import { addChild, button, dialog, named, openTab, startWith, tap, tile } from './support/parent';
import { drawPhoto, filesIn, photoFiles, storedText, storedValues } from './support/phone';
import { expect, test } from './support/test';

/** Rewrites the stored value whose key holds `part`, and starts the app again. */
async function tamper(page, part, from, to) {
  const [key, value] = Object.entries(await storedValues(page)).find(([name]) =>
    name.includes(part),
  );
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, value.replace(from, to)]);
  await page.reload();
}

test.beforeEach(async ({ page }) => {
  await startWith(page, {
    summers: [{ seasonYear: 2024, memoryTitle: 'Lake days', photo: await drawPhoto(page) }],
  });
  await expect(tile(page, 5)).toBeVisible();
});

test('a wiped store is noticed, and the safety copy brings everything back', async ({ page }) => {
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('An earlier journal has gone missing');
  await expect(button(page, 'Add a child')).toBeVisible();
  await tap(page, 'Restore safety copy');
  await expect(tile(page, 5).locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('a damaged journal is kept through a new start, and restored beside it', async ({ page }) => {
  await tamper(page, 'summers', 'Lake', 'Lak');
  const damaged = await storedValues(page);
  await expect(page.getByRole('alert')).toHaveText('An earlier journal could not be opened');
  await addChild(page, { name: 'Theo' });
  await page.reload();
  await openTab(page, 'Settings');
  expect(await storedValues(page)).toMatchObject(damaged);

  await tap(page, 'Restore safety copy');
  await tap(page, 'Maya');
  await openTab(page, 'Book');
  await expect(named(page, 'heading', 'Lake days')).toBeVisible();
  await expect(button(page, 'Theo')).toBeVisible();
  expect(await photoFiles(page)).toHaveLength(1);
});

test('a newer journal asks for an update, and goes only when it is erased', async ({ page }) => {
  await tamper(page, 'pointer', '"schemaVersion":1', '"schemaVersion":2');
  await expect(page.getByRole('alert')).toHaveText('This journal needs a newer Sunkept');
  await tap(page, 'Erase');
  expect(await photoFiles(page)).toHaveLength(1);
  await tap(dialog(page), 'Erase');
  await expect.poll(() => photoFiles(page)).toEqual([]);
  await expect.poll(() => filesIn(page, 'safety')).toEqual([]);
  await expect.poll(() => storedText(page)).not.toContain('Lake');
});
