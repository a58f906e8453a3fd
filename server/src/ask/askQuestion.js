import { v5 as uuidV5 } from 'uuid';
import { getCardState, insertCard } from '../cards/cardQueries.js';
import { lockUndeletedCard } from '../cards/cardDeletion.js';
import { ApiError } from '../errors.js';
import { enqueueMedia, notifyMediaWorkers } from '../media/mediaJobs.js';
import {
  countRemainingQuestions,
  reserveQuota,
  resolveQuota,
} from '../quota/quota.js';
import { resolveAnswer } from './resolveAnswer.js';

const CARD_ID_NAMESPACE = '6b1f0c52-8d0e-4c0b-9a55-3f7f2f6f4d19';
const LEASE_RETRY_AFTER_SECONDS = 5;

// A repeated questionId yields the same card id. The primary key and the
// tombstone then make asking idempotent, and no row links a guest to a card.
function deriveCardId(subject, questionId) {
  return uuidV5(`${subject}:${questionId}`, CARD_ID_NAMESPACE);
}

/** Returns the outcome of an earlier request with the same questionId, or null. */
async function findPreviousOutcome(database, { cardId, quota }) {
  const { card, isDeleted } = await getCardState(
    database,
    quota.accountId,
    cardId,
  );
  if (card) {
    if (card.accountId !== quota.accountId) {
      throw new ApiError('card_conflict');
    }
    return { status: 'ok', card };
  }
  if (isDeleted) {
    throw new ApiError('card_deleted');
  }
  return null;
}

function limitQuestionRate({ rateLimiters }, { account, clientAddress }) {
  return account
    ? rateLimiters.questionsPerAccount.consumePoints(account.id)
    : rateLimiters.guestQuestionsPerAddress.consumePoints(clientAddress);
}

/** Returns the card, or null if a concurrent request with the same questionId saved it first. */
async function saveCard(
  dependencies,
  request,
  reservation,
  { content, pendingMedia },
) {
  const { account, cardId, question } = request;
  const card = await dependencies.database.runTransaction(async transaction => {
    if (account) {
      await lockUndeletedCard(transaction, account.id, cardId);
    }
    const newCard = {
      ...content,
      id: cardId,
      accountId: account?.id,
      question: account ? question : null,
      createdAt: new Date(),
    };
    if (!(await insertCard(transaction, newCard))) {
      return null;
    }
    await reservation.confirm(transaction);
    await enqueueMedia(dependencies, transaction, { cardId, pendingMedia });
    return newCard;
  });
  notifyMediaWorkers(dependencies, pendingMedia);
  return card;
}

async function answerReservedQuestion(dependencies, request, reservation) {
  let card = null;
  try {
    const answer = await resolveAnswer(dependencies, request);
    if (answer.status === 'rejected') {
      return answer;
    }
    request.signal.throwIfAborted();
    card = await saveCard(dependencies, request, reservation, answer);
    return card
      ? { status: 'ok', card }
      : await findPreviousOutcome(dependencies.database, request);
  } finally {
    if (!card) {
      await reservation.release();
    }
  }
}

async function answerWithoutQuota({ database }, request) {
  const remainingCount = await countRemainingQuestions(database, request.quota);
  // A concurrent request with the same questionId may have used the last slot.
  const previousOutcome = await findPreviousOutcome(database, request);
  if (previousOutcome) {
    return previousOutcome;
  }
  if (remainingCount > 0) {
    throw new ApiError('request_in_progress', {
      retryAfterSeconds: LEASE_RETRY_AFTER_SECONDS,
    });
  }
  return { status: 'limit' };
}

async function answerNewQuestion(dependencies, request) {
  await limitQuestionRate(dependencies, request);
  const reservation = await reserveQuota(dependencies, request.quota);
  return reservation
    ? answerReservedQuestion(dependencies, request, reservation)
    : answerWithoutQuota(dependencies, request);
}

/** Returns { status, remaining }, with `card` for 'ok' and `reason` for 'rejected'. */
export async function askQuestion(dependencies, input) {
  const { database } = dependencies;
  const quota = await resolveQuota(dependencies, input);
  const cardId = deriveCardId(quota.subject, input.question.id);
  const request = { ...input, quota, cardId };

  const outcome =
    (await findPreviousOutcome(database, request)) ??
    (await answerNewQuestion(dependencies, request));
  return {
    ...outcome,
    remaining: await countRemainingQuestions(database, quota),
  };
}
