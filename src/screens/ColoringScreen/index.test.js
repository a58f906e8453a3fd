import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import { Profiler } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider } from 'react-redux';
import { createPaidSession } from '../../../test/app/testData';
import { ServicesContext } from '../../hooks/useServices';
import { signedIn } from '../../state/account/accountSlice';
import { updateCard } from '../../state/cards/cardThunks';
import {
  CARD_ID,
  getDrawing,
  openDeviceWithCard,
} from '../../state/coloring/testDoubles/coloringDevice';
import { i18n } from '../../translations';
import { ColoringScreen } from '.';

const onRender = jest.fn();
let device;

async function openPaidDevice(onboardingOverrides) {
  device = await openDeviceWithCard(onboardingOverrides);
  device.store.dispatch(signedIn(createPaidSession()));
}

function advanceFrames() {
  return act(() => jest.advanceTimersByTimeAsync(50));
}

async function renderScreen() {
  render(
    <GestureHandlerRootView>
      <ServicesContext value={device.services}>
        <Provider store={device.store}>
          <I18nextProvider i18n={i18n}>
            <NavigationContainer>
              <Profiler id="coloring" onRender={onRender}>
                <ColoringScreen route={{ params: { cardId: CARD_ID } }} />
              </Profiler>
            </NavigationContainer>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await advanceFrames();
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceFrames();
}

// fireGestureHandler sends no touch events.
async function sendTouch(callbackName, x) {
  const touches = [{ id: 0, x, y: 50 }];
  const { config } = getByGestureTestId('coloring-gesture');
  config[callbackName]({ allTouches: touches, changedTouches: touches });
  await advanceFrames();
}

async function tapCanvas() {
  await sendTouch('onTouchesDown', 50);
  await sendTouch('onTouchesUp', 50);
}

function getOperations() {
  return getDrawing(device.store).operations;
}

beforeEach(() => {
  jest.useFakeTimers();
  return openPaidDevice();
});

it('does not render while a finger moves', async () => {
  await renderScreen();
  onRender.mockClear();

  await sendTouch('onTouchesDown', 0);
  for (let x = 10; x <= 200; x += 10) {
    await sendTouch('onTouchesMove', x);
  }

  expect(onRender).toHaveBeenCalledTimes(0);
  await sendTouch('onTouchesUp', 200);
  expect(getOperations()[0].pathData.match(/Q/g)).toHaveLength(20);
});

it('has 24 named colors', async () => {
  await renderScreen();

  const swatches = within(screen.getByLabelText('Colours')).getAllByRole(
    'radio',
    { name: /^[A-Z][a-z ]+$/ },
  );

  expect(swatches).toHaveLength(24);
});

it('stops painting when the subscription lapses while the page is open', async () => {
  await renderScreen();
  jest.setSystemTime(Date.parse(createPaidSession().account.proExpiresAt));
  await screen.findByText(/Ask a grown-up/);

  await tapCanvas();

  expect(getOperations()).toEqual([]);
});

it('keeps a stroke that the system interrupts', async () => {
  await renderScreen();

  await sendTouch('onTouchesDown', 50);
  await sendTouch('onTouchesCancel', 50);

  expect(getOperations()).toHaveLength(1);
});

it.each([
  [6, true],
  [7, false],
])('at age %i, starts with isClipped=%s', async (age, isClipped) => {
  await openPaidDevice({ age });
  await renderScreen();

  await tapCanvas();

  expect(getOperations()).toMatchObject([{ isClipped }]);
});

it('returns from the eraser to the previous tool when a color is chosen', async () => {
  await renderScreen();
  await pressControl('radio', 'Thick brush');
  await pressControl('radio', 'Eraser');

  await pressControl('radio', 'Dark green');
  await tapCanvas();

  expect(getOperations()).toMatchObject([{ width: 84, color: '#1B7A45' }]);
});

it('uses one undo step for a repeated fill', async () => {
  await renderScreen();
  await pressControl('radio', 'Paint bucket');

  await tapCanvas();
  await tapCanvas();

  expect(getOperations()).toHaveLength(1);
});

it('can undo "Start again"', async () => {
  await renderScreen();
  await tapCanvas();
  await pressControl('button', 'Start again');

  await pressControl('button', 'Undo');

  expect(getOperations()).toMatchObject([{ type: 'stroke' }]);
});

it('tells the child when a save fails', async () => {
  await renderScreen();
  device.services.fileStorage.appendFile.mockRejectedValueOnce(
    new Error('ENOSPC'),
  );

  await tapCanvas();

  expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();
});

it('offers a retry when the page cannot be read', async () => {
  device.services.fileStorage.hasFile.mockRejectedValueOnce(new Error('EIO'));
  await renderScreen();

  await pressControl('button', 'Try again');

  expect(screen.getByLabelText('Colouring page: Title 1')).toBeOnTheScreen();
});

it('offers a blank page while the picture is pending', async () => {
  await device.store.dispatch(updateCard(CARD_ID, { imageMediaId: 'media-1' }));
  await renderScreen();

  await pressControl('button', 'Draw my own');

  expect(screen.getByLabelText('Colouring page: Title 1')).toBeOnTheScreen();
});
