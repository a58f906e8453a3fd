module.exports = {
  ...require('../../playwright.config'),
  globalSetup: '../../e2e/support/globalSetup.js',
  testDir: '.',
  testMatch: 'captureScreenshots.js',
};
