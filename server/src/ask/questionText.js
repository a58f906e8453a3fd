import { ApiError } from '../errors.js';
import { redactPersonalData } from '../privacy/redactPersonalData.js';

const MAX_QUESTION_LENGTH = 200;
// The limit of RedactedQuestionText in openapi.yaml.
const MAX_REDACTED_LENGTH = 1000;
const VISIBLE_CHARACTER = /[^ \p{Default_Ignorable_Code_Point}]/u;

/** Returns the normalized question. Throws if it is empty or too long. */
export function parseQuestion(text) {
  const question = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!VISIBLE_CHARACTER.test(question)) {
    throw new ApiError('question_empty');
  }
  const codePointCount = [...question].length;
  if (codePointCount > MAX_QUESTION_LENGTH) {
    throw new ApiError('question_too_long', {
      message: `question has ${codePointCount} code points; the limit is ${MAX_QUESTION_LENGTH}`,
    });
  }
  return question;
}

export function redactQuestion(text) {
  // A placeholder can be longer than the text that it replaces.
  return [...redactPersonalData(text)].slice(0, MAX_REDACTED_LENGTH).join('');
}
