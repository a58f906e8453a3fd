import { Router } from 'express';
import { limitByAddress } from '../middleware/addressRateLimit.js';
import { validateRequest } from '../middleware/validation.js';
import { recordEventBatch } from './analytics.js';

export function createAnalyticsRouter({ database, rateLimiters }) {
  return Router().post(
    '/events',
    limitByAddress(rateLimiters.eventBatchesPerAddress),
    validateRequest(),
    async ({ body }, response) => {
      await recordEventBatch(database, body);
      response.status(204).end();
    },
  );
}
