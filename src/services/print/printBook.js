import { localDay } from '../../domain/days';
import { FONT_FILES } from '../../utils/fontFiles';
import { Refusal, refusingAs } from '../../utils/refusal';
import { createPace } from '../pace';
import { mustFind } from '../editing';
import { shareFile } from '../outbox';
import { bookHtml } from './bookHtml';
import { chaptersToPrint } from './contents';
import { PAPERS } from './paper';
import { printPhoto } from './printPhoto';
import { waitFor } from './waitFor';

// expo-print hangs on a page that its web view cannot hold. This keeps ours well under 15 MB.
const MAX_HTML_BYTES = 14_500_000;
// The share of the progress bar that lies before the printing itself.
const PREPARED = 0.8;

/** "Sunkept-Maya-2025-07-15.pdf", with only the letters and digits of the name. */
function pdfName({ firstName }, today) {
  const words = firstName.normalize('NFC').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [];
  return `${['Sunkept', ...words, today].join('-')}.pdf`;
}

async function readFonts(device, language) {
  const fonts = {};
  if (language === 'ja') return fonts;
  for (const [name, file] of Object.entries(FONT_FILES)) {
    fonts[name] = await device.readFontBase64(file);
  }
  return fonts;
}

/** Each photo gets an even share of the `room` that is left, so a small one helps the rest. */
async function readPhotos(device, chapters, { room, pace, signal }) {
  const pictured = chapters.filter((chapter) => chapter.photoPath);
  const photos = new Map();
  for (const { summer, photoPath } of pictured) {
    const share = room / (pictured.length - photos.size);
    const photo = await waitFor(printPhoto(device, photoPath, share), { signal });
    photos.set(summer.year, photo);
    room -= photo?.base64.length ?? 0;
    await pace((PREPARED * photos.size) / pictured.length);
  }
  return photos;
}

async function compose({ journal, device }, book, { pace, signal }) {
  const lease = journal.leasePhotos();
  try {
    const fonts = await waitFor(readFonts(device, book.wording.language), { signal });
    const withoutPhotos = bookHtml({ ...book, fonts, photos: new Map() });
    const room = MAX_HTML_BYTES - new TextEncoder().encode(withoutPhotos).length;
    if (room < 0) throw new Error('The words alone are too many to print.');

    const photos = await readPhotos(device, book.chapters, { room, pace, signal });
    const lackingPhotos = [...photos.keys()]
      .filter((year) => !photos.get(year))
      .map((seasonYear) => ({ firstName: book.child.firstName, seasonYear }));
    return { html: bookHtml({ ...book, fonts, photos }), lackingPhotos };
  } finally {
    await lease.end();
  }
}

async function printAndShare(app, { html, paper, name }, { pace, signal }) {
  const { files, printToFile } = app.device;
  const { width, height, margins } = paper;
  const discard = (uri) => uri && Promise.allSettled([files.discard(uri)]);

  await pace(PREPARED);
  const printing = printToFile({ html, width, height, margins });
  const uri = await waitFor(printing, { signal, ifLate: discard });
  // A device that gives no file has shown the book in a print dialog of its own.
  if (!uri) return pace(1);

  async function write(outbox) {
    await outbox.copyIn(uri, name);
    // The sheet may never answer, so this copy does not wait for it.
    await discard(uri);
    await pace(1);
  }

  await shareFile(app, { name, mimeType: 'application/pdf', write });
}

/**
 * Makes a child's book as a PDF and opens the share sheet with it. Progress reaches 1 just before
 * the sheet opens. Returns the summers whose photo had to be left out.
 */
export const printBook = (app, { childId, dedication = '', skipEmpty, wording, ...options }) =>
  refusingAs('print.failed', async () => {
    const records = app.journal.store.getState();
    const today = localDay();
    const child = mustFind(records.children, childId);
    const chapters = chaptersToPrint(records, { child, skipEmpty, today });
    if (!chapters.length) throw new Refusal('print.nothing');

    const paper = PAPERS[options.paper];
    const task = { pace: createPace(options), signal: options.signal };
    const book = { child, chapters, dedication: dedication.trim(), paper, wording };
    try {
      const { html, lackingPhotos } = await compose(app, book, task);
      await printAndShare(app, { html, paper, name: pdfName(child, today) }, task);
      return { lackingPhotos };
    } catch (error) {
      // A library that fails does not say where it left half a file.
      await Promise.allSettled([app.device.files.clearLeftovers()]);
      throw error;
    }
  });
