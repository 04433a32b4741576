import sql from 'sql-template-tag';
import { columnsAndValues } from '../fragments.js';

export const insertSession = (db, session) =>
  db.rows(sql`INSERT INTO sessions ${columnsAndValues(session)}`);

export const findSessionUser = (db, tokenHash, usedSince) =>
  db.row(sql`
    SELECT u.id, u.role, u.display_name, u.time_zone, p.status AS lawyer_status,
      s.id AS session_id, s.last_used_at
    FROM sessions s
    JOIN users u ON u.id = s.user_id AND u.deleted_at IS NULL
    LEFT JOIN lawyer_profiles p ON p.user_id = u.id
    WHERE s.token_hash = ${tokenHash} AND s.last_used_at > ${usedSince}`);

export const touchSession = (db, id, now) =>
  db.rows(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${id}`);

export const deleteSession = (db, id) => db.rows(sql`DELETE FROM sessions WHERE id = ${id}`);

export const deleteSessionsUnusedSince = (db, usedSince) =>
  db.rows(sql`DELETE FROM sessions WHERE last_used_at <= ${usedSince} RETURNING id`);
