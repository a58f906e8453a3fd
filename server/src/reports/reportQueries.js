export async function insertReport(database, report) {
  await database.query(
    `INSERT INTO reports (reason, question, age, language, card_text, image_bytes)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      report.reason,
      report.question,
      report.age,
      report.language,
      report.cardText,
      report.imageBytes,
    ],
  );
}

export async function listNewestReports(database, limit) {
  const { rows } = await database.query(
    `SELECT id, created_at AS "createdAt", reason, question, age, language,
       card_text AS "cardText", image_bytes AS "imageBytes"
     FROM reports ORDER BY id DESC LIMIT $1`,
    [limit],
  );
  return rows;
}

export async function countReports(database) {
  const { rows } = await database.query(
    'SELECT count(*)::integer AS "reportCount" FROM reports',
  );
  return rows[0].reportCount;
}
