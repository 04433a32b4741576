import { jurisdictionInFull } from '../../../common/jurisdictions.js';
import { HOUR } from '../../../common/time.js';
import { cityKey, indexWords, jurisdictionKey, phraseKey } from '../../utils/searchWords.js';

// Everything that Find can ask about a lawyer is a term, "kind:key". Numbers are padded, so that
// a span of values is a span of terms.

const HOURS_PER_WEEK = 7 * 24;
const CELLS_PER_DEGREE = 4;

const padded = (number, digits) => String(number).padStart(digits, '0');

export const WORD_KINDS = { name: 'n:', headline: 'h:', profile: 'p:' };

export const EVERYONE = 'all:';

export const gridIndex = (degrees) => Math.max(0, Math.floor((degrees + 180) * CELLS_PER_DEGREE));

export const termFor = {
  area: (area) => `a:${phraseKey(area)}`,
  city: (city) => `c:${cityKey(city)}`,
  jurisdiction: (jurisdiction) => `j:${jurisdictionKey(jurisdiction)}`,
  language: (language) => `l:${phraseKey(language)}`,
  zone: (timeZone) => `z:${timeZone}`,
  fee: (cents) => `f:${padded(cents, 10)}`,
  rating: (tenths) => `r:${padded(tenths, 2)}`,
  cell: (row, column) => `g:${padded(row, 4)}${padded(column, 4)}`,
  // Zones that end alike share terms, which only lets a few more lawyers reach the exact check.
  hour: (timeZone, hourOfWeek) =>
    `w:${timeZone.slice(-3).replace(/\W/g, '').toLowerCase()}${hourOfWeek}`,
};

/** The hour of the week, from Sunday's midnight, of a wall time. 1970 began on a Thursday. */
export const hourOfWeek = (wall) => (Math.floor(wall / HOUR) + 4 * 24) % HOURS_PER_WEEK;

export const ratingTenths = ({ ratingAvg }) => Math.round((ratingAvg ?? 0) * 10);

/** The local hours of the week in which a slot can start. */
function startingHours(rules) {
  return rules.flatMap(({ weekday, startMin, endMin, slotMinutes }) => {
    const first = Math.floor(startMin / 60);
    const last = Math.floor((endMin - slotMinutes) / 60);
    return Array.from({ length: last - first + 1 }, (_, step) => weekday * 24 + first + step);
  });
}

/** A lawyer's terms, as a map to the text that each suggests, or to null. */
export function termsOf(lawyer, rules) {
  const { displayName, practiceAreas, languages, timeZone, bio, lat, lng } = lawyer;
  const city = lawyer.city ?? '';
  const jurisdictions = [lawyer, ...lawyer.otherLicences].map(({ jurisdiction }) =>
    jurisdictionInFull(jurisdiction),
  );
  const words = (kind, ...texts) =>
    indexWords(texts.join(' ')).map((word) => WORD_KINDS[kind] + word);
  const labelled = (kind, labels) =>
    labels.filter(Boolean).map((label) => [termFor[kind](label), label]);

  const unlabelled = [
    EVERYONE,
    ...words('name', displayName),
    ...words('headline', city, ...practiceAreas),
    ...words('profile', ...jurisdictions, ...languages, bio),
    ...practiceAreas.map(termFor.area),
    termFor.fee(lawyer.feeCents),
    termFor.rating(ratingTenths(lawyer)),
    ...(lat === null ? [] : [termFor.cell(gridIndex(lat), gridIndex(lng))]),
    ...startingHours(rules).map((hour) => termFor.hour(timeZone, hour)),
  ];
  return new Map([
    ...unlabelled.map((term) => [term, null]),
    ...labelled('city', [city.split(',')[0]]),
    ...labelled('jurisdiction', jurisdictions),
    ...labelled('language', languages),
    ...labelled('zone', [timeZone]),
  ]);
}
