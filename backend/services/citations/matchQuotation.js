import { sumOf } from '../../utils/sums.js';
import {
  changesMeaning,
  isNegation,
  omittedFromSentences,
  passesFullStop,
  readParts,
} from './alterations.js';
import { indexText, jointBefore, wordAfterRun, wordsBeginning } from './wordIndex.js';

// However repetitive a quotation and its source are, the search gives up after this much work.
const MAX_STEPS = 200_000;
const MAX_PARTS = 200;
const MAX_CHANGED_LETTERS = 6;
const MIN_SPLICED_WORDS = 3;
const MAX_TERM_WORDS = 4;

// What follows one of these is a condition or a thing, and can fairly be quoted by itself.
const OPENS_PHRASE = /^(?:unless|except|without)$/;
const PAGE_NUMBER = /(?<=\n)[ \t-]{0,80}\d{1,3}[ \t\r-]{0,9}\n/g;
const RUNS_IN =
  /\p{Ll}(?<!\b(?:that|said|says|held|wrote|state[ds]|noted|explained|observed|provides|reads))[\s"“‘']+$/u;

function fitsWord({ kept, words }, original = '') {
  return (
    kept.every((letters) => original.includes(letters)) &&
    original.length - kept.join('').length <= MAX_CHANGED_LETTERS &&
    !changesMeaning(words, [original])
  );
}

function fitsGap(source, { isOmission, words }, from, to) {
  if (isOmission) return !changesMeaning(words, omittedFromSentences(source, from, to));
  const original = source.words.slice(from, to);
  // Brackets that are the source's own give no licence to change what is in them.
  if (from < to && source.text[source.ends[to - 1]] === ']')
    return words.join() === original.join();
  // Brackets that joined two sentences could lend one's "no" to the other.
  if (original.length > 1 && passesFullStop(source, from + 1, to - 1)) return false;
  return !changesMeaning(words, original);
}

/** A word or two can be found in almost any later sentence, so they prove nothing there. */
function isBesideScrap(parts, index) {
  const isScrap = (part, beyond) =>
    (part.run ?? part).words.length < MIN_SPLICED_WORDS && (!beyond || beyond.isOmission);
  return [-1, 1].some((side) => isScrap(parts[index + side], parts[index + 2 * side]));
}

/** Up to `count` words next to a word boundary, going back (-1) or on (1), within one clause. */
function wordsBeside(source, boundary, direction, count) {
  const words = [];
  for (let at = boundary; words.length < count; at += direction) {
    const word = source.words[direction < 0 ? at - 1 : at];
    if (!word || /[.,;:?!—]/.test(jointBefore(source, at))) break;
    words.push(word);
  }
  return words;
}

/** A quotation may not begin just after a "not" that the writer drops, nor trail off before one. */
function fitsEdges(source, { opening, closing, leadIn }, from, to) {
  const fits = ({ words }, boundary, direction) =>
    !changesMeaning(words, wordsBeside(source, boundary, direction, words.length || 1));
  if (closing && !fits(closing, to, 1)) return false;
  if (leadIn.isNegated && !opening?.words.some(isNegation)) return true;
  if (!opening?.words.length && OPENS_PHRASE.test(source.words[from - 1])) return true;
  const isTerm = to - from <= MAX_TERM_WORDS && !opening;
  if (isTerm) return !(leadIn.endsInVerb && source.words[from - 1] === 'not');
  if (opening || leadIn.runsIn) return fits(opening ?? { words: [] }, from, -1);
  // A fragment that stands alone asserts nothing, unless it is a whole clause without its "no".
  return wordsBeside(source, from, -1, 1)[0] !== 'no';
}

function locate(source, allParts, leadIn) {
  const parts = [...allParts];
  const opening = parts[0]?.gap >= 0 ? parts.shift() : null;
  const closing = parts.at(-1)?.gap >= 0 ? parts.pop() : null;
  const lengths = parts.map(({ run }) => run?.letters.length ?? 0);
  const isAbsent = ({ kept }) => kept?.some((letters) => !source.letters.includes(letters));
  if (parts.length > MAX_PARTS || parts.length === 0 || parts.some(isAbsent)) return null;

  const deadEnds = new Set();
  let steps = 0;

  /** The word after the last part, when the parts from `index` on begin at word `at`; or -1. */
  function follow(index, at) {
    const part = parts[index];
    if (!part) return at;
    const state = at * MAX_PARTS + index;
    steps += 1;
    if (steps > MAX_STEPS || deadEnds.has(state)) return -1;

    let end = -1;
    if (part.run) {
      const next = wordAfterRun(source, part.run, at);
      if (next >= 0) {
        steps += part.run.words.length;
        end = follow(index + 1, next);
      }
    } else if (part.kept) {
      if (fitsWord(part, source.words[at])) end = follow(index + 1, at + 1);
    } else {
      for (let next = at; next <= at + part.gap && end < 0; next += 1) {
        const reached = follow(index + 1, next);
        if (reached < 0) continue;
        steps += (next - at) * (part.words.length + 1);
        if (isBesideScrap(parts, index) && part.isOmission && passesFullStop(source, at, next))
          break;
        if (steps <= MAX_STEPS && fitsGap(source, part, at, next)) end = reached;
      }
    }
    if (end < 0) deadEnds.add(state);
    return end;
  }

  // The longest run is the rarest, so the search starts within reach of where it occurs.
  const anchor = lengths.indexOf(Math.max(...lengths));
  const reach = sumOf(
    parts.slice(0, anchor),
    ({ gap, run }) => gap ?? 2 * (run?.words.length ?? 1),
  );
  const { run } = parts[anchor];
  for (const word of run ? wordsBeginning(source, run.letters) : source.words.keys()) {
    for (let from = word; from >= Math.max(0, word - reach); from -= 1) {
      const to = follow(0, from);
      if (to >= 0 && fitsEdges(source, { opening, closing, leadIn }, from, to))
        return { start: source.starts[from], end: source.ends[to - 1] };
    }
    steps += run?.words.length ?? 0;
    if (steps > MAX_STEPS) break;
  }
  return null;
}

/**
 * Where a quotation lies in a source from `indexText`, as `{start, end}`, or null. Case, spacing
 * and punctuation may differ; words may not, except by an ellipsis or brackets that keep the sense.
 * `before` is the writer's own sentence up to the quotation.
 */
export function matchQuotation(source, quotation, before = '') {
  const leadIn = {
    isNegated: indexText(before).words.some(isNegation),
    runsIn: RUNS_IN.test(before),
    endsInVerb: /\b(?:is|are|was|were|do|does|did|shall|must|may|will|can|should)\W+$/.test(before),
  };
  const parts = readParts(quotation);
  const found = locate(source, parts, leadIn);
  const unpaged = quotation.replace(PAGE_NUMBER, '');
  if (!found && unpaged !== quotation) return matchQuotation(source, unpaged, before);
  if (found || parts.length < 2) return found;
  // The brackets may be the source's own.
  const [first, last] = [parts[0], parts.at(-1)].map((part) => (part.isOmission ? [part] : []));
  return locate(source, [...first, { run: indexText(quotation) }, ...last], leadIn);
}
