import { selectAccount } from '../src/state/account/accountSlice';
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

it('stops retrying a forged receipt', async () => {
  jest
    .spyOn(phone.services.billing, 'purchase')
    .mockResolvedValue({ receipt: 'forged' });

  await expect(phone.dispatch(purchasePlan('monthly'))).rejects.toMatchObject({
    code: 'invalid_receipt',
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

  expect(phone.readState(selectRemainingQuestionCount, Date.now())).toBeNull();
  expect(
    phone.readState(selectRemainingQuestionCount, Date.now() + 60_000),
  ).toBe(5);
});
