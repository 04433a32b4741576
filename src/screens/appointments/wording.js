import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import phone from '@iconify-icons/mdi/phone-outline';
import video from '@iconify-icons/mdi/video-outline';
import { formatDateTime } from '../../utils/dates';
import { formatPrice } from '../../utils/lawyers';

export const MODES = {
  video: { label: 'Video', icon: video },
  phone: { label: 'Phone', icon: phone },
  in_person: { label: 'In person', icon: mapMarker },
};

const STATUSES = {
  requested: { label: 'Requested', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'error' },
  cancelled: { label: 'Cancelled', tone: 'secondary' },
  completed: { label: 'Completed', tone: 'completed' },
  no_show: { label: 'No-show', tone: 'error' },
};

export const statusBadge = ({ status, payBy }) =>
  payBy ? { label: 'Payment pending', tone: 'warning' } : STATUSES[status];

export const otherParty = (appointment, role) =>
  role === 'client'
    ? { name: appointment.lawyerName, photoUrl: appointment.lawyerPhotoUrl }
    : { name: appointment.clientName, photoUrl: appointment.clientPhotoUrl };

const ENDINGS = {
  deadline: 'The request was not answered in time, so it was declined automatically.',
  suspension: 'The lawyer is no longer available on Counselhall, so this was cancelled.',
  payment: 'The payment was refused when the request was accepted, so this was cancelled.',
};

/** What the status means for the viewer, where the badge alone does not say it. */
export function statusNote({ status, endedBy, respondBy, payBy }, { role, timeZone }) {
  if (endedBy)
    return (
      ENDINGS[endedBy] ??
      `${endedBy === role ? 'You' : `The ${endedBy}`} ${status} this appointment.`
    );
  if (status === 'no_show') return 'The lawyer recorded that the client did not attend.';
  if (status !== 'requested' || payBy) return null;
  const deadline = formatDateTime(respondBy, timeZone);
  return role === 'client'
    ? `The lawyer has until ${deadline} to accept. After that, the request is declined automatically.`
    : `Answer by ${deadline}, or the request is declined automatically.`;
}

export function paymentNote(appointment, role) {
  const { priceCents, paymentStatus, status, holdReleased, moneyReturns } = appointment;
  const payerWas = role === 'client' ? 'you were' : 'the client was';
  if (priceCents === 0) return 'There is nothing to pay';
  if (paymentStatus === 'failed') return `Payment failed: ${payerWas} not charged`;
  if (holdReleased) return `Hold released: ${payerWas} not charged`;
  if (paymentStatus === 'refunded') return 'Refunded in full';
  if (moneyReturns)
    return paymentStatus === 'captured' ? 'Refund on its way' : 'The hold is being released';
  if (paymentStatus === 'pending') return 'Not paid yet';
  if (paymentStatus === 'held')
    return status === 'requested'
      ? 'Held: charged only if the request is accepted'
      : 'Being charged';
  return status === 'cancelled' ? 'Paid, and not refunded: cancelled under 24 hours ahead' : 'Paid';
}

export function cancellationWarning(appointment, role) {
  const price = formatPrice(appointment);
  if (appointment.priceCents === 0)
    return 'This consultation is free, so there is nothing to refund.';
  if (role === 'lawyer') return `The client will be refunded the full ${price}.`;
  if (appointment.status === 'requested')
    return `The hold of ${price} will be released. You will not be charged.`;
  return appointment.isRefundable
    ? `You will be refunded the full ${price}.`
    : `It starts in under 24 hours, so the ${price} you paid will not be refunded.`;
}

export const DISPUTE_NOTES = {
  open: 'The client reported that the lawyer did not attend. A moderator will decide on a refund.',
  refunded:
    'A moderator refunded this appointment after the client reported a missed consultation.',
  dismissed: 'A moderator reviewed the report of a missed consultation, and gave no refund.',
};
