import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it as baseIt } from './support/fixtures.js';
import { waitForIdleJobQueue, waitUntil } from './support/polling.js';
import { CREDENTIALS } from './support/requestBodies.js';

const NEW_PASSWORD = 'battery staple';

async function waitForCode(mailInbox, messageIndex = 0) {
  const message = await waitUntil(() => mailInbox.messages[messageIndex]);
  return /\d{8}/.exec(message.text)[0];
}

function confirmReset(client, code, email = CREDENTIALS.email) {
  return client.sendRequest('post', '/auth/password-reset/confirm', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

const it = baseIt.extend({
  code: async ({ parent, mailInbox }, use) => {
    await parent.requestPasswordReset();
    await use(await waitForCode(mailInbox));
  },
});

describe('POST /auth/password-reset', () => {
  it.for([
    [undefined, 'Your Wonderpip code'],
    ['de', 'Dein Wonderpip-Code'],
    ['es', 'Tu código de Wonderpip'],
  ])(
    'given language %s, mails "%s"',
    async ([language, subject], { parent, mailInbox }) => {
      await parent.requestPasswordReset({
        email: ' PARENT@example.com',
        language,
      });

      await expect
        .poll(() => mailInbox.messages)
        .toMatchObject([{ to: 'parent@example.com', subject }]);
    },
  );

  it('answers 204 and mails nothing for an unregistered address', async ({
    guest,
    database,
    mailInbox,
  }) => {
    const response = await guest.requestPasswordReset();
    await waitForIdleJobQueue(database);

    expect(response.status).toBe(204);
    expect(mailInbox.messages).toEqual([]);
  });

  it('responds before any work that only a registered address causes', async ({
    parent,
    database,
  }) => {
    const response = await database.runTransaction(async transaction => {
      await transaction.query('LOCK TABLE password_resets');
      return parent.requestPasswordReset();
    });

    expect(response.status).toBe(204);
  });
});

describe('a reset code', () => {
  it('replaces the password', async ({ guest, code }) => {
    await confirmReset(guest, code);

    expect(await guest.signIn({ password: NEW_PASSWORD })).toHaveProperty(
      'status',
      200,
    );
    expect(await guest.signIn()).toHaveProperty('status', 401);
  });

  it('revokes every session', async ({ guest, parent, code }) => {
    await confirmReset(guest, code);

    expect(await parent.getAccount()).toHaveProperty(
      'error.code',
      'invalid_token',
    );
  });

  it('can be typed with spaces', async ({ guest, code }) => {
    const response = await confirmReset(
      guest,
      ` ${code.slice(0, 4)} ${code.slice(4)}\n`,
    );

    expect(response.status).toBe(204);
  });

  it('works once, also in concurrent requests', async ({ guest, code }) => {
    const responses = await sendConcurrently(3, () =>
      confirmReset(guest, code),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      204, 400, 400,
    ]);
  });

  it('expires after 30 minutes', async ({ guest, code, database }) => {
    await database.query(
      "UPDATE password_resets SET expires_at = expires_at - interval '30 minutes'",
    );

    expect(getErrorSummary(await confirmReset(guest, code))).toBe(
      '400 invalid_reset_code',
    );
  });

  it.for([
    [4, 204],
    [5, 400],
  ])(
    'after %i wrong attempts gives status %i',
    async ([attemptCount, status], { guest, code }) => {
      await sendConcurrently(attemptCount, () => confirmReset(guest, 'wrong'));

      expect(await confirmReset(guest, code)).toHaveProperty('status', status);
    },
  );

  it('is replaced by a newer code', async ({ guest, code, mailInbox }) => {
    await guest.requestPasswordReset();
    await waitForCode(mailInbox, 1);

    expect(getErrorSummary(await confirmReset(guest, code))).toBe(
      '400 invalid_reset_code',
    );
  });

  it('does not work for another account', async ({ otherParent, code }) => {
    const response = await confirmReset(otherParent, code, 'other@example.com');

    expect(getErrorSummary(response)).toBe('400 invalid_reset_code');
  });

  it('is not stored in plain text', async ({ code, database }) => {
    expect(await database.findTablesContaining(code)).toEqual([]);
  });

  it('ends a sign-in lockout', async ({ guest, code }) => {
    await sendConcurrently(10, () => guest.signIn({ password: 'wrong' }));

    await confirmReset(guest, code);

    expect(await guest.signIn({ password: NEW_PASSWORD })).toHaveProperty(
      'status',
      200,
    );
  });
});
