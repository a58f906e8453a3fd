import { describe, expect, it } from 'vitest';
import { getAgeBand } from '../../src/ai/ageBands.js';
import { buildCardText } from '../../src/ai/cardText.js';
import { buildCardOutput, buildQuizItem } from './fixtures.js';

function buildCard(overrides, age = 5) {
  return buildCardText(buildCardOutput(overrides), getAgeBand(age));
}

function buildQuiz(itemOverrides, length = 3) {
  return Array.from({ length }, () => buildQuizItem(itemOverrides));
}

function buildTerms(...terms) {
  return terms.map(term => ({ term, definition: 'A word.' }));
}

describe('limits', () => {
  it.each([
    [4, 60],
    [6, 60],
    [7, 120],
    [9, 120],
    [10, 200],
    [12, 200],
  ])('cuts the body for age %i to %i words', (age, expectedWordCount) => {
    const { body } = buildCard(
      { sentences: Array(150).fill('Owls hoot.') },
      age,
    );

    expect(body.split(' ')).toHaveLength(expectedWordCount);
  });

  it.each([
    ['title: too_small', { title: '  ' }],
    ['title: too_big', { title: 'a'.repeat(121) }],
    ['title: has an unprintable character', { title: 'Owls\0' }],
    ['body: has an unprintable character', { sentences: ['Owls \ud83e.'] }],
    ['body: too_small', { sentences: ['Owls hunt at'] }],
    ['terms: too_big', { terms: buildTerms(...'abcdefg') }],
    ['terms: has duplicates', { terms: buildTerms('owl', 'Owl') }],
    ['terms.0.term: has a URL', { terms: buildTerms('example.com') }],
    ['quiz: too_small', { quiz: buildQuiz({}, 2) }],
    ['quiz: too_big', { quiz: buildQuiz({}, 6) }],
    ['quiz.0.options: too_small', { quiz: buildQuiz({ options: ['a', 'b'] }) }],
    ['quiz.0.options: too_big', { quiz: buildQuiz({ options: [...'abcd'] }) }],
    [
      'quiz.0.options: has duplicates',
      { quiz: buildQuiz({ options: ['Red', ' red.', 'Blue'] }) },
    ],
    ['quiz.0.correctIndex: too_big', { quiz: buildQuiz({ correctIndex: 3 }) }],
    [
      'quiz.0.correctIndex: invalid_type',
      { quiz: buildQuiz({ correctIndex: 0.5 }) },
    ],
    ['imagePrompt: too_small', { imagePrompt: '' }],
  ])('rejects an output with %s', (expectedMessage, overrides) => {
    expect(() => buildCard(overrides)).toThrow(`invalid at ${expectedMessage}`);
  });
});

describe('plain text', () => {
  it.each([
    'See https://example.com/owls.',
    'See www.example.org.',
    'Schau auf beispiel.de nach.',
  ])('rejects the URL in "%s"', sentence => {
    expect(() => buildCard({ sentences: [sentence] })).toThrow(
      'body: has a URL',
    );
  });

  it.each([
    'Owls **hoot**.',
    'Owls *hoot*.',
    'Owls _hoot_.',
    'Owls `hoot`.',
    '# Owls hoot.',
    '- Owls hoot.',
    '[Owls](owls) hoot.',
    'Owls <b>hoot</b>.',
  ])('rejects the markup in "%s"', sentence => {
    expect(() => buildCard({ sentences: [sentence] })).toThrow(
      'body: has Markdown or HTML',
    );
  });

  it.each([
    '3 * 4 * 5 is 60.',
    '2*3*4 is 24.',
    '5 < 7 and 7 > 5.',
    'Owls hunt at ____.',
    'The # sign is a hash.',
    'T. rex was 12.3 metres long.',
  ])('accepts "%s"', sentence => {
    expect(buildCard({ sentences: [sentence] }).body).toBe(sentence);
  });

  it('normalizes white space and accents', () => {
    expect(buildCard({ title: ' El\n bu\u0301ho ' }).title).toBe('El búho');
  });
});

describe('shuffling', () => {
  // The chance that 600 shuffles miss one of 6 orders is below 1e-46.
  const quizItems = Array.from({ length: 200 }).flatMap(() => buildCard().quiz);

  it('produces every order of the options', () => {
    expect(new Set(quizItems.map(({ options }) => options.join())).size).toBe(
      6,
    );
  });

  it('keeps correctIndex on the correct option', () => {
    expect(
      new Set(
        quizItems.map(({ options, correctIndex }) => options[correctIndex]),
      ),
    ).toEqual(new Set(['At night']));
  });
});
