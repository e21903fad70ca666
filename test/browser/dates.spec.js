import {
  addMilestone,
  button,
  dialog,
  exportBackup,
  field,
  fillIn,
  named,
  openTab,
  save,
  shown,
  startWith,
  startWithChild,
  tap,
  tile,
} from './support/parent';
import { moveAppTo } from './support/phone';
import { expect, test } from './support/test';

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland', locale: 'en-NZ' });

  test('the first hemisphere is the south, and dates have the day first', async ({ page }) => {
    await startWithChild(page, { born: '2024-02-28' });
    await tap(page, 'Summer 1, 2023–24, age 0');
    await expect(shown(page, '1 December – 29 February · Age 0')).toBeVisible();
  });

  test('a milestone keeps its day when it is read in São Paulo', async ({ page, browser }) => {
    await startWithChild(page);
    await openTab(page, 'Milestones');
    await addMilestone(page, { Date: '2023-01-01', Title: 'Fireworks' });
    const storageState = await page.context().storageState();
    const abroad = await browser.newPage({ storageState, timezoneId: 'America/Sao_Paulo' });
    await abroad.goto('/milestones');
    await expect(button(abroad, /^Fireworks, 1 January 2023/)).toBeVisible();
    await expect(named(abroad, 'heading', '2023 Summer 4')).toBeVisible();
    await abroad.close();
  });
});

test.describe('in Tokyo on New Year’s morning', () => {
  test.use({ timezoneId: 'Asia/Tokyo', today: '2027-01-01T08:00:00+09:00' });

  test('today is 1 January, for a baby born today and for the backup', async ({ page }) => {
    await startWithChild(page, { born: '2027-01-01' });
    await openTab(page, 'Milestones');
    await addMilestone(page, { Title: 'Hello' });
    await expect(button(page, 'Hello, January 1, 2027 · the first day')).toBeVisible();
    expect((await exportBackup(page)).name).toBe('summers-backup-2027-01-01.json');
  });
});

test.describe('in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('a birth on a day with no midnight keeps its date and birthday', async ({ page }) => {
    await startWithChild(page, { born: '2015-10-18' });
    await tap(page, 'Edit Maya');
    await expect(shown(page, 'October 18, 2015')).toBeVisible();
    await page.goto('/milestone/form');
    await fillIn(page, { Date: '2016-10-17' });
    await expect(shown(page, 'Ideas for age 0')).toBeVisible();
    await fillIn(page, { Date: '2016-10-18' });
    await expect(shown(page, 'Ideas for age 1')).toBeVisible();
  });
});

test.describe('on the last evening of summer', () => {
  test.use({ today: '2025-08-31T23:00:00-04:00' });

  test('the ring moves on at midnight, and on a return to the app', async ({ page }) => {
    await startWithChild(page);
    await expect(tile(page, 6)).toHaveAccessibleName(/This summer/);
    await page.clock.fastForward('01:00:01');
    await expect(tile(page, 7)).toHaveAccessibleName(/This summer/);
    await moveAppTo(page, 'hidden');
    await page.clock.setSystemTime(new Date('2027-06-15T12:00:00Z'));
    await moveAppTo(page, 'visible');
    await expect(tile(page, 8)).toHaveAccessibleName(/This summer/);
  });
});

test('a date out of range gets its message at the field', async ({ page }) => {
  await page.goto('/child/form');
  for (const [day, message] of [
    ['2025-07-16', 'in the future'],
    ['2007-07-14', 'more than 18 years ago'],
  ]) {
    await fillIn(page, { 'First name': 'Maya', 'Birth date': day });
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await fillIn(page, { 'Birth date': '2007-07-15' });
  await save(page);
  await openTab(page, 'Milestones');
  await tap(page, 'Add milestone');
  await fillIn(page, { Date: '2007-07-14', Title: 'Too soon' });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('before the birth date');
});

test('a later birth date hides memories after a warning, and keeps milestones', async ({
  page,
}) => {
  await startWith(page, {
    summers: [2020, 2021, 2023].map((seasonYear) => ({
      seasonYear,
      memoryTitle: `Of ${seasonYear}`,
    })),
    milestones: [{ date: '2021-02-02', title: 'First steps' }],
  });
  await tap(page, 'Edit Maya');
  await fillIn(page, { 'Birth date': '2022-03-10' });
  await tap(page, 'Save');
  await tap(named(page, 'dialog', '2 memories will be hidden'), 'Save anyway');
  await tap(page, 'Summer 1, 2022, age 0');
  await expect(button(page, 'First steps, February 2, 2021')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Edit Maya');
  await fillIn(page, { 'Birth date': '2020-03-10' });
  await save(page);
  await tile(page, 1).click();
  await expect(button(page, 'Golden memory: Of 2020')).toBeVisible();
});

test('a change of hemisphere gets the same warning, and can be declined', async ({ page }) => {
  await startWith(page, {
    settings: { hemisphere: 'south' },
    children: [{ birthDate: '2022-10-05' }],
    summers: [{ seasonYear: 2022, memoryTitle: 'Tiny' }],
  });
  await openTab(page, 'Settings');
  for (const [answer, result] of [
    ['Cancel', 'Southern'],
    ['Save anyway', 'Northern'],
  ]) {
    await tap(page, 'Hemisphere');
    await named(page, 'radio', 'Northern').click();
    await tap(named(page, 'dialog', '1 memory will be hidden'), answer);
    await expect(dialog(page)).toBeHidden();
    await expect(button(page, 'Hemisphere')).toContainText(result);
  }
});

test('a grown child’s journal stays editable, and no summer is "this" one', async ({ page }) => {
  await startWith(page, { children: [{ birthDate: '2000-03-10' }] });
  await tap(page, 'Edit Maya');
  await named(page, 'radio', 'Clay').click();
  await save(page);
  await expect(button(page, 'Maya')).toHaveCSS('background-color', 'rgb(181, 138, 104)');
  await expect(shown(page, /this summer/i)).toHaveCount(0);
  await openTab(page, 'Summer 18');
  await expect(named(page, 'heading', 'Summer 2017')).toBeVisible();
  await expect(field(page, 'Add your own')).toBeEditable();
});

test.describe('in September', () => {
  test.use({ today: '2025-09-10T10:00:00-04:00' });

  test('This Summer says when the next begins, and links to the last', async ({ page }) => {
    await startWithChild(page);
    await openTab(page, 'This Summer');
    await expect(shown(page, 'Summer begins on June 1, 2026.')).toBeVisible();
    await tap(page, 'Look back on summer 2025');
    await expect(named(page, 'heading', 'Summer 2025')).toBeVisible();
  });
});

test('old summers are filled in one after another, each in its own year', async ({ page }) => {
  await startWithChild(page, { born: '2023-07-20' });
  await tile(page, 1).click();
  await expect(button(page, 'Previous summer')).toBeDisabled();
  for (const day of ['July 20, 2023', 'June 1, 2024', 'July 15, 2025']) {
    await addMilestone(page, { Title: 'A first' });
    await expect(button(page, /^A first/)).toContainText(day);
    if (!day.endsWith('2025')) await tap(page, 'Next summer');
  }
  await expect(button(page, 'Next summer')).toBeDisabled();
  await tap(page, 'Previous summer');
  await expect(named(page, 'heading', 'Summer 2024')).toBeVisible();
  await tap(page, 'Back');
  await expect(tile(page, 1)).toBeVisible();
});
