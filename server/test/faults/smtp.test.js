import { describe, expect } from 'vitest';
import { it } from '../support/fixtures.js';
import { waitForIdleJobQueue, waitUntil } from '../support/polling.js';

describe('an SMTP outage', () => {
  it('does not reveal that an address is registered', async ({
    spawnApi,
    resettingPort,
    database,
  }) => {
    const server = await spawnApi({
      SMTP_URL: `smtp://127.0.0.1:${resettingPort}`,
    });
    await server.signUp();

    const registeredResponse = await server.requestPasswordReset();
    await waitForIdleJobQueue(database);
    const unregisteredResponse = await server.requestPasswordReset({
      email: 'unknown@example.com',
    });

    expect([registeredResponse.status, unregisteredResponse.status]).toEqual([
      204, 204,
    ]);
  });

  it('only delays the reset mail if it is short', async ({
    startApi,
    mailInbox,
    logLines,
  }) => {
    const guest = await startApi({ JOB_RETRY_DELAY_SECONDS: '1' });
    await guest.signUp();
    mailInbox.setAccepting(false);
    await guest.requestPasswordReset();
    await waitUntil(() => logLines.join('').includes('SMTP delivery failed'));

    mailInbox.setAccepting(true);

    await expect
      .poll(() => mailInbox.messages)
      .toMatchObject([{ to: 'parent@example.com' }]);
  });

  it('leaves no failed job with the id of a deleted account', async ({
    parent,
    mailInbox,
    database,
  }) => {
    mailInbox.setAccepting(false);
    await parent.requestPasswordReset();
    await waitForIdleJobQueue(database);

    await parent.deleteAccount();

    expect(
      await database.findTablesContaining(parent.session.account.userId),
    ).toEqual([]);
  });
});
