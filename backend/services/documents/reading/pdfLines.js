import { LINE_END_HYPHEN } from './words.js';

const STARTS_ITEM = /^(?:\(\w{1,4}\)|\d{1,2}(?:\.\d{1,2})+\.?|\w{1,2}[.)]|[•●▪])\s/;

/** PDF.js's runs of text as lines, measured along their own direction so that turned pages work. */
function toLines(items) {
  const lines = [];
  let line = null;
  for (const { str, transform, width, hasEOL } of items) {
    const [a, b, c, d, x, y] = transform;
    const [cos, sin] = [a / Math.hypot(a, b), b / Math.hypot(a, b)];
    const [left, baseline, size] = [x * cos + y * sin, y * cos - x * sin, Math.hypot(c, d)];
    if (str.trim()) {
      if (!line || Math.abs(baseline - line.baseline) > 0.8 * Math.max(size, line.size))
        lines.push((line = { text: '', left, right: left, baseline, size }));
      if (Math.abs(left - line.right) > size) line.text += ' ';
      line.right = left + width;
    }
    if (line) line.text += str;
    if (hasEOL) line = null;
  }
  return lines.map((each) => ({ ...each, text: each.text.replace(/\s+/g, ' ').trim() }));
}

/** A page's text, with the lines that only the margin broke joined up again. */
export function pageText(items) {
  const lines = toLines(items);
  const margin = lines.reduce((widest, { right }) => Math.max(widest, right), -Infinity);
  const drops = lines.slice(1).map((next, index) => lines[index].baseline - next.baseline);
  const leading = drops.filter((drop) => drop > 0).sort((a, b) => a - b)[drops.length >> 2];

  function separator(line, next, drop) {
    if (drop <= 0 || drop > Math.min(1.3 * leading, 2.6 * line.size)) return '\n\n';
    const nextWord = ((next.right - next.left) * (next.text.search(/\s|$/) + 1)) / next.text.length;
    const isFull =
      line.right - line.left > 20 * line.size && line.right + nextWord + 2 * line.size > margin;
    const endsItem = /(?:[.:;]|; and|; or)$/.test(line.text) && STARTS_ITEM.test(next.text);
    return isFull && !endsItem ? ' ' : '\n';
  }

  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      const gap = next ? separator(line, next, drops[index]) : '';
      const isDivided =
        next && /\p{L}[-‐\u00ad]$/u.test(line.text) && (gap === ' ' || /^\p{Ll}/u.test(next.text));
      return isDivided ? line.text.slice(0, -1) + LINE_END_HYPHEN : line.text + gap;
    })
    .join('');
}
