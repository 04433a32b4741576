import { CHECKOUT_WINDOW, LIVE_STATUSES } from '../../../common/appointments.js';
import { before } from '../../../common/time.js';
import { lockAppointment } from '../../queries/appointments/appointments.js';
import { findCase, findOpenCases } from '../../queries/payments/paymentCases.js';
import { closeDispute, lockPayment, updateOpenCall } from '../../queries/payments/payments.js';
import { conflict, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { tellParties } from '../appointments/partyNotices.js';
import { changeStatus } from '../appointments/statusService.js';
import { recordModeration } from '../operations/auditService.js';
import { aimPayment, settlePayment } from './paymentService.js';

// A case is a payment that needs a person: it is disputed, or a call has long had no outcome.

const stuckSince = ({ clock }) => before(clock.now(), 2 * CHECKOUT_WINDOW);

function caseView({ callKind, callSince, callTries, ...payment }) {
  const isDisputed = payment.dispute === 'open';
  const allowed = {
    dismiss: isDisputed,
    retry: callKind,
    refund: payment.goal !== 'return' && (isDisputed || callKind),
  };
  return {
    ...payment,
    openCall: callKind && { kind: callKind, since: callSince, tries: callTries },
    actions: Object.keys(allowed).filter((action) => allowed[action]),
  };
}

export async function listCases(context, { page }) {
  const rows = await findOpenCases(context.db, stuckSince(context), readCursor(page));
  return toPage(rows, ({ createdAt, id }) => [createdAt, id], caseView);
}

export async function getCase(context, id) {
  const row = await findCase(context.db, id, stuckSince(context));
  if (!row) throw notFound('This payment does not need a moderator.');
  return caseView(row);
}

/** A logged decision, which `change(tx, id, appointment)` carries out under the locks. */
const decision =
  (name, action, change) =>
  async (context, moderator, id, { reason }) => {
    await inTransaction(context, async (tx) => {
      const appointment = await lockAppointment(tx.db, id);
      await lockPayment(tx.db, id);
      if (!(await getCase(tx, id)).actions.includes(name))
        throw conflict('This payment has already been dealt with.', { code: 'wrong_state' });
      await change(tx, id, appointment);
      await recordModeration(tx, moderator, { action, targetId: id, reason });
    });
    return getCase(context, id);
  };

export const retryCase = decision('retry', 'payment.retried', async (tx, id) => {
  const { openCall } = await getCase(tx, id);
  await updateOpenCall(tx.db, id, openCall.kind, { nextTryAt: tx.clock.now() });
  tx.afterCommit((context) => settlePayment(context, id));
});

export const refundCase = decision('refund', 'payment.refunded', async (tx, id, appointment) => {
  if (LIVE_STATUSES.includes(appointment.status) && appointment.endAt > tx.clock.now())
    await changeStatus(tx, appointment, 'cancelled', 'moderator');
  await aimPayment(tx, id, 'return');
  if (appointment.presentedAt) await tellParties(tx, appointment, 'payment.refunded');
});

export const dismissCase = decision(
  'dismiss',
  'payment.dispute_dismissed',
  async (tx, id, appointment) => {
    await closeDispute(tx.db, id, 'dismissed', tx.clock.now());
    await tellParties(tx, appointment, 'payment.dispute_dismissed');
  },
);
