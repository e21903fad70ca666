import { Linking, Platform } from 'react-native';

import { createPhoneDevice } from '../../src/device';
import { phone } from './nativeFakes';

const device = createPhoneDevice();
const { files, photos } = device;
const onIos = Platform.OS === 'ios';

const KEPT = { maxEdge: 2048, quality: 0.85 };
const A4 = {
  html: '<p>Lake days</p>',
  width: 595.28,
  height: 841.89,
  margins: { top: 40, right: 30, bottom: 40, left: 30 },
};

async function pickAndShrink(photo, options = KEPT) {
  phone.nextPhoto = photo;
  return photos.shrink(await photos.pick(), options);
}

afterEach(() => expect(phone.unreleased.size).toBe(0));

describe('files', () => {
  test('a new install has empty folders, and looking creates nothing', async () => {
    expect(await files.photos.list()).toEqual([]);
    await files.photos.remove('missing.jpg');
    await expect(files.safety.readText('missing.json')).rejects.toThrow();
    await expect(files.openReader(files.photos.uri('missing.jpg'))).rejects.toThrow();
    expect(phone.listFiles()).toEqual([]);
  });

  test('what is kept lies in the folder that iCloud leaves out, and reads back', async () => {
    await files.safety.writeText('copy.json', '夏 🌞');
    await files.photos.writeBase64('one.jpg', '/9j/2Q==');
    await files.outbox.copyIn(files.safety.uri('copy.json'), 'out.json');

    expect(phone.listFiles()).toEqual([
      'cache/outbox/out.json',
      'documents/sunkept/photos/one.jpg',
      'documents/sunkept/safety/copy.json',
    ]);
    expect(await files.outbox.readText('out.json')).toBe('夏 🌞');
    expect(await files.photos.readBase64('one.jpg')).toBe('/9j/2Q==');

    await files.photos.remove('one.jpg');
    expect([await files.photos.list(), await files.safety.list()]).toEqual([[], ['copy.json']]);
  });

  test('a file is written and read piece by piece', async () => {
    const writer = await files.outbox.openWriter('backup.json');
    await writer.write(Uint8Array.of(1, 2));
    await writer.write(Uint8Array.of(3, 4, 5));
    await writer.close();

    const reader = await files.openReader(files.outbox.uri('backup.json'));
    const pieces = [await reader.read(3), await reader.read(3), await reader.read(3)];
    await reader.close();
    expect(reader.size).toBe(5);
    expect(pieces.map((piece) => [...piece])).toEqual([[1, 2, 3], [4, 5], []]);
  });

  test('every write rejects on a full disk', async () => {
    await files.safety.writeText('old.json', '{}');
    const writer = await files.outbox.openWriter('backup.json');
    phone.diskFull = true;

    await expect(files.safety.writeText('new.json', '{}')).rejects.toThrow('space');
    await expect(files.photos.writeBase64('a.jpg', '/9j/2Q==')).rejects.toThrow('space');
    await expect(files.photos.copyIn(files.safety.uri('old.json'), 'b')).rejects.toThrow('space');
    await expect(writer.write(Uint8Array.of(1))).rejects.toThrow('space');
    await writer.close();
  });

  test('a photo is found after the app’s folder moves', async () => {
    const { uri } = await pickAndShrink({ width: 640, height: 480, label: 'lake' });
    await files.photos.copyIn(uri, 'one.jpg');
    const before = files.photos.uri('one.jpg');

    phone.moveContainer();

    expect(() => phone.photoAt(before)).toThrow();
    expect(phone.photoAt(files.photos.uri('one.jpg')).label).toBe('lake');
  });

  test('discarding removes a temporary copy, and never a kept file', async () => {
    const pdf = await device.printToFile(A4);
    await files.photos.writeText('one.jpg', 'kept');
    for (const uri of [pdf, pdf, files.photos.uri('one.jpg')]) await files.discard(uri);
    expect(phone.listFiles()).toEqual(['documents/sunkept/photos/one.jpg']);
  });

  test('clearing leftovers removes every library’s copy, but not a file being shared', async () => {
    await pickAndShrink({ width: 640, height: 480 });
    phone.nextDocument = '{}';
    await device.pickDocument();
    await files.outbox.copyIn(await device.printToFile(A4), 'book.pdf');
    expect(phone.listFiles()).toHaveLength(5);

    await files.clearLeftovers();
    expect(phone.listFiles()).toEqual(['cache/outbox/book.pdf']);
  });
});

