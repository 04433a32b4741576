import { ABBREVIATIONS } from './nameWords.js';
import { wordSet } from './scanning.js';

const TITLES = wordSet('v vs mr mrs ms dr no inc co corp ltd art cl ch cf seq al cert jr');
const FULL_STOP = /(?<!\p{L})(\p{L}*)[.?!]["”’')\]]{0,4}(?:\[\d{1,3}\])?\s+(?=["“([]?[\p{Lu}\d])/gu;
const PARAGRAPH_BREAK = /\n[ \t\r]{0,80}(?:\n|[-•]\s|\d{1,2}\.\s)/;
const ONLY_PUNCTUATION =
  /^[\s"”’'»,.;:([—–-]*(?:\[\d+\]\s*|[^()]{0,60}(?:added|omitted)\.?\)[\s.]*)?$/;
const DEFINES_A_TERM = /\((?:the|an?|hereinafter|collectively|together)?,?\s?["“]$/;
const MIN_DISTANT_WORDS = 4;

const isAbbreviation = (word) =>
  word.length === 1 ||
  TITLES.has(word.toLowerCase()) ||
  (/^[A-Z]/.test(word) && ABBREVIATIONS.has(word.toLowerCase()));

/** Quotations and references in reading order, each with its sentence's and paragraph's number. */
function layOut(plain, quotations, references) {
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
    const isIntroduced = mark.quotation && /[:,][\s"“‘']*$/.test(gap.slice(-40));
    const breaks = !isIntroduced && PARAGRAPH_BREAK.test(gap);
    sentence += Math.max(stops.length, Number(breaks));
    paragraph += Number(breaks);
    Object.assign(mark, {
      sentence,
      paragraph,
      isAdjacent: gap.length < 120 && ONLY_PUNCTUATION.test(gap),
      opensSentence: /(?:[.?!\n]|\d\])["”’')\s(—–-]*$/.test(lead + gap.slice(-20)),
    });
  }
  return marks;
}

/** "Brown, 347 U.S. 483, held that…" begins a new thought. It is not the source of the last one. */
const runsOn = (plain, { asidesEnd }) =>
  /^(?:,? {1,3}(?!aff|rev|cert|quot|cit|overr)[a-z]|\s?[:,]\s*["“])/.test(
    plain.slice(asidesEnd, asidesEnd + 12),
  );

function likelySources(plain, mark, { following, previous, next, afterSentence }) {
  const inSentence = (other) => other?.sentence === mark.sentence && other;
  const isCitationSentence =
    afterSentence?.sentence === mark.sentence + 1 &&
    afterSentence.opensSentence &&
    !runsOn(plain, afterSentence.reference) &&
    (afterSentence.paragraph === mark.paragraph || !inSentence(previous));
  const cited = isCitationSentence && afterSentence;
  const near = [
    next === following && next?.isAdjacent && inSentence(next),
    !cited.reference?.hasSignal && cited,
    inSentence(previous),
    inSentence(next),
  ].filter(Boolean);
  if (near.length > 0) return { sources: near, others: [cited] };
  if (cited) return { sources: [cited], others: [cited.reference.hasSignal && previous] };

  const distant = [previous, next].filter(
    (other) => other?.paragraph === mark.paragraph || (other === previous && mark.isAdjacent),
  );
  const isPhrase = mark.text.split(/\s+/, MIN_DISTANT_WORDS).length < MIN_DISTANT_WORDS;
  return isPhrase ? { sources: [], others: distant } : { sources: distant, others: [] };
}

const referencesOf = (marks) => [...new Set(marks.filter(Boolean).map((mark) => mark.reference))];

/**
 * Says whose words each quotation claims to be: `{quotation, sources, others}`. `sources` answer
 * for it, the likeliest first. `others` may hold it, but are not at fault if they do not.
 */
export function attributeQuotations(plain, quotations, references) {
  const isDefinition = ({ start, end, text }) =>
    /^(?:\p{Lu}[\p{L}\d&-]*(?:\s|$)){1,4}$/u.test(text) &&
    plain[end + 1] === ')' &&
    DEFINES_A_TERM.test(plain.slice(Math.max(0, start - 20), start));
  const marks = layOut(
    plain,
    quotations.filter((quotation) => !isDefinition(quotation)),
    references.filter(
      ({ isQuoted, kind, fullForm }) => !isQuoted && (kind !== 'section' || fullForm),
    ),
  );

  let ahead = {};
  for (const mark of marks.toReversed()) {
    if (ahead.next?.sentence > mark.sentence) ahead = { ...ahead, afterSentence: ahead.next };
    mark.ahead = ahead;
    ahead = { ...ahead, following: mark, next: mark.reference ? mark : ahead.next };
  }

  const enclosing = [];
  let previous;
  return marks.flatMap((mark) => {
    while (enclosing.at(-1)?.reference.asidesEnd <= mark.start) enclosing.pop();
    if (mark.reference) {
      if (enclosing.length === 0) previous = mark;
      enclosing.push(mark);
      return [];
    }
    const { sources, others } =
      enclosing.length > 0
        ? { sources: enclosing.slice(-1), others: [] }
        : likelySources(plain, mark, { ...mark.ahead, previous });
    return {
      quotation: mark.quotation,
      sources: referencesOf(sources),
      others: referencesOf(others),
    };
  });
}
