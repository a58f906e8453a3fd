import { encodeCardImage, parseAudio } from '../media/mediaEncoding.js';
import { catchRefusal } from './aiErrors.js';

/**
 * Resolves with { bytes, contentType }, or with null when the picture is refused
 * or flagged, which is final. A thrown error can be retried.
 */
export async function generateApprovedImage(
  aiClient,
  { imagePrompt, age, signal },
) {
  // Encoding comes first so that moderation sees the exact bytes that are served.
  const image = await catchRefusal(
    aiClient.generateImage({ imagePrompt, signal }).then(encodeCardImage),
    null,
  );
  if (!image) {
    return null;
  }
  const verdict = await aiClient.moderateImage({
    imageBytes: image.bytes,
    age,
    signal,
  });
  return verdict === 'allow' ? image : null;
}

/** Resolves and throws as generateApprovedImage does. */
export function generateCardSpeech(aiClient, { title, body, signal }) {
  // Without punctuation, a voice reads the title and the body as one sentence.
  const separator = /[.!?…]$/.test(title) ? ' ' : '. ';
  return catchRefusal(
    aiClient
      .generateSpeech({ text: title + separator + body, signal })
      .then(parseAudio),
    null,
  );
}
