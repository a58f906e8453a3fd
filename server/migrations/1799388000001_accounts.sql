-- Up Migration
CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

CREATE TABLE password_resets (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- A row without a receipt is an operator's grant.
CREATE TABLE subscriptions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  transaction_id text UNIQUE,
  receipt text,
  plan text CHECK (plan IN ('monthly', 'yearly')),
  expires_at timestamptz NOT NULL,
  next_verification_at timestamptz,
  CHECK (num_nulls(transaction_id, receipt, plan, next_verification_at) IN (0, 4))
);
CREATE INDEX ON subscriptions (account_id);
CREATE UNIQUE INDEX subscriptions_grant_key ON subscriptions (account_id) WHERE receipt IS NULL;

-- Down Migration
DROP TABLE subscriptions, password_resets, sessions, accounts;
