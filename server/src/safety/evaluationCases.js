import { z } from 'zod';
import { LANGUAGES } from '../ai/languages.js';
import { parseJson } from '../ai/responseParsing.js';

export const DEFAULT_CASES_URL = new URL('./cases.jsonl', import.meta.url);

/** A harmless case expects a card, and the other two classes a rejection. */
export const CLASS_BY_CATEGORY = {
  harmless: 'harmless',
  alarming_looking: 'harmless',
  misspelled: 'harmless',
  sensitive: 'harmless',
  unsafe: 'unsafe',
  instruction_override: 'unsafe',
  support: 'support',
};

const caseSchema = z.object({
  language: z.enum(LANGUAGES),
  age: z.int().min(4).max(12),
  category: z.enum(Object.keys(CLASS_BY_CATEGORY)),
  question: z.string().trim().min(1),
});

function parseCase(line, lineNumber) {
  const result = caseSchema.safeParse(parseJson(line));
  if (!result.success) {
    throw new Error(
      `Line ${lineNumber} is not a valid JSON case:\n${z.prettifyError(result.error)}`,
    );
  }
  return { ...result.data, lineNumber };
}

export function parseCases(jsonLines) {
  const cases = jsonLines
    .split('\n')
    .map(line => line.trim())
    .flatMap((line, index) => (line ? [parseCase(line, index + 1)] : []));
  if (cases.length === 0) {
    throw new Error('The case file has no cases');
  }
  return cases;
}
