import { findCases } from './findCases.js';
import { findStatutes } from './findStatutes.js';
import { plainText, withoutOverlaps } from './scanning.js';

/** A text's citations in order, as `{start, end, text, key, kind}`. A short form has no `key`. */
export function findFullAndShort(text) {
  const plain = plainText(text);
  return withoutOverlaps([...findStatutes(plain), ...findCases(plain)]).map((citation) => ({
    ...citation,
    text: text.slice(citation.start, citation.end),
  }));
}

export const findCitations = (text) => findFullAndShort(text).filter(({ key }) => key);
