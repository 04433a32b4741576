CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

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
  checks_conflicts boolean NOT NULL DEFAULT false,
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

-- Licences beyond the one in the profile.
CREATE TABLE other_licences (
  lawyer_id uuid NOT NULL REFERENCES users,
  jurisdiction text NOT NULL,
  bar_number text NOT NULL,
  verified_at timestamptz,
  PRIMARY KEY (lawyer_id, jurisdiction)
);
CREATE INDEX ON other_licences (bar_number_key(bar_number));

-- One row for each verified lawyer, holding only what Find filters and sorts by.
CREATE TABLE lawyer_listings (
  id uuid PRIMARY KEY REFERENCES users,
  relevance_rank integer NOT NULL,
  rating_rank integer NOT NULL,
  fee_cents integer NOT NULL,
  city_key text COLLATE "C" NOT NULL,
  -- The office as a point on the unit sphere, which has no seam at longitude 180.
  position cube,
  terms tsvector NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX ON lawyer_listings (relevance_rank, id);
CREATE INDEX ON lawyer_listings (rating_rank, id);
CREATE INDEX ON lawyer_listings (city_key, relevance_rank, id);
CREATE INDEX ON lawyer_listings (city_key, rating_rank, id);
CREATE INDEX ON lawyer_listings (relevance_rank, id) WHERE position IS NULL;
CREATE INDEX ON lawyer_listings (fee_cents);
CREATE INDEX ON lawyer_listings USING gist (position) WHERE position IS NOT NULL;
-- A pending list would be scanned whole by every search.
CREATE INDEX ON lawyer_listings USING gin (terms) WITH (fastupdate = off);

-- How many listings have each term. Searches are planned from it, and suggestions and near
-- spellings read its thousands of rows in place of millions.
CREATE TABLE listed_terms (
  term text COLLATE "C" NOT NULL,
  label text,
  lawyers integer NOT NULL,
  PRIMARY KEY (term) INCLUDE (lawyers, label)
);

-- Two spellings share a key when they are one slip apart, or sound alike.
CREATE FUNCTION spelling_keys(term text) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 10000
  RETURN array(SELECT overlay(term PLACING '' FROM n FOR 1) FROM generate_series(3, length(term) + 1) n)
    || metaphone(substr(term, 3, 255), 12);
CREATE INDEX ON listed_terms USING gin (spelling_keys(term)) WITH (fastupdate = off)
  WHERE term LIKE 'n:%';

CREATE FUNCTION letters_of(term text) RETURNS text[]
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN array(SELECT letter FROM string_to_table(term, NULL) letter ORDER BY letter COLLATE "C");

CREATE TABLE saved_lawyers (
  client_id uuid NOT NULL REFERENCES users,
  lawyer_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (lawyer_id, client_id)
);
CREATE INDEX ON saved_lawyers (client_id, created_at, lawyer_id);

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
