import { SECURE_STORAGE_KEY_PREFIX } from './storageKeys';

export const secureStorage = {
  async getItem(key) {
    return localStorage.getItem(SECURE_STORAGE_KEY_PREFIX + key);
  },

  async setItem(key, value) {
    localStorage.setItem(SECURE_STORAGE_KEY_PREFIX + key, value);
  },

  async removeItem(key) {
    localStorage.removeItem(SECURE_STORAGE_KEY_PREFIX + key);
  },
};
