import { digitsOf, wordsOf } from '../../../common/text.js';

const REMOVED = '[removed]';
const LOCAL_DIGITS = [10, 7];
// A shorter bar number could as well be a year or an amount.
const TELLING_LENGTH = 5;

// Scripts without letter case have no spaces to mark where a name ends.
const WORD_CHARACTER = '[\\p{Cased}\\p{N}]';
const GAP = '[^\\p{L}\\p{N}]{0,4}';

const withoutAccents = (text) => text.normalize('NFD').replace(/\p{Diacritic}/gu, '');

/** Anyone can call themselves "spam", and must not erase that word from the audit log by leaving. */
export function isFullName(name) {
  const words = wordsOf(name);
  return words.length > 1 && [words[0], words.at(-1)].every((word) => /^\P{Ll}/u.test(word));
}

/** Finds any of the texts, however they are spaced or punctuated. The longest is tried first. */
function patternFor(texts) {
  const spellings = new Set(texts.flatMap((text) => [text, withoutAccents(text)]));
  const choices = [...spellings]
    .map((text) => wordsOf(text).flatMap((word) => word.split(/(?<=\d)(?=\d)/)))
    .map((parts) => parts.join(GAP))
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  return new RegExp(`(?<!${WORD_CHARACTER})(?:${choices.join('|')})(?!${WORD_CHARACTER})`, 'giu');
}

/**
 * Gives `redact(text, isAboutThem)`. A lone "Will" or "May" is removed only from a text that is
 * about the person. Any other text loses just what can mean nobody else.
 */
export function createRedactor({ names, addresses, phones, barNumbers }) {
  const numbers = [
    ...phones.map(digitsOf).flatMap((all) => [all, ...LOCAL_DIGITS.map((n) => all.slice(-n))]),
    ...barNumbers.flatMap((number) => [number, digitsOf(number)]),
  ];
  const certain = [
    ...addresses,
    ...names.filter(isFullName),
    ...numbers.filter((number) => number.length >= TELLING_LENGTH),
  ];
  const nameParts = names.flatMap((name) => [...name.split(' '), ...wordsOf(name)]);
  const anywhere = patternFor(certain);
  const aboutThem = patternFor([
    ...certain,
    ...names,
    ...barNumbers,
    ...nameParts.filter((part) => wordsOf(part).join('').length > 1),
  ]);
  return (text, isAboutThem) => text.replace(isAboutThem ? aboutThem : anywhere, REMOVED);
}
