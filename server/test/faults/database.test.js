import { describe, expect, vi } from 'vitest';
import { runMaintenanceStatement } from '../../dev/databases.js';
import { connectDatabase } from '../../src/db/database.js';
import { getErrorSummary } from '../support/apiClient.js';
import { it } from '../support/fixtures.js';
import { pauseAtInsert, waitUntil } from '../support/polling.js';

function terminateOtherConnections(connection) {
  return connection.query(
    `SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`,
  );
}

async function getHealthStatus(server) {
  const response = await server.sendRequest('get', '/health');
  return response.status;
}

describe('database connections terminated inside the saving transaction', () => {
  function postInterruptedQuestion(server, database) {
    return pauseAtInsert(database, 'media', {
      startRequest: () => server.postQuestion(),
      whilePaused: ({ transaction }) => terminateOtherConnections(transaction),
    });
  }

  it('give a retryable error', async ({ spawnApi, database }) => {
    const response = await postInterruptedQuestion(await spawnApi(), database);

    expect(getErrorSummary(response)).toBe('503 service_unavailable');
  });

  it('use no quota, and the retry makes one card', async ({
    spawnApi,
    database,
  }) => {
    const server = await spawnApi();
    await postInterruptedQuestion(server, database);
    await waitUntil(async () => (await getHealthStatus(server)) === 200);

    expect(await server.postQuestion()).toHaveProperty('body.remaining', 2);
    expect(await database.countRows('cards')).toBe(1);
  });
});

describe('a database outage', () => {
  function allowConnections(database, isAllowed) {
    return runMaintenanceStatement(
      database.url,
      name => `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  }

  it('fails the health check only while it lasts', async ({
    spawnApi,
    database,
  }) => {
    const server = await spawnApi();
    await database.runTransaction(async transaction => {
      await allowConnections(database, false);
      await terminateOtherConnections(transaction);
    });
    const statusDuringOutage = await getHealthStatus(server);
    await allowConnections(database, true);

    expect(statusDuringOutage).toBe(503);
    await expect.poll(() => getHealthStatus(server)).toBe(200);
  });
});

describe('a query that gets no response', () => {
  it('fails as retryable after 30 seconds', async ({
    database,
    onTestFinished,
  }) => {
    const pool = await connectDatabase({ url: database.url, poolSize: 1 });
    await pool.query('SELECT 1');
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    onTestFinished(() => {
      vi.useRealTimers();
      return pool.close();
    });

    const [{ reason }] = await Promise.allSettled([
      pool.query('SELECT pg_sleep(3600)'),
      vi.advanceTimersByTimeAsync(30_000),
    ]);

    expect(reason).toHaveProperty('code', 'service_unavailable');
  });
});
