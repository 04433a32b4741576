import { findFullAndShort } from '../citations/findCitations.js';

const LOOK_BACK = 600;

// Up to the last word of prose: citations are capitals, numbers and these few words.
const PROSE =
  /^.*\b(?!also|supra|generally|dissenting|concurring|opinion|plurality|parte\b|curiam|cert\b|denied)[a-z]{4,}/s;

/** "347 U.S. at 495" means the case last cited in that volume. */
function withKeys(citations) {
  const lastInBook = new Map();
  return citations.flatMap((found) => {
    if (found.key) lastInBook.set(found.book, found.key);
    const key = lastInBook.get(found.book);
    return key ? [{ ...found, key }] : [];
  });
}

/**
 * Each place where a text cites an authority, in order. `claimEnd` is where the words that it
 * supports end, and `order` is its place among the cases cited for them.
 */
export const findMentions = (text) =>
  withKeys(findFullAndShort(text)).map(({ key, start, end }) => {
    const from = Math.max(0, start - LOOK_BACK);
    const claimEnd = from + (PROSE.exec(text.slice(from, start))?.[0].length ?? 0);
    const names = text.slice(claimEnd, start).split(' v. ').length - 1;
    return { key, claimEnd, start, end, order: Math.max(1, names) };
  });
