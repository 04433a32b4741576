import { lockLawyer } from '../../queries/lawyers.js';
import { countCity, countNameWord, deleteListing, insertListing } from '../../queries/listings.js';
import { unitSpherePoint } from '../../utils/geo.js';
import { cityKey, indexWords } from '../../utils/searchWords.js';

// Relevance treats everyone as having a few middling reviews already, so that one five-star
// review does not outrank a long good record.
const ASSUMED_REVIEWS = 3;
const ASSUMED_STARS = 3.5;
const RANK_SCALE = 1_000_000;

/** A lawyer's row in the search table. Lower ranks come first. */
export function toListing(lawyer) {
  const { ratingSum, ratingCount, ratingAvg } = lawyer;
  const weightedStars =
    (ratingSum + ASSUMED_REVIEWS * ASSUMED_STARS) / (ratingCount + ASSUMED_REVIEWS);
  const headline = [lawyer.displayName, lawyer.city, ...lawyer.practiceAreas];
  const profile = [...headline, lawyer.jurisdiction, ...lawyer.languages, lawyer.bio];
  return {
    id: lawyer.id,
    relevanceRank: -Math.round(weightedStars * RANK_SCALE),
    ratingRank: -(Math.round((ratingAvg ?? 0) * 10) * RANK_SCALE + ratingCount),
    ratingAvg,
    feeCents: lawyer.feeCents,
    cityKey: cityKey(lawyer.city ?? ''),
    practiceAreas: lawyer.practiceAreas,
    position: lawyer.lat === null ? null : unitSpherePoint(lawyer),
    nameWords: indexWords(lawyer.displayName),
    headlineWords: indexWords(headline.join(' ')),
    profileWords: indexWords(profile.join(' ')),
  };
}

/** `[value, +1 or -1]` for what came and went, sorted so that all writers lock in one order. */
const countChanges = (was, is) =>
  [...new Set([...was, ...is])]
    .sort()
    .map((value) => [value, is.includes(value) - was.includes(value)])
    .filter(([value, change]) => value && change !== 0);

/** Call in any transaction that changes a lawyer's status, rating or searchable details. */
export async function refreshListing({ db }, lawyerId) {
  const lawyer = await lockLawyer(db, lawyerId);
  const previous = await deleteListing(db, lawyerId);
  const listing = lawyer?.status === 'verified' ? toListing(lawyer) : null;
  if (listing) await insertListing(db, listing);

  for (const [key, change] of countChanges([previous?.cityKey], [listing?.cityKey])) {
    await countCity(db, key, lawyer.city?.split(',')[0] ?? '', change);
  }
  for (const [word, change] of countChanges(previous?.nameWords ?? [], listing?.nameWords ?? [])) {
    await countNameWord(db, word, change);
  }
}
