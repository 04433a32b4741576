import sql, { raw } from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from '../fragments.js';

export const replaceTicket = (db, ticket) =>
  db.rows(sql`
    INSERT INTO export_tickets ${columnsAndValues(ticket)}
    ON CONFLICT (session_id) DO UPDATE SET ${assignments(ticket)}`);

/** Uses a ticket up, and gives its owner. */
export const takeTicket = (db, tokenHash, now) =>
  db.row(sql`
    DELETE FROM export_tickets t USING sessions s JOIN users u ON u.id = s.user_id
    WHERE s.id = t.session_id AND t.token_hash = ${tokenHash} AND t.expires_at > ${now}
    RETURNING u.id, u.role`);

/** The ids of the rows in `table` to which the user is a party, latest `column` first. */
const findSharedIds = (table, column) => (db, userId) =>
  db.rows(sql`
    SELECT id FROM ${raw(table)} WHERE ${userId} IN (client_id, lawyer_id)
    ORDER BY ${raw(column)} DESC, id`);

export const findAppointmentIds = findSharedIds('appointments', 'start_at');
export const findConversationIds = findSharedIds('conversations', 'active_at');

const CONTRIBUTIONS = {
  posts: `
    SELECT id, type, title, body, practice_area, jurisdiction, is_anonymous, hidden, votes,
      created_at, edited_at
    FROM posts WHERE author_id`,
  answers: `
    SELECT id, post_id, body, is_accepted, hidden, votes, created_at, edited_at
    FROM answers WHERE author_id`,
  reviews: `
    SELECT id, appointment_id, lawyer_id, stars, text, show_name, hidden, created_at
    FROM reviews WHERE client_id`,
  votes: 'SELECT target_id AS id, value FROM votes WHERE user_id',
  reports: 'SELECT id, target_id, reason, created_at FROM reports WHERE reporter_id',
};

export const CONTRIBUTION_KINDS = Object.keys(CONTRIBUTIONS);

export const findContributions = (db, kind, userId, cursor) =>
  db.rows(sql`
    SELECT * FROM (${raw(CONTRIBUTIONS[kind])} = ${userId}) own WHERE true
    ${pageAfter(['id'], 'ASC', cursor)}`);
