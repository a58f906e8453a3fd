-- Up Migration
CREATE TABLE reports (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reason text NOT NULL,
  question text NOT NULL,
  age integer NOT NULL,
  language text NOT NULL,
  card_text jsonb NOT NULL,
  image_bytes bytea,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE event_counts (
  received_on date NOT NULL,
  event_name text NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (received_on, event_name)
);

-- A time of day could be matched with a proxy's access log, so only the date is stored.
CREATE TABLE crash_reports (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  received_on date NOT NULL,
  error_name text NOT NULL,
  stack_frames text[] NOT NULL,
  platform text NOT NULL,
  app_version text NOT NULL
);

-- Down Migration
DROP TABLE crash_reports, event_counts, reports;
