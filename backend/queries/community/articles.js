import sql from 'sql-template-tag';
import { allOf, assignments, columnsAndValues, pageAfter, planEachTime } from '../fragments.js';
import { findFollowedAreas } from './followedAreas.js';
import { hasWords, proseWords } from './prose.js';

const HEADLINE = sql`
  id, kind, title, summary, practice_areas, tags, is_published, published_at, updated_at`;
const ARTICLE = sql`${HEADLINE}, body_markdown, revision`;

export const findArticle = (db, id) =>
  db.row(sql`SELECT ${ARTICLE} FROM articles WHERE id = ${id}`);

export const lockArticle = (db, id) =>
  db.row(sql`SELECT ${ARTICLE} FROM articles WHERE id = ${id} FOR UPDATE`);

export const findArticles = async (db, viewer, { section, q, area, tag, only }, cursor) =>
  db.rows(
    planEachTime(sql`
    SELECT ${HEADLINE} FROM articles WHERE ${allOf(
      only === 'drafts' ? sql`NOT is_published` : sql`is_published`,
      only === 'following' &&
        // As values, so that the planner can tell a busy area from a quiet one.
        sql`practice_areas && ${(await findFollowedAreas(db, viewer.id)).practiceAreas}`,
      section && (section === 'news' ? sql`kind = 'news'` : sql`kind <> 'news'`),
      area && sql`practice_areas @> ${[area]}`,
      tag && sql`${tag} = ANY (tags)`,
      hasWords(q),
    )}
    ${pageAfter([only === 'drafts' ? 'updated_at' : 'published_at', 'id'], 'DESC', cursor)}`),
  );

const searchable = (article) => ({
  ...article,
  words: proseWords(article.title, article.summary, article.bodyMarkdown),
});

export const insertArticle = (db, article) =>
  db.row(sql`INSERT INTO articles ${columnsAndValues(searchable(article))} RETURNING ${ARTICLE}`);

export const updateArticle = (db, id, changes) =>
  db.row(sql`UPDATE articles SET ${assignments(changes)} WHERE id = ${id} RETURNING ${ARTICLE}`);

export const rewriteArticle = (db, id, article) => updateArticle(db, id, searchable(article));

export const deleteArticle = (db, id) => db.rows(sql`DELETE FROM articles WHERE id = ${id}`);

export const lockUntoldArticle = (db, skippedIds) =>
  db.row(sql`
    SELECT id, kind, practice_areas, told_up_to FROM articles
    WHERE is_published AND told_up_to IS NOT NULL AND id <> ALL (${skippedIds})
    ORDER BY published_at LIMIT 1 FOR UPDATE SKIP LOCKED`);
