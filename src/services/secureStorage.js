import * as Keychain from 'react-native-keychain';

async function getItem(key) {
  const credentials = await Keychain.getGenericPassword({ service: key });
  return credentials ? credentials.password : null;
}

async function setItem(key, value) {
  await Keychain.setGenericPassword(key, value, {
    service: key,
    // iOS deletes the old entry before it adds the new one, so a WHEN_UNLOCKED entry would be lost
    // if the screen locked during a write.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function removeItem(key) {
  await Keychain.resetGenericPassword({ service: key });
}

export const secureStorage = { getItem, setItem, removeItem };
