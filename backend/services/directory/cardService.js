import { consultationPrice } from '../../../common/money.js';
import { openSlots } from '../../../common/slots.js';
import { MINUTE } from '../../../common/time.js';
import { findCards } from '../../queries/lawyers/lawyerCards.js';
import { haversineKm } from '../../utils/geo.js';
import { lawyerCardView } from '../lawyers/lawyerViews.js';

/** A row of `findCards` with its next open time, that time's price, and its distance `from`. */
export function toCard(context, lawyer, from) {
  const [slot] = openSlots(lawyer, lawyer.booked, context.clock.now(), 1);
  const consultMinutes = slot ? (slot.end - slot.start) / MINUTE : lawyer.consultMinutes;
  return {
    ...lawyerCardView(context, lawyer),
    nextOpenAt: slot ? new Date(slot.start) : null,
    consultMinutes,
    priceCents: consultationPrice(lawyer.feeCents, consultMinutes),
    distanceKm: from?.lat === undefined || lawyer.lat === null ? null : haversineKm(from, lawyer),
    isSaved: lawyer.isSaved,
  };
}

/** The cards of those of `ids` who are listed, by id. */
export async function loadCards(context, viewer, ids, from) {
  const rows =
    ids.length > 0 ? await findCards(context.db, ids, viewer.id, context.clock.now()) : [];
  return new Map(rows.map((lawyer) => [lawyer.id, toCard(context, lawyer, from)]));
}
