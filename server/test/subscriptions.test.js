import { describe, expect } from 'vitest';
import { getErrorSummary } from './support/apiClient.js';
import { it } from './support/fixtures.js';
import { runScript } from './support/processes.js';
import { buildReceipt } from './support/requestBodies.js';

const PAST = '2026-01-01T00:00:00.000Z';

describe('PUT /subscription', () => {
  it("grants pro with the receipt's plan and expiry", async ({ parent }) => {
    const response = await parent.submitReceipt(
      buildReceipt({ plan: 'yearly' }),
    );

    expect(response.body).toMatchObject({
      tier: 'pro',
      plan: 'yearly',
      proExpiresAt: '2100-01-01T00:00:00.000Z',
    });
  });

  it('makes questions unlimited', async ({ parent }) => {
    await parent.createCards(5);
    await parent.submitReceipt(buildReceipt());

    const response = await parent.postQuestion();

    expect(response.body).toMatchObject({ status: 'ok', remaining: null });
  });

  it('accepts the same receipt again', async ({ parent }) => {
    await parent.submitReceipt(buildReceipt());

    expect(await parent.submitReceipt(buildReceipt())).toHaveProperty(
      'body.tier',
      'pro',
    );
  });

  it.for([
    ['forged', 'forged', '422 invalid_receipt'],
    ['expired', buildReceipt({ expiresAt: PAST }), '422 receipt_expired'],
  ])(
    'grants nothing for a receipt that is %s',
    async ([, receipt, expectedError], { parent }) => {
      expect(getErrorSummary(await parent.submitReceipt(receipt))).toBe(
        expectedError,
      );
      expect(await parent.getAccount()).toHaveProperty('tier', 'free');
    },
  );

  it("refuses another account's receipt, also after its next purchase", async ({
    parent,
    otherParent,
  }) => {
    await otherParent.submitReceipt(buildReceipt());
    await otherParent.submitReceipt(
      buildReceipt({ transactionId: 'purchase-2' }),
    );

    expect(getErrorSummary(await parent.submitReceipt(buildReceipt()))).toBe(
      '409 receipt_in_use',
    );
  });

  it("ends the tier when the account's own purchase has ended", async ({
    parent,
  }) => {
    await parent.submitReceipt(buildReceipt());

    const response = await parent.submitReceipt(
      buildReceipt({ expiresAt: PAST }),
    );

    expect(response.body).toMatchObject({ tier: 'free', proExpiresAt: PAST });
  });

  it('accepts no tier from the client', async ({ parent }) => {
    const response = await parent.sendRequest('put', '/subscription', {
      receipt: 'forged',
      tier: 'pro',
    });

    expect(getErrorSummary(response)).toBe('400 invalid_request');
  });

  it('is retryable during a store outage', async ({
    parent,
    receiptVerifier,
  }) => {
    receiptVerifier.verifyReceipt.mockRejectedValueOnce(
      new Error('Store outage'),
    );

    expect(getErrorSummary(await parent.submitReceipt(buildReceipt()))).toBe(
      '503 billing_unavailable',
    );
  });

  it('refuses a fake receipt in the production entry', async ({ spawnApi }) => {
    const guest = await spawnApi();
    const parent = await guest.createAccountClient();

    expect(getErrorSummary(await parent.submitReceipt(buildReceipt()))).toBe(
      '503 billing_unavailable',
    );
  });
});

describe('after proExpiresAt', () => {
  function expirePurchase(database, renewal) {
    return database.query(
      'UPDATE subscriptions SET receipt = $1, expires_at = $2, next_verification_at = $2',
      [buildReceipt({ expiresAt: PAST, renewal }), PAST],
    );
  }

  it.beforeEach(async ({ parent, receiptVerifier }) => {
    await parent.submitReceipt(buildReceipt());
    receiptVerifier.verifyReceipt.mockClear();
  });

  it('GET /account finds a renewal', async ({ parent, database }) => {
    await expirePurchase(database, 'renews');

    expect(await parent.getAccount()).toHaveProperty('tier', 'pro');
  });

  it('POST /ask finds a renewal', async ({ parent, database }) => {
    await expirePurchase(database, 'renews');

    expect(await parent.postQuestion()).toHaveProperty('body.remaining', null);
  });

  it('a lapsed account has the free quota', async ({ parent, database }) => {
    await expirePurchase(database, 'ends');

    expect(await parent.getQuota()).toEqual({ limit: 5, remaining: 5 });
  });

  it('a lapsed receipt is not verified on every request', async ({
    parent,
    database,
    receiptVerifier,
  }) => {
    await expirePurchase(database, 'ends');

    await parent.getAccount();
    await parent.getAccount();

    expect(receiptVerifier.verifyReceipt).toHaveBeenCalledTimes(1);
  });

  it('a store outage delays a renewal only while it lasts', async ({
    parent,
    database,
    receiptVerifier,
  }) => {
    await expirePurchase(database, 'renews');
    receiptVerifier.verifyReceipt.mockRejectedValueOnce(
      new Error('Store outage'),
    );

    expect(await parent.getAccount()).toHaveProperty('tier', 'free');
    expect(await parent.getAccount()).toHaveProperty('tier', 'pro');
  });
});

describe('npm run subscription:grant', () => {
  function grantSubscription(database, email, days) {
    return runScript(
      'src/subscriptions/grantSubscriptionCommand.js',
      { DATABASE_URL: database.url },
      [`--email=${email}`, `--days=${days}`],
    );
  }

  it('grants pro without a plan', async ({ parent, database }) => {
    await grantSubscription(database, 'PARENT@example.com', '30');

    expect(await parent.getAccount()).toMatchObject({
      tier: 'pro',
      plan: null,
    });
  });

  it('revokes a grant with --days=0', async ({ parent, database }) => {
    await grantSubscription(database, 'parent@example.com', '30');
    await grantSubscription(database, 'parent@example.com', '0');

    expect(await parent.getAccount()).toHaveProperty('tier', 'free');
  });

  it('does not shorten a purchase', async ({ parent, database }) => {
    await parent.submitReceipt(buildReceipt());

    await grantSubscription(database, 'parent@example.com', '1');

    expect(await parent.getAccount()).toHaveProperty(
      'proExpiresAt',
      '2100-01-01T00:00:00.000Z',
    );
  });

  it.for([
    [
      'unknown@example.com',
      '30',
      'No account has the email address unknown@example.com\n',
    ],
    ['parent@example.com', '1.5', '--days must be an integer from 0 to 3650\n'],
  ])(
    'fails for %s and %s days',
    async ([email, days, stderr], { database }) => {
      expect(await grantSubscription(database, email, days)).toMatchObject({
        exitCode: 1,
        stderr,
      });
    },
  );
});
