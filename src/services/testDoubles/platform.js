/* eslint-env jest */
import { AppState, Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'];

/** Sets Platform.OS, and returns `{ setAppState }`, which notifies AppState's listeners. */
export function mockPlatform(platform) {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    setAppState: state => listeners.forEach(listener => listener(state)),
  };
}
