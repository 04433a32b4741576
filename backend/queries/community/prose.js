import sql from 'sql-template-tag';
import { indexWords, queryWords } from '../../utils/searchWords.js';
import { planEachTime } from '../fragments.js';

const folded = (text) => indexWords(text).join(' ');

/** The value of a `words` column. */
export const proseWords = (...texts) => sql`prose_words(${folded(texts.join(' '))})`;

export const stemsOf = (text) => sql`strip(to_tsvector('english', ${folded(text)}))`;

/** A condition on a `words` column, or null when nothing was typed that could be searched for. */
export function hasWords(typed = '') {
  const words = queryWords(typed);
  if (words.length === 0) return null;
  return sql`words @@ prose_query(${words.slice(0, -1).join(' ')}, ${words.at(-1)})`;
}

/**
 * As `hasWords`, in the form that is cheapest for the index. That reads every row with an unfinished
 * word, so one that is far commoner than the rest in the rows of `sample` is only checked afterwards.
 */
export async function hasWordsByIndex(db, typed, sample) {
  const words = queryWords(typed);
  if (words.length === 1) return hasWords(typed);
  const finished = sql`plainto_tsquery('english', ${words.slice(0, -1).join(' ')})`;
  const { isCommon } = await db.row(
    planEachTime(sql`
    SELECT numnode(${finished}) > 0 AND count(*) FILTER (WHERE ${hasWords(words.at(-1))})
      > 10 + 20 * count(*) FILTER (WHERE words @@ ${finished}) AS is_common
    FROM ${sample} sample`),
  );
  return isCommon ? sql`words @@ ${finished} AND (${hasWords(typed)}) IS TRUE` : hasWords(typed);
}
