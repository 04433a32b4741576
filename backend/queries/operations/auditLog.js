import sql from 'sql-template-tag';
import { allOf, columnsAndValues, pageAfter } from '../fragments.js';

/** Newest first. An entry holds only ids, so its subject is described as it is now. */
export const findAuditEntries = (db, { actions, moderatorId, targetId }, cursor) =>
  db.rows(sql`
    SELECT entry.*, coalesce(moderator.display_name, moderator.email) AS moderator_name,
      person.id AS person_id, coalesce(person.display_name, person.email) AS person_name,
      coalesce(post.title, article.title, left(answer.body, 200), left(review.text, 200)) AS excerpt,
      coalesce(pay.amount_cents, payout.amount_cents) AS amount_cents,
      coalesce(pay.currency, payout.currency) AS currency
    FROM (
      SELECT * FROM audit_log
      WHERE ${allOf(
        actions && sql`action = ANY (${actions})`,
        moderatorId && sql`moderator_id = ${moderatorId}`,
        targetId && sql`target_id = ${targetId}`,
      )}
      ${pageAfter(['id'], 'DESC', cursor)}
    ) entry
    LEFT JOIN users moderator ON moderator.id = entry.moderator_id
    LEFT JOIN posts post ON post.id = entry.target_id
    LEFT JOIN answers answer ON answer.id = entry.target_id
    LEFT JOIN reviews review ON review.id = entry.target_id
    LEFT JOIN articles article ON article.id = entry.target_id
    LEFT JOIN payments pay ON pay.appointment_id = entry.target_id
    LEFT JOIN payouts payout ON payout.id = entry.target_id
    LEFT JOIN users person
      ON person.id = coalesce(review.lawyer_id, pay.lawyer_id, payout.lawyer_id, entry.target_id)
    ORDER BY entry.id DESC`);

export const insertAuditEntry = (db, entry) =>
  db.rows(sql`INSERT INTO audit_log ${columnsAndValues(entry)}`);
