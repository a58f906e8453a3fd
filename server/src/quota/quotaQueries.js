/** Returns false if the slot is confirmed or has an unexpired lease. */
export async function insertLease(database, lease, leaseSeconds) {
  const { rowCount } = await database.query(
    `INSERT INTO quota_slots (subject, local_date, slot_index, lease_id, account_id, lease_expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(secs => $6))
     ON CONFLICT (subject, local_date, slot_index) DO UPDATE
     SET lease_id = excluded.lease_id, lease_expires_at = excluded.lease_expires_at
     WHERE quota_slots.lease_expires_at <= now()`,
    [...getLeaseKey(lease), lease.accountId, leaseSeconds],
  );
  return rowCount === 1;
}

/** Returns false if the lease expired and another request took its slot. */
export async function confirmLease(database, lease) {
  const { rowCount } = await database.query(
    `UPDATE quota_slots SET lease_expires_at = 'infinity'
     WHERE (subject, local_date, slot_index, lease_id) = ($1, $2, $3, $4)`,
    getLeaseKey(lease),
  );
  return rowCount === 1;
}

// A COMMIT can succeed although its reply is lost, so a confirmed slot stays.
export async function deleteUnconfirmedLease(database, lease) {
  await database.query(
    `DELETE FROM quota_slots
     WHERE (subject, local_date, slot_index, lease_id) = ($1, $2, $3, $4)
       AND lease_expires_at < 'infinity'`,
    getLeaseKey(lease),
  );
}

export async function countConfirmedSlots(database, { subject, localDate }) {
  const { rows } = await database.query(
    `SELECT count(*)::integer AS "slotCount" FROM quota_slots
     WHERE subject = $1 AND local_date = $2 AND lease_expires_at = 'infinity'`,
    [subject, localDate],
  );
  return rows[0].slotCount;
}

function getLeaseKey({ subject, localDate, slotIndex, leaseId }) {
  return [subject, localDate, slotIndex, leaseId];
}
