import mapMarker from '@iconify-icons/mdi/map-marker-outline';
import phone from '@iconify-icons/mdi/phone-outline';
import video from '@iconify-icons/mdi/video-outline';
import { isExcusedByProposal, isWithheld } from '../../../common/appointments.js';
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

export const PROPOSAL_BADGE = { label: 'New time proposed', tone: 'info' };

export const otherParty = (appointment, role) =>
  role === 'client'
    ? { name: appointment.lawyerName, photoUrl: appointment.lawyerPhotoUrl }
    : { name: appointment.clientName, photoUrl: appointment.clientPhotoUrl };

const ENDINGS = {
  deadline: 'The request was not answered in time, so it was declined automatically.',
  suspension: 'The lawyer is no longer available on Counselhall, so this was cancelled.',
  payment: 'The payment was refused when the request was accepted, so this was cancelled.',
};

function endingNote({ status, endedBy }, role) {
  const who = (party) => (party === role ? 'You' : `The ${party}`);
  if (endedBy === 'conflict')
    return `${who('lawyer')} declined this request after a conflict check.`;
  return ENDINGS[endedBy] ?? `${who(endedBy)} ${status} this appointment.`;
}

/** What the status means for the viewer, where the badge alone does not say it. */
export function statusNote(appointment, { role, timeZone }) {
  const { status, endedBy, respondBy, payBy } = appointment;
  if (endedBy) {
    const note = endingNote(appointment, role);
    return role === 'client' && isWithheld(appointment)
      ? `${note} Your summary was never sent to the lawyer.`
      : note;
  }
  if (appointment.actions.includes('complete'))
    return 'This consultation has ended. Say whether it took place.';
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
  if (status !== 'cancelled') return 'Paid';
  return `Paid, and not refunded: cancelled ${appointment.askedLate ? 'after a late request to move' : 'under 24 hours ahead'}`;
}

const whyNoRefund = ({ askedLate }) =>
  askedLate ? 'You asked to move it with under 24 hours to go' : 'It starts in under 24 hours';

/** What cancelling a paid appointment would mean, while the client still can. */
export function refundNote(appointment, { role, timeZone }) {
  const { status, priceCents, actions, isRefundable, refundBy } = appointment;
  const applies = role === 'client' && status === 'confirmed' && actions.includes('cancel');
  if (!applies || priceCents === 0) return null;
  if (isExcusedByProposal(appointment))
    return "While the lawyer's proposal is open, you can cancel for a full refund.";
  return isRefundable
    ? `Cancel by ${formatDateTime(refundBy, timeZone)} for a full refund.`
    : `${whyNoRefund(appointment)}, so it is non-refundable if you cancel.`;
}

export function cancellationWarning(appointment, role) {
  const price = formatPrice(appointment);
  if (appointment.priceCents === 0)
    return 'This consultation is free, so there is nothing to refund.';
  if (role === 'lawyer') return `The client will be refunded the full ${price}.`;
  if (appointment.status === 'requested')
    return `The hold of ${price} will be released. You will not be charged.`;
  if (appointment.isRefundable) return `You will be refunded the full ${price}.`;
  return `${whyNoRefund(appointment)}, so the ${price} you paid will not be refunded.`;
}

export const DISPUTE_NOTES = {
  open: 'The client reported that the lawyer did not attend. A moderator will decide on a refund.',
  refunded: 'This appointment was refunded after the client reported a missed consultation.',
  dismissed: 'A moderator reviewed the report of a missed consultation, and gave no refund.',
};
