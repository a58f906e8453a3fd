export const CONTENT_COLUMNS = `card_text AS "cardText",
  image_media_id AS "imageMediaId", audio_media_id AS "audioMediaId"`;

const CARD_COLUMNS = `id, account_id AS "accountId", question,
  created_at AS "createdAt", ${CONTENT_COLUMNS}`;

const INSERT_CARD = `
  INSERT INTO cards (id, account_id, question, created_at, card_text, image_media_id, audio_media_id)
  VALUES ($1, $2, $3, $4, $5, $6, $7)`;

function getInsertValues(card) {
  return [
    card.id,
    card.accountId,
    card.question,
    card.createdAt,
    card.cardText,
    card.imageMediaId,
    card.audioMediaId,
  ];
}

/** Returns false if card.id exists. */
export async function insertCard(database, card) {
  const { rowCount } = await database.query(
    `${INSERT_CARD} ON CONFLICT (id) DO NOTHING`,
    getInsertValues(card),
  );
  return rowCount === 1;
}

/** A guest card with card.id gets the owner and keeps its content. An account's card is unchanged. */
export async function insertOrClaimCard(database, card) {
  await database.query(
    `${INSERT_CARD} ON CONFLICT (id) DO UPDATE
     SET account_id = excluded.account_id, question = excluded.question, created_at = excluded.created_at
     WHERE cards.account_id IS NULL`,
    getInsertValues(card),
  );
}

export async function updateCardMediaIds(database, card) {
  await database.query(
    'UPDATE cards SET image_media_id = $2, audio_media_id = $3 WHERE id = $1',
    [card.id, card.imageMediaId, card.audioMediaId],
  );
}

/**
 * Returns { card, isDeleted }: the card with cardId, whoever owns it, and whether
 * accountId has its tombstone. A null accountId is a guest, whose card any account
 * may have claimed and deleted.
 */
export async function getCardState(database, accountId, cardId) {
  const { rows } = await database.query(
    `SELECT tombstone."isDeleted", ${CARD_COLUMNS}
     FROM (
       SELECT count(*) > 0 AS "isDeleted" FROM card_tombstones
       WHERE ($1::uuid IS NULL OR account_id = $1) AND card_id = $2
     ) AS tombstone
     LEFT JOIN cards ON cards.id = $2`,
    [accountId, cardId],
  );
  const { isDeleted, ...card } = rows[0];
  return { card: card.id ? card : null, isDeleted };
}

export async function listCards(database, accountId, { ids, after, limit }) {
  const { rows } = await database.query(
    `SELECT ${CARD_COLUMNS} FROM cards
     WHERE account_id = $1
       AND ($2::uuid[] IS NULL OR id = ANY ($2))
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [accountId, ids, after?.createdAt, after?.id, limit],
  );
  return rows;
}

// One statement reads one snapshot, so no id is in both lists.
export async function listCardIds(database, accountId) {
  const { rows } = await database.query(
    `SELECT
       ARRAY(SELECT id FROM cards WHERE account_id = $1 ORDER BY created_at DESC, id DESC) AS "cardIds",
       ARRAY(SELECT card_id FROM card_tombstones WHERE account_id = $1) AS "deletedCardIds"`,
    [accountId],
  );
  return rows[0];
}

/** Also deletes a guest card, which any account that has its id could claim. */
export async function deleteOwnedOrGuestCard(database, accountId, cardId) {
  await database.query(
    'DELETE FROM cards WHERE (account_id = $1 OR account_id IS NULL) AND id = $2',
    [accountId, cardId],
  );
}

export async function insertTombstone(database, accountId, cardId) {
  await database.query(
    'INSERT INTO card_tombstones (account_id, card_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [accountId, cardId],
  );
}
