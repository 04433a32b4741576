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
