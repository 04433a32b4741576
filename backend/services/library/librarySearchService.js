import { z } from 'zod';
import { tidyLine } from '../../../common/text.js';
import { readPassages } from '../../queries/library/librarySearch.js';
import { PAGE_FETCH, readCursor, toPage } from '../../utils/paging.js';
import { sumOf } from '../../utils/sums.js';
import { excerptOf, readClosely } from './closeReading.js';
import { readQuery } from './libraryQuery.js';
import { rankPassages } from './postings.js';
import { rankAuthorities } from './ranking.js';

const SOURCES = { considered: 10, given: 5 };

// A passage is on point when it holds this share of a question's weight. A long question has words
// to spare, so beyond `fullWeight` the bar rises only with the square root.
const ON_POINT = { share: 0.45, fullWeight: 50 };

// Words that ask, and say nothing of the subject.
const ASKING =
  /\b(?:hello|thanks?|please|explain|summari[sz]e|tell me|(?:find|show|give|cite)(?: me)?(?= (?:some |any |the )?(?:cases?|authorit|precedent))|(?:leading |relevant )?(?:cases|case ?law|authorities|precedents?)(?= (?:on|about|for|that|say|regarding)\b)|(?:my|our) client|says?)\b/gi;

/** Each authority with its passage that best meets the query. */
async function withPassages(db, query, authorities) {
  const ids = authorities.map(
    ({ passageId, isAskedFor, nameTerms, firstPassage, passageCount }) => {
      if (passageId) return passageId;
      if (query.isOneCitation) return firstPassage;
      const lists = query.lists.filter(
        ({ term }) => !isAskedFor || (term.length > 1 && !nameTerms.includes(term)),
      );
      return rankPassages(lists, firstPassage, passageCount)[0] ?? firstPassage;
    },
  );
  const rows = await readPassages(db, ids);
  return rows
    .sort((a, b) => ids.indexOf(a.passageId) - ids.indexOf(b.passageId))
    .map((row) => readClosely(row, query));
}

const present = ({ id, kind, title, citation, court, jurisdiction, date, passage, start }) => ({
  id,
  kind,
  title,
  citation,
  court,
  jurisdiction,
  date,
  passage,
  start,
  end: start + passage.length,
});

export async function searchLibrary({ db }, { q = '', page, ...filters }) {
  const seen = readCursor(page, z.int().min(0)) ?? 0;
  const query = await readQuery(db, q);
  const ranked = await rankAuthorities(db, query, filters);
  const { items, next } = toPage(
    ranked.slice(seen, seen + PAGE_FETCH),
    (last) => ranked.indexOf(last) + 1,
  );
  const readings = await withPassages(db, query, items);
  return { items: readings.map((each) => ({ ...present(each), excerpt: excerptOf(each) })), next };
}

/** The few passages that best answer a question, or none when nothing is on point. */
export async function findSources({ db }, question) {
  const query = await readQuery(db, tidyLine(question).replace(ASKING, ''));
  const best = (await rankAuthorities(db, query, {})).slice(0, SOURCES.considered);
  const askedFor = new Set(best.filter(({ isAskedFor }) => isAskedFor).map(({ id }) => id));
  const weight = sumOf([...query.weights.values()]);
  const bar = ON_POINT.share * Math.min(weight, Math.sqrt(weight * ON_POINT.fullWeight));
  const readings = await withPassages(db, query, best);
  return readings
    .filter(({ id, score }) => askedFor.has(id) || score >= bar)
    .slice(0, SOURCES.given)
    .map(present);
}
