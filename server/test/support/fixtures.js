import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { test, vi } from 'vitest';
import { startFakeAiService } from '../../dev/ai/fakeAiService.js';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { startMailInbox } from '../../dev/mailInbox.js';
import { loadConfig } from '../../src/config/index.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/startServer.js';
import { createApiClient } from './apiClient.js';
import { buildServerEnvironment, spawnServer } from './processes.js';
import { createTestDatabase } from './testDatabase.js';

/** Each test gets empty tables and its own server and fakes, so no job outlives it. */
export const it = test.extend({
  fileDatabase: [
    async ({}, use) => {
      const database = await createTestDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],

  database: async ({ fileDatabase }, use) => {
    await fileDatabase.deleteAllRows();
    await use(fileDatabase);
  },

  fakeAiService: async ({}, use) => {
    const service = await startFakeAiService({ media: 'minimal' });
    await use(service);
    await service.close();
  },

  mailInbox: async ({}, use) => {
    const inbox = await startMailInbox();
    await use(inbox);
    await inbox.close();
  },

  /** The port of a service that is down: it resets every connection. */
  resettingPort: async ({}, use) => {
    const server = createServer(socket => socket.resetAndDestroy());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    await use(server.address().port);
    server.close();
  },

  temporaryDirectory: async ({}, use) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'wonderpip-'));
    await use(directory);
    await rm(directory, { recursive: true });
  },

  receiptVerifier: ({}, use) =>
    use({ verifyReceipt: vi.fn(fakeReceiptVerifier.verifyReceipt) }),

  logLines: ({}, use) => use([]),

  environment: ({ database, fakeAiService, mailInbox }, use) =>
    use({
      ...buildServerEnvironment({
        databaseUrl: database.url,
        aiEnvironment: fakeAiService.environment,
        smtpUrl: mailInbox.smtpUrl,
      }),
      DATABASE_POOL_SIZE: '5',
      JOB_RETRY_DELAY_SECONDS: '0',
    }),

  /** startApi(variables) starts a server in this process and returns a guest client. */
  startApi: async ({ environment, receiptVerifier, logLines }, use) => {
    const servers = [];
    const logStream = new PassThrough().on('data', line =>
      logLines.push(String(line)),
    );
    await use(async variables => {
      const server = await startServer({
        config: loadConfig({ ...environment, ...variables }),
        logger: createLogger('http', logStream),
        receiptVerifier,
      });
      servers.push(server);
      return createApiClient(`http://127.0.0.1:${server.port}`);
    });
    await Promise.all(servers.map(server => server.close()));
  },

  /** spawnApi(variables) runs the production entry and returns a guest client with the methods of spawnServer. */
  spawnApi: async ({ environment }, use) => {
    const servers = [];
    await use(async variables => {
      const server = await spawnServer('src/server.js', {
        ...environment,
        ...variables,
      });
      servers.push(server);
      return { ...server, ...createApiClient(server.baseUrl) };
    });
    await Promise.all(servers.map(server => server.stop()));
  },

  guest: async ({ startApi }, use) => use(await startApi()),

  parent: async ({ guest }, use) => use(await guest.createAccountClient()),

  otherParent: async ({ guest }, use) =>
    use(await guest.createAccountClient({ email: 'other@example.com' })),
});
