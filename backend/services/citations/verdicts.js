import { squash, tidyLine } from '../../../common/text.js';
import { typedName } from './matchName.js';
import { STATES } from './reporters.js';

const isLowerCourt = (court) =>
  /\bCir\b|\bCA\s?\d|\bD\.|\bApp\./.test(court) || STATES.has(squash(court));

/** What is wrong with the name, year or court that a reference gives a case, if anything. */
function captionFault({ name, isMisnamed, year = name?.year, court = '' }, authority) {
  if (authority.kind !== 'case') return null;
  const { title, citation, date } = authority;
  if (isMisnamed) return `In this library ${citation} is “${title}”, not “${typedName(name)}”.`;
  if (year && date && !date.startsWith(year))
    return `In this library ${title} is dated ${date.slice(0, 4)}, not ${year}.`;
  if (isLowerCourt(court) && /^Supreme Court of the United States/.test(authority.court))
    return `${title} was decided by the Supreme Court, not “${tidyLine(court)}”.`;
  return null;
}

function notFound({ authority, fullForm }) {
  if (authority) {
    const reason = `This parallel citation is not in this library, which lists the case only as ${authority.citation}.`;
    return { status: 'not_found', isParallel: true, reason };
  }
  const reason = fullForm
    ? 'Not in this library. It may still exist, so look it up elsewhere before you rely on it.'
    : 'No full citation comes before this short form, and it names no case in this library.';
  return { status: 'not_found', reason };
}

function judge(reference) {
  const { authority, fullForm = reference, quotations, missingSubsection } = reference;
  if (missingSubsection) {
    const reason = `${authority.citation} is in this library, but its text there has no subsection ${missingSubsection}.`;
    return { status: 'not_found', reason };
  }
  const fault =
    captionFault(reference, authority) ??
    (fullForm === reference ? null : captionFault(fullForm, authority));
  if (fault) return { status: 'name_mismatch', reason: fault };
  if (quotations.some(({ matches }) => !matches)) {
    const reason = `${authority.citation} is in this library, but the quoted words differ from its text, or a cut or bracket changes their sense.`;
    return { status: 'quote_mismatch', reason };
  }
  const findings = [
    `${authority.citation} is in this library.`,
    (reference.name || fullForm.name) && 'The case name matches.',
    quotations.length > 0 && 'The quoted words are in its text.',
  ];
  return { status: 'verified', reason: findings.filter(Boolean).join(' ') };
}

function leftUnchecked(reference, { hasPin }) {
  const { authority, name, fullForm, quotations, hasStrayQuotation } = reference;
  const isCase = authority.kind === 'case';
  return [
    isCase ? 'Whether it is still good law' : 'Whether it is still in force',
    'Whether it supports the point it is cited for',
    isCase && !name && !fullForm?.name && 'The case name, since none is given',
    isCase && hasPin && 'The pin cite, since the library has no page numbers',
    isCase && quotations.length > 0 && 'Whether the words are the majority’s or a dissent’s',
    quotations.some(({ isAltered }) => isAltered) && 'Whether the cuts and brackets are fair',
    hasStrayQuotation && 'Quoted words nearby, which are not in it and may be from another source',
  ].filter(Boolean);
}

/** The items that a checked reference adds to the list. "Id." is listed only with a quotation. */
export function verdictsOn(reference, text) {
  const { authority, citations, quotations, fullForm } = reference;
  const caseName = reference.name?.starts ? typedName(reference.name) : null;
  return citations.flatMap((citation) => {
    const { start, end, key, book } = citation;
    if (!key && !book && !(fullForm && reference.isQuotedFrom)) return [];
    const place = { text: text.slice(start, end), start, end, caseName };
    const isListed = key
      ? key === authority?.citationKey
      : authority && (!book || authority.citationKey.startsWith(`${book} `));
    if (!isListed)
      return { ...place, ...notFound(reference), authority: null, quotations: [], unchecked: [] };
    return {
      ...place,
      ...judge(reference),
      authority: { id: authority.id, title: authority.title, citation: authority.citation },
      quotations,
      unchecked: leftUnchecked(reference, citation),
    };
  });
}
