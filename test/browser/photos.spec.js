import {
  button,
  choosePhoto,
  field,
  fillIn,
  keepMemory,
  offerFile,
  openTab,
  save,
  startWithChild,
  tap,
} from './support/parent';
import { drawPhoto, photoFiles } from './support/phone';
import { expect, test } from './support/test';

// An EXIF segment with orientation 6, and a GPS block whose map datum reads "WGS-84".
const TURNED_WITH_GPS = Buffer.from(
  [
    'ffe10048457869660000',
    '4d4d002a00000008',
    '0002' + '011200030000000100060000' + '882500040000000100000026' + '00000000',
    '0001' + '001200020000000700000038' + '00000000',
    '5747532d38340000',
  ].join(''),
  'hex',
);

const cardPhoto = (page) => button(page, /^Golden memory/).locator('img');

/** The shown photo's size, and the color near each of its top corners. */
const look = (image) =>
  image.evaluate(async (element) => {
    await element.decode();
    const pen = new OffscreenCanvas(20, 20).getContext('2d', { willReadFrequently: true });
    pen.drawImage(element, 0, 0, 20, 20);
    const [left, right] = [1, 18].map((x) =>
      [...pen.getImageData(x, 1, 1, 1).data.slice(0, 3)]
        .map((value) => Math.round(value / 255))
        .join(''),
    );
    return { size: [element.naturalWidth, element.naturalHeight], left, right };
  });

const [WHITE, RED, BLUE] = ['111', '100', '001'];

test.beforeEach(async ({ page }) => {
  await startWithChild(page);
  await openTab(page, 'This Summer');
});

test('a turned 12 MP photo is kept upright at 2048 px, without its location', async ({ page }) => {
  const photo = await drawPhoto(page, { width: 4032, height: 3024, color: 'red' });
  photo.buffer = Buffer.concat([
    photo.buffer.subarray(0, 2),
    TURNED_WITH_GPS,
    photo.buffer.subarray(2),
  ]);
  await keepMemory(page, { photo });
  expect(await look(cardPhoto(page))).toEqual({ size: [1536, 2048], left: RED, right: WHITE });
  const [kept] = await photoFiles(page);
  expect(kept.toString('latin1')).not.toMatch(/Exif|WGS-84/);
});

test('a small photo is not enlarged', async ({ page }) => {
  await keepMemory(page, { photo: await drawPhoto(page, { width: 640, height: 480 }) });
  expect((await look(cardPhoto(page))).size).toEqual([640, 480]);
});

test('replaced, discarded and removed photos leave no file', async ({ page }) => {
  await keepMemory(page, { photo: await drawPhoto(page, { color: 'red' }) });
  await keepMemory(page, { photo: await drawPhoto(page, { color: 'blue' }) });
  await tap(page, /^Golden memory/);
  await choosePhoto(page, await drawPhoto(page, { color: 'lime' }));
  await tap(page, 'Cancel');
  await tap(page, 'Discard');
  await expect.poll(() => photoFiles(page)).toHaveLength(1);
  await page.reload();
  expect((await look(cardPhoto(page))).right).toBe(BLUE);

  await tap(page, /^Golden memory/);
  await tap(page, 'Remove photo');
  await save(page);
  await expect.poll(() => photoFiles(page)).toHaveLength(0);
});

for (const [name, mimeType] of [
  ['notes.txt', 'text/plain'],
  ['broken.jpg', 'image/jpeg'],
]) {
  test(`${name} gets a message, and the draft and the old photo stay`, async ({ page }) => {
    await keepMemory(page, { photo: await drawPhoto(page, { color: 'red' }) });
    await tap(page, /^Golden memory/);
    await fillIn(page, { Story: 'Half a story' });
    await offerFile(page, 'Change photo', { name, mimeType, buffer: Buffer.from('no picture') });
    await expect(page.getByRole('alert')).toContainText(/photo.*open/);
    await expect(field(page, 'Story')).toHaveValue('Half a story');
    expect((await look(page.getByRole('img', { name: /^Photo of/ }))).right).toBe(RED);
  });
}
