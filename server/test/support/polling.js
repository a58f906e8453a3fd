import { vi } from 'vitest';

/** Returns the first truthy result of getResult. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { interval: 25, timeout: 45_000 });
}

export function getAiRequests(fakeAiService, stage) {
  return fakeAiService.requests.filter(request => request.stage === stage);
}

export function waitForAiRequests(fakeAiService, stage, requestCount = 1) {
  return waitUntil(
    () => getAiRequests(fakeAiService, stage).length >= requestCount,
  );
}

export function waitForIdleJobQueue(database) {
  return waitUntil(async () => {
    const jobs = await database.selectRows(
      "SELECT FROM pgboss.job WHERE state < 'completed' AND NOT starts_with(name, '__pgboss__')",
    );
    return jobs.length === 0;
  });
}

async function hasBlockedInsert(database, blockingPid) {
  const { rowCount } = await database.query(
    "SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid)) AND query LIKE '%INSERT%'",
    [blockingPid],
  );
  return rowCount > 0;
}

/**
 * Calls startRequest, pauses the server at its first insert into tableName, runs
 * whilePaused, and resumes the server. Returns the result of startRequest.
 */
export async function pauseAtInsert(
  database,
  tableName,
  { startRequest, whilePaused },
) {
  let result;
  await database.runTransaction(async transaction => {
    await transaction.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
    const { rows } = await transaction.query('SELECT pg_backend_pid() AS pid');
    result = startRequest();
    await waitUntil(() => hasBlockedInsert(database, rows[0].pid));
    await whilePaused({ transaction, result });
  });
  return result;
}
