import { clamp } from '../../utils/lists';

/** Each kind of text: its size, line height and widest line, in points. */
export const TYPE = {
  title: { size: 26, leading: 32, measure: 470 },
  titleBeside: { size: 22, leading: 27, measure: 180 },
  story: { size: 12, leading: 19, measure: 396 },
  storyBeside: { size: 11.5, leading: 18, measure: 180 },
  done: { size: 10, leading: 17, measure: 200 },
  milestone: { size: 11.5, leading: 16, measure: 268 },
  note: { size: 10, leading: 15, measure: 268 },
};

/** The space before each part of a chapter. */
export const SPACE = {
  picture: 16,
  title: 24,
  story: 10,
  beside: 22,
  heading: 24,
  list: 8,
  milestone: 9,
};

/** The line height of a chapter's caption and of its headings. */
export const LABEL_LEADING = 14;

// Shares of a page's height. Print engines differ a little, so nothing is planned to fill it.
export const COVER = { height: 0.93, drop: 0.02 };
const PLANNED = 0.96;
const PHOTO = { least: 0.38, leastBeside: 0.45, usual: 0.6, most: 0.78 };

const EMBLEM = { width: 150, height: 180 };

/** Paragraphs as lists of lines. A run of empty lines is one break, so it makes no blank page. */
export const paragraphsOf = (text) =>
  text
    .replace(/\r\n?/g, '\n')
    .split(/ *\n\s*\n/)
    .filter((paragraph) => paragraph.trim())
    .map((paragraph) => paragraph.split('\n'));

/** About how wide a text is, in ems: one for a Japanese character, half for a Latin one. */
export const emsOf = (text) => (text.length + text.replace(/[ -\u2e7f]/g, '').length) * 0.51;

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);

const heightOf = (text, { size, leading, measure }) =>
  Math.ceil((emsOf(text) * size) / measure) * leading;

const proseHeight = (text, type, gap = 0) =>
  sum(paragraphsOf(text), (lines) => gap + sum(lines, (line) => heightOf(line, type)));

const listHeight = (height) => height && SPACE.heading + LABEL_LEADING + SPACE.list + height;

/** Whether a story is so brief that it reads best centered, like a caption. */
export const isBrief = (story) => proseHeight(story, TYPE.story) <= 4 * TYPE.story.leading;

/** A few intentions share a centered line. More are set in two columns. */
export const doneFitsALine = (done) =>
  sum(done, ({ text }) => emsOf(text) + 3) * TYPE.done.size <= 2.2 * TYPE.done.measure;

function listsHeight({ done, milestones }) {
  const doneHeight = doneFitsALine(done)
    ? Math.min(done.length, 1) * TYPE.done.leading
    : (sum(done, ({ text }) => heightOf(text, TYPE.done)) + TYPE.done.leading) / 2;
  const rowHeight = ({ title, note }) =>
    SPACE.milestone + heightOf(title, TYPE.milestone) + proseHeight(note, TYPE.note);
  return listHeight(doneHeight) + listHeight(sum(milestones, rowHeight));
}

const memoryHeight = ({ memoryTitle, memoryStory }, title, story) =>
  Math.max(heightOf(memoryTitle, title), title.leading) +
  proseHeight(memoryStory, story, SPACE.story);

function fitted(photo, widest, tallest) {
  const scale = Math.min(widest / photo.width, tallest / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/**
 * The size of a chapter's picture, how far it is dropped down the page, and whether the title and
 * story stand `beside` it. The photo is whole, and as large as keeps the chapter on one page; a
 * longer chapter flows on anyway. Text heights are estimates, and decide only the look.
 */
export function arrange(chapter, photo, area) {
  const free = area.height * PLANNED - LABEL_LEADING - SPACE.picture - listsHeight(chapter);
  const room = free - SPACE.title - memoryHeight(chapter, TYPE.title, TYPE.story);
  if (!photo) return { ...EMBLEM, drop: clamp((room - EMBLEM.height) * 0.4, 16, 160) };

  const tallestIn = (height) =>
    height < PHOTO.least * area.height
      ? PHOTO.usual * area.height
      : Math.min(height, PHOTO.most * area.height);
  const above = fitted(photo, area.width, tallestIn(room));

  const beside = fitted(photo, area.width - SPACE.beside - TYPE.storyBeside.measure, free);
  const fitsBeside = (word) => heightOf(word, TYPE.titleBeside) <= TYPE.titleBeside.leading;
  if (
    (beside.height > above.height * 1.1 || above.height > room) &&
    beside.height >= PHOTO.leastBeside * area.height &&
    beside.height >= memoryHeight(chapter, TYPE.titleBeside, TYPE.storyBeside) * 1.1 &&
    chapter.memoryTitle.split(/[^!-\u2e7f]/).every(fitsBeside)
  ) {
    return { ...beside, drop: 0, beside: true };
  }
  return { ...above, drop: Math.max(0, room - above.height - 80) * 0.45 };
}
