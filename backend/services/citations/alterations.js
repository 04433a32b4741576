import { wordSet } from '../../utils/collections.js';
import { indexText, jointBefore } from './wordIndex.js';

const MAX_OMITTED_WORDS = 400;
const MAX_REPLACED_WORDS = 10;
const MAX_ALTERED_LENGTH = 20_000;

const ELLIPSIS = /^\[?(?:[.*…]|[^\]]*omitted|Citations?\.)/;
const ALTERATION =
  /(\[?(?:\.(?:\s{0,3}\.){2,}|…|\*(?:\s\*){2,})\]?|\((?:[Ee]mphasis [a-z ]{4,11}|[A-Za-z ]{1,50} omitted)\.?\)|(?<!\p{L})(?:\p{L}{0,30}\[[^[\]]{0,200}\]){1,3}(?:['’]s\b|\p{L}{0,30}))/u;

const NEGATIONS = wordSet(`
  not no never neither nor none nothing nobody nowhere cannot without unless except hardly scarcely
  rarely seldom
  cant dont doesnt didnt isnt arent wasnt werent wont wouldnt shouldnt couldnt hasnt havent non`);
const NEGATING_PREFIX = /^(?:un|in|im|il|ir|non|dis|a)$/;
const MODALS = wordSet('shall must may should');
const QUANTITIES = wordSet(`
  all some any only always two three four five six seven eight nine ten eleven twelve fifteen twenty
  thirty forty fifty sixty ninety hundred thousand million`);

export const isNegation = (word) => NEGATIONS.has(word);

function readAlteration(typed) {
  if (ELLIPSIS.test(typed)) return { gap: MAX_OMITTED_WORDS, isOmission: true, words: [] };
  if (/^[[(](?:sic|emphasis[^\]]*)[\])]$/i.test(typed)) return { gap: 0, words: [] };
  const { words } = indexText(typed.replace(/[[\]]/g, ''));
  const kept = indexText(typed.replace(/\[[^\]]*\](?:['’]s)?/g, ' ')).words;
  return kept.length > 0 && words.length === 1
    ? { kept, words }
    : { gap: MAX_REPLACED_WORDS, words };
}

/**
 * A quotation as its parts: a `run` of exact words, a word of which some letters are `kept`
 * ("[t]he"), or a `gap` of at most that many words, which the writer left out or replaced.
 */
export function readParts(quotation) {
  if (quotation.length > MAX_ALTERED_LENGTH) return [{ run: indexText(quotation) }];
  const parts = [];
  for (const [index, typed] of quotation.split(ALTERATION).entries()) {
    const part = index % 2 ? readAlteration(typed) : { run: indexText(typed) };
    const last = parts.at(-1);
    if (part.run?.words.length === 0) continue;
    if ('gap' in part && last && 'gap' in last) {
      last.gap = Math.max(last.gap, part.gap);
      last.isOmission ||= part.isOmission;
      last.words.push(...part.words);
    } else parts.push(part);
  }
  return parts;
}

const negates = (word, other) =>
  (word.endsWith(other) &&
    other.length > 3 &&
    NEGATING_PREFIX.test(word.slice(0, -other.length))) ||
  word === `${other.replace(/ful$/, '')}less`;

function swaps(isOfKind, typed, original) {
  const [ours, theirs] = [typed.filter(isOfKind), original.filter(isOfKind)];
  return theirs.length > 0 && ours.some((word) => !theirs.includes(word));
}

/** Whether bracketed words reverse the original, or change a number or a duty in it. */
export const changesMeaning = (typed, original) =>
  typed.some(isNegation) !== original.some(isNegation) ||
  typed.some((word) => original.some((other) => negates(word, other) || negates(other, word))) ||
  swaps((word) => /^\d/.test(word) || QUANTITIES.has(word), typed, original) ||
  swaps((word) => MODALS.has(word), typed, original);

const beginsSentence = (source, word) =>
  /[.?!;]|\n\s*\n/.test(jointBefore(source, word)) &&
  /[\p{Lu}[]/u.test(source.text[source.starts[word]] ?? 'A');

/** Whether a full stop that is no abbreviation's stands among the joints of words `from`–`to`. */
export const passesFullStop = ({ text, starts, ends }, from, to) =>
  /\p{Ll}{4}[.?!]\S{0,6}\s+\W?\p{Lu}/u.test(text.slice(starts[from - 1], ends[to]));

/** Of the omitted words `from`–`to`, those in the sentences that the quotation leaves and rejoins. */
export function omittedFromSentences(source, from, to) {
  let [left, rejoined] = [from, to];
  while (left < to && !/[.,;:?!]/.test(jointBefore(source, left))) left += 1;
  while (rejoined > left && !beginsSentence(source, rejoined)) rejoined -= 1;
  // A clause that is left out whole, from comma to comma, takes its own "not" with it.
  const isCommaAt = (word) => jointBefore(source, word).includes(',');
  if (rejoined === left && left < to && isCommaAt(left) && isCommaAt(to)) rejoined = to - 1;
  return [...source.words.slice(from, left), ...source.words.slice(rejoined, to)];
}
