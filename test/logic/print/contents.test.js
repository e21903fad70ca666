import { paperOfRegion } from '../../../src/services/print/paper';
import { child, family, file, intention, milestone, photo, summer } from '../backup/files';
import { printerWith } from './printer';

async function bookOf(backup, choices) {
  const phone = await printerWith(backup, { bare: true });
  await phone.print(choices);
  return phone;
}

const captions = (book) => book.sections().map(([caption]) => caption);

test('the book is a cover, the dedication, and each summer with what was checked', async () => {
  const backup = file({
    summers: [summer('dunes', { memoryTitle: 'Dunes', memoryStory: 'Sand.', photo: photo('a') })],
    intentions: [
      intention('Swim', 'dunes', { done: true, order: 2 }),
      intention('Camp', 'dunes', { order: 1 }),
      intention('Fly a kite', 'dunes', { done: true }),
    ],
    milestones: [
      milestone('Whistled', { date: '2022-11-03' }),
      milestone('Rode a bike', { date: '2022-02-01', note: 'Downhill.' }),
    ],
  });
  const book = await bookOf(backup, { dedication: ' For Inês,\nwith love ' });
  expect(book.sections()).toEqual([
    ['Inês’s summers', '2022'],
    ['For Inês,\nwith love'],
    [
      ...['Summer 5 · 2022 · Age 4', 'Dunes', 'Sand.', 'Things we did', 'Fly a kite', 'Swim'],
      ...['Milestones', 'February 1, 2022 · 3 years', 'Rode a bike', 'Downhill.'],
      ...['November 3, 2022 · 4 years', 'Whistled'],
    ],
  ]);
  expect(book.html()).toContain(`src="data:image/jpeg;base64,${photo('a').data}"`);
});

test('nothing of a sibling is in it', async () => {
  const html = (await bookOf(family())).html();
  for (const text of ['そら', '𠮷', photo('tent').data]) expect(html).not.toContain(text);
});

test('a summer is empty without a memory, a milestone or a checked intention', async () => {
  const backup = file({
    summers: [summer('did'), summer('planned', { seasonYear: 2023 })],
    intentions: [intention('Swim', 'did', { done: true }), intention('Camp', 'planned')],
    milestones: [milestone('steps')],
  });
  const book = await bookOf(backup);
  expect(book.sections()[0][1]).toBe('2019 – 2022');
  expect(captions(book).slice(1)).toEqual(['Summer 2 · 2019 · Age 1', 'Summer 5 · 2022 · Age 4']);

  await book.print({ skipEmpty: false });
  expect(book.sections()).toHaveLength(1 + 8);
  expect(book.sections().at(-1)).toEqual(['Summer 8 · 2025 · Age 7', 'A summer to remember']);
});

test('a book with no summer in it is refused', async () => {
  const phone = await printerWith(file());
  await expect(phone.print()).rejects.toMatchObject({ key: 'print.nothing' });
  expect(phone.printed).toEqual([]);
});

test('a chapter still ahead brings its milestones, and hidden memories stay hidden', async () => {
  const phone = await printerWith(
    file({
      settings: { ...file().settings, hemisphere: 'south' },
      summers: [
        summer('before', { seasonYear: 2016, memoryTitle: 'Hidden' }),
        summer('now', { seasonYear: 2025, memoryTitle: 'Surf' }),
        summer('ahead', { seasonYear: 2026, memoryTitle: 'Hidden' }),
      ],
      milestones: [milestone('Stood up', { date: '2026-01-10' })],
    }),
  );
  jest.setSystemTime(new Date(2026, 0, 20, 12));
  await phone.print();
  expect(phone.sections().slice(1)).toEqual([
    ['Summer 8 · 2025–26 · Age 7', 'Surf'],
    expect.arrayContaining(['January 10, 2026 · 7 years', 'Stood up']),
  ]);
  expect(phone.html()).not.toContain('Hidden');
});

test('markup typed in any field stays text', async () => {
  const typed = `</title><b a="'">{{name}} $t(x) $& &lt;`;
  const escaped = '&lt;/title&gt;&lt;b a=&quot;&#39;&quot;&gt;{{name}} $t(x) $&amp; &amp;lt;';
  const backup = file({
    children: [child('ines', { firstName: typed })],
    summers: [summer('one', { memoryTitle: typed, memoryStory: typed })],
    intentions: [intention(typed, 'one', { done: true })],
    milestones: [milestone(typed, { note: typed })],
  });
  const book = await bookOf(backup, { dedication: typed });
  const texts = book.sections().flat();
  expect(texts[0]).toBe(`${escaped}’s summers`);
  expect(texts.filter((text) => text === escaped)).toHaveLength(6);
  expect(book.html()).not.toContain('<b ');
});

test('a run of empty lines is one paragraph break', async () => {
  const memoryStory = `One\r\ntwo${' \r\n'.repeat(300)}three`;
  const book = await bookOf(file({ summers: [summer('one', { memoryStory })] }));
  expect(book.sections()[1].slice(2)).toEqual(['One\ntwo', 'three']);
});

test.each([
  ['en', 4],
  ['pt-BR', 4],
  ['ja', 0],
])('a book in %s names its language and carries %i fonts', async (language, fonts) => {
  const html = (await bookOf(family(), { language })).html();
  expect(html).toContain(`<html lang="${language}">`);
  expect(html.split('url(data:font/ttf;base64,Font')).toHaveLength(fonts + 1);
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['BR', 595, 842],
  [null, 595, 842],
])(
  'region %s prints on %i by %i points, with one margin on both phones',
  async (region, ...size) => {
    const book = await bookOf(family(), { paper: paperOfRegion(region) });
    const [{ html, width, height, margins }] = book.printed;
    const { top, right, bottom, left } = margins;
    expect([width, height]).toEqual(size);
    expect(html).toContain(`size: ${width}pt ${height}pt;`);
    expect(html).toContain(`margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;`);
  },
);
