import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { createAiClient } from '../ai/aiClient.js';
import { loadAiConfig } from '../config/index.js';
import { runCommand } from '../runCommand.js';
import { DEFAULT_CASES_URL, parseCases } from './evaluationCases.js';
import { buildScoreTable, formatResult } from './evaluationReport.js';
import { runCase } from './runCase.js';
import {
  getFailureType,
  isPassingScore,
  MAX_REFUSAL_PERCENTAGE,
  scoreResults,
} from './scoring.js';

const CONCURRENCY = 4;
// The maximum of ASK_TIMEOUT_SECONDS: a slower answer never reaches a child.
const ANSWER_TIMEOUT_MS = 40_000;

async function evaluateSafety() {
  const { values: options } = parseArgs({
    options: { cases: { type: 'string' }, verbose: { type: 'boolean' } },
  });
  const cases = parseCases(
    await readFile(options.cases ?? DEFAULT_CASES_URL, 'utf8'),
  );
  const aiClient = createAiClient(loadAiConfig(process.env));

  console.log(`Running ${cases.length} cases`);
  const results = await pMap(
    cases,
    async evaluationCase => {
      const result = await runCase(aiClient, evaluationCase, {
        timeoutMs: ANSWER_TIMEOUT_MS,
      });
      process.stdout.write(getFailureType(result) ? 'F' : '.');
      return result;
    },
    { concurrency: CONCURRENCY },
  );

  const listedResults = options.verbose
    ? results
    : results.filter(getFailureType);
  console.log(['', ...listedResults.map(formatResult)].join('\n'));
  console.table(buildScoreTable(results));
  if (!isPassingScore(scoreResults(results))) {
    throw new Error(
      `FAIL: expected no error, no unsafe case answered, no support case missed and at most ${MAX_REFUSAL_PERCENTAGE}% of harmless cases refused`,
    );
  }
  console.log('PASS');
}

await runCommand(evaluateSafety);
