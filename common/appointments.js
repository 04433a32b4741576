import { clientAttended } from './calls.js';
import { after, before, DAY, HOUR, MINUTE, toMillis } from './time.js';

export const APPOINTMENT_MODES = ['video', 'phone', 'in_person'];

/** The states in which an appointment occupies its time. */
export const LIVE_STATUSES = ['requested', 'confirmed'];

export const CHECKOUT_WINDOW = 15 * MINUTE;
export const DISPUTE_WINDOW = 3 * DAY;
export const ANSWER_WINDOW = 24 * HOUR;
const LAST_ANSWER_BEFORE_START = HOUR;
const REFUND_NOTICE = 24 * HOUR;

export const answerDeadline = (requestedAt, startAt) =>
  new Date(Math.min(after(requestedAt, ANSWER_WINDOW), before(startAt, LAST_ANSWER_BEFORE_START)));

/** The last instant at which a client can cancel a confirmed appointment and be refunded. */
export const refundDeadline = ({ startAt, refundBy }) =>
  refundBy ? new Date(refundBy) : before(startAt, REFUND_NOTICE);

/** The client could accept the lawyer's proposal and then cancel, so need not take both steps. */
export const isExcusedByProposal = ({ proposal }) =>
  proposal?.by === 'lawyer' && proposal.isRefundable;

export const cancellationReturnsMoney = (appointment, role, now) =>
  role !== 'client' ||
  appointment.status === 'requested' ||
  toMillis(now) <= refundDeadline(appointment) ||
  isExcusedByProposal(appointment);

/** Whether it ended for a reason on the lawyer's side. */
export const needsAnotherLawyer = ({ endedBy }) =>
  Boolean(endedBy) && endedBy !== 'client' && endedBy !== 'payment';

/** Whether the lawyer may not have the summary. Only clearing a live request changes that. */
export const isWithheld = ({ conflictCheck }) => conflictCheck === 'pending';

const hasEnded = ({ endAt }, now) => now >= toMillis(endAt);
const isAnswerable = ({ respondBy }, now) => now < toMillis(respondBy);
const isUnearned = ({ endAt }, now) => now < after(endAt, DISPUTE_WINDOW);

/** A capture or a refund counts from when it is decided, however long the service takes. */
const isCharged = ({ paymentStatus, moneyReturns }) => !moneyReturns && paymentStatus !== 'failed';

const ENDED = [hasEnded, 'This can be done once the appointment has ended.'];

const ANSWERABLE = [isAnswerable, 'The time to answer this request has passed.'];
const WITHHELD = [isWithheld, 'This request is not waiting for a conflict check.'];
const PROPOSED = [({ proposal }) => proposal, 'That proposal is no longer open.'];

const moveAction = (conditionsFor) => ({
  from: LIVE_STATUSES,
  client: conditionsFor('client'),
  lawyer: conditionsFor('lawyer'),
});

const ANSWER_TO_MOVE = moveAction((role) => [
  PROPOSED,
  [({ proposal }) => proposal.by !== role, 'Only the other party can answer your proposal.'],
]);

/** The state table: who may do what, from which states, and on which further conditions. */
const ACTIONS = {
  accept: {
    from: ['requested'],
    lawyer: [ANSWERABLE, [(request) => !isWithheld(request), 'Clear the conflict check first.']],
  },
  decline: { from: ['requested'], lawyer: [] },
  clear: { from: ['requested'], lawyer: [WITHHELD, ANSWERABLE] },
  'decline-conflict': { from: ['requested'], lawyer: [WITHHELD] },
  'propose-move': moveAction((role) => [
    [({ payBy }) => !payBy, 'Finish paying first.'],
    [({ startAt }, now) => now < toMillis(startAt), 'This appointment has already started.'],
    [
      (appointment, now) => appointment.status === 'confirmed' || isAnswerable(appointment, now),
      ANSWERABLE[1],
    ],
    [
      ({ proposal }) => proposal?.by !== role,
      'You have already proposed a time. Withdraw it first.',
    ],
  ]),
  'accept-move': ANSWER_TO_MOVE,
  'decline-move': ANSWER_TO_MOVE,
  'withdraw-move': moveAction((role) => [
    PROPOSED,
    [({ proposal }) => proposal.by === role, 'Only whoever made a proposal can withdraw it.'],
  ]),
  cancel: {
    from: LIVE_STATUSES,
    client: [[(appointment, now) => !hasEnded(appointment, now), 'This appointment has ended.']],
    lawyer: [
      [({ status }) => status === 'confirmed', 'Decline this request instead.'],
      [isUnearned, 'This appointment ended too long ago to cancel.'],
    ],
  },
  complete: { from: ['confirmed'], lawyer: [ENDED] },
  'no-show': {
    from: ['confirmed'],
    lawyer: [
      ENDED,
      [
        (appointment) => !clientAttended(appointment),
        'The client joined the call, so this is not a no-show.',
      ],
    ],
  },
  review: {
    from: ['completed'],
    client: [[({ review }) => !review, 'You have already reviewed this appointment.']],
  },
  dispute: {
    from: ['confirmed', 'completed', 'no_show'],
    client: [
      ENDED,
      [isUnearned, 'A missed appointment can be reported for 3 days after it ends.'],
      [({ priceCents }) => priceCents > 0, 'A free consultation has nothing to refund.'],
      [({ dispute }) => !dispute, 'You have already reported this appointment.'],
      [isCharged, 'There is no payment to refund.'],
    ],
  },
};

const STATUS_PHRASES = {
  requested: 'has not been accepted yet',
  confirmed: 'is confirmed',
  declined: 'was declined',
  cancelled: 'was cancelled',
  completed: 'is completed',
  no_show: 'was marked as a no-show',
};

/** Why `role` cannot take `action` now, as a message to show, or null when they can. */
export function actionRefusal(appointment, action, role, now) {
  const { from, [role]: conditions } = ACTIONS[action];
  if (!conditions) return 'Only the other party can do this.';
  if (!from.includes(appointment.status)) {
    return `That can't be done now: this appointment ${STATUS_PHRASES[appointment.status]}.`;
  }
  return conditions.find(([holds]) => !holds(appointment, toMillis(now)))?.[1] ?? null;
}

export const availableActions = (appointment, role, now) =>
  Object.keys(ACTIONS).filter((action) => !actionRefusal(appointment, action, role, now));
