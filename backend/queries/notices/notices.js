import sql, { raw } from 'sql-template-tag';
import { allOf, columnsAndValues, pageAfter, shownName } from '../fragments.js';

const MAX_UNREAD_LISTED = 500;

const DUE_AT = { mail: raw('mail_due_at'), push: raw('push_due_at') };

const withPeople = (source) => sql`
  SELECT n.*, ${shownName('person')} AS person_name, reader.role, reader.time_zone, reader.email
  FROM ${raw(source)} n
  JOIN users reader ON reader.id = n.user_id
  LEFT JOIN users person ON person.id = n.person_id`;

/** A notice that collapses into an unread one keeps that one's id, and its turn to be mailed. */
export function noticeUpsert({ pushDueAt, ...notice }) {
  const ifReachable = sql`(
    SELECT ${pushDueAt}::timestamptz FROM sessions s JOIN phones p ON p.session_id = s.id
    WHERE s.user_id = ${notice.userId} AND p.push_token IS NOT NULL LIMIT 1)`;
  return sql`
    INSERT INTO notices AS n ${columnsAndValues({ ...notice, pushDueAt: pushDueAt && ifReachable })}
    ON CONFLICT (user_id, subject_id, kind) WHERE collapses DO UPDATE SET
      id = CASE WHEN n.read_at IS NULL THEN n.id ELSE excluded.id END,
      mail_due_at = CASE WHEN n.read_at IS NULL THEN n.mail_due_at ELSE excluded.mail_due_at END,
      push_due_at = excluded.push_due_at, person_id = excluded.person_id,
      details = excluded.details, created_at = excluded.created_at, read_at = NULL
    RETURNING id AS notice_id, user_id, push_due_at`;
}

export const storeNotice = (db, notice) => db.row(noticeUpsert(notice));

export const insertNoticeForAll = (db, userIds, { kind, subjectId, details }, now) =>
  db.rows(sql`
    INSERT INTO notices (id, user_id, kind, subject_id, details, collapses, created_at)
    SELECT gen_random_uuid(), user_id, ${kind}, ${subjectId}, ${details}, false, ${now}
    FROM unnest(${userIds}::uuid[]) AS user_id`);

export const findNotices = (db, userId, cursor) =>
  db.rows(sql`
    ${withPeople('notices')} WHERE n.user_id = ${userId}
    ${pageAfter(['n.created_at', 'n.id'], 'DESC', cursor)}`);

export const findUnreadNotices = (db, userId) =>
  db.rows(sql`
    SELECT id, kind, subject_id FROM notices WHERE user_id = ${userId} AND read_at IS NULL
    ORDER BY created_at DESC LIMIT ${MAX_UNREAD_LISTED}`);

export const findUnreadSibling = (db, { userId, subjectId }, kinds, since) =>
  db.row(sql`
    SELECT id FROM notices
    WHERE user_id = ${userId} AND subject_id = ${subjectId} AND read_at IS NULL
      AND kind = ANY (${kinds}) AND created_at > ${since}
    LIMIT 1`);

export const markNoticesRead = (db, userId, subjectId, now) =>
  db.rows(sql`
    UPDATE notices SET read_at = ${now}
    WHERE user_id = ${userId} AND read_at IS NULL
      AND ${allOf(subjectId && sql`subject_id = ${subjectId}`)}
    RETURNING id`);

/**
 * Takes due notices by setting their next try, which comes later the older they are. So no other
 * process sends them meanwhile, and a failure or a crash needs no further write.
 */
export const leaseDueNotices = (db, channel, now, count) =>
  db.rows(sql`
    WITH due AS MATERIALIZED (
      SELECT id FROM notices WHERE ${DUE_AT[channel]} <= ${now}
      ORDER BY ${DUE_AT[channel]} LIMIT ${count} FOR UPDATE SKIP LOCKED
    ), leased AS (
      UPDATE notices SET ${DUE_AT[channel]} = ${now}::timestamptz + date_trunc('second',
        least(greatest((${now}::timestamptz - created_at) / 4, '1 minute'), '30 minutes'))
      WHERE id IN (SELECT id FROM due) RETURNING *, ${DUE_AT[channel]} AS leased_until
    ) ${withPeople('leased')}`);

/** A repeat that collapsed into the notice during its lease stays due. */
export const closeLease = (db, channel, { id, leasedUntil }) =>
  db.rows(sql`
    UPDATE notices SET ${DUE_AT[channel]} = NULL
    WHERE id = ${id} AND ${DUE_AT[channel]} = ${leasedUntil}`);
