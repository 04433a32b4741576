import { readBook } from './reporters.js';
import { endOf, matchAt } from './scanning.js';

const { raw } = String;

const WORD = raw`(?!at\b)[A-Za-z][A-Za-z'’]{0,15}(?![A-Za-z'’])(?: ?\.)?`;
const SERIES = raw`\(?\d(?:d|st|nd|rd|th)(?![a-z])[.)]?`;
const REPORTER = raw`${WORD}(?:\s*(?:${WORD}|&|${SERIES})){0,6}`;
const NOMINATIVE = raw`\s*\(\s*\d{1,2}\s*[A-Za-z]{3,8}\.?\)`;
const PAGE = raw`\d{1,9}(?!\d|(?:d|st|nd|rd|th)\b)|_{2,9}|[-—]{3,4}`;
const REPORTED = new RegExp(
  raw`(?<![\w$])(\d{1,5})\s*(${REPORTER})(?:${NOMINATIVE})?(\s*(?:,\s*)?at\s+(?:pp?\.\s*)?|,?\s*)(${PAGE})`,
  'gi',
);
const HYPHENATED = /\b((?:19|20)\d\d)-(Ohio|NM[A-Z]{2,4}|NC[A-Z]{2,3})-(\d{1,6})\b/g;

const ABBREVIATION = /^(?:[A-Z][A-Za-z'’]*(?![A-Za-z'’])|\d[a-z]{1,2}|[\s.&()])+$/;
const NOT_A_REPORTER =
  /\b(?:Rev|L\.\s*[JQ]|Journal|Stats?|Reg|Cong|Sess|Doc|Code|Laws|Nos?|Art|Sec|Tr|Ex|Id|U\.?\s*S\.?\s*C|C\.?\s*F\.?\s*R)\b|^(?:App|Jan|Feb|Mar|Apr|May|June?|July?|Aug|Sept?|Oct|Nov|Dec|\w+uary|March|April|August|\w+ber)\b\.?$/;
const AFTER_CASE_NAME = /(?<=\b(?:vs?\.?|[Ii]n\s+[Rr]e|[Ee]x\s+[Pp]arte)\s[^\d;()]{1,100},\s*)/y;
const BEFORE_COURT_AND_YEAR = /[\d\s,–-]{0,20}\([^()]{0,40}\b(?:1[789]|20)\d\d\)/y;

/** A reporter that is not on our list, perhaps because it was invented, still looks like one. */
function looksReported(text, match) {
  const [, volume, reporter] = match;
  if (!ABBREVIATION.test(reporter) || NOT_A_REPORTER.test(reporter)) return false;
  const isNeutral = /^(?:19|20)\d\d$/.test(volume) && /^[A-Z]{2}(?:\s+App\b.*)?$/.test(reporter);
  return Boolean(
    isNeutral ||
    /\.\s*\d[a-z]+$/.test(reporter) ||
    matchAt(AFTER_CASE_NAME, text, match.index) ||
    matchAt(BEFORE_COURT_AND_YEAR, text, endOf(match)),
  );
}

function readCase(text, match) {
  const [, volume, reporter, joint, page] = match;
  const { book, isKnown } = readBook(Number(volume), reporter);
  const isShort = /at/i.test(joint);
  const hasStrayComma = !isShort && joint.includes(',');
  if (hasStrayComma && !(isKnown && reporter.endsWith('.'))) return null;
  const isPostalAddress = /^(?!US|WL)[A-Z]{2}$/.test(reporter) && page.length === 5;
  if (isPostalAddress) return null;
  if (!isKnown && !looksReported(text, match)) return null;

  const place = { start: match.index, end: endOf(match), book, page: Number(page) || 0 };
  return isShort
    ? { ...place, kind: 'short' }
    : { ...place, kind: 'case', key: `${book} ${place.page}` };
}

/** Each "347 U.S. 483" (kind `case`) and "347 U.S. at 495" (kind `short`) in plain text. */
export function findCases(text) {
  const cases = [];
  for (let from = 0, match; (match = matchAt(REPORTED, text, from));) {
    const found = readCase(text, match);
    if (found) cases.push(found);
    from = found?.end ?? match.index + match[1].length;
  }
  for (const match of text.matchAll(HYPHENATED)) {
    const { book } = readBook(Number(match[1]), match[2]);
    const page = Number(match[3]);
    const key = `${book} ${page}`;
    cases.push({ start: match.index, end: endOf(match), kind: 'case', book, page, key });
  }
  return cases;
}
