import { AxeBuilder } from '@axe-core/playwright';
import { LANGUAGES } from '../../src/i18n/languages';
import { button, dialog, startWith } from './support/parent';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

test.describe.configure({ timeout: 600_000 });

/** Runs in the page. The texts that are cut off, or stick out of their control or the screen. */
function findClippedTexts() {
  function isClipped(node) {
    const range = document.createRange();
    const words = [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const scrolls = { x: false, y: false };
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const style = getComputedStyle(box);
      // A story's preview and a long name's chip end in an ellipsis by design; a tab may not.
      if (style.textOverflow === 'ellipsis' && !box.closest('[role=tab]')) return false;
      scrolls.x ||= style.overflowX === 'auto';
      scrolls.y ||= style.overflowY === 'auto';
      if (style.overflow === 'visible' && !box.role) continue;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const sticksOut = (word) =>
        (!scrolls.x && (word.left < left - 1 || word.right > right + 1)) ||
        (!scrolls.y && (word.top < top - 3 || word.bottom > bottom + 3));
      if (words.some(sticksOut)) return true;
    }
    return false;
  }

  const clipped = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const isRead =
      node.parentElement.checkVisibility() && !node.parentElement.closest('[aria-hidden=true]');
    if (isRead && isClipped(node)) clipped.push(node.data);
  }
  return clipped;
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen meets WCAG 2.2 AA in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, {
      async visit(name) {
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(WCAG_22_AA)
          .analyze();
        expect
          .soft(
            violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
            name,
          )
          .toEqual([]);
      },
    });
  });
}

const SMALL_PHONE = { width: 320, height: 568 };
const LAYOUTS = [
  ...Object.keys(LANGUAGES).map((language) => ({ language, viewport: SMALL_PHONE, textScale: 2 })),
  { language: 'pt-BR', viewport: SMALL_PHONE, textScale: 1.3 },
  { language: 'en', viewport: { width: 820, height: 1180 }, textScale: 1 },
];

for (const { language, viewport, textScale } of LAYOUTS) {
  test.describe(`${language} at ${viewport.width} points, with text at ${textScale * 100}%`, () => {
    test.use({ locale: language, viewport });

    test('no text is clipped on any screen', ({ page }) =>
      tour(page, {
        language,
        textScale,
        visit: async (name) => expect.soft(await page.evaluate(findClippedTexts), name).toEqual([]),
      }));
  });
}

test('a dialog holds the keyboard’s focus, and gives it back', async ({ page }) => {
  await startWith(page, {}, '/settings');
  await button(page, 'Export backup').press('Enter');
  for (const key of ['Tab', 'Tab', 'Tab', 'Tab', 'Shift+Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(key);
    await expect(dialog(page).and(page.locator(':focus-within'))).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Export backup')).toBeFocused();
});
