import {
  accountReceived,
  selectAccount,
  selectIsSubscriptionActive,
} from '../src/state/account/accountSlice';
import { signOut } from '../src/state/account/accountThunks';
import { selectRemainingQuestionCount } from '../src/state/quota/quotaSlice';
import {
  purchasePlan,
  restorePurchase,
} from '../src/state/subscription/billingThunks';
import { selectPendingReceipt } from '../src/state/subscription/subscriptionSlice';
import { openDevicePair, queryRows } from './support/device';

let phone;
let tablet;
let login;

beforeEach(async () => {
  ({ phone, tablet, login } = await openDevicePair());
});

it("unlocks the family's other device at its next sync", async () => {
  await phone.dispatch(purchasePlan('monthly'));

  await tablet.syncEverything();

  expect(tablet.readState(selectAccount)).toMatchObject({
    tier: 'pro',
    plan: 'monthly',
  });
});

it('restores a purchase that the app never received', async () => {
  await phone.services.billing.purchase('yearly');

  await phone.dispatch(restorePurchase());

  expect(phone.readState(selectAccount)).toMatchObject({
    tier: 'pro',
    plan: 'yearly',
  });
});

it('keeps a receipt whose upload failed, and redeems it after a relaunch', async () => {
  await queryRows('DELETE FROM sessions');
  await expect(phone.dispatch(purchasePlan('monthly'))).rejects.toMatchObject({
    code: 'invalid_token',
  });

  await phone.relaunchApp();
  await phone.signIn(login);

  expect(phone.readState(selectAccount).tier).toBe('pro');
});

it('stays paid when an older account response arrives after the purchase', async () => {
  phone.proxy.runBeforeResponse('GET /account', () =>
    phone.dispatch(purchasePlan('monthly')),
  );

  await phone.syncEverything();

  expect(phone.readState(selectAccount).tier).toBe('pro');
});

it('learns of a renewal at the next sync', async () => {
  await phone.dispatch(purchasePlan('monthly'));
  const proExpiresAt = '2020-01-01T00:00:00.000Z';
  await queryRows(
    'UPDATE subscriptions SET expires_at = $1, next_verification_at = $1 WHERE account_id = $2',
    [proExpiresAt, phone.readState(selectAccount).userId],
  );
  phone.dispatch(accountReceived({ proExpiresAt }));

  await phone.syncEverything();

  expect(phone.readState(selectIsSubscriptionActive, Date.now())).toBe(true);
});

it.each([
  ['forged', 'invalid_receipt'],
  ['fake:transaction-1:monthly:1:ends', 'receipt_expired'],
])('stops retrying the receipt %s after %s', async (receipt, code) => {
  jest.spyOn(phone.services.billing, 'purchase').mockResolvedValue({ receipt });

  await expect(phone.dispatch(purchasePlan('monthly'))).rejects.toMatchObject({
    code,
  });

  expect(phone.readState(selectPendingReceipt)).toBeNull();
});

it("leaves a second account free when it restores the first one's purchase", async () => {
  await phone.dispatch(purchasePlan('monthly'));
  await phone.dispatch(signOut());
  await phone.signUp();

  await expect(phone.dispatch(restorePurchase())).rejects.toMatchObject({
    code: 'receipt_in_use',
  });

  expect(phone.readState(selectAccount).tier).toBe('free');
});

it('returns to five questions a day after a lapse', async () => {
  phone.services.billing.setOutcome('lapse');

  await phone.dispatch(purchasePlan('monthly'));

  const expiryTime = Date.parse(phone.readState(selectAccount).proExpiresAt);
  expect(
    [expiryTime - 1, expiryTime].map(now =>
      phone.readState(selectRemainingQuestionCount, now),
    ),
  ).toEqual([null, 5]);
});
