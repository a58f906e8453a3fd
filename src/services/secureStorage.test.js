import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {
    getConstants: () => ({}),
  };
  const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual(
    'react-native-keychain',
  );
  const credentialsByService = new Map();
  return {
    ACCESSIBLE,
    STORAGE_TYPE,
    // Both platforms resolve false for a missing entry and reject for any other failure.
    getGenericPassword: jest.fn(
      async ({ service }) => credentialsByService.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
    async resetGenericPassword({ service }) {
      credentialsByService.delete(service);
      return true;
    },
  };
});

it('stores each key separately', async () => {
  await secureStorage.setItem('pin', 'hash');
  await secureStorage.setItem('session', 'token');

  expect(await secureStorage.getItem('pin')).toBe('hash');
});

it('returns null for a removed key', async () => {
  await secureStorage.setItem('pin', 'hash');

  await secureStorage.removeItem('pin');

  expect(await secureStorage.getItem('pin')).toBeNull();
});

it('binds entries to this device without a biometric prompt', async () => {
  await secureStorage.setItem('pin', 'hash');

  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith('pin', 'hash', {
    service: 'pin',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when an entry cannot be decrypted', async () => {
  Keychain.getGenericPassword.mockRejectedValueOnce(
    new Error('Decryption failed'),
  );

  await expect(secureStorage.getItem('pin')).rejects.toThrow(
    'Decryption failed',
  );
});

it('rejects when a write fails', async () => {
  Keychain.setGenericPassword.mockRejectedValueOnce(new Error('I/O error'));

  await expect(secureStorage.setItem('pin', 'hash')).rejects.toThrow(
    'I/O error',
  );
});
