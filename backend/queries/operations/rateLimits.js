import sql from 'sql-template-tag';

export const addHit = (db, key, now, resetsAt) =>
  db.row(sql`
    INSERT INTO rate_limits AS r (key, hits, resets_at) VALUES (${key}, 1, ${resetsAt})
    ON CONFLICT (key) DO UPDATE SET
      hits = CASE WHEN r.resets_at <= ${now} THEN 1 ELSE r.hits + 1 END,
      resets_at = CASE WHEN r.resets_at <= ${now} THEN excluded.resets_at ELSE r.resets_at END
    RETURNING hits AS total_hits, resets_at AS reset_time`);

export const removeHit = (db, key) =>
  db.rows(sql`UPDATE rate_limits SET hits = hits - 1 WHERE key = ${key} AND hits > 0`);

export const deleteCount = (db, key) => db.rows(sql`DELETE FROM rate_limits WHERE key = ${key}`);

export const deleteOldCounts = (db, now) =>
  db.rows(sql`DELETE FROM rate_limits WHERE resets_at <= ${now}`);
