import { FONTS } from '../../utils/tokens';
import { COVER, LABEL_LEADING, SPACE, TYPE } from './layout';

const SYSTEM_SERIF = '"Hiragino Mincho ProN", "Noto Serif CJK JP", "Yu Mincho", serif';
const SYSTEM_SANS = '"Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic", sans-serif';

const FACES = {
  [FONTS.serif]: 'font-family: BookSerif; font-weight: 400',
  [FONTS.serifStrong]: 'font-family: BookSerif; font-weight: 600',
  [FONTS.sans]: 'font-family: BookSans; font-weight: 400',
  [FONTS.sansStrong]: 'font-family: BookSans; font-weight: 600',
};

const SERIF = `BookSerif, ${SYSTEM_SERIF}`;
const SANS = `BookSans, ${SYSTEM_SANS}`;

// Neither phone waits for fonts before it prints. With `swap`, a late one cannot hide its text.
const fontFace = ([name, base64]) =>
  `@font-face { ${FACES[name]}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;

const sized = ({ size, leading }) => `${size}pt/${leading}pt`;

/**
 * The book's CSS, written for both Android's Blink and iOS's WebKit.
 *
 * - Android takes its margins and page numbers from `@page`. iOS, the only one with a touch callout,
 *   gets its margins from expo-print, and must not see `@page` or it may count them twice.
 * - WebKit draws a point 7% larger, but shrinks a wide page to fit. A body as wide as the printed
 *   area therefore has one scale on both.
 * - Space is always above a part, never below, where it could spill onto a page of its own.
 */
export const stylesheet = ({ paper: { width, height, margins, area }, colors, fonts }) => `
${Object.entries(fonts).map(fontFace).join('\n')}

@supports not (-webkit-touch-callout: none) {
  @page {
    size: ${width}pt ${height}pt;
    margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt;
  }
  @page chapter {
    @bottom-center { content: counter(page); font: 9pt ${SERIF}; color: ${colors.muted}; }
  }
}

* { margin: 0; padding: 0; box-sizing: border-box; }
html {
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  width: ${area.width}pt;
  margin: 0 auto;
  font: ${sized(TYPE.story)} ${SERIF};
  color: ${colors.text};
  text-align: center;
  overflow-wrap: anywhere;
  line-break: strict;
  orphans: 2;
  widows: 2;
}
h1, h2, time, .brief, .dedication { text-wrap: balance; word-break: auto-phrase; }
p { white-space: pre-wrap; }
section + section { break-before: page; }
@media screen { section { margin: ${margins.top}pt 0 ${margins.top + margins.bottom}pt; } }

.cover { position: relative; height: ${area.height * (COVER.drop + COVER.height)}pt; color: ${colors.page}; }
.cover svg { position: absolute; left: 0; bottom: 0; width: 100%; }
.cover header {
  position: absolute;
  right: 32pt;
  bottom: 0;
  left: 32pt;
  height: 214pt;
  display: flex;
  flex-direction: column;
  justify-content: center;
}
h1 { font-weight: 600; line-height: 1.16; }
.cover p { margin-top: 14pt; font: 14pt/18pt ${SANS}; letter-spacing: 0.14em; }

.dedication { width: 340pt; margin-inline: auto; padding-top: ${area.height * 0.26}pt; }
.dedication p { margin-top: 18pt; font-size: 15pt; line-height: 25pt; }
.sun { display: block; width: 54pt; height: 29pt; margin: 0 auto; }

.chapter { page: chapter; }
.label {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12pt;
  font: 600 9.5pt/${LABEL_LEADING}pt ${SANS};
  letter-spacing: 0.05em;
  color: ${colors.accent};
}
.label::before, .label::after { content: ""; flex: 1; border-top: 0.75pt solid ${colors.swatch}; }
h3.label { padding: ${SPACE.heading}pt 0 ${SPACE.list}pt; }
h3.label::before, h3.label::after { flex: 0 0 20pt; }
.picture { flex: none; margin: 0 auto; font-weight: 600; }
.picture > * { display: block; width: 100%; height: 100%; }
h2 {
  max-width: ${TYPE.title.measure}pt;
  margin: ${SPACE.title}pt auto 0;
  font: 600 ${sized(TYPE.title)} ${SERIF};
}
.story { width: fit-content; max-width: ${TYPE.story.measure}pt; margin: 0 auto; text-align: left; }
.story p { margin-top: ${SPACE.story}pt; }
.brief { text-align: center; }
.beside { display: flex; align-items: center; justify-content: center; text-align: left; }
.beside .picture { margin: 0 ${SPACE.beside}pt 0 0; }
.beside .memory { width: ${TYPE.storyBeside.measure}pt; }
.beside h2 { margin: 0; font: 600 ${sized(TYPE.titleBeside)} ${SERIF}; }
.beside .story { margin: 0; font: ${sized(TYPE.storyBeside)} ${SERIF}; }

.together, .milestone { break-inside: avoid; }
.done { font: ${sized(TYPE.done)} ${SANS}; }
.done span { display: inline-block; padding: 0 8pt 0 22pt; vertical-align: top; }
.columns { width: ${2 * (TYPE.done.measure + 30)}pt; margin-left: auto; text-align: left; }
.columns span { width: 50%; }
.done svg {
  width: 8pt;
  height: 8pt;
  margin: 0 6pt 0 -14pt;
  fill: none;
  stroke: ${colors.accent};
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.milestone { position: relative; width: ${TYPE.milestone.measure + 200}pt; margin: 0 auto; padding-left: 184pt; text-align: left; }
.milestone > div { padding: ${SPACE.milestone / 2}pt 0 ${SPACE.milestone / 2}pt 15pt; border-left: 0.75pt solid ${colors.swatch}; }
.milestone::before {
  content: "";
  position: absolute;
  top: 9.5pt;
  left: 181.4pt;
  border: 3pt solid ${colors.swatch};
  border-radius: 50%;
}
time {
  position: absolute;
  top: 7pt;
  left: 0;
  width: 170pt;
  font: 8.5pt/11pt ${SANS};
  color: ${colors.muted};
  text-align: right;
}
h4 { font: 600 ${sized(TYPE.milestone)} ${SERIF}; }
.milestone p { font: ${sized(TYPE.note)} ${SERIF}; }
.milestone p + p { margin-top: 5pt; }
`;
