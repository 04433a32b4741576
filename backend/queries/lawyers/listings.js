import sql from 'sql-template-tag';
import { columnsAndValues } from '../fragments.js';

export const insertListing = (db, { position, terms, ...plain }) =>
  db.rows(sql`
    INSERT INTO lawyer_listings ${columnsAndValues({
      ...plain,
      position: sql`cube(${position}::float8[])`,
      terms: sql`array_to_tsvector(${[...terms.keys()]}::text[])`,
    })}`);

export const deleteListing = (db, id) =>
  db.row(
    sql`DELETE FROM lawyer_listings WHERE id = ${id} RETURNING tsvector_to_array(terms) AS terms`,
  );

/** Adds each `{term, label, lawyers}` to its count. Every writer locks the terms in one order. */
export async function changeTermCounts(db, changes) {
  const counts = await db.rows(sql`
    INSERT INTO listed_terms AS t (term, label, lawyers)
    SELECT * FROM json_to_recordset(${JSON.stringify(changes)}) AS c (term text, label text, lawyers int)
    ORDER BY term
    ON CONFLICT (term) DO UPDATE SET lawyers = t.lawyers + excluded.lawyers
    RETURNING term, lawyers`);
  const unused = counts.filter(({ lawyers }) => lawyers <= 0).map(({ term }) => term);
  if (unused.length > 0) await db.rows(sql`DELETE FROM listed_terms WHERE term = ANY (${unused})`);
}
