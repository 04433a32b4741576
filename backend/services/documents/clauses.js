const LONG_SENTENCE = 500;
const MAX_PASSAGE = 1200;
const MIN_PART = 40;
const MAX_HEADING = 90;

const ITEM = String.raw`\(?(?:[a-zA-Z]|[ivx]{2,5}|\d{1,2})\)|(?:[a-z]|[ivx]{2,5})\.(?=\s)|[•●▪·*-](?=\s)`;
const NUMBER = String.raw`(?:(?:Section|SECTION|Article|ARTICLE|Clause|§)\s{1,3}[\dIVX]{1,5}|\d{1,2}(?=[.\s]))((?:\.\d{1,2}){0,4})\.?`;
const STARTS_ITEM = new RegExp(`^(?:${ITEM})`);
const STARTS_CLAUSE = new RegExp(`^${NUMBER}(?!\\s*[\\p{Ll}\\d,])`, 'u');
const MARKER = new RegExp(`^(?:${ITEM}|${NUMBER}|[A-Z]\\.|[IVX]{2,5}\\.|#{1,6})`);

const ENDS_SENTENCE = /[.!?。]["”’')\]]{0,2}$/;
const ENDS_LEAD = /(?:[:;]|[;,] (?:and|or))-?$/;
const ABBREVIATION =
  /\b(?:inc|ltd|co|corp|no|nos|mr|mrs|ms|dr|st|sec|art|para|vs?|cf|(?:\p{L}\.){1,3}\p{L})\.$/iu;

const BETWEEN_WORDS = /\s{2,}|\n|(?<=[^\p{L},])\s|(?<=。)/gu;
const BETWEEN_ITEMS = new RegExp(
  String.raw`(?<=[:;,]|[;,] and|[;,] or)\s+(?=${ITEM})|(?<=;)\s+(?!(?:and|or)\s)`,
  'g',
);

// Where a sentence of `over` characters is divided into parts of `least`, best place first.
const SEAMS = [
  { over: LONG_SENTENCE, least: MIN_PART, at: BETWEEN_ITEMS },
  { over: MAX_PASSAGE, least: MIN_PART, at: /\n/g },
  { over: MAX_PASSAGE, least: LONG_SENTENCE, at: /\s+/g },
  { over: MAX_PASSAGE, least: MAX_PASSAGE, at: /(?:)/gu },
];

/** A short piece in title case or capitals, or a few words that make no sentence. */
function isHeading(piece) {
  if (piece.length > MAX_HEADING || /[,;]$/.test(piece)) return false;
  const title = piece.replace(MARKER, '');
  if (!/^\P{L}*(?:\p{Lu}|$)/u.test(title)) return false;
  const words = title.match(/\p{L}{4,}/gu) ?? [];
  if (!words.some((word) => /^(?!with|from|upon|this)\p{Ll}/u.test(word))) return true;
  const isSentence =
    /\b(?:shall|will|may|is|are|must|agrees?)\b|:$/.test(title) ||
    (title === piece && ENDS_SENTENCE.test(title));
  return words.length <= 4 && !isSentence;
}

/** Whether a sentence, list item or heading ends at the white space `gap`. */
function endsAt(before, gap, after) {
  const isFinished = ENDS_SENTENCE.test(before.slice(-3));
  const breaks = gap.split('\n', 3).length - 1;
  if (!isFinished && breaks === 0) return false;
  if (before.replace(MARKER, '') === '') return false;
  const goesOn = /^\p{Ll}/u.test(after) && !STARTS_ITEM.test(after);
  if (breaks > 0 && ENDS_LEAD.test(before.slice(-6))) return !goesOn || breaks > 1;
  if (goesOn) return false;
  if (isFinished) return breaks > 1 || !ABBREVIATION.test(before.slice(-10));
  return isHeading(before) || STARTS_CLAUSE.test(after) || (breaks > 1 && STARTS_ITEM.test(after));
}

/** `range` divided at each match of `gaps` that `accepts`. */
function divide(text, range, gaps, accepts) {
  const parts = [];
  let { start } = range;
  for (const { 0: gap, index } of text.slice(range.start, range.end).matchAll(gaps)) {
    const end = range.start + index;
    if (end === start || !accepts(start, end, gap)) continue;
    parts.push({ start, end });
    start = end + gap.length;
  }
  return start < range.end ? [...parts, { start, end: range.end }] : parts;
}

const sentences = (text) =>
  divide(
    text,
    { start: text.length - text.trimStart().length, end: text.trimEnd().length },
    BETWEEN_WORDS,
    (start, end, gap) =>
      endsAt(
        text.slice(Math.max(start, end - MAX_HEADING - 1), end),
        gap,
        text.slice(end + gap.length, end + gap.length + 30),
      ),
  );

const shorten = (text, sentence) =>
  SEAMS.reduce(
    (parts, { over, least, at }) =>
      parts.flatMap((part) =>
        part.end - part.start > over
          ? divide(text, part, at, (start, end) => end - start >= least)
          : part,
      ),
    [sentence],
  );

/**
 * A document as sentence-sized passages: `{start, end, headings, clause, lead}`. `headings` are
 * those of its section and clause, `clause` counts paragraphs, and a list item's `lead` is the
 * passage that introduces the list. A heading is part of the passage that follows it.
 */
export function splitPassages(text) {
  const passages = [];
  let headings = ['', ''];
  let [clause, lastEnd] = [0, 0];
  let [headingStart, lead] = [null, null];

  const all = sentences(text);
  for (const sentence of all) {
    const piece = text.slice(sentence.start, sentence.end);
    const number = /\p{L}/u.test(piece) && STARTS_CLAUSE.exec(piece);
    const isItem = STARTS_ITEM.test(piece);
    const isSection = number ? !number[1] : !isItem && piece === piece.toUpperCase();
    const continuesList = ENDS_LEAD.test(text.slice(Math.max(0, lastEnd - 6), lastEnd));
    if (!continuesList) {
      if (number) headings = [isSection ? '' : headings[0], ''];
      if (!isItem) lead = null;
      if (number || (!lead && text.slice(lastEnd, sentence.start).includes('\n'))) clause += 1;
    }
    lastEnd = sentence.end;

    const hasRoom = sentence.end - (headingStart ?? sentence.start) <= 2 * MAX_HEADING;
    if (isHeading(piece) && hasRoom && sentence !== all.at(-1)) {
      if (/\p{L}/u.test(piece)) headings = isSection ? [piece, ''] : [headings[0], piece];
      if (number) lead = null;
      headingStart ??= sentence.start;
      continue;
    }

    const parts = shorten(text, { ...sentence, start: headingStart ?? sentence.start });
    headingStart = null;
    for (const part of parts)
      passages.push(
        Object.assign(part, { headings, clause, lead: part === parts[0] ? lead : parts[0] }),
      );
    if (/:-?$/.test(piece.slice(-2))) lead = parts.at(-1);
  }
  return passages;
}
