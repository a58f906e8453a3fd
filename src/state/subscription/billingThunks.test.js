import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';
import { createSession } from '../../../test/app/testData';
import {
  ONBOARDING_VALUES,
  openOfflineStore,
} from '../../../test/app/testStore';
import { createFakeServices } from '../../../test/fakeServices';
import { saveSession } from '../account/accountThunks';
import { completeOnboarding } from '../profile/profileThunks';
import { purchasePlan } from './billingThunks';
import { selectPendingReceipt } from './subscriptionSlice';

let services;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  new MockAdapter(axios).onAny().networkError();
  services = { ...createFakeServices(), billing: { purchase: jest.fn() } };
  store = await openOfflineStore(services);
  await store.dispatch(completeOnboarding(ONBOARDING_VALUES));
  await store.dispatch(saveSession(createSession()));
});

it('keeps an unsent receipt across a kill', async () => {
  services.billing.purchase.mockResolvedValue({ receipt: 'receipt-1' });
  await expect(store.dispatch(purchasePlan('monthly'))).rejects.toMatchObject({
    code: 'unreachable',
  });

  const relaunchedStore = await openOfflineStore(services);

  expect(selectPendingReceipt(relaunchedStore.getState())).toBe('receipt-1');
});

it('keeps a receipt that arrives after the timeout', async () => {
  services.billing.purchase.mockReturnValue(
    new Promise(resolve =>
      setTimeout(resolve, 60_000, { receipt: 'receipt-1' }),
    ),
  );

  await Promise.all([
    expect(store.dispatch(purchasePlan('monthly'))).rejects.toMatchObject({
      code: 'timeout',
    }),
    jest.advanceTimersByTimeAsync(60_000),
  ]);

  expect(selectPendingReceipt(store.getState())).toBe('receipt-1');
});
