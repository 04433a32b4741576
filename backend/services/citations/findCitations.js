import { findCases } from './findCases.js';
import { findStatutes } from './findStatutes.js';
import { plainText, withoutOverlaps } from './scanning.js';

/** The full citations of cases and statutes in a text, in order: `{start, end, text, key, kind}`. */
export function findCitations(text) {
  const plain = plainText(text);
  return withoutOverlaps([...findStatutes(plain), ...findCases(plain)])
    .filter(({ key }) => key)
    .map((citation) => ({ ...citation, text: text.slice(citation.start, citation.end) }));
}
