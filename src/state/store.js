import { configureStore } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { persistReducer, persistStore } from 'redux-persist';
import { createApi } from '../api/endpoints';
import { createHttpClient } from '../api/httpClient';
import { STORAGE_VERSION } from '../storage/migrations';
import { readSettings, SETTINGS_KEY } from '../storage/settings';
import { selectUserId } from './account/accountSlice';
import { selectSessionToken, sessionExpired } from './account/sessionSlice';
import { settingsWriteFailed } from './device/deviceSlice';
import { loadDeviceData } from './device/launchThunks';
import { createAppListeners } from './listeners';
import { selectHasConsent } from './profile/profileSlice';
import { PERSISTED_SLICE_NAMES, rootReducer } from './rootReducer';

/** Resolves with a store that holds all device data. Rejects on a read error. */
export async function openStore({ services, apiBaseUrl }) {
  // redux-persist overwrites stored state after a failed or slow read, so the
  // read finishes before there is a store that could write.
  const settings = await readSettings(services.keyValueStorage);

  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    fileStorage: services.fileStorage,
    hasConsent: () => selectHasConsent(store.getState()),
    getUserId: () => selectUserId(store.getState()),
    getSessionToken: () => selectSessionToken(store.getState()),
    onSessionExpired: () => store.dispatch(sessionExpired()),
  });
  const extraArgument = {
    ...services,
    api: createApi(httpClient),
    flushSettings: () => persistor.flush(),
    enqueueRecordWrite: pLimit(1),
    enqueueReminderUpdate: pLimit(1),
    enqueueColoringTask: pLimit(1),
    enqueueSync: pLimit(1),
    enqueueMediaBacklog: pLimit(1),
  };
  const persistConfig = {
    key: SETTINGS_KEY,
    version: STORAGE_VERSION,
    storage: services.keyValueStorage,
    whitelist: PERSISTED_SLICE_NAMES,
    timeout: 0,
    getStoredState: async () => settings,
    writeFailHandler: () => store.dispatch(settingsWriteFailed()),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks traverse every card on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAppListeners().middleware),
  });

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  await store.dispatch(loadDeviceData());
  return store;
}
