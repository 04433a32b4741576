-- Text arrives without case or accents. Each word is kept whole, so that it is found while it is
-- still being typed, and as a stem, so that "evicted" finds "eviction".
CREATE FUNCTION prose_words(folded text) RETURNS tsvector
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN strip(to_tsvector('simple', folded) || to_tsvector('english', folded));

-- Needs every word but the likes of "the". The last may be unfinished.
CREATE FUNCTION prose_query(finished text, last_word text) RETURNS tsquery
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE
    WHEN to_tsvector('english', last_word) = '' AND to_tsvector('english', finished) <> ''
      THEN plainto_tsquery('english', finished)
    ELSE plainto_tsquery('english', finished)
      && (plainto_tsquery('english', last_word) || to_tsquery('simple', last_word || ':*'))
  END;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  author_id uuid NOT NULL REFERENCES users,
  is_anonymous boolean NOT NULL DEFAULT false,
  type text NOT NULL CHECK (type IN ('question', 'discussion')),
  title text NOT NULL,
  body text NOT NULL,
  practice_area text,
  jurisdiction text,
  jurisdiction_key text,
  -- Its author's words are erased. The row stays to hold other people's answers.
  is_withdrawn boolean NOT NULL DEFAULT false,
  hidden boolean NOT NULL DEFAULT false,
  votes integer NOT NULL DEFAULT 0,
  -- These three follow the visible answers. The author's own replies leave a post unanswered.
  answer_count integer NOT NULL DEFAULT 0,
  is_answered boolean NOT NULL DEFAULT false,
  accepted_answer_id uuid,
  words tsvector NOT NULL,
  title_stems tsvector NOT NULL,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON posts (type, seq);
CREATE INDEX ON posts (type, practice_area, seq);
CREATE INDEX ON posts (type, jurisdiction_key, seq);
CREATE INDEX ON posts (type, jurisdiction_key, practice_area, seq);
CREATE INDEX ON posts (type, votes, seq);
CREATE INDEX ON posts (type, practice_area, votes, seq);
CREATE INDEX ON posts (type, jurisdiction_key, votes, seq);
CREATE INDEX ON posts (type, seq) WHERE NOT is_answered;
CREATE INDEX ON posts (type, jurisdiction_key, practice_area, seq) WHERE NOT is_answered;
CREATE INDEX ON posts (author_id, type, seq);
CREATE INDEX ON posts (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON posts (created_at, id) WHERE hidden;
CREATE INDEX ON posts USING gin (words);
CREATE INDEX ON posts USING gin (title_stems) WHERE type = 'question';

CREATE TABLE answers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  votes integer NOT NULL DEFAULT 0,
  -- Outlasts hiding, so that restoring the answer restores its acceptance.
  is_accepted boolean NOT NULL DEFAULT false,
  idempotency_key text,
  created_at timestamptz NOT NULL,
  edited_at timestamptz
);
CREATE INDEX ON answers (post_id, seq);
CREATE INDEX ON answers (post_id, is_accepted, votes, (-seq));
CREATE INDEX ON answers (author_id, seq);
CREATE INDEX ON answers (author_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON answers (created_at, id) WHERE hidden;

CREATE INDEX ON reviews (created_at, id) WHERE hidden;

-- A vote's target is a post or an answer. A report's may also be a review.
CREATE TABLE votes (
  target_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  value smallint NOT NULL CHECK (value IN (-1, 1)),
  PRIMARY KEY (target_id, user_id)
);
CREATE INDEX ON votes (user_id, target_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  target_id uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL,
  UNIQUE (target_id, reporter_id)
);
CREATE INDEX ON reports (seq) WHERE state = 'open';
CREATE INDEX ON reports (reporter_id, id);

-- Visible questions by the week they were asked in, which starts on a Monday in UTC.
CREATE TABLE question_counts (
  week date NOT NULL,
  practice_area text NOT NULL,
  questions integer NOT NULL,
  PRIMARY KEY (week, practice_area)
);
