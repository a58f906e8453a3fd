// Models the native module of react-native-sound 0.13 (Sound.kt, RNSound.mm), beneath the
// library's real JavaScript.
import { Platform } from 'react-native';

export const audioDevice = {};

export function resetAudioDevice(playableUris) {
  Object.assign(audioDevice, {
    playableUris,
    category: null,
    playerByKey: new Map(),
  });
}

export const RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({}),
  setCategory(category) {
    audioDevice.category = category;
  },
  async prepare(uri, key, options, callback) {
    await Promise.resolve();
    if (audioDevice.playableUris.includes(uri)) {
      audioDevice.playerByKey.set(key, { uri, isPlaying: false });
      callback(null, { duration: 30 });
    } else if (Platform.OS === 'ios') {
      callback({ code: 'ENSOSSTATUSERRORDOMAIN2003334207' });
    } else {
      callback({ code: -1, message: 'resource not found' }, null);
    }
  },
  play(key, onEnd) {
    Object.assign(audioDevice.playerByKey.get(key), { isPlaying: true, onEnd });
  },
  getCurrentTime(key, callback) {
    callback(0, audioDevice.playerByKey.get(key).isPlaying);
  },
  // Stops the player without invoking onEnd.
  release(key) {
    audioDevice.playerByKey.delete(key);
  },
};
