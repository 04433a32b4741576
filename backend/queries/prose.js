import sql from 'sql-template-tag';
import { indexWords, queryWords } from '../utils/searchWords.js';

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
