import { parentPort, workerData } from 'node:worker_threads';
import createEspeak from 'espeak-ng';
import { createMp3Encoder } from 'wasm-media-encoders';

const WAV_HEADER_BYTE_COUNT = 44;
const WAV_SAMPLE_RATE_OFFSET = 24;
const WORDS_PER_MINUTE = 150;

async function synthesizeWav(text, language) {
  // Passing text in a file keeps it from being parsed as command-line options.
  const espeak = await createEspeak({
    preRun: [({ FS }) => FS.writeFile('input.txt', text)],
    arguments:
      `-b 1 -v ${language} -s ${WORDS_PER_MINUTE} -f input.txt -w output.wav`.split(
        ' ',
      ),
  });
  return Buffer.from(espeak.FS.readFile('output.wav'));
}

async function encodeMp3(wavBytes) {
  const pcmBytes = wavBytes.subarray(WAV_HEADER_BYTE_COUNT);
  const samples = new Float32Array(pcmBytes.length / 2).map(
    (_, index) => pcmBytes.readInt16LE(index * 2) / 2 ** 15,
  );
  const encoder = await createMp3Encoder();
  encoder.configure({
    sampleRate: wavBytes.readUInt32LE(WAV_SAMPLE_RATE_OFFSET),
    channels: 1,
    bitrate: 48,
  });
  // The encoder reuses its output buffer, so the frames are copied.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

const wavBytes = await synthesizeWav(workerData.text, workerData.language);
parentPort.postMessage(
  workerData.format === 'wav' ? wavBytes : await encodeMp3(wavBytes),
);
