import sql, { raw } from 'sql-template-tag';
import { planEachTime } from '../fragments.js';

// Where a person can be found apart from their own rows: in other people's lists, and in free text.

/** Taken before the account changes, so that the other party's requests finish or wait cleanly. */
export const lockAppointmentsOf = (db, userId) =>
  db.rows(sql`
    SELECT FROM appointments WHERE ${userId} IN (lawyer_id, client_id) ORDER BY id FOR NO KEY UPDATE`);

export const findPhonesGiven = (db, clientId) =>
  db.rows(sql`SELECT phone FROM appointments WHERE client_id = ${clientId} AND phone IS NOT NULL`);

export const findCorrespondents = (db, userId) =>
  db.rows(sql`
    SELECT lawyer_id AS id FROM conversations WHERE client_id = ${userId}
    UNION ALL SELECT client_id FROM conversations WHERE lawyer_id = ${userId}`);

export const findCallSockets = (db, userId) =>
  db.rows(sql`SELECT socket_id FROM call_seats WHERE user_id = ${userId} AND visit_id IS NOT NULL`);

export const findOwnPosts = (db, userId) =>
  db.rows(sql`SELECT id, title, body FROM posts WHERE author_id = ${userId}`);

const thingsOf = (userId) => sql`
  SELECT id FROM posts WHERE author_id = ${userId}
  UNION ALL SELECT id FROM answers WHERE author_id = ${userId}
  UNION ALL SELECT a.id FROM answers a JOIN posts p ON p.id = a.post_id WHERE p.author_id = ${userId}
  UNION ALL SELECT id FROM reviews WHERE ${userId} IN (client_id, lawyer_id)
  UNION ALL SELECT id FROM appointments WHERE ${userId} IN (client_id, lawyer_id)
  UNION ALL SELECT id FROM payouts WHERE lawyer_id = ${userId}`;

const containing = (text) => text && `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/**
 * Each kind of free text that outlasts an account. `about` picks the rows that concern the person,
 * and `others` the rest in which to look for them.
 */
function textsOf({ id, email, fullName }) {
  const names = (column) => sql`
    ${raw(column)} LIKE ${containing(fullName)} OR ${raw(column)} ILIKE ${containing(email)}`;
  const isOnTheirs = sql`target_id = ANY (ARRAY (${thingsOf(id)}))`;
  return [
    { table: 'audit_log', column: 'reason', about: isOnTheirs, others: names('reason') },
    {
      table: 'reports',
      column: 'reason',
      about: sql`reporter_id = ${id} OR ${isOnTheirs}`,
      others: names('reason'),
    },
    {
      table: 'lawyer_profiles',
      key: 'user_id',
      column: 'status_reason',
      others: names('status_reason'),
    },
    {
      table: 'reviews',
      column: 'text',
      about: sql`lawyer_id = ${id}`,
      others: sql`client_id = ${id}`,
    },
    { table: 'answers', column: 'body', others: sql`author_id = ${id}` },
  ];
}

/** Passes each text that may name the person through `rewrite(text, isAboutThem)`. */
export async function rewriteTexts(db, person, rewrite) {
  for (const { table, key = 'id', column, about = sql`false`, others } of textsOf(person)) {
    const rows = await db.rows(
      planEachTime(sql`
      SELECT ${raw(key)} AS id, ${raw(column)} AS text, (${about}) AS is_about FROM ${raw(table)}
      WHERE ${raw(column)} IS NOT NULL AND (${about} OR ${others})`),
    );
    for (const { id, text, isAbout } of rows) {
      const rewritten = rewrite(text, isAbout);
      if (rewritten === text) continue;
      await db.rows(sql`
        UPDATE ${raw(table)} SET ${raw(column)} = ${rewritten} WHERE ${raw(key)} = ${id}`);
    }
  }
}

export const replaceReasonsOn = (db, userId, replacement) =>
  db.rows(sql`
    UPDATE audit_log SET reason = ${replacement} WHERE target_id = ${userId} AND reason IS NOT NULL`);
