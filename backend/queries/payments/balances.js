import sql from 'sql-template-tag';
import { DISPUTE_WINDOW } from '../../../common/appointments.js';
import { columnsAndValues, pageAfter } from '../fragments.js';

// `pay` is a payment and `a` its appointment. `earnedBy` is the latest end that counts.

const IS_UNPAID = sql`
  pay.paid_out_at IS NULL AND pay.goal = 'capture' AND pay.state IN ('held', 'captured')
  AND pay.amount_cents > 0`;

export const isEarned = (earnedBy) => sql`
  ${IS_UNPAID} AND pay.state = 'captured' AND pay.dispute IS DISTINCT FROM 'open'
  AND a.end_at <= ${earnedBy}`;

const earned = (earnedBy) => sql`
  payments pay JOIN appointments a ON a.id = pay.appointment_id WHERE ${isEarned(earnedBy)}`;

/** What each of `chosen`, a query that gives lawyers' ids, can be paid now. */
const balancesOf = (chosen, earnedBy) => sql`
  SELECT chosen.*, owed.*, u.display_name, u.email, u.photo_id, p.payout_account_id,
    kept.payout_account_id AS kept_account,
    (SELECT coalesce(max(number), 0) + 1 FROM payouts WHERE lawyer_id = u.id) AS next_number
  FROM (${chosen}) chosen JOIN users u USING (id)
  LEFT JOIN lawyer_profiles p ON p.user_id = u.id
  LEFT JOIN kept_payout_accounts kept ON kept.lawyer_id = u.id,
  LATERAL (
    SELECT coalesce(sum(pay.amount_cents), 0) AS owed_cents, count(*) AS payment_count
    FROM ${earned(earnedBy)} AND pay.lawyer_id = u.id
  ) owed`;

export const findBalance = (db, lawyerId, earnedBy) =>
  db.row(
    balancesOf(sql`SELECT id FROM users WHERE id = ${lawyerId} AND role = 'lawyer'`, earnedBy),
  );

/** Each lawyer takes the place of their oldest earned payment. */
export function findBalances(db, earnedBy, cursor) {
  const firsts = sql`
    SELECT lawyer_id AS id, created_at AS since, appointment_id AS first_id
    FROM (SELECT pay.* FROM ${earned(earnedBy)}) oldest
    -- With "=" the planner would expect too few rows to read them in order, and would sort them all.
    WHERE (created_at, appointment_id) <= (
      SELECT pay.created_at, pay.appointment_id
      FROM ${earned(earnedBy)} AND pay.lawyer_id = oldest.lawyer_id
      ORDER BY pay.created_at, pay.appointment_id LIMIT 1)
    ${pageAfter(['created_at', 'appointment_id'], 'ASC', cursor)}`;
  return db.rows(sql`${balancesOf(firsts, earnedBy)} ORDER BY since, first_id`);
}

/**
 * The lawyer's earned payments, in the order they were earned. They are read after the locks are
 * taken, so a dispute or refund that was under way has had its effect.
 */
export async function lockEarnedPayments(db, lawyerId, earnedBy) {
  const theirs = sql`${earned(earnedBy)} AND pay.lawyer_id = ${lawyerId}`;
  await db.rows(sql`SELECT FROM users WHERE id = ${lawyerId} FOR NO KEY UPDATE`);
  await db.rows(sql`SELECT FROM ${theirs} ORDER BY a.id FOR NO KEY UPDATE OF a`);
  return db.rows(sql`
    SELECT pay.appointment_id, sum(pay.amount_cents) OVER in_turn AS running_cents FROM ${theirs}
    WINDOW in_turn AS (
      ORDER BY greatest(a.end_at + ${DISPUTE_WINDOW} * interval '1 ms', pay.dispute_closed_at), a.id)
    ORDER BY running_cents`);
}

export const markPaidOut = (db, appointmentIds, now) =>
  db.rows(
    sql`UPDATE payments SET paid_out_at = ${now} WHERE appointment_id = ANY (${appointmentIds})`,
  );

export const insertKeptAccount = (db, account) =>
  db.rows(sql`INSERT INTO kept_payout_accounts ${columnsAndValues(account)}`);

export const deleteSettledAccounts = (db) =>
  db.rows(sql`
    DELETE FROM kept_payout_accounts kept
    WHERE NOT EXISTS (SELECT FROM payments pay WHERE pay.lawyer_id = kept.lawyer_id AND ${IS_UNPAID})`);
