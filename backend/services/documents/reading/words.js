import { terms } from '../../../utils/terms.js';
import { TERM_USES } from '../thesaurus/index.js';

// Some PDF writers give a ligature the text NUL.
const FILLINGS = ['', 'fi', 'ti', 'ff', 'fl', 'ffi', 'tt', 'ft', 'tf', 'tti', 'ffl'];
const MAX_HOLES = 3;

// With this many known words divided, the typesetter was dividing the unknown ones too.
const MIN_DIVIDED = 5;

const HOLED_WORD = /(?<![\p{L}\0])\p{L}*\0[\p{L}\0]*/gu;
const DIVIDED_WORD = /(?<!\p{L})(\p{L}+)\u00ad-(\p{L}+)/gu;

/** Joins a line that ends in a hyphen to the next. `mendWords` decides whether the hyphen stays. */
export const LINE_END_HYPHEN = '\u00ad-';

const spellings = ([first, ...rest]) =>
  rest.reduce(
    (starts, part) => starts.flatMap((start) => FILLINGS.map((filling) => start + filling + part)),
    [first],
  );

/** Undoes what typesetting does to words. `doubtful` counts those that could not be restored. */
export function mendWords(raw) {
  const spelled = raw.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC'));
  const seen = new Set(terms(spelled.replace(HOLED_WORD, '').replace(DIVIDED_WORD, '')));
  const isKnown = (word) => terms(word).every((term) => seen.has(term) || TERM_USES.has(term));

  const restored = new Map();
  function restore(word) {
    const parts = word.split('\0');
    if (!restored.has(word))
      restored.set(
        word,
        (parts.length > MAX_HOLES + 1 ? [parts.join('')] : spellings(parts)).find(isKnown),
      );
    return restored.get(word) ?? parts.join('');
  }

  const divided = [...spelled.matchAll(DIVIDED_WORD)];
  const isTypeset = divided.filter(([, start, end]) => isKnown(start + end)).length >= MIN_DIVIDED;
  const isWord = (half) => /^non$/i.test(half) || (half.length > 3 && isKnown(half));
  const isOneWord = (start, end) =>
    isKnown(start + end) || (isTypeset && /^\p{Ll}/u.test(end) && ![start, end].some(isWord));

  const text = spelled
    .replace(HOLED_WORD, restore)
    .replace(DIVIDED_WORD, (whole, start, end) => (isOneWord(start, end) ? start + end : whole))
    .replaceAll('\u00ad', '');
  return { text, doubtful: [...restored.values()].filter((word) => word === undefined).length };
}
