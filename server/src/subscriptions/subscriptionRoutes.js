import { Router } from 'express';
import { serializeAccount } from '../accounts/accounts.js';
import { limitByAddress } from '../middleware/addressRateLimit.js';
import { requireAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { submitReceipt } from './subscriptions.js';

export function createSubscriptionRouter(dependencies) {
  return Router().put(
    '/subscription',
    requireAccount(dependencies),
    limitByAddress(dependencies.rateLimiters.authRequestsPerAddress),
    validateRequest(),
    async ({ account, body }, response) => {
      const updatedAccount = await submitReceipt(
        dependencies,
        account.id,
        body.receipt,
      );
      response.json(serializeAccount(updatedAccount));
    },
  );
}
