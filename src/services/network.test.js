import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetwork } from './network';
import { mockPlatform } from './testDoubles/platform';
import { flushPromises } from './testDoubles/promises';

// Only the native module is replaced, so the library's own reachability check is under test.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});
jest.useFakeTimers();

function setNativeState(state) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
}

function emitNativeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

async function recordConnectivity(initialState) {
  const values = [];
  setNativeState(initialState);
  createNetwork().subscribeToConnectivity(isOnline => values.push(isOnline));
  await flushPromises();
  return values;
}

let device;

beforeEach(() => {
  device = mockPlatform('ios');
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', async (isConnected, expected) => {
  expect(await recordConnectivity({ isConnected })).toEqual([expected]);
});

it('is online on a network that Android could not validate', async () => {
  expect(
    await recordConnectivity({ isConnected: true, isInternetReachable: false }),
  ).toEqual([true]);
});

it('reports only changes of connectivity', async () => {
  const values = await recordConnectivity({ isConnected: true, type: 'wifi' });

  emitNativeState({ isConnected: true, type: 'cellular' });
  emitNativeState({ isConnected: false, type: 'none' });

  expect(values).toEqual([true, false]);
});

it('detects a change that happened in the background', async () => {
  const values = await recordConnectivity({ isConnected: false });
  setNativeState({ isConnected: true });

  device.setAppState('active');
  await flushPromises();

  expect(values).toEqual([false, true]);
});

it('sends no reachability request', async () => {
  await recordConnectivity({ isConnected: true });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});

it('does not call a listener that was removed before the first state', async () => {
  const listener = jest.fn();
  setNativeState({ isConnected: true });
  const unsubscribe = createNetwork().subscribeToConnectivity(listener);

  unsubscribe();
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
