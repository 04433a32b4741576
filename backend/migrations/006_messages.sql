CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES users,
  lawyer_id uuid NOT NULL REFERENCES users,
  -- A block or a deleted account also closes a conversation, and leaves its stage as it was.
  stage text NOT NULL CHECK (stage IN ('request', 'open', 'closed')),
  client_blocks boolean NOT NULL DEFAULT false,
  lawyer_blocks boolean NOT NULL DEFAULT false,
  last_seq integer NOT NULL DEFAULT 0,
  active_at timestamptz NOT NULL,
  UNIQUE (client_id, lawyer_id)
);
CREATE INDEX ON conversations (client_id, active_at, id);
CREATE INDEX ON conversations (lawyer_id, active_at, id);
CREATE INDEX ON conversations (lawyer_id, active_at, id) WHERE stage = 'request';

CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  uploader_id uuid NOT NULL REFERENCES users,
  name sealed NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL,
  content sealed NOT NULL,
  thumbnail sealed,
  -- Null once a message carries it.
  unsent_since timestamptz
);
CREATE INDEX ON attachments (conversation_id);
CREATE INDEX ON attachments (unsent_since) WHERE unsent_since IS NOT NULL;

CREATE TABLE messages (
  -- Made by the sender, so that a resend is stored once.
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  -- 1, 2, 3... with no gaps, so a reader can tell that it has missed one.
  seq integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  body sealed NOT NULL,
  attachment_id uuid REFERENCES attachments,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (conversation_id, seq)
);
CREATE INDEX ON messages (recipient_id, conversation_id, seq) WHERE read_at IS NULL;
CREATE INDEX ON messages (attachment_id) WHERE attachment_id IS NOT NULL;
