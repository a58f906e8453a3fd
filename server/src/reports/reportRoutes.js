import { Router } from 'express';
import { limitByAddress } from '../middleware/addressRateLimit.js';
import { validateRequest } from '../middleware/validation.js';
import { saveReport } from './reports.js';

export function createReportRouter({ database, rateLimiters }) {
  return Router().post(
    '/reports',
    limitByAddress(rateLimiters.reportsPerAddress),
    validateRequest({ maxBodySize: '4mb' }),
    async ({ body }, response) => {
      await saveReport(database, body);
      response.status(204).end();
    },
  );
}
