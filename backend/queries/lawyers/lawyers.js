import sql from 'sql-template-tag';
import { assignments, columnsAndValues } from '../fragments.js';

/** A lawyer, from profiles `p` and users `u`. */
export const LAWYER_COLUMNS = sql`
  p.*, u.id, u.email, u.display_name, u.city, u.lat, u.lng, u.time_zone, u.photo_id,
  (
    SELECT coalesce(json_agg(json_build_object('jurisdiction', jurisdiction,
      'barNumber', bar_number, 'verifiedAt', verified_at) ORDER BY jurisdiction), '[]')
    FROM other_licences WHERE lawyer_id = u.id
  ) AS other_licences`;

export const LAWYERS = sql`
  SELECT ${LAWYER_COLUMNS}, EXISTS (SELECT FROM availability_rules WHERE lawyer_id = u.id) AS has_hours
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

/** Keeps the licences that are unchanged, with the dates on which they were verified. */
export async function replaceOtherLicences(db, lawyerId, licences) {
  const given = sql`SELECT * FROM json_to_recordset(${JSON.stringify(licences)}) AS l (jurisdiction text, "barNumber" text)`;
  await db.rows(sql`
    DELETE FROM other_licences
    WHERE lawyer_id = ${lawyerId} AND (jurisdiction, bar_number) NOT IN (${given})`);
  await db.rows(sql`
    INSERT INTO other_licences (lawyer_id, jurisdiction, bar_number)
    SELECT ${lawyerId}, * FROM (${given}) licence ON CONFLICT DO NOTHING`);
}

export const verifyOtherLicences = (db, lawyerId, now) =>
  db.rows(sql`
    UPDATE other_licences SET verified_at = ${now} WHERE lawyer_id = ${lawyerId} AND verified_at IS NULL`);

/** For each claim `{id, barNumber}`, the other lawyers who gave that number for any licence. */
export const findBarNumberTwins = (db, claims) =>
  db.rows(sql`
    SELECT DISTINCT claim.id AS claimant_id, twin.*
    FROM jsonb_to_recordset(${JSON.stringify(claims)}) AS claim (id uuid, "barNumber" text),
    LATERAL (
      SELECT u.id, u.display_name, licence.jurisdiction, licence.bar_number, p.status
      FROM (
        SELECT user_id, jurisdiction, bar_number FROM lawyer_profiles
        UNION ALL SELECT lawyer_id, jurisdiction, bar_number FROM other_licences
      ) licence
      JOIN lawyer_profiles p USING (user_id) JOIN users u ON u.id = p.user_id
      WHERE bar_number_key(licence.bar_number) = bar_number_key(claim."barNumber") AND u.id <> claim.id
      ORDER BY licence.jurisdiction LIMIT 60
    ) twin`);
