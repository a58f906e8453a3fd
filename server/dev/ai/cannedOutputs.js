import { AGE_BANDS } from '../../src/ai/ageBands.js';
import { fitSentences } from '../../src/ai/cardBody.js';
import { LANGUAGES } from '../../src/ai/languages.js';
import {
  CATALOG_QUESTIONS,
  findCatalogQuestion,
} from '../../src/catalog/catalog.js';
import { getCannedCard } from './content/cannedCards.js';

const SAMPLE_ID = 'sample';
const CARD_IDS = [SAMPLE_ID, ...CATALOG_QUESTIONS.map(({ id }) => id)];

export function buildCardTextOutput({ question, language, ageBand }) {
  const card = getCannedCard(
    findCatalogQuestion(question)?.id ?? SAMPLE_ID,
    language,
  );
  const { maxWordCount } = AGE_BANDS.find(({ id }) => id === ageBand);
  return { ...card, sentences: fitSentences(card.sentences, maxWordCount) };
}

export function findSceneId(prompt) {
  return (
    CARD_IDS.find(id => prompt.includes(getCannedCard(id, 'en').imagePrompt)) ??
    SAMPLE_ID
  );
}

// A speech request has no language field, so the text identifies its card.
export function findSpeechLanguage(text) {
  for (const id of CARD_IDS) {
    for (const language of LANGUAGES) {
      if (text.includes(getCannedCard(id, language).sentences[0])) {
        return language;
      }
    }
  }
  return 'en';
}
