import sql from 'sql-template-tag';
import { planEachTime } from '../fragments.js';

const MAX_CITING = 50;

const CAPTION = sql`id, kind, title, citation, citation_key, court, date`;

export const findCited = (db, keys) =>
  db.rows(sql`SELECT ${CAPTION} FROM authorities WHERE citation_key = ANY(${keys})`);

/** The cases in these volumes ("347 us"), each with its first page. The range uses the key's index. */
export const findInVolumes = (db, books) =>
  db.rows(
    planEachTime(sql`
    SELECT ${CAPTION}, book, split_part(citation_key, ' ', 3)::int AS page
    FROM unnest(${books}::text[]) AS book
    JOIN authorities ON citation_key BETWEEN book || ' 0' AND book || ' 999999999'
    WHERE starts_with(citation_key, book || ' ') AND citation_key ~ '^[^ ]+ [^ ]+ [0-9]{1,9}$'`),
  );

export const readCitedText = async (db, id) =>
  (await db.row(sql`SELECT text FROM authorities WHERE id = ${id}`)).text;

/** The passage in which each of the latest authorities to cite this key first does so. */
export const readCitingPassages = (db, key) =>
  db.rows(sql`
    SELECT p.text, p.mentions FROM authority_citations c
    JOIN authority_passages p ON p.id = c.passage_ids[1]
    WHERE c.cited_key = ${key} ORDER BY c.citing_date DESC, c.citing_id DESC LIMIT ${MAX_CITING}`);
