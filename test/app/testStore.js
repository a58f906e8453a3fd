import { connectionLost } from '../../src/state/device/deviceSlice';
import { completeOnboarding } from '../../src/state/profile/profileThunks';
import { openStore } from '../../src/state/store';
import { createFakeServices } from '../fakeServices';

export const PIN = '1234';
export const ONBOARDING_VALUES = {
  childName: 'Mia',
  age: 8,
  pin: PIN,
  hasConsent: true,
};

export function flushSettings(store) {
  return store.dispatch((dispatch, getState, extraArgument) =>
    extraArgument.flushSettings(),
  );
}

/** Launches an offline device that has the stored data of `services`. */
export async function openOfflineStore(services) {
  services.network.setOnline(false);
  const store = await openStore({ services, apiBaseUrl: '' });
  store.dispatch(connectionLost());
  return store;
}

/** An onboarded, offline device. Tests that need the server are in integration/. */
export async function openTestStore(onboardingOverrides) {
  const services = createFakeServices();
  const store = await openOfflineStore(services);
  await store.dispatch(
    completeOnboarding({ ...ONBOARDING_VALUES, ...onboardingOverrides }),
  );
  return { store, services };
}

export async function relaunchStore({ store, services }) {
  await flushSettings(store);
  return openOfflineStore(services);
}
