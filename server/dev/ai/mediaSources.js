import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';
import { findSceneId, findSpeechLanguage } from './cannedOutputs.js';
import { renderScene } from './content/scenes.js';

// An MPEG-1 Layer III frame (32 kbit/s, 48 kHz, mono) with no data is silence.
const SILENT_MP3_FRAME = Buffer.concat([Buffer.from('fffb14c0', 'hex')], 96);
const SILENT_FRAME_COUNT = 42;

async function createMinimalMediaSource() {
  const imageBytes = await sharp({
    create: { width: 64, height: 64, channels: 3, background: '#FFC93C' },
  })
    .png()
    .toBuffer();
  const speechBytes = Buffer.concat(
    Array(SILENT_FRAME_COUNT).fill(SILENT_MP3_FRAME),
  );
  return { getImage: () => imageBytes, getSpeech: () => speechBytes };
}

function memoizeByArguments(computeValue) {
  const values = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!values.has(key)) {
      values.set(key, computeValue(...args));
    }
    return values.get(key);
  };
}

// Synthesis is seconds of blocking CPU, and the API shares this event loop.
async function synthesizeSpeech(text, format) {
  const worker = new Worker(new URL('./speechWorker.js', import.meta.url), {
    workerData: { text, format, language: findSpeechLanguage(text) },
  });
  const [bytes] = await once(worker, 'message');
  return Buffer.from(bytes);
}

function createRealisticMediaSource() {
  return {
    getImage: memoizeByArguments(prompt => renderScene(findSceneId(prompt))),
    getSpeech: memoizeByArguments(synthesizeSpeech),
  };
}

export const MEDIA_SOURCE_FACTORIES = {
  minimal: createMinimalMediaSource,
  realistic: createRealisticMediaSource,
};
