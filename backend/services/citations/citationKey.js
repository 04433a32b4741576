import { findCitations } from './findCitations.js';

/** One key for every way of typing an authority's citation, even in a form that we cannot read. */
export function citationKey(citation) {
  const [first] = findCitations(citation);
  // A blank page or a subsection would give two authorities the same key.
  if (first && first.page !== 0 && !first.subsections?.length) return first.key;
  return (
    citation
      .normalize('NFKC')
      .toLowerCase()
      .match(/\p{N}+|[^\p{N}]+/gu) ?? []
  )
    .map((run) => run.replace(/[^\p{L}\p{N}]/gu, ''))
    .filter(Boolean)
    .join(' ');
}
