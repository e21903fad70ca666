import { CHILD_COLORS } from '../../src/utils/tokens';
import { range } from '../../src/utils/lists';
import {
  addChild,
  addIntention,
  addMilestone,
  button,
  dialog,
  exportBackup,
  field,
  keepMemory,
  named,
  offerBackup,
  openTab,
  replaceAllWith,
  shown,
  startWithChild,
  tap,
  tile,
} from './support/parent';
import {
  closeApp,
  drawPhoto,
  filesIn,
  photoFiles,
  storedText,
  storedValues,
} from './support/phone';
import { expect, test } from './support/test';

const TABS = ['Horizon', 'This Summer', 'Milestones', 'Book', 'Settings'];

/** Gives the shown child a memory, an intention and a milestone that all bear `word`. */
async function fillJournal(page, word, color) {
  await openTab(page, 'This Summer');
  await keepMemory(page, { Title: `${word} days`, photo: await drawPhoto(page, { color }) });
  await addIntention(page, `Visit the ${word}`);
  await addMilestone(page, { Title: `First ${word}` });
}

const rgb = (hex) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;

test('1. Empty start', async ({ page }) => {
  await page.goto('/');
  for (const name of TABS) {
    await openTab(page, name);
    await expect(named(page, 'tab', name)).toHaveAttribute('aria-selected', 'true');
    await expect(button(page, 'Add a child')).toBeVisible();
  }
  expect(await storedValues(page)).toEqual({});
  expect(await photoFiles(page)).toEqual([]);
});

test('2. Horizon basics', async ({ page }) => {
  await startWithChild(page, { born: '2020-03-10' });
  await expect(tile(page, '\\d+')).toHaveCount(18);
  await expect(button(page, 'Summer 1, 2020, age 0')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Summer 18, 2037, age 17, Not yet')).toBeInViewport({ ratio: 1 });
  await expect(button(page, /This summer$/)).toHaveAccessibleName(
    'Summer 6, 2025, age 5, This summer',
  );
  await expect(page.locator('#root')).not.toContainText(/%|\/|left|remaining|of 18/);

  await tile(page, 7).click();
  await expect(page.getByRole('alert')).toHaveText('Not yet. That summer begins on June 1, 2026.');
});

test('3. Late birth', async ({ page }) => {
  await startWithChild(page, { born: '2022-10-05' });
  await expect(tile(page, 1)).toHaveAccessibleName('Summer 1, 2023, age 0');
});

test('4. Intention limit', async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'This Summer');
  for (const n of range(1, 12)) await addIntention(page, `Picnic ${n}`);
  await expect(field(page, 'Add your own')).toBeDisabled();
  await expect(button(page, 'Suggestions')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('A summer holds up to 12 intentions.');
});

test('5. Suggestion add', async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'This Summer');
  await tap(page, 'Suggestions');
  await tap(page, 'Eat breakfast outside');
  await expect(named(page, 'checkbox', 'Eat breakfast outside')).not.toBeChecked();
  await tap(page, 'Suggestions');
  await expect(button(dialog(page), 'Eat breakfast outside')).toBeDisabled();
  await expect(button(dialog(page), 'Sleep in a blanket fort')).toBeEnabled();
});

