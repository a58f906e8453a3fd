import { ApiError } from '../errors.js';
import { encodeCardImage, parseAudio } from './mediaEncoding.js';

async function decodeUpload(base64, { kind, parseBytes, errorMessage }) {
  if (base64 === undefined) {
    return null;
  }
  try {
    return { kind, ...(await parseBytes(Buffer.from(base64, 'base64'))) };
  } catch (error) {
    throw new ApiError('invalid_media', {
      message: errorMessage,
      cause: error,
    });
  }
}

/** Returns { kind, bytes, contentType }, or null if the field is absent. */
export function decodeUploadedImage(imageBase64) {
  return decodeUpload(imageBase64, {
    kind: 'image',
    parseBytes: encodeCardImage,
    errorMessage:
      'imageBase64 is not a complete JPEG, PNG or WebP within the pixel limit',
  });
}

/** Returns { kind, bytes, contentType }, or null if the field is absent. */
export function decodeUploadedAudio(audioBase64) {
  return decodeUpload(audioBase64, {
    kind: 'audio',
    parseBytes: parseAudio,
    errorMessage: 'audioBase64 is not an MP3 or WAV file with samples',
  });
}
