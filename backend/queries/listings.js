import sql from 'sql-template-tag';
import { columnsAndValues } from './fragments.js';

const wordVector = (words) => sql`array_to_tsvector(${words}::text[])`;

export const insertListing = (db, { position, nameWords, headlineWords, profileWords, ...plain }) =>
  db.rows(sql`
    INSERT INTO lawyer_listings ${columnsAndValues({
      ...plain,
      position: sql`cube(${position}::float8[])`,
      nameWords: wordVector(nameWords),
      headlineWords: wordVector(headlineWords),
      profileWords: wordVector(profileWords),
    })}`);

export const deleteListing = (db, id) =>
  db.row(sql`
    DELETE FROM lawyer_listings WHERE id = ${id}
    RETURNING city_key, tsvector_to_array(name_words) AS name_words`);

export async function countCity(db, key, name, change) {
  await db.rows(sql`
    INSERT INTO listed_cities AS c (key, name, lawyers) VALUES (${key}, ${name}, ${change})
    ON CONFLICT (key) DO UPDATE SET lawyers = c.lawyers + excluded.lawyers`);
  await db.rows(sql`DELETE FROM listed_cities WHERE key = ${key} AND lawyers <= 0`);
}

export async function countNameWord(db, word, change) {
  await db.rows(sql`
    INSERT INTO listed_name_words AS w (word, lawyers) VALUES (${word}, ${change})
    ON CONFLICT (word) DO UPDATE SET lawyers = w.lawyers + excluded.lawyers`);
  await db.rows(sql`DELETE FROM listed_name_words WHERE word = ${word} AND lawyers <= 0`);
}
