import { ApiError } from '../errors.js';
import { listCards } from './cardQueries.js';

const CURSOR_PATTERN =
  /^(\d{1,15})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

function formatCursor(card) {
  return `${card.createdAt.getTime()}_${card.id}`;
}

function parseCursor(cursor) {
  const match = CURSOR_PATTERN.exec(cursor);
  if (!match) {
    throw new ApiError('invalid_request', {
      message: '/query/cursor: must be the nextCursor of a previous page',
    });
  }
  return { createdAt: new Date(Number(match[1])), id: match[2] };
}

export async function getCardPage(database, accountId, { ids, cursor, limit }) {
  // The additional row shows whether another page exists.
  const rows = await listCards(database, accountId, {
    ids,
    after: cursor ? parseCursor(cursor) : null,
    limit: limit + 1,
  });
  const cards = rows.slice(0, limit);
  return {
    cards,
    nextCursor: rows.length > limit ? formatCursor(cards.at(-1)) : null,
  };
}
