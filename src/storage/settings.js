import { getStoredState } from 'redux-persist';
import { migrateValue } from './migrations';

export const SETTINGS_KEY = 'settings';

/** Returns the slices that redux-persist stored, or undefined on first launch. */
export async function readSettings(keyValueStorage) {
  const settings = await getStoredState({
    key: SETTINGS_KEY,
    storage: keyValueStorage,
  });
  if (!settings) {
    return undefined;
  }
  const { version } = settings._persist;
  return migrateValue({ kind: 'settings', version, value: settings });
}
