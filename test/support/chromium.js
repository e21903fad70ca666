const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.flatMap((name) => process.env.PATH.split(delimiter).map((dir) => join(dir, name))).find(
    (path) => existsSync(path),
  );

if (!executablePath) throw new Error('Put Chromium on PATH, or name it in CHROMIUM_PATH.');

// Without hinting, text is as wide as on a phone.
module.exports = { launchOptions: { executablePath, args: ['--font-render-hinting=none'] } };
