import { Router } from 'express';
import { allowGuestOrAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { countRemainingQuestions, resolveQuota } from './quota.js';

export function createQuotaRouter(dependencies) {
  return Router().get(
    '/quota',
    allowGuestOrAccount(dependencies),
    validateRequest(),
    async ({ account, query }, response) => {
      const quota = await resolveQuota(dependencies, { ...query, account });
      response.json({
        limit: quota.limit,
        remaining: await countRemainingQuestions(dependencies.database, quota),
      });
    },
  );
}
