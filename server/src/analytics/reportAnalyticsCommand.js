import { parseArgs } from 'node:util';
import { getUtcDate } from '../dates.js';
import { parseIntegerOption, runDatabaseCommand } from '../runCommand.js';
import { listCrashGroups, listEventCounts } from './analyticsQueries.js';

function formatEventCount({ date, eventName, eventCount }) {
  return `${date}  ${eventName.padEnd(22)}${eventCount.padStart(8)}`;
}

function formatCrashGroup(group) {
  return [
    `${group.crashCount} x ${group.errorName} on ${group.platform} ${group.appVersion}, latest ${group.latestDate}`,
    ...group.stackFrames.map(frame => `    at ${frame}`),
  ].join('\n');
}

function printSection(heading, lines) {
  console.log(`${heading}\n${lines.join('\n') || 'None.'}\n`);
}

await runDatabaseCommand(async database => {
  const { values: options } = parseArgs({
    options: { days: { type: 'string', default: '30' } },
  });
  const dayCount = parseIntegerOption('days', options.days, {
    min: 1,
    max: 3650,
  });
  const startDate = getUtcDate(1 - dayCount);
  const eventCounts = await listEventCounts(database, startDate);
  const crashGroups = await listCrashGroups(database, startDate);
  printSection(
    `Events since ${startDate} (UTC)`,
    eventCounts.map(formatEventCount),
  );
  printSection('Crashes', crashGroups.map(formatCrashGroup));
});
