import { AGE_BANDS, getAgeBand } from '../ai/ageBands.js';
import catalog from './catalog.json' with { type: 'json' };

export const CATALOG_QUESTIONS = catalog.topics.flatMap(
  topic => topic.questions,
);

// Upper case, because it also maps ß to SS.
function getMatchKey(text) {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}\s]/gu, '')
    .toUpperCase();
}

const QUESTIONS_BY_MATCH_KEY = new Map(
  CATALOG_QUESTIONS.flatMap(question =>
    Object.values(question.text).map(text => [getMatchKey(text), question]),
  ),
);

function createEntry(question, language, ageBand) {
  return {
    catalogId: question.id,
    language,
    ageBandId: ageBand.id,
    // Every family gets this card, so it is made from the catalog's own
    // wording, for the youngest age of the band.
    prompt: {
      question: question.text[language],
      age: ageBand.minAge,
      language,
    },
  };
}

/** Matches a question in any language, ignoring case, accents, punctuation and spaces. */
export function findCatalogQuestion(text) {
  return QUESTIONS_BY_MATCH_KEY.get(getMatchKey(text));
}

export function findCatalogEntry({ question, age, language }) {
  const catalogQuestion = findCatalogQuestion(question);
  return catalogQuestion
    ? createEntry(catalogQuestion, language, getAgeBand(age))
    : null;
}

export function listCatalogEntries() {
  return CATALOG_QUESTIONS.flatMap(question =>
    Object.keys(question.text).flatMap(language =>
      AGE_BANDS.map(ageBand => createEntry(question, language, ageBand)),
    ),
  );
}
