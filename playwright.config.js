const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./test/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const folder = process.env.PREVIEW_DIR ?? 'dev/dist';

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npx sirv "${folder}" --single --quiet --host 127.0.0.1 --port ${port}`,
    port,
  },
});
