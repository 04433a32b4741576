import { readCitedText } from '../../queries/library/citedAuthorities.js';
import { append } from '../../utils/collections.js';
import { mapInTurns } from '../../utils/turns.js';
import { excerptsBetween, marksBeside, wasPastedFrom } from './excerpts.js';
import { readFurtherSubsections } from './findStatutes.js';
import { searchSource } from './sourceText.js';
import { missingSubsection } from './subsections.js';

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

const subsectionTask = (plain) => (reference) => ({
  reference,
  run({ text }) {
    const [{ subsections, end }] = reference.citations;
    const further = readFurtherSubsections(plain, end);
    reference.missingSubsection = missingSubsection(text, subsections, further);
  },
});

const quotationTasks = ({ quotation, sources, others, results }) =>
  [...new Set([...sources, ...others])].map((reference) => ({
    reference,
    run: async ({ search }) => results.set(reference, await search(quotation, reference)),
  }));

const excerptTasks = (brief) => (reference) =>
  marksBeside(brief, reference).map((marks) => ({
    reference,
    async run({ text, search }) {
      for (const excerpt of excerptsBetween(brief, marks, text)) {
        const result = await search(excerpt, reference);
        if (wasPastedFrom(text, result.passage, excerpt)) reference.alteredExcerpt = result;
      }
    },
  }));

/** Who answers for a quotation: the source that holds it, or else those that it is credited to. */
function answeringFor({ sources, others, results }) {
  const holds = (reference) => results.get(reference)?.matches;
  const holder = [...sources, ...others].find(holds);
  if (holder) return [holder];
  const resembles = (reference) => results.get(reference)?.passage?.isClose;
  // Words credited to something outside the library count against a case only if they resemble it.
  const credited = sources[0]?.authority ? sources : sources.slice(0, 1);
  return credited.some(resembles)
    ? credited.filter((reference, index) => index === 0 || resembles(reference))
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

/** Gives each reference the `quotations` that it answers for, and any `missingSubsection`. */
export async function compareWithSources(db, brief, references, attributions) {
  const claims = attributions.map((claim) => ({ ...claim, results: new Map() }));
  const known = references.filter(({ authority }) => authority);
  await withSourceTexts(db, brief, [
    ...known.filter(({ citations }) => citations[0].subsections?.length).map(subsectionTask(brief)),
    ...claims.flatMap(quotationTasks),
    ...(await mapInTurns(known, excerptTasks(brief))).flat(),
  ]);
  claims.forEach(settle);
  for (const reference of known.filter(({ alteredExcerpt }) => alteredExcerpt)) {
    if (reference.quotations.some(({ matches }) => !matches)) continue;
    Object.assign(reference, { quotations: [reference.alteredExcerpt], isQuotedFrom: true });
  }
}
