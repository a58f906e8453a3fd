import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';

const MAX_IMAGE_SIDE = 1024;
const MAX_INPUT_PIXEL_COUNT = 4096 * 4096;

// Images are untrusted input, and sharp would also render SVG.
const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];

// No image is processed twice, so the cache would only hold memory.
sharp.cache(false);

/** Returns a JPEG without metadata. Throws unless bytes is a complete JPEG, PNG or WebP. */
export async function encodeCardImage(bytes) {
  const image = sharp(bytes, { limitInputPixels: MAX_INPUT_PIXEL_COUNT });
  const { format } = await image.metadata();
  if (!IMAGE_FORMATS.includes(format)) {
    throw new Error(`Image format is ${format}; expected JPEG, PNG or WebP`);
  }
  const jpegBytes = await image
    .autoOrient()
    .resize(MAX_IMAGE_SIDE, MAX_IMAGE_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: '#ffffff' })
    // Chroma subsampling blurs the color edges that the app traces as line art.
    .jpeg({ quality: 85, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return { bytes: jpegBytes, contentType: 'image/jpeg' };
}

function getAudioContentType({ container, codec }) {
  if (container === 'WAVE') {
    return 'audio/wav';
  }
  if (container === 'MPEG' && codec?.endsWith('Layer 3')) {
    return 'audio/mpeg';
  }
  throw new Error(`Audio container is ${container}; expected MP3 or WAV`);
}

/** Throws unless bytes is an MP3 or WAV file with at least one sample. */
export async function parseAudio(bytes) {
  const { format } = await parseBuffer(bytes, undefined, {
    duration: true,
    skipCovers: true,
  });
  const contentType = getAudioContentType(format);
  if (!format.duration) {
    throw new Error('Audio has no samples');
  }
  return { bytes, contentType };
}
