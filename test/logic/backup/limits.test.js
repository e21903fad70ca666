import { exportBackup } from '../../../src/services/backup/exportBackup';
import { BACKUP_LIMITS } from '../../../src/services/backup/limits';
import { createPace } from '../../../src/services/pace';
import { readBackup } from '../../../src/services/backup/readBackup';
import { range } from '../../../src/utils/lists';
import { makeJpeg } from '../../support/fakePhone';
import { readBackupText } from '../../support/readBackupText';
import { family, file, milestone, photo, summer } from './files';
import { phoneWith, refusal } from './phones';

/** Reads a file that starts with `start` and repeats `filler` without end. */
async function readEndless(start, filler, size = 1e9) {
  const piece = Buffer.from(filler.repeat(Math.floor(60_000 / filler.length)));
  let bytesRead = 0;
  async function read() {
    const bytes = bytesRead ? piece : Buffer.from(`{"schemaVersion": 1, ${start}`);
    bytesRead += bytes.length;
    return bytes;
  }
  const error = await readBackup({ size, read }, { pace: createPace() }).catch((thrown) => thrown);
  return { error, bytesRead };
}

afterEach(() => jest.restoreAllMocks());

test('a file over 1 GB is refused unread', async () => {
  expect(await readEndless('', ' ', 1e9 + 1)).toMatchObject({
    error: refusal('fileTooLarge'),
    bytesRead: 0,
  });
});

test('a photo of 25 MB is read, with its slashes escaped too, and one byte more is refused', async () => {
  const withPhotoOf = (size) => {
    const bytes = Buffer.alloc(size, `${'.'.repeat(149)}?`);
    makeJpeg('large').copy(bytes);
    const large = summer('large', {
      photo: { mime: 'image/jpeg', data: bytes.toString('base64') },
    });
    return readBackupText(JSON.stringify(file({ summers: [large] })).replaceAll('/', '\\/'));
  };
  expect((await withPhotoOf(25e6)).error).toBeUndefined();
  expect((await withPhotoOf(25e6 + 1)).error).toMatchObject(
    refusal('photoTooLarge', { place: 'summers[0]' }),
  );
});

test.each([
  ['photo', '"summers": [{"photo": {"data": "', refusal('photoTooLarge', { place: 'summers[0]' })],
  ['text', '"remark": "', refusal('entryTooLarge')],
])('an endless %s is refused as it passes the length of a 25 MB photo', async (_, start, cause) => {
  const { error, bytesRead } = await readEndless(start, 'A');
  expect(error).toMatchObject(cause);
  expect(bytesRead * 0.75).toBeLessThan(25.1e6);
});

test('50,000 records are read, and the next one is refused at once', async () => {
  const milestones = range(2, 50_000).map((n) => milestone(`${n}`));
  const full = JSON.stringify(file({ milestones }));
  expect((await readBackupText(full)).data.records.milestones.length).toBe(49_999);

  const record = `${JSON.stringify(milestone('again'))},`;
  const { error, bytesRead } = await readEndless('"milestones": [', record);
  expect(error).toMatchObject(refusal('tooManyRecords'));
  expect(bytesRead / record.length).toBeLessThan(51_000);
});

test('16 levels of nesting are read, and the 17th is refused at once', async () => {
  const remark = JSON.parse('['.repeat(15) + ']'.repeat(15));
  expect((await readBackupText(JSON.stringify(file({ remark })))).error).toBeUndefined();
  const { error } = await readBackupText(`{"remark": ${'['.repeat(16)}`);
  expect(error).toMatchObject(refusal('tooDeep'));
});

describe('with the limits lowered to what a small journal takes', () => {
  const more = file({ summers: [summer('more', { seasonYear: 2024, photo: photo('more') })] });

  async function phoneAtLimit(limit, beyond) {
    const phone = await phoneWith(family());
    const taken = { records: 8, fileBytes: Buffer.byteLength(await phone.export()) };
    jest.replaceProperty(BACKUP_LIMITS, limit, taken[limit] - beyond);
    return phone;
  }

  describe.each(['records', 'fileBytes'])('%s', (limit) => {
    test('a journal at the limit is exported and imported', async () => {
      const phone = await phoneAtLimit(limit, 0);
      expect((await phoneWith(await phone.export())).journal()).toEqual(phone.journal());
    });

    test('a journal past it is not exported', async () => {
      const phone = await phoneAtLimit(limit, 1);
      await expect(phone.export()).rejects.toMatchObject({ key: 'backup.tooLargeToExport' });
      expect(phone.shared).toHaveLength(1);
      expect(phone.files('outbox')).toEqual({});
    });

    test('only a merge that would pass it is refused', async () => {
      const phone = await phoneAtLimit(limit, 0);
      const before = [phone.records(), phone.files('photos')];
      await phone.merge(family());
      await expect(phone.merge(more)).rejects.toMatchObject({ key: 'backup.tooLargeToMerge' });
      expect([phone.records(), phone.files('photos')]).toEqual(before);
    });
  });

  test('a photo past its limit is left out of the export', async () => {
    const phone = await phoneWith(more);
    jest.replaceProperty(BACKUP_LIMITS, 'photoBytes', makeJpeg('more').length - 1);
    const { lackingPhotos } = await exportBackup(phone.app);
    expect(lackingPhotos).toEqual([{ firstName: 'Inês', seasonYear: 2024 }]);
  });
});
