// Draws every PNG in assets/ from assets/mark.svg: node dev/tools/drawAssets.mjs
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import support from '../../test/support/chromium.js';

const PAPER = '#F8F5F0';

// A themed icon has one color, so a gap must part the sun from the book and page from page.
const GAPS = `
  <mask id="gaps">
    <rect width="510" height="390" fill="white"/>
    <path d="M10 255q132-35 245 40q113-75 245-40M255 295v95" fill="none" stroke="black" stroke-width="16"/>
  </mask>`;
const inOneColor = (svg) =>
  svg.replace(
    /(<svg.*?>)(.*)(<\/svg>)/s,
    `$1${GAPS}<g mask="url(#gaps)" style="filter: brightness(0)">$2</g>$3`,
  );

const asset = (name) => fileURLToPath(new URL(`../../assets/${name}`, import.meta.url));
const mark = await readFile(asset('mark.svg'), 'utf8');

// `fill` is the mark's share of the width. Android crops icons and the splash to a circle.
const PICTURES = [
  { name: 'mark.png', width: 510, height: 390, fill: 1 },
  { name: 'icon.png', width: 1024, fill: 0.72, lift: 0.02, background: PAPER },
  { name: 'adaptive-icon.png', width: 1024, fill: 0.47, lift: 0.025 },
  { name: 'monochrome-icon.png', width: 1024, fill: 0.47, lift: 0.025, svg: inOneColor(mark) },
  { name: 'splash.png', width: 1024, fill: 0.78, lift: 0.03 },
  { name: '../dev/public/favicon.png', width: 96, fill: 1 },
];

const browser = await chromium.launch(support.launchOptions);
const page = await browser.newPage();
for (const { name, width, height = width, fill, lift = 0, background, svg = mark } of PICTURES) {
  await page.setViewportSize({ width, height });
  // An even width puts the spine between two pixels, where it leaves no seam.
  await page.setContent(`
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background ?? 'none'} }
      svg { width: ${2 * Math.round((width * fill) / 2)}px; translate: 0 ${-lift * height}px }
    </style>${svg}`);
  await page.screenshot({ path: asset(name), omitBackground: !background });
}
await browser.close();
