import * as articles from '../../queries/community/articles.js';
import { conflict, forbidden, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { recordModeration } from '../operations/auditService.js';

const noSuchArticle = () => notFound('This article is not published.');

export async function listArticles({ db }, viewer, search) {
  const isDrafts = search.only === 'drafts';
  if (isDrafts && viewer.role !== 'moderator') throw forbidden('Only moderators can see drafts.');
  const rows = await articles.findArticles(db, viewer, search, readCursor(search.page));
  return toPage(rows, (row) => [isDrafts ? row.updatedAt : row.publishedAt, row.id]);
}

export async function getArticle({ db }, viewer, id) {
  const article = await articles.findArticle(db, id);
  if (!article || !(article.isPublished || viewer.role === 'moderator')) throw noSuchArticle();
  return article;
}

export const draftArticle = (context, moderator, { revision, ...article }) =>
  inTransaction(context, async (tx) => {
    const draft = await articles.insertArticle(tx.db, { ...article, updatedAt: tx.clock.now() });
    await recordModeration(tx, moderator, { action: 'article.drafted', targetId: draft.id });
    return draft;
  });

/** A logged change, which `change(tx, article, input)` makes to the locked article. */
const moderated = (action, change) => (context, moderator, id, input) =>
  inTransaction(context, async (tx) => {
    const article = await articles.lockArticle(tx.db, id);
    if (!article) throw noSuchArticle();
    await recordModeration(tx, moderator, { action, targetId: id });
    return change(tx, article, input);
  });

export const editArticle = moderated('article.edited', (tx, { id, revision }, changes) => {
  if ((changes.revision ?? revision) !== revision) {
    throw conflict('Someone else has saved this article since you opened it.', { code: 'stale' });
  }
  return articles.rewriteArticle(tx.db, id, {
    summary: null,
    ...changes,
    revision: revision + 1,
    updatedAt: tx.clock.now(),
  });
});

export const publishArticle = moderated('article.published', (tx, article) => {
  if (article.isPublished) throw conflict('This article is already published.');
  return articles.updateArticle(tx.db, article.id, {
    isPublished: true,
    publishedAt: article.publishedAt ?? tx.clock.now(),
  });
});

export const unpublishArticle = moderated('article.unpublished', (tx, article) => {
  if (!article.isPublished) throw conflict('This article is already a draft.');
  return articles.updateArticle(tx.db, article.id, { isPublished: false });
});

export const deleteDraft = moderated('article.deleted', (tx, article) => {
  if (article.isPublished) throw conflict('Unpublish this article before you delete it.');
  return articles.deleteArticle(tx.db, article.id);
});
