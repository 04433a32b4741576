import sql, { join, raw } from 'sql-template-tag';
import { PAGE_FETCH } from '../../utils/paging.js';
import { allOf, pageAfter, planEachTime } from '../fragments.js';
import { isVisibleTo } from './contributions.js';
import { postsSeenBy } from './posts.js';
import { hasWords, hasWordsByIndex, stemsOf } from './prose.js';

const SKIMMED_POSTS = 3000;
const SAMPLED_POSTS = 500;
const SIMILAR_CANDIDATES = 200;

/**
 * One page of posts. A lane `{type, area, jurisdictionKey}` is a run of one index, so a list of
 * several lanes reads a page from each and merges them.
 */
export async function findPosts(db, viewer, { lanes, q, isUnanswered, only, order, cursor }) {
  const words = hasWords(q);
  const inLane = ({ type, area, jurisdictionKey }) =>
    allOf(
      sql`type = ${type} AND NOT is_withdrawn`,
      area && sql`practice_area = ${area}`,
      jurisdictionKey !== undefined && sql`jurisdiction_key = ${jurisdictionKey}`,
      isUnanswered && sql`NOT is_answered`,
      only === 'mine' && sql`author_id = ${viewer.id}`,
      only === 'for_you' && sql`author_id <> ${viewer.id}`,
      isVisibleTo(viewer, 'posts'),
    );
  const pageOf = (candidates, condition) => {
    const merged = lanes.map((lane) => sql`(${candidates(inLane(lane))})`);
    const page = sql`
      ${postsSeenBy(viewer)} WHERE item.id = ANY (ARRAY (
        SELECT id FROM (${join(merged, ' UNION ALL ')}) candidates
        WHERE ${allOf(condition)} ${pageAfter(order, 'DESC', cursor)}))
      ORDER BY ${raw(order.map((column) => `${column} DESC`).join())}`;
    return db.rows(words ? planEachTime(page) : page);
  };
  const next = (count) => (where) =>
    sql`SELECT id, votes, seq, words FROM posts
      WHERE ${where} ${pageAfter(order, 'DESC', cursor, count)}`;

  if (!words) return pageOf(next(PAGE_FETCH));

  // Common words fill a page from the next few posts in order. Words that do not are rare enough
  // to fetch through the word index and sort. OFFSET 0 stops the planner from guessing otherwise.
  const skimmed = await pageOf(next(SKIMMED_POSTS), words);
  if (skimmed.length === PAGE_FETCH) return skimmed;
  const lookUp = await hasWordsByIndex(db, q, sql`(${next(SAMPLED_POSTS)(inLane(lanes[0]))})`);
  return pageOf(
    (where) => sql`SELECT id, votes, seq FROM posts WHERE ${where} AND ${lookUp} OFFSET 0`,
  );
}

export const findStems = async (db, text) =>
  (await db.row(sql`SELECT tsvector_to_array(${stemsOf(text)}) AS stems`)).stems;

// A condition for each set lets the index skip ahead by that set's rarest stem.
const hasStems = (stems) => sql`title_stems @@ ${stems.join(' & ')}::tsquery`;

/** Visible questions whose titles hold all of one of `stemSets`, those most like `stems` first. */
export const findQuestionsWithStems = (db, stemSets, stems, limit) =>
  db.rows(
    planEachTime(sql`
    SELECT id, title, answer_count, accepted_answer_id FROM (
      SELECT id, seq, title, title_stems, answer_count, accepted_answer_id FROM posts
      WHERE type = 'question' AND NOT hidden AND NOT is_withdrawn
        AND (${join(stemSets.map(hasStems), ' OR ')})
      LIMIT ${SIMILAR_CANDIDATES}) candidates,
      length(ts_delete(title_stems, ${stems}::text[])) AS other_stems
    ORDER BY length(title_stems) - other_stems DESC, other_stems, answer_count DESC, seq DESC
    LIMIT ${limit}`),
  );
