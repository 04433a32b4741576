import { ABBREVIATIONS } from './nameWords.js';
import { wordSet } from './scanning.js';

const TITLES = wordSet('v vs mr mrs ms dr no inc co corp ltd art cl ch cf seq al cert jr');
const FULL_STOP = /(?<!\p{L})(\p{L}*)[.?!]["”’')\]]{0,4}(?:\[\d{1,3}\])?\s+(?=["“([]?[\p{Lu}\d])/gu;
const PARAGRAPH_BREAK = /\n[ \t\r]{0,80}(?:\n|[-•]\s|\d{1,2}\.\s)/;
const ONLY_PUNCTUATION =
  /^[\s"”’'»,.;:([—–-]*(?:\[\d+\]\s*|[^()]{0,60}(?:added|omitted)\.?\)[\s.]*)?$/;
const DEFINES_A_TERM = /\((?:the|an?|hereinafter|collectively|together)?,?\s?["“]$/;
const MIN_DISTANT_WORDS = 4;
const SECTION_REACH = 60;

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
    const endsEntry =
      Boolean(before?.reference && mark.quotation) && /^\)?\s?[;\n]\s*["“]$/.test(gap);
    sentence += Math.max(stops.length, Number(breaks || endsEntry));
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
const runsOn = (plain, { kind, asidesEnd }) =>
  kind !== 'other' &&
  /^(?:,? {1,3}(?!aff|rev|cert|quot|cit|overr)[a-z]{2}|\s?[:,]\s*["“])/.test(
    plain.slice(asidesEnd, asidesEnd + 12),
  );

function likelySources(plain, mark, { following, previous, next, afterSentence }) {
  const inSentence = (other) => other?.sentence === mark.sentence && other;
  const inParagraph = (other) => other?.paragraph === mark.paragraph && other;
  const isNextTo = (other) => other === following && other.isAdjacent;
  // "Section 1983" is as often a topic as a source.
  const isTopic = (other) => other.reference.kind === 'section' && !isNextTo(other);
  const isPhrase = mark.text.split(/\s+/, MIN_DISTANT_WORDS).length < MIN_DISTANT_WORDS;

  const before =
    inSentence(previous) &&
    !(isTopic(previous) && mark.start - previous.end > SECTION_REACH) &&
    previous;
  const after =
    inSentence(next) && !(before && runsOn(plain, next.reference)) && !isTopic(next) && next;
  const cited =
    afterSentence?.sentence === mark.sentence + 1 &&
    afterSentence.opensSentence &&
    !runsOn(plain, afterSentence.reference) &&
    (inParagraph(afterSentence) || (afterSentence.isAdjacent && !before)) &&
    afterSentence;
  const isSignalled = cited && cited.reference.hasSignal;
  const earlier = mark.isAdjacent ? previous : inParagraph(previous);
  const neighbours = [earlier, inParagraph(next), cited].filter(Boolean);

  const tiers = [
    [after && isNextTo(after) && after, !isSignalled && cited, before, after],
    [isSignalled && (!isPhrase || isNextTo(cited)) && cited],
    neighbours.filter(
      (other) => !isPhrase && !isTopic(other) && Math.abs(other.sentence - mark.sentence) <= 1,
    ),
  ];
  return { sources: tiers.find((tier) => tier.some(Boolean)) ?? [], others: neighbours };
}

const referencesOf = (marks) => [...new Set(marks.filter(Boolean).map((mark) => mark.reference))];

/**
 * Says whose words each quotation claims to be: `{quotation, sources, others}`. `sources` answer
 * for it, the likeliest first. `others` stand near it, and answer only for words that are much like theirs.
 */
export function attributeQuotations(plain, quotations, references) {
  const isDefinition = ({ start, end, text }) =>
    /^(?:\p{Lu}[\p{L}\d&-]*(?:\s|$)){1,4}$/u.test(text) &&
    plain[end + 1] === ')' &&
    DEFINES_A_TERM.test(plain.slice(Math.max(0, start - 20), start));
  // A section of some unnamed document is a source only when it directly follows a quotation.
  const isSource = ({ isQuoted, kind, fullForm, start }) =>
    !isQuoted && (kind !== 'section' || fullForm || /["”]/.test(plain[start - 2]));
  const marks = layOut(
    plain,
    quotations.filter((quotation) => !isDefinition(quotation)),
    references.filter(isSource),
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
