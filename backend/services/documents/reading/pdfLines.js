import { separateMargins, withoutLineNumbers } from './pdfMargins.js';
import { LINE_END_HYPHEN } from './words.js';

const STARTS_ITEM = /^(?:\(\w{1,4}\)|\d{1,2}(?:\.\d{1,2})+\.?|\w{1,2}[.)]|[•●▪])\s/;

// In multiples of the type size.
const LONG_LINE = 20;
const BETWEEN_CELLS = 2.5;
const RAISED = 0.15;

const MAX_LABEL_LENGTH = 12;

/** PDF.js's runs of text as lines, measured along their own direction so that turned pages work. */
export function toLines(items) {
  const lines = [];
  let line = null;
  for (const { str, transform, width, hasEOL } of withoutLineNumbers(items)) {
    const [a, b, c, d, x, y] = transform;
    const [cos, sin] = [a / Math.hypot(a, b), b / Math.hypot(a, b)];
    const [left, baseline, size] = [x * cos + y * sin, y * cos - x * sin, Math.hypot(c, d)];
    if (str.trim()) {
      if (!line || Math.abs(baseline - line.baseline) > 0.8 * Math.max(size, line.size))
        lines.push((line = { text: '', left, right: left, baseline, size }));
      if (/^\d{1,3}\s?$/.test(line.text) && line.baseline - baseline > RAISED * size)
        Object.assign(line, { text: `${line.text} `, opensNote: true });
      if (size > line.size) Object.assign(line, { baseline, size });
      if (Math.abs(left - line.right) > size) line.text += ' ';
      line.isRow ||=
        left - line.right > BETWEEN_CELLS * size && line.text.length > MAX_LABEL_LENGTH;
      line.right = left + width;
    }
    if (line) line.text += str;
    if (hasEOL) line = null;
  }
  return lines.map((each) => ({ ...each, text: each.text.replace(/\s+/g, ' ').trim() }));
}

const isProse = ({ left, right, size, isRow }) => !isRow && right - left > LONG_LINE * size;

const breaksOff = (line, next) =>
  isProse(line) &&
  /\p{Ll}/u.test(line.text) &&
  !/(?:[.:;?!]["”’')\]]*\d{0,3}|; and|; or)$/.test(line.text) &&
  !STARTS_ITEM.test(next.text);

/** A line's text with the `gap` that follows it, or with none where a word is divided. */
function upTo(line, gap, next) {
  const isDivided =
    /\p{L}[-‐\u00ad]$/u.test(line.text) && (gap === ' ' || /^\p{Ll}/u.test(next.text));
  return isDivided ? line.text.slice(0, -1) + LINE_END_HYPHEN : line.text + gap;
}

/** The text of each line up to the next, joined to it where only the margin broke them. */
function flow(lines, overleaf) {
  const margin = lines.reduce((widest, { right }) => Math.max(widest, right), -Infinity);
  const drops = lines.slice(1).map((next, index) => lines[index].baseline - next.baseline);
  const leading = drops.filter((drop) => drop > 0).sort((a, b) => a - b)[drops.length >> 2];

  function separator(line, next, drop) {
    if (breaksOff(line, next) && /^\p{Ll}/u.test(next.text)) return ' ';
    const nextWord = ((next.right - next.left) * (next.text.search(/\s|$/) + 1)) / next.text.length;
    const isFull = isProse(line) && line.right + nextWord + 2 * line.size > margin;
    // Double-spaced text may share its page with a single-spaced quotation or note.
    const widest = isFull && breaksOff(line, next) ? Infinity : 1.3 * leading;
    if (drop <= 0 || drop > Math.min(widest, 2.6 * line.size)) return '\n\n';
    const endsItem = /(?:[.:;]|; and|; or)$/.test(line.text) && STARTS_ITEM.test(next.text);
    return isFull && !endsItem && !next.opensNote ? ' ' : '\n';
  }

  return lines.map((line, index) => {
    const next = lines[index + 1];
    if (next) return upTo(line, separator(line, next, drops[index]), next);
    return overleaf && breaksOff(line, overleaf) ? upTo(line, ' ', overleaf) : `${line.text}\n\n`;
  });
}

/**
 * The text of pages that each have `lines` and `typed` answers. A sentence runs on over a page's
 * end, so that page's footnotes and answers wait for the end of the paragraph.
 */
export function joinPages(pages) {
  const { bodies, margins } = separateMargins(pages.map(({ lines }) => lines));
  const [pieces, waiting] = [[], []];
  const addWaiting = () => pieces.push(waiting.splice(0).join(''));
  bodies.forEach((lines, page) => {
    const firstNote = lines.findIndex(({ opensNote }) => opensNote);
    const notes = firstNote > 0 ? lines.splice(firstNote) : [];
    const body = flow(lines, bodies[page + 1]?.[0]);
    for (const piece of body) {
      pieces.push(piece);
      if (piece.endsWith('\n')) addWaiting();
    }
    waiting.push(flow(notes).join(''), pages[page].typed.map((each) => `${each}\n`).join(''));
    if (body.length === 0 || body.at(-1).endsWith('\n')) addWaiting();
  });
  return pieces.join('') + margins.join('\n');
}
