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
  const generatedBytes = await catchRefusal(
    aiClient.generateImage({ imagePrompt, signal }),
    null,
  );
  if (!generatedBytes) {
    return null;
  }
  // Encoding comes first so that moderation sees the bytes that are served.
  const image = await encodeCardImage(generatedBytes);
  const verdict = await aiClient.moderateImage({
    imageBytes: image.bytes,
    age,
    signal,
  });
  return verdict === 'allow' ? image : null;
}

/** Resolves and throws as generateApprovedImage does. */
export async function generateCardSpeech(aiClient, { title, body, signal }) {
  // Without punctuation, a voice reads the title and the body as one sentence.
  const separator = /[.!?…]$/.test(title) ? ' ' : '. ';
  const speechBytes = await catchRefusal(
    aiClient.generateSpeech({ text: title + separator + body, signal }),
    null,
  );
  return speechBytes && parseAudio(speechBytes);
}
