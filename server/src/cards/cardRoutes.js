import { Router } from 'express';
import { limitByAddress } from '../middleware/addressRateLimit.js';
import { requireAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { deleteCard } from './cardDeletion.js';
import { getCardPage } from './cardPagination.js';
import { listCardIds } from './cardQueries.js';
import { serializeSyncedCard } from './cardSerialization.js';
import { uploadCard } from './cardUpload.js';

/** Rounds up, so that a card without media also counts. */
function countUploadMegabytes({
  body: { imageBase64 = '', audioBase64 = '' },
}) {
  const byteCount =
    Buffer.byteLength(imageBase64, 'base64') +
    Buffer.byteLength(audioBase64, 'base64');
  return Math.floor(byteCount / 1_000_000) + 1;
}

export function createCardRouter(dependencies) {
  const { config, database, rateLimiters } = dependencies;
  const authenticate = requireAccount(dependencies);
  const router = Router();

  router.get(
    '/cards',
    authenticate,
    validateRequest(),
    async ({ account, query }, response) => {
      const { cards, nextCursor } = await getCardPage(
        database,
        account.id,
        query,
      );
      response.json({
        cards: cards.map(card =>
          serializeSyncedCard(card, config.publicBaseUrl),
        ),
        nextCursor,
      });
    },
  );

  router.get(
    '/cards/ids',
    authenticate,
    validateRequest(),
    async ({ account }, response) => {
      response.json(await listCardIds(database, account.id));
    },
  );

  router.post(
    '/cards',
    authenticate,
    validateRequest({ maxBodySize: '20mb' }),
    limitByAddress(
      rateLimiters.uploadMegabytesPerAddress,
      countUploadMegabytes,
    ),
    async ({ account, body }, response) => {
      const card = await uploadCard(database, account.id, body);
      response.json(serializeSyncedCard(card, config.publicBaseUrl));
    },
  );

  router.delete(
    '/cards/:id',
    authenticate,
    validateRequest(),
    async ({ account, params }, response) => {
      await deleteCard(database, account.id, params.id);
      response.status(204).end();
    },
  );

  return router;
}
