import sql from 'sql-template-tag';

export const insertNoticeForAll = (db, userIds, { kind, subjectId, details }, now) =>
  db.rows(sql`
    INSERT INTO notices (id, user_id, kind, subject_id, details, collapses, created_at)
    SELECT gen_random_uuid(), user_id, ${kind}, ${subjectId}, ${details}, false, ${now}
    FROM unnest(${userIds}::uuid[]) AS user_id`);
