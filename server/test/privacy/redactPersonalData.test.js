import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATALOG_QUESTIONS } from '../../src/catalog/catalog.js';
import { redactPersonalData } from '../../src/privacy/redactPersonalData.js';

// The files hold model-labelled questions with invented details, one a line.
// Braces enclose the text that must be redacted.
function readQuestions(fileName) {
  return readFileSync(new URL(fileName, import.meta.url), 'utf8')
    .trim()
    .split(/\r?\n/);
}

const personalCases = readQuestions('personalQuestions.txt').map(line => [
  line.replace(/[{}]/g, ''),
  line.replace(/\{.*?\}/g, '[…]'),
]);

function listChangedTexts(texts) {
  return texts.filter(text => redactPersonalData(text) !== text);
}

it.each(personalCases)('redacts "%s"', (question, expectedText) => {
  expect(redactPersonalData(question)).toBe(expectedText);
});

it.each(readQuestions('ordinaryQuestions.txt'))('keeps "%s"', question => {
  expect(redactPersonalData(question)).toBe(question);
});

it('keeps every catalog question', () => {
  expect(
    listChangedTexts(
      CATALOG_QUESTIONS.flatMap(({ text }) => Object.values(text)),
    ),
  ).toEqual([]);
});

it('keeps text that is already redacted', () => {
  expect(
    listChangedTexts(personalCases.map(([, redactedText]) => redactedText)),
  ).toEqual([]);
});

it('redacts across repeated white space and decomposed accents', () => {
  expect(redactPersonalData('mi  direccio\u0301n\nes Ejemplo 8')).toBe(
    'mi dirección es […]',
  );
});

it('redacts at the correct index after any Unicode text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), prefix => {
      expect(
        redactPersonalData(`İ ﬁ ${prefix} so kim@example.com why`),
      ).toMatch(/ so \[…\] why$/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
