import {
  ANSWER_WINDOW,
  cancellationReturnsMoney,
  LIVE_STATUSES,
  refundDeadline,
} from './appointments.js';
import { BOOKING_NOTICE } from './slots.js';
import { after, before, toMillis } from './time.js';

const earliest = (...instants) => new Date(Math.min(...instants.map(toMillis)));

function refundDeadlineAfter(appointment, { by, startAt }) {
  const present = refundDeadline(appointment);
  const usual = refundDeadline({ startAt });
  // No later move undoes this, or a lawyer's counter-offer would hand the refund back.
  if (appointment.askedLate) return present;
  if (by === 'client') return usual;
  // A client who obliges the lawyer loses none of the time that they had to cancel.
  return earliest(Math.max(present, usual), startAt);
}

/** The appointment's times and refund terms, were it moved to `startAt` on the proposal of `by`. */
function termsOfMove(appointment, { by, startAt }, now) {
  const refundBy = refundDeadlineAfter(appointment, { by, startAt });
  return {
    by,
    startAt: new Date(startAt),
    endAt: after(startAt, toMillis(appointment.endAt) - toMillis(appointment.startAt)),
    refundBy,
    isRefundable: toMillis(now) <= refundBy,
    askedLate: appointment.askedLate,
  };
}

/** The terms of a proposal that `by` would make now. Countering the lawyer's own is never late. */
export function termsOfProposal(appointment, move, now) {
  const isLate = !appointment.proposal && !cancellationReturnsMoney(appointment, move.by, now);
  return termsOfMove({ ...appointment, askedLate: appointment.askedLate || isLate }, move, now);
}

/** A proposal lapses within a day, so that nobody can keep one in hand as a late way out. */
export const proposalDeadline = ({ status, startAt, respondBy }, proposedStartAt, now) =>
  earliest(
    after(now, ANSWER_WINDOW),
    before(proposedStartAt, BOOKING_NOTICE),
    status === 'requested' ? respondBy : startAt,
  );

/** The proposal in an appointment's row that can still be answered, or null. */
export function openProposal(row, now) {
  const { proposedBy: by, proposedStartAt: startAt, proposalLapsesAt: answerBy } = row;
  if (!by || !LIVE_STATUSES.includes(row.status) || toMillis(now) >= answerBy) return null;
  return { answerBy, ...termsOfMove(row, { by, startAt }, now) };
}
