-- Statutes and opinions. They are public, so nothing here is sealed.
CREATE TABLE authorities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('case', 'statute')),
  title text NOT NULL,
  citation text NOT NULL,
  citation_key text NOT NULL UNIQUE,
  court text,
  jurisdiction text NOT NULL,
  date date,
  text text NOT NULL
);
