import { generateAnswer } from '../ai/answerPipeline.js';
import { createCardDraft } from '../cards/cardDraft.js';
import {
  enqueueMedia,
  generateMediaFile,
  notifyMediaWorkers,
} from '../media/mediaJobs.js';
import { insertReadyMedia } from '../media/mediaQueries.js';
import {
  deleteCatalogContent,
  insertCatalogContent,
} from './catalogQueries.js';

/**
 * Returns the entry's content. Of concurrent first requests, one stores its
 * draft and the others share its pending media. If that media fails, the
 * database evicts the entry, so only a complete card stays cached.
 */
export async function cacheCatalogDraft(
  dependencies,
  entry,
  { content, pendingMedia },
) {
  const cachedContent = await dependencies.database.runTransaction(
    async transaction => {
      const storedContent = await insertCatalogContent(
        transaction,
        entry,
        content,
      );
      if (storedContent.imageMediaId === content.imageMediaId) {
        await enqueueMedia(dependencies, transaction, {
          cardId: null,
          pendingMedia,
        });
      }
      return storedContent;
    },
  );
  notifyMediaWorkers(dependencies, pendingMedia);
  return cachedContent;
}

async function generateReadyMedia(aiClient, media, signal) {
  const file = await generateMediaFile(aiClient, media, signal);
  if (!file) {
    throw new Error(`The ${media.kind} was refused or flagged`);
  }
  return { id: media.id, kind: media.kind, ...file };
}

/** Generates a complete card and only then replaces the entry. Existing cards keep their media. */
export async function generateCatalogEntry(
  { aiClient, database },
  entry,
  signal,
) {
  const answer = await generateAnswer(aiClient, { ...entry.prompt, signal });
  if (answer.status === 'rejected') {
    throw new Error(`The answer was rejected as ${answer.reason}`);
  }
  const { content, pendingMedia } = createCardDraft(
    answer.cardText,
    entry.prompt.age,
  );
  const readyMedia = await Promise.all(
    pendingMedia.map(media => generateReadyMedia(aiClient, media, signal)),
  );
  await database.runTransaction(async transaction => {
    for (const media of readyMedia) {
      await insertReadyMedia(transaction, media);
    }
    await deleteCatalogContent(transaction, entry);
    await insertCatalogContent(transaction, entry, content);
  });
}
