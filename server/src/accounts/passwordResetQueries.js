export async function replaceResetCode(
  database,
  { accountId, codeHash, lifetimeMinutes },
) {
  await database.query(
    `INSERT INTO password_resets (account_id, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (account_id) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [accountId, codeHash, lifetimeMinutes],
  );
}

/** Returns { accountId, codeHash }, or undefined if email has no usable code. */
export async function recordResetAttempt(database, email, maxAttemptCount) {
  const { rows } = await database.query(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE account_id = (SELECT id FROM accounts WHERE email = $1)
       AND attempt_count < $2 AND expires_at > now()
     RETURNING account_id AS "accountId", code_hash AS "codeHash"`,
    [email, maxAttemptCount],
  );
  return rows[0];
}

/** Returns false if a concurrent request used or replaced the code. */
export async function deleteResetCode(database, { accountId, codeHash }) {
  const { rowCount } = await database.query(
    'DELETE FROM password_resets WHERE account_id = $1 AND code_hash = $2',
    [accountId, codeHash],
  );
  return rowCount === 1;
}
