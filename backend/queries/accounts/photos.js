import sql from 'sql-template-tag';

export const findPhoto = (db, id) => db.row(sql`SELECT jpeg FROM photos WHERE id = ${id}`);

export const insertPhoto = (db, userId, jpeg) =>
  db.row(sql`INSERT INTO photos (user_id, jpeg) VALUES (${userId}, ${jpeg}) RETURNING id`);

export const deletePhoto = (db, userId) =>
  db.rows(sql`DELETE FROM photos WHERE user_id = ${userId}`);
