import { squash } from '../../../common/text.js';
import { STATES } from './reporters.js';
import { endOf, matchAt } from './scanning.js';

const { raw } = String;

const MARK = raw`(?:§(?:\s?§)?|\b[Ss](?:ections?|ECTIONS?|ecs?\.?|s?\.))`;
const USC = raw`(?:U\.?\s*S\.?\s*C(?:ode|\.?\s*[AS](?![a-z]))?\.?|United\s+States\s+Code)(?:\s*Ann\.)?`;
const CFR = raw`C\.?\s*F\.?\s*R\.?`;
const EDITION = raw`\s*\([^()]{0,30}(?:ed\.|Supp\.)[^()]{0,20}\)`;
const DASH = '[-‐‑–]';
const SUBSECTIONS = raw`((?: ?\((?:\d{1,3}|[A-Za-z]{1,2}|[ivxIVX]{3,5})\)){0,8})`;

// In the US Code a hyphen belongs to a section in 2000e-2, but makes a range in 1331-32.
const USC_NUMBER = raw`(\d{1,9}(?:[A-Za-z][A-Za-z\d]{0,6}(?:${DASH}\d{1,3}(?!\d)(?:[a-z]\d?)?(?![a-z]))?)?(?:${DASH}\d(?!\d)|\.\d{1,6})?)`;
const OTHER_NUMBER = raw`(\d{1,9}[A-Za-z]{0,3}(?:(?:[.:/]|${DASH})\d{1,6}[A-Za-z]{0,3}){0,5})`;
const USC_SECTION = new RegExp(USC_NUMBER + SUBSECTIONS, 'y');
const OTHER_SECTION = new RegExp(OTHER_NUMBER + SUBSECTIONS, 'y');

const FEDERAL = new RegExp(
  raw`\b(?:Title\s+)?(\d{1,4})(?:,|\s+of\s+the)?\s*(?:${USC}(\s*App\.)?|(${CFR}))(?:${EDITION})?,?\s*(?:(${MARK}|p(?:ar)?t\.?)\s*)?(?=\d)`,
  'gi',
);
const TITLE_FIRST = new RegExp(raw`\bTitle\s+(\d{1,3}),?\s*(${MARK})\s*(?=\d)`, 'g');
const REVENUE_CODE = new RegExp(
  raw`\b(?:I\.?\s?R\.?\s?C\.?|Internal\s+Revenue\s+Code)\s*(${MARK})\s*(?=\d)`,
  'g',
);
const SECTION_FIRST = new RegExp(
  raw`${MARK}\s*${USC_NUMBER}${SUBSECTIONS},?\s+of\s+[Tt]itle\s+(\d{1,3})\b(?:(?:,|\s+of\s+the)?\s*${USC}|(?!\s+of\s+the\s+[A-Z]))`,
  'g',
);
const UNMARKED_CODE =
  /\b(\d{1,3}\s+(?:ILCS|Ill\.\s*Comp\.\s*Stat\.(?:\s*Ann\.)?)|N\.\s?J\.\s?S\.\s?A\.|RCW|ORS|MCL|NRS|KRS|CPLR|(?:Fla|Wis|Minn)\.\s*Stat\.)\s+(?=\d)/g;
