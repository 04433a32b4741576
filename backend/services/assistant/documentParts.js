import { tidyLine } from '../../../common/text.js';
import { findPassages } from '../documents/passageSearch.js';
import { clipToTokens, estimateTokens } from './tokens.js';

const GAP = '\n[…]\n';
const GAP_TOKENS = estimateTokens(GAP) + 2;
// The rest goes to the opening, which names the parties and defines the terms.
const PASSAGE_SHARE = 0.85;
const OPENING_CHARACTERS = 80;

const byStart = (a, b) => a.start - b.start;

/** Joins the spans that have only white space between them. */
function joinNeighbours(text, spans) {
  const joined = [];
  for (const { start, end } of spans.toSorted(byStart)) {
    const last = joined.at(-1);
    if (last && text.slice(last.end, start).trim() === '') last.end = end;
    else joined.push({ start, end });
  }
  return joined;
}

function chooseSpans(text, question, budget) {
  const spans = [];
  let used = 0;
  function take(start, end, limit) {
    const kept = clipToTokens(text.slice(start, end), limit - used - GAP_TOKENS);
    if (kept) {
      spans.push({ start, end: start + kept.length });
      used += estimateTokens(kept) + GAP_TOKENS;
    }
    return kept.length === end - start;
  }

  const forPassages = budget * PASSAGE_SHARE;
  for (const { start, end, text: passage } of findPassages(text, question)) {
    // Half a clause misleads, so only the best passage is ever cut to fit.
    if (used === 0 || used + estimateTokens(passage) + GAP_TOKENS <= forPassages)
      take(start, end, forPassages);
  }

  let unreadFrom = 0;
  for (const next of [...spans.toSorted(byStart), { start: text.length }]) {
    if (!take(unreadFrom, next.start, budget)) break;
    unreadFrom = next.end;
  }
  return joinNeighbours(text, spans);
}

/** All of a text that fits `budget`; otherwise the passages on the question, then its opening. */
export function chooseParts(text, question, budget) {
  const fits = clipToTokens(text, budget) === text;
  const spans = fits ? [{ start: 0, end: text.length }] : chooseSpans(text, question, budget);
  return spans.map(({ start, end }) => ({
    start,
    end,
    opening: tidyLine(text.slice(start, Math.min(end, start + OPENING_CHARACTERS))),
  }));
}

export const excerptsOf = (text, parts) =>
  parts.map(({ start, end }) => text.slice(start, end) + (end < text.length ? GAP : '')).join('');
