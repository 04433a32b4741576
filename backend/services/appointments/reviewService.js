import { findReviews, insertReview, recountRating } from '../../queries/appointments/reviews.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { visibility } from '../community/forumViews.js';
import { refreshListing } from '../lawyers/listingService.js';
import { lockForAction, readAppointment } from './appointmentService.js';

/** Having seen a lawyer is private, so a review carries no client or appointment id. */
const reviewView = (viewer, review) => ({
  id: review.id,
  lawyerId: review.lawyerId,
  stars: review.stars,
  text: review.text,
  authorName: review.showName || review.clientDeletedAt ? review.clientName : 'Verified client',
  isMine: review.clientId === viewer.id,
  hidden: review.hidden,
  ...visibility(review),
  createdAt: review.createdAt,
});

export const leaveReview = (context, client, appointmentId, review) =>
  inTransaction(context, async (tx) => {
    const { lawyerId, clientName } = await readAppointment(tx, client, appointmentId);
    await lockLawyer(tx.db, lawyerId);
    await lockForAction(tx, client, appointmentId, 'review');
    const stored = await insertReview(tx.db, {
      ...review,
      appointmentId,
      lawyerId,
      clientId: client.id,
      createdAt: tx.clock.now(),
    });
    await recountRating(tx.db, lawyerId);
    await refreshListing(tx, lawyerId);
    return reviewView(client, { ...stored, clientName });
  });

export async function listReviews({ db }, viewer, lawyerId, { page }) {
  const rows = await findReviews(db, viewer, lawyerId, readCursor(page));
  return toPage(
    rows,
    ({ createdAt, id }) => [createdAt, id],
    (review) => reviewView(viewer, review),
  );
}