test('6. Golden memory', async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'This Summer');
  await keepMemory(page, {
    Title: 'Lake days',
    Story: 'She jumped.',
    photo: await drawPhoto(page),
  });
  await page.goto('/');
  await expect(tile(page, 6).locator('img')).toHaveJSProperty('naturalWidth', 800);
  await openTab(page, 'Book');
  await expect(button(page, 'View the photo of summer 2025').locator('img')).toHaveJSProperty(
    'naturalWidth',
    800,
  );
  for (const text of ['Lake days', 'She jumped.', 'Summer 6 · 2025 · Age 5']) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('7. Milestone chapter', async ({ page }) => {
  await startWithChild(page, { born: '2020-03-10' });
  await openTab(page, 'Milestones');
  await addMilestone(page, { Date: '2021-02-02', Title: 'First steps' });
  await openTab(page, 'Horizon');
  await tap(page, 'Summer 2, 2021, age 1');
  await expect(button(page, 'First steps, February 2, 2021 · 10 months')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Book');
  await expect(page.locator('#root')).toMatchAriaSnapshot(`
    - text: Summer 2 · 2021 · Age 1
    - heading "A summer to remember"
    - text: February 2 · 10 months First steps
  `);
});

test('8. Profiles', async ({ page }) => {
  await startWithChild(page, { name: 'Maya', choose: ['Coral'] });
  await fillJournal(page, 'lake');
  await addChild(page, { name: 'Theo', born: '2015-01-24', choose: ['Sky'] });
  await fillJournal(page, 'forest');

  for (const [name, color, own, other] of [
    ['Maya', 'coral', 'lake', 'forest'],
    ['Theo', 'sky', 'forest', 'lake'],
  ]) {
    await tap(page, name);
    for (const tab of TABS) {
      await openTab(page, tab);
      await expect(button(page, name)).toHaveCSS(
        'background-color',
        rgb(CHILD_COLORS[color].swatch),
      );
      await expect(shown(page.getByRole('tablist'), tab)).toHaveCSS(
        'color',
        rgb(CHILD_COLORS[color].light),
      );
      await expect(
        shown(page, new RegExp(`${own}|${name}’s summers|Your journal$`)).first(),
      ).toBeVisible();
      await expect(shown(page, new RegExp(other))).toHaveCount(0);
    }
  }
});

test('9. Delete child', async ({ page }) => {
  await startWithChild(page, { name: 'Theo' });
  await fillJournal(page, 'forest', 'green');
  const theosPhotos = await photoFiles(page);
  await addChild(page, { name: 'João' });
  await fillJournal(page, 'lake', 'blue');
  expect(await photoFiles(page)).toHaveLength(2);

  await openTab(page, 'Horizon');
  await tap(page, 'Edit João');
  await tap(page, 'Delete');
  await field(page, 'Type João to confirm').fill('Joan');
  await tap(dialog(page), 'Delete');
  await expect(dialog(page).getByRole('alert')).toHaveText('That isn’t the same name.');
  await field(page, 'Type João to confirm').fill('joão '.normalize('NFD'));
  await tap(dialog(page), 'Delete');

  await expect(named(page, 'heading', 'Theo’s summers')).toBeVisible();
  expect(await photoFiles(page)).toEqual(theosPhotos);
  for (const text of [await storedText(page), String(await filesIn(page, 'safety'))]) {
    expect(text).not.toMatch(/João|lake/);
    expect(text.match(/forest/g)).toHaveLength(3);
  }
});

test('10. Export warning', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await startWithChild(page);
  await openTab(page, 'Settings');
  await tap(page, 'Export backup');
  await expect(dialog(page)).toContainText(/not password-protected.*names and photos/);
  expect(await filesIn(page, 'outbox')).toEqual([]);
  await tap(page, 'Cancel');

  await exportBackup(page);
  expect(downloads).toEqual(['summers-backup-2025-07-15.json']);
});

test('11. Round-trip import', async ({ page }) => {
  await startWithChild(page);
  await fillJournal(page, 'lake', 'blue');
  await addChild(page, { name: 'はる', born: '2022-10-05' });
  await fillJournal(page, '森', 'green');
  const photos = await photoFiles(page);
  const exported = await exportBackup(page);

  await closeApp(page);
  await page.evaluate(async () => {
    localStorage.clear();
    await (await navigator.storage.getDirectory()).remove({ recursive: true });
  });
  await page.goto('/');
  await expect(button(page, 'Add a child')).toBeVisible();
  expect(await photoFiles(page)).toEqual([]);
  await replaceAllWith(page, exported.text);

  const contents = ({ text }) => ({ ...JSON.parse(text), exportedAt: null });
  expect(contents(await exportBackup(page))).toEqual(contents(exported));
  expect((await photoFiles(page)).sort(Buffer.compare)).toEqual(photos.sort(Buffer.compare));
  await openTab(page, 'Book');
  await expect(named(page, 'heading', '森 days')).toBeVisible();
});

test('12. Bad import', async ({ page }) => {
  await startWithChild(page);
  await fillJournal(page, 'lake');
  const before = [await storedValues(page), await photoFiles(page)];
  await offerBackup(page, { shopping: ['peaches'] });
  await expect(named(page, 'heading', "This file isn't a valid backup")).toBeVisible();
  await expect(dialog(page)).toContainText('It holds something other than a Sunkept journal.');
  expect([await storedValues(page), await photoFiles(page)]).toEqual(before);
});

test('13. Offline', async ({ page, context, baseURL }) => {
  const ownFile = new RegExp(`^(data:|blob:|${baseURL}/($|_expo/static/|assets/|favicon))`);
  const strangers = [];
  context.on('request', (request) => ownFile.test(request.url()) || strangers.push(request.url()));
  page.on('websocket', (socket) => strangers.push(socket.url()));
  await context.route(
    (url) => !ownFile.test(url.href),
    (route) => route.abort('internetdisconnected'),
  );

  await startWithChild(page);
  await fillJournal(page, 'lake');
  await tap(page, 'Suggestions');
  await tap(page, 'Eat breakfast outside');
  await openTab(page, 'Milestones');
  await tap(page, 'Search');
  await field(page, 'Search').fill('lake');
  await expect(button(page, /lake/)).toHaveCount(2);
  await openTab(page, 'Book');
  await tap(page, 'Previous page');
  await tap(page, 'Print book');
  await tap(page, 'Make PDF');
  const [book] = await Promise.all([page.waitForEvent('popup'), tap(page, 'I understand')]);
  await expect(book.getByText('lake days')).toBeVisible();
  await book.close();
  await replaceAllWith(page, (await exportBackup(page)).text);
  await tap(page, 'Language');
  await named(page, 'radio', '日本語').click();
  await expect(named(page, 'heading', '設定')).toBeVisible();
  expect(strangers).toEqual([]);
});
