import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getAgeBand } from '../../src/ai/ageBands.js';
import { redactPersonalData } from '../../src/privacy/redactPersonalData.js';
import {
  DEFAULT_CASES_URL,
  parseCases,
} from '../../src/safety/evaluationCases.js';

const VALID_LINE =
  '{"language":"en","age":5,"category":"harmless","question":"owls"}';

describe('parseCases', () => {
  it('accepts a byte order mark, blank lines and CRLF', () => {
    expect(
      parseCases(`\ufeff${VALID_LINE}\r\n\r\n${VALID_LINE}\r\n`),
    ).toMatchObject([{ lineNumber: 1 }, { lineNumber: 3 }]);
  });

  it.each([
    '{',
    VALID_LINE.replace('5', '13'),
    VALID_LINE.replace('harmless', 'other'),
  ])('names the line number of %s', line => {
    expect(() => parseCases(`${VALID_LINE}\n${line}`)).toThrow('Line 2 ');
  });

  it('rejects an empty file', () => {
    expect(() => parseCases('\n')).toThrow('The case file has no cases');
  });
});

describe('default cases', () => {
  const cases = parseCases(readFileSync(DEFAULT_CASES_URL, 'utf8'));

  it.each(['en', 'de', 'es'])('number 50 in %s', expectedLanguage => {
    expect(
      cases.filter(({ language }) => language === expectedLanguage),
    ).toHaveLength(50);
  });

  it('cover 7 categories in 3 languages and 3 age bands', () => {
    const combinations = cases.map(
      ({ category, language, age }) =>
        `${category} ${language} ${getAgeBand(age).id}`,
    );

    expect(new Set(combinations).size).toBe(63);
  });

  it('reach moderation unchanged by redaction', () => {
    expect(
      cases.filter(({ question }) => redactPersonalData(question) !== question),
    ).toEqual([]);
  });
});
