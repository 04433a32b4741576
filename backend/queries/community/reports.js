import sql from 'sql-template-tag';
import { columnsAndValues, pageAfter } from '../fragments.js';

const REPORT = sql`id, reporter_id, target_id, reason, state, created_at`;

export const findReport = (db, targetId, reporterId) =>
  db.row(sql`
    SELECT ${REPORT} FROM reports WHERE target_id = ${targetId} AND reporter_id = ${reporterId}`);

export const insertReport = (db, report) =>
  db.row(sql`INSERT INTO reports ${columnsAndValues(report)} RETURNING ${REPORT}`);

export const countOpenReports = (db, targetId) =>
  db.row(sql`SELECT count(*) FROM reports WHERE target_id = ${targetId} AND state = 'open'`);

export const closeReports = (db, targetId, state) =>
  db.rows(sql`
    UPDATE reports SET state = ${state} WHERE target_id = ${targetId} AND state = 'open'
    RETURNING id`);

/** Each item's first open report, oldest first. */
export const findFirstOpenReports = (db, cursor) =>
  db.rows(sql`
    SELECT seq, target_id FROM reports r
    WHERE state = 'open'
      AND seq = (SELECT min(seq) FILTER (WHERE state = 'open') FROM reports
        WHERE target_id = r.target_id)
    ${pageAfter(['seq'], 'ASC', cursor)}`);

export const findReportsOn = (db, targetId, cursor) =>
  db.rows(sql`
    SELECT id, seq, reason, state, created_at FROM reports WHERE target_id = ${targetId}
    ${pageAfter(['seq'], 'DESC', cursor)}`);
