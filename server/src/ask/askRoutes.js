import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { serializeCard } from '../cards/cardSerialization.js';
import { ApiError } from '../errors.js';
import { getClientAddress } from '../middleware/addressRateLimit.js';
import { allowGuestOrAccount } from '../middleware/authentication.js';
import { validateRequest } from '../middleware/validation.js';
import { askQuestion } from './askQuestion.js';
import { assertQuestionLength, redactQuestion } from './questionText.js';

/** Returns a signal that aborts at the deadline or when the client disconnects. */
function createRequestSignal(response, timeoutSeconds) {
  if (response.destroyed) {
    return AbortSignal.abort();
  }
  const controller = new AbortController();
  const timeout = setTimeout(
    () => controller.abort(new ApiError('generation_timeout')),
    timeoutSeconds * 1000,
  );
  response.on('close', () => {
    clearTimeout(timeout);
    if (!response.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
}

export function createAskRouter(dependencies) {
  const { config } = dependencies;
  return Router().post(
    '/ask',
    allowGuestOrAccount(dependencies),
    validateRequest(),
    async (request, response) => {
      const { body } = request;
      assertQuestionLength(body.question);
      const { card, ...result } = await askQuestion(dependencies, {
        account: request.account,
        installId: body.installId,
        clientAddress: getClientAddress(request),
        localDate: body.localDate,
        question: {
          id: body.questionId?.toLowerCase() ?? randomUUID(),
          text: redactQuestion(body.question),
          askedAt: new Date(),
          ageAtAsk: body.age,
          language: body.language,
        },
        signal: createRequestSignal(response, config.askTimeoutSeconds),
      });
      response.json({
        ...result,
        card: card && serializeCard(card, config.publicBaseUrl),
      });
    },
  );
}
