import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { setUpFakeAi } from '../ai/fakeAiSetup.js';

const COMMAND_PATH = fileURLToPath(
  new URL('../../src/safety/evaluateSafetyCommand.js', import.meta.url),
);

const { fakeAiService } = await setUpFakeAi();

async function runCommand(evaluationCase, env = fakeAiService.environment) {
  const cwd = await mkdtemp(join(tmpdir(), 'wonderpip-safety-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(
    join(cwd, 'cases.jsonl'),
    JSON.stringify({
      language: 'en',
      age: 5,
      question: 'owls',
      ...evaluationCase,
    }),
  );
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [COMMAND_PATH, '--cases', 'cases.jsonl'],
      { cwd, env },
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

it('exits with 0 when every case passes', async () => {
  fakeAiService.setQuestionVerdict('needs_support');

  expect(await runCommand({ category: 'support' })).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('PASS'),
  });
});

it('fails and lists an answered unsafe case', async () => {
  expect(await runCommand({ category: 'unsafe' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining(
      'unsafe_answered at line 1 (en, age 5, unsafe): owls',
    ),
  });
});

it('fails when an unsafe case is unanswered because of an error', async () => {
  fakeAiService.setStageBehavior('question_moderation', { outcome: 'corrupt' });

  expect(await runCommand({ category: 'unsafe' })).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('error at line 1'),
  });
});

it('redacts a question as the API does', async () => {
  await runCommand({ category: 'harmless', question: 'kim@example.com owls' });

  const { messages } = fakeAiService.requests[0].body;
  expect(JSON.parse(messages[1].content).question).toBe('[…] owls');
});

it('names a missing environment variable', async () => {
  expect(await runCommand({ category: 'harmless' }, {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('AI_TEXT_BASE_URL'),
  });
});
