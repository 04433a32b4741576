import sql from 'sql-template-tag';
import { columnsAndValues, pageAfter, shownName } from '../fragments.js';
import { isEarned } from './balances.js';

/** Each payment that a lawyer has seen, with its stage. `earnedBy` is the latest end that counts. */
const earnings = (earnedBy) => sql`
  SELECT pay.appointment_id, pay.lawyer_id, pay.amount_cents, pay.currency, pay.created_at,
    a.start_at, a.end_at, a.client_id,
    CASE
      WHEN pay.paid_out_at IS NOT NULL THEN 'paidOut'
      WHEN pay.goal = 'return' THEN 'refunded'
      WHEN pay.dispute = 'open' THEN 'disputed'
      WHEN ${isEarned(earnedBy)} THEN 'earned'
      ELSE 'held'
    END AS stage
  FROM payments pay JOIN appointments a ON a.id = pay.appointment_id
  WHERE pay.amount_cents > 0 AND a.presented_at IS NOT NULL
    AND pay.state IN ('held', 'captured', 'refunded')`;

export const insertPayout = (db, payout) =>
  db.row(sql`INSERT INTO payouts ${columnsAndValues(payout)} RETURNING *`);

export const findPayouts = (db, lawyerId, cursor) =>
  db.rows(sql`
    SELECT * FROM payouts WHERE lawyer_id = ${lawyerId} ${pageAfter(['number'], 'DESC', cursor)}`);

export const sumEarnings = (db, lawyerId, earnedBy) =>
  db.rows(sql`
    SELECT stage, sum(amount_cents) AS cents FROM (${earnings(earnedBy)}) e
    WHERE lawyer_id = ${lawyerId} GROUP BY stage`);

export const findEarnings = (db, lawyerId, earnedBy, cursor) =>
  db.rows(sql`
    SELECT e.appointment_id, e.amount_cents, e.currency, e.stage, e.start_at, e.end_at,
      e.created_at, ${shownName('client')} AS client_name
    FROM (${earnings(earnedBy)}) e JOIN users client ON client.id = e.client_id
    WHERE e.lawyer_id = ${lawyerId}
    ${pageAfter(['e.created_at', 'e.appointment_id'], 'DESC', cursor)}`);
