import { indexText, wordsBeginning, wordsLacking } from './wordIndex.js';

const LANDMARK_WORDS = 5;
const MAX_LANDMARKS = 30;
const MAX_COMPARED_LENGTH = 20_000;

/** Where a quotation that does not match most likely comes from, and whether it `isClose` to that. */
export function closestPassage(source, wholeQuotation) {
  const quotation = wholeQuotation.slice(0, MAX_COMPARED_LENGTH);
  const { words } = indexText(quotation);
  const size = Math.min(LANDMARK_WORDS, Math.max(3, words.length >> 1));
  const stride = Math.ceil(words.length / MAX_LANDMARKS);
  const guesses = [];
  for (let at = 0; at + size <= words.length; at += stride) {
    const [word] = wordsBeginning(source, words.slice(at, at + size).join(''));
    if (word !== undefined) guesses.push(word - at);
  }
  const support = (guess) => guesses.filter((other) => Math.abs(other - guess) <= size).length;
  const [from] = guesses.toSorted((a, b) => support(b) - support(a));
  if (from === undefined) return null;
  const to = guesses.findLast((guess) => Math.abs(guess - from) <= size) + words.length;
  const [start, end] = [
    source.starts[Math.max(0, from)],
    source.ends[to - 1] ?? source.text.length,
  ];
  const lacking = wordsLacking(source.text.slice(start, end), quotation);
  const isClose =
    support(from) * stride + size > words.length / 2 &&
    lacking.length <= Math.max(1, words.length / 4);
  return { start, end, isClose };
}
