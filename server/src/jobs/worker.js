import { setTimeout as sleep } from 'node:timers/promises';
import { serializeError } from '../logger.js';

const POLL_INTERVAL_MS = 1000;

/**
 * Runs up to `concurrency` jobs of one queue as handleJob(data, signal).
 * pg-boss's own `work` fetches nothing until a whole batch ends, and fails the
 * batch as one, so one slow picture would delay or repeat the others.
 * A finished job is deleted, because pg-boss would archive its ids for a week.
 */
export function startWorker({
  boss,
  logger,
  queueName,
  concurrency,
  handleJob,
}) {
  const activeJobs = new Map();
  let pollDelayController;
  let isStopped = false;

  function requestPoll() {
    pollDelayController.abort();
  }

  function logError(error) {
    logger.warn('Job failed', { queueName, error: serializeError(error) });
  }

  // pg-boss counts every fetch as an attempt, so a job that shutdowns interrupt
  // would exhaust its retries during a rolling deployment. A copy has them all.
  async function requeueJob({ id, data, expireInSeconds, deadLetter }) {
    await boss.insert([
      {
        name: queueName,
        data,
        expireInSeconds: Number(expireInSeconds),
        deadLetter,
      },
    ]);
    await boss.deleteJob(queueName, id);
  }

  async function failJob(job, error) {
    logError(error);
    await boss.fail(queueName, job.id);
    if (job.retryCount === job.retryLimit) {
      await boss.deleteJob(queueName, job.id);
    }
  }

  async function runJob(job, controller) {
    const timeout = setTimeout(
      () => controller.abort(new Error('The job exceeded expireInSeconds')),
      job.expireInSeconds * 1000,
    );
    try {
      await handleJob(job.data, controller.signal);
      await boss.deleteJob(queueName, job.id);
    } catch (error) {
      // If this fails too, pg-boss retries the job when it expires.
      await (isStopped ? requeueJob(job) : failJob(job, error)).catch(logError);
    } finally {
      clearTimeout(timeout);
    }
  }

  function startJob(job) {
    const controller = new AbortController();
    const completion = runJob(job, controller).then(() => {
      activeJobs.delete(controller);
      requestPoll();
    });
    activeJobs.set(controller, completion);
  }

  async function pollQueue() {
    while (!isStopped) {
      pollDelayController = new AbortController();
      const { signal } = pollDelayController;
      const batchSize = concurrency - activeJobs.size;
      if (batchSize > 0) {
        // On a database error, fetch resolves with no jobs.
        const jobs = await boss.fetch(queueName, {
          batchSize,
          includeMetadata: true,
        });
        jobs.forEach(startJob);
      }
      // The only rejection is the abort from requestPoll.
      await sleep(POLL_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const polling = pollQueue();

  return {
    requestPoll,

    /** Aborts the active jobs, which returns them to the queue. */
    async stop() {
      isStopped = true;
      requestPoll();
      await polling;
      for (const controller of activeJobs.keys()) {
        controller.abort(new Error('The process is shutting down'));
      }
      await Promise.all(activeJobs.values());
    },
  };
}
