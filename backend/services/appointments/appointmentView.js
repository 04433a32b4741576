import {
  availableActions,
  cancellationReturnsMoney,
  CHECKOUT_WINDOW,
  isWithheld,
  refundDeadline,
} from '../../../common/appointments.js';
import { roomOf } from '../../../common/calls.js';
import { openProposal } from '../../../common/moves.js';
import { after } from '../../../common/time.js';
import { photoUrl } from '../accounts/photoService.js';
import { nextCall } from '../payments/paymentSteps.js';

/** The ledger tells more states apart than the API's `paymentStatus` does. */
const PAYMENT_STATUS = { released: 'refunded', capture_refused: 'failed' };

const callView = ({ clientJoinedAt, lawyerJoinedAt, ...row }, now) => ({
  ...roomOf(row, now),
  clientJoinedAt,
  lawyerJoinedAt,
});

/** The only place that opens a summary. Whatever shows or exports an appointment must use it. */
export function appointmentView({ cipher, clock }, viewer, row) {
  const isClient = viewer.id === row.clientId;
  const awaitsPayment = row.status === 'requested' && !row.presentedAt;
  const appointment = {
    id: row.id,
    clientId: row.clientId,
    clientName: row.clientName,
    clientPhotoUrl: photoUrl(row.clientPhotoId),
    lawyerId: row.lawyerId,
    lawyerName: row.lawyerName,
    lawyerPhotoUrl: photoUrl(row.lawyerPhotoId),
    startAt: row.startAt,
    endAt: row.endAt,
    mode: row.mode,
    summary: isClient || !isWithheld(row) ? cipher.open(row.summary) : null,
    conflictCheck: row.conflictCheck,
    otherParties: cipher.openJson(row.otherParties),
    phone: cipher.open(row.phone),
    officeAddress: row.mode === 'in_person' ? row.officeAddress : null,
    call: row.mode === 'video' ? callView(row, clock.now()) : null,
    status: row.status,
    endedBy: row.endedBy,
    respondBy: row.respondBy,
    proposal: openProposal(row, clock.now()),
    refundBy: refundDeadline(row),
    askedLate: row.askedLate,
    priceCents: row.priceCents,
    currency: row.currency,
    paymentId: row.paymentId,
    paymentStatus: PAYMENT_STATUS[row.paymentState] ?? row.paymentState,
    holdReleased: row.paymentState === 'released',
    moneyReturns: row.paymentGoal === 'return',
    isSettling: nextCall({ state: row.paymentState, goal: row.paymentGoal }) !== null,
    checkoutUrl: awaitsPayment ? row.checkoutUrl : null,
    payBy: awaitsPayment ? after(row.createdAt, CHECKOUT_WINDOW) : null,
    dispute: row.dispute,
    // Shown here, an unnamed review would tell the lawyer who wrote it.
    review: isClient ? row.review : null,
    createdAt: row.createdAt,
  };
  // Worked out here, because a device's clock can be wrong.
  return {
    ...appointment,
    actions: availableActions(appointment, viewer.role, clock.now()),
    isRefundable: cancellationReturnsMoney(appointment, viewer.role, clock.now()),
  };
}
