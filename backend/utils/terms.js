import anyAscii from 'any-ascii';
import { stem } from 'porter2';
import { wordSet } from './collections.js';

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]{0,59}(?:['’]\p{L}{1,30})?/gu;

// Unicode classes are slow to match, and most passages have no letter that needs them.
const PLAIN_WORD = /[A-Za-z\d]{1,60}(?:['’][A-Za-z]{1,30})?/g;
const BEYOND_PLAIN = /[\u00aa-\u200f\u2027-\uffff]/;

const wordsOf = (text) => text.match(BEYOND_PLAIN.test(text) ? WORD : PLAIN_WORD) ?? [];

const STOP_WORDS = wordSet(`
  a about also an and any are as at be been being but by can could did do does for from had has
  have he her him his how i if in into is it its me my of on or our she should so such than that the
  their them then there these they this those to us was we were what when where which who whom why
  will with would you your`);

// Stemming is most of the cost of reading a text, and the same words keep coming.
const MAX_REMEMBERED = 100_000;
const remembered = new Map();

function termOf(word) {
  let term = remembered.get(word);
  if (term === undefined) {
    const folded = anyAscii(word)
      .toLowerCase()
      .replace(/'s$|[^a-z0-9]/g, '');
    term = STOP_WORDS.has(folded) ? '' : stem(folded);
    if (remembered.size >= MAX_REMEMBERED) remembered.clear();
    // A copy, because a slice would keep the whole text alive.
    remembered.set(structuredClone(word), term);
  }
  return term;
}

/** A text's words in order, as stems without case or accents. Words such as "the" are left out. */
export const terms = (text) => wordsOf(text).map(termOf).filter(Boolean);

/** As `terms`, each as `{term, start, end}` with its word's place in the text. */
export function locateTerms(text) {
  const located = [];
  let end = 0;
  // Finding each word again costs less than a match object for it.
  for (const word of wordsOf(text)) {
    const [term, start] = [termOf(word), text.indexOf(word, end)];
    end = start + word.length;
    if (term) located.push({ term, start, end });
  }
  return located;
}
