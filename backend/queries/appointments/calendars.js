import sql from 'sql-template-tag';
import { columnsAndValues, shownName } from '../fragments.js';

// Calendars are held by other companies, so the summary and phone number are never even read.
const eventsOf = (userId) => sql`
  SELECT a.id, a.start_at, a.end_at, a.mode, a.status, a.calendar_sequence,
    ${shownName('other')} AS other_name, profile.office_address
  FROM appointments a
  JOIN users other
    ON other.id = CASE WHEN a.client_id = ${userId} THEN a.lawyer_id ELSE a.client_id END
  LEFT JOIN lawyer_profiles profile ON profile.user_id = a.lawyer_id
  WHERE (a.client_id = ${userId} OR a.lawyer_id = ${userId})`;

export const findEvent = (db, userId, id) => db.row(sql`${eventsOf(userId)} AND a.id = ${id}`);

export const findKeptEvents = (db, userId, since, count) =>
  db.rows(sql`
    ${eventsOf(userId)} AND a.status IN ('confirmed', 'completed', 'no_show')
      AND a.start_at > ${since}
    ORDER BY a.start_at DESC LIMIT ${count}`);

export const advanceSequence = (db, id) =>
  db.row(sql`
    UPDATE appointments SET calendar_sequence = calendar_sequence + 1 WHERE id = ${id} RETURNING *`);

export const findFeed = (db, userId) =>
  db.row(sql`SELECT token FROM calendar_feeds WHERE user_id = ${userId}`);

export const findFeedOwner = (db, tokenHash) =>
  db.row(sql`
    SELECT u.id FROM calendar_feeds f JOIN users u ON u.id = f.user_id AND u.deleted_at IS NULL
    WHERE f.token_hash = ${tokenHash}`);

export const saveFeed = (db, feed) =>
  db.rows(sql`
    INSERT INTO calendar_feeds ${columnsAndValues(feed)}
    ON CONFLICT (user_id) DO UPDATE SET token = excluded.token, token_hash = excluded.token_hash`);

export const deleteFeed = (db, userId) =>
  db.rows(sql`DELETE FROM calendar_feeds WHERE user_id = ${userId}`);
