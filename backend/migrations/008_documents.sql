CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('upload', 'draft')),
  name sealed NOT NULL,
  text sealed NOT NULL,
  -- The upload as it came, since its text may be cut or incomplete.
  file sealed CHECK ((file IS NOT NULL) = (kind = 'upload')),
  format text CHECK (format IN ('pdf', 'docx')),
  size_bytes integer NOT NULL,
  truncated boolean NOT NULL DEFAULT false,
  -- Our own sentences about the reading. They quote nothing from the file.
  notices text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX documents_by_owner ON documents (owner_id, created_at, id);
