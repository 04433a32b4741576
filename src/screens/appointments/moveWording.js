import { isExcusedByProposal } from '../../../common/appointments.js';
import { formatDateTime } from '../../utils/dates';
import { formatPrice } from '../../utils/lawyers';

function fromWhen({ status }, proposal) {
  if (status === 'requested') return 'Once the request is accepted';
  return isExcusedByProposal({ proposal })
    ? 'While this is proposed, and once it has moved'
    : 'Once it has moved';
}

function refundTerms(appointment, move, { role, timeZone }) {
  const [client, cancels] = role === 'client' ? ['you', 'cancel'] : ['the client', 'cancels'];
  if (move.askedLate) {
    return `It stays non-refundable if ${client} ${cancels}, because ${client} asked to move it with under 24 hours to go.`;
  }
  const once = fromWhen(appointment, move);
  return move.isRefundable
    ? `${once}, ${client} can cancel until ${formatDateTime(move.refundBy, timeZone)} for a full refund.`
    : `The new time is under 24 hours away. ${once}, it is non-refundable if ${client} ${cancels}.`;
}

/** What a proposal, or a slot that could be proposed, means for the money, as a Banner's props. */
export function moveTerms(appointment, move, user) {
  if (appointment.priceCents === 0) return { message: 'The consultation stays free.' };
  const payment = appointment.status === 'requested' ? 'hold' : 'payment';
  return {
    tone: move.isRefundable || user.role === 'lawyer' ? 'info' : 'warning',
    message: `The ${formatPrice(appointment)} ${payment} carries over. ${refundTerms(appointment, move, user)}`,
  };
}
