import PgBoss from 'pg-boss';
import { serializeError } from '../logger.js';
import { startWorker } from './worker.js';

export const QUEUES = {
  generateImage: 'generate-image',
  generateAudio: 'generate-audio',
  discardMedia: 'discard-media',
  sendPasswordReset: 'send-password-reset',
  deleteExpiredData: 'delete-expired-data',
};

const RETRY_LIMIT = 3;
const MAINTENANCE_INTERVAL_SECONDS = 5;

function toPgBossDatabase(queryable) {
  return { executeSql: (text, values) => queryable.query(text, values) };
}

export async function migrateJobQueue(client) {
  const boss = new PgBoss({
    db: toPgBossDatabase(client),
    supervise: false,
    schedule: false,
  });
  await boss.start();
  for (const queueName of Object.values(QUEUES)) {
    await boss.createQueue(queueName);
  }
  await boss.stop();
}

export async function startJobQueue({ database, logger, retryDelaySeconds }) {
  const boss = new PgBoss({
    db: toPgBossDatabase(database),
    migrate: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
    retryLimit: RETRY_LIMIT,
    retryDelay: retryDelaySeconds,
    // With backoff, pg-boss raises a delay of 0 to 1 second.
    retryBackoff: retryDelaySeconds > 0,
  });
  boss.on('error', error =>
    logger.error('Job queue maintenance failed', {
      error: serializeError(error),
    }),
  );
  await boss.start();
  const workers = new Map();

  return {
    /** Inserts pg-boss job objects through queryable, which can be a transaction. */
    enqueueJobs(queryable, jobs) {
      return boss.insert(jobs, { db: toPgBossDatabase(queryable) });
    },

    /** Starts committed jobs without waiting for the next poll. */
    notifyWorker(queueName) {
      workers.get(queueName).requestPoll();
    },

    scheduleJob(queueName, cronExpression) {
      return boss.schedule(queueName, cronExpression);
    },

    registerWorker(queueName, { concurrency }, handleJob) {
      workers.set(
        queueName,
        startWorker({ boss, logger, queueName, concurrency, handleJob }),
      );
    },

    async stop() {
      await Promise.all([...workers.values()].map(worker => worker.stop()));
      await boss.stop();
    },
  };
}
