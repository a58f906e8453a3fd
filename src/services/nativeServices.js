import AsyncStorage from '@react-native-async-storage/async-storage';
import { appReview } from './appReview';
import { createAudioPlayback } from './audioPlayback';
import { crashHandler } from './crashHandler';
import { createFileStorage } from './fileStorage';
import { locale } from './locale';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { secureStorage } from './secureStorage';
import { createSharing } from './sharing';
import { createTextToSpeech } from './textToSpeech';

export function createNativeServices() {
  return {
    appReview,
    audioPlayback: createAudioPlayback(),
    // No store is connected. docs/releasing.md describes the Billing interface.
    billing: null,
    crashHandler,
    fileStorage: createFileStorage(),
    keyValueStorage: AsyncStorage,
    locale,
    network: createNetwork(),
    notifications: createNotifications(),
    secureStorage,
    sharing: createSharing(),
    textToSpeech: createTextToSpeech(),
  };
}
