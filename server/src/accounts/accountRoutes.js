import { Router } from 'express';
import { ApiError } from '../errors.js';
import { limitByAddress } from '../middleware/addressRateLimit.js';
import {
  getBearerToken,
  requireAccount,
} from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { refreshSubscription } from '../subscriptions/subscriptions.js';
import {
  createAccount,
  deleteAccount,
  serializeAccount,
  verifyCredentials,
} from './accounts.js';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset.js';
import { createSession, revokeSession } from './sessions.js';

export function createAccountRouter(dependencies) {
  const { database, rateLimiters } = dependencies;
  const anonymous = [
    limitByAddress(rateLimiters.authRequestsPerAddress),
    validateRequest(),
  ];
  const authenticated = [requireAccount(dependencies), validateRequest()];
  const router = Router();

  async function describeAccount(account) {
    return serializeAccount(await refreshSubscription(dependencies, account));
  }

  async function startSession(account) {
    return {
      token: await createSession(database, account),
      account: await describeAccount(account),
    };
  }

  router.post('/auth/sign-up', anonymous, async ({ body }, response) => {
    const account = await createAccount(database, body);
    response.status(201).json(await startSession(account));
  });

  router.post('/auth/sign-in', anonymous, async ({ body }, response) => {
    const account = await verifyCredentials(dependencies, body);
    if (!account) {
      throw new ApiError('invalid_credentials');
    }
    response.json(await startSession(account));
  });

  router.post('/auth/sign-out', authenticated, async (request, response) => {
    await revokeSession(database, getBearerToken(request));
    response.status(204).end();
  });

  router.post('/auth/password-reset', anonymous, async ({ body }, response) => {
    await requestPasswordReset(dependencies, body);
    response.status(204).end();
  });

  router.post(
    '/auth/password-reset/confirm',
    anonymous,
    async ({ body }, response) => {
      await confirmPasswordReset(dependencies, body);
      response.status(204).end();
    },
  );

  router.get('/account', authenticated, async ({ account }, response) => {
    response.json(await describeAccount(account));
  });

  router.delete(
    '/account',
    authenticated,
    async ({ account, body }, response) => {
      await deleteAccount(dependencies, {
        email: account.email,
        password: body.password,
      });
      response.status(204).end();
    },
  );

  return router;
}
