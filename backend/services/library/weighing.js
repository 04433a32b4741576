import { addTo, sumOf } from '../../utils/sums.js';
import { scorePassages, usesAmong, usesIn } from './postings.js';

// Fitted to citing sentences of opinions that were held out of the index: see docs/library.md.
const FITTED = {
  evidence: 0.42,
  topic: 0.55,
  standing: 0.54,
  length: -0.54,
  depth: 0.32,
  phrase: 0.94,
  unquoted: -3.02,
  seniority: 1.83,
  fame: -0.23,
};
const WEIGHTS = { ...FITTED, title: 3, verbatim: 3 };

// How steeply a passage's say falls with its score, and what share of it counts in each case.
const SHARPNESS = { read: 10, unread: 6 };
const SEPARATE_OPINION = 0.3;
const BORROWED_WORDS = 0.5;
const CITED_NEARBY = 0.2;

/**
 * What the passages say for each authority. `evidence`, by key, is its own best passage plus every
 * passage that cites it for the query's words. `relevance`, by id, sums its own passages.
 */
export function gatherEvidence(readings) {
  const scores = readings.map(({ score }) => score).sort((a, b) => b - a);
  const strength = (score) => Math.exp(SHARPNESS.read * (score / (scores[0] || 1) - 1));
  const [evidence, relevance, own] = [new Map(), new Map(), new Map()];

  for (const { id, key, passageId, score, mentions, isSeparateOpinion } of readings) {
    const isBorrowed = mentions.some((mention) => mention.score > 0.9 * score);
    const value =
      strength(score) *
      (isSeparateOpinion ? SEPARATE_OPINION : 1) *
      (isBorrowed ? BORROWED_WORDS : 1);
    if (value > (own.get(id)?.value ?? 0)) own.set(id, { key, passageId, value });
    addTo(relevance, id, strength(score));
    for (const mention of mentions) {
      const nearby = (CITED_NEARBY * strength(score)) / mentions.length;
      addTo(evidence, mention.key, strength(mention.score) / mention.order + nearby);
    }
  }
  for (const { key, value } of own.values()) addTo(evidence, key, value);
  return { evidence, relevance, own, floor: strength(scores[scores.length >> 1] ?? 0) / 2 };
}

/** How much more often than the library an authority, and those who cite it, use the terms. */
function topicMatch({ firstPassage, passageCount, citingPassages }, lists) {
  const ascending = Int32Array.from(citingPassages).sort();
  const logRatios = sumOf(lists, (list) => {
    const own = usesIn(list, firstPassage, passageCount) / (passageCount + 5);
    const citing = usesAmong(list, ascending) / (ascending.length + 8);
    return Math.log(0.5 + (own + citing) / list.rate);
  });
  return logRatios / Math.sqrt(lists.length || 1);
}

/** The share of the words in the query's quotation marks that an authority never uses. */
function unquoted({ firstPassage, passageCount }, lists) {
  const weightOf = (some) => sumOf(some, ({ weight }) => weight);
  const quoted = lists.filter(({ isQuoted }) => isQuoted);
  const missing = quoted.filter((list) => usesIn(list, firstPassage, passageCount) === 0);
  return weightOf(missing) / (weightOf(quoted) + 5);
}

/** The share of the matching passages that came later, and so could have the rule from it. */
const seniority = ({ date }, readings) =>
  sumOf(readings, (other) => (date && other.date ? Number(other.date > date) : 0.5)) /
  readings.length;

const longestPhrase = (readings) => Math.max(0, ...readings.map(({ phrase }) => phrase));

/** Gives the function that scores a candidate. `best` is the id of the best passage by BM25. */
export function createScorer({ query, readings, best, namedKeys }, { evidence, relevance, floor }) {
  const [bestScore] = scorePassages(query.lists, best, 1);
  const strength = (score) => score && Math.exp(SHARPNESS.unread * (score / bestScore - 1));
  const bestPhrase = longestPhrase(readings) || 1;

  return function score(candidate) {
    const { id, key, nameTerms, citingIds, citingPassages, firstPassage, passageCount } = candidate;
    const own = readings.filter((reading) => reading.id === id);
    const scores = scorePassages(query.lists, firstPassage, passageCount);
    const signals = {
      evidence: Math.log(floor + (evidence.get(key) ?? 0)),
      topic: topicMatch(candidate, query.lists),
      standing: Math.log(0.02 + sumOf([id, ...citingIds], (each) => relevance.get(each) ?? 0)),
      length: Math.log(passageCount + 5),
      depth: Math.log(0.01 + sumOf(scores, strength)),
      phrase: longestPhrase(own.filter(({ isSeparateOpinion }) => !isSeparateOpinion)) / bestPhrase,
      unquoted: unquoted(candidate, query.lists),
      seniority: seniority(candidate, readings),
      fame: Math.log(citingPassages.length + 1),
      verbatim: Number(own.some(({ isVerbatim }) => isVerbatim)),
      title: namedKeys.includes(key) ? Math.sqrt(query.nameTerms.length / nameTerms.length) : 0,
    };
    return sumOf(Object.keys(WEIGHTS), (name) => WEIGHTS[name] * signals[name]);
  };
}
