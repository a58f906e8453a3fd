import { getQuestionLengthErrorCode, parseQuestionText } from './questionText';

const PROFILE = { childName: 'Al', language: 'en' };

it.each([
  ['  why   is\nit\tdark ', 'why is it dark'],
  ['que\u0301 es', 'qué es'],
  ['a\u0000b', 'a b'],
  ['a\ud83eb', 'a b'],
  ['👩‍🚀?', '👩‍🚀?'],
])('normalizes %j', (typedText, expected) => {
  expect(parseQuestionText(typedText, PROFILE).text).toBe(expected);
});

it('counts an emoji as one character, as the server does', () => {
  expect(parseQuestionText('🦊🦊', PROFILE).characterCount).toBe(2);
});

it('counts the redacted text when it is longer', () => {
  expect(parseQuestionText('Al?', PROFILE).characterCount).toBe(10);
});

it.each([
  [0, 'question_empty'],
  [1, null],
  [200, null],
  [201, 'question_too_long'],
])('gives %i characters the error code %s', (characterCount, expected) => {
  expect(getQuestionLengthErrorCode(characterCount)).toBe(expected);
});
