import { range } from '../../src/utils/lists';
import { button, field, fillIn, named, save, shown, startWith, tap } from './support/parent';
import { expect, test } from './support/test';

test('milestones stand newest first under their chapters, each with the age', async ({ page }) => {
  const days = ['2020-04-21', '2023-03-10', '2021-05-30', '2020-03-12'];
  await startWith(
    page,
    { milestones: days.map((date) => ({ date, title: 'A first' })) },
    '/milestones',
  );
  await expect(page.locator('#root')).toMatchAriaSnapshot(`
    - heading "2023 Summer 4"
    - button "A first, March 10, 2023 · 3 years"
    - heading "2021 Summer 2"
    - button "A first, May 30, 2021 · 14 months"
    - heading "2020 Summer 1"
    - button "A first, April 21, 2020 · 6 weeks"
    - button "A first, March 12, 2020 · 2 days"
  `);
});

test('a milestone is edited, deleted and brought back', async ({ page }) => {
  await startWith(page, { milestones: [{ date: '2021-02-02', title: 'Steps' }] }, '/milestones');
  await tap(page, /^Steps/);
  await fillIn(page, { Date: '2022-02-02', Title: 'Stairs' });
  await save(page);
  await expect(named(page, 'heading', /Summer \d/)).toHaveText(/^2022/);
  await tap(page, /^Stairs/);
  await tap(page, 'Delete');
  await expect(shown(page, 'The small firsts go here')).toBeVisible();
  await tap(page, 'Undo');
  await expect(button(page, /^Stairs, February 2, 2022/)).toBeVisible();
});

test('a long list mounts only what is near, and scrolls to its end', async ({ page }) => {
  const milestones = range(1, 200).map((n) => ({
    date: `${2021 + (n % 4)}-05-05`,
    title: `Moment ${n}`,
  }));
  await startWith(
    page,
    { milestones: [...milestones, { date: '2020-03-10', title: 'Born' }] },
    '/milestones',
  );
  await button(page, /^Moment/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Born/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await button(page, /^Moment/).count()).toBeLessThan(100);
});

test('search ignores case, accents and width, but not voicing marks', async ({ page }) => {
  await startWith(
    page,
    {
      children: [{}, { firstName: 'Theo' }],
      summers: [{ seasonYear: 2023, memoryTitle: 'Brittany', memoryStory: 'Crêpes every day.' }],
      milestones: [
        { date: '2024-02-02', title: 'Flipped a CRÊPE' },
        { date: '2024-02-03', title: 'かき氷' },
        { date: '2024-02-04', title: 'かぎ', note: 'パンダ ABC' },
        { date: '2024-02-05', title: 'Theo’s crepe', childId: 'child-1' },
      ],
    },
    '/milestones',
  );
  await tap(page, 'Search');
  for (const [query, found] of [
    ['かき', [/かき氷/]],
    ['かぎ', [/かぎ/]],
    ['ﾊﾟﾝﾀﾞ ａｂｃ', [/かぎ/]],
    ['ハンタ', []],
    ['crepe', [/Brittany/, /Flipped/]],
  ]) {
    await field(page, 'Search').fill(query);
    await expect(button(page, /202[34]/)).toHaveText(found);
  }

  await tap(page, /^Flipped/);
  await expect(field(page, 'Title')).toHaveValue('Flipped a CRÊPE');
  await tap(page, 'Cancel');
  await tap(page, /^Brittany/);
  await expect(named(page, 'heading', 'Summer 2023')).toBeVisible();
});
