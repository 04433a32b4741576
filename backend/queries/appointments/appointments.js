import sql from 'sql-template-tag';
import { SLOT_MINUTES } from '../../../common/limits.js';
import { before, MINUTE } from '../../../common/time.js';
import { allOf, assignments, columnsAndValues, pageAfter, shownName } from '../fragments.js';

export const IS_LIVE = sql`a.status IN ('requested', 'confirmed')`;

/** The bound on the start lets an index skip an account's whole past. */
export const endsAfter = (now) =>
  sql`end_at > ${now} AND start_at > ${before(now, SLOT_MINUTES.max * MINUTE)}`;

export const joinedCallAt = (party) => sql`(SELECT joined_at FROM call_seats
  WHERE appointment_id = a.id AND start_at = a.start_at AND user_id = ${party})`;

const APPOINTMENTS = sql`
  SELECT a.*,
    pay.amount_cents AS price_cents, pay.currency, pay.state AS payment_state,
    pay.goal AS payment_goal, pay.payment_id, pay.checkout_url, pay.dispute,
    ${shownName('client')} AS client_name, client.photo_id AS client_photo_id,
    lawyer.display_name AS lawyer_name, lawyer.photo_id AS lawyer_photo_id,
    profile.office_address,
    ${joinedCallAt(sql`a.client_id`)} AS client_joined_at,
    ${joinedCallAt(sql`a.lawyer_id`)} AS lawyer_joined_at,
    (SELECT json_build_object('stars', stars, 'text', text, 'showName', show_name)
      FROM reviews WHERE appointment_id = a.id) AS review
  FROM appointments a
  JOIN payments pay ON pay.appointment_id = a.id
  JOIN users client ON client.id = a.client_id
  JOIN users lawyer ON lawyer.id = a.lawyer_id
  LEFT JOIN lawyer_profiles profile ON profile.user_id = a.lawyer_id`;

const isSeenBy = ({ id, role }) =>
  role === 'lawyer'
    ? sql`a.lawyer_id = ${id} AND a.presented_at IS NOT NULL`
    : sql`a.client_id = ${id}`;

export const findAppointment = (db, viewer, id) =>
  db.row(sql`${APPOINTMENTS} WHERE a.id = ${id} AND ${isSeenBy(viewer)}`);

export function findAppointments(db, viewer, { when, now, cursor }) {
  const isUpcoming = sql`(${IS_LIVE} AND ${endsAfter(now)})`;
  const period = {
    upcoming: isUpcoming,
    past: sql`NOT ${isUpcoming}`,
    unmarked: sql`a.status = 'confirmed' AND a.end_at <= ${now}`,
  }[when];
  return db.rows(sql`
    ${APPOINTMENTS} WHERE ${allOf(isSeenBy(viewer), period)}
    ${pageAfter(['a.start_at', 'a.id'], when === 'upcoming' ? 'ASC' : 'DESC', cursor)}`);
}

export const findFutureAppointments = (db, viewer, now) =>
  db.rows(sql`
    ${APPOINTMENTS} WHERE ${isSeenBy(viewer)} AND ${IS_LIVE} AND a.start_at > ${now}
    ORDER BY a.start_at`);

export const findByIdempotencyKey = (db, clientId, key) =>
  db.row(
    sql`SELECT * FROM appointments WHERE client_id = ${clientId} AND idempotency_key = ${key}`,
  );

export const findClientBookings = (db, clientId, now) =>
  db.rows(sql`
    SELECT id, start_at, end_at FROM appointments a
    WHERE client_id = ${clientId} AND ${IS_LIVE} AND ${endsAfter(now)}`);

export const lockAppointment = (db, id) =>
  db.row(sql`SELECT * FROM appointments WHERE id = ${id} FOR NO KEY UPDATE`);

export const lockFutureAppointments = (db, userId, now) =>
  db.rows(sql`
    SELECT * FROM appointments a
    WHERE ${userId} IN (lawyer_id, client_id) AND ${IS_LIVE} AND start_at > ${now}
    ORDER BY id FOR NO KEY UPDATE`);

/** One request that went unanswered past its deadline, or unpaid since `unpaidSince`. */
export async function lockExpiredRequest(db, now, unpaidSince, skippedIds) {
  const first = (overdue) =>
    db.row(sql`
      SELECT * FROM appointments WHERE status = 'requested' AND id <> ALL (${skippedIds})
      AND ${overdue} LIMIT 1 FOR UPDATE SKIP LOCKED`);
  return (
    (await first(sql`respond_by <= ${now} ORDER BY respond_by`)) ??
    first(sql`presented_at IS NULL AND created_at <= ${unpaidSince} ORDER BY created_at`)
  );
}

export const insertAppointment = (db, appointment) =>
  db.row(sql`INSERT INTO appointments ${columnsAndValues(appointment)} RETURNING *`);

export const updateAppointment = (db, id, changes) =>
  db.row(sql`UPDATE appointments SET ${assignments(changes)} WHERE id = ${id} RETURNING *`);

export const deleteAppointment = (db, id) =>
  db.rows(sql`DELETE FROM appointments WHERE id = ${id}`);
