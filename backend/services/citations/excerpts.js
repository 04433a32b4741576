// An excerpt that is pasted with unpaired quotation marks of its own seems to end early, and its
// other words seem to be the writer's. Only the source can tell whose marks they are.
import { BLANK_LINE, DOUBLE_MARK } from './scanning.js';
import { wordsLacking } from './wordIndex.js';

const REACH = 800;
const MAX_DISTANCE = { before: 12, after: 60 };
const MAX_MARKS = 10;
const MIN_WORDS = 8;
const MAX_CHANGED_WORDS = 2;
const CONTEXT = 6;

const marksIn = (text, offset = 0) =>
  Array.from(text.matchAll(DOUBLE_MARK), ({ index }) => offset + index);

/** On each side of a reference, the row of three or more marks that begins next to it. */
export function marksBeside(brief, { start, end }) {
  const lead = brief
    .slice(Math.max(0, start - REACH), start)
    .split(BLANK_LINE)
    .at(-1);
  const before = marksIn(lead, start - lead.length).reverse();
  const after = marksIn(brief.slice(end, end + REACH), end);
  return [
    start - before[0] < MAX_DISTANCE.before ? before : [],
    after[0] - end < MAX_DISTANCE.after ? after : [],
  ].flatMap((marks) => (marks.length > 2 ? [marks.slice(0, MAX_MARKS)] : []));
}

/** Each stretch from a row's first mark to a later one in which the inner marks are the source's. */
export function excerptsBetween(brief, [first, ...rest], source) {
  // The words on one side of a mark may be the altered ones.
  const isTheirs = (at) =>
    source.includes(brief.slice(Math.max(0, at - CONTEXT), at + 1)) ||
    source.includes(brief.slice(at, at + CONTEXT + 1));
  const last = rest.findIndex((at, index) => index === rest.length - 1 || !isTheirs(at));
  return rest
    .slice(1, last + 1)
    .map((at) => ({ start: Math.min(first, at) + 1, end: Math.max(first, at) }))
    .map((span) => ({ ...span, text: brief.slice(span.start, span.end) }))
    .filter(({ text }) => text.split(/\s+/).length >= MIN_WORDS && !/^\s\w|\w\s$/.test(text));
}

/** Whether a passage has nearly all of the excerpt's words, and its inner marks but no outer ones. */
export const wasPastedFrom = (source, passage, excerpt) =>
  Boolean(passage?.isClose) &&
  wordsLacking(passage.text, excerpt.text).length <= MAX_CHANGED_WORDS &&
  marksIn(source.slice(Math.max(0, passage.start - 2), passage.end + 2)).length ===
    marksIn(excerpt.text).length;
