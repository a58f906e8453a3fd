import { describe, expect } from 'vitest';
import { getErrorSummary, sendConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { pauseAtInsert, waitForAiRequests } from './support/polling.js';

describe('daily quota', () => {
  it('gives a guest 3 questions', async ({ guest }) => {
    await guest.createCards(3);

    const response = await guest.postQuestion();

    expect(response.body).toEqual({ status: 'limit', remaining: 0 });
  });

  it('gives a free account 5 questions across its installs', async ({
    parent,
  }) => {
    await parent.createCards(5);

    const response = await parent.postQuestion({ installId: 'other-install' });

    expect(response.body).toEqual({ status: 'limit', remaining: 0 });
  });

  it('counts each guest install separately', async ({ guest }) => {
    await guest.createCard({ installId: 'other-install' });

    expect(await guest.getQuota()).toEqual({ limit: 3, remaining: 3 });
  });

  it('grants nothing for a body userId', async ({ guest, parent }) => {
    const response = await guest.postQuestion({
      userId: parent.session.account.userId,
    });

    expect(response.body.remaining).toBe(2);
    expect(await parent.listCards()).toEqual({ cards: [], nextCursor: null });
  });

  it('resets on the next localDate', async ({ guest }) => {
    await guest.createCards(3);

    expect(await guest.getQuota('2999-01-01')).toEqual({
      limit: 3,
      remaining: 3,
    });
  });

  it.for([
    ['0000-01-01', -1],
    [undefined, 0],
    ['2999-01-01', 1],
  ])(
    'counts localDate %s on the UTC date plus %i',
    async ([localDate, dayOffset], { guest, database }) => {
      await guest.createCard({ localDate });

      const slots = await database.selectRows(
        `SELECT local_date - (created_at AT TIME ZONE 'UTC')::date AS "dayOffset" FROM quota_slots, cards`,
      );
      expect(slots).toEqual([{ dayOffset }]);
    },
  );

  it('saves no card if its lease was taken over', async ({
    guest,
    database,
  }) => {
    const response = await pauseAtInsert(database, 'cards', {
      startRequest: () => guest.postQuestion(),
      whilePaused: () =>
        database.query('UPDATE quota_slots SET lease_id = gen_random_uuid()'),
    });

    expect(getErrorSummary(response)).toBe('504 generation_timeout');
    expect(await database.countRows('cards')).toBe(0);
  });

  it('makes exactly 3 cards from 200 concurrent requests on two processes', async ({
    spawnApi,
    database,
  }) => {
    const servers = await Promise.all([spawnApi(), spawnApi()]);

    const responses = await sendConcurrently(200, index =>
      servers[index % 2].postQuestion(),
    );

    const outcomes = responses.map(
      ({ body }) => body.status ?? body.error.code,
    );
    const refusals = ['limit', 'request_in_progress'];
    expect(outcomes.filter(outcome => !refusals.includes(outcome))).toEqual([
      'ok',
      'ok',
      'ok',
    ]);
    expect(await database.countRows('cards')).toBe(3);
  });
});

describe('an unconfirmed lease on the last slot', () => {
  it.beforeEach(async ({ guest, fakeAiService }) => {
    await guest.createCards(2);
    fakeAiService.setStageBehavior('card_text', {
      outcome: 'hang',
      requestCount: 1,
    });
    const disconnect = guest.startQuestion();
    await waitForAiRequests(fakeAiService, 'card_text', 3);
    return disconnect;
  });

  it('gives another request a retryable error', async ({ guest }) => {
    const response = await guest.postQuestion();

    expect(getErrorSummary(response)).toBe('409 request_in_progress');
    expect(response.headers['retry-after']).toBe('5');
  });

  it('is not subtracted from remaining', async ({ guest }) => {
    expect(await guest.getQuota()).toEqual({ limit: 3, remaining: 1 });
  });

  it('frees the slot when it expires', async ({ guest, database }) => {
    await database.query(
      "UPDATE quota_slots SET lease_expires_at = lease_expires_at - interval '45 s'",
    );

    const response = await guest.postQuestion();

    expect(response.body).toMatchObject({ status: 'ok', remaining: 0 });
  });
});
