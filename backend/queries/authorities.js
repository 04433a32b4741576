import sql from 'sql-template-tag';
import { assignments, columnsAndValues } from './fragments.js';

export const upsertAuthority = (db, fields) =>
  db.row(sql`
    INSERT INTO authorities ${columnsAndValues(fields)}
    ON CONFLICT (citation_key) DO UPDATE SET ${assignments(fields)}
    RETURNING id`);

export const matchAuthorities = (db, words) =>
  db.rows(sql`
    SELECT id, title, citation, text FROM authorities
    WHERE to_tsvector('english', text) @@ to_tsquery('simple', ${words.join(' | ')}) LIMIT 5`);
