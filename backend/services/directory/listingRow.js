import { unitSpherePoint } from '../../utils/geo.js';
import { cityKey } from '../../utils/searchWords.js';
import { ratingTenths, termsOf } from './listingTerms.js';

// Relevance treats everyone as having a few middling reviews already, so that one five-star
// review does not outrank a long good record.
const ASSUMED_REVIEWS = 3;
const ASSUMED_STARS = 3.5;
const RANK_SCALE = 1_000_000;

export const ratingRank = (tenths, ratingCount = 0) => -(tenths * RANK_SCALE + ratingCount);

/** A lawyer's row in the search table. Lower ranks come first. */
export function toListing(lawyer, rules) {
  const { ratingSum, ratingCount } = lawyer;
  const weightedStars =
    (ratingSum + ASSUMED_REVIEWS * ASSUMED_STARS) / (ratingCount + ASSUMED_REVIEWS);
  return {
    id: lawyer.id,
    relevanceRank: -Math.round(weightedStars * RANK_SCALE),
    ratingRank: ratingRank(ratingTenths(lawyer), ratingCount),
    feeCents: lawyer.feeCents,
    cityKey: cityKey(lawyer.city ?? ''),
    position: lawyer.lat === null ? null : unitSpherePoint(lawyer),
    terms: termsOf(lawyer, rules),
  };
}
