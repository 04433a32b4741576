import sql from 'sql-template-tag';

export const findReachablePhones = (db, userId, count) =>
  db.rows(sql`
    SELECT p.* FROM sessions s JOIN phones p ON p.session_id = s.id
    WHERE s.user_id = ${userId} AND p.push_token IS NOT NULL
    ORDER BY s.last_used_at DESC LIMIT ${count}`);

/** Removes this session's earlier token, and this token from any earlier session. */
export const deleteReplacedPhones = (db, { sessionId, pushToken }) =>
  db.rows(sql`
    DELETE FROM phones
    WHERE (session_id = ${sessionId} AND push_token IS DISTINCT FROM ${pushToken})
      OR (session_id <> ${sessionId} AND push_token = ${pushToken})`);

export const insertPhone = (db, { sessionId, platform, pushToken }) =>
  db.rows(sql`
    INSERT INTO phones (session_id, platform, push_token)
    SELECT id, ${platform}, ${pushToken} FROM sessions WHERE id = ${sessionId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);

export const deletePhones = (db, ids) => db.rows(sql`DELETE FROM phones WHERE id = ANY(${ids})`);
