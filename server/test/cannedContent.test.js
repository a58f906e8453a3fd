import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getCannedCard } from '../dev/ai/content/cannedCards.js';
import { renderScene } from '../dev/ai/content/scenes.js';
import { AGE_BANDS, getAgeBand } from '../src/ai/ageBands.js';
import { countWords } from '../src/ai/cardBody.js';
import { buildCardText } from '../src/ai/cardText.js';
import { CATALOG_QUESTIONS } from '../src/catalog/catalog.js';

const CATALOG_IDS = [...CATALOG_QUESTIONS.map(({ id }) => id), 'sample'];
const CARD_CASES = CATALOG_IDS.flatMap(catalogId =>
  ['en', 'de', 'es'].map(language => [catalogId, language]),
);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(CARD_CASES)('the %s card in %s', (catalogId, language) => {
  function getBodyForAge(age) {
    return buildCardText(getCannedCard(catalogId, language), getAgeBand(age))
      .body;
  }

  it('passes card validation with every sentence kept at age 12', () => {
    const { sentences } = getCannedCard(catalogId, language);

    expect(getBodyForAge(12)).toBe(sentences.join(' '));
  });

  it('has at least 45 words at age 4', () => {
    expect(countWords(getBodyForAge(4))).toBeGreaterThanOrEqual(45);
  });

  it('gives each age band a longer prefix than the previous band', () => {
    const wordCounts = AGE_BANDS.map(({ minAge }) =>
      countWords(getBodyForAge(minAge)),
    );

    expect(wordCounts[1]).toBeGreaterThan(wordCounts[0]);
    expect(wordCounts[2]).toBeGreaterThan(wordCounts[1]);
  });

  it('defines 3 terms', () => {
    expect(getCannedCard(catalogId, language).terms).toHaveLength(3);
  });

  it('uses every term in the shortest prefix', () => {
    const { terms } = getCannedCard(catalogId, language);
    const body = getBodyForAge(4).toLowerCase();

    const missingTerms = terms.filter(
      ({ term }) => !body.includes(term.toLowerCase()),
    );

    expect(missingTerms).toEqual([]);
  });

  it('has 3 or 4 distinct quiz prompts', () => {
    const { quiz } = getCannedCard(catalogId, language);

    expect(new Set(quiz.map(({ prompt }) => prompt)).size).toBeOneOf([3, 4]);
  });
});

describe('getCannedCard', () => {
  it('returns a distinct imagePrompt for each catalogId', () => {
    const imagePrompts = CATALOG_IDS.map(
      catalogId => getCannedCard(catalogId, 'en').imagePrompt,
    );

    expect(findDuplicates(imagePrompts)).toEqual([]);
  });

  it.each([
    ['en', 'It is not an answer to your question.'],
    ['de', 'Sie ist keine Antwort auf deine Frage.'],
    ['es', 'No es la respuesta a tu pregunta.'],
  ])('states in %s that the sample is not an answer', (language, expected) => {
    expect(getCannedCard('sample', language).sentences[1]).toBe(expected);
  });

  it('throws for an unsupported language', () => {
    expect(() => getCannedCard('rain', 'fr')).toThrow(
      'No canned card for catalogId "rain" in language "fr"',
    );
  });
});

describe('renderScene', () => {
  it.each(CATALOG_IDS)('renders %s as a 1024x1024 PNG', async catalogId => {
    const metadata = await sharp(await renderScene(catalogId)).metadata();

    expect(metadata).toMatchObject({
      format: 'png',
      width: 1024,
      height: 1024,
    });
  });

  it('renders a distinct image for each catalogId', async () => {
    const images = await Promise.all(CATALOG_IDS.map(renderScene));

    const hashes = images.map(image =>
      createHash('sha256').update(image).digest('hex'),
    );

    expect(findDuplicates(hashes)).toEqual([]);
  });

  it('rejects an unknown catalogId', async () => {
    await expect(renderScene('unknown')).rejects.toThrow(
      'No scene for catalogId "unknown"',
    );
  });
});
