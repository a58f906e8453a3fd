import { Router } from 'express';
import { ApiError } from '../errors.js';
import { allowGuestOrAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { findReadableMedia } from './mediaQueries.js';

export function createMediaRouter(dependencies) {
  return Router().get(
    '/media/:id',
    allowGuestOrAccount(dependencies),
    validateRequest(),
    async ({ account, params }, response) => {
      const media = await findReadableMedia(
        dependencies.database,
        params.id,
        account?.id,
      );
      if (!media) {
        throw new ApiError('not_found');
      }
      if (!media.bytes) {
        response.status(202).set('Retry-After', '1').end();
        return;
      }
      if (media.isCatalogMedia) {
        response.set('Cache-Control', 'public, max-age=31536000, immutable');
      }
      response.type(media.contentType).send(media.bytes);
    },
  );
}
