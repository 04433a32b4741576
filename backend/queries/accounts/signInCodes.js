import sql from 'sql-template-tag';
import { assignments, columnsAndValues } from '../fragments.js';

export const replaceCode = (db, code) =>
  db.rows(sql`
    INSERT INTO sign_in_codes ${columnsAndValues(code)}
    ON CONFLICT (email) DO UPDATE SET ${assignments(code)}, wrong_tries = 0`);

export const lockCode = (db, email, now) =>
  db.row(
    sql`SELECT * FROM sign_in_codes WHERE email = ${email} AND expires_at > ${now} FOR UPDATE`,
  );

export const lockCodeByLink = (db, linkHash, now) =>
  db.row(sql`
    SELECT * FROM sign_in_codes WHERE link_hash = ${linkHash} AND expires_at > ${now} FOR UPDATE`);

export const countWrongTry = (db, email) =>
  db.rows(sql`UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE email = ${email}`);

export const deleteCode = (db, email) =>
  db.rows(sql`DELETE FROM sign_in_codes WHERE email = ${email}`);

export const deleteExpiredCodes = (db, now) =>
  db.rows(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${now}`);
