import { randomUUID } from 'node:crypto';

/** Splits approved text into the content that a card stores and the media still to generate. */
export function createCardDraft(
  { title, body, terms, quiz, imagePrompt },
  age,
) {
  const image = {
    id: randomUUID(),
    kind: 'image',
    generationInput: { imagePrompt, age },
  };
  const audio = {
    id: randomUUID(),
    kind: 'audio',
    generationInput: { title, body },
  };
  return {
    content: {
      cardText: { title, body, terms, quiz },
      imageMediaId: image.id,
      audioMediaId: audio.id,
    },
    pendingMedia: [image, audio],
  };
}
