import { readFileSync } from 'node:fs';
import { PRACTICE_AREAS } from '../../../common/practiceAreas.js';

/** A lexicon file's `label: entry, entry` lines. docs/plain-words.md describes the notation. */
function readLists(name) {
  const file = new URL(`lexicon/${name.toLowerCase().replaceAll(' ', '-')}.txt`, import.meta.url);
  const lists = {};
  for (const line of readFileSync(file, 'utf8')
    .trim()
    .split(/\n(?=\S)/)) {
    const [label, entries] = line.split(':');
    (lists[label] ??= []).push(...entries.split(',').map((entry) => entry.trim()));
  }
  return lists;
}

const { ignore, ...groups } = readLists('shared');

/** "kept/withheld deposit" is two phrases, and each is a list of words. */
const phrasesOf = (pattern) =>
  pattern.startsWith('@')
    ? groups[pattern].flatMap(phrasesOf)
    : pattern
        .split(' ')
        .reduce(
          (starts, choices) =>
            starts.flatMap((start) => choices.split('/').map((word) => [...start, word])),
          [[]],
        );

function readArea(name) {
  const { prior, related, ...entriesByWeight } = readLists(name);
  const cues = Object.entries(entriesByWeight).flatMap(([weight, entries]) =>
    entries.map((entry) => {
      const [pattern, near] = entry.split(' + ');
      return { area: name, weight: Number(weight), pattern, near };
    }),
  );
  return { name, prior: Number(prior), related, cues };
}

export const AREAS = PRACTICE_AREAS.map(readArea);

/** Strongest first. An idiom is a cue for no area, which hides the words inside it. */
export const CUES = [
  ...AREAS.flatMap(({ cues }) => cues),
  ...ignore.map((pattern) => ({ area: null, weight: 0, pattern })),
].sort((a, b) => b.weight - a.weight);

/** The phrases of every pattern that a cue uses. */
export const PHRASES = new Map(
  CUES.flatMap(({ pattern, near }) => (near ? [pattern, near] : [pattern])).map((pattern) => [
    pattern,
    phrasesOf(pattern),
  ]),
);
