import { upsertAuthority } from '../../queries/authorities.js';
import { citationKey } from '../citations/citationKey.js';

/** Stores the records, updating any whose citation is already in the library. */
export async function importAuthorities({ db }, records) {
  for await (const record of records) {
    await upsertAuthority(db, { ...record, citationKey: citationKey(record.citation) });
  }
}
