/** Returns false if purchase.transactionId belongs to another account. */
export async function upsertPurchase(database, accountId, purchase) {
  const { rowCount } = await database.query(
    `INSERT INTO subscriptions (account_id, transaction_id, receipt, plan, expires_at, next_verification_at)
     VALUES ($1, $2, $3, $4, $5, $5)
     ON CONFLICT (transaction_id) DO UPDATE
     SET receipt = $3, plan = $4, expires_at = $5, next_verification_at = $5
     WHERE subscriptions.account_id = $1`,
    [
      accountId,
      purchase.transactionId,
      purchase.receipt,
      purchase.plan,
      purchase.expiresAt,
    ],
  );
  return rowCount === 1;
}

export async function hasPurchase(database, accountId, transactionId) {
  const { rowCount } = await database.query(
    'SELECT FROM subscriptions WHERE account_id = $1 AND transaction_id = $2',
    [accountId, transactionId],
  );
  return rowCount === 1;
}

export async function listPurchasesToVerify(database, accountId, now) {
  const { rows } = await database.query(
    'SELECT id, receipt FROM subscriptions WHERE account_id = $1 AND next_verification_at <= $2',
    [accountId, now],
  );
  return rows;
}

export async function postponeVerification(
  database,
  subscriptionId,
  delayMinutes,
) {
  await database.query(
    'UPDATE subscriptions SET next_verification_at = now() + make_interval(mins => $2) WHERE id = $1',
    [subscriptionId, delayMinutes],
  );
}

export async function upsertGrant(database, accountId, expiresAt) {
  await database.query(
    `INSERT INTO subscriptions (account_id, expires_at) VALUES ($1, $2)
     ON CONFLICT (account_id) WHERE receipt IS NULL DO UPDATE SET expires_at = $2`,
    [accountId, expiresAt],
  );
}
