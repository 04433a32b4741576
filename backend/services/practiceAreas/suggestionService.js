import { sumOf } from '../../utils/sums.js';
import { findCues } from './cues.js';
import { AREAS } from './lexicon.js';
import { intendedWords } from './spelling.js';

const SUGGESTIONS = 3;
// So few words may be a name or a keyword ("Bill Waters"), unless one of them is telling.
const FEW_WORDS = 2;
const TELLING_WEIGHT = 5;
// People tend to name their problem first and ramble afterwards.
const OPENING_WORDS = 20;
const OPENING_BONUS = 1.5;
// A neighbouring area is a better second guess than one that a stray word points to.
const RELATED_SHARE = 0.1;

/** Each repeat counts for less than the one before, so that one word cannot take over a story. */
const strength = ({ weight, places }) =>
  weight * (1 + Math.log(places.length) + OPENING_BONUS * Math.exp(-places[0] / OPENING_WORDS));

function scoreAreas(cues) {
  const areas = AREAS.map(({ name, prior, related }) => {
    const own = cues.filter(({ area }) => area === name);
    return { name, related, score: prior * sumOf(own, strength) };
  });
  return areas.map(({ name, score }) => {
    const lent = areas.filter(({ related }) => related.includes(name)).map((area) => area.score);
    return { name, score: score + RELATED_SHARE * Math.max(0, ...lent) };
  });
}

/** Up to three practice areas for a problem in plain words, best first. None if nothing tells. */
export function suggestAreas(text) {
  const words = intendedWords(text);
  const cues = findCues(words);
  if (words.length <= FEW_WORDS && cues.every(({ weight }) => weight < TELLING_WEIGHT)) return [];

  return scoreAreas(cues)
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, SUGGESTIONS)
    .map(({ name }) => name);
}
