// What a page carries around its text would otherwise land in the middle of a sentence.
import { addTo } from '../../../utils/sums.js';

const NUMBERED_LINES = { least: 24, most: 32, spacing: 18 };
const MAX_MARGIN_LINES = 4;
const MAX_MARGIN_LENGTH = 200;
const MIN_REPEATS = 3;
const SET_APART = 1.5;

/** A page's runs of text without the line numbers of pleading paper or a transcript. */
export function withoutLineNumbers(items) {
  const numbers = items.filter(({ str }) => /^\s*\d{1,2}\s*$/.test(str));
  const edge = numbers.reduce((least, { transform }) => Math.min(least, transform[4]), Infinity);
  const column = numbers
    .filter(({ transform, height }) => transform[4] < edge + height)
    .sort((a, b) => b.transform[5] - a.transform[5]);
  if (column.length < NUMBERED_LINES.least || column.length > NUMBERED_LINES.most) return items;
  const spacing = (column[0].transform[5] - column.at(-1).transform[5]) / (column.length - 1);
  const isInPlace = ({ str, transform }, index) =>
    Number(str) === index + 1 &&
    Math.abs(column[0].transform[5] - index * spacing - transform[5]) < spacing / 4;
  const isMargin = spacing > NUMBERED_LINES.spacing && column.every(isInPlace);
  return isMargin ? items.filter((item) => !column.includes(item)) : items;
}

/** What stays the same from page to page: a line's height and words, but for one page number. */
function signatures({ text, baseline }, page) {
  if (text.length > MAX_MARGIN_LENGTH) return [];
  // "Exhibit 2" may follow "Exhibit 1", and is no page number.
  const mayCountPages = /^\P{L}*$|\bpage\b|.{25}/iu.test(text);
  const counting = Array.from(
    mayCountPages ? text.matchAll(/\d+/g) : [],
    ([number]) => `${text.replace(/\d+/g, '#')} ${number - page}`,
  );
  const isFigures = !/\p{L}/u.test(text) && /\d\D+\d/.test(text);
  return [text, ...(isFigures ? [] : counting)].map((each) => `${Math.round(baseline)} ${each}`);
}

/** The lines at one edge that recur, as far as a gap that sets them apart from the rest. */
function marginOf(fromEdge, recurs) {
  const run = fromEdge.findIndex((line, index) => index === MAX_MARGIN_LINES || !recurs(line));
  const isSetApart = ({ baseline, size }, index) =>
    Math.abs(baseline - fromEdge[index + 1].baseline) > SET_APART * size;
  return fromEdge.slice(0, fromEdge.slice(0, Math.max(run, 0)).findLastIndex(isSetApart) + 1);
}

/** Each page's `bodies` of lines, and the running heads and feet, once each, as `margins`. */
export function separateMargins(pages) {
  const fromTop = pages.map((lines) => lines.toSorted((a, b) => b.baseline - a.baseline));
  const repeats = new Map();
  fromTop.forEach((lines, page) => {
    const outer = [...lines.slice(0, MAX_MARGIN_LINES), ...lines.slice(-MAX_MARGIN_LINES)];
    for (const each of new Set(outer.flatMap((line) => signatures(line, page))))
      addTo(repeats, each, 1);
  });

  const needed = pages.length === 2 ? 2 : MIN_REPEATS;
  const margins = new Map();
  const bodies = fromTop.map((lines, page) => {
    const recurs = (line) => signatures(line, page).some((each) => repeats.get(each) >= needed);
    const outer = [lines, lines.toReversed()].flatMap((fromEdge) => marginOf(fromEdge, recurs));
    for (const { text } of outer) {
      const words = text.replace(/\P{L}/gu, '');
      if (words && !margins.has(words)) margins.set(words, text);
    }
    return pages[page].filter((line) => !outer.includes(line));
  });
  return { bodies, margins: [...margins.values()] };
}
