-- Most accounts have a row or two, and for those any plan will do: read them all, then sort. One
-- with thousands needs its index's order. So the planner is told that each has a hundred.
ALTER TABLE appointments ALTER client_id SET (n_distinct = -0.01), ALTER lawyer_id SET (n_distinct = -0.01);
ALTER TABLE conversations ALTER client_id SET (n_distinct = -0.01), ALTER lawyer_id SET (n_distinct = -0.01);
ALTER TABLE reviews ALTER client_id SET (n_distinct = -0.01), ALTER lawyer_id SET (n_distinct = -0.01);
ALTER TABLE answers ALTER author_id SET (n_distinct = -0.01), ALTER post_id SET (n_distinct = -0.01);
ALTER TABLE posts ALTER author_id SET (n_distinct = -0.01);
ALTER TABLE payments ALTER lawyer_id SET (n_distinct = -0.01);
ALTER TABLE messages ALTER conversation_id SET (n_distinct = -0.01);
ALTER TABLE notices ALTER user_id SET (n_distinct = -0.01);
ALTER TABLE saved_lawyers ALTER client_id SET (n_distinct = -0.01);
ALTER TABLE documents ALTER owner_id SET (n_distinct = -0.01);
ALTER TABLE assistant_sessions ALTER lawyer_id SET (n_distinct = -0.01);
ALTER TABLE assistant_turns ALTER session_id SET (n_distinct = -0.01);

CREATE INDEX ON appointments (created_at) WHERE status = 'requested' AND presented_at IS NULL;
CREATE INDEX ON lawyer_profiles (bar_number_key(pending_changes ->> 'barNumber'))
  WHERE waiting_since IS NOT NULL;

-- Deleting an account looks for its owner's name in every reason that anyone has given.
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX ON audit_log USING gin (reason gin_trgm_ops) WITH (fastupdate = off)
  WHERE reason IS NOT NULL;
CREATE INDEX ON reports USING gin (reason gin_trgm_ops) WITH (fastupdate = off);
