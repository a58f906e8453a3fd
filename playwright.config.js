const { defineConfig } = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map(command =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  // Each worker has its own dev server, database and fake AI service.
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
