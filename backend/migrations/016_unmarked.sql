CREATE INDEX ON appointments (lawyer_id, start_at, id) WHERE status = 'confirmed';
