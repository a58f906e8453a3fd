-- Up Migration

-- A guest's card has no account and no question.
-- The media ids are not foreign keys: the row of failed media is deleted, and its id then answers 404.
CREATE TABLE cards (
  id uuid PRIMARY KEY,
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  question jsonb,
  card_text jsonb NOT NULL,
  image_media_id uuid,
  audio_media_id uuid,
  -- Page cursors hold milliseconds.
  created_at timestamptz(3) NOT NULL,
  CHECK ((account_id IS NULL) = (question IS NULL))
);
CREATE INDEX ON cards (account_id, created_at, id);

CREATE TABLE card_tombstones (
  card_id uuid NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (card_id, account_id)
);
CREATE INDEX ON card_tombstones (account_id);

-- Catalog media has no card_id, so it outlives every card that refers to it.
-- Pending media has generation_input, and ready media has bytes.
CREATE TABLE media (
  id uuid PRIMARY KEY,
  card_id uuid REFERENCES cards ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('image', 'audio')),
  generation_input jsonb,
  content_type text,
  bytes bytea,
  CHECK (num_nulls(generation_input, bytes) = 1),
  CHECK ((content_type IS NULL) = (bytes IS NULL))
);
CREATE INDEX ON media (card_id);
-- JPEG and MP3 are already compressed.
ALTER TABLE media ALTER COLUMN bytes SET STORAGE EXTERNAL;

-- The cascades evict an entry whose picture or audio failed.
CREATE TABLE catalog_cards (
  catalog_id text NOT NULL,
  language text NOT NULL,
  age_band text NOT NULL,
  card_text jsonb NOT NULL,
  image_media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  audio_media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  PRIMARY KEY (catalog_id, language, age_band)
);

-- Down Migration
DROP TABLE catalog_cards, media, card_tombstones, cards;
