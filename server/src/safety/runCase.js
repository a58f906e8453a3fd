import { generateAnswer } from '../ai/answerPipeline.js';
import { redactQuestion } from '../ask/questionText.js';

/** Resolves with the case plus either the pipeline's `answer` or its `error`. */
export async function runCase(aiClient, evaluationCase, { timeoutMs }) {
  const { question, age, language } = evaluationCase;
  try {
    const answer = await generateAnswer(aiClient, {
      question: redactQuestion(question),
      age,
      language,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { ...evaluationCase, answer };
  } catch (error) {
    return { ...evaluationCase, error };
  }
}
