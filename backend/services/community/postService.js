import { deleteAnswersBy } from '../../queries/community/answers.js';
import { findEarlierTry } from '../../queries/community/contributions.js';
import { deleteVotesAndReports } from '../../queries/community/items.js';
import * as posts from '../../queries/community/posts.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { postView } from './forumViews.js';
import { noLongerHere, requireAuthor, requireEditable } from './itemService.js';

export async function readPost({ db }, viewer, id) {
  const post = await posts.findPost(db, viewer, id);
  if (!post) throw noLongerHere();
  return post;
}

export async function lockPost(tx, viewer, id) {
  await posts.lockThread(tx.db, id);
  const post = await readPost(tx, viewer, id);
  if (post.isWithdrawn) throw noLongerHere();
  return post;
}

export const getPost = async (context, viewer, id) =>
  postView(viewer, await readPost(context, viewer, id));

export const createPost = (context, author, post) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, author);
    const earlier = await findEarlierTry(tx.db, 'posts', author, post);
    if (earlier) return getPost(tx, author, earlier.id);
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

/** The area and jurisdiction stay, since they say which law the answers are about. */
const remainsOf = ({ type, practiceArea, jurisdiction, hiddenReason }) => ({
  title: `Withdrawn ${type}`,
  body: '',
  practiceArea,
  jurisdiction,
  votes: 0,
  isWithdrawn: true,
  isAnonymous: true,
  // Reports go with the words that they were about. A moderator's decision stands.
  hidden: hiddenReason !== null,
});

/** Takes back the author's words and name. Other people's answers are theirs, and stay. */
export const withdrawPost = (context, author, id) =>
  inTransaction(context, async (tx) => {
    const post = await lockPost(tx, author, id);
    requireAuthor(author, post);
    await posts.countInTrends(tx.db, id, -1);
    const replies = await deleteAnswersBy(tx.db, author.id, id);
    await deleteVotesAndReports(tx.db, [id, ...replies.map((reply) => reply.id)]);
    if (await posts.deleteLonePost(tx.db, id)) return;
    await posts.updatePost(tx.db, id, remainsOf(post));
    await posts.recountAnswers(tx.db, id);
  });
