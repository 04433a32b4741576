import sql from 'sql-template-tag';
import { shownName } from '../fragments.js';

/**
 * A lawyer's dealings with everyone but one client, newest first: each request that the lawyer has
 * seen, and each conversation in which someone wrote. It never reads a summary.
 */
export const findDealings = (db, lawyerId, exceptClientId) =>
  db.rows(sql`
    SELECT dealing.*, ${shownName('client')} AS client_name, client.deleted_at IS NOT NULL AS is_deleted
    FROM (
      SELECT client_id, id AS appointment_id, start_at AS at, status, conflict_check, other_parties
      FROM appointments WHERE lawyer_id = ${lawyerId} AND presented_at IS NOT NULL
      UNION ALL
      SELECT client_id, NULL, active_at, NULL, NULL, NULL
      FROM conversations WHERE lawyer_id = ${lawyerId} AND last_seq > 0
    ) dealing
    JOIN users client ON client.id = dealing.client_id
    WHERE client.id <> ${exceptClientId}
    ORDER BY at DESC`);

/** The lawyers who have declined a client for a conflict, or with whom there is a block. */
export const findLawyersClosedTo = (db, clientId) =>
  db.rows(sql`
    SELECT lawyer_id FROM appointments WHERE client_id = ${clientId} AND ended_by = 'conflict'
    UNION
    SELECT lawyer_id FROM conversations
    WHERE client_id = ${clientId} AND (client_blocks OR lawyer_blocks)`);
