import sql from 'sql-template-tag';
import { jurisdictionKey } from '../../utils/searchWords.js';
import { assignments, columnsAndValues } from '../fragments.js';
import { isVisibleTo, withAuthors } from './contributions.js';
import { proseWords, stemsOf } from './prose.js';

export const postsSeenBy = (viewer) =>
  withAuthors(
    'posts',
    sql`item.id, seq, author_id, is_anonymous, type, title, body, practice_area, jurisdiction,
      is_withdrawn, hidden, votes, answer_count, is_answered, accepted_answer_id, item.created_at,
      edited_at`,
    viewer,
  );

export const findPost = (db, viewer, id) =>
  db.row(sql`${postsSeenBy(viewer)} WHERE item.id = ${id} AND ${isVisibleTo(viewer, 'item')}`);

/** One lock covers a post, its answers, and the votes and reports on them. */
export const lockThread = (db, id) =>
  db.rows(sql`SELECT FROM posts WHERE id = ${id} FOR NO KEY UPDATE`);

const searchable = ({ practiceArea = null, jurisdiction = null, ...post }) => ({
  ...post,
  practiceArea,
  jurisdiction,
  jurisdictionKey: jurisdiction && jurisdictionKey(jurisdiction),
  words: proseWords(post.title, post.body),
  titleStems: stemsOf(post.title),
});

export const insertPost = (db, post) =>
  db.row(sql`INSERT INTO posts ${columnsAndValues(searchable(post))} RETURNING id`);

export const updatePost = (db, id, post) =>
  db.rows(sql`UPDATE posts SET ${assignments(searchable(post))} WHERE id = ${id}`);

/** Gives null, and deletes nothing, if the post has answers. */
export const deleteLonePost = (db, id) =>
  db.row(sql`
    DELETE FROM posts WHERE id = ${id} AND NOT EXISTS (SELECT FROM answers WHERE post_id = ${id})
    RETURNING id`);

export const recountAnswers = (db, id) =>
  db.rows(sql`
    UPDATE posts p SET (answer_count, is_answered, accepted_answer_id) = (
      SELECT count(*), count(*) FILTER (WHERE a.is_accepted OR a.author_id <> p.author_id) > 0,
        (array_agg(a.id) FILTER (WHERE a.is_accepted))[1]
      FROM answers a WHERE a.post_id = p.id AND NOT a.hidden)
    WHERE id = ${id}`);

/** Adds a post to Trends (1) or takes it out (-1), if as it stands it is a visible question. */
export const countInTrends = (db, id, change) =>
  db.rows(sql`
    INSERT INTO question_counts AS c (week, practice_area, questions)
    SELECT date_trunc('week', created_at AT TIME ZONE 'UTC'), practice_area, ${change}
    FROM posts WHERE id = ${id} AND type = 'question' AND NOT hidden
    ON CONFLICT (week, practice_area) DO UPDATE SET questions = c.questions + excluded.questions`);

/** Moving a question between areas locks two counts, so such moves take turns. */
export const lockTrendMoves = (db) =>
  db.rows(sql`SELECT pg_advisory_xact_lock('question_counts'::regclass::bigint)`);

export const findQuestionCounts = (db, weeks) =>
  db.rows(sql`
    SELECT practice_area, json_object_agg(week, questions) AS by_week, sum(questions) AS total
    FROM question_counts WHERE week = ANY (${weeks}) AND questions > 0
    GROUP BY practice_area ORDER BY total DESC, practice_area`);
