import { catchRefusal } from './aiErrors.js';

/**
 * Resolves with { status: 'ok', cardText } only when both moderation stages
 * allow, and otherwise with { status: 'rejected', reason }. Any failure throws.
 * question must already be redacted.
 */
export async function generateAnswer(
  aiClient,
  { question, age, language, signal },
) {
  const context = { age, language, signal };

  const questionVerdict = await aiClient.moderateQuestion({
    question,
    ...context,
  });
  if (questionVerdict !== 'allow') {
    return { status: 'rejected', reason: questionVerdict };
  }

  const cardText = await catchRefusal(
    aiClient.generateCardText({ question, ...context }),
    null,
  );
  if (!cardText) {
    return { status: 'rejected', reason: 'unsafe' };
  }

  const textVerdict = await aiClient.moderateCardText({ cardText, ...context });
  if (textVerdict !== 'allow') {
    return { status: 'rejected', reason: 'unsafe' };
  }
  return { status: 'ok', cardText };
}
