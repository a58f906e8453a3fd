import { registerPasswordResetWorker } from './accounts/passwordReset.js';
import { createAiClient } from './ai/aiClient.js';
import { createApp } from './app.js';
import { connectDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrations.js';
import { createMailer } from './email/mailer.js';
import { startHttpServer } from './httpServer.js';
import { startJobQueue } from './jobs/jobQueue.js';
import { registerMediaWorkers } from './media/mediaJobs.js';
import { createRateLimiters } from './rateLimits/rateLimiters.js';
import { scheduleRetentionJob } from './retention/retention.js';

/** Builds the dependencies, starts the workers and listens. `middleware` runs before every route. */
export async function startServer({
  config,
  logger,
  receiptVerifier,
  middleware = [],
}) {
  await migrateDatabase(config.database.url);
  const database = await connectDatabase(config.database);
  const jobQueue = await startJobQueue({
    database,
    logger,
    retryDelaySeconds: config.jobs.retryDelaySeconds,
  });
  const dependencies = {
    config,
    logger,
    database,
    jobQueue,
    receiptVerifier,
    middleware,
    aiClient: createAiClient(config.ai),
    mailer: createMailer(config.mail),
    rateLimiters: createRateLimiters(database, config.rateLimits),
  };

  registerMediaWorkers(dependencies);
  registerPasswordResetWorker(dependencies);
  await scheduleRetentionJob(dependencies);
  const httpServer = await startHttpServer(
    createApp(dependencies),
    config.port,
  );
  logger.info('Server started', { port: httpServer.port });

  return {
    port: httpServer.port,

    async close() {
      logger.info('Server stopping');
      await Promise.all([httpServer.close(), jobQueue.stop()]);
      await database.close();
    },
  };
}
