import { sumOf } from '../../utils/sums.js';
import { locateTerms } from '../../utils/terms.js';

// Two of the query's words side by side add this share of their weights.
const PAIR_SHARE = 0.25;

// The distances, in characters, at which a word counts for half.
const REACH = { window: 280, beforeCitation: 380, afterCitation: 235 };

// A query of this many terms, found word for word, was copied from that passage.
const QUOTATION_TERMS = 8;

const EXCERPT = { before: 110, after: 190 };

const fading = (distance, reach) => 1 / (1 + (distance / reach) ** 2);

/**
 * Each of the query's words and word pairs that a text holds, with its weight and its places, and
 * the weight of the longest `phrase` that the two share.
 */
function findMatches(words, { sequence, weights }) {
  const matches = new Map();
  let [run, phrase] = [0, 0];
  function note(name, weight, place) {
    if (!matches.has(name)) matches.set(name, { weight, places: [] });
    matches.get(name).places.push(place);
  }
  words.forEach(({ term, start }, index) => {
    if (!weights.has(term)) return;
    note(term, weights.get(term), start);
    const previous = words[index - 1]?.term;
    const isPair =
      weights.has(previous) &&
      sequence.some((each, at) => each === term && sequence[at - 1] === previous);
    if (isPair)
      note(`${previous} ${term}`, PAIR_SHARE * (weights.get(previous) + weights.get(term)), start);
    run = (isPair ? run : 0) + weights.get(term);
    phrase = Math.max(phrase, run);
  });
  return { matches: [...matches.values()], phrase };
}

const weightNear = (matches, nearness) =>
  sumOf(
    matches,
    ({ weight, places }) =>
      weight * places.reduce((best, place) => Math.max(best, nearness(place)), 0),
  );

function nearnessTo({ claimEnd, start }) {
  return (place) => {
    if (place < claimEnd) return fading(claimEnd - place, REACH.beforeCitation);
    return 0.9 * fading(Math.max(0, place - start), REACH.afterCitation);
  };
}

/** The title is read with the first passage, as if it stood at its start. */
const wordsOf = ({ title, start, passage }) => [
  ...(start === 0 ? locateTerms(title).map(({ term }) => ({ term, start: 0, end: 0 })) : []),
  ...locateTerms(passage),
];

/**
 * How well a passage meets a query. `score` is the weight of the words that stand close together,
 * around `focus`. Each of its `mentions` is scored by the words that the authority is cited for.
 */
export function readClosely(row, query) {
  const words = wordsOf(row);
  const { matches, phrase } = findMatches(words, query);
  const hits = words.filter(({ term }) => query.weights.has(term));
  let best = { score: 0, focus: 0 };
  for (const { start: focus } of hits) {
    const score = weightNear(matches, (place) => fading(place - focus, REACH.window));
    if (score > best.score) best = { score, focus };
  }
  const mentions = row.mentions.map((mention) => ({
    ...mention,
    score: weightNear(matches, nearnessTo(mention)),
  }));
  const isVerbatim =
    query.sequence.length >= QUOTATION_TERMS &&
    words.some((_, at) => query.sequence.every((term, step) => words[at + step]?.term === term));
  return { ...row, ...best, hits, mentions, phrase, isVerbatim };
}

/** A few lines around a reading's focus, as runs of text in which every second one is a match. */
export function excerptOf({ passage, hits, focus }) {
  const from = focus > EXCERPT.before ? passage.lastIndexOf(' ', focus - EXCERPT.before) + 1 : 0;
  const space = passage.indexOf(' ', Math.max(focus, EXCERPT.before) + EXCERPT.after);
  const to = space < 0 ? passage.length : space;
  const cuts = hits
    .filter(({ start, end }) => from <= start && start < end && end <= to)
    .flatMap(({ start, end }) => [start, end]);
  const runs = [from, ...cuts].map((cut, index) =>
    passage.slice(cut, cuts[index] ?? to).replace(/\s+/g, ' '),
  );
  if (from > 0) runs[0] = `…${runs[0]}`;
  if (to < passage.length) runs[cuts.length] += '…';
  return runs;
}
