import { Router } from 'express';
import { requireAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { deleteCard } from './cardDeletion.js';
import { getCardPage } from './cardPagination.js';
import { listCardIds } from './cardQueries.js';
import { serializeSyncedCard } from './cardSerialization.js';
import { uploadCard } from './cardUpload.js';

export function createCardRouter(dependencies) {
  const { config, database } = dependencies;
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
