-- Up Migration

-- A confirmed slot has the lease_expires_at 'infinity'.
CREATE TABLE quota_slots (
  subject text NOT NULL,
  local_date date NOT NULL,
  slot_index integer NOT NULL,
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  lease_id uuid NOT NULL,
  lease_expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject, local_date, slot_index)
);
CREATE INDEX ON quota_slots (account_id) WHERE account_id IS NOT NULL;

-- rate-limiter-flexible defines the columns. The counters need not survive a database crash.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration
DROP TABLE rate_limits, quota_slots;
