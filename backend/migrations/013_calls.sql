-- One person's place in an appointment's room, and the record that they came.
CREATE TABLE call_seats (
  appointment_id uuid NOT NULL REFERENCES appointments,
  -- A moved appointment has a new room, which nobody has joined yet.
  start_at timestamptz NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  -- Tells the device that holds the seat from one that held it before. Null once the room closes.
  visit_id uuid,
  socket_id text NOT NULL,
  -- The newest attempt to connect that this side asked for.
  round integer NOT NULL,
  PRIMARY KEY (appointment_id, start_at, user_id)
);
CREATE INDEX ON call_seats (user_id);
CREATE INDEX ON call_seats (appointment_id) WHERE visit_id IS NOT NULL;

-- A phone's browser trades its ticket, once, for a pass to one room. Signing out voids both.
CREATE TABLE call_tickets (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  appointment_id uuid NOT NULL REFERENCES appointments,
  ticket_hash text UNIQUE,
  pass_hash text UNIQUE,
  issued_at timestamptz NOT NULL,
  PRIMARY KEY (session_id, appointment_id)
);
