import * as answers from '../../queries/community/answers.js';
import { findEarlierTry } from '../../queries/community/contributions.js';
import { deleteVotesAndReports } from '../../queries/community/items.js';
import { recountAnswers } from '../../queries/community/posts.js';
import { conflict } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { notify } from '../notices/noticeService.js';
import { answerView } from './forumViews.js';
import { lockItem, noLongerHere, requireAuthor, requireEditable } from './itemService.js';
import { BEST_ANSWER, IN_SEQUENCE } from './orders.js';
import { getPost, lockPost, readPost } from './postService.js';

export async function listAnswers(context, viewer, postId, { page }) {
  const post = await readPost(context, viewer, postId);
  const order = post.type === 'question' ? BEST_ANSWER : IN_SEQUENCE;
  const rows = await answers.findAnswers(context.db, viewer, postId, order, order.cursor(page));
  return order.page(rows, (answer) => answerView(viewer, post, answer));
}

export async function listLawyerAnswers({ db }, lawyerId, { page }) {
  const rows = await answers.findAnswersBy(db, lawyerId, IN_SEQUENCE.cursor(page));
  return {
    ...IN_SEQUENCE.page(rows, ({ seq, ...answer }) => answer),
    ...(!page && (await answers.countAnswersBy(db, lawyerId))),
  };
}

export const addAnswer = (context, author, postId, answer) =>
  inTransaction(context, async (tx) => {
    const post = await lockPost(tx, author, postId);
    const present = async ({ id }) =>
      answerView(author, post, await answers.findAnswer(tx.db, author, id));
    const earlier = await findEarlierTry(tx.db, 'answers', author, answer);
    if (earlier) return present(earlier);
    if (post.hidden) throw conflict('This post is hidden, so it takes no answers.');
    const added = await answers.insertAnswer(tx.db, {
      ...answer,
      postId,
      authorId: author.id,
      createdAt: tx.clock.now(),
    });
    await recountAnswers(tx.db, postId);
    if (post.authorId !== author.id && !post.authorDeletedAt) {
      await notify(tx, post.authorId, { kind: `${post.type}.answered`, subjectId: postId });
    }
    return present(added);
  });

async function lockAnswer(tx, viewer, id) {
  const item = await lockItem(tx, viewer, id);
  if (item.kind !== 'answer') throw noLongerHere();
  return item;
}

export const editAnswer = (context, author, id, { body }) =>
  inTransaction(context, async (tx) => {
    const answer = await lockAnswer(tx, author, id);
    requireEditable(author, answer);
    const post = await readPost(tx, author, answer.postId);
    await answers.updateAnswer(tx.db, id, { body, editedAt: tx.clock.now() });
    return answerView(author, post, await answers.findAnswer(tx.db, author, id));
  });

export const withdrawAnswer = (context, author, id) =>
  inTransaction(context, async (tx) => {
    const answer = await lockAnswer(tx, author, id);
    requireAuthor(author, answer);
    await answers.deleteAnswer(tx.db, id);
    await deleteVotesAndReports(tx.db, [id]);
    await recountAnswers(tx.db, answer.postId);
  });

/** An `answerId` of null takes the acceptance back. */
export const acceptAnswer = (context, asker, postId, { answerId }) =>
  inTransaction(context, async (tx) => {
    const post = await lockPost(tx, asker, postId);
    requireAuthor(asker, post);
    if (post.type !== 'question') throw conflict('Only a question has an accepted answer.');
    if (answerId && answerId !== post.acceptedAnswerId) {
      const answer = await answers.findAnswer(tx.db, asker, answerId);
      if (answer?.postId !== postId || answer.hidden) throw noLongerHere();
      if (answer.authorId !== asker.id && !answer.authorDeletedAt) {
        await notify(tx, answer.authorId, { kind: 'answer.accepted', subjectId: postId });
      }
    }
    await answers.setAcceptedAnswer(tx.db, postId, answerId);
    await recountAnswers(tx.db, postId);
    return getPost(tx, asker, postId);
  });
