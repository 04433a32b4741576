import { DAY, HOUR, MINUTE } from '../../../common/time.js';

// The rules of docs/booking.md, written again without any of the product's code. Each takes a
// booking's state and an event, and gives what changes, or something falsy if it cannot happen.

export const isLive = ({ status }) => status === 'requested' || status === 'confirmed';
export const endOf = ({ start, minutes }) => start + minutes * MINUTE;

const answerBy = (start, now) => Math.min(now + DAY, start - HOUR);
const isWaiting = ({ status, isShown }) => status === 'requested' && isShown;
const isUnpaid = ({ status, isShown }) => status === 'requested' && !isShown;
const canBeUndone = (state, now) => now < endOf(state) + 3 * DAY;

export const newRequest = ({ feeCents, minutes }, start, isWithheld, now) => ({
  status: 'requested',
  cents: Math.floor((feeCents * minutes + 30) / 60),
  start,
  minutes,
  payBy: now + 15 * MINUTE,
  answerBy: answerBy(start, now),
  refundBy: start - DAY,
  isWithheld,
  isShown: false,
  wasAccepted: false,
  wasOverruled: false,
  askedLate: false,
  isReturned: false,
  endedBy: null,
  proposal: null,
  dispute: null,
});

export const proposalOf = (state, now) =>
  isLive(state) && now < state.proposal?.lapsesAt ? state.proposal : null;

function refundByAfterMove({ askedLate, refundBy, proposal: { by, start } }) {
  if (askedLate) return refundBy;
  return by === 'client' ? start - DAY : Math.min(start, Math.max(refundBy, start - DAY));
}

const clientGetsRefund = (state, now) =>
  !state.wasAccepted ||
  now <= state.refundBy ||
  (proposalOf(state, now)?.by === 'lawyer' && now <= refundByAfterMove(state));

const returned = ({ dispute }) => ({
  isReturned: true,
  dispute: dispute === 'open' ? 'refunded' : dispute,
});

const declined = (endedBy) => ({ status: 'declined', endedBy, isReturned: true });

const cancelled = (state, { by, now }) => ({
  status: 'cancelled',
  endedBy: by,
  ...((by !== 'client' || clientGetsRefund(state, now)) && returned(state)),
});

const marked =
  (status) =>
  (state, { now }) =>
    state.status === 'confirmed' && now >= endOf(state) && { status };

const isAnswer = (state, { by, start, now }) =>
  proposalOf(state, now)?.start === start && state.proposal.by !== by;

const overruled = (state, { now }) => ({
  ...returned(state),
  wasOverruled: true,
  ...(isLive(state) && now < endOf(state) && { status: 'cancelled', endedBy: 'moderator' }),
});

export const ACTIONS = {
  accept: (state, { now }) =>
    isWaiting(state) &&
    !state.isWithheld &&
    now < state.answerBy && { status: 'confirmed', wasAccepted: true },
  decline: (state) => isWaiting(state) && declined('lawyer'),
  clear: (state, { now }) =>
    isWaiting(state) && state.isWithheld && now < state.answerBy && { isWithheld: false },
  'decline-conflict': (state) => isWaiting(state) && state.isWithheld && declined('conflict'),
  cancel: (state, event) =>
    (event.by === 'client'
      ? isLive(state) && event.now < endOf(state)
      : state.status === 'confirmed' && canBeUndone(state, event.now)) && cancelled(state, event),
  complete: marked('completed'),
  'no-show': marked('no_show'),

  'propose-move'(state, { by, start, now }) {
    const closesAt = state.wasAccepted ? state.start : state.answerBy;
    const open = proposalOf(state, now);
    if (!isLive(state) || !state.isShown || now >= closesAt || open?.by === by) return null;
    return {
      proposal: { by, start, lapsesAt: Math.min(now + DAY, start - 2 * HOUR, closesAt) },
      askedLate: state.askedLate || (by === 'client' && !open && !clientGetsRefund(state, now)),
    };
  },
  'accept-move': (state, event) =>
    isAnswer(state, event) && {
      proposal: null,
      start: event.start,
      refundBy: refundByAfterMove(state),
      answerBy: answerBy(event.start, event.now),
    },
  'decline-move': (state, event) => isAnswer(state, event) && { proposal: null },
  'withdraw-move': (state, { by, start, now }) =>
    proposalOf(state, now)?.start === start && state.proposal.by === by && { proposal: null },

  dispute: (state, { now }) =>
    ['confirmed', 'completed', 'no_show'].includes(state.status) &&
    now >= endOf(state) &&
    canBeUndone(state, now) &&
    state.cents > 0 &&
    !state.isReturned &&
    !state.hasBounced &&
    !state.dispute && { dispute: 'open' },
  dismiss: ({ dispute }) => dispute === 'open' && { dispute: 'dismissed' },
  refund: (state, event) => state.dispute === 'open' && overruled(state, event),
};

/** A moderator may also refund a payment whose call is stuck, and the model cannot know which are. */
export const refundIfStuck = (state, event) => !state.isReturned && overruled(state, event);

/** A suspension or a deletion. */
export const cancelIfAhead = (state, event) =>
  isLive(state) && event.now < state.start ? cancelled(state, event) : {};

/** What the servers do by themselves, at a moment of their own choosing. */
export const UNPROMPTED = [
  (state, { card }) =>
    isUnpaid(state) && ['succeed', 'refuseCapture'].includes(card) && { isShown: true },
  (state, { card }) => card === 'refuseHold' && state.status !== 'removed' && { status: 'removed' },
  (state, { now }) => isUnpaid(state) && now >= state.payBy && { status: 'removed' },
  (state, { now }) => isWaiting(state) && now >= state.answerBy && declined('deadline'),
  (state, { card }) =>
    card === 'refuseCapture' &&
    state.wasAccepted && {
      hasBounced: true,
      ...(state.status === 'confirmed' && { status: 'cancelled', endedBy: 'payment' }),
    },
];

/** Where a booking's money must end up. */
export function fateOf({ wasAccepted, isReturned }, card) {
  if (!wasAccepted || card === 'refuseCapture') return 'uncharged';
  return isReturned ? 'refunded' : 'captured';
}

export const isEarned = (state, { card, now }) =>
  fateOf(state, card) === 'captured' && state.dispute !== 'open' && !canBeUndone(state, now);

/** Whether nobody can do anything more about it. */
export const isOver = (state, now) =>
  state.dispute !== 'open' &&
  state.status !== 'requested' &&
  (['removed', 'declined', 'cancelled'].includes(state.status) || !canBeUndone(state, now));
