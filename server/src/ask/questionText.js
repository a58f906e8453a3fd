import { ApiError } from '../errors.js';
import { redactPersonalData } from '../privacy/redactPersonalData.js';

const MAX_QUESTION_LENGTH = 200;
// The limit of RedactedQuestionText in openapi.yaml.
const MAX_REDACTED_LENGTH = 1000;
const VISIBLE_CHARACTER = /[^ \p{Default_Ignorable_Code_Point}]/u;

function normalizeQuestion(text) {
  const question = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (!VISIBLE_CHARACTER.test(question)) {
    throw new ApiError('question_empty');
  }
  return question;
}

export function assertQuestionLength(text) {
  const codePointCount = [...normalizeQuestion(text)].length;
  if (codePointCount > MAX_QUESTION_LENGTH) {
    throw new ApiError('question_too_long', {
      message: `question has ${codePointCount} code points; the limit is ${MAX_QUESTION_LENGTH}`,
    });
  }
}

/** Returns the only form of a question that is stored or sent to an AI service. Throws if it is blank. */
export function redactQuestion(text) {
  const redactedText = redactPersonalData(normalizeQuestion(text));
  // Normalization and placeholders can lengthen the text.
  return [...redactedText].slice(0, MAX_REDACTED_LENGTH).join('');
}
