import { matchAuthorities } from '../../queries/authorities.js';
import { terms } from '../retrieval/terms.js';

/** The few passages that best answer a question, or none when nothing is on point. */
export async function findSources({ db }, question) {
  const rows = await matchAuthorities(db, terms(question));
  return rows.map(({ text, ...authority }) => {
    const passage = text.slice(0, 1500);
    return { ...authority, passage, start: 0, end: passage.length };
  });
}
