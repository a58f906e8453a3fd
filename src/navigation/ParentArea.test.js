import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  openParentArea,
  pressButton,
  renderApp,
} from '../../test/app/renderApp';
import { openTestStore } from '../../test/app/testStore';

let device;

async function pressAndroidBack() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener');
  device = await openTestStore();
  await renderApp(device);
});

it('returns from the PIN Gate to Kids Home on Android Back', async () => {
  await pressButton('Parents area');

  await pressAndroidBack();

  expect(screen.getByText('Hello, Mia!')).toBeOnTheScreen();
});

it('returns from Forgot PIN to the locked PIN Gate on Android Back', async () => {
  await pressButton('Parents area');
  await pressButton('Forgot PIN');

  await pressAndroidBack();

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

it.each(['Profile', 'History', 'Account', 'Subscription', 'Settings'])(
  'returns from %s to Parents Home on Android Back',
  async title => {
    await openParentArea();
    await pressButton(new RegExp(`^${title},`));

    await pressAndroidBack();

    expect(
      screen.getByRole('button', { name: 'Rate the app' }),
    ).toBeOnTheScreen();
  },
);

it('asks for the PIN again after Android Back left Parents Home', async () => {
  await openParentArea();

  await pressAndroidBack();
  await pressButton('Parents area');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

it('opens the system review prompt', async () => {
  await openParentArea();

  await pressButton('Rate the app');

  expect(device.services.appReview.requestReview).toHaveBeenCalledTimes(1);
});

it('explains when the review prompt is unavailable', async () => {
  device.services.appReview.requestReview.mockRejectedValue(
    new Error('No Play services'),
  );
  await openParentArea();

  await pressButton('Rate the app');

  expect(screen.getByText(/Rating isn’t available here/)).toBeOnTheScreen();
});
