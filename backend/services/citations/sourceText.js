import { mapInTurns } from '../../utils/turns.js';
import { closestPassage } from './closestPassage.js';
import { findMentions, readReferences } from './findReferences.js';
import { matchQuotation } from './matchQuotation.js';
import { plainText } from './scanning.js';
import { indexText } from './wordIndex.js';

const OMITS_CITATIONS = /cleaned\s+up|citations?\s+modified|citations?\b[^()]{0,60}omitted/i;
const LEAD_IN_LENGTH = 120;
const MAX_PASSAGE_LENGTH = 1000;

async function withoutCitations(text) {
  const plain = plainText(text);
  let reached = 0;
  const mentions = await findMentions(plain);
  const pieces = await mapInTurns(readReferences(plain, mentions), (reference) => {
    if (reference.kind === 'section') return '';
    const kept = text.slice(reached, reference.start).padEnd(reference.asidesEnd - reached);
    reached += kept.length;
    return kept;
  });
  return pieces.join('') + text.slice(reached);
}

/** The writer's own words just before a quotation, back to the start of their clause. */
export const leadInTo = (text, { start }) =>
  text
    .slice(Math.max(0, start - LEAD_IN_LENGTH), start)
    .split(/[.;]\s/)
    .at(-1);

/** Gives a function that looks in an authority's text for a quotation made in `brief`. */
export function searchSource(text, brief) {
  let whole, cleaned;
  return async function search(quotation, reference) {
    const { start, end } = quotation;
    const leadIn = leadInTo(brief, quotation);
    whole ??= indexText(text);
    let found = matchQuotation(whole, quotation.text, leadIn);
    if (!found && OMITS_CITATIONS.test(brief.slice(reference.end, reference.asidesEnd))) {
      cleaned ??= indexText(await withoutCitations(text));
      found = matchQuotation(cleaned, quotation.text, leadIn);
    }
    const place = found ?? closestPassage(whole, quotation.text);
    const passage = place && {
      ...place,
      text: text.slice(place.start, Math.min(place.end, place.start + MAX_PASSAGE_LENGTH)),
    };
    const isAltered = /[[…]|\.\s?\.\s?\./.test(quotation.text);
    return { start, end, matches: Boolean(found), isAltered, passage };
  };
}
