import { findSchedule } from '../../queries/lawyers/availability.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { changeTermCounts, deleteListing, insertListing } from '../../queries/lawyers/listings.js';
import { toListing } from '../directory/listingRow.js';

/** Call in any transaction that changes a lawyer's status, rating, hours or searchable details. */
export async function refreshListing({ db, clock }, lawyerId) {
  const lawyer = await lockLawyer(db, lawyerId);
  const previous = new Set((await deleteListing(db, lawyerId))?.terms);

  let terms = new Map();
  if (lawyer?.status === 'verified') {
    const { rules } = await findSchedule(db, lawyerId, clock.now());
    const listing = toListing(lawyer, rules);
    await insertListing(db, listing);
    terms = listing.terms;
  }

  await changeTermCounts(db, [
    ...[...terms]
      .filter(([term]) => !previous.has(term))
      .map(([term, label]) => ({ term, label, lawyers: 1 })),
    ...[...previous].filter((term) => !terms.has(term)).map((term) => ({ term, lawyers: -1 })),
  ]);
}
