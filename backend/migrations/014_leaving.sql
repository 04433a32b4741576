CREATE TABLE export_tickets (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON posts (author_id, id);
CREATE INDEX ON answers (author_id, id);
CREATE INDEX ON reviews (client_id, id);
CREATE INDEX ON lawyer_profiles (user_id) WHERE status_reason IS NOT NULL;

-- A request can be under way while its account is deleted. Its row either commits first, and the
-- deletion waits for it and erases it, or it waits here for the deletion and is never stored.
CREATE FUNCTION has_left(user_id uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = user_id AND deleted_at IS NULL FOR KEY SHARE;
  RETURN NOT FOUND;
END $$;

CREATE FUNCTION refuse_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = 'account_exists';
END $$;

CREATE FUNCTION skip_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RETURN NULL;
END $$;

DO $$
DECLARE owned text[];
BEGIN
  FOREACH owned SLICE 1 IN ARRAY ARRAY[
    ['assistant_sessions', 'lawyer_id'],
    ['assistant_usage', 'lawyer_id'],
    ['attachments', 'uploader_id'],
    ['availability_rules', 'lawyer_id'],
    ['blocked_dates', 'lawyer_id'],
    ['calendar_feeds', 'user_id'],
    ['documents', 'owner_id'],
    ['followed_areas', 'user_id'],
    ['lawyer_profiles', 'user_id'],
    ['notice_settings', 'user_id'],
    ['other_licences', 'lawyer_id'],
    ['photos', 'user_id'],
    ['saved_lawyers', 'client_id'],
    ['saved_lawyers', 'lawyer_id'],
    ['sessions', 'user_id']
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER %2$s_has_left BEFORE INSERT ON %1$I
        FOR EACH ROW WHEN (has_left(NEW.%2$I)) EXECUTE FUNCTION refuse_row()',
      VARIADIC owned);
  END LOOP;
END $$;

-- Whatever caused a notice still happens; there is just nobody to tell.
CREATE TRIGGER user_id_has_left BEFORE INSERT ON notices
  FOR EACH ROW WHEN (has_left(NEW.user_id)) EXECUTE FUNCTION skip_row();
