import { firstReached } from '../../utils/collections.js';
import {
  BLANK_LINE,
  DOUBLE_MARK,
  endOf,
  isWithin,
  plainText,
  withoutOverlaps,
  withUsualMarks,
} from './scanning.js';

const CURLY_PAIR = /“[^“”]{1,5000}”/g;
const SINGLE_QUOTED =
  /(?<=^|[\s(:—])['‘](?=[\p{L}[.…])(?:[^'‘’]|(?<=\p{L})['’](?=\p{L})|(?<=s)['’](?=\s\p{Ll}[^'‘’]{0,400}\S['’](?!\p{L}))){2,3000}(?<=\S)['’](?!\p{L})/gu;
const MARKDOWN_BLOCK = /(?:^[ \t]{0,8}>.*(?:\r?\n|$))+/gm;
const AFTER_COLON = /:[ \t]{0,9}\r?\n(?:[ \t]{0,80}\r?\n){0,3}(?=[ \t]{0,80}[^\s:])/g;
const INDENTED = /^(?:(?:\t| {2})[ \t]{0,80}(?![-*•]\s|\d\.\s)\S.*(?:\r?\n|$))+/;
const SET_OFF = /(?<=\n\r?\n)(?:(?:\t| {4}).+\r?\n){1,60}(?=\r?\n\S)/g;
const MAX_BLOCK_LENGTH = 5000;

const spansOf = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => ({ start: match.index, end: endOf(match) }));

/** A straight mark opens or closes by what stands on each side of it. */
function opens(text, index, open) {
  if (text[index] !== '"') return /[“„«]/.test(text[index]) && text[open.at(-1)] !== '„';
  const before =
    text
      .slice(Math.max(0, index - 4), index)
      .replace(/[*_]/g, '')
      .at(-1) ?? ' ';
  const after = text[index + 1] ?? ' ';
  if (open.at(-1) === index - 1) return true;
  if (open.length === 0)
    return /[\s([:—]/.test(before) || (/[\p{L}[]/u.test(after) && !/\d/.test(before));
  return (
    /[\s([—]/.test(before) && !/^(?:[\s),;]|\.(?!\s?\.)|$)/.test(text.slice(index + 1, index + 4))
  );
}

const referenceFrom = (references, index) =>
  references[firstReached(references, ({ start }) => start >= index)];

const isOneParagraph = (text, start, end) =>
  end - start < MAX_BLOCK_LENGTH && !BLANK_LINE.test(text.slice(start, end));

/** Whether a closing mark with no opening one is the true end of the quotation before it. */
function isTrueEnd(text, references, quotation, index) {
  if (!isOneParagraph(text, quotation.end, index)) return false;
  if (referenceFrom(references, index)?.start - index < 4) return true;
  const endsParagraph = /^[).]{0,2}(?:\r?\n|$)/.test(text.slice(index + 1, index + 6));
  const passesCitation = referenceFrom(references, quotation.end)?.start < index;
  const earlier = references[firstReached(references, ({ end }) => end > quotation.start) - 1];
  const isIntroduced = earlier && isOneParagraph(text, earlier.end, quotation.start);
  return passesCitation
    ? endsParagraph && isIntroduced
    : endsParagraph || !/\d/.test(text[index - 1]);
}

/** A mark that lacks its partner must not hide words from the check, so its quotation is stretched. */
function betweenDoubleMarks(text, references) {
  const pairs = [];
  const open = [];
  const curly = spansOf(text, CURLY_PAIR);
  for (const { 0: mark, index } of text.matchAll(DOUBLE_MARK)) {
    if (mark === '"' && isWithin(curly, index)) continue;
    if (!opens(text, index, open)) {
      const last = pairs.at(-1);
      if (open.length > 0) pairs.push({ start: open.pop() + 1, end: index });
      else if (last && isTrueEnd(text, references, last, index)) last.end = index;
      continue;
    }
    // A quotation of several paragraphs opens each of them, and closes only the last.
    const continues =
      index - open.at(-1) < MAX_BLOCK_LENGTH &&
      /\n\s*\n\s*$/.test(text.slice(Math.max(0, index - 12), index));
    if (!continues) open.push(index);
  }
  const unclosed = open
    .map((index) => {
      const inner = pairs[firstReached(pairs, ({ end }) => end > index)];
      const tookItsMark =
        inner && isTrueEnd(text, references, { start: index + 1, end: index }, inner.end);
      const end = tookItsMark ? inner.end : referenceFrom(references, index)?.start;
      return { start: index + 1, end: end ?? text.length };
    })
    .filter(({ start, end }) => start < end && isOneParagraph(text, start, end));
  return [...pairs, ...unclosed];
}

/** Paragraphs after a colon. Text from a PDF or DOCX has lost the indent that set them off. */
const introducedBlocks = (text) =>
  [...text.matchAll(AFTER_COLON)].map((colon, index, colons) => {
    const start = endOf(colon);
    const rest = text.slice(start, colons[index + 1]?.index).slice(0, MAX_BLOCK_LENGTH);
    const indented = INDENTED.exec(rest)?.[0];
    const block = indented ?? rest.split(BLANK_LINE, 1)[0];
    return { start, end: start + block.length, needsCitation: !indented };
  });

function blockQuotations(text, plain, references) {
  const marked = spansOf(text, MARKDOWN_BLOCK);
  const setOff = spansOf(text, SET_OFF).map((span) => ({ ...span, needsCitation: true }));

  return withoutOverlaps([...marked, ...introducedBlocks(text), ...setOff]).flatMap((block) => {
    const citation =
      references[firstReached(references, ({ asidesEnd }) => asidesEnd >= block.end - 4)];
    const body = plain.slice(block.start, Math.min(block.end, citation?.start ?? Infinity));
    const start = block.start + body.length - body.trimStart().length;
    const end = block.start + body.trimEnd().length;
    const isCitedBelow =
      citation?.start - end < 20 &&
      !citation.hasSignal &&
      /^\s*\n[\s(—–-]*$/.test(plain.slice(end, citation.start)) &&
      !/^,?\s+[a-z]/.test(plain.slice(citation.end, citation.end + 4));
    const hasOwnMarks =
      /^["“‘']/.test(body.trim()) || (end < block.end - 4 && /["”]$/.test(body.trim()));
    const isListItem = /^\s*(?:[-•]|\d+\.)(?:\s|$)/.test(body);
    if (hasOwnMarks || (block.needsCitation && (!isCitedBelow || isListItem))) return [];
    return { start, end, isBlock: true };
  });
}

/**
 * The outermost quotations of a text, in order, as `{start, end, text}` without their marks. Its
 * `references`, where known, tell a block quotation from the citation that ends it.
 */
export function findQuotations(text, references = []) {
  const plain = plainText(text);
  const doubles = withoutOverlaps(betweenDoubleMarks(withUsualMarks(text), references));
  const singles = spansOf(plain, SINGLE_QUOTED)
    .map(({ start, end }) => ({ start: start + 1, end: end - 1 }))
    .filter(({ end }) => !isWithin(doubles, end));
  const isCaseName = ({ start, end }) => {
    const reference = referenceFrom(references, start);
    return reference?.start === start && reference.citations[0].start > end;
  };
  return withoutOverlaps([...doubles, ...singles, ...blockQuotations(text, plain, references)])
    .map((span) => ({ ...span, text: text.slice(span.start, span.end) }))
    .filter((quotation) => /[\p{L}\p{N}]/u.test(quotation.text) && !isCaseName(quotation));
}
