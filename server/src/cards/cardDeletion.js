import { lockAccount } from '../accounts/accountQueries.js';
import { ApiError } from '../errors.js';
import {
  deleteOwnedOrGuestCard,
  getCardState,
  insertTombstone,
} from './cardQueries.js';

export function deleteCard(database, accountId, cardId) {
  return database.runTransaction(async transaction => {
    await lockAccount(transaction, accountId);
    await insertTombstone(transaction, accountId, cardId);
    await deleteOwnedOrGuestCard(transaction, accountId, cardId);
  });
}

/** Throws if cardId was deleted. Otherwise a concurrent deleteCard waits for the transaction. */
export async function lockUndeletedCard(transaction, accountId, cardId) {
  await lockAccount(transaction, accountId);
  const { isDeleted } = await getCardState(transaction, accountId, cardId);
  if (isDeleted) {
    throw new ApiError('card_deleted');
  }
}
