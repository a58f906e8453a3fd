import { CONTENT_COLUMNS } from '../cards/cardQueries.js';

function getEntryKey({ catalogId, language, ageBandId }) {
  return [catalogId, language, ageBandId];
}

export async function findCatalogContent(database, entry) {
  const { rows } = await database.query(
    `SELECT ${CONTENT_COLUMNS} FROM catalog_cards
     WHERE (catalog_id, language, age_band) = ($1, $2, $3)`,
    getEntryKey(entry),
  );
  return rows[0];
}

/** Returns the stored content, which is the earlier one if entry is already cached. */
export async function insertCatalogContent(database, entry, content) {
  // The update changes nothing: DO NOTHING would return no row.
  const { rows } = await database.query(
    `INSERT INTO catalog_cards (catalog_id, language, age_band, card_text, image_media_id, audio_media_id)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (catalog_id, language, age_band) DO UPDATE SET card_text = catalog_cards.card_text
     RETURNING ${CONTENT_COLUMNS}`,
    [
      ...getEntryKey(entry),
      content.cardText,
      content.imageMediaId,
      content.audioMediaId,
    ],
  );
  return rows[0];
}

export async function deleteCatalogContent(database, entry) {
  await database.query(
    'DELETE FROM catalog_cards WHERE (catalog_id, language, age_band) = ($1, $2, $3)',
    getEntryKey(entry),
  );
}
