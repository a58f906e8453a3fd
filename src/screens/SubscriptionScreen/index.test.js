import { act, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing/fakeBilling';
import {
  openParentArea,
  pressButton,
  renderApp,
} from '../../../test/app/renderApp';
import { createPaidSession, createSession } from '../../../test/app/testData';
import { openTestStore } from '../../../test/app/testStore';
import { createFakeKeyValueStorage } from '../../../test/fakes/keyValueStorage';
import { saveSession } from '../../state/account/accountThunks';

let fakeBilling;

async function openSubscriptionScreen(billing, session = createSession()) {
  const { store, services } = await openTestStore();
  await store.dispatch(saveSession(session));
  await renderApp({ store, services: { ...services, billing } });
  await openParentArea();
  await pressButton(/^Subscription,/);
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeBilling = createFakeBilling({ storage: createFakeKeyValueStorage() });
});

it('says that purchases are unavailable without a store adapter', async () => {
  await openSubscriptionScreen(null);

  expect(screen.getByText(/Purchases aren’t available/)).toBeOnTheScreen();
});

it('shows an active subscription while the store is unreachable', async () => {
  fakeBilling.setOutcome('fail');

  await openSubscriptionScreen(fakeBilling, createPaidSession());

  expect(screen.getByText(/Everything is unlocked/)).toBeOnTheScreen();
});

it('offers a retry when the plans take 15 seconds', async () => {
  fakeBilling.setOutcome('hang');
  await openSubscriptionScreen(fakeBilling);

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it.each([
  ['fail', 'The store couldn’t complete that. Please try again.'],
  ['hang', 'This is taking too long. Please try again.'],
])('explains a purchase with the outcome %s', async (outcome, expected) => {
  await openSubscriptionScreen(fakeBilling);
  fakeBilling.setOutcome(outcome);

  await pressButton('Buy');
  await act(() => jest.advanceTimersByTimeAsync(45_000));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('stays free without an error after a cancelled purchase', async () => {
  await openSubscriptionScreen(fakeBilling);
  fakeBilling.setOutcome('cancel');

  await pressButton('Buy');

  expect(screen.getByText('Free: 5 questions a day')).toBeOnTheScreen();
  expect(screen.queryByText(/try again/i)).toBeNull();
});

it('says when there is nothing to restore', async () => {
  await openSubscriptionScreen(fakeBilling);

  await pressButton('Restore');

  expect(
    screen.getByText('Your store account has no purchase to restore.'),
  ).toBeOnTheScreen();
});
