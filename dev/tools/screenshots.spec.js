import { test } from '../../test/browser/support/test';
import { tour } from '../../test/browser/support/tour';

// Saves a picture of every screen, sheet and dialog. See docs/languages.md.
const { LANGUAGE_SHOWN = 'en', SCHEME = 'light', SIZE = '390x844', TEXT = '1' } = process.env;
const [width, height] = SIZE.split('x').map(Number);

test.use({ locale: LANGUAGE_SHOWN, colorScheme: SCHEME, viewport: { width, height } });

test('every screen', async ({ page }) => {
  let count = 0;
  await tour(page, {
    language: LANGUAGE_SHOWN,
    textScale: TEXT,
    visit(name) {
      count += 1;
      const folder = `dev/screenshots/${[LANGUAGE_SHOWN, SCHEME, SIZE, TEXT].join('-')}`;
      return page.screenshot({ path: `${folder}/${String(count).padStart(2, '0')}-${name}.png` });
    },
  });
});
