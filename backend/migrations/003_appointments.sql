CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE appointments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES users,
  lawyer_id uuid NOT NULL REFERENCES users,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  mode text NOT NULL CHECK (mode IN ('video', 'phone', 'in_person')),
  summary sealed,
  phone sealed,
  -- A JSON list of names. While the check is pending, the lawyer is not given the summary.
  other_parties sealed,
  conflict_check text CHECK (conflict_check IN ('pending', 'cleared')),
  status text NOT NULL
    CHECK (status IN ('requested', 'confirmed', 'declined', 'cancelled', 'completed', 'no_show')),
  -- Who or what declined or cancelled it.
  ended_by text,
  respond_by timestamptz NOT NULL,
  -- When the payment was held. Until then the lawyer does not see the request.
  presented_at timestamptz,
  -- A new time that waits for the other party's answer.
  proposed_by text CHECK (proposed_by IN ('client', 'lawyer')),
  proposed_start_at timestamptz,
  proposal_lapses_at timestamptz,
  -- The client's refund deadline, once a move has set it apart from the start.
  refund_by timestamptz,
  -- The client asked for a move after that deadline, so no move extends it.
  asked_late boolean NOT NULL DEFAULT false,
  -- The SEQUENCE of the newest calendar invite; 0 until there has been one.
  calendar_sequence integer NOT NULL DEFAULT 0,
  -- When the next reminder is due, and the start that it was planned for.
  remind_at timestamptz,
  reminders_for timestamptz,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  UNIQUE (client_id, idempotency_key),
  CONSTRAINT cleared_before_confirmed
    CHECK (conflict_check <> 'pending' OR status IN ('requested', 'declined', 'cancelled')),
  CONSTRAINT lawyer_is_free
    EXCLUDE USING gist (lawyer_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('requested', 'confirmed')),
  CONSTRAINT client_is_free
    EXCLUDE USING gist (client_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('requested', 'confirmed'))
);
CREATE INDEX ON appointments (client_id, start_at, id);
CREATE INDEX ON appointments (lawyer_id, start_at, id);
CREATE INDEX ON appointments (lawyer_id, start_at, id) WHERE status = 'confirmed';
CREATE INDEX ON appointments (respond_by) WHERE status = 'requested';
CREATE INDEX ON appointments (remind_at) WHERE status = 'confirmed';
CREATE INDEX ON appointments (id) WHERE status = 'confirmed' AND reminders_for <> start_at;

-- A payment outlives a removed request, so it has no foreign key to it.
CREATE TABLE payments (
  appointment_id uuid PRIMARY KEY,
  payer_id uuid NOT NULL REFERENCES users,
  lawyer_id uuid NOT NULL REFERENCES users,
  -- Frozen until the hold has an outcome, so that every try sends the same request.
  payee_account_id text,
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  currency text NOT NULL,
  -- Where the money should end up, and where the payment service last said it is.
  goal text NOT NULL CHECK (goal IN ('hold', 'capture', 'return')),
  state text NOT NULL CHECK (state IN
    ('pending', 'held', 'captured', 'released', 'refunded', 'capture_refused', 'failed')),
  payment_id text,
  checkout_url text,
  dispute text CHECK (dispute IN ('open', 'refunded', 'dismissed')),
  disputed_at timestamptz,
  dispute_closed_at timestamptz,
  paid_out_at timestamptz,
  created_at timestamptz NOT NULL,
  -- Servers' clocks differ a little, so the 3 days alone cannot promise this.
  CONSTRAINT paid_out_is_final
    CHECK (paid_out_at IS NULL OR (goal = 'capture' AND dispute IS DISTINCT FROM 'open'))
);
CREATE INDEX ON payments (lawyer_id, created_at, appointment_id);

-- The ledger. A call is written before it is sent, and its id is its idempotency key.
CREATE TABLE payment_calls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appointment_id uuid NOT NULL REFERENCES payments,
  kind text NOT NULL CHECK (kind IN ('hold', 'capture', 'release', 'refund')),
  outcome text NOT NULL DEFAULT 'unknown',
  -- Tries since the service last answered.
  unanswered_tries integer NOT NULL DEFAULT 0,
  -- A try is waiting for its reply. If its process has died, next_try_at passes.
  is_under_way boolean NOT NULL DEFAULT false,
  next_try_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  UNIQUE (appointment_id, kind)
);
CREATE UNIQUE INDEX one_open_call_per_payment ON payment_calls (appointment_id)
  WHERE closed_at IS NULL;

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  appointment_id uuid NOT NULL UNIQUE REFERENCES appointments,
  client_id uuid NOT NULL REFERENCES users,
  lawyer_id uuid NOT NULL REFERENCES users,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL,
  show_name boolean NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reviews (lawyer_id, created_at, id);
