import { milestoneCaption, summerCaption } from '../../domain/captions';
import { yearOf } from '../../domain/days';
import { clamp } from '../../utils/lists';
import { paletteFor } from '../../utils/tokens';
import { CHECK, coverArt, emblem, smallSun } from './artwork';
import { arrange, COVER, doneFitsALine, emsOf, isBrief, paragraphsOf, SPACE } from './layout';
import { markup, trusted } from './markup';
import { stylesheet } from './styles';

const NO_REQUESTS = "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const prose = (text) => paragraphsOf(text).map((lines) => markup`<p>${lines.join('\n')}</p>`);

function cover({ title, chapters, colors, paper: { area }, wording: { t } }) {
  const [first, last] = [chapters[0].summer, chapters.at(-1).summer];
  const years =
    first === last
      ? first.label
      : t('print.coverYears', { first: first.year, last: yearOf(last.end) });
  return markup`<section class="cover">
    ${coverArt(colors, (area.height * COVER.height) / area.width)}
    <header>
      <h1 style="font-size: ${clamp(Math.floor(620 / emsOf(title)), 24, 44)}pt">${title}</h1>
      <p>${years}</p>
    </header>
  </section>`;
}

const dedicationPage = ({ dedication, colors }) =>
  dedication &&
  markup`<section class="dedication">${smallSun(colors)}${prose(dedication)}</section>`;

function memory({ photos, colors, paper, wording: { t } }, chapter) {
  const { summer, memoryTitle, memoryStory } = chapter;
  const photo = photos.get(summer.year);
  const { width, height, drop, beside } = arrange(chapter, photo, paper.area);
  const picture = photo
    ? markup`<img alt="${t('memory.photo', { year: summer.label })}"
        src="data:image/jpeg;base64,${trusted(photo.base64)}">`
    : emblem(colors, summer.index);
  return markup`<div class="${beside && 'beside'}" style="padding-top: ${SPACE.picture + drop}pt">
    <div class="picture" style="width: ${width}pt; height: ${height}pt">${picture}</div>
    <div class="memory">
      <h2>${memoryTitle || t('book.untitled')}</h2>
      <div class="story ${!beside && isBrief(memoryStory) && 'brief'}">${prose(memoryStory)}</div>
    </div>
  </div>`;
}

// WebKit ignores `break-after: avoid`, so a heading shares one unbroken block with what follows it.
const headed = (heading, [first, ...rest]) =>
  markup`<div class="together"><h3 class="label">${heading}</h3>${first}</div>${rest}`;

const doneList = (done) =>
  markup`<div class="done ${!doneFitsALine(done) && 'columns'}">
    ${done.map(({ text }) => markup`<span>${CHECK}${text}</span>`)}
  </div>`;

const milestoneRow = ({ child: { birthDate }, wording }, { date, title, note }) =>
  markup`<div class="milestone">
    <time datetime="${date}">${milestoneCaption(wording, { birthDate, date })}</time>
    <div><h4>${title}</h4>${prose(note)}</div>
  </div>`;

function chapterPages(book, chapter) {
  const { t } = book.wording;
  const { summer, done, milestones } = chapter;
  const rows = milestones.map((milestone) => milestoneRow(book, milestone));
  return markup`<section class="chapter">
    <div class="label">${summerCaption(book.wording, summer)}</div>
    ${memory(book, chapter)}
    ${done.length > 0 && headed(t('print.doneTogether'), [doneList(done)])}
    ${rows.length > 0 && headed(t('milestones.title'), rows)}
  </section>`;
}

/**
 * The whole book as one page of HTML that asks for nothing outside itself. `photos` maps a season's
 * year to `{width, height, base64}`, and `fonts` a font's name to its base64.
 */
export function bookHtml(parts) {
  const { child, chapters, wording } = parts;
  const title = wording.t('horizon.title', { name: child.firstName });
  const book = { ...parts, title, colors: paletteFor('light', child.color) };
  return markup`<!doctype html>
<html lang="${wording.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="${trusted(NO_REQUESTS)}">
  <meta name="format-detection" content="telephone=no">
  <title>${title}</title>
  <style>${trusted(stylesheet(book))}</style>
</head>
<body>${cover(book)}${dedicationPage(book)}${chapters.map((one) => chapterPages(book, one))}</body>
</html>`.html;
}
