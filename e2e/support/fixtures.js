import { test as baseTest, expect } from '@playwright/test';
import {
  createFakeAiClient,
  createMailInboxClient,
} from '../../test/server/clients';
import { queryDatabase } from '../../test/server/database';
import { startDevServer } from '../../test/server/devServer';
import { createDevice } from './device';

export { expect };

export const test = baseTest.extend({
  devServer: [
    async ({}, provideFixture) => {
      const devServer = await startDevServer();
      await provideFixture(devServer);
      await devServer.stopServer();
    },
    { scope: 'worker' },
  ],

  baseURL: ({}, provideFixture) => provideFixture(process.env.PREVIEW_URL),

  async deviceOptions({ baseURL, devServer }, provideFixture) {
    const violations = [];
    await provideFixture({
      previewUrl: baseURL,
      apiBaseUrl: devServer.apiBaseUrl,
      reportViolation: message => violations.push(message),
    });
    expect(violations).toEqual([]);
  },

  /** The device of the built-in `page`. */
  device: [
    async ({ page, deviceOptions }, provideFixture) => {
      await provideFixture(await createDevice(page, deviceOptions));
    },
    { auto: true },
  ],

  /** Opens another device with empty storage. Takes browser context options. */
  async openDevice({ browser, deviceOptions }, provideFixture) {
    const contexts = [];
    await provideFixture(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      return createDevice(await context.newPage(), deviceOptions);
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async fakeAi({ devServer }, provideFixture) {
    const fakeAi = createFakeAiClient(devServer.fakeAiUrl);
    await provideFixture(fakeAi);
    await fakeAi.resetBehavior();
  },

  mailInbox: ({ devServer }, provideFixture) =>
    provideFixture(createMailInboxClient(devServer.mailInboxUrl)),

  queryDatabase: ({ devServer }, provideFixture) =>
    provideFixture((sql, values) =>
      queryDatabase(devServer.databaseUrl, sql, values),
    ),

  serverLog: [
    async ({ devServer }, provideFixture, testInfo) => {
      const startIndex = devServer.getOutput().length;
      await provideFixture();
      const body = devServer.getOutput().slice(startIndex);
      if (body) {
        await testInfo.attach('server log', { body });
      }
    },
    { auto: true },
  ],
});
