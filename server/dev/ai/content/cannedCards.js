import { readFileSync } from 'node:fs';

export function getCannedCard(catalogId, language) {
  const fileUrl = new URL(`./cards/${catalogId}.json`, import.meta.url);
  const card = JSON.parse(readFileSync(fileUrl, 'utf8'));
  if (!card[language]) {
    throw new Error(
      `No canned card for catalogId "${catalogId}" in language "${language}"`,
    );
  }
  return { ...card[language], imagePrompt: card.imagePrompt };
}
