import { makeJpeg } from '../../support/fakePhone';
import { readBackupText } from '../../support/readBackupText';
import { EARLIER, family, file, LATER, milestone, photo } from './files';
import { phoneWith, refusal } from './phones';

const clean = JSON.stringify(family(), null, 2);

function changed(change) {
  const backup = family();
  change(backup);
  return JSON.stringify(backup);
}

const keysReversed = (backup) =>
  JSON.stringify(backup, (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
const photosSpelled = (respell) =>
  changed(({ summers }) => summers.forEach((one) => (one.photo.data = respell(one.photo.data))));

test('a backup with only the required fields is read, and the rest filled in', async () => {
  const { data } = await readBackupText(clean);
  const { children, summers, intentions, milestones } = family();
  const dated = (record) => ({ ...record, updatedAt: EARLIER });
  expect(data.exportedAt).toBe(LATER);
  expect(data.records).toEqual({
    settings: { hemisphere: 'north', language: 'system', selectedChildId: 'ines' },
    children: children.map(dated),
    summers: summers.map(({ index, photo: _, ...rest }, at) => ({
      ...rest,
      photoPath: `photo-${at}.jpg`,
    })),
    intentions: intentions.map((one) => ({ ...dated(one), suggestionKey: null })),
    milestones: milestones.map(dated),
  });
  expect(Object.values(data.photos)).toEqual(summers.map((one) => one.photo.data));
});

describe.each([1, 2, 3, Infinity])('read %p bytes at a time', (readSize) => {
  test.each([
    ['nothing changed', clean],
    ['a byte order mark', `\ufeff${clean}`],
    ['CRLF', `${clean}\n`.replaceAll('\n', '\r\n')],
    ['tabs', JSON.stringify(family(), null, '\t')],
    ['no indentation', JSON.stringify(family())],
    ['another key order', keysReversed(family())],
    ['\\/ escapes', clean.replaceAll('/', '\\/')],
    ['\\uXXXX escapes', clean.replace(/[+/\u0080-\uffff]/g, escaped)],
    ['unknown fields', clean.replaceAll('{', '{"tags": [{"a": [1]}, 2], "by": {"app": "b"},')],
    ['times in another zone', clean.replaceAll(EARLIER, '2025-03-01T14:30:00+05:30')],
    ['base64 in lines', photosSpelled((data) => data.replace(/.{76}/g, '$&\r\n'))],
    ['base64 unpadded', photosSpelled((data) => data.replaceAll('=', ''))],
  ])('a file with %s gives the same result', async (_, text) => {
    expect(await readBackupText(text, { readSize })).toEqual(await readBackupText(clean));
  });

  test.each(['a\ufeffb夏\ufeff夏', 'half \ud83d and \ude00 half', 'a\0\u2028\\"b'])(
    'the text %j is intact, plain or escaped',
    async (note) => {
      const text = JSON.stringify(file({ milestones: [milestone('odd', { note })] }));
      for (const spelling of [text, text.replace(/[\u0080-\uffff]/g, escaped)]) {
        const { data } = await readBackupText(spelling, { readSize });
        expect(data.records.milestones[0].note).toBe(note);
      }
    },
  );
});

const laterFormat = { ...family(), schemaVersion: 2, children: [{ name: 'Inês' }] };
const setting = (place, value) => {
  const steps = place.split(/\W+/).filter(Boolean);
  const last = steps.pop();
  return changed((backup) => (steps.reduce((within, step) => within[step], backup)[last] = value));
};
const wrong = (place, value, cause, values = { place }) => [
  `${place} is ${JSON.stringify(value)?.slice(0, 30)}`,
  setting(place, value),
  refusal(cause, values),
];

test.each([
  ['empty', '', refusal('empty')],
  ['only spaces', ' \n', refusal('notJson')],
  ['a photo', makeJpeg('beach'), refusal('notJson')],
  ['a ZIP', 'PK\x03\x04\x14\0\0\0', refusal('notJson')],
  ['rich text', `{\\rtf1 ${clean}}`, refusal('notJson')],
  ['UTF-16', Buffer.from(`\ufeff${clean}`, 'utf16le'), refusal('notJson')],
  ['Latin-1', Buffer.from(clean, 'latin1'), refusal('garbled')],
  ['two backups in one', clean + clean, refusal('garbled')],
  ['cut short in a photo', clean.slice(0, clean.lastIndexOf('/9j/') + 40), refusal('cutShort')],
  ['cut short by one byte', clean.slice(0, -1), refusal('cutShort')],
  ['a JSON list', '[{"schemaVersion": 1}]', refusal('otherContent')],
  ['other JSON', '{"title": "Bookmarks", "children": [{"uri": "a"}]}', refusal('otherContent')],
  ['a newer version', JSON.stringify(laterFormat), refusal('newer')],
  ['a newer version that says so last', keysReversed(laterFormat), refusal('newer')],
  [
    'a bad record before the version',
    keysReversed(file({ milestones: [7] })),
    refusal('badValue', { place: 'milestones[0]' }),
  ],
  wrong('schemaVersion', 0, 'badValue'),
  wrong('settings.hemisphere', 'east', 'badValue'),
  wrong('milestones', undefined, 'missing'),
  wrong('milestones', { a: milestone('steps') }, 'badValue'),
  wrong('children[1].firstName', '  ', 'missing'),
  wrong('children[1].id', 'x'.repeat(181), 'badValue'),
  wrong('milestones[1].date', '2023-02-30', 'badDate'),
  wrong('summers[1].updatedAt', 'yesterday', 'badDate'),
  wrong('intentions[0].text', '𠮷'.repeat(81), 'tooLong', { place: 'intentions[0].text', max: 80 }),
  wrong('milestones[1].childId', 'nobody', 'noSuchChild', { place: 'milestones[1]' }),
  wrong('summers[2].childId', 'nobody', 'noSuchChild', { place: 'summers[2]' }),
  wrong('intentions[0].summerId', 'never', 'noSuchSummer', { place: 'intentions[0]' }),
  wrong('milestones[1].id', 'steps', 'duplicateId', { place: 'milestones[1]' }),
  ...['', '%%%', btoa('GIF89a'), photo('cut').data.slice(0, -8)].map((data) =>
    wrong('summers[2].photo.data', data, 'badPhoto', { place: 'summers[2]' }),
  ),
])('refused with its cause, changing nothing: %s', async (_, content, expected) => {
  const phone = await phoneWith(family());
  const everything = () => [phone.records(), phone.keys(), phone.files()];
  const before = everything();

  await expect(phone.open(content)).rejects.toMatchObject(expected);
  expect(everything()).toEqual(before);
  expect((await readBackupText(content, { readSize: 7 })).error).toMatchObject(expected);
});

test('a file that cannot be read is refused, and its copy removed', async () => {
  const phone = await phoneWith();
  phone.failReads(/DocumentPicker/);
  await expect(phone.open(clean)).rejects.toMatchObject(refusal('unreadable'));
  expect(phone.files()).toEqual({});
});
