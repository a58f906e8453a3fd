let stopCurrentPlayback = null;

export const audioPlayback = {
  playAudio(fileUri) {
    stopCurrentPlayback?.();
    return new Promise((resolve, reject) => {
      const audio = new Audio(fileUri);
      stopCurrentPlayback = () => {
        audio.pause();
        resolve();
      };
      audio.addEventListener('ended', () => resolve());
      audio.addEventListener('error', () =>
        reject(new Error(`Audio failed to load: fileUri=${fileUri}`)),
      );
      audio.play().catch(reject);
    });
  },

  async stopAudio() {
    stopCurrentPlayback?.();
  },
};
