import sql from 'sql-template-tag';
import { columnsAndValues } from './fragments.js';

/** A notice that collapses into an unread one comes back with that one's id, and its mail time. */
export function storeNotice(db, { pushDueAt, ...notice }) {
  const ifReachable = sql`(
    SELECT ${pushDueAt}::timestamptz FROM phones
    WHERE user_id = ${notice.userId} AND push_token IS NOT NULL LIMIT 1)`;
  return db.row(sql`
    INSERT INTO notices ${columnsAndValues({ ...notice, pushDueAt: pushDueAt && ifReachable })}
    ON CONFLICT (user_id, subject_id, kind) WHERE collapses AND read_at IS NULL
    DO UPDATE SET created_at = excluded.created_at, push_due_at = excluded.push_due_at
    RETURNING id, push_due_at`);
}

export const readSubjectNotices = (db, userId, subjectId, now) =>
  db.rows(sql`
    UPDATE notices SET read_at = ${now}
    WHERE user_id = ${userId} AND subject_id = ${subjectId} AND read_at IS NULL
    RETURNING id`);
