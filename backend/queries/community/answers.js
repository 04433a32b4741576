import sql from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from '../fragments.js';
import { isVisibleTo, withAuthors } from './contributions.js';

const answersSeenBy = (viewer) =>
  sql`${withAuthors('answers', sql`item.*`, viewer)} WHERE ${isVisibleTo(viewer, 'item')}`;

export const findAnswer = (db, viewer, id) =>
  db.row(sql`${answersSeenBy(viewer)} AND item.id = ${id}`);

export const findAnswers = (db, viewer, postId, { columns, direction }, cursor) =>
  db.rows(sql`
    ${answersSeenBy(viewer)} AND post_id = ${postId} ${pageAfter(columns, direction, cursor)}`);

export const insertAnswer = (db, answer) =>
  db.row(sql`INSERT INTO answers ${columnsAndValues(answer)} RETURNING id`);

export const updateAnswer = (db, id, changes) =>
  db.rows(sql`UPDATE answers SET ${assignments(changes)} WHERE id = ${id}`);

export const deleteAnswer = (db, id) => db.rows(sql`DELETE FROM answers WHERE id = ${id}`);

export const deleteAnswersBy = (db, authorId, postId) =>
  db.rows(sql`
    DELETE FROM answers WHERE post_id = ${postId} AND author_id = ${authorId} RETURNING id`);

export const setAcceptedAnswer = (db, postId, answerId) =>
  db.rows(sql`
    UPDATE answers SET is_accepted = id IS NOT DISTINCT FROM ${answerId}
    WHERE post_id = ${postId} AND (is_accepted OR id = ${answerId})`);

// Replies to one's own question earn no credit, and would name an anonymous asker.
const publicAnswersBy = (authorId) => sql`
  FROM answers a JOIN posts p ON p.id = a.post_id
  WHERE a.author_id = ${authorId} AND p.author_id <> a.author_id AND p.type = 'question'
    AND NOT a.hidden AND NOT p.hidden`;

export const findAnswersBy = (db, authorId, cursor) =>
  db.rows(sql`
    SELECT a.id, a.seq, a.post_id, p.title AS post_title, a.body, a.votes, a.is_accepted,
      a.created_at
    ${publicAnswersBy(authorId)} ${pageAfter(['a.seq'], 'DESC', cursor)}`);

export const countAnswersBy = (db, authorId) =>
  db.row(sql`
    SELECT count(*) AS answer_count, count(*) FILTER (WHERE a.is_accepted) AS accepted_count
    ${publicAnswersBy(authorId)}`);
