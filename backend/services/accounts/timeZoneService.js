import { rawTimeZones } from '@vvo/tzdb';
import { IANAZone } from 'luxon';
import { wholeList } from '../../utils/paging.js';
import { indexWords, queryWords } from '../../utils/searchWords.js';

const SUGGESTED = 8;

const ZONES = rawTimeZones.map(
  ({ name, alternativeName, abbreviation, countryName, mainCities }) => ({
    name,
    words: indexWords([name, alternativeName, abbreviation, countryName, ...mainCities].join(' ')),
  }),
);

/** Zone names for a typed city, country or zone. Phones cannot list the zones themselves. */
export function suggestTimeZones({ q = '' }) {
  const typed = queryWords(q);
  const matches = ZONES.filter(({ words }) =>
    typed.every((start) => words.some((word) => word.startsWith(start))),
  );
  return wholeList(
    matches
      .slice(0, SUGGESTED)
      .map(({ name }) => name)
      .filter(IANAZone.isValidZone),
  );
}
