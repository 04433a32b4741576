import { findCues } from './cues.js';
import { AREAS } from './lexicon.js';

const SUGGESTIONS = 3;
// People tend to name their problem first and ramble afterwards.
const OPENING_WORDS = 30;
const OPENING_BONUS = 0.7;

/** Each repeat counts for less than the one before, so that one word cannot take over a story. */
const strength = ({ weight, places }) =>
  weight * (1 + Math.log(places.length) + OPENING_BONUS * Math.exp(-places[0] / OPENING_WORDS));

/** Up to three practice areas for a problem in plain words, best first. None if nothing in it tells. */
export function suggestAreas(text) {
  const scores = new Map();
  for (const cue of findCues(text))
    scores.set(cue.area, (scores.get(cue.area) ?? 0) + strength(cue));

  const total = ({ name, prior }) => scores.get(name) + prior;
  const ranked = AREAS.filter(({ name }) => scores.has(name)).sort((a, b) => total(b) - total(a));
  const names = [...ranked.map(({ name }) => name), ...ranked.flatMap(({ related }) => related)];
  return [...new Set(names)].slice(0, SUGGESTIONS);
}
