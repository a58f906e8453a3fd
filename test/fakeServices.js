import { createFakeCrashHandler } from './fakes/crashHandler';
import { createFakeFileStorage } from './fakes/fileStorage';
import { createFakeKeyValueStorage } from './fakes/keyValueStorage';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifications } from './fakes/notifications';
import {
  createFakeAudioPlayback,
  createFakeTextToSpeech,
} from './fakes/playback';

function createFakeSecureStorage() {
  const { getItem, setItem, removeItem } = createFakeKeyValueStorage();
  return { getItem, setItem, removeItem };
}

/**
 * Returns the services of one empty device. Every function of the services
 * interface is a jest.fn, so a test can inspect its calls or inject a failure.
 */
export function createFakeServices() {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    fileStorage: createFakeFileStorage(),
    audioPlayback: createFakeAudioPlayback(),
    textToSpeech: createFakeTextToSpeech(),
    notifications: createFakeNotifications(),
    network: createFakeNetwork(),
    locale: {
      getLanguageCodes: jest.fn(() => ['en']),
      getRegionCode: jest.fn(() => 'GB'),
    },
    appReview: { requestReview: jest.fn(async () => {}) },
    sharing: { shareTextFile: jest.fn(async () => {}) },
    crashHandler: createFakeCrashHandler(),
    billing: null,
  };
}
