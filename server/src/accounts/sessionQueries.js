/** Returns false if the account's password has changed since `account` was read. */
export async function insertSession(
  database,
  { tokenHash, account, expiresAt },
) {
  const { rowCount } = await database.query(
    `INSERT INTO sessions (token_hash, account_id, expires_at)
     SELECT $1, id, $2 FROM accounts WHERE id = $3 AND password_hash = $4 FOR SHARE`,
    [tokenHash, expiresAt, account.id, account.passwordHash],
  );
  return rowCount === 1;
}

export async function findActiveSession(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT account_id AS "accountId", expires_at AS "expiresAt" FROM sessions
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
  return rows[0];
}

export async function updateSessionExpiry(database, tokenHash, expiresAt) {
  await database.query(
    'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1',
    [tokenHash, expiresAt],
  );
}

export async function deleteSession(database, tokenHash) {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function deleteAccountSessions(database, accountId) {
  await database.query('DELETE FROM sessions WHERE account_id = $1', [
    accountId,
  ]);
}
