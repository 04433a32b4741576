import { recountRating } from '../../queries/appointments/reviews.js';
import { findItem, setHidden } from '../../queries/community/items.js';
import { countInTrends, lockThread, recountAnswers } from '../../queries/community/posts.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { conflict, notFound } from '../../utils/errors.js';
import { refreshListing } from '../lawyers/listingService.js';
import { itemView } from './forumViews.js';

export const noLongerHere = () => notFound('This was withdrawn or hidden, or never existed.');

export async function readItem({ db }, viewer, id) {
  const item = await findItem(db, viewer, id);
  if (!item) throw noLongerHere();
  return item;
}

/** A post, answer or review, read under the lock of its thread or its lawyer. */
export async function lockItem(tx, viewer, id) {
  const { postId, lawyerId } = await readItem(tx, viewer, id);
  await (postId ? lockThread(tx.db, postId) : lockLawyer(tx.db, lawyerId));
  return readItem(tx, viewer, id);
}

export function requireAuthor(user, { authorId }) {
  if (authorId !== user.id) throw notFound('Only its author can do this.');
}

/** A moderator must judge the words that were reported, so hidden ones stay as they are. */
export function requireEditable(user, item) {
  requireAuthor(user, item);
  if (item.hidden) throw conflict('This is hidden, so it cannot be edited. You can withdraw it.');
}

export async function getOwnItem(context, user, id) {
  const item = await readItem(context, user, id);
  requireAuthor(user, item);
  // The title above an answer is someone else's, and may itself be hidden.
  return itemView(user, item.kind === 'answer' ? { ...item, title: null } : item);
}

/** Hides or shows a locked item, and corrects every count that it is part of. */
export async function changeVisibility(tx, item, hidden) {
  if (item.hidden === hidden) return;
  if (hidden) await countInTrends(tx.db, item.id, -1);
  await setHidden(tx.db, item, hidden);
  if (!hidden) await countInTrends(tx.db, item.id, 1);
  if (item.kind === 'answer') await recountAnswers(tx.db, item.postId);
  if (item.kind === 'review') {
    await recountRating(tx.db, item.lawyerId);
    await refreshListing(tx, item.lawyerId);
  }
}
