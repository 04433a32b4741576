import { mapInTurns } from '../../utils/turns.js';
import { findQuotations } from '../citations/findQuotations.js';
import { matchQuotation } from '../citations/matchQuotation.js';
import { leadInTo } from '../citations/sourceText.js';
import { indexText } from '../citations/wordIndex.js';

/** A term of art in quotation marks is not credited to any source. */
const isTerm = ({ text }) => text.split(/\s+/).length < 4;

/**
 * Looks for each quotation that no citation answers for in what the model was shown. `foundIn` is
 * `{documentId or authorityId, start, end}`, or null where the words are not there.
 */
export function locateQuotations(
  text,
  { citations, sources = [], hasNoSources, reading, documentText },
) {
  if (!reading && !hasNoSources && sources.length === 0) return [];
  const places = sources.map(({ id, passage, start }) => ({
    index: indexText(passage),
    offset: start,
    authorityId: id,
  }));
  if (documentText)
    places.unshift({ index: indexText(documentText), offset: 0, documentId: reading.documentId });

  function locate(quotation) {
    for (const { index, offset, ...place } of places) {
      const found = matchQuotation(index, quotation.text, leadInTo(text, quotation));
      if (found) return { ...place, start: offset + found.start, end: offset + found.end };
    }
    return null;
  }

  const answered = new Set(citations.flatMap((each) => each.quotations).map(({ start }) => start));
  const open = findQuotations(text).filter(
    (quotation) => !answered.has(quotation.start) && (reading || !isTerm(quotation)),
  );
  return mapInTurns(open, (quotation) => ({ ...quotation, foundIn: locate(quotation) }));
}
