import { collectListings, countTerms, walkListings } from '../../queries/lawyers/lawyerSearch.js';
import { sumOf } from '../../utils/sums.js';
import { EVERYONE } from './listingTerms.js';
import { needTerms } from './searchNeeds.js';

// There are two ways to read a page. When many lawyers match, walk them in sort order and stop at
// a full page. When few do, collect them all through the index of terms and sort. PostgreSQL's
// own guess between the two is poor for prefixes and places, so we keep exact counts and choose.

const NEARBY_WORTH_WALKING = 300;
const EVERY_LAWYER = needTerms([EVERYONE]);

const quoted = (term) => `'${term}'`;
const keyOf = ({ from, to }) => `${from} ${to}`;

/** A function that gives one of these needs `lawyers`, about how many meet it, and its `query`. */
async function countNeeds(db, needs) {
  const spans = [
    ...new Map(needs.flatMap((need) => need.spans).map((span) => [keyOf(span), span])).values(),
  ];
  const counts = new Map(
    (await countTerms(db, spans)).map((count, index) => [keyOf(spans[index]), count]),
  );
  return (need) => {
    const found = need.spans.map((span) => ({ ...span, ...counts.get(keyOf(span)) }));
    // Whole terms let the index skip ahead, which a prefix does not.
    const choices = found.flatMap(({ terms, from }) => terms?.map(quoted) ?? `${quoted(from)}:*`);
    return {
      ...need,
      lawyers: sumOf(found, ({ lawyers }) => lawyers),
      query: `(${choices.join('|')})`,
    };
  };
}

const expectedMatches = (needs, everyone) =>
  needs.reduce((matches, { lawyers }) => matches * Math.min(1, lawyers / everyone), everyone);

const isUnmet = ({ lawyers, isEstimate }) => lawyers === 0 && !isEstimate;
const tsquery = (needs) => needs.map(({ query }) => query).join('&');

async function readByCounts(db, wanted, measure) {
  const everyone = measure(EVERY_LAWYER).lawyers;
  const [needs, unless] = [wanted.needs, wanted.unless ?? []].map((each) => each.map(measure));
  if (everyone === 0 || needs.some(isUnmet)) return [];

  const narrows = ({ isEstimate, isShortcut, lawyers }) =>
    !isEstimate && !(isShortcut && lawyers > 2 * everyone);
  const reading = {
    ...wanted,
    terms: tsquery(needs.filter(narrows)),
    notTerms: unless.some(isUnmet) ? '' : tsquery(unless),
  };

  const isByDistance = reading.order === 'distance';
  const walkable = (!isByDistance && needs.find(({ isCity }) => isCity)?.lawyers) || everyone;
  // The number of matches at which both ways read equally many rows.
  const breakEven = Math.ceil(Math.sqrt(reading.limit * walkable));
  const reach = 4 * breakEven;
  const expected = expectedMatches(
    needs.filter(({ isImplied }) => !isImplied),
    everyone,
  );
  if (expected < (isByDistance ? NEARBY_WORTH_WALKING : breakEven)) {
    // Words can go together, as "medical" and "malpractice" do, and then a short walk is enough.
    const rarest = Math.min(...needs.map(({ lawyers }) => lawyers));
    const shortReach = Math.ceil((3 * reading.limit * everyone) / rarest);
    if (reading.mayBePhrase && shortReach < breakEven) {
      const early = await walkListings(db, reading, shortReach);
      if (early.length === reading.limit) return early;
    }
    const most = Math.ceil(2 * expected + breakEven / 5);
    const few = await collectListings(db, reading, most);
    if (few[0]?.collected !== most) return few;
  }
  const walked = await walkListings(db, reading, reach);
  return walked.length === reading.limit || reach >= walkable
    ? walked
    : collectListings(db, reading, null);
}

/** `read(group, after, limit)` gives a group's next `{id, sortKey}`s. One count serves all groups. */
export function createListingReader(db, filters, groups) {
  let measure;
  return async (group, after, limit) => {
    const reading = { ...filters, ...group, after, limit };
    const isInIndexOrder = group.order !== 'distance' && filters.chord === undefined;
    if (isInIndexOrder && group.needs.every(({ isCity }) => isCity))
      return walkListings(db, reading, limit);

    measure ??= await countNeeds(db, [
      EVERY_LAWYER,
      ...groups.flatMap(({ needs, unless = [] }) => [...needs, ...unless]),
    ]);
    return readByCounts(db, reading, measure);
  };
}
