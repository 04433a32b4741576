import sql from 'sql-template-tag';
import { joinedCallAt } from '../appointments/appointments.js';
import { pageAfter, shownName } from '../fragments.js';

// Moderators read this, so it names its columns, and none of them is sealed.
const CASES = sql`
  SELECT pay.appointment_id AS id, pay.amount_cents, pay.currency, pay.goal, pay.state,
    pay.payment_id, pay.dispute, pay.disputed_at, pay.created_at, pay.lawyer_id,
    lawyer.display_name AS lawyer_name, lawyer.email AS lawyer_email,
    ${shownName('client')} AS client_name, a.start_at, a.end_at, a.mode, a.status,
    ${joinedCallAt(sql`a.client_id`)} AS client_joined_at,
    ${joinedCallAt(sql`a.lawyer_id`)} AS lawyer_joined_at,
    open_call.kind AS call_kind, open_call.created_at AS call_since,
    open_call.unanswered_tries AS call_tries
  FROM payments pay
  JOIN users lawyer ON lawyer.id = pay.lawyer_id
  JOIN users client ON client.id = pay.payer_id
  LEFT JOIN appointments a ON a.id = pay.appointment_id
  LEFT JOIN payment_calls open_call
    ON open_call.appointment_id = pay.appointment_id AND open_call.closed_at IS NULL`;

const onePage = (cursor) => pageAfter(['pay.created_at', 'pay.appointment_id'], 'ASC', cursor);

/** Open disputes, and payments whose open call was written before `stuckSince`. */
export const findOpenCases = (db, stuckSince, cursor) =>
  db.rows(sql`
    ${CASES} WHERE pay.appointment_id IN (
      (SELECT appointment_id FROM payments pay WHERE dispute = 'open' ${onePage(cursor)})
      UNION
      SELECT appointment_id FROM payment_calls WHERE closed_at IS NULL AND created_at <= ${stuckSince})
    ${onePage(cursor)}`);

/** Who has seen which lawyer is private, so a payment that never needed a person is not found. */
export const findCase = (db, id, stuckSince) =>
  db.row(sql`
    ${CASES} WHERE pay.appointment_id = ${id} AND (
      pay.dispute IS NOT NULL OR open_call.created_at <= ${stuckSince}
      OR EXISTS (SELECT FROM audit_log WHERE target_id = ${id}))`);
