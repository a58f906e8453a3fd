import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { encodeCardImage, parseAudio } from '../src/media/mediaEncoding.js';
import { createImage, createWav, PNG_BYTES } from './support/mediaFiles.js';

async function getEncodedMetadata(image) {
  const { bytes } = await encodeCardImage(await image.toBuffer());
  return sharp(bytes).metadata();
}

describe('encodeCardImage', () => {
  it('writes a JPEG without chroma subsampling', async () => {
    expect(await getEncodedMetadata(createImage().webp())).toMatchObject({
      format: 'jpeg',
      chromaSubsampling: '4:4:4',
    });
  });

  it('fits a large image inside 1024 by 1024', async () => {
    expect(
      await getEncodedMetadata(createImage(2048, 1024).png()),
    ).toMatchObject({
      width: 1024,
      height: 512,
    });
  });

  it('strips EXIF data', async () => {
    const image = createImage()
      .withExif({ IFD0: { Artist: 'Mia' } })
      .jpeg();

    expect(await getEncodedMetadata(image)).not.toHaveProperty('exif');
  });

  it('makes transparent pixels white', async () => {
    const { bytes } = await encodeCardImage(
      await createImage(1).ensureAlpha(0).png().toBuffer(),
    );

    expect([...(await sharp(bytes).raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it('rejects an image over the pixel limit', async () => {
    const bytes = await createImage(4097).jpeg().toBuffer();

    await expect(encodeCardImage(bytes)).rejects.toThrow('pixel limit');
  });

  it('rejects SVG', async () => {
    const bytes = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    );

    await expect(encodeCardImage(bytes)).rejects.toThrow('Image format is svg');
  });

  it('rejects a truncated image', async () => {
    await expect(encodeCardImage(PNG_BYTES.subarray(0, -30))).rejects.toThrow(
      /png/i,
    );
  });
});

describe('parseAudio', () => {
  it('identifies WAV', async () => {
    expect(await parseAudio(createWav())).toHaveProperty(
      'contentType',
      'audio/wav',
    );
  });

  it('rejects a WAV header without samples', async () => {
    await expect(parseAudio(createWav(0))).rejects.toThrow(
      'Audio has no samples',
    );
  });

  it('rejects HTML', async () => {
    await expect(parseAudio(Buffer.from('<html></html>'))).rejects.toThrow(
      'audio format',
    );
  });
});
