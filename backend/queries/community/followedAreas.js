import sql from 'sql-template-tag';

export const findFollowedAreas = (db, userId) =>
  db.row(sql`
    SELECT ARRAY (SELECT practice_area FROM followed_areas WHERE user_id = ${userId} ORDER BY 1)
      AS practice_areas`);

export async function replaceFollowedAreas(db, userId, areas) {
  await db.rows(sql`DELETE FROM followed_areas WHERE user_id = ${userId}`);
  await db.rows(sql`
    INSERT INTO followed_areas (user_id, practice_area) SELECT ${userId}, unnest(${areas}::text[])`);
}

/** The next followers of any of `areas`, each once. Reads at most `limit` rows for each area. */
export const findFollowers = (db, areas, afterId, limit) =>
  db.rows(sql`
    SELECT DISTINCT user_id FROM unnest(${areas}::text[]) AS area, LATERAL (
      SELECT user_id FROM followed_areas WHERE practice_area = area AND user_id > ${afterId}
      ORDER BY user_id LIMIT ${limit}) followers
    ORDER BY user_id LIMIT ${limit}`);