const MARKED = new RegExp(raw`(${MARK})\s*(?=\d)`, 'g');
const CODE_BEFORE =
  /(?<=((?:\b\d{1,3}[A-Z]?\s+)?(?:(?:\b[A-Z][A-Za-z'’]{0,15}\b\.?|&),?\s*){1,10}(?:(?:tit|ch|c|art)\.\s*\d{1,4}[A-Z]?,?\s*)?))/dy;
const CODE_WORD =
  /\b(?:Code|CODE|Stats?|STAT|Statutes|Laws?|LAWS?|ILCS|RCW|ORS|MCL|NRS|KRS|CPLR)\b|[CGR]\.\s?[ALS]\.|S\.\s?A\.|L\.\s?R\.|Del\.\s?C\./;
const LIST_JOINT = new RegExp(
  raw`\s*(?:,\s*(?:(?:and|or|&)\s+)?|(?:and|or|&|to|through|${DASH})\s*)(§\s*)?`,
  'y',
);
const NEXT_VOLUME_OR_COUNT =
  /\s*[A-Z][A-Za-z]{0,5}\.|\s+(?:USC|CFR|days|months|years|other|of\s+the\s+[A-Z])/y;

const ENDS_ITEM = /[.,;)]|\s(?:and|or)\s|\s\(|$/y;
const FURTHER_SUBSECTION = new RegExp(
  raw`(?:,\s?|,?\s(?:and|or|&)\s|${DASH})(?=\()${SUBSECTIONS}(?=${ENDS_ITEM.source})`,
  'y',
);

const patternFor = (code) => (code.endsWith(' usc') ? USC_SECTION : OTHER_SECTION);

const sectionOf = (code, number, subsections) => ({
  kind: 'statute',
  code,
  key: `${code} § ${number.toLowerCase().replace(/\p{Pd}/gu, '-')}`,
  subsections: subsections.match(/\w+/g) ?? [],
});

/** "1367(a)" as a section of this code. */
export const readProvision = (code, typed) =>
  sectionOf(code, ...matchAt(patternFor(code), typed, 0).slice(1));

/** The labels of each subsection that is listed from `index` on: the "(c)" of "§ 1332(a), (c)". */
export function readFurtherSubsections(text, index) {
  const further = [];
  for (let at = index, match; (match = matchAt(FURTHER_SUBSECTION, text, at)); at = endOf(match))
    further.push(match[1].match(/\w+/g));
  return further;
}

/** "§§ 1331-32" ends at 1332. */
const rangeEnd = (first, last) =>
  /^\d+$/.test(first + last)
    ? first.slice(0, Math.max(0, first.length - last.length)) + last
    : last;

/** The section that follows a code's name or, after "§§", each section of the list. */
function readSections(text, heading, code, mark = '', start = heading.index) {
  const pattern = patternFor(code);
  const isList = /§\s?§|\ws\.?$/i.test(mark);
  let section = matchAt(pattern, text, endOf(heading));
  const sections = [{ start, end: endOf(section), ...sectionOf(code, section[1], section[2]) }];

  for (let joint; (joint = matchAt(LIST_JOINT, text, endOf(section)));) {
    const isRange = /^\p{Pd}$/u.test(joint[0]);
    const next = matchAt(pattern, text, endOf(joint));
    if (!next || matchAt(NEXT_VOLUME_OR_COUNT, text, endOf(next))) break;
    // "§ 1983 and 1985" lacks its second "§".
    const isAlike = next[1].length === section[1].length && matchAt(ENDS_ITEM, text, endOf(next));
    if (!(isList || isRange || joint[1] || isAlike)) break;
    const number = isRange ? rangeEnd(section[1], next[1]) : next[1];
    sections.push({ start: next.index, end: endOf(next), ...sectionOf(code, number, next[2]) });
    section = next;
  }
  return sections;
}

const codeKey = (name) =>
  squash(name.replace(/\bAnn(?:otated)?\b/g, '')).replace('illcompstat', 'ilcs');

/** The capitalised words before "§" may begin earlier than the code's name: "See Cal. Civ. Code". */
function trimToCodeName(words) {
  const opening = [...words.matchAll(/\d+|(?:[A-Z]\.\s?){2,}|W\.\s?Va|[A-Z][A-Za-z]+/g)].find(
    ([word]) => /^\d|\./.test(word) || STATES.has(squash(word)),
  );
  return opening
    ? words.slice(opening.index)
    : words.replace(/^(?:(?:See|Cf|Under|The|In|But|And|Compare|Accord|Per)\b\.?\s*)+/, '');
}

function readStateSections(text, mark) {
  const name = trimToCodeName(matchAt(CODE_BEFORE, text, mark.index)?.[1] ?? '');
  if (!CODE_WORD.test(name)) return [];
  return readSections(text, mark, codeKey(name), mark[1], mark.index - name.length);
}

/** Each section of a federal or state code that plain text cites. */
export function findStatutes(text) {
  const each = (pattern, read) => [...text.matchAll(pattern)].flatMap(read);
  const federal = [
    ...each(FEDERAL, (match) => {
      const [, title, appendix, regulations, mark] = match;
      const code = regulations ? 'cfr' : appendix ? 'uscapp' : 'usc';
      return readSections(text, match, `${Number(title)} ${code}`, mark);
    }),
    ...each(TITLE_FIRST, (match) => readSections(text, match, `${match[1]} usc`, match[2])),
    ...each(REVENUE_CODE, (match) => readSections(text, match, '26 usc', match[1])),
    ...each(SECTION_FIRST, (match) => ({
      start: match.index,
      end: endOf(match),
      ...sectionOf(`${match[3]} usc`, match[1], match[2]),
    })),
  ];
  const taken = new Set(federal.map(({ end }) => end));
  const state = [
    ...each(UNMARKED_CODE, (match) => readSections(text, match, codeKey(match[1]))),
    ...each(MARKED, (match) => readStateSections(text, match)),
  ];
  return [...federal, ...state.filter(({ end }) => !taken.has(end))];
}
