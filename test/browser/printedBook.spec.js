import { getDocumentProxy } from 'unpdf';
import { range } from '../../src/utils/lists';
import { backupOf } from './support/backups';
import { field, named, openTab, replaceAllWith, tap } from './support/parent';
import { drawPhoto } from './support/phone';
import { expect, test } from './support/test';

// In points. Only a page's number lies outside it.
const MARGIN = 48;

const NAME = "D'Arcy <b>{{name}}</b> $t(x)";
const DEDICATION = 'For you,\n</style><i>always</i> & ever';

/** A text of exactly `length` characters in which no sentence comes twice. */
const longText = (length, sentence) =>
  `${range(1, length)
    .map(sentence)
    .join('')
    .slice(0, length - 1)}!`;

const MEMORIES = [
  {
    seasonYear: 2020,
    memoryTitle: 'The longest story',
    memoryStory: longText(2000, (n) => `On day ${n} we found five flat stones. `),
    size: { width: 1200, height: 900 },
  },
  {
    seasonYear: 2021,
    memoryTitle: '<script>alert("title")</script>',
    memoryStory: `<img src="photo.jpg"> &amp; <!--${'\n'.repeat(300)}${'W'.repeat(200)}`,
    size: { width: 900, height: 1200 },
  },
  {
    seasonYear: 2023,
    memoryTitle: 'はじめての海',
    memoryStory: longText(2000, (n) => `${n}日目も、波打ちぎわで貝がらを拾いました。`),
  },
  {
    seasonYear: 2024,
    memoryTitle: 'The whole bay',
    memoryStory: 'It only just fitted.',
    size: { width: 2000, height: 400 },
  },
];

const MILESTONES = range(1, 60).map((n) => ({
  date: new Date(Date.UTC(2021, 0, n * 6)).toISOString().slice(0, 10),
  title: `First <u>${n}</u> はじめて`,
  note: longText(n % 20 ? 30 : 500, (part) => `Note ${n}, part ${part}. `),
}));

// A PDF keeps no spaces, and gives some kanji as the radicals that share their glyphs.
const squeezed = (text) => text.normalize('NFKC').replace(/\s/g, '');

async function openPrintSheet(page, records) {
  await page.goto('/');
  await replaceAllWith(page, backupOf(records));
  await openTab(page, 'Book');
  await tap(page, 'Print book');
}

async function makeBook(page) {
  // Chromium cannot write a PDF while the tab's own print dialog is opening.
  await page.context().addInitScript(() => (window.print = () => {}));
  await tap(page, 'Make PDF');
  await expect(page.getByText(/not password-protected/)).toBeVisible();
  const [tab] = await Promise.all([
    page.waitForEvent('popup', { timeout: 60_000 }),
    tap(page, 'I understand'),
  ]);
  await expect(tab.getByRole('heading', { level: 1 })).toBeVisible();
  await tab.waitForLoadState();
  return tab;
}

/** Each page's size, its text within the margins, and what text lies outside them. */
async function printPages(tab) {
  const bytes = await tab.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('book.pdf'),
  });
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = range(1, pdf.numPages).map(async (number) => {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view.map(Math.round);
    const { items } = await page.getTextContent();
    const isInside = ({ transform: [, , , , x, y], width: length }) =>
      x >= MARGIN && x + length <= width - MARGIN && y >= MARGIN && y <= height - MARGIN;
    const textOf = (some) => squeezed(some.map((item) => item.str).join(''));
    return {
      size: [width, height],
      text: textOf(items.filter(isInside)),
      outside: textOf(items.filter((item) => !isInside(item))),
    };
  });
  return Promise.all(pages);
}

/** The numbers of the summers that start at the top of a page. */
const chaptersIn = (pages) =>
  pages.flatMap(({ text }) => text.match(/^Summer(\d+)·/)?.[1] ?? []).map(Number);

for (const [paper, size] of [
  ['A4', [595, 842]],
  ['Letter', [612, 792]],
]) {
  test(`the book on ${paper} holds every word and whole photo, with no blank page`, async ({
    page,
  }) => {
    const summers = MEMORIES.map(async ({ size, ...memory }) => ({
      ...memory,
      photo: size && (await drawPhoto(page, size)),
    }));
    await openPrintSheet(page, {
      children: [{ firstName: NAME }],
      summers: await Promise.all(summers),
      intentions: [{ text: 'Fly a <kite>', done: true }, { text: 'Climb the lighthouse' }],
      milestones: MILESTONES,
    });
    await field(page, 'Dedication').fill(DEDICATION);
    await named(page, 'radio', paper).click();
    const tab = await makeBook(page);
    const pages = await printPages(tab);

    expect(pages[0].text).toBe(squeezed(`${NAME}’s summers 2020 – 2024`));
    expect(pages[1].text).toBe(squeezed(DEDICATION));
    expect(chaptersIn(pages)).toEqual([1, 2, 4, 5]);
    expect(pages).toEqual(
      pages.map((_, at) => ({
        size,
        text: expect.stringMatching(/./),
        outside: at < 2 ? '' : String(at + 1),
      })),
    );

    const book = pages.map(({ text }) => text).join('');
    const written = [
      ...MEMORIES.map(({ memoryTitle, memoryStory }) => memoryTitle + memoryStory),
      ...MILESTONES.map(({ title, note }) => title + note),
      'January 6, 2021 · 9 months',
      'Fly a <kite>',
    ];
    expect(written.filter((text) => !book.includes(squeezed(text)))).toEqual([]);
    expect(book).not.toContain('lighthouse');

    const shapes = await tab
      .getByRole('img')
      .evaluateAll((images) => images.map((img) => img.naturalWidth && img.width / img.height));
    expect(shapes).toEqual([4 / 3, 3 / 4, 5].map((shape) => expect.closeTo(shape, 1)));
    expect(await tab.evaluate(() => [...document.fonts].map((font) => font.status))).toEqual(
      Array(4).fill('loaded'),
    );
    expect(await tab.evaluate(() => performance.getEntriesByType('resource'))).toEqual([]);
  });
}

test('empty summers get a page each when asked for, on the paper of the region', async ({
  page,
}) => {
  await openPrintSheet(page, { summers: [{ seasonYear: 2023, memoryTitle: 'Dunes' }] });
  await named(page, 'checkbox', 'Leave out empty summers').click();
  const pages = await printPages(await makeBook(page));
  expect(pages.map(({ size }) => size)).toEqual(Array(7).fill([612, 792]));
  expect(chaptersIn(pages)).toEqual(range(1, 6));
});
