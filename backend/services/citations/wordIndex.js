import { firstReached } from '../../utils/collections.js';
import { endOf } from './scanning.js';

// A footnote call or star page, which is passed over; a number; a word; a sign that carries meaning.
const TOKEN =
  /(\[\d{1,3}\]|\*\d{1,4}\b(?!\*))|\d+(?:[.,]\d+)*|\[?\p{L}(?:[\p{L}\p{M}\u00ad\u200b]|[[\]'’]{1,2}(?=\p{L}))*|[§$%&]/gu;

function fold(token) {
  if (/^\w+$/.test(token)) return token.toLowerCase();
  if (token === '&') return 'and';
  return token
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\d.§$%]/gu, '');
}

/**
 * A text's words without case or punctuation. Word `i` lies at `starts[i]`–`ends[i]` of the text
 * and at `offsets[i]` of `letters`, which is all the words run together for searching.
 */
export function indexText(text) {
  const index = { text, words: [], starts: [], ends: [], offsets: [0] };
  for (const match of text.matchAll(TOKEN)) {
    if (match[1]) continue;
    const word = fold(match[0]);
    index.words.push(word);
    index.starts.push(match.index);
    index.ends.push(endOf(match));
    index.offsets.push(index.offsets.at(-1) + word.length);
  }
  return { ...index, letters: index.words.join('') };
}

/** The words of `text` that `other` has nowhere. */
export function wordsLacking(other, text) {
  const theirs = new Set(indexText(other).words);
  return indexText(text).words.filter((word) => !theirs.has(word));
}

/** What stands between a word and the one before it. */
export const jointBefore = ({ text, starts, ends }, word) =>
  text.slice(ends[word - 1] ?? 0, starts[word]);

const isHyphenated = (index, word) => /^[-‐‑]\s*$/.test(jointBefore(index, word));

const isPossessive = ({ text, ends }, word) =>
  /['’]s/i.test(text.slice(ends[word] - 2, ends[word]));

/**
 * The word after `run` if it begins at word `from` of `source`, or -1. Only hyphens may differ,
 * and the run may stop short of a possessive.
 */
export function wordAfterRun(source, run, from) {
  const base = source.offsets[from];
  if (base === undefined || !source.letters.startsWith(run.letters, base)) return -1;
  let [ours, theirs] = [1, from + 1];
  while (ours <= run.words.length) {
    const lead = run.offsets[ours] - (source.offsets[theirs] - base);
    if (lead === -1 && ours === run.words.length && isPossessive(source, theirs - 1)) return theirs;
    if (lead < 0 && !isHyphenated(run, ours)) return -1;
    if (lead > 0 && !isHyphenated(source, theirs)) return -1;
    if (lead <= 0) ours += 1;
    if (lead >= 0) theirs += 1;
  }
  return theirs - 1;
}

/** Each word of `source` at which these letters begin. */
export function* wordsBeginning(source, letters) {
  for (let at = source.letters.indexOf(letters); at >= 0;) {
    const word = firstReached(source.offsets, (offset) => offset >= at);
    if (source.offsets[word] === at) yield word;
    at = source.letters.indexOf(letters, Math.max(at + 1, source.offsets[word]));
  }
}
