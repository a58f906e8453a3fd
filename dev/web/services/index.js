import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeBilling } from '../../billing/fakeBilling';
import { appReview } from './appReview';
import { createAudioPlayback } from './audioPlayback';
import { crashHandler } from './crashHandler';
import { createFileStorage } from './fileStorage';
import { locale } from './locale';
import { network } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createTextToSpeech } from './textToSpeech';

export async function createBrowserServices() {
  return {
    keyValueStorage: AsyncStorage,
    secureStorage,
    fileStorage: await createFileStorage(),
    audioPlayback: createAudioPlayback(),
    textToSpeech: createTextToSpeech(),
    notifications,
    network,
    locale,
    appReview,
    sharing,
    crashHandler,
    billing: createFakeBilling({ storage: AsyncStorage }),
  };
}
