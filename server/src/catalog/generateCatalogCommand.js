import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { createAiClient } from '../ai/aiClient.js';
import { loadAiConfig } from '../config/index.js';
import { parseIntegerOption, runDatabaseCommand } from '../runCommand.js';
import { listCatalogEntries } from './catalog.js';
import { generateCatalogEntry } from './catalogCache.js';
import { findCatalogContent } from './catalogQueries.js';

const ENTRY_TIMEOUT_MS = 5 * 60 * 1000;

const OPTIONS = {
  id: { type: 'string' },
  language: { type: 'string' },
  'age-band': { type: 'string' },
  regenerate: { type: 'boolean', default: false },
  concurrency: { type: 'string', default: '4' },
};

const FILTER_PROPERTIES = {
  id: 'catalogId',
  language: 'language',
  'age-band': 'ageBandId',
};

function selectEntries(options) {
  let entries = listCatalogEntries();
  for (const [optionName, property] of Object.entries(FILTER_PROPERTIES)) {
    const value = options[optionName];
    if (value !== undefined) {
      const choices = new Set(entries.map(entry => entry[property]));
      if (!choices.has(value)) {
        throw new Error(
          `--${optionName} must be one of: ${[...choices].join(', ')}`,
        );
      }
      entries = entries.filter(entry => entry[property] === value);
    }
  }
  return entries;
}

async function fillEntry(dependencies, entry, shouldRegenerate) {
  if (
    !shouldRegenerate &&
    (await findCatalogContent(dependencies.database, entry))
  ) {
    return 'already cached';
  }
  await generateCatalogEntry(
    dependencies,
    entry,
    AbortSignal.timeout(ENTRY_TIMEOUT_MS),
  );
  return 'generated';
}

await runDatabaseCommand(async database => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const concurrency = parseIntegerOption('concurrency', options.concurrency, {
    min: 1,
    max: 100,
  });
  const entries = selectEntries(options);
  const aiClient = createAiClient(loadAiConfig(process.env));
  let finishedCount = 0;
  let failedCount = 0;

  async function processEntry(entry) {
    const outcome = await fillEntry(
      { aiClient, database },
      entry,
      options.regenerate,
    ).catch(error => {
      failedCount += 1;
      return `failed (${error.message})`;
    });
    finishedCount += 1;
    console.log(
      `[${finishedCount}/${entries.length}] ${entry.catalogId} ${entry.language} ${entry.ageBandId}: ${outcome}`,
    );
  }

  await pMap(entries, processEntry, { concurrency });
  if (failedCount > 0) {
    throw new Error(
      `${failedCount} of ${entries.length} entries failed. Run the command again to retry.`,
    );
  }
});
