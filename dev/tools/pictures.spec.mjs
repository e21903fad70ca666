// Redraws the README's pictures from the sample family.
import { test } from '@playwright/test';
import { fileURLToPath } from 'node:url';

test.use({ deviceScaleFactor: 1.5 });

const tap = (page, role, name) => page.getByRole(role, { name, exact: true }).click();
const asDataUrl = (png) => `data:image/png;base64,${png.toString('base64')}`;

async function drawSideBySide(page, name, { sources, width, radius }) {
  await page.goto('about:blank');
  await page.setContent(`
    <!doctype html>
    <body style="margin: 0; width: max-content; display: flex; gap: 16px; padding: 16px; background: #ded9d1">
      ${sources.map((src) => `<img src="${src}" style="width: ${width}px; border-radius: ${radius}px">`).join('')}
    </body>`);
  await page.locator('body').screenshot({ path: `docs/pictures/${name}.png` });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime(new Date(2025, 6, 15));
  await page.goto('/?sample');
});

test('the screens', async ({ page }) => {
  const sources = [];
  for (const tab of ['Horizon', 'This Summer', 'Milestones', 'Book', 'Settings']) {
    await tap(page, 'tab', tab);
    if (tab === 'Settings') {
      await page.emulateMedia({ colorScheme: 'dark' });
      await tap(page, 'button', 'Theo');
    }
    await page.waitForTimeout(800);
    sources.push(asDataUrl(await page.screenshot()));
  }
  await drawSideBySide(page, 'screens', { sources, width: 260, radius: 20 });
});

test('the printed book', async ({ page }) => {
  await tap(page, 'tab', 'Book');
  await tap(page, 'button', 'Print book');
  await tap(page, 'button', 'Make PDF');
  const [book] = await Promise.all([
    page.waitForEvent('popup'),
    tap(page, 'button', 'I understand'),
  ]);
  await book.waitForLoadState();
  const html = await book.content();
  await book.close();
  await page.setContent(html);

  const base64 = (await page.pdf({ preferCSSPageSize: true })).toString('base64');

  // The book allows no script, so its pages are drawn in the app's.
  await page.goto('/');
  const path = fileURLToPath(import.meta.resolve('unpdf/pdfjs'));
  await page.route('/pdfjs.mjs', (route) =>
    route.fulfill({ path, contentType: 'text/javascript' }),
  );
  const sources = await page.evaluate(
    async ({ library, base64 }) => {
      const pdf = await (await import(library)).getDocument(Uint8Array.fromBase64(base64)).promise;
      const pages = [1, pdf.numPages - 1, pdf.numPages].map(async (number) => {
        const sheet = await pdf.getPage(number);
        const viewport = sheet.getViewport({ scale: 2 });
        const canvas = Object.assign(document.createElement('canvas'), {
          width: viewport.width,
          height: viewport.height,
        });
        await sheet.render({ canvas, viewport }).promise;
        return canvas.toDataURL();
      });
      return Promise.all(pages);
    },
    {
      library: '/pdfjs.mjs',
      base64,
    },
  );
  await drawSideBySide(page, 'printed-book', { sources, width: 400, radius: 2 });
});
