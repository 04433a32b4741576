-- Where the Socket.IO adapter passes events that are too large for NOTIFY. They arrive encrypted.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);
