import { Keyboard } from 'react-native';
import {
  openParentArea,
  pressButton,
  renderApp,
} from '../../../test/app/renderApp';
import { openTestStore } from '../../../test/app/testStore';

beforeEach(() => jest.useFakeTimers());

it('dismisses the keyboard on Save, so that the confirmation is visible', async () => {
  await renderApp(await openTestStore());
  await openParentArea();
  await pressButton(/^Profile,/);
  jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Save');

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});
