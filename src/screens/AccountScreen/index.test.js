import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  openParentArea,
  pressButton,
  renderApp,
} from '../../../test/app/renderApp';
import { openTestStore } from '../../../test/app/testStore';

beforeEach(async () => {
  jest.useFakeTimers();
  await renderApp(await openTestStore());
  await openParentArea();
  await pressButton(/^Account,/);
});

it('clears the errors of Create account after a switch to Sign in', async () => {
  fireEvent.changeText(screen.getByLabelText(/^New password/), 'short');
  await pressButton('Create account');
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

  await act(async () =>
    fireEvent.press(screen.getByRole('tab', { name: 'Sign in' })),
  );

  expect(screen.queryByText('Use at least 8 characters.')).toBeNull();
});
