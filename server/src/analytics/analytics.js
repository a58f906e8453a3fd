import { getUtcDate } from '../dates.js';
import { addEventCounts, insertCrashReport } from './analyticsQueries.js';

export function recordEventBatch(database, { events = [], crashReports = [] }) {
  const date = getUtcDate();
  return database.runTransaction(async transaction => {
    for (const crashReport of crashReports) {
      await insertCrashReport(transaction, date, crashReport);
    }
    await addEventCounts(transaction, date, events);
  });
}
