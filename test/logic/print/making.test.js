import { removePhoto, saveMemory } from '../../../src/services/memories';
import { PATIENCE_MS } from '../../../src/services/print/waitFor';
import { range } from '../../../src/utils/lists';
import { makeJpeg, PLATFORMS } from '../../support/fakePhone';
import { child, family, file, milestone, photo, summer } from '../backup/files';
import { printerWith } from './printer';

/** Holds the next call of `owner[name]` from `reached` until `release()`. */
function holdUp(owner, name) {
  const call = owner[name];
  const held = {};
  held.reached = new Promise((reached) => {
    owner[name] = (...args) =>
      new Promise((resolve) => {
        owner[name] = call;
        held.release = () => {
          resolve(call(...args));
          return jest.advanceTimersByTimeAsync(0);
        };
        reached();
      });
  });
  return held;
}

const NATIVE_STEPS = [
  ['scaling a photo', ({ device }) => holdUp(device.photos, 'shrink')],
  ['printing', ({ device }) => holdUp(device, 'printToFile')],
];

test.each([
  ['Inês', 'Sunkept-Inês-2025-07-15.pdf'],
  ['../そら: "A/B"?', 'Sunkept-そら-A-B-2025-07-15.pdf'],
  ['☀️', 'Sunkept-2025-07-15.pdf'],
])('the book of %s is shared as %s, and leaves nothing behind', async (firstName, name) => {
  const backup = family();
  backup.children[0] = child('ines', { firstName });
  const phone = await printerWith(backup);
  expect(await phone.print()).toEqual({ lackingPhotos: [] });
  expect(phone.shared).toMatchObject([
    { name, mimeType: 'application/pdf', text: expect.stringMatching(/^%PDF/) },
  ]);
  expect(phone.cached()).toEqual([]);
});

test('on Android the shared file alone stays for its receiver, until the next launch', async () => {
  const phone = await printerWith(family(), { platform: 'android' });
  await phone.print();
  expect(phone.cached()).toEqual([`outbox/${phone.shared[0].name}`]);
  await phone.restart();
  expect(phone.cached()).toEqual([]);
});

test('progress rises with each photo, and is complete before the share sheet answers', async () => {
  const phone = await printerWith(family());
  const sheet = holdUp(phone.device, 'share');
  const onProgress = jest.fn();
  const printing = phone.print({ onProgress });
  await sheet.reached;
  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
  await Promise.all([sheet.release(), printing]);
});

test('a kept photo is printed as it is, unless it has too many pixels', async () => {
  const usual = photo('usual', { width: 1024, height: 2048 });
  const summers = [
    summer('a', { seasonYear: 2022, photo: usual }),
    summer('b', { seasonYear: 2023, photo: photo('huge', { width: 4000, height: 3000 }) }),
  ];
  const phone = await printerWith(file({ children: [child('ines')], summers }), { bare: true });
  const shrink = jest.spyOn(phone.device.photos, 'shrink');
  await phone.print();
  expect(phone.html()).toContain(usual.data);
  expect(shrink.mock.calls.map(([uri]) => uri)).toEqual([
    expect.stringContaining(phone.state().summers[1].photoPath),
  ]);
});

test('18 photos of noise and 1,000 long milestones stay under 15 MB', async () => {
  const square = photo('noise', { width: 2048, height: 2048 });
  const phone = await printerWith(
    file({
      children: [child('ines', { birthDate: '2008-01-01' })],
      summers: range(2008, 2025).map((year) =>
        summer(`${year}`, { seasonYear: year, photo: square }),
      ),
      milestones: range(1, 1000).map((n) => milestone(`${n}`, { note: '夏'.repeat(500) })),
    }),
  );
  const { shrink } = phone.device.photos;
  phone.device.photos.shrink = async (uri, options) => {
    const copy = await shrink(uri, options);
    const padding = copy.width * copy.height;
    return { ...copy, base64: makeJpeg('noise', { padding }).toString('base64') };
  };

  expect(await phone.print()).toEqual({ lackingPhotos: [] });
  expect(phone.html().match(/<img /g)).toHaveLength(18);
  expect(Buffer.byteLength(phone.html())).toBeLessThan(15_000_000);
  expect(Buffer.byteLength(phone.html())).toBeGreaterThan(13_000_000);
  expect(phone.cached()).toEqual([]);
});

test.each([
  ['missing', undefined],
  ['damaged', 'no picture'],
])('a %s photo is named, and the book is made without it', async (_, content) => {
  const phone = await printerWith(family());
  phone.setFile(`photos/${phone.state().summers[0].photoPath}`, content);
  expect(await phone.print()).toEqual({ lackingPhotos: [{ firstName: 'Inês', seasonYear: 2022 }] });
  expect(phone.html().match(/<img /g)).toHaveLength(1);
  expect(phone.shared[0].text).toContain('Dunes / 夏 😀');
});

test('a photo removed meanwhile is printed, and deleted afterwards', async () => {
  const phone = await printerWith(family());
  const scaling = holdUp(phone.device.photos, 'shrink');
  const printing = phone.print();
  await scaling.reached;
  const place = { childId: 'ines', year: 2023 };
  await removePhoto(phone.app, place);
  await saveMemory(phone.app, { ...place, memoryTitle: '', memoryStory: '' });
  await phone.app.journal.settle();
  await scaling.release();

  expect(await printing).toEqual({ lackingPhotos: [] });
  await phone.app.journal.settle();
  expect(phone.find('<photo river>')).toEqual([]);
});

test.each(NATIVE_STEPS)('a hang while %s is ended, and its late file removed', async (_, hold) => {
  const phone = await printerWith(family());
  const step = hold(phone);
  const outcome = phone.print().catch((error) => error);
  await step.reached;
  await jest.advanceTimersByTimeAsync(PATIENCE_MS);
  expect(await outcome).toMatchObject({ key: 'print.tooSlow' });

  await step.release();
  expect(phone.writes.at(-1)).toMatch(/^remove cache\//);
  expect([...phone.cached(), ...phone.shared]).toEqual([]);
});

test.each(NATIVE_STEPS)('Cancel while %s answers at once, and nothing is left', async (_, hold) => {
  const phone = await printerWith(family());
  const step = hold(phone);
  const cancel = new AbortController();
  const printing = phone.print({ signal: cancel.signal });
  await step.reached;
  cancel.abort();
  await expect(printing).rejects.toThrow();

  await step.release();
  expect([...phone.cached(), ...phone.shared]).toEqual([]);
});

test('Cancel once the PDF is made still shares nothing', async () => {
  const phone = await printerWith(family());
  const copying = holdUp(phone.device.files.outbox, 'copyIn');
  const cancel = new AbortController();
  const printing = phone.print({ signal: cancel.signal });
  await copying.reached;
  cancel.abort();
  await Promise.all([expect(printing).rejects.toThrow(), copying.release()]);
  expect([...phone.cached(), ...phone.shared]).toEqual([]);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['cache/ImageManipulator', 'errors.noSpace'],
    ['cache/Print', 'print.failed'],
    ['outbox', 'errors.noSpace'],
  ])('a failed write to %s gives %s, and nothing is left', async (folder, key) => {
    const phone = await printerWith(family(), { platform });
    phone.failWrites(new RegExp(`^write ${folder}`));
    await expect(phone.print()).rejects.toMatchObject({ key });
    expect([...phone.cached(), ...phone.shared]).toEqual([]);
  });
});
