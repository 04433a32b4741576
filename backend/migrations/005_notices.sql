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
CREATE UNIQUE INDEX ON notices (user_id, subject_id, kind) WHERE collapses AND read_at IS NULL;
CREATE INDEX ON notices (mail_due_at) WHERE mail_due_at IS NOT NULL;
CREATE INDEX ON notices (push_due_at) WHERE push_due_at IS NOT NULL;

-- A phone that is signed in. It has no token while push is not allowed on it.
CREATE TABLE phones (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  push_token text UNIQUE
);
CREATE INDEX ON phones (user_id);

CREATE TABLE notice_settings (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Only the switches that the person has touched, such as {"mail.messages": false}.
  choices jsonb NOT NULL
);
