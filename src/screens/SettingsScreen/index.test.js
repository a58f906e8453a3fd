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
  await pressButton(/^Settings,/);
});

it.each(['Reminders', 'Usage statistics'])('starts with %s off', name => {
  expect(screen.getByRole('switch', { name })).not.toBeChecked();
});

it('labels a switch with the prop that the native view reads', () => {
  expect(screen.getByRole('switch', { name: 'Reminders' })).toHaveProp(
    'accessibilityLabel',
    'Reminders',
  );
});

it('toggles a switch when its label is pressed', async () => {
  await act(async () => fireEvent.press(screen.getByText('Usage statistics')));

  expect(
    screen.getByRole('switch', { name: 'Usage statistics' }),
  ).toBeChecked();
});
