import { randomInt } from 'node:crypto';
import { createPasswordResetMessage } from '../email/passwordResetMessage.js';
import { ApiError } from '../errors.js';
import { QUEUES } from '../jobs/jobQueue.js';
import {
  findAccountByEmail,
  findAccountById,
  updatePasswordHash,
} from './accountQueries.js';
import { parseEmail } from './emailAddress.js';
import {
  deleteResetCode,
  recordResetAttempt,
  replaceResetCode,
} from './passwordResetQueries.js';
import { hashSecret, verifySecret } from './secretHashing.js';
import { deleteAccountSessions } from './sessionQueries.js';

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 30;
const MAX_ATTEMPT_COUNT = 5;
const JOB_TIMEOUT_SECONDS = 120;

/** Does the same work for every address, and leaves SMTP to a job, so timing reveals no account. */
export async function requestPasswordReset(
  { database, jobQueue, rateLimiters },
  request,
) {
  const email = parseEmail(request.email);
  await rateLimiters.passwordResetsPerEmail.consumePoints(email);
  const account = await findAccountByEmail(database, email);
  await jobQueue.enqueueJobs(database, [
    {
      name: QUEUES.sendPasswordReset,
      data: {
        accountId: account?.id ?? null,
        language: request.language ?? 'en',
      },
      expireInSeconds: JOB_TIMEOUT_SECONDS,
    },
  ]);
  jobQueue.notifyWorker(QUEUES.sendPasswordReset);
}

async function sendResetCode({ database, mailer }, { accountId, language }) {
  const account = await findAccountById(database, accountId);
  if (!account) {
    return;
  }
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await replaceResetCode(database, {
    accountId,
    codeHash: await hashSecret(code),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  await mailer.sendMail(
    account.email,
    createPasswordResetMessage(language, {
      code,
      lifetimeMinutes: CODE_LIFETIME_MINUTES,
    }),
  );
}

export function registerPasswordResetWorker(dependencies) {
  dependencies.jobQueue.registerWorker(
    QUEUES.sendPasswordReset,
    { concurrency: 5 },
    data => sendResetCode(dependencies, data),
  );
}

export async function confirmPasswordReset(
  { database, rateLimiters },
  request,
) {
  const email = parseEmail(request.email);
  const reset = await recordResetAttempt(database, email, MAX_ATTEMPT_COUNT);
  if (!(await verifySecret(reset?.codeHash, request.code.replace(/\s/g, '')))) {
    throw new ApiError('invalid_reset_code');
  }
  const passwordHash = await hashSecret(request.password);
  await database.runTransaction(async transaction => {
    await updatePasswordHash(transaction, reset.accountId, passwordHash);
    await deleteAccountSessions(transaction, reset.accountId);
    if (!(await deleteResetCode(transaction, reset))) {
      throw new ApiError('invalid_reset_code');
    }
  });
  // The wrong guesses that led to the reset must not block the new password.
  await rateLimiters.passwordAttemptsPerEmail.resetPoints(email);
}
