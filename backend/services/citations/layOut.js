import { wordSet } from '../../utils/collections.js';
import { NOTE_OPENING } from './footnotes.js';
import { ABBREVIATIONS } from './nameWords.js';

const TITLES = wordSet('v vs mr mrs ms dr no inc co corp ltd art cl ch cf seq al cert jr');
const FULL_STOP = /(?<!\p{L})(\p{L}*)[.?!]["”’')\]]{0,4}\s+(?=["“([]?[\p{Lu}\d])/gu;
const PARAGRAPH_BREAK = /\n[ \t\r]{0,80}(?:\n|[-•]\s|\d{1,2}\.\s)/;
const ONLY_PUNCTUATION =
  /^[\s"”’'»,.;:([—–-]*(?:[^()]{0,60}(?:added|omitted|supplied|ours|original)\.?\)[\s.(]*)?$/;
// "Brown, 347 U.S. 483, overruling Plessy, 163 U.S. 537, held…" is still about Brown.
const SUBORDINATES = /^,\s{1,3}(?:[a-z]+ing|which\s[a-z]+)\s{1,3}$/;

const isAbbreviation = (word) =>
  word.length === 1 ||
  TITLES.has(word.toLowerCase()) ||
  (/^[A-Z]/.test(word) && ABBREVIATIONS.has(word.toLowerCase()));

/** Quotations and references in reading order, each with its sentence's and paragraph's number. */
export function layOut(text, plain, quotations, references) {
  const marks = [
    ...quotations.map((quotation) => ({ ...quotation, quotation })),
    ...references.map((reference) => ({ start: reference.start, end: reference.end, reference })),
  ].sort((a, b) => a.start - b.start);

  let [sentence, paragraph] = [0, 0];
  for (const [index, mark] of marks.entries()) {
    const before = marks[index - 1];
    const gap = plain.slice(before?.end ?? 0, mark.start);
    const lead = before?.quotation ? plain[before.end - 1] : '';
    const stops = [...`${lead}${gap}X`.matchAll(FULL_STOP)].filter(
      ([, word]) => !isAbbreviation(word),
    );
    const entersNote = NOTE_OPENING.test(text.slice(before?.end ?? 0, mark.start));
    const isAdjacent = !entersNote && gap.length < 120 && ONLY_PUNCTUATION.test(gap);
    const isIntroduced = mark.quotation && /(?:[:,]|follows\.)[\s"“‘']*$/.test(gap.slice(-40));
    const breaks = entersNote || (!isIntroduced && PARAGRAPH_BREAK.test(gap));
    const endsEntry =
      Boolean(before?.reference && mark.quotation) && /^\)?\s?[;\n]\s*["“]$/.test(gap);
    const passed = Math.max(stops.length, Number(breaks || endsEntry));
    sentence += isAdjacent ? Math.min(passed, 1) : passed;
    paragraph += Number(breaks);
    Object.assign(mark, {
      sentence,
      paragraph,
      isAdjacent,
      opensSentence: /[.?!\n]["”’')\s(—–-]*$/.test(lead + gap.slice(-20)),
      leadIn: gap.slice(isIntroduced && /\n\s*\S?$/.test(gap.slice(-9)) ? 0 : stops.at(-1)?.index),
      subject: before?.reference && SUBORDINATES.test(gap) && before,
    });
  }
  return marks;
}
