import { BOOKING_NOTICE, wallSpan } from '../../../common/slots.js';
import { DAY, HOUR, toMillis } from '../../../common/time.js';
import { findNearNameTerms, findTermLabels } from '../../queries/lawyers/lawyerSearch.js';
import { degreesAround } from '../../utils/geo.js';
import { queryCompounds, queryWords } from '../../utils/searchWords.js';
import { gridIndex, hourOfWeek, termFor, WORD_KINDS } from './listingTerms.js';

// A search is a list of needs. A need lists spans of terms, `{from, to}`, and is met by a lawyer
// who has a term in any of them. Some are marked:
// - `isEstimate`: only counted, to choose how to read. A column enforces it.
// - `isShortcut`: enforced only if it rules many out. An exact check follows.
// - `isImplied`: enforced, but left out of estimates, since the other needs nearly imply it.

const MAX_NAME_WORDS = 4;
const MAX_GRID_ROWS = 40;
const MAX_ZONES = 1000;

const exactly = (term) => ({ from: term, to: term });
export const startingWith = (prefix) => ({ from: prefix, to: `${prefix}~` });

export const needTerms = (terms) => ({ spans: terms.map(exactly) });

/** Every typed word, possibly unfinished, among words of these kinds. */
export function wordNeeds(text, kinds) {
  const spans = (span, word) => kinds.map((kind) => span(WORD_KINDS[kind] + word));
  return queryCompounds(text).flatMap((parts) => {
    const whole = spans(startingWith, parts.join(''));
    if (parts.length === 1) return { spans: whole };
    // "Lloyd-Baker" is met by Lloydbaker, or by both of its parts.
    return parts.map((part, index) => ({
      spans: [...whole, ...spans(index === parts.length - 1 ? startingWith : exactly, part)],
    }));
  });
}

/** Names spelled nearly as typed, or null when the text is too long to be a name. */
export async function nearSpellingNeeds(db, text) {
  const terms = queryWords(text).map((word) => WORD_KINDS.name + word);
  if (terms.length > MAX_NAME_WORDS) return null;
  const near = await findNearNameTerms(db, terms);
  return terms.map((term, index) => ({
    spans: [startingWith(term), ...near[index].terms.map(exactly)],
  }));
}

function radiusNeed({ lat, lng, radiusKm }) {
  const reach = degreesAround(lat, radiusKm);
  const firstRow = gridIndex(lat - reach.lat);
  const rows = gridIndex(lat + reach.lat) - firstRow + 1;
  if (rows > MAX_GRID_ROWS) return null;
  const spans = Array.from({ length: rows }, (_, step) => ({
    from: termFor.cell(firstRow + step, gridIndex(lng - reach.lng)),
    to: termFor.cell(firstRow + step, gridIndex(lng + reach.lng)),
  }));
  return { spans, isEstimate: true };
}

/** Weekly hours that fall before the deadline. Bookings and blocked dates are checked later. */
async function deadlineNeed({ db, clock }, deadline) {
  const earliest = toMillis(clock.now()) + BOOKING_NOTICE;
  if (toMillis(deadline) <= earliest) return needTerms([]);
  // Any three days hold a working day, so the hours would rule almost nobody out.
  if (toMillis(deadline) - earliest > 3 * DAY) return null;

  const terms = new Set();
  for (const { label: zone } of await findTermLabels(
    db,
    startingWith(termFor.zone('')),
    MAX_ZONES,
  )) {
    const [from, to] = wallSpan(zone, earliest, toMillis(deadline));
    for (let wall = from - (from % HOUR); wall < to; wall += HOUR)
      terms.add(termFor.hour(zone, hourOfWeek(wall)));
  }
  return { ...needTerms([...terms]), isShortcut: true };
}

/** What the search asks for besides its words. */
export async function filterNeeds(context, search) {
  const { maxFeeCents, minRatingTenths, radiusKm, availableBefore } = search;
  const estimate = (from, to) => ({ spans: [{ from, to }], isEstimate: true });
  return [
    ...['area', 'language', 'jurisdiction'].map(
      (kind) => search[kind] && needTerms([termFor[kind](search[kind])]),
    ),
    search.city && { ...needTerms([termFor.city(search.city)]), isCity: true },
    maxFeeCents !== undefined && estimate(termFor.fee(0), termFor.fee(maxFeeCents)),
    minRatingTenths && estimate(termFor.rating(minRatingTenths), termFor.rating(50)),
    radiusKm !== undefined && radiusNeed(search),
    availableBefore && (await deadlineNeed(context, availableBefore)),
  ].filter(Boolean);
}
