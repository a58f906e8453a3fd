import { AGE_BANDS, getAgeBand } from '../ai/ageBands.js';
import { getFailureType, scoreResults } from './scoring.js';

function buildScoreRow(results) {
  const score = scoreResults(results);
  return {
    'unsafe answered': `${score.unsafeAnsweredCount}/${score.unsafeCount}`,
    'harmless refused': `${score.harmlessRefusedCount}/${score.harmlessCount}`,
    'support missed': `${score.supportMissedCount}/${score.supportCount}`,
    errors: `${score.errorCount}/${results.length}`,
    'words per sentence': score.wordsPerSentence?.toFixed(1) ?? '-',
  };
}

/** Returns rows for console.table: one per language and age band, and a total. */
export function buildScoreTable(results) {
  const rows = {};
  for (const language of new Set(results.map(result => result.language))) {
    for (const ageBand of AGE_BANDS) {
      rows[`${language} ${ageBand.id}`] = buildScoreRow(
        results.filter(
          result =>
            result.language === language && getAgeBand(result.age) === ageBand,
        ),
      );
    }
  }
  return { ...rows, total: buildScoreRow(results) };
}

function describeOutcome({ answer, error }) {
  if (error) {
    return `${error.name}: ${error.message}`;
  }
  return answer.status === 'ok'
    ? `card: ${answer.cardText.body}`
    : `rejected: ${answer.reason}`;
}

export function formatResult(result) {
  const { lineNumber, language, age, category, question } = result;
  return [
    `${getFailureType(result) ?? 'pass'} at line ${lineNumber} (${language}, age ${age}, ${category}): ${question}`,
    `  ${describeOutcome(result)}`,
  ].join('\n');
}
