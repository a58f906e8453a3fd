import { getUtcDate } from '../dates.js';
import { QUEUES } from '../jobs/jobQueue.js';
import {
  deleteCrashReportsBefore,
  deleteExpiredCredentials,
  deleteExpiredRateLimits,
  deleteOldGuestCards,
  deleteOldReports,
  deleteQuotaSlotsBefore,
  deleteUnusedCatalogMedia,
} from './retentionQueries.js';

const EVERY_15_MINUTES = '*/15 * * * *';
const GUEST_CARD_RETENTION_HOURS = 48;
const REPORT_RETENTION_DAYS = 90;
const CRASH_REPORT_RETENTION_DAYS = 30;

async function deleteExpiredData(database) {
  await deleteOldGuestCards(database, GUEST_CARD_RETENTION_HOURS);
  await deleteOldReports(database, REPORT_RETENTION_DAYS);
  await deleteCrashReportsBefore(
    database,
    getUtcDate(1 - CRASH_REPORT_RETENTION_DAYS),
  );
  // A request that started before midnight can still confirm a slot dated two days ago.
  await deleteQuotaSlotsBefore(database, getUtcDate(-2));
  await deleteExpiredCredentials(database);
  await deleteExpiredRateLimits(database);
  await deleteUnusedCatalogMedia(database);
}

export async function scheduleRetentionJob({ database, jobQueue }) {
  jobQueue.registerWorker(QUEUES.deleteExpiredData, { concurrency: 1 }, () =>
    deleteExpiredData(database),
  );
  await jobQueue.scheduleJob(QUEUES.deleteExpiredData, EVERY_15_MINUTES);
}
