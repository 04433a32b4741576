import { MAX_CHECKED_ITEMS } from '../../../common/limits.js';
import { formatCount } from '../../../common/text.js';
import { findCited, findInVolumes, readCitedText } from '../../queries/citedAuthorities.js';
import { badField } from '../../utils/errors.js';
import { attributeQuotations } from './attributeQuotations.js';
import { findQuotations } from './findQuotations.js';
import { findMentions, readReferences } from './findReferences.js';
import { caseAtPage, linkShortForms } from './linkShortForms.js';
import { matchesName } from './matchName.js';
import { append, plainText } from './scanning.js';
import { searchSource } from './sourceText.js';
import { hasSubsection } from './subsections.js';
import { mapInTurns } from './turns.js';
import { verdictsOn } from './verdicts.js';

function withinLimit(items, what) {
  if (items.length <= MAX_CHECKED_ITEMS) return items;
  const limit = formatCount(MAX_CHECKED_ITEMS);
  throw badField('text', `This text has more than ${limit} ${what}. Check it in parts.`);
}

/** "Brown, 347 U.S. at 495" with no full citation before it is known by its volume and name. */
async function lookUpLoneShortForms(db, references) {
  const lone = references.filter(
    ({ kind, name, fullForm }) => kind === 'short' && name && !fullForm,
  );
  if (lone.length === 0) return;
  const cases = await findInVolumes(db, [...new Set(lone.map((each) => each.citations[0].book))]);
  await mapInTurns(lone, (reference) => {
    const [{ book, page }] = reference.citations;
    const found = caseAtPage(
      cases.filter((each) => each.book === book),
      page,
    );
    if (found && matchesName(reference.name, found.title)) reference.authority = found;
  });
}

async function lookUpAuthorities(db, references) {
  const keys = references.flatMap(({ citations }) => citations.flatMap(({ key }) => key ?? []));
  const byKey = new Map((await findCited(db, keys)).map((row) => [row.citationKey, row]));
  for (const reference of references)
    reference.authority = reference.fullForm?.citations
      .map(({ key }) => byKey.get(key))
      .find(Boolean);
  await lookUpLoneShortForms(db, references);
}

/** Runs each task with its authority's text. Only one text is held at a time. */
async function withSourceTexts(db, brief, tasks) {
  const byAuthority = new Map();
  for (const task of tasks.filter(({ reference }) => reference.authority))
    append(byAuthority, task.reference.authority.id, task);
  for (const [id, group] of byAuthority) {
    const text = await readCitedText(db, id);
    const search = searchSource(text, brief);
    await mapInTurns(group, ({ run }) => run({ text, search }));
  }
}

const subsectionTask = (reference) => ({
  reference,
  run({ text }) {
    const [{ subsections }] = reference.citations;
    if (!hasSubsection(text, subsections))
      reference.missingSubsection = `(${subsections.join(')(')})`;
  },
});

const quotationTasks = ({ quotation, sources, others, results }) =>
  [...new Set([...sources, ...others])].map((reference) => ({
    reference,
    run: async ({ search }) => results.set(reference, await search(quotation, reference)),
  }));

/** Who answers for a quotation: the source that holds it, or else those that it is credited to. */
function answeringFor({ sources, others, results }) {
  const holds = (reference) => results.get(reference)?.matches;
  const isCredited = sources.some(({ hasSignal }) => !hasSignal);
  const holder = sources.find(holds) ?? (isCredited ? null : others.find(holds));
  if (holder) return [holder];
  const resembles = (reference) => results.get(reference)?.passage?.isClose;
  // Words credited to something outside the library count against a case only if they resemble it.
  const credited = sources[0]?.authority ? sources : sources.slice(0, 1);
  return credited.some(resembles)
    ? credited
    : [...credited, ...[...results.keys()].filter(resembles)];
}

function settle(claim) {
  const answering = answeringFor(claim);
  for (const reference of answering) reference.isQuotedFrom = true;
  for (const [reference, result] of claim.results) {
    if (answering.includes(reference)) reference.quotations.push(result);
    else if (answering.length === 0) reference.hasStrayQuotation = true;
  }
}

/**
 * Checks a text's citations, case names and quotations against the library. Gives, in order,
 * `{text, start, end, status, reason, authority, quotations, unchecked}` for each citation.
 */
export async function checkCitations({ db }, text) {
  const plain = plainText(text);
  const mentions = withinLimit(findMentions(plain), 'citations');
  if (mentions.length === 0) return [];
  const references = await mapInTurns(readReferences(plain, mentions), (reference) => ({
    ...reference,
    quotations: [],
  }));
  const citing = references.filter(({ kind }) => kind !== 'section');
  const quotations = withinLimit(findQuotations(text, citing), 'quotations');
  await linkShortForms(references, quotations);
  await lookUpAuthorities(db, references);

  const claims = attributeQuotations(plain, quotations, references).map((claim) => ({
    ...claim,
    results: new Map(),
  }));
  await withSourceTexts(db, plain, [
    ...references.filter(({ citations }) => citations[0].subsections?.length).map(subsectionTask),
    ...claims.flatMap(quotationTasks),
  ]);
  claims.forEach(settle);
  return (await mapInTurns(references, (reference) => verdictsOn(reference, text))).flat();
}
