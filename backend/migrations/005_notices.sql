CREATE TABLE notices (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  -- The appointment, conversation, post or other thing that the notice is about.
  subject_id uuid NOT NULL,
  -- The other person in it, whose name is looked up when the notice is shown.
  person_id uuid REFERENCES users,
  details jsonb NOT NULL,
  collapses boolean NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  -- When each channel is next tried. Null once nothing is owed.
  mail_due_at timestamptz,
  push_due_at timestamptz
);
CREATE INDEX ON notices (user_id, created_at, id);
CREATE INDEX ON notices (user_id, subject_id) WHERE read_at IS NULL;
CREATE UNIQUE INDEX ON notices (user_id, subject_id, kind) WHERE collapses;
CREATE INDEX ON notices (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX ON notices (push_due_at) WHERE push_due_at IS NOT NULL;

-- A signed-in phone whose owner has allowed push, or has denied it and so has no token.
CREATE TABLE phones (
  -- Known only to the push gateway, which names it when the token has died.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  push_token text UNIQUE
);

CREATE TABLE notice_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Only the switches that the person has touched, such as {"mail.messages": false}.
  choices jsonb NOT NULL
);

CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users,
  token sealed NOT NULL,
  token_hash text NOT NULL UNIQUE
);
