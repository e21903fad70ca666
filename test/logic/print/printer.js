import { createWording } from '../../../src/i18n/wording';
import { printBook } from '../../../src/services/print/printBook';
import { phoneWith } from '../backup/phones';

// Only Metro can require a font file.
jest.mock('../../../src/utils/fontFiles', () => {
  const names = Object.values(jest.requireActual('../../../src/utils/tokens').FONTS);
  return { FONT_FILES: Object.fromEntries(names.map((name, asset) => [name, asset])) };
});

beforeEach(() => jest.useFakeTimers({ now: new Date(2025, 6, 15, 12) }));
afterEach(() => jest.useRealTimers());

// As long as the real fonts are on average.
const FONT = 'Font'.repeat(44_000);

const EMPTY_EXIF = Buffer.from('ffd8ffe10008457869660000', 'hex');

function withExif({ photo, ...summer }) {
  if (!photo) return summer;
  const bytes = Buffer.concat([EMPTY_EXIF, Buffer.from(photo.data, 'base64').subarray(2)]);
  return { ...summer, photo: { ...photo, data: bytes.toString('base64') } };
}

/**
 * A phone that holds `backup`, on 15 July 2025, and can print the book of the child 'ines'. Unless
 * they are to be `bare`, its photos get EXIF, so that each must be redrawn.
 */
export async function printerWith(backup, { bare, ...options } = {}) {
  const summers = bare ? backup.summers : backup.summers.map(withExif);
  const phone = await phoneWith({ ...backup, summers }, options);
  const { device } = phone.app;
  device.readFontBase64 = async () => FONT;

  return Object.assign(phone, {
    device,
    print: ({ language = 'en', ...choices } = {}) =>
      printBook(phone.app, {
        childId: 'ines',
        dedication: '',
        paper: 'a4',
        skipEmpty: true,
        wording: createWording({ language, tag: language }),
        ...choices,
      }),
    html: () => phone.printed.at(-1).html,
    /** The texts of the cover, the dedication and each chapter, still escaped. */
    sections: () =>
      phone
        .html()
        .replace(/<svg.*?<\/svg>/gs, '')
        .match(/<section.*?<\/section>/gs)
        .map((section) => section.split(/<[^>]*>/).filter((text) => text.trim())),
    cached: () => Object.keys(phone.files()).filter((path) => /^(cache|outbox)\//.test(path)),
  });
}
