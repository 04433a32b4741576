import sql from 'sql-template-tag';
import { assignments, columnsAndValues } from '../fragments.js';

export const insertPayment = (db, payment) =>
  db.row(sql`INSERT INTO payments ${columnsAndValues(payment)} RETURNING *`);

export const lockPayment = (db, appointmentId) =>
  db.row(sql`SELECT * FROM payments WHERE appointment_id = ${appointmentId} FOR NO KEY UPDATE`);

export const updatePayment = (db, appointmentId, changes) =>
  db.row(sql`
    UPDATE payments SET ${assignments(changes)} WHERE appointment_id = ${appointmentId} RETURNING *`);

export const closeDispute = (db, appointmentId, outcome, now) =>
  db.rows(sql`
    UPDATE payments SET dispute = ${outcome}, dispute_closed_at = ${now}
    WHERE appointment_id = ${appointmentId} AND dispute = 'open'`);

/** Does nothing while another call of this payment is open, or if this one was already made. */
export const insertCall = (db, call) =>
  db.rows(sql`INSERT INTO payment_calls ${columnsAndValues(call)} ON CONFLICT DO NOTHING`);

/** Takes the payment's open call if it is new or due, keeping others off it until `leaseEnd`. */
export const leaseDueCall = (db, appointmentId, now, leaseEnd) =>
  db.row(sql`
    UPDATE payment_calls c
    SET next_try_at = ${leaseEnd}, unanswered_tries = unanswered_tries + 1, is_under_way = true
    FROM payments p
    WHERE p.appointment_id = c.appointment_id AND c.appointment_id = ${appointmentId}
      AND c.closed_at IS NULL
      AND (c.next_try_at <= ${now} OR (c.outcome = 'unknown' AND c.unanswered_tries = 0))
    RETURNING c.id, c.kind, c.unanswered_tries, p.appointment_id, p.payer_id, p.payee_account_id,
      p.amount_cents, p.currency, p.payment_id, p.state`);

export const findCallUnderWay = (db, appointmentId, now) =>
  db.row(sql`
    SELECT id FROM payment_calls WHERE appointment_id = ${appointmentId} AND closed_at IS NULL
      AND is_under_way AND next_try_at > ${now}`);

/** Gives null when the call has been closed meanwhile. */
export const updateOpenCall = (db, appointmentId, kind, changes) =>
  db.row(sql`
    UPDATE payment_calls SET ${assignments(changes)}
    WHERE appointment_id = ${appointmentId} AND kind = ${kind} AND closed_at IS NULL RETURNING id`);

export const findDueCalls = (db, now, skippedIds, limit) =>
  db.rows(sql`
    SELECT appointment_id FROM payment_calls WHERE closed_at IS NULL AND next_try_at <= ${now}
    AND appointment_id <> ALL (${skippedIds}) ORDER BY next_try_at LIMIT ${limit}`);
