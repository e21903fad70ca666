const tests = require('../../playwright.config');

module.exports = { ...tests, testDir: '.', webServer: { ...tests.webServer, cwd: '../..' } };
