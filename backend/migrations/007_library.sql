-- Statutes and opinions. They are public, so nothing here is sealed.
CREATE TABLE authorities (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('case', 'statute')),
  title text NOT NULL,
  citation text NOT NULL,
  citation_key text NOT NULL UNIQUE,
  court text,
  jurisdiction text NOT NULL,
  date date,
  text text NOT NULL,
  digest text NOT NULL,
  name_terms text[] NOT NULL,
  segment integer NOT NULL,
  first_passage integer NOT NULL,
  passage_count integer NOT NULL
);
CREATE INDEX ON authorities USING gin (name_terms) WITH (fastupdate = off);
CREATE INDEX ON authorities (jurisdiction);

-- An authority's passages have consecutive ids, which are never used again.
CREATE TABLE authority_passages (
  id integer PRIMARY KEY,
  authority_id uuid NOT NULL REFERENCES authorities ON DELETE CASCADE,
  start integer NOT NULL,
  is_separate_opinion boolean NOT NULL,
  mentions json NOT NULL,
  text text NOT NULL
);
CREATE INDEX ON authority_passages (authority_id);

-- The cited side is a key, so a link appears whichever of the two is imported first.
CREATE TABLE authority_citations (
  citing_id uuid NOT NULL REFERENCES authorities ON DELETE CASCADE,
  cited_key text NOT NULL,
  citing_date date NOT NULL,
  passage_ids integer[] NOT NULL,
  PRIMARY KEY (citing_id, cited_key)
);
CREATE INDEX ON authority_citations (cited_key, citing_date, citing_id);

-- Where each term occurs. A segment is one batch of an import, named by its first passage.
CREATE TABLE library_postings (
  term text COLLATE "C" NOT NULL,
  segment integer NOT NULL,
  entries bytea NOT NULL,
  PRIMARY KEY (term, segment)
);
ALTER TABLE library_postings ALTER entries SET STORAGE EXTERNAL;
CREATE INDEX ON library_postings (segment);

CREATE TABLE library_terms (
  term text COLLATE "C" PRIMARY KEY,
  passages integer NOT NULL,
  uses bigint NOT NULL
) WITH (fillfactor = 50);

-- One row, which an import locks for each batch.
CREATE TABLE library_totals (
  authorities integer NOT NULL,
  passages integer NOT NULL,
  next_passage integer NOT NULL
);
INSERT INTO library_totals VALUES (0, 0, 1);
