import sql from 'sql-template-tag';
import { columnsAndValues } from '../fragments.js';

export const insertVote = (db, vote) => db.rows(sql`INSERT INTO votes ${columnsAndValues(vote)}`);

export const deleteVote = (db, targetId, userId) =>
  db.row(
    sql`DELETE FROM votes WHERE target_id = ${targetId} AND user_id = ${userId} RETURNING value`,
  );
