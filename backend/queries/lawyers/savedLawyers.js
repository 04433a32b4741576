import sql from 'sql-template-tag';
import { columnsAndValues, pageAfter } from '../fragments.js';

export const insertSaved = (db, saved) =>
  db.rows(sql`INSERT INTO saved_lawyers ${columnsAndValues(saved)} ON CONFLICT DO NOTHING`);

export const deleteSaved = (db, clientId, lawyerId) =>
  db.rows(sql`DELETE FROM saved_lawyers WHERE client_id = ${clientId} AND lawyer_id = ${lawyerId}`);

export const findSaved = (db, clientId, cursor) =>
  db.rows(sql`
    SELECT l.id, s.created_at FROM saved_lawyers s JOIN lawyer_listings l ON l.id = s.lawyer_id
    WHERE s.client_id = ${clientId}
    ${pageAfter(['s.created_at', 's.lawyer_id'], 'DESC', cursor)}`);
