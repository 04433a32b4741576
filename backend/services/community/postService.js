import { deleteVotesAndReports } from '../../queries/items.js';
import * as posts from '../../queries/posts.js';
import { inTransaction } from '../../utils/transaction.js';
import { postView } from './forumViews.js';
import { noLongerHere, requireAuthor, requireEditable } from './itemService.js';

export async function readPost({ db }, viewer, id) {
  const post = await posts.findPost(db, viewer, id);
  if (!post) throw noLongerHere();
  return post;
}

export async function lockPost(tx, viewer, id) {
  await posts.lockThread(tx.db, id);
  return readPost(tx, viewer, id);
}

export const getPost = async (context, viewer, id) =>
  postView(viewer, await readPost(context, viewer, id));

export const createPost = (context, author, post) =>
  inTransaction(context, async (tx) => {
    const { id } = await posts.insertPost(tx.db, {
      ...post,
      authorId: author.id,
      createdAt: tx.clock.now(),
    });
    await posts.countInTrends(tx.db, id, 1);
    return getPost(tx, author, id);
  });

export const editPost = (context, author, id, changes) =>
  inTransaction(context, async (tx) => {
    const post = await lockPost(tx, author, id);
    requireEditable(author, post);
    const changesArea = changes.practiceArea !== post.practiceArea;
    if (changesArea) {
      await posts.lockTrendMoves(tx.db);
      await posts.countInTrends(tx.db, id, -1);
    }
    await posts.updatePost(tx.db, id, { ...changes, editedAt: tx.clock.now() });
    if (changesArea) await posts.countInTrends(tx.db, id, 1);
    return getPost(tx, author, id);
  });

/** The answers go too, since they repeat what the author wants taken back. */
export const withdrawPost = (context, author, id) =>
  inTransaction(context, async (tx) => {
    requireAuthor(author, await lockPost(tx, author, id));
    await posts.countInTrends(tx.db, id, -1);
    const deleted = await posts.deletePost(tx.db, id);
    await deleteVotesAndReports(
      tx.db,
      deleted.map((row) => row.id),
    );
  });
