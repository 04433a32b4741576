import sql, { join } from 'sql-template-tag';
import { scheduleColumns } from './availability.js';
import { LAWYER_COLUMNS } from './lawyers.js';

/** Those of `ids` who are verified, each with their schedule and whether the viewer saved them. */
export const findCards = (db, ids, viewerId, now) =>
  db.rows(sql`
    SELECT ${LAWYER_COLUMNS}, ${scheduleColumns(now)},
      EXISTS (SELECT FROM saved_lawyers WHERE client_id = ${viewerId} AND lawyer_id = u.id) AS is_saved
    FROM lawyer_profiles p JOIN users u ON u.id = p.user_id
    WHERE p.user_id IN (${join(ids)}) AND p.status = 'verified'`);
