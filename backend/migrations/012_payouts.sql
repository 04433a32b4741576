-- Money that the operator has sent to a lawyer. Its payments have its time as their paid_out_at.
CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lawyer_id uuid NOT NULL REFERENCES users,
  -- 1, 2, 3... for each lawyer. A moderator names the one they mean, so a repeat is refused.
  number integer NOT NULL,
  amount_cents bigint NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (lawyer_id, number)
);

-- Where a deleted lawyer is to be paid, for as long as they are owed anything.
CREATE TABLE kept_payout_accounts (
  lawyer_id uuid PRIMARY KEY REFERENCES users,
  payout_account_id sealed NOT NULL
);

CREATE INDEX ON payments (created_at, appointment_id) WHERE dispute = 'open';
CREATE INDEX ON payments (created_at, appointment_id)
  WHERE paid_out_at IS NULL AND goal = 'capture' AND state IN ('held', 'captured') AND amount_cents > 0;
CREATE INDEX ON payments (lawyer_id, created_at, appointment_id)
  WHERE paid_out_at IS NULL AND goal = 'capture' AND state IN ('held', 'captured') AND amount_cents > 0;
