import { digitsOf } from '../../../common/text.js';
import { append, firstReached } from '../../utils/collections.js';
import { endOf, matchAt } from './scanning.js';

const { raw } = String;

const MARKED = raw`\[\^?\d{1,3}\]|[¹²³⁰⁴-⁹]{1,3}`;
// Text from a PDF has lost the raised type of its footnote numbers.
const CALL = raw`(${MARKED}|(?<=\p{L}[.,;]|["”’])\d{1,3}(?!\S))`;
const NOTE = new RegExp(raw`^[ \t]{0,8}(${MARKED}|\d{1,3}(?=\.? ))[.:]?[ \t]{0,8}`, 'gm');
const CALL_AT_ONCE = new RegExp(raw`["”’' ]{0,4}${CALL}`, 'uy');
const CALL_IN_SENTENCE = new RegExp(raw`[^.?!\n]{0,200}?[.?!]?["”’']{0,2}${CALL}`, 'uy');

export const NOTE_OPENING = new RegExp(raw`\n(?:${MARKED})`);

/** Gives `noteTo(quotation)`: where its footnote is called, and where that note's words `start`. */
export function readFootnotes(text) {
  const starts = new Map();
  for (const note of text.matchAll(NOTE)) append(starts, digitsOf(note[1]), endOf(note));

  return function noteTo({ end }) {
    const endsSentence = /[.?!]['’ ]*$/.test(text.slice(end - 3, end));
    const call = matchAt(endsSentence ? CALL_AT_ONCE : CALL_IN_SENTENCE, text, end);
    const notes = (call && starts.get(digitsOf(call[1]))) ?? [];
    const start = notes[firstReached(notes, (each) => each > end)];
    return start && { call: endOf(call), start };
  };
}
