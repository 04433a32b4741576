import { z } from 'zod';
import { findCities, findListings, findNearNameWords } from '../../queries/lawyerSearch.js';
import { haversineKm, unitSphereChord, unitSpherePoint } from '../../utils/geo.js';
import { PAGE_FETCH, readCursor, toPage, wholeList } from '../../utils/paging.js';
import { cityKey, prefixQuery, queryWords } from '../../utils/searchWords.js';
import { lawyerCardView } from './lawyerViews.js';

const MAX_NAME_WORDS = 4;

const cursorShape = z.object({
  isNearSpelling: z.boolean(),
  group: z.int().min(0),
  sortKey: z.number().min(-1e9).max(1e9),
  id: z.guid(),
});

/** Results come as groups, one after another, so that each can be read in an index's order. */
function groupsFor(sort, within) {
  if (sort === 'distance') {
    return [
      { order: 'distance', within },
      { order: 'relevance', within, unplaced: true },
    ];
  }
  if (sort === 'relevance' && within === 'profile') {
    return [
      { order: sort, within: 'name' },
      { order: sort, within: 'headline', outside: 'name' },
      { order: sort, within: 'profile', outside: 'headline' },
    ];
  }
  return [{ order: sort, within }];
}

async function readGroups(db, filters, groups, cursor) {
  const rows = [];
  for (
    let group = cursor?.group ?? 0;
    group < groups.length && rows.length < PAGE_FETCH;
    group += 1
  ) {
    const after = cursor?.group === group ? cursor : null;
    const found = await findListings(db, filters, groups[group], after, PAGE_FETCH - rows.length);
    rows.push(...found.map((row) => ({ ...row, group })));
  }
  return rows;
}

/** A tsquery for names spelled nearly as typed. Empty when the text is too long to be a name. */
async function nearSpellingQuery(db, text) {
  const words = queryWords(text);
  if (words.length > MAX_NAME_WORDS) return '';
  const choices = await Promise.all(
    words.map(async (word) => {
      const near =
        word.length < 3 ? [] : await findNearNameWords(db, word, word.length < 6 ? 1 : 2);
      return `(${[`${word}:*`, ...near.map((row) => row.word)].join(' | ')})`;
    }),
  );
  return choices.join(' & ');
}

export async function searchLawyers(context, search) {
  const { db } = context;
  const { q = '', city, lat, radiusKm, sort = 'relevance' } = search;
  const isLocated = lat !== undefined;
  const cursor = readCursor(search.page, cursorShape);
  const filters = {
    ...search,
    words: prefixQuery(q),
    cityKey: city ? cityKey(city) : undefined,
    origin: isLocated ? unitSpherePoint(search) : undefined,
    chord: radiusKm === undefined ? undefined : unitSphereChord(radiusKm),
  };

  let rows = cursor?.isNearSpelling
    ? []
    : await readGroups(db, filters, groupsFor(sort, filters.words && 'profile'), cursor);
  const isNearSpelling = cursor?.isNearSpelling ?? (rows.length === 0 && filters.words !== '');
  if (isNearSpelling) {
    const words = await nearSpellingQuery(db, q);
    if (words) rows = await readGroups(db, { ...filters, words }, groupsFor(sort, 'name'), cursor);
  }

  const distanceTo = (row) => (isLocated && row.lat !== null ? haversineKm(search, row) : null);
  const page = toPage(
    rows,
    ({ group, sortKey, id }) => ({ isNearSpelling, group, sortKey, id }),
    (row) => lawyerCardView(context, { ...row, distanceKm: distanceTo(row) }),
  );
  return { ...page, isNearSpelling: isNearSpelling && rows.length > 0 };
}

export async function suggestCities({ db }, { q = '' }) {
  const cities = await findCities(db, cityKey(q));
  return wholeList(cities.map(({ name }) => name));
}
