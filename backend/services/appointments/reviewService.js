import { lockLawyer } from '../../queries/lawyers.js';
import { findReviews, insertReview, recountRating } from '../../queries/reviews.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { refreshListing } from '../lawyers/listingService.js';
import { lockForAction, readAppointment } from './appointmentService.js';

/** Having seen a lawyer is private, so a review carries no client or appointment id. */
const reviewView = (review) => ({
  id: review.id,
  lawyerId: review.lawyerId,
  stars: review.stars,
  text: review.text,
  authorName: review.showName || review.clientDeletedAt ? review.clientName : 'Verified client',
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
    return reviewView({ ...stored, clientName });
  });

export async function listReviews({ db }, lawyerId, { page }) {
  const rows = await findReviews(db, lawyerId, readCursor(page));
  return toPage(rows, ({ createdAt, id }) => [createdAt, id], reviewView);
}
