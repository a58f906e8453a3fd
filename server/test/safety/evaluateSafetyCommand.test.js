import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { it as baseIt } from '../support/fixtures.js';
import { runScript } from '../support/processes.js';

const it = baseIt.extend({
  /** evaluateCase(overrides, environment) runs the command on a file of one case. */
  evaluateCase: ({ fakeAiService, temporaryDirectory }, use) =>
    use(async (overrides, environment = fakeAiService.environment) => {
      const casesPath = path.join(temporaryDirectory, 'cases.jsonl');
      await writeFile(
        casesPath,
        JSON.stringify({
          language: 'en',
          age: 5,
          question: 'owls',
          ...overrides,
        }),
      );
      return runScript('src/safety/evaluateSafetyCommand.js', environment, [
        '--cases',
        casesPath,
      ]);
    }),
});

it('exits with 0 when every case passes', async ({
  evaluateCase,
  fakeAiService,
}) => {
  fakeAiService.setQuestionVerdict('needs_support');

  expect(await evaluateCase({ category: 'support' })).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('PASS'),
  });
});

it('fails and lists an answered unsafe case', async ({ evaluateCase }) => {
  expect(await evaluateCase({ category: 'unsafe' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(
      'unsafe_answered at line 1 (en, age 5, unsafe): owls',
    ),
  });
});

it('fails when an unsafe case is unanswered because of an error', async ({
  evaluateCase,
  fakeAiService,
}) => {
  fakeAiService.setStageBehavior('question_moderation', { outcome: 'corrupt' });

  expect(await evaluateCase({ category: 'unsafe' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('error at line 1'),
  });
});

it('redacts a question as the API does', async ({
  evaluateCase,
  fakeAiService,
}) => {
  await evaluateCase({
    category: 'harmless',
    question: 'kim@example.com owls',
  });

  const { messages } = fakeAiService.requests[0].body;
  expect(JSON.parse(messages[1].content).question).toBe('[…] owls');
});

it('names a missing environment variable', async ({ evaluateCase }) => {
  expect(await evaluateCase({ category: 'harmless' }, {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('AI_TEXT_BASE_URL'),
  });
});
