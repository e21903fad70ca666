import { backupOf } from './support/backups';
import {
  button,
  dialog,
  field,
  named,
  offerBackup,
  openTab,
  startWith,
  swipe,
  tap,
} from './support/parent';
import { fillDisk, moveAppTo, storedText } from './support/phone';
import { expect, test } from './support/test';

const box = (page, text) => named(page, 'checkbox', text);
const texts = (page) => button(page, /^Edit “/);

test.beforeEach(({ page }) =>
  startWith(
    page,
    {
      children: [{}, { firstName: 'Theo' }],
      summers: [{ seasonYear: 2025 }, { seasonYear: 2023 }],
      intentions: [
        { text: 'Picnic' },
        { text: 'Swim' },
        { text: 'Stargaze' },
        { text: 'Pancakes on the first day', summerId: 'summer-1' },
      ],
    },
    '/this-summer',
  ),
);

async function startEditing(page, text, next) {
  await tap(page, `Edit “${text}”`);
  await field(page, 'Intention').fill(next);
}

test('an intention is checked and reworded in place', async ({ page }) => {
  await box(page, 'Swim').click();
  await startEditing(page, 'Swim', 'Swim at dusk');
  await page.keyboard.press('Enter');
  await expect(box(page, 'Swim at dusk')).toBeChecked();
  await page.reload();
  await expect(box(page, 'Swim at dusk')).toBeChecked();
  await expect(texts(page)).toHaveText(['Picnic', 'Swim at dusk', 'Stargaze']);
});

test('a swipe or the editor’s button deletes, and Undo puts it back in its place', async ({
  page,
}) => {
  await swipe(page, button(page, 'Edit “Swim”'), -160);
  await expect(texts(page)).toHaveText(['Picnic', 'Stargaze']);
  await tap(page, 'Undo');
  await expect(texts(page)).toHaveText(['Picnic', 'Swim', 'Stargaze']);

  await tap(page, 'Edit “Picnic”');
  await tap(page, 'Delete “Picnic”');
  await expect.poll(() => storedText(page)).not.toContain('Picnic');
  await tap(page, 'Undo');
  await expect(texts(page)).toHaveText(['Picnic', 'Swim', 'Stargaze']);
});

test('an edit is kept when the app goes to the background', async ({ page }) => {
  await startEditing(page, 'Swim', 'Dive');
  await moveAppTo(page, 'hidden');
  await expect.poll(() => storedText(page)).not.toContain('Swim');
  await page.reload();
  await expect(box(page, 'Dive')).toBeVisible();
});

test('an edit is kept when the child is switched, even one too long to save', async ({ page }) => {
  async function visitTheo() {
    await tap(page, 'Theo');
    await expect(field(page, 'Add your own')).toHaveValue('');
    await tap(page, 'Maya');
  }
  await field(page, 'Add your own').fill('Half an id');
  await startEditing(page, 'Swim', 'Dive');
  await visitTheo();
  await expect(field(page, 'Add your own')).toHaveValue('Half an id');
  await startEditing(page, 'Dive', 'x'.repeat(81));
  await visitTheo();
  await expect(field(page, 'Intention')).toHaveValue('x'.repeat(81));
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('80 characters');
});

test('Enter that confirms a Japanese conversion adds nothing yet', async ({ page }) => {
  const input = field(page, 'Add your own');
  await input.fill('花火');
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229, isComposing: true });
  await input.pressSequentially('を見る');
  await input.press('Enter');
  await expect(texts(page)).toHaveText(['Picnic', 'Swim', 'Stargaze', '花火を見る']);
});

test('a tick that the disk refuses is not shown', async ({ page }) => {
  await fillDisk(page);
  await box(page, 'Swim').click();
  await expect(page.getByRole('alert')).toHaveText('Not enough space on this device');
  await expect(box(page, 'Swim')).not.toBeChecked();
});

test('a suggestion stays greyed out after an edit and a change of language', async ({ page }) => {
  await tap(page, 'Suggestions');
  await tap(page, 'Eat breakfast outside');
  await startEditing(page, 'Eat breakfast outside', 'Toast on the steps');
  await openTab(page, 'Settings');
  await tap(page, 'Language');
  await named(page, 'radio', 'Français').click();
  await page.getByRole('tab').nth(1).click();
  await tap(page, 'Idées');
  await expect(dialog(page).getByRole('button', { disabled: true })).toHaveText(/petit.déjeuner/);
});

test('a tradition from an earlier summer comes back with a tap, once', async ({ page }) => {
  await tap(page, 'Suggestions');
  await tap(page, 'Pancakes on the first day');
  await expect(box(page, 'Pancakes on the first day')).not.toBeChecked();
  await tap(page, 'Suggestions');
  await expect(button(page, 'Pancakes on the first day')).toBeDisabled();
});

test('an editor left open does not undo a merge', async ({ page }) => {
  await tap(page, 'Edit “Picnic”');
  const reworded = { text: 'Picnic by the river', updatedAt: '2025-07-05T10:00:00.000Z' };
  await offerBackup(page, backupOf({ summers: [{ seasonYear: 2025 }], intentions: [reworded] }));
  await tap(page, 'Merge');
  await tap(page, 'Theo');
  await tap(page, 'Maya');
  await openTab(page, 'This Summer');
  await expect(texts(page)).toHaveText(['Picnic by the river', 'Swim', 'Stargaze']);
});

test('two quick deletions are undone one after the other', async ({ page }) => {
  for (const text of ['Picnic', 'Swim']) {
    await tap(page, `Edit “${text}”`);
    await tap(page, `Delete “${text}”`);
  }
  await expect(texts(page)).toHaveText(['Stargaze']);
  await tap(page, 'Undo');
  await expect(texts(page)).toHaveText(['Swim', 'Stargaze']);
  await tap(page, 'Undo');
  await expect(texts(page)).toHaveText(['Picnic', 'Swim', 'Stargaze']);
});

test('an emptied intention keeps its words', async ({ page }) => {
  await startEditing(page, 'Swim', '');
  await tap(page, 'Edit “Stargaze”');
  await expect(texts(page)).toHaveText(['Picnic', 'Swim']);
});
