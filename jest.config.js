const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
});

module.exports = {
  // The first render of the routes compiles the whole app.
  testTimeout: 180_000,
  projects: [
    { displayName: 'logic', testMatch: ['<rootDir>/test/logic/**/*.test.js'] },
    phone('ios'),
    phone('android'),
  ],
};
