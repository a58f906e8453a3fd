const appConfig = require('./jest.config');

module.exports = {
  ...appConfig,
  testMatch: ['<rootDir>/integration/**/*.test.js'],
  globalSetup: '<rootDir>/test/server/globalSetup.js',
  globalTeardown: '<rootDir>/test/server/globalTeardown.js',
  setupFilesAfterEnv: [
    ...appConfig.setupFilesAfterEnv,
    '<rootDir>/test/server/setup.js',
  ],
  // All test files share one fake AI service and change its behaviour.
  maxWorkers: 1,
};
