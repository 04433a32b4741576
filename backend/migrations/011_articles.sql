CREATE TABLE articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('news', 'guide', 'faq')),
  title text NOT NULL,
  summary text,
  body_markdown text NOT NULL,
  practice_areas text[] NOT NULL,
  tags text[] NOT NULL,
  words tsvector NOT NULL,
  -- Counts saves, so that one moderator does not overwrite another's.
  revision integer NOT NULL DEFAULT 1,
  is_published boolean NOT NULL DEFAULT false,
  -- The first publication. Publishing again keeps the date and tells nobody twice.
  published_at timestamptz,
  -- Followers are told in order of id, and this is the last one told. Null once all are.
  told_up_to uuid DEFAULT '00000000-0000-0000-0000-000000000000',
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON articles (published_at, id) WHERE is_published;
CREATE INDEX ON articles (updated_at, id) WHERE NOT is_published;
CREATE INDEX ON articles (published_at) WHERE is_published AND told_up_to IS NOT NULL;
CREATE INDEX ON articles USING gin (practice_areas);
CREATE INDEX ON articles USING gin (words);

CREATE TABLE followed_areas (
  user_id uuid NOT NULL REFERENCES users,
  practice_area text NOT NULL,
  PRIMARY KEY (user_id, practice_area)
);
CREATE INDEX ON followed_areas (practice_area, user_id);
