import sql from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from '../fragments.js';

const ownSession = (lawyerId, id) =>
  sql`SELECT * FROM assistant_sessions WHERE id = ${id} AND lawyer_id = ${lawyerId}`;

export const findSession = (db, lawyerId, id) => db.row(ownSession(lawyerId, id));

export const lockSession = (db, lawyerId, id) =>
  db.row(sql`${ownSession(lawyerId, id)} FOR NO KEY UPDATE`);

export const findSessions = (db, lawyerId, cursor) =>
  db.rows(sql`
    SELECT * FROM assistant_sessions WHERE lawyer_id = ${lawyerId}
    ${pageAfter(['updated_at', 'id'], 'DESC', cursor)}`);

export const insertSession = (db, session) =>
  db.row(sql`INSERT INTO assistant_sessions ${columnsAndValues(session)} RETURNING *`);

export const updateSession = (db, lawyerId, id, changes) =>
  db.row(sql`
    UPDATE assistant_sessions SET ${assignments(changes)}
    WHERE id = ${id} AND lawyer_id = ${lawyerId} RETURNING *`);

export const deleteSession = (db, id) =>
  db.rows(sql`DELETE FROM assistant_sessions WHERE id = ${id}`);
