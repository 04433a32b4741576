import sql, { raw } from 'sql-template-tag';
import { allOf, planEachTime } from '../fragments.js';

/** For each span of terms, how many lawyers have one, and the terms themselves if they are few. */
export const countTerms = (db, spans) =>
  db.rows(
    planEachTime(sql`
    SELECT found.*
    FROM unnest(${spans.map(({ from }) => from)}::text[], ${spans.map(({ to }) => to)}::text[])
      WITH ORDINALITY AS span (first, last, place),
    LATERAL (
      SELECT coalesce(sum(lawyers), 0) AS lawyers,
        CASE WHEN count(*) <= 12 THEN coalesce(array_agg(term), '{}') END AS terms
      FROM (
        SELECT term, lawyers FROM listed_terms WHERE term BETWEEN span.first AND span.last
        ORDER BY term LIMIT 3000
      ) within_span
    ) found
    ORDER BY span.place`),
  );

export const findTermLabels = (db, { from, to }, limit) =>
  db.rows(
    planEachTime(sql`
    SELECT label FROM listed_terms WHERE term BETWEEN ${from} AND ${to}
    ORDER BY lawyers DESC, term LIMIT ${limit}`),
  );

/** For each name term, the listed ones that are a slip or two away, nearest and commonest first. */
export const findNearNameTerms = (db, terms) =>
  db.rows(
    planEachTime(sql`
    SELECT array(
      SELECT term FROM listed_terms, levenshtein(left(term, 255), left(typed, 255)) AS slips
      WHERE term LIKE 'n:%' AND spelling_keys(term) && spelling_keys(typed COLLATE "C")
        AND length(typed) >= 5 AND slips <= CASE WHEN length(typed) > 5 THEN 2 ELSE 1 END
      ORDER BY CASE WHEN letters_of(term) = letters_of(typed) THEN least(slips, 1) ELSE slips END
      FETCH FIRST ROW WITH TIES
    ) AS terms
    FROM unnest(${terms}::text[]) WITH ORDINALITY AS given (typed, place) ORDER BY place`),
  );

const RANK_COLUMNS = { relevance: raw('relevance_rank'), rating: raw('rating_rank') };

const point = ({ origin }) => sql`cube(${origin}::float8[])`;

const sortKey = (reading) => RANK_COLUMNS[reading.order] ?? sql`position <-> ${point(reading)}`;

function isNear(reading) {
  const inRadius = sql`position <@ cube_enlarge(${point(reading)}, ${reading.chord}, 3)
    AND position <-> ${point(reading)} <= ${reading.chord}`;
  // A lawyer without coordinates can still be found by city.
  return reading.cityKey === undefined ? inRadius : sql`(position IS NULL OR ${inRadius})`;
}

/** The rows that a reading's order covers and has not yet passed. */
function isAhead(reading) {
  const { order, unplaced, after } = reading;
  const passed = after && (order === 'distance' ? after.sortKey : Math.trunc(after.sortKey));
  return allOf(
    order === 'distance' && sql`position IS NOT NULL`,
    unplaced && sql`position IS NULL`,
    after && sql`(${sortKey(reading)}, id) > (${passed}, ${after.id})`,
  );
}

function matches(reading) {
  const { terms, notTerms, chord, maxRatingRank, maxFeeCents } = reading;
  return allOf(
    terms && sql`terms @@ ${terms}::tsquery`,
    notTerms && sql`NOT terms @@ ${notTerms}::tsquery`,
    chord !== undefined && isNear(reading),
    maxRatingRank && sql`rating_rank <= ${maxRatingRank}`,
    maxFeeCents !== undefined && sql`fee_cents <= ${maxFeeCents}`,
  );
}

// Filtering keeps the inner order. Repeating it outside would make the planner sort all of it.
const walkByRank = (reading, reach) => sql`
  SELECT id, sort_key FROM (
    SELECT *, ${sortKey(reading)} AS sort_key FROM lawyer_listings
    WHERE ${allOf(isAhead(reading), reading.cityKey !== undefined && sql`city_key = ${reading.cityKey}`)}
    ORDER BY sort_key, id LIMIT ${reach}
  ) ahead
  WHERE ${matches(reading)} LIMIT ${reading.limit}`;

// The index orders by distance alone, so ties are fetched whole and ordered last.
const walkByDistance = (reading, reach) => sql`
  SELECT * FROM (
    SELECT id, sort_key FROM (
      SELECT *, ${sortKey(reading)} AS sort_key FROM lawyer_listings WHERE ${isAhead(reading)}
      ORDER BY sort_key FETCH FIRST (${reach}) ROWS WITH TIES
    ) ahead
    WHERE ${matches(reading)} ORDER BY sort_key FETCH FIRST (${reading.limit}) ROWS WITH TIES
  ) tied
  ORDER BY sort_key, id LIMIT ${reading.limit}`;

/** The first matches among the next `reach` rows in sort order. */
export const walkListings = (db, reading, reach) =>
  db.rows(
    planEachTime((reading.order === 'distance' ? walkByDistance : walkByRank)(reading, reach)),
  );

/** The first among `most` matches, or among all if that is null. `collected` is how many were read. */
export const collectListings = (db, reading, most) =>
  db.rows(
    planEachTime(sql`
    WITH found AS MATERIALIZED (
      SELECT id, ${sortKey(reading)} AS sort_key FROM lawyer_listings
      WHERE ${matches(reading)} AND ${isAhead(reading)}
    ), kept AS (SELECT * FROM found LIMIT ${most})
    SELECT *, (SELECT count(*) FROM kept) AS collected FROM kept ORDER BY sort_key, id LIMIT ${reading.limit}`),
  );