describe('choosing a photo', () => {
  test('cancelling gives nothing', async () => {
    expect(await photos.pick()).toBeNull();
  });

  test(onIos ? 'a refusal of access is named' : 'no permission is asked for', async () => {
    phone.photoAccess = 'none';
    phone.nextPhoto = { width: 640, height: 480 };
    const outcome = await photos.pick().catch((refusal) => refusal.key);
    expect(outcome).toMatch(onIos ? 'errors.photoDenied' : /^file:/);
    expect(phone.permissionRequests).toBe(onIos ? 1 : 0);
  });

  test('limited access is enough', async () => {
    phone.photoAccess = 'limited';
    phone.nextPhoto = { width: 640, height: 480, label: 'lake' };
    expect(phone.photoAt(await photos.pick()).label).toBe('lake');
  });

  test('a photo that the picker cannot fetch is named as unavailable', async () => {
    phone.nextPhoto = new Error('Cannot load representation of type public.jpeg');
    await expect(photos.pick()).rejects.toMatchObject({ key: 'errors.photoUnavailable' });
  });

  test('the system settings can be opened', async () => {
    await device.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('shrinking a photo', () => {
  test.each([
    [3024, 4032, 1536, 2048],
    [16320, 12240, 2048, 1536],
    [2049, 2049, 2048, 2048],
    [9000, 2, 2048, 1],
    [640, 480, 640, 480],
  ])('%i × %i becomes %i × %i', async (width, height, keptWidth, keptHeight) => {
    const shrunk = await pickAndShrink({ width, height });
    const size = { width: keptWidth, height: keptHeight };
    expect([shrunk, phone.photoAt(shrunk.uri)]).toMatchObject([size, size]);
    expect(phone.largestDecode).toBeLessThan(7_000_000);
    expect(phone.listFiles().map((path) => path.split('/')[1])).toEqual([
      'ImageManipulator',
      'ImagePicker',
    ]);
  });

  test('an animation becomes a still', async () => {
    const { uri } = await pickAndShrink({ width: 480, height: 270, isAnimated: true });
    expect(phone.photoAt(uri)).toMatchObject({ width: 480, height: 270 });
  });

  test('base64 comes when it is asked for', async () => {
    const shrunk = await pickAndShrink({ width: 64, height: 48 }, { ...KEPT, base64: true });
    await files.photos.copyIn(shrunk.uri, 'one.jpg');
    expect(shrunk.base64).toBe(await files.photos.readBase64('one.jpg'));
  });

  test('a file that is no image is rejected', async () => {
    await expect(pickAndShrink('a shopping list')).rejects.toThrow('Not an image');
  });
});

describe('documents', () => {
  test('a picked document leaves one copy, and a cancelled pick none', async () => {
    expect(await device.pickDocument()).toBeNull();
    phone.nextDocument = '{}';
    const uri = await device.pickDocument();
    expect(phone.listFiles()).toEqual([`cache/DocumentPicker/${uri.split('/').pop()}`]);
  });

  test('the share sheet receives the file, and says whether it may go', async () => {
    const name = 'backup.json';
    await files.outbox.writeText(name, '{}');
    const outcome = await device.share(files.outbox.uri(name), {
      name,
      mimeType: 'application/json',
    });
    expect(outcome).toBe(onIos ? 'closed' : 'handedOver');
    expect(phone.shared).toMatchObject([{ name, bytes: Buffer.from('{}') }]);
  });

  test('a page is printed in whole points, whatever the phone’s text size', async () => {
    await device.printToFile(A4);
    expect(phone.printed).toEqual([{ ...A4, width: 595, height: 842, textZoom: 100 }]);
  });
});
