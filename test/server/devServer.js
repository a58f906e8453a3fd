import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestDatabase } from './database';
import { startServerProcess } from './serverProcess';

const SUMMARY_PATTERN =
  /Wonderpip API: +\S+:(\d+)\nAI services:.*:(\d+)\/.*\nMail inbox:.*:(\d+)\//;

// All tests share one IP address, so they would reach the default limits.
function getRateLimitEnvironment() {
  const examplePath = path.join(__dirname, '../../server/.env.example');
  const names = readFileSync(examplePath, 'utf8').match(/RATE_LIMIT_\w+/g);
  return Object.fromEntries(names.map(name => [name, '100000']));
}

/** Starts server/dev/server.js on free ports, with a database of its own. */
export async function startDevServer() {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const { readyMatch, getOutput, stopProcess } = await startServerProcess({
    args: ['server/dev/server.js'],
    // Nothing is inherited: a developer's AI_* variables select real services.
    environment: {
      ...getRateLimitEnvironment(),
      DATABASE_URL: databaseUrl,
      // A port chosen in advance could be taken before the server binds it.
      PORT: '0',
      FAKE_AI_PORT: '0',
      MAIL_INBOX_PORT: '0',
    },
    readyPattern: SUMMARY_PATTERN,
  }).catch(async error => {
    await dropDatabase();
    throw error;
  });
  const [, apiPort, fakeAiPort, mailInboxPort] = readyMatch;

  return {
    apiBaseUrl: `http://127.0.0.1:${apiPort}`,
    fakeAiUrl: `http://127.0.0.1:${fakeAiPort}`,
    mailInboxUrl: `http://127.0.0.1:${mailInboxPort}`,
    databaseUrl,
    getOutput,
    async stopServer() {
      await stopProcess();
      await dropDatabase();
    },
  };
}
