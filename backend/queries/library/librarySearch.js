import sql, { empty, join } from 'sql-template-tag';
import { allOf, planEachTime } from '../fragments.js';
import { HEADING } from './authorities.js';

const MAX_NAMESAKES = 1000;
const MAX_NAMED = 100;
const MAX_CITING = 100;

const isFiltered = (filters) => Object.values(filters).some(Boolean);

const passes = ({ kind, jurisdiction, from, to }) =>
  allOf(
    kind && sql`a.kind = ${kind}`,
    jurisdiction && sql`lower(a.jurisdiction) = lower(${jurisdiction})`,
    from && sql`a.date >= ${from}`,
    to && sql`a.date <= ${to}`,
  );

export const countTerms = (db, terms) =>
  db.rows(sql`
    SELECT given.term, coalesce(t.passages, 0) AS passages, coalesce(t.uses, 0) AS uses,
      (SELECT passages FROM library_totals) AS all_passages
    FROM unnest(${terms}::text[]) AS given (term) LEFT JOIN library_terms t ON t.term = given.term`);

/** Each term's entries, from as many segments as begin within `maxBytes`. */
export const readPostings = (db, terms, maxBytes) =>
  db.rows(sql`
    SELECT term, string_agg(entries, '' ORDER BY segment) AS entries
    FROM (
      SELECT *, sum(length(entries)) OVER (PARTITION BY term ORDER BY segment) AS reached
      FROM library_postings WHERE term = ANY(${terms})) AS lists
    WHERE reached - length(entries) < ${maxBytes}
    GROUP BY term`);

/** The first `limit` of these passages whose authorities pass the filters. */
export const firstPassing = (db, ids, filters, limit) =>
  db.rows(sql`
    SELECT given.id, found.authority_id
    FROM unnest(${ids}::int[]) WITH ORDINALITY AS given (id, place),
    LATERAL (
      SELECT p.authority_id FROM authority_passages p
      ${isFiltered(filters) ? sql`JOIN authorities a ON a.id = p.authority_id` : empty}
      WHERE p.id = given.id AND ${passes(filters)} LIMIT 1) AS found
    ORDER BY given.place LIMIT ${limit}`);

export const readPassages = (db, ids) =>
  db.rows(sql`
    SELECT ${HEADING}, a.citation_key AS key, p.id AS passage_id, p.start, p.text AS passage,
      p.is_separate_opinion, p.mentions
    FROM authority_passages p JOIN authorities a ON a.id = p.authority_id
    WHERE p.id = ANY(${ids}::int[]) ORDER BY p.id`);

const citingPassages = (key) => sql`
  SELECT unnest(passage_ids) FROM (
    SELECT passage_ids FROM authority_citations WHERE cited_key = ${key}
    ORDER BY citing_date DESC, citing_id DESC LIMIT ${MAX_CITING}) AS latest`;

export const listCitingPassages = async (db, key) =>
  (await db.row(sql`SELECT ARRAY(${citingPassages(key)}) AS ids`)).ids;

const CANDIDATE = sql`a.id, a.citation_key AS key, a.date, a.name_terms, a.first_passage, a.passage_count`;

/** The first authorities with these keys: the passages that cite each, and which `matchedIds` do. */
export const readCandidates = (db, { keys, limit, matchedIds, filters }) =>
  db.rows(sql`
    SELECT ${CANDIDATE}, ARRAY(${citingPassages(sql`a.citation_key`)}) AS citing_passages,
      ARRAY(
        SELECT citing_id::text FROM authority_citations
        WHERE cited_key = a.citation_key AND citing_id = ANY(${matchedIds}::uuid[])) AS citing_ids
    FROM (
      SELECT a.* FROM unnest(${keys}::text[]) WITH ORDINALITY AS given (key, place)
      JOIN authorities a ON a.citation_key = given.key
      WHERE ${passes(filters)} ORDER BY given.place LIMIT ${limit}) AS a`);

/**
 * The authorities that a query cites, then those that it names, most cited first: the title holds
 * every word of the query, or the query holds the whole title around a "v.".
 */
export function findNamed(db, { keys, nameTerms, parties }, filters) {
  const names = [
    sql`false`,
    ...(nameTerms.length > 0 ? [sql`a.name_terms @> ${nameTerms}`] : []),
    // IS TRUE keeps the second test off the index, where it would read every title with any word.
    ...parties.map(
      (pair) => sql`(a.name_terms @> ${pair} AND (a.name_terms <@ ${nameTerms}) IS TRUE)`,
    ),
  ];
  return db.rows(
    planEachTime(sql`
    SELECT *, key = ANY(${keys}) AS is_cited FROM (
      SELECT ${CANDIDATE} FROM authorities a
      WHERE a.citation_key = ANY(${keys}) AND ${passes(filters)}
      UNION (
        SELECT ${CANDIDATE} FROM authorities a
        WHERE (${join(names, ' OR ')}) AND ${passes(filters)} LIMIT ${MAX_NAMESAKES})) AS named
    ORDER BY array_position(${keys}, key),
      (SELECT count(*) FROM (${citingPassages(sql`named.key`)}) AS citing) DESC, key
    LIMIT ${MAX_NAMED}`),
  );
}
