import { CUES } from './lexicon.js';
import { findPatterns } from './phrases.js';

const NEAR_WORDS = 7;

const placesAround = (at) =>
  Array.from({ length: 2 * NEAR_WORDS + 1 }, (_, step) => at - NEAR_WORDS + step);

/**
 * A longer phrase hides another area's, so the "custody" of "police custody" says nothing of
 * Family. Within an area, the same words count once, at their highest weight.
 */
function hides(other, match) {
  if (other.end < match.end) return false;
  const isLonger = other.end - other.start > match.end - match.start;
  return other.area === match.area ? !isLonger && other.rank < match.rank : isLonger;
}

/** The lexicon's cues in the words, each with the `places` where it starts. */
export function findCues(words) {
  const found = findPatterns(words);
  const cues = CUES.filter(({ pattern, near }) => found.has(pattern) && (!near || found.has(near)));
  const matches = cues.map(({ area, pattern }, rank) =>
    Array.from(found.get(pattern), ([start, end]) => ({ area, rank, start, end })),
  );

  const phrasesOver = words.map(() => []);
  for (const match of matches.filter((_, rank) => !cues[rank].near).flat()) {
    for (let at = match.start; at <= match.end; at += 1) phrasesOver[at].push(match);
  }
  const counts = ({ near }, match) =>
    near
      ? placesAround(match.start).some((at) => found.get(near).has(at))
      : !phrasesOver[match.start].some((other) => hides(other, match));

  return cues.flatMap((cue, rank) => {
    const places = matches[rank].filter((match) => counts(cue, match)).map(({ start }) => start);
    return places.length > 0 ? { ...cue, places } : [];
  });
}
