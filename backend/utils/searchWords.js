import anyAscii from 'any-ascii';
import { jurisdictionInFull } from '../../common/jurisdictions.js';

const MAX_WORD_LENGTH = 60;
const MAX_QUERY_WORDS = 12;

const JOINER = /['’‘ʼʻ`´\p{Pd}]/u;
const COMPOUND = new RegExp(`(?:[\\p{L}\\p{M}\\p{N}]|${JOINER.source})+`, 'gu');

const fold = (word) =>
  anyAscii(word.normalize('NFC'))
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Each word without case or accents, as its parts: "O’Neil" is ['o', 'neil']. */
const compounds = (text) =>
  (text.match(COMPOUND) ?? [])
    .map((word) => word.slice(0, MAX_WORD_LENGTH).split(JOINER).map(fold).filter(Boolean))
    .filter((parts) => parts.length > 0);

/** The words under which a text is found: "Lloyd-Baker" gives lloyd, baker and lloydbaker. */
export const indexWords = (text) => [
  ...new Set(compounds(text).flatMap((parts) => [...parts, parts.join('')])),
];

export const phraseKey = (text) => compounds(text).flat().join('');

export const queryCompounds = (text) => compounds(text).slice(0, MAX_QUERY_WORDS);

export const queryWords = (text) => queryCompounds(text).map((parts) => parts.join(''));

/** A tsquery that needs every typed word, each possibly unfinished. Empty if there are none. */
export const prefixQuery = (text) =>
  queryCompounds(text)
    .map((parts) =>
      parts.length > 1 ? `(${parts.join('')}:* | ${parts.join(' & ')}:*)` : `${parts[0]}:*`,
    )
    .join(' & ');

const PLACE_ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** One key for "St. Louis", "st louis" and "Saint Louis, MO". */
export const cityKey = (city) =>
  compounds(city.split(',')[0])
    .flat()
    .map((word) => PLACE_ABBREVIATIONS.get(word) ?? word)
    .join('');

/** One key for "New York", "new york" and "N.Y.". */
export const jurisdictionKey = (name) => phraseKey(jurisdictionInFull(name));
