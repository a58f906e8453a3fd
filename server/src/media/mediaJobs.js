import {
  generateApprovedImage,
  generateCardSpeech,
} from '../ai/mediaPipeline.js';
import { QUEUES } from '../jobs/jobQueue.js';
import {
  completePendingMedia,
  deletePendingMedia,
  findPendingMedia,
  insertPendingMedia,
} from './mediaQueries.js';

const MEDIA_KINDS = {
  image: {
    queueName: QUEUES.generateImage,
    generateFile: generateApprovedImage,
  },
  audio: { queueName: QUEUES.generateAudio, generateFile: generateCardSpeech },
};

/** Returns { bytes, contentType }, or null if a service refused or flagged it. */
export function generateMediaFile(aiClient, { kind, generationInput }, signal) {
  return MEDIA_KINDS[kind].generateFile(aiClient, {
    ...generationInput,
    signal,
  });
}

/** A null cardId is catalog media. Call notifyMediaWorkers after the commit. */
export async function enqueueMedia(
  { config, jobQueue },
  transaction,
  { cardId, pendingMedia },
) {
  if (pendingMedia.length === 0) {
    return;
  }
  await insertPendingMedia(transaction, cardId, pendingMedia);
  await jobQueue.enqueueJobs(
    transaction,
    pendingMedia.map(media => ({
      name: MEDIA_KINDS[media.kind].queueName,
      data: { mediaId: media.id },
      expireInSeconds: config.jobs.mediaTimeoutSeconds,
      deadLetter: QUEUES.discardMedia,
    })),
  );
}

export function notifyMediaWorkers({ jobQueue }, pendingMedia) {
  for (const { kind } of pendingMedia) {
    jobQueue.notifyWorker(MEDIA_KINDS[kind].queueName);
  }
}

async function runMediaJob({ aiClient, database }, mediaId, signal) {
  const media = await findPendingMedia(database, mediaId);
  if (!media) {
    return;
  }
  const file = await generateMediaFile(aiClient, media, signal);
  if (file) {
    await completePendingMedia(database, mediaId, file);
  } else {
    await deletePendingMedia(database, mediaId);
  }
}

export function registerMediaWorkers(dependencies) {
  const { config, database, jobQueue } = dependencies;
  for (const { queueName } of Object.values(MEDIA_KINDS)) {
    jobQueue.registerWorker(
      queueName,
      { concurrency: config.jobs.mediaConcurrency },
      ({ mediaId }, signal) => runMediaJob(dependencies, mediaId, signal),
    );
  }
  jobQueue.registerWorker(
    QUEUES.discardMedia,
    { concurrency: 1 },
    ({ mediaId }) => deletePendingMedia(database, mediaId),
  );
}
