import sql, { raw } from 'sql-template-tag';
import { shownName } from '../fragments.js';

// What posts, answers and reviews have in common. `alias` is the table's name in the query.

/** Hidden content exists only for its author and for moderators. */
export const isVisibleTo = (viewer, alias, authorColumn = 'author_id') =>
  viewer.role === 'moderator'
    ? sql`true`
    : sql`(NOT ${raw(alias)}.hidden OR ${raw(`${alias}.${authorColumn}`)} = ${viewer.id})`;

/** An item that reports alone have hidden has no reason yet. Only moderators learn of reports. */
export const moderationColumns = (viewer, alias) => sql`
  (SELECT CASE WHEN action LIKE '%.hidden' THEN reason END FROM audit_log
    WHERE ${raw(alias)}.hidden AND target_id = ${raw(alias)}.id
    ORDER BY audit_log.id DESC LIMIT 1) AS hidden_reason,
  (SELECT count(*) FROM reports WHERE ${viewer.role === 'moderator'}
    AND target_id = ${raw(alias)}.id AND state = 'open') AS open_reports`;

/** The post or answer that an earlier try with this key and these words has stored, if any. */
export const findEarlierTry = (db, table, author, { idempotencyKey, body }) =>
  idempotencyKey &&
  db.row(sql`
    SELECT id FROM ${raw(table)}
    WHERE author_id = ${author.id} AND idempotency_key = ${idempotencyKey} AND body = ${body}`);

/** Posts or answers, as `item`, with their authors as they are now and the viewer's own vote. */
export const withAuthors = (table, columns, viewer) => sql`
  SELECT ${columns}, ${moderationColumns(viewer, 'item')},
    ${shownName('author')} AS author_name, author.role AS author_role,
    author.photo_id AS author_photo_id, author.deleted_at AS author_deleted_at,
    (SELECT jurisdiction || ARRAY (
        SELECT jurisdiction FROM other_licences
        WHERE lawyer_id = item.author_id AND verified_at IS NOT NULL)
      FROM lawyer_profiles WHERE user_id = item.author_id AND status = 'verified') AS licensed_in,
    (SELECT value FROM votes WHERE target_id = item.id AND user_id = ${viewer.id}) AS my_vote
  FROM ${raw(table)} item JOIN users author ON author.id = item.author_id`;
