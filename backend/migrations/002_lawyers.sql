CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE lawyer_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  bio text NOT NULL,
  practice_areas text[] NOT NULL,
  jurisdiction text NOT NULL,
  bar_number text NOT NULL,
  languages text[] NOT NULL,
  fee_cents integer NOT NULL CHECK (fee_cents >= 0),
  consult_minutes integer NOT NULL,
  office_address text,
  payout_account_id text,
  status text NOT NULL
    CHECK (status IN ('pending_verification', 'verified', 'rejected', 'suspended')),
  status_reason text,
  verified_at timestamptz,
  -- A new name, bar number or jurisdiction that waits for a moderator.
  pending_changes jsonb,
  -- Set while something waits for a moderator.
  waiting_since timestamptz,
  -- Counts changes of credentials, so that a moderator approves only what they have read.
  revision integer NOT NULL DEFAULT 1,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg double precision
    GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 1)) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON lawyer_profiles (waiting_since, user_id) WHERE waiting_since IS NOT NULL;
CREATE INDEX ON lawyer_profiles (status, created_at, user_id);

-- "NY-004521" and "ny 4521" are one number.
CREATE FUNCTION bar_number_key(bar_number text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(
    regexp_replace(lower(bar_number), '[^[:alnum:]]', '', 'g'), '(?<![0-9])0+', '', 'g');
CREATE INDEX ON lawyer_profiles (bar_number_key(bar_number));

-- One row for each verified lawyer, holding only what Find filters and sorts by.
CREATE TABLE lawyer_listings (
  id uuid PRIMARY KEY REFERENCES lawyer_profiles ON DELETE CASCADE,
  relevance_rank integer NOT NULL,
  rating_rank integer NOT NULL,
  rating_avg double precision,
  fee_cents integer NOT NULL,
  city_key text NOT NULL,
  practice_areas text[] NOT NULL,
  -- The office as a point on the unit sphere, which has no seam at longitude 180.
  position cube,
  name_words tsvector NOT NULL,
  headline_words tsvector NOT NULL,
  profile_words tsvector NOT NULL
);
CREATE INDEX ON lawyer_listings (relevance_rank, id);
CREATE INDEX ON lawyer_listings (rating_rank, id);
CREATE INDEX ON lawyer_listings (city_key, relevance_rank, id);
CREATE INDEX ON lawyer_listings (city_key, rating_rank, id);
CREATE INDEX ON lawyer_listings (relevance_rank, id) WHERE position IS NULL;
CREATE INDEX ON lawyer_listings (fee_cents);
CREATE INDEX ON lawyer_listings USING gist (position);
CREATE INDEX ON lawyer_listings USING gin (practice_areas);
CREATE INDEX ON lawyer_listings USING gin (name_words);
CREATE INDEX ON lawyer_listings USING gin (headline_words);
CREATE INDEX ON lawyer_listings USING gin (profile_words);

-- Distinct cities and name words, so that suggestions and near spellings read thousands of rows
-- and not millions.
CREATE TABLE listed_cities (
  key text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  lawyers integer NOT NULL
);

CREATE TABLE listed_name_words (
  word text PRIMARY KEY,
  lawyers integer NOT NULL
);
CREATE INDEX ON listed_name_words USING gist (word gist_trgm_ops);

CREATE TABLE availability_rules (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  lawyer_id uuid NOT NULL REFERENCES users,
  weekday smallint NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_min smallint NOT NULL,
  end_min smallint NOT NULL,
  slot_minutes smallint NOT NULL CHECK (slot_minutes > 0),
  CHECK (0 <= start_min AND start_min < end_min AND end_min <= 1440)
);
CREATE INDEX ON availability_rules (lawyer_id);

CREATE TABLE blocked_dates (
  lawyer_id uuid NOT NULL REFERENCES users,
  date date NOT NULL,
  PRIMARY KEY (lawyer_id, date)
);
