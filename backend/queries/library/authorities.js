import sql from 'sql-template-tag';
import { pageAfter } from '../fragments.js';

export const HEADING = sql`a.id, a.kind, a.title, a.citation, a.court, a.jurisdiction, a.date`;

export const describeLibrary = (db) =>
  db.row(sql`
    WITH RECURSIVE found (name) AS (
      SELECT min(jurisdiction) FROM authorities
      UNION ALL
      SELECT (SELECT min(jurisdiction) FROM authorities WHERE jurisdiction > name)
      FROM found WHERE name IS NOT NULL)
    SELECT authorities AS count,
      ARRAY(SELECT name FROM found WHERE name IS NOT NULL) AS jurisdictions
    FROM library_totals`);

export const findAuthority = (db, id) =>
  db.row(sql`
    SELECT ${HEADING}, a.text,
      (SELECT count(*) FROM authority_citations c
       JOIN authorities cited ON cited.citation_key = c.cited_key
       WHERE c.citing_id = a.id) AS cites_count,
      (SELECT count(*) FROM authority_citations WHERE cited_key = a.citation_key) AS cited_by_count
    FROM authorities a WHERE a.id = ${id}`);

export const findAuthorityKey = (db, id) =>
  db.row(sql`SELECT citation_key FROM authorities WHERE id = ${id}`);

/** In the order in which they are first cited. */
export const listCited = (db, id, cursor) =>
  db.rows(sql`
    SELECT ${HEADING}, c.passage_ids[1] AS sort_key
    FROM authority_citations c JOIN authorities a ON a.citation_key = c.cited_key
    WHERE c.citing_id = ${id} ${pageAfter(['c.passage_ids[1]', 'a.id'], 'ASC', cursor)}`);

export const listCiting = (db, key, cursor) =>
  db.rows(sql`
    SELECT ${HEADING}, c.citing_date AS sort_key
    FROM authority_citations c JOIN authorities a ON a.id = c.citing_id
    WHERE c.cited_key = ${key} ${pageAfter(['c.citing_date', 'c.citing_id'], 'DESC', cursor)}`);
