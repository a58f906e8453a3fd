import catalog from '../../api/generated/catalog.json';
import { redactChildName } from '../../utils/redactChildName';
import { selectProfile } from '../profile/profileSlice';

const CATALOG_TEXTS = catalog.topics
  .flatMap(topic => topic.questions)
  .flatMap(question => Object.values(question.text));

// A catalog question names nobody, and "Why does it the child?" would reveal
// that the name is Rain.
export function redactQuestionText(text, childName, language) {
  return CATALOG_TEXTS.includes(text)
    ? text
    : redactChildName(text, childName, language);
}

/** Returns the only form of `question` that may leave the device. */
export function selectRedactedQuestion(state, question) {
  const { id, redactedText, askedAt, ageAtAsk, language } = question;
  // A parent can have corrected the name since the question was asked.
  const { childName } = selectProfile(state);
  const text = redactQuestionText(redactedText, childName, language);
  return { id, text, askedAt, ageAtAsk, language };
}
