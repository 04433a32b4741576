import sql from 'sql-template-tag';
import { indexWords } from '../../utils/searchWords.js';
import { assignments } from '../fragments.js';

export const findUser = (db, id) => db.row(sql`SELECT * FROM users WHERE id = ${id}`);

export const lockUser = (db, id) =>
  db.row(sql`SELECT * FROM users WHERE id = ${id} AND deleted_at IS NULL FOR NO KEY UPDATE`);

export const findOrCreateUser = (db, email, now) =>
  db.row(sql`
    INSERT INTO users (email, created_at) VALUES (${email}, ${now})
    ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
    RETURNING *`);

export function updateUser(db, id, changes) {
  const nameWords =
    changes.displayName && sql`array_to_tsvector(${indexWords(changes.displayName)}::text[])`;
  return db.rows(
    sql`UPDATE users SET ${assignments({ id, ...changes, nameWords })} WHERE id = ${id}`,
  );
}
