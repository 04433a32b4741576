import sql from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from './fragments.js';

const LAWYERS = sql`
  SELECT p.*, u.id, u.email, u.display_name, u.city, u.lat, u.lng, u.time_zone, u.photo_id,
    EXISTS (SELECT FROM availability_rules WHERE lawyer_id = u.id) AS has_hours
  FROM lawyer_profiles p JOIN users u ON u.id = p.user_id`;

export const findLawyer = (db, id) => db.row(sql`${LAWYERS} WHERE p.user_id = ${id}`);

/** Reads in a statement of its own, so that joined rows are as fresh as the locked one. */
export async function lockLawyer(db, id) {
  await db.rows(sql`SELECT FROM lawyer_profiles WHERE user_id = ${id} FOR NO KEY UPDATE`);
  return findLawyer(db, id);
}

export const insertProfile = (db, profile) =>
  db.rows(sql`INSERT INTO lawyer_profiles ${columnsAndValues(profile)}`);

export const updateProfile = (db, userId, changes) =>
  db.row(sql`
    UPDATE lawyer_profiles SET ${assignments({ userId, ...changes })}
    WHERE user_id = ${userId} RETURNING user_id`);

export const findWaitingLawyers = (db, cursor) =>
  db.rows(sql`
    ${LAWYERS} WHERE p.waiting_since IS NOT NULL AND p.status <> 'suspended'
    ${pageAfter(['p.waiting_since', 'p.user_id'], 'ASC', cursor)}`);

export const findLawyersByStatus = (db, status, cursor) =>
  db.rows(sql`
    ${LAWYERS} WHERE p.status = ${status}
    ${pageAfter(['p.created_at', 'p.user_id'], 'ASC', cursor)}`);

/** For each claim `{id, barNumber}`, a few of the other lawyers who gave that number. */
export const findBarNumberTwins = (db, claims) =>
  db.rows(sql`
    SELECT claim.id AS claimant_id, twin.id, twin.display_name, twin.jurisdiction, twin.status
    FROM jsonb_to_recordset(${JSON.stringify(claims)}) AS claim (id uuid, "barNumber" text),
    LATERAL (
      ${LAWYERS}
      WHERE bar_number_key(p.bar_number) = bar_number_key(claim."barNumber")
        AND p.user_id <> claim.id
      ORDER BY p.jurisdiction LIMIT 60
    ) twin`);
