/* eslint-env jest */
import { AppState, Platform } from 'react-native';

export const PLATFORMS = ['android', 'ios'];

/** Sets Platform.OS, and returns a function that changes the app's state. */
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
