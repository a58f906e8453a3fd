import { describe, expect } from 'vitest';
import { createApiClient, getErrorSummary } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { pauseAtInsert, waitForIdleJobQueue } from './support/polling.js';
import { buildReceipt } from './support/requestBodies.js';

describe('sign-up', () => {
  it('creates a free account with a normalized address', async ({ guest }) => {
    const response = await guest.signUp({ email: ' Parent@Example.COM ' });

    expect(response.body.account).toMatchObject({
      email: 'parent@example.com',
      tier: 'free',
      proExpiresAt: null,
      plan: null,
    });
  });

  it('rejects a taken address in another case', async ({ parent }) => {
    expect(
      getErrorSummary(await parent.signUp({ email: 'PARENT@example.com' })),
    ).toBe('409 email_taken');
  });

  it.for([
    'parent',
    'parent@example',
    'a,b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('rejects the address %j', async (email, { guest }) => {
    expect(getErrorSummary(await guest.signUp({ email }))).toBe(
      '400 invalid_email',
    );
  });

  it.for(["o'brien+kids@example.com", 'josé@müller.example'])(
    'accepts the address %s',
    async (email, { guest }) => {
      expect(await guest.signUp({ email })).toHaveProperty('status', 201);
    },
  );

  it('rejects a password of 7 characters', async ({ guest }) => {
    expect(getErrorSummary(await guest.signUp({ password: '1234567' }))).toBe(
      '400 invalid_request',
    );
  });

  it('stores an Argon2id hash of the password', async ({ guest, database }) => {
    await guest.signUp();

    const [account] = await database.selectRows(
      'SELECT password_hash FROM accounts',
    );
    expect(account.password_hash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
  });
});

describe('sign-in', () => {
  it('ignores case and surrounding spaces in the address', async ({
    guest,
    parent,
  }) => {
    const response = await guest.signIn({ email: ' PARENT@example.com ' });

    expect(response.body.account).toEqual(parent.session.account);
  });

  it('accepts a password typed with decomposed accents', async ({ guest }) => {
    await guest.signUp({ password: 'contraseña' });

    expect(await guest.signIn({ password: 'contrasen\u0303a' })).toHaveProperty(
      'status',
      200,
    );
  });

  it.for([{ password: 'wrong password' }, { email: 'unknown@example.com' }])(
    'does not reveal whether the address is registered, given %o',
    async (overrides, { parent }) => {
      expect(await parent.signIn(overrides)).toMatchObject({
        status: 401,
        body: {
          error: {
            code: 'invalid_credentials',
            message: 'email or password is wrong',
          },
        },
      });
    },
  );

  it('creates no session if the password changes during the request', async ({
    parent,
    database,
  }) => {
    const response = await pauseAtInsert(database, 'sessions', {
      startRequest: () => parent.signIn(),
      whilePaused: () =>
        database.query("UPDATE accounts SET password_hash = 'changed'"),
    });

    expect(getErrorSummary(response)).toBe('401 invalid_credentials');
  });
});

describe('a session', () => {
  function ageSessions(database, dayCount) {
    return database.query(
      'UPDATE sessions SET expires_at = expires_at - make_interval(days => $1)',
      [dayCount],
    );
  }

  it('is not stored as its token', async ({ parent, database }) => {
    expect(await database.findTablesContaining(parent.session.token)).toEqual(
      [],
    );
  });

  it('ends at sign-out', async ({ parent }) => {
    await parent.sendRequest('post', '/auth/sign-out');

    expect(await parent.getAccount()).toHaveProperty(
      'error.code',
      'invalid_token',
    );
  });

  it('survives a sign-out on another device', async ({ parent }) => {
    const { body } = await parent.signIn();
    await createApiClient(parent.baseUrl, body).sendRequest(
      'post',
      '/auth/sign-out',
    );

    expect(await parent.getAccount()).toHaveProperty(
      'email',
      'parent@example.com',
    );
  });

  it('expires after a year without use', async ({ parent, database }) => {
    await ageSessions(database, 366);

    expect(await parent.getAccount()).toHaveProperty(
      'error.code',
      'invalid_token',
    );
  });

  it('is extended by use', async ({ parent, database }) => {
    await ageSessions(database, 300);
    await parent.getAccount();
    await ageSessions(database, 300);

    expect(await parent.getAccount()).toHaveProperty(
      'email',
      'parent@example.com',
    );
  });

  it.for(['Bearer unknown', 'Bearer', 'Basic YTpi', ''])(
    'is never replaced by a guest, given Authorization %j',
    async (authorization, { guest }) => {
      const response = await guest.postQuestion(
        {},
        { Authorization: authorization },
      );

      expect(getErrorSummary(response)).toBe('401 invalid_token');
    },
  );

  it.for([
    ['get', '/account'],
    ['delete', '/account'],
    ['get', '/cards'],
    ['get', '/cards/ids'],
    ['post', '/cards'],
    ['delete', '/cards/00000000-0000-4000-8000-000000000000'],
    ['put', '/subscription'],
  ])('is required for %s %s', async ([method, path], { guest }) => {
    expect(getErrorSummary(await guest.sendRequest(method, path))).toBe(
      '401 invalid_token',
    );
  });
});

describe('DELETE /account', () => {
  it('keeps the account for a wrong password', async ({ parent, database }) => {
    expect(getErrorSummary(await parent.deleteAccount('wrong'))).toBe(
      '403 invalid_credentials',
    );
    expect(await database.countRows('accounts')).toBe(1);
  });

  it("leaves no row but the IP address's request counter", async ({
    parent,
    database,
  }) => {
    const card = await parent.createCard();
    await parent.deleteCard(card.id);
    await parent.createCard();
    await parent.submitReceipt(buildReceipt());
    await parent.requestPasswordReset();
    await waitForIdleJobQueue(database);

    await parent.deleteAccount();

    await database.query(
      "DELETE FROM rate_limits WHERE starts_with(key, 'authRequestsPerAddress')",
    );
    expect(await database.listNonEmptyTables()).toEqual([]);
    expect(
      await database.findTablesContaining(parent.session.account.userId),
    ).toEqual([]);
  });

  it("keeps another account's cards", async ({ parent, otherParent }) => {
    const card = await otherParent.createCard();

    await parent.deleteAccount();

    expect(await otherParent.listCardIds()).toHaveProperty('cardIds', [
      card.id,
    ]);
  });

  it('ends a question in progress with 401', async ({ parent, database }) => {
    const response = await pauseAtInsert(database, 'quota_slots', {
      startRequest: () => parent.postQuestion(),
      whilePaused: ({ transaction }) =>
        transaction.query('DELETE FROM accounts'),
    });

    expect(getErrorSummary(response)).toBe('401 invalid_token');
  });
});
