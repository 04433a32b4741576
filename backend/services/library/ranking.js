import * as search from '../../queries/librarySearch.js';
import { readClosely } from './closeReading.js';
import { rankPassages, usesIn } from './postings.js';
import { addTo, sumOf } from '../../utils/sums.js';

const LISTED_PASSAGES = 1000;
const READ_PASSAGES = 150;
const WEIGHED_AUTHORITIES = 60;

// Fitted to citing sentences of opinions that were held out of the index: see docs/library.md.
const FITTED = { evidence: 0.65, topic: 0.63, standing: 0.54, length: -0.47 };
const WEIGHTS = { ...FITTED, title: 3, verbatim: 3 };

// How steeply a passage's say falls with its score, and what share of it counts in each case.
const SHARPNESS = 10;
const SEPARATE_OPINION = 0.3;
const BORROWED_WORDS = 0.5;
const CITED_NEARBY = 0.2;

/** The best of the ranked passages whose authorities pass the filters, as `{id, authorityId}`. */
async function bestPassing(db, ranked, filters, limit) {
  const found = [];
  for (let from = 0, size = limit; from < ranked.length && found.length < limit; size *= 4) {
    const ids = [...ranked.slice(from, (from += size))];
    found.push(...(await search.firstPassing(db, ids, filters, limit - found.length)));
  }
  return found;
}

/**
 * What the passages say for each authority. `evidence`, by key, is its own best passage plus every
 * passage that cites it for the query's words. `relevance`, by id, sums its own passages.
 */
function gatherEvidence(readings) {
  const scores = readings.map(({ score }) => score).sort((a, b) => b - a);
  const strength = (score) => Math.exp(SHARPNESS * (score / (scores[0] || 1) - 1));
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
  const logRatios = sumOf(lists, (list) => {
    const own = usesIn(list, firstPassage, passageCount) / (passageCount + 5);
    const citing = sumOf(citingPassages, (id) => usesIn(list, id, 1)) / (citingPassages.length + 8);
    return Math.log(0.5 + (own + citing) / list.rate);
  });
  return logRatios / Math.sqrt(lists.length || 1);
}

async function weighAuthorities(db, query, filters, passageIds, named) {
  const rows = await search.readPassages(db, passageIds);
  const readings = rows.map((row) => readClosely(row, query));
  const { evidence, relevance, own, floor } = gatherEvidence(readings);
  const namedKeys = named.map(({ key }) => key);
  const keys = [...evidence.keys()].sort((a, b) => evidence.get(b) - evidence.get(a));
  const candidates = await search.readCandidates(db, {
    keys: [...new Set([...namedKeys, ...keys])],
    limit: namedKeys.length + WEIGHED_AUTHORITIES,
    matchedIds: [...relevance.keys()],
    filters,
  });

  const holdsAnyTerm = ({ firstPassage, passageCount }) =>
    query.lists.some((list) => usesIn(list, firstPassage, passageCount) > 0);

  return candidates
    .filter(holdsAnyTerm)
    .map((candidate) => {
      const { id, key, nameTerms, citingIds, passageCount } = candidate;
      const signals = {
        evidence: Math.log(floor + (evidence.get(key) ?? 0)),
        topic: topicMatch(candidate, query.lists),
        standing: Math.log(0.02 + sumOf([id, ...citingIds], (each) => relevance.get(each) ?? 0)),
        length: Math.log(passageCount + 5),
        verbatim: Number(readings.some((reading) => reading.id === id && reading.isVerbatim)),
        title: namedKeys.includes(key) ? Math.sqrt(query.nameTerms.length / nameTerms.length) : 0,
      };
      const score = sumOf(Object.keys(WEIGHTS), (name) => WEIGHTS[name] * signals[name]);
      return { ...candidate, score, passageId: own.get(id)?.passageId };
    })
    .sort((a, b) => b.score - a.score || a.firstPassage - b.firstPassage);
}

/**
 * The authorities that meet a query, best first. Those that it cites or names come first and are
 * marked `isAskedFor`; then come the weighed ones, then the rest by their best passage.
 */
export async function rankAuthorities(db, query, filters) {
  const ranked = query.isOneCitation
    ? await search.listCitingPassages(db, query.keys[0])
    : rankPassages(query.lists);
  const [listed, named] = await Promise.all([
    bestPassing(db, ranked, filters, LISTED_PASSAGES),
    search.findNamed(db, query, filters),
  ]);
  // A passage that fails the filters can still cite an authority that passes them.
  const toRead = [
    ...ranked.slice(0, READ_PASSAGES),
    ...listed.slice(0, READ_PASSAGES).map(({ id }) => id),
  ];

  const inOrder = new Map();
  for (const authority of [
    ...named
      .filter(({ isCited }) => isCited || query.namesCase)
      .map((each) => ({ ...each, isAskedFor: true })),
    ...(query.isOneCitation ? [] : await weighAuthorities(db, query, filters, toRead, named)),
    ...listed.map(({ id, authorityId }) => ({ id: authorityId, passageId: id })),
  ]) {
    if (!inOrder.has(authority.id)) inOrder.set(authority.id, authority);
  }
  return [...inOrder.values()];
}
