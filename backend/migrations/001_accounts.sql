-- Every encrypted column has this type, so the catalogue lists them all.
CREATE DOMAIN sealed AS bytea;

-- What the stored data depends on; the server refuses settings that disagree.
CREATE TABLE deployment (
  only_row boolean PRIMARY KEY DEFAULT true CHECK (only_row),
  currency text NOT NULL,
  key_ids text[] NOT NULL,
  -- Keys that a rotation has replaced. Nothing may be sealed with them again.
  retired_key_ids text[] NOT NULL DEFAULT '{}'
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text COLLATE "C" UNIQUE,
  role text CHECK (role IN ('client', 'lawyer', 'moderator')),
  display_name text,
  -- The name without case or accents, by which moderators search.
  name_words tsvector,
  city text,
  lat double precision,
  lng double precision,
  time_zone text NOT NULL DEFAULT 'UTC',
  photo_id uuid,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE INDEX ON users USING gin (name_words);

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users,
  jpeg bytea NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  link_hash text NOT NULL UNIQUE,
  wrong_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hits integer NOT NULL,
  resets_at timestamptz NOT NULL
);

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null for the operator's own commands.
  moderator_id uuid REFERENCES users,
  action text NOT NULL,
  target_id uuid NOT NULL,
  reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_log (target_id, id);
CREATE INDEX ON audit_log (moderator_id, id);
CREATE INDEX ON audit_log (action, id);
