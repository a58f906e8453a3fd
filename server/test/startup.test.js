import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';
import { describe, expect } from 'vitest';
import { createDatabase } from '../dev/databases.js';
import { loadConfig } from '../src/config/index.js';
import { createApiClient } from './support/apiClient.js';
import { it as baseIt } from './support/fixtures.js';
import { runScript, spawnServer } from './support/processes.js';
import { createTestDatabaseUrl, dropDatabase } from './support/testDatabase.js';

const it = baseIt.extend({
  devGuest: [
    async ({}, use) => {
      const databaseUrl = createTestDatabaseUrl();
      const server = await spawnServer('dev/server.js', {
        DATABASE_URL: databaseUrl,
        PORT: '0',
        FAKE_AI_PORT: '0',
        MAIL_INBOX_PORT: '0',
        LOG_LEVEL: 'info',
      });
      await use(createApiClient(server.baseUrl));
      await server.stop('SIGINT');
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
});

describe('loadConfig', () => {
  it.for([
    ['TRUST_PROXY', 'true', 'TRUST_PROXY: must be an integer'],
    ['AI_TEXT_BASE_URL', '', 'AI_TEXT_BASE_URL: is required'],
    [
      'PUBLIC_BASE_URL',
      'localhost:3000',
      'PUBLIC_BASE_URL: must be a URL with scheme http or https',
    ],
    [
      'RATE_LIMIT_REPORTS',
      '0',
      'RATE_LIMIT_REPORTS: must be an integer from 1',
    ],
  ])('rejects %s=%s', ([name, value, message], { environment }) => {
    expect(() => loadConfig({ ...environment, [name]: value })).toThrow(
      message,
    );
  });

  it('does not quote an invalid URL, which can hold a password', ({
    environment,
  }) => {
    expect(() =>
      loadConfig({ ...environment, SMTP_URL: 'user:secret@mail' }),
    ).toThrow(
      new Error(
        'Invalid environment variables:\n  SMTP_URL: must be a URL with scheme smtp or smtps',
      ),
    );
  });

  it('removes a trailing slash from PUBLIC_BASE_URL', ({ environment }) => {
    const config = loadConfig({
      ...environment,
      PUBLIC_BASE_URL: 'https://example.com/api/',
    });

    expect(config.publicBaseUrl).toBe('https://example.com/api');
  });

  it('has the defaults that .env.example shows', ({ environment }) => {
    const exampleText = readFileSync(
      new URL('../.env.example', import.meta.url),
      'utf8',
    );
    const exampleVariables = parse(exampleText.replace(/^# (?=\w+=)/gm, ''));
    const requiredVariables = Object.fromEntries(
      Object.entries(environment).filter(
        ([name]) => exampleVariables[name] === '',
      ),
    );

    expect(loadConfig({ ...exampleVariables, ...requiredVariables })).toEqual(
      loadConfig(requiredVariables),
    );
  });
});

describe('the production entry', () => {
  it('names every missing variable', async () => {
    expect(await runScript('src/server.js', {})).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(
        /DATABASE_URL: is required.*AI_SPEECH_VOICE: is required/s,
      ),
    });
  });

  it('names the host, port and variable when PostgreSQL is unreachable', async ({
    environment,
    resettingPort,
  }) => {
    const { stderr } = await runScript('src/server.js', {
      ...environment,
      DATABASE_URL: `postgres://user:secret@127.0.0.1:${resettingPort}/wonderpip`,
    });

    expect(stderr.replace(/ \(.*\)/, '')).toBe(
      `Cannot connect to PostgreSQL at 127.0.0.1:${resettingPort}. Start it, or set DATABASE_URL.\n`,
    );
  });

  it('starts two processes at once on an empty database', async ({
    spawnApi,
    onTestFinished,
  }) => {
    const variables = { DATABASE_URL: createTestDatabaseUrl() };
    await createDatabase(variables.DATABASE_URL);
    onTestFinished(() => dropDatabase(variables.DATABASE_URL));

    const [firstServer, secondServer] = await Promise.all([
      spawnApi(variables),
      spawnApi(variables),
    ]);
    await firstServer.createCard();

    expect(await secondServer.getQuota()).toEqual({ limit: 3, remaining: 2 });
  });
});

describe('the dev entry', () => {
  it.for([
    ['free@wonderpip.test', 'free'],
    ['paid@wonderpip.test', 'pro'],
  ])('seeds %s with the tier %s', async ([email, tier], { devGuest }) => {
    const response = await devGuest.signIn({
      email,
      password: 'wonderpip-dev',
    });

    expect(response.body.account.tier).toBe(tier);
  });

  it.for([
    ['http://localhost:8080', 'http://localhost:8080'],
    ['http://localhost.example.com', undefined],
  ])(
    'given the origin %s, allows %s',
    async ([origin, allowedOrigin], { devGuest }) => {
      const response = await devGuest.sendRequest('get', '/health', undefined, {
        Origin: origin,
      });

      expect(response.headers['access-control-allow-origin']).toBe(
        allowedOrigin,
      );
    },
  );
});
