import { MAX_QUESTION_LENGTH } from '../../config/limits';
import { countCodePoints, normalizeText } from '../../utils/text';
import { redactQuestionText } from '../questions/questionRedaction';

export function parseQuestionText(typedText, { childName, language }) {
  const text = normalizeText(typedText);
  const redactedText = redactQuestionText(text, childName, language);
  // The server counts redactedText, which can be the longer of the two.
  const characterCount = Math.max(
    countCodePoints(text),
    countCodePoints(redactedText),
  );
  return { text, redactedText, characterCount };
}

export function getQuestionLengthErrorCode(characterCount) {
  if (characterCount === 0) {
    return 'question_empty';
  }
  return characterCount > MAX_QUESTION_LENGTH ? 'question_too_long' : null;
}
