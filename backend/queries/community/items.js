import sql, { raw } from 'sql-template-tag';
import { pageAfter, shownName } from '../fragments.js';
import { isVisibleTo, moderationColumns } from './contributions.js';

const TABLES = {
  question: raw('posts'),
  discussion: raw('posts'),
  answer: raw('answers'),
  review: raw('reviews'),
};

/** Whatever can be reported, in one shape. */
const itemsSeenBy = (viewer) => sql`
  SELECT item.*, ${moderationColumns(viewer, 'item')},
    ${shownName('author')} AS author_name, author.deleted_at AS author_deleted_at,
    post.title, lawyer.display_name AS lawyer_name,
    item.is_unnamed OR (post.is_anonymous AND post.author_id = item.author_id) IS TRUE
      AS is_anonymous
  FROM (
    SELECT id, type AS kind, author_id, id AS post_id, NULL::uuid AS lawyer_id, body,
      NULL::smallint AS stars, false AS is_unnamed, hidden, created_at, edited_at
    FROM posts
    UNION ALL
    SELECT id, 'answer'::text, author_id, post_id, NULL::uuid, body,
      NULL::smallint, false, hidden, created_at, edited_at
    FROM answers
    UNION ALL
    SELECT id, 'review'::text, client_id, NULL::uuid, lawyer_id, text,
      stars, NOT show_name, hidden, created_at, NULL::timestamptz
    FROM reviews
  ) item
  JOIN users author ON author.id = item.author_id
  LEFT JOIN posts post ON post.id = item.post_id
  LEFT JOIN users lawyer ON lawyer.id = item.lawyer_id
  WHERE (post.id = item.id AND post.is_withdrawn) IS NOT TRUE`;

/** An answer goes out of sight with its post, except for whoever wrote it. */
export const findItem = (db, viewer, id) =>
  db.row(sql`
    ${itemsSeenBy(viewer)} AND item.id = ${id} AND ${isVisibleTo(viewer, 'item')}
      AND (post.id IS NULL OR item.author_id = ${viewer.id} OR ${isVisibleTo(viewer, 'post')})`);

export const findItems = (db, viewer, ids) =>
  db.rows(sql`
    ${itemsSeenBy(viewer)} AND item.id = ANY (${ids})
    ORDER BY array_position(${ids}, item.id)`);

export const findHiddenItems = (db, viewer, cursor) =>
  db.rows(sql`
    ${itemsSeenBy(viewer)} AND item.hidden
    ${pageAfter(['item.created_at', 'item.id'], 'DESC', cursor)}`);

export const setHidden = (db, { id, kind }, hidden) =>
  db.rows(sql`UPDATE ${TABLES[kind]} SET hidden = ${hidden} WHERE id = ${id}`);

export const addToVotes = (db, { id, kind }, change) =>
  db.row(
    sql`UPDATE ${TABLES[kind]} SET votes = votes + ${change} WHERE id = ${id} RETURNING votes`,
  );

export const deleteVotesAndReports = (db, ids) =>
  db.rows(sql`
    WITH dropped AS (DELETE FROM votes WHERE target_id = ANY (${ids}))
    DELETE FROM reports WHERE target_id = ANY (${ids})`);
