import { collectListings, countTerms, walkListings } from '../../queries/lawyerSearch.js';
import { EVERYONE } from './listingTerms.js';
import { needTerms } from './searchNeeds.js';

// There are two ways to read a page. When many lawyers match, walk them in sort order and stop at
// a full page. When few do, collect them all through the index of terms and sort. PostgreSQL's
// own guess between the two is poor for prefixes and places, so we keep exact counts and choose.

const NEARBY_WORTH_WALKING = 300;

const quoted = (term) => `'${term}'`;

/** Gives each need `lawyers`, about how many meet it, and `query`, its part of a tsquery. */
async function measure(db, needs) {
  const counts = await countTerms(
    db,
    needs.flatMap(({ spans }) => spans),
  );
  return needs.map((need) => {
    const found = counts.splice(0, need.spans.length);
    // Whole terms let the index skip ahead, which a prefix does not.
    const choices = found.flatMap(
      ({ terms }, index) => terms?.map(quoted) ?? `${quoted(need.spans[index].from)}:*`,
    );
    return {
      ...need,
      lawyers: found.reduce((sum, { lawyers }) => sum + lawyers, 0),
      query: `(${choices.join('|')})`,
    };
  });
}

/** Needs often go together, as "medical" and "malpractice" do, so each further one counts for less. */
const expectedMatches = (needs, everyone) =>
  needs
    .map(({ lawyers }) => Math.min(1, lawyers / everyone))
    .sort((a, b) => a - b)
    .reduce((matches, share, index) => matches * share ** (1 / 2 ** index), everyone);

/** Up to `limit` of `{id, sortKey}` from one group of results, in order, beyond `after`. */
export async function readListings(db, filters, group, after, limit) {
  const excluded = group.unless ?? [];
  const [{ lawyers: everyone }, ...needs] = await measure(db, [
    needTerms([EVERYONE]),
    ...excluded,
    ...group.needs,
  ]);
  const unless = needs.splice(0, excluded.length);
  const isUnmet = ({ lawyers, isEstimate }) => lawyers === 0 && !isEstimate;
  if (everyone === 0 || needs.some(isUnmet)) return [];

  const narrows = ({ isEstimate, isShortcut, lawyers }) =>
    !isEstimate && !(isShortcut && lawyers > 2 * everyone);
  const tsquery = (parts) => parts.map(({ query }) => query).join('&');
  const reading = {
    ...filters,
    ...group,
    terms: tsquery(needs.filter(narrows)),
    notTerms: unless.some(isUnmet) ? '' : tsquery(unless),
    after,
    limit,
  };

  const isByDistance = group.order === 'distance';
  const walkable = (!isByDistance && needs.find(({ isCity }) => isCity)?.lawyers) || everyone;
  // The number of matches at which both ways read equally many rows.
  const breakEven = Math.ceil(Math.sqrt(limit * walkable));
  if (expectedMatches(needs, everyone) >= (isByDistance ? NEARBY_WORTH_WALKING : breakEven / 2)) {
    const rows = await walkListings(db, reading, 4 * breakEven);
    if (rows.length === limit) return rows;
  }
  return collectListings(db, reading);
}
