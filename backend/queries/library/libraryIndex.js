import sql from 'sql-template-tag';

/** Waits for any other import's batch to finish. Searches do not wait. */
export const lockLibrary = (db) => db.row(sql`SELECT next_passage FROM library_totals FOR UPDATE`);

export const findByKeys = (db, records) =>
  db.rows(sql`
    SELECT id, citation_key, digest, segment, first_passage, passage_count FROM authorities
    WHERE citation_key = ANY(${records.map(({ citationKey }) => citationKey)})`);

export const deleteAuthorities = (db, authorities) =>
  db.rows(sql`
    WITH gone AS (
      DELETE FROM authorities WHERE id = ANY(${authorities.map(({ id }) => id)})
      RETURNING passage_count)
    UPDATE library_totals SET
      authorities = authorities - (SELECT count(*) FROM gone),
      passages = passages - (SELECT coalesce(sum(passage_count), 0) FROM gone)`);

export async function insertAuthorities(db, { authorities, passages, citations }) {
  await db.rows(sql`
    INSERT INTO authorities (id, kind, title, citation, citation_key, court, jurisdiction, date,
      text, digest, name_terms, segment, first_passage, passage_count)
    SELECT * FROM json_to_recordset(${JSON.stringify(authorities)}) AS given (
      id uuid, kind text, title text, citation text, "citationKey" text, court text,
      jurisdiction text, date date, text text, digest text, "nameTerms" text[], segment int,
      "firstPassage" int, "passageCount" int)`);
  await db.rows(sql`
    INSERT INTO authority_passages (id, authority_id, start, is_separate_opinion, mentions, text)
    SELECT * FROM json_to_recordset(${JSON.stringify(passages)}) AS given (
      id int, "authorityId" uuid, start int, "isSeparateOpinion" boolean, mentions json, text text)`);
  // An authority without a date is listed as the oldest.
  await db.rows(sql`
    INSERT INTO authority_citations (citing_id, cited_key, citing_date, passage_ids)
    SELECT id, key, coalesce(date, '1000-01-01'), "passageIds"
    FROM json_to_recordset(${JSON.stringify(citations)})
      AS given (id uuid, key text, date date, "passageIds" int[])`);
  await db.rows(sql`
    UPDATE library_totals SET
      authorities = authorities + ${authorities.length},
      passages = passages + ${passages.length},
      next_passage = next_passage + ${passages.length}`);
}

export const readSegment = (db, segment) =>
  db.rows(sql`SELECT term, entries FROM library_postings WHERE segment = ${segment}`);

export const deletePostings = (db, segment, changes) =>
  db.rows(sql`
    DELETE FROM library_postings
    WHERE segment = ${segment} AND term = ANY(${changes.map(({ term }) => term)})`);

/** A change is a term's `entries` in the segment, and how far its `passages` and `uses` move. */
export function insertPostings(db, segment, changes) {
  const rows = changes.map((change) => ({ ...change, entries: change.entries.toString('base64') }));
  return db.rows(sql`
    WITH changes AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
        AS given (term text, entries text, passages int, uses int)),
    stored AS (
      INSERT INTO library_postings (term, segment, entries)
      SELECT term, ${segment}, decode(entries, 'base64') FROM changes WHERE entries <> '')
    INSERT INTO library_terms AS t (term, passages, uses) SELECT term, passages, uses FROM changes
    ON CONFLICT (term) DO UPDATE
      SET passages = t.passages + excluded.passages, uses = t.uses + excluded.uses`);
}

export const refreshStatistics = (db) =>
  db.rows(sql`
    ANALYZE authorities, authority_passages (id, authority_id), authority_citations (citing_id,
      cited_key), library_postings (term, segment), library_terms (term)`);
