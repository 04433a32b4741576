import { setTimeout as sleep } from 'node:timers/promises';
import { CHECKOUT_WINDOW } from '../../../common/appointments.js';
import { after, MINUTE, SECOND } from '../../../common/time.js';
import { PAYMENT_TIMEOUT } from '../../adapters/payments.js';
import { deleteAppointment, lockAppointment } from '../../queries/appointments/appointments.js';
import * as ledger from '../../queries/payments/payments.js';
import { inTransaction } from '../../utils/transaction.js';
import { changeStatus, presentRequest } from '../appointments/statusService.js';
import { nextCall, stateAfter, SUCCESS_OF } from './paymentSteps.js';

const CALL_LEASE = PAYMENT_TIMEOUT + 5 * SECOND;
const CHECKOUT_POLL = 2 * SECOND;
const LONGEST_BACKOFF = 10 * MINUTE;
const OUTCOME_POLL = SECOND / 10;

export const CALLS_AT_ONCE = 10;

const backoff = (tries) => Math.min(2 ** tries * SECOND, LONGEST_BACKOFF);

/** What a payment's new state means for its appointment, which may have been removed. */
async function followPayment(tx, { appointmentId, state }) {
  const appointment = await lockAppointment(tx.db, appointmentId);
  if (!appointment) return;
  if (state === 'held' && appointment.status === 'requested') {
    // One that was paid too late is about to be removed, so the lawyer is not troubled with it.
    if (tx.clock.now() < after(appointment.createdAt, CHECKOUT_WINDOW))
      await presentRequest(tx, appointment);
  } else if (state === 'failed' && !appointment.presentedAt) {
    await deleteAppointment(tx.db, appointmentId);
  } else if (state === 'capture_refused' && appointment.status === 'confirmed') {
    await changeStatus(tx, appointment, 'cancelled', 'payment');
  }
}

/** Writes the payment's next call to the ledger. A free one just takes the state it would reach. */
async function planNextCall(tx, payment, { isLeftToSweep = false } = {}) {
  const { appointmentId } = payment;
  const kind = nextCall(payment);
  if (!kind) return;
  if (payment.amountCents === 0) {
    await followPayment(
      tx,
      await ledger.updatePayment(tx.db, appointmentId, { state: SUCCESS_OF[kind] }),
    );
    return;
  }

  const now = tx.clock.now();
  // Releasing an unfinished checkout ends the polling of its hold.
  if (kind === 'release')
    await ledger.updateOpenCall(tx.db, appointmentId, 'hold', { closedAt: now });
  // The first try is this request's own; the sweep steps in only if the process dies first.
  await ledger.insertCall(tx.db, {
    appointmentId,
    kind,
    nextTryAt: isLeftToSweep ? now : after(now, CALL_LEASE),
    createdAt: now,
  });
  if (!isLeftToSweep) tx.afterCommit((context) => settlePayment(context, appointmentId));
}

export async function openPayment(tx, appointment, { amountCents, payeeAccountId }) {
  const payment = await ledger.insertPayment(tx.db, {
    appointmentId: appointment.id,
    payerId: appointment.clientId,
    lawyerId: appointment.lawyerId,
    payeeAccountId,
    amountCents,
    currency: tx.settings.CURRENCY,
    goal: 'hold',
    state: 'pending',
    createdAt: appointment.createdAt,
  });
  await planNextCall(tx, payment);
}

/**
 * Sets where the money should end up: `capture` or `return`. The appointment must be locked. With
 * `{isLeftToSweep: true}` the caller does not wait for the payment service.
 */
export async function aimPayment(tx, appointmentId, goal, options) {
  if (goal === 'return')
    await ledger.closeDispute(tx.db, appointmentId, 'refunded', tx.clock.now());
  await planNextCall(tx, await ledger.updatePayment(tx.db, appointmentId, { goal }), options);
}

async function recordOutcome(
  tx,
  { appointmentId, kind },
  { status, state, paymentId, checkoutUrl },
) {
  const now = tx.clock.now();
  await lockAppointment(tx.db, appointmentId);
  const previous = await ledger.lockPayment(tx.db, appointmentId);
  const isPending = status === 'pending';
  const wasOpen = await ledger.updateOpenCall(tx.db, appointmentId, kind, {
    outcome: status,
    unansweredTries: 0,
    isUnderWay: false,
    ...(isPending ? { nextTryAt: after(now, CHECKOUT_POLL) } : { closedAt: now }),
  });
  if (!wasOpen) return;

  const payment = await ledger.updatePayment(tx.db, appointmentId, {
    state,
    paymentId,
    checkoutUrl: isPending ? (checkoutUrl ?? previous.checkoutUrl) : null,
    payeeAccountId: isPending ? previous.payeeAccountId : null,
  });
  await followPayment(tx, payment);
  await planNextCall(tx, payment);
}

function requestFor({
  kind,
  paymentId,
  appointmentId,
  payerId,
  payeeAccountId,
  amountCents,
  currency,
}) {
  return kind === 'hold'
    ? { appointmentId, payerId, payeeAccountId, amountCents, currency }
    : { paymentId };
}

/** Sends the payment's open call, if it is due, and records what came of it. */
export async function settlePayment(context, appointmentId) {
  const { db, clock, log, payments } = context;
  const call = await ledger.leaseDueCall(
    db,
    appointmentId,
    clock.now(),
    after(clock.now(), CALL_LEASE),
  );
  if (!call) return;

  let outcome;
  try {
    const reply = await payments.send(call.kind, requestFor(call), call.id);
    outcome = { ...reply, state: stateAfter(call, reply.status) };
  } catch (error) {
    log.failure('A payment call has no outcome yet', error, { appointmentId, kind: call.kind });
    const nextTryAt = after(clock.now(), backoff(call.unansweredTries));
    await ledger.updateOpenCall(db, appointmentId, call.kind, { nextTryAt, isUnderWay: false });
    return;
  }
  await inTransaction(context, (tx) => recordOutcome(tx, call, outcome));
}

/** As `settlePayment`, but also waits for a try that another request has under way. */
export async function awaitPayment(context, appointmentId) {
  const { db, clock, payments } = context;
  const patience = AbortSignal.timeout(payments.timeout);
  await settlePayment(context, appointmentId);
  while (!patience.aborted && (await ledger.findCallUnderWay(db, appointmentId, clock.now())))
    await sleep(OUTCOME_POLL);
}

export async function retryPaymentCalls(context) {
  const dueBy = context.clock.now();
  const skippedIds = [];
  const retry = ({ appointmentId }) =>
    settlePayment(context, appointmentId).catch((error) => {
      context.log.failure('A payment outcome was not recorded', error, { appointmentId });
      skippedIds.push(appointmentId);
    });
  while (!context.background.isAborted()) {
    const due = await ledger.findDueCalls(context.db, dueBy, skippedIds, CALLS_AT_ONCE);
    await Promise.all(due.map(retry));
    if (due.length < CALLS_AT_ONCE) return;
  }
}
