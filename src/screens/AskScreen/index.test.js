import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/app/renderApp';
import { openTestStore } from '../../../test/app/testStore';

beforeEach(() => jest.useFakeTimers());

it('returns to the open Card Shelf instead of stacking a second one', async () => {
  await renderApp(await openTestStore({ hasConsent: false }));
  await pressButton('Card Shelf');
  await pressButton('Ask');

  await pressButton('Card Shelf');
  await pressButton('Back');

  expect(screen.getByText('Hello, Mia!')).toBeOnTheScreen();
});
