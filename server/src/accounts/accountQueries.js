const SELECT_ACCOUNT = `
  SELECT accounts.id, accounts.email, accounts.password_hash AS "passwordHash",
    subscription.plan, subscription.expires_at AS "proExpiresAt"
  FROM accounts LEFT JOIN LATERAL (
    SELECT plan, expires_at FROM subscriptions
    WHERE account_id = accounts.id ORDER BY expires_at DESC LIMIT 1
  ) AS subscription ON true`;

export async function findAccountById(database, accountId) {
  const { rows } = await database.query(
    `${SELECT_ACCOUNT} WHERE accounts.id = $1`,
    [accountId],
  );
  return rows[0];
}

export async function findAccountByEmail(database, email) {
  const { rows } = await database.query(
    `${SELECT_ACCOUNT} WHERE accounts.email = $1`,
    [email],
  );
  return rows[0];
}

/** Returns the account, or undefined if email is taken. */
export async function insertAccount(database, { email, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO accounts (email, password_hash) VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING
     RETURNING id, email, password_hash AS "passwordHash", NULL AS plan, NULL AS "proExpiresAt"`,
    [email, passwordHash],
  );
  return rows[0];
}

/** Serializes the transactions of one account. */
export async function lockAccount(transaction, accountId) {
  await transaction.query(
    'SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
    [accountId],
  );
}

export async function updatePasswordHash(database, accountId, passwordHash) {
  await database.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [
    accountId,
    passwordHash,
  ]);
}

/** Foreign keys cascade to every row that the account owns. */
export async function deleteAccountRows(database, accountId) {
  await database.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}
