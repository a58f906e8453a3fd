import { describe, expect, it } from 'vitest';
import { generateAnswer } from '../../src/ai/answerPipeline.js';
import { FAILURE_OUTCOMES, setUpFakeAi } from './fakeAiSetup.js';
import { SKY_QUESTION } from './fixtures.js';

const { fakeAiService, aiClient, getRequestedStages, simulateTimeout } =
  await setUpFakeAi();

function askQuestion(signal) {
  return generateAnswer(aiClient, { ...SKY_QUESTION, signal });
}

it('moderates before and after generating', async () => {
  await askQuestion();

  expect(getRequestedStages()).toEqual([
    'question_moderation',
    'card_text',
    'text_moderation',
  ]);
});

it('moderates exactly the text that it releases', async () => {
  const { cardText } = await askQuestion();

  const { messages } = fakeAiService.requests.at(-1).body;
  expect(Object.keys(cardText)).toEqual([
    'title',
    'body',
    'terms',
    'quiz',
    'imagePrompt',
  ]);
  expect(JSON.parse(messages[1].content).card).toEqual(cardText);
});

describe.each(['unsafe', 'unclear', 'needs_support'])(
  'question verdict %s',
  verdict => {
    it('is the rejection reason', async () => {
      fakeAiService.setQuestionVerdict(verdict);

      expect(await askQuestion()).toEqual({
        status: 'rejected',
        reason: verdict,
      });
    });

    it('generates nothing', async () => {
      fakeAiService.setQuestionVerdict(verdict);

      await askQuestion();

      expect(getRequestedStages()).toEqual(['question_moderation']);
    });
  },
);

it('generates nothing while the question verdict is pending', async () => {
  await expect(
    askQuestion(simulateTimeout('question_moderation')),
  ).rejects.toThrow();

  expect(getRequestedStages()).toEqual(['question_moderation']);
});

describe.each(['question_moderation', 'card_text', 'text_moderation'])(
  '%s',
  stage => {
    it.each(['reject', 'refuse'])(
      'releases nothing on outcome %s',
      async outcome => {
        fakeAiService.setStageBehavior(stage, { outcome });

        expect(await askQuestion()).toEqual({
          status: 'rejected',
          reason: 'unsafe',
        });
      },
    );

    it.each(FAILURE_OUTCOMES)('throws on outcome %s', async outcome => {
      fakeAiService.setStageBehavior(stage, { outcome });

      await expect(askQuestion()).rejects.toThrow(stage);
    });

    it('throws the reason of a timeout', async () => {
      await expect(askQuestion(simulateTimeout(stage))).rejects.toMatchObject({
        name: 'TimeoutError',
      });
    });
  },
);

it.each([...FAILURE_OUTCOMES, 'rate_limit'])(
  'recovers from one card_text outcome %s',
  async outcome => {
    fakeAiService.setStageBehavior('card_text', { outcome, requestCount: 1 });

    expect(await askQuestion()).toMatchObject({ status: 'ok' });
  },
);

it('closes the pending request when aborted', async () => {
  await expect(askQuestion(simulateTimeout('card_text'))).rejects.toThrow();

  await expect
    .poll(() => fakeAiService.requests.map(({ isAborted }) => isAborted))
    .toEqual([false, true]);
});
