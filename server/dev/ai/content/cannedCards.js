import { createRequire } from 'node:module';

// require caches each JSON file, so a lookup does not read the disk again.
const require = createRequire(import.meta.url);

export function getCannedCard(catalogId, language) {
  const card = require(`./cards/${catalogId}.json`);
  if (!card[language]) {
    throw new Error(
      `No canned card for catalogId "${catalogId}" in language "${language}"`,
    );
  }
  return { ...card[language], imagePrompt: card.imagePrompt };
}
