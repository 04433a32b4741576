import { firstReached } from '../../utils/collections.js';

const MARKUP =
  /\[\d{1,3}\]|[*`\u00ad\u200b-\u200d\u2060]|(?<![\s_])_+|(?<!_)_+(?=[\p{L}\p{N}"“])/gu;
const QUOTE_MARGIN = /^[ \t]*>[> \t]*/gm;
// The Government Publishing Office prints each double mark as two single ones.
const DOUBLED_SINGLES = /(?<!\S)(?:``|‘‘|'')((?:[^`‘'’]|[`‘'’](?![`‘'’])){1,5000})(?:''|’’)/g;
const STRAIGHT_LOOKALIKE = /[＂″]|(?<!\S)”(?=\p{L})/gu;

export const withUsualMarks = (text) =>
  text.replace(DOUBLED_SINGLES, ' “$1” ').replace(STRAIGHT_LOOKALIKE, '"');

const blank = (found) => ' '.repeat(found.length);

/** The text with Markdown, footnote calls and invisible marks blanked out. Every offset stays where it was. */
export const plainText = (text) =>
  withUsualMarks(text).replace(QUOTE_MARGIN, blank).replace(MARKUP, blank);

/** What a sticky pattern matches at `index`. One that is a lookbehind reads backwards from there. */
export function matchAt(pattern, text, index) {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

export const endOf = (match) => match.index + match[0].length;

/** The spans in order, without any that begins inside an earlier one. */
export function withoutOverlaps(spans) {
  let reached = 0;
  return spans
    .toSorted((a, b) => a.start - b.start || b.end - a.end)
    .filter(({ start, end }) => {
      if (start < reached) return false;
      reached = end;
      return true;
    });
}

export const isWithin = (spans, index) =>
  spans[firstReached(spans, ({ end }) => end > index)]?.start <= index;

export const DOUBLE_MARK = /["“”„«»]/g;

export const BLANK_LINE = /\n[ \t\r]{0,80}\n/;
