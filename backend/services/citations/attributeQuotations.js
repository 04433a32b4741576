import { firstReached } from '../../utils/collections.js';
import { mapInTurns } from '../../utils/turns.js';
import { readFootnotes } from './footnotes.js';
import { layOut } from './layOut.js';
import { hasUnnamedSpeaker, namedSpeakers, shortNames } from './speakers.js';

const DEFINES_A_TERM = /\((?:the|an?|hereinafter|collectively|together)?,?\s?["“]$/;
// A book or a paper of the record, cited in a form that we do not read: "Tr. of Oral Arg. 14."
const UNREAD_CITATION =
  /^["”’' ]{1,4}\s\(?\p{Lu}\S*\s(?:(?:\p{Lu}\S*|&|of|and|for|to|in|at|an?|the)\s){0,16}[§¶]{0,2}\s?\d[\d–-]*(?:[.;)]|\s\()/u;
const MIN_DISTANT_WORDS = 4;
const SECTION_REACH = 60;
const NEARBY = 3;

/** "Brown, 347 U.S. 483, held that…" begins a new thought. It is not the source of the last one. */
const runsOn = (plain, { kind, asidesEnd }) =>
  kind !== 'other' &&
  /^(?:,? {1,3}(?!aff|rev|cert|quot|cit|overr)[a-z]{2}|\s?[:,]\s*["“])/.test(
    plain.slice(asidesEnd, asidesEnd + 12),
  );

function likelySources(plain, mark, around) {
  const { following, previous, next, afterSentence, inNote, named, nearby } = around;
  const inSentence = (other) => other?.sentence === mark.sentence && other;
  const within = (paragraphs, other) =>
    Math.abs(other?.paragraph - mark.paragraph) <= paragraphs && other;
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
    (inNote && !isTopic(inNote) && inNote) ||
    (afterSentence?.sentence === mark.sentence + 1 &&
      afterSentence.opensSentence &&
      !runsOn(plain, afterSentence.reference) &&
      (within(0, afterSentence) || (afterSentence.isAdjacent && !before)) &&
      afterSentence);
  const isSignalled = cited && cited.reference.hasSignal;
  const others = isPhrase
    ? [cited, ...nearby.map((other) => within(0, other))]
    : [within(1, previous), within(0, next), cited];

  const credited = [
    after && isNextTo(after) && after,
    !isSignalled && cited,
    before.subject,
    before,
    after,
  ].filter(Boolean);
  if (credited.length > 0) {
    const isMeant = !isPhrase || Boolean(before) || credited.some(isNextTo);
    const isFirm = isMeant && credited.some(({ reference }) => !reference.hasSignal);
    return { sources: credited, others, isFirm };
  }
  if (isSignalled && (!isPhrase || isNextTo(cited))) return { sources: [cited, named], others };

  const rest = plain.slice(mark.end, Math.min(mark.end + 200, next?.start ?? Infinity));
  if (isPhrase || UNREAD_CITATION.test(rest)) return { sources: [], others };
  if (named) return { sources: [named], isFirm: true };
  if (hasUnnamedSpeaker(mark.leadIn) && within(1, previous) && !isTopic(previous))
    return { sources: [previous], others: [...others, ...nearby.map((other) => within(0, other))] };
  const sources = [within(Number(mark.isAdjacent), previous), within(0, next)].filter(
    (other) => other && !isTopic(other) && Math.abs(other.sentence - mark.sentence) <= 1,
  );
  return { sources, others };
}

const referencesOf = (marks) => [...new Set(marks.filter(Boolean).map((mark) => mark.reference))];

/**
 * Says whose words each quotation claims to be: `{quotation, sources, others}`. `sources` answer
 * for it, the likeliest first. Where the credit is in doubt, `others` stand near it, and answer
 * only for words that are theirs or much like theirs.
 */
export async function attributeQuotations(text, plain, quotations, references) {
  const isDefinition = ({ start, end, text: term }) =>
    /^(?:\p{Lu}[\p{L}\d&-]*(?:\s|$)){1,4}$/u.test(term) &&
    plain[end + 1] === ')' &&
    DEFINES_A_TERM.test(plain.slice(Math.max(0, start - 20), start));
  // A section of some unnamed document is a source only when it directly follows a quotation.
  const isSource = ({ isQuoted, kind, fullForm, start }) =>
    !isQuoted && (kind !== 'section' || fullForm || /["”]/.test(plain[start - 2]));
  const marks = layOut(
    text,
    plain,
    quotations.filter((quotation) => !isDefinition(quotation)),
    references.filter(isSource),
  );
  const citing = marks.filter(({ reference }) => reference);
  const placeFrom = (index) => firstReached(citing, ({ start }) => start >= index);
  const noteTo = readFootnotes(text);
  const byName = new Map();
  const enclosing = [];
  let previous;

  function surroundings(mark, following) {
    const place = placeFrom(mark.start);
    const note = noteTo(mark);
    const noted = note && note.call <= citing[place]?.start && citing[placeFrom(note.start)];
    return {
      following,
      previous,
      next: citing[place],
      afterSentence: citing[firstReached(citing, ({ sentence }) => sentence > mark.sentence)],
      inNote: noted && noted.start - note.start < 4 && noted,
      named: byName.get(namedSpeakers(mark.leadIn).findLast((name) => byName.has(name))),
      nearby: citing.slice(Math.max(0, place - NEARBY), place + NEARBY),
    };
  }

  const claims = await mapInTurns(marks.entries(), ([index, mark]) => {
    while (enclosing.at(-1)?.reference.asidesEnd <= mark.start) enclosing.pop();
    if (mark.reference) {
      if (enclosing.length === 0) previous = mark;
      enclosing.push(mark);
      for (const name of shortNames(mark.reference)) byName.set(name, mark);
      return [];
    }
    const { sources, others, isFirm } =
      enclosing.length > 0
        ? { sources: enclosing.slice(-1), isFirm: true }
        : likelySources(plain, mark, surroundings(mark, marks[index + 1]));
    return {
      quotation: mark.quotation,
      sources: referencesOf(sources),
      others: isFirm ? [] : referencesOf(others),
    };
  });
  return claims.flat();
}
