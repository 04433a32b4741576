CREATE DOMAIN assistant_mode AS text CHECK (VALUE IN ('research', 'review', 'draft'));

CREATE TABLE assistant_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lawyer_id uuid NOT NULL REFERENCES users,
  mode assistant_mode NOT NULL,
  title sealed,
  -- The document last attached, and the answers last given in a draft's form.
  document_id uuid REFERENCES documents ON DELETE SET NULL,
  draft sealed,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON assistant_sessions (lawyer_id, updated_at, id);
CREATE INDEX ON assistant_sessions (document_id) WHERE document_id IS NOT NULL;

CREATE TABLE assistant_turns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL REFERENCES assistant_sessions ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('user', 'assistant')),
  question_id uuid UNIQUE REFERENCES assistant_turns ON DELETE CASCADE
    CHECK ((question_id IS NOT NULL) = (role = 'assistant')),
  mode assistant_mode NOT NULL,
  status text NOT NULL CHECK (status IN ('writing', 'complete', 'cut_off', 'stopped', 'failed')),
  content sealed NOT NULL,
  -- JSON: an answer's sources and checks, or the form behind a question.
  details sealed,
  attachment_id uuid REFERENCES documents ON DELETE SET NULL,
  tokens integer NOT NULL DEFAULT 0,
  -- When the process that writes the answer last showed that it is alive.
  heard_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON assistant_turns (session_id, position);
CREATE INDEX ON assistant_turns (attachment_id) WHERE attachment_id IS NOT NULL;
CREATE INDEX ON assistant_turns (session_id) WHERE status = 'writing';

-- Counted apart from the turns, so that deleting a session gives nothing back.
CREATE TABLE assistant_usage (
  lawyer_id uuid NOT NULL REFERENCES users,
  day date NOT NULL,
  turns integer NOT NULL CHECK (turns >= 0),
  PRIMARY KEY (lawyer_id, day)
);
