import { z } from 'zod';
import { toMillis } from '../../../common/time.js';
import { findTermLabels } from '../../queries/lawyers/lawyerSearch.js';
import { unitSphereChord, unitSpherePoint } from '../../utils/geo.js';
import { PAGE_FETCH, readCursor, toPage, wholeList, writeCursor } from '../../utils/paging.js';
import { cityKey, queryWords } from '../../utils/searchWords.js';
import { loadCards } from './cardService.js';
import { createListingReader } from './listingReader.js';
import { ratingRank } from './listingRow.js';
import { termFor, WORD_KINDS } from './listingTerms.js';
import { filterNeeds, nearSpellingNeeds, startingWith, wordNeeds } from './searchNeeds.js';

const SUGGESTED = 8;
// How many calendars one request checks against a deadline before it answers with what it has.
const MAX_CHECKED = 2000;

const cursorShape = z.object({
  isNearSpelling: z.boolean(),
  group: z.int().min(0),
  sortKey: z.number().min(-1e9).max(1e9),
  id: z.guid(),
});

// Results come as groups, one after another, so that each can be read in an index's order.

const plainGroups = (sort, needs) =>
  sort === 'distance'
    ? [
        { order: sort, needs },
        { order: 'relevance', needs, unplaced: true },
      ]
    : [{ order: sort, needs }];

/** By relevance: matches in the name, then also in the areas or city, then anywhere. */
function wordGroups(sort, text) {
  const kinds = Object.keys(WORD_KINDS);
  const anywhere = wordNeeds(text, kinds);
  if (sort !== 'relevance' || anywhere.length === 0) return plainGroups(sort, anywhere);
  return kinds.map((kind, index) => {
    const needs = wordNeeds(text, kinds.slice(0, index + 1));
    if (index === 0) return { order: sort, needs };
    const someWordIsHere = {
      isImplied: true,
      spans: wordNeeds(text, [kind]).flatMap(({ spans }) => spans),
    };
    return {
      order: sort,
      needs: [...needs, someWordIsHere],
      mayBePhrase: needs.length > 1,
      unless: wordNeeds(text, kinds.slice(0, index)),
    };
  });
}

function toFilters(search) {
  const { city, lat, radiusKm, minRating, freeOnly } = search;
  // In floating point 4.4 x 10 is a little over 44.
  const minRatingTenths = minRating && Math.ceil(minRating * 10 - 1e-9);
  return {
    ...search,
    ...(freeOnly && { maxFeeCents: 0 }),
    minRatingTenths,
    maxRatingRank: minRating && ratingRank(minRatingTenths),
    cityKey: city ? cityKey(city) : undefined,
    origin: lat === undefined ? undefined : unitSpherePoint(search),
    chord: radiusKm === undefined ? undefined : unitSphereChord(radiusKm),
  };
}

/** Reads groups until a page is full. `stoppedAt` is the last row checked, if it gave up first. */
async function readGroups(context, viewer, filters, byWords, cursor) {
  const shared = await filterNeeds(context, filters);
  const groups = byWords.map((each) => ({ ...each, needs: [...shared, ...each.needs] }));
  const readListings = createListingReader(context.db, filters, groups);
  const deadline = filters.availableBefore && toMillis(filters.availableBefore);
  const isWanted = ({ card }) =>
    card && (!deadline || (card.nextOpenAt && card.nextOpenAt < deadline));

  const rows = [];
  let group = cursor?.group ?? 0;
  let after = cursor;
  let checked = 0;
  while (group < groups.length && rows.length < PAGE_FETCH) {
    if (after && checked >= MAX_CHECKED) return { rows, stoppedAt: after };
    // The more the deadline has ruled out, the more are read at once.
    const limit = PAGE_FETCH - rows.length + (checked - rows.length);
    const found = await readListings(groups[group], after, limit);
    const cards = await loadCards(
      context,
      viewer,
      found.map(({ id }) => id),
      filters,
    );
    rows.push(...found.map((row) => ({ ...row, group, card: cards.get(row.id) })).filter(isWanted));
    checked += found.length;
    after = found.length === limit ? { ...found.at(-1), group } : null;
    if (!after) group += 1;
  }
  return { rows };
}

export async function searchLawyers(context, viewer, search) {
  const { q = '', sort = 'relevance' } = search;
  const cursor = readCursor(search.page, cursorShape);
  const read = (groups) => readGroups(context, viewer, toFilters(search), groups, cursor);

  let found = cursor?.isNearSpelling ? { rows: [] } : await read(wordGroups(sort, q));
  const isNearSpelling =
    cursor?.isNearSpelling ??
    (found.rows.length === 0 && !found.stoppedAt && queryWords(q).length > 0);
  const nearNeeds = isNearSpelling && (await nearSpellingNeeds(context.db, q));
  if (nearNeeds) found = await read(plainGroups(sort, nearNeeds));

  const cursorOf = ({ group, sortKey, id }) => ({ isNearSpelling, group, sortKey, id });
  const { items, next } = toPage(found.rows, cursorOf, ({ card }) => card);
  return {
    items,
    next: found.stoppedAt ? writeCursor(cursorOf(found.stoppedAt)) : next,
    isNearSpelling: isNearSpelling && items.length > 0,
  };
}

/** The commonest of listed lawyers' cities or languages that begin with `q`. */
export async function suggestLabels({ db }, kind, { q = '' }) {
  const found = await findTermLabels(db, startingWith(termFor[kind](q)), SUGGESTED);
  return wholeList(found.map(({ label }) => label));
}
