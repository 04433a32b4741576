import * as search from '../../queries/library/librarySearch.js';
import { readClosely } from './closeReading.js';
import { rankPassages, usesIn } from './postings.js';
import { createScorer, gatherEvidence } from './weighing.js';

const LISTED_PASSAGES = 1000;
const READ_PASSAGES = 150;
const WEIGHED_AUTHORITIES = 60;

/** The best of the ranked passages whose authorities pass the filters, as `{id, authorityId}`. */
async function bestPassing(db, ranked, filters, limit) {
  const found = [];
  for (let from = 0, size = limit; from < ranked.length && found.length < limit; size *= 4) {
    const ids = [...ranked.slice(from, (from += size))];
    found.push(...(await search.firstPassing(db, ids, filters, limit - found.length)));
  }
  return found;
}

async function weighAuthorities(db, query, filters, passageIds, named) {
  if (passageIds.length === 0) return [];
  const rows = await search.readPassages(db, passageIds);
  const readings = rows.map((row) => readClosely(row, query));
  const gathered = gatherEvidence(readings);
  const { evidence, relevance, own } = gathered;
  const namedKeys = named.map(({ key }) => key);
  const keys = [...evidence.keys()].sort((a, b) => evidence.get(b) - evidence.get(a));
  const candidates = await search.readCandidates(db, {
    keys: [...new Set([...namedKeys, ...keys])],
    limit: namedKeys.length + WEIGHED_AUTHORITIES,
    matchedIds: [...relevance.keys()],
    filters,
  });

  const score = createScorer({ query, readings, best: passageIds[0], namedKeys }, gathered);
  const holdsAnyTerm = ({ firstPassage, passageCount }) =>
    query.lists.some((list) => usesIn(list, firstPassage, passageCount) > 0);

  return candidates
    .filter(holdsAnyTerm)
    .map((each) => ({ ...each, score: score(each), passageId: own.get(each.id)?.passageId }))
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
