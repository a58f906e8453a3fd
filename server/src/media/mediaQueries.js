export async function insertPendingMedia(database, cardId, pendingMedia) {
  await database.query(
    `INSERT INTO media (card_id, id, kind, generation_input)
     SELECT $1, * FROM jsonb_to_recordset($2) AS (id uuid, kind text, "generationInput" jsonb)`,
    [cardId, JSON.stringify(pendingMedia)],
  );
}

export async function insertReadyMedia(database, media) {
  await database.query(
    'INSERT INTO media (id, card_id, kind, content_type, bytes) VALUES ($1, $2, $3, $4, $5)',
    [media.id, media.cardId, media.kind, media.contentType, media.bytes],
  );
}

export async function hasMedia(database, mediaId) {
  const { rowCount } = await database.query('SELECT FROM media WHERE id = $1', [
    mediaId,
  ]);
  return rowCount === 1;
}

/** Catalog and guest media is readable by anyone who has its id, and an account's by its owner. */
export async function findReadableMedia(database, mediaId, accountId) {
  const { rows } = await database.query(
    `SELECT media.content_type AS "contentType", media.bytes, media.card_id IS NULL AS "isCatalogMedia"
     FROM media LEFT JOIN cards ON cards.id = media.card_id
     WHERE media.id = $1 AND (cards.account_id IS NULL OR cards.account_id = $2)`,
    [mediaId, accountId],
  );
  return rows[0];
}

export async function findPendingMedia(database, mediaId) {
  const { rows } = await database.query(
    `SELECT kind, generation_input AS "generationInput" FROM media
     WHERE id = $1 AND bytes IS NULL`,
    [mediaId],
  );
  return rows[0];
}

/** Stores nothing if the card was deleted, or another attempt finished, during generation. */
export async function completePendingMedia(
  database,
  mediaId,
  { contentType, bytes },
) {
  await database.query(
    `UPDATE media SET content_type = $2, bytes = $3, generation_input = NULL
     WHERE id = $1 AND bytes IS NULL`,
    [mediaId, contentType, bytes],
  );
}

export async function deletePendingMedia(database, mediaId) {
  await database.query('DELETE FROM media WHERE id = $1 AND bytes IS NULL', [
    mediaId,
  ]);
}
