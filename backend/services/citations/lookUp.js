import { findCited, findInVolumes } from '../../queries/library/citedAuthorities.js';
import { mapInTurns } from '../../utils/turns.js';
import { caseAtPage } from './linkShortForms.js';
import { matchesName } from './matchName.js';
import { findOtherNames } from './otherNames.js';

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

/** Marks each reference that gives a case neither its title nor a name by which courts cite it. */
async function checkNames(db, references) {
  const otherNames = new Map();
  await mapInTurns(references, async (reference) => {
    const { name, authority, fullForm } = reference;
    if (!name || authority?.kind !== 'case' || matchesName(name, authority.title)) return;
    if (fullForm !== reference && fullForm?.alias && matchesName(name, fullForm.alias)) return;
    if (!otherNames.has(authority)) otherNames.set(authority, await findOtherNames(db, authority));
    reference.isMisnamed = !otherNames.get(authority).some((other) => matchesName(name, other));
  });
}

/** Gives each reference the `authority` that it cites, if the library has it. */
export async function lookUpAuthorities(db, references) {
  const keys = references.flatMap(({ citations }) => citations.flatMap(({ key }) => key ?? []));
  const byKey = new Map((await findCited(db, keys)).map((row) => [row.citationKey, row]));
  for (const reference of references)
    reference.authority = reference.fullForm?.citations
      .map(({ key }) => byKey.get(key))
      .find(Boolean);
  await lookUpLoneShortForms(db, references);
  await checkNames(db, references);
}
