import anyAscii from 'any-ascii';
import { terms } from '../retrieval/terms.js';
import { CUES, PHRASES } from './lexicon.js';
import { respell } from './spelling.js';

const NEAR_WORDS = 8;
// "kept deposit" also matches "kept my whole deposit".
const FILLERS = new Set(
  'a an the my our his her their your its this some any all whole'.split(' '),
);

// Search drops words such as "will" and "at", which matter here.
const stemOf = (word) => terms(word)[0] ?? word;

function readWords(text) {
  const typed =
    anyAscii(text)
      .toLowerCase()
      .replaceAll("'", '')
      .match(/[a-z0-9]+/g) ?? [];
  return typed.map((word, at) => respell(word, at === typed.length - 1));
}

const newNode = () => ({ next: new Map(), patterns: new Set() });
const PHRASE_TREE = newNode();
for (const [pattern, phrases] of PHRASES) {
  for (const phrase of phrases) {
    let node = PHRASE_TREE;
    for (const key of phrase.map((word) => (word.startsWith('=') ? word : stemOf(word)))) {
      if (!node.next.has(key)) node.next.set(key, newNode());
      node = node.next.get(key);
    }
    node.patterns.add(pattern);
  }
}

/** For each pattern in the words, a map from where a match starts to where it ends. */
function findPatterns(words) {
  const keys = words.map((word) => [stemOf(word), `=${word}`]);
  const found = new Map();
  function follow(node, start, at) {
    if (at === words.length) return;
    for (const key of keys[at]) {
      const next = node.next.get(key);
      if (!next) continue;
      for (const pattern of next.patterns) {
        found.set(pattern, (found.get(pattern) ?? new Map()).set(start, at));
      }
      follow(next, start, at + 1);
    }
    if (at > start && at - start < NEAR_WORDS && FILLERS.has(words[at]))
      follow(node, start, at + 1);
  }
  words.forEach((word, start) => follow(PHRASE_TREE, start, start));
  return found;
}

const placesAround = (at) =>
  Array.from({ length: 2 * NEAR_WORDS + 1 }, (_, step) => at - NEAR_WORDS + step);

/** The cues in a text, each with the `places` (counted in words) where it starts. */
export function findCues(text) {
  const words = readWords(text);
  const found = findPatterns(words);
  const present = CUES.filter(
    ({ pattern, near }) => found.has(pattern) && found.has(near ?? pattern),
  );

  const phrasesOver = words.map(() => []);
  for (const { area, pattern } of present.filter(({ near }) => !near)) {
    for (const [start, end] of found.get(pattern)) {
      for (let at = start; at <= end; at += 1) phrasesOver[at].push({ area, start, end });
    }
  }
  // The "custody" in "police custody" says nothing of Family.
  const isInsideAnother = (area, start, end) =>
    phrasesOver[start].some(
      (other) => other.area !== area && other.end >= end && other.end - other.start > end - start,
    );

  return present
    .map(({ area, weight, pattern, near }) => ({
      area,
      weight,
      pattern,
      near,
      places: [...found.get(pattern)]
        .filter(([start, end]) =>
          near
            ? placesAround(start).some((at) => found.get(near).has(at))
            : !isInsideAnother(area, start, end),
        )
        .map(([start]) => start),
    }))
    .filter(({ places }) => places.length > 0);
}
