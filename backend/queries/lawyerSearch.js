import sql, { raw } from 'sql-template-tag';
import { allOf } from './fragments.js';

const WORD_COLUMNS = {
  name: raw('name_words'),
  headline: raw('headline_words'),
  profile: raw('profile_words'),
};
const RANK_COLUMNS = { relevance: raw('relevance_rank'), rating: raw('rating_rank') };

const matches = (scope, words) => sql`${WORD_COLUMNS[scope]} @@ ${words}::tsquery`;
const point = (origin) => sql`cube(${origin}::float8[])`;

function isNear({ origin, chord, cityKey }) {
  const inRadius = sql`position <@ cube_enlarge(${point(origin)}, ${chord}, 3)
    AND position <-> ${point(origin)} <= ${chord}`;
  // A lawyer without coordinates can still be found by city.
  return cityKey === undefined ? inRadius : sql`(position IS NULL OR ${inRadius})`;
}

function conditions(filters, { within, outside, unplaced }) {
  const { words, area, cityKey, chord, minRating, maxFeeCents } = filters;
  return allOf(
    within && matches(within, words),
    outside && sql`NOT ${matches(outside, words)}`,
    unplaced && sql`position IS NULL`,
    area && sql`practice_areas @> ${[area]}`,
    cityKey !== undefined && sql`city_key = ${cityKey}`,
    chord !== undefined && isNear(filters),
    minRating !== undefined && sql`rating_avg >= ${minRating}`,
    maxFeeCents !== undefined && sql`fee_cents <= ${maxFeeCents}`,
  );
}

const byRank = (where, rank, after, limit) => sql`
  SELECT id, ${rank} AS sort_key FROM lawyer_listings
  WHERE ${allOf(where, after && sql`(${rank}, id) > (${Math.trunc(after.sortKey)}, ${after.id})`)}
  ORDER BY ${rank}, id LIMIT ${limit}`;

// The index orders by distance alone, so ties are fetched whole and ordered by the outer query.
const byDistance = (where, distance, after, limit) => sql`
  SELECT id, ${distance} AS sort_key FROM lawyer_listings
  WHERE position IS NOT NULL
    AND ${allOf(where, after && sql`(${distance}, id) > (${after.sortKey}, ${after.id})`)}
  ORDER BY sort_key FETCH FIRST (${limit}) ROWS WITH TIES`;

/** Up to `limit` lawyers of one group of results, in order, starting beyond `after`. */
export function findListings(db, filters, group, after, limit) {
  const where = conditions(filters, group);
  const found =
    group.order === 'distance'
      ? byDistance(where, sql`position <-> ${point(filters.origin)}`, after, limit)
      : byRank(where, RANK_COLUMNS[group.order], after, limit);
  return db.rows(sql`
    SELECT found.id, found.sort_key, u.display_name, u.photo_id, u.city, u.lat, u.lng,
      p.practice_areas, p.jurisdiction, p.rating_avg, p.rating_count, p.fee_cents, p.consult_minutes
    FROM (SELECT * FROM (${found}) tied ORDER BY sort_key, id LIMIT ${limit}) found
    JOIN users u ON u.id = found.id
    JOIN lawyer_profiles p ON p.user_id = found.id
    ORDER BY found.sort_key, found.id`);
}

/** Listed name words within `edits` of `word`, or with the same letters in another order. */
export const findNearNameWords = (db, word, edits) =>
  db.rows(sql`
    SELECT word
    FROM (SELECT word FROM listed_name_words ORDER BY word <-> ${word} LIMIT 200) similar_words,
      levenshtein(left(word, 255), left(${word}, 255)) AS distance
    WHERE distance <= ${edits} OR (distance = 2 AND length(word) = length(${word})
      AND string_to_array(word, NULL) @> string_to_array(${word}, NULL))
    ORDER BY distance, word LIMIT 8`);

export const findCities = (db, keyPrefix) =>
  db.rows(sql`
    SELECT name FROM listed_cities WHERE key LIKE ${`${keyPrefix}%`} AND key <> ''
    ORDER BY lawyers DESC, key LIMIT 8`);
