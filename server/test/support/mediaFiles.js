import sharp from 'sharp';

export function createImage(width = 32, height = width) {
  return sharp({
    create: { width, height, channels: 3, background: '#028bd3' },
  });
}

/** Returns 8 kHz, 8-bit mono silence. */
export function createWav(sampleCount = 800) {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + sampleCount, 4);
  header.write('WAVEfmt ', 8);
  header.write('1000000001000100401f0000401f000001000800', 16, 'hex');
  header.write('data', 36);
  header.writeUInt32LE(sampleCount, 40);
  return Buffer.concat([header, Buffer.alloc(sampleCount, 128)]);
}

export const PNG_BYTES = await createImage().png().toBuffer();

export const UPLOAD_MEDIA = {
  imageBase64: PNG_BYTES.toString('base64'),
  audioBase64: createWav().toString('base64'),
};
