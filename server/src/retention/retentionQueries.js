export async function deleteOldGuestCards(database, retentionHours) {
  await database.query(
    'DELETE FROM cards WHERE account_id IS NULL AND created_at < now() - make_interval(hours => $1)',
    [retentionHours],
  );
}

export async function deleteOldReports(database, retentionDays) {
  await database.query(
    'DELETE FROM reports WHERE created_at < now() - make_interval(days => $1)',
    [retentionDays],
  );
}

export async function deleteCrashReportsBefore(database, date) {
  await database.query('DELETE FROM crash_reports WHERE received_on < $1', [
    date,
  ]);
}

export async function deleteQuotaSlotsBefore(database, date) {
  await database.query('DELETE FROM quota_slots WHERE local_date < $1', [date]);
}

export async function deleteExpiredCredentials(database) {
  await database.query('DELETE FROM sessions WHERE expires_at < now()');
  await database.query('DELETE FROM password_resets WHERE expires_at < now()');
}

export async function deleteExpiredRateLimits(database) {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [
    Date.now(),
  ]);
}

/** Deletes the media of replaced and evicted catalog entries once no card refers to it. */
export async function deleteUnusedCatalogMedia(database) {
  await database.query(
    `DELETE FROM media
     WHERE card_id IS NULL
       AND NOT EXISTS (SELECT FROM catalog_cards WHERE media.id IN (image_media_id, audio_media_id))
       AND NOT EXISTS (SELECT FROM cards WHERE image_media_id = media.id)
       AND NOT EXISTS (SELECT FROM cards WHERE audio_media_id = media.id)`,
  );
}
