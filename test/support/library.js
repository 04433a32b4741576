import { randomInt } from 'node:crypto';
import { citationKey } from '../../backend/services/citations/citationKey.js';
import { importAuthorities } from '../../backend/services/library/libraryImportService.js';

/** A fictional opinion, in the import format. */
export const authorityRecord = (overrides) => ({
  kind: 'case',
  title: 'Marlow v. Tenbrook Mills',
  citation: `${randomInt(700, 999)} U.S. ${randomInt(1, 999)}`,
  court: 'Supreme Court of the United States',
  jurisdiction: 'US',
  date: '1984-06-25',
  text: 'A landlord who keeps a security deposit must account for it in writing within thirty days.',
  ...overrides,
});

/** Imports one authority. Gives its record with its `id`. */
export async function createAuthority(world, overrides) {
  const record = authorityRecord(overrides);
  await importAuthorities(world.context, [record]);
  const [{ id }] = await world.query(
    'SELECT id FROM authorities WHERE citation_key = $1',
    citationKey(record.citation),
  );
  return { ...record, id };
}

export const HOLDING =
  'A landlord who keeps a security deposit must account for it. Silence forfeits every deduction.';

/** Paragraphs that decide nothing. */
export const recital = (length) =>
  Array.from(
    { length },
    (_, index) =>
      `On day ${index + 1} of the hearing the parties appeared by counsel, marked exhibit 𝐀 for identification, and examined a witness at length about the history of the building, after which the court rose until morning.`,
  ).join('\n\n');

/** A statute, the `leading` case that applies it, and a later case `following` that one. */
export const createDepositLaw = async (world) => ({
  statute: await createAuthority(world, {
    kind: 'statute',
    title: 'Return of deposits',
    citation: '42 U.S.C. § 9914',
    court: null,
    date: null,
    text: '(a) A security deposit shall be returned within thirty days.',
  }),
  following: await createAuthority(world, {
    title: 'Quillfeather v. Harbor Row',
    citation: '977 N.E.2d 402',
    court: 'Supreme Court of Ohio',
    jurisdiction: 'Ohio',
    date: '2003-02-11',
    text: 'The landlord accounted for the deposit. See Núñez v. Tenbrook Mills, 610 U. S. 118 (1984). But a tenant may not be charged for ordinary wear and tear.',
  }),
  leading: await createAuthority(world, {
    title: 'Núñez v. Tenbrook Mills',
    citation: '610 U.S. 118',
    text: `${recital(40)}\n\n${HOLDING} 42 U.S.C. § 9914(a).\n\n${recital(10)}`,
  }),
});
