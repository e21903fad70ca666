import { button, dialog, drag, shown, startWith, swipe, tap } from './support/parent';
import { drawPhoto } from './support/phone';
import { expect, test } from './support/test';

const openPage = (page) => page.getByRole('heading');
const photoButton = (page) => button(page, 'View the photo of summer 2023');
const widthOf = async (locator) => (await locator.boundingBox()).width;

test.beforeEach(async ({ page }) => {
  const photo = await drawPhoto(page, { width: 600, height: 800 });
  const summers = [
    { seasonYear: 2022, memoryTitle: 'Puddles', memoryStory: `${'Splash. '.repeat(240)}` },
    { seasonYear: 2023, memoryTitle: 'Kites', photo },
  ];
  await startWith(page, { summers, milestones: [{ date: '2022-10-01', title: 'Boots' }] }, '/book');
});

test('the Book opens on its latest filled page, and turns by buttons and years', async ({
  page,
}) => {
  await expect(openPage(page)).toHaveText('Kites');
  await tap(page, 'Previous page');
  await expect(openPage(page)).toHaveText('Puddles');
  await expect(page.getByText(/^Summer \d · /)).toHaveCount(3);
  await shown(page, 'Boots').scrollIntoViewIfNeeded();
  await expect(shown(page, 'Boots')).toBeInViewport();
  await tap(page, '2025');
  await expect(openPage(page)).toHaveText('A summer to remember');
  await expect(button(page, 'Next page')).toBeDisabled();
});

test('a page follows the finger toward the spine, and turns when let go', async ({ page }) => {
  const title = shown(page, 'Kites');
  const flat = await title.boundingBox();
  await drag(page, photoButton(page), -170);
  await expect.poll(() => widthOf(title)).toBeLessThan(flat.width * 0.7);
  expect((await title.boundingBox()).x).toBeLessThan(flat.x);
  expect((await title.boundingBox()).x).toBeGreaterThan(16);
  await page.mouse.up();
  await expect(openPage(page)).toHaveText('A summer to remember');
  await expect(dialog(page)).toBeHidden();

  await swipe(page, openPage(page), 170);
  await expect(openPage(page)).toHaveText('Kites');
});

test('with reduced motion a page turns without moving', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  const flat = await widthOf(shown(page, 'Kites'));
  await drag(page, photoButton(page), 120);
  expect(await widthOf(shown(page, 'Kites'))).toBe(flat);
  await page.mouse.up();
  await expect(openPage(page)).toHaveText('Puddles');
});

test('a portrait photo is shown whole, and opens full screen with zoom', async ({ page }) => {
  const shape = () =>
    photoButton(page)
      .locator('img')
      .evaluate((image) => image.clientWidth / image.clientHeight);
  await expect.poll(shape).toBeCloseTo(600 / 800, 1);

  await photoButton(page).click();
  const photo = dialog(page).getByRole('img');
  await expect.poll(() => widthOf(photo)).toBe(390);
  await tap(page, 'Zoom in');
  await expect.poll(() => widthOf(photo)).toBeCloseTo(975);
  const { x } = await photo.boundingBox();
  await swipe(page, dialog(page), 100);
  await expect.poll(async () => (await photo.boundingBox()).x).toBeGreaterThan(x + 50);
  await dialog(page).dblclick();
  await expect.poll(() => widthOf(photo)).toBeCloseTo(390);
  await tap(page, 'Close');
  await expect(openPage(page)).toHaveText('Kites');
});
