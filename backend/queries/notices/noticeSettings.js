import sql from 'sql-template-tag';

export const findChoices = (db, userId) =>
  db.row(sql`
    SELECT coalesce((SELECT choices FROM notice_settings WHERE user_id = ${userId}), '{}') AS choices,
      coalesce(bool_and(p.id IS NOT NULL), false) AS uses_only_phones
    FROM sessions s LEFT JOIN phones p ON p.session_id = s.id WHERE s.user_id = ${userId}`);

export const addChoices = (db, userId, choices) =>
  db.rows(sql`
    INSERT INTO notice_settings AS s (user_id, choices) VALUES (${userId}, ${choices})
    ON CONFLICT (user_id) DO UPDATE SET choices = s.choices || excluded.choices`);
