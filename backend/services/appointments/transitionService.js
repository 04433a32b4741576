import { cancellationReturnsMoney } from '../../../common/appointments.js';
import { openProposal } from '../../../common/moves.js';
import {
  lockAppointment,
  lockFutureAppointments,
} from '../../queries/appointments/appointments.js';
import { updatePayment } from '../../queries/payments/payments.js';
import { conflict, paymentRefused } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { aimPayment, CALLS_AT_ONCE } from '../payments/paymentService.js';
import { lockForAction, readAppointment } from './appointmentService.js';
import { tellParties } from './partyNotices.js';
import { changeStatus } from './statusService.js';

/** Takes one action of the state table, and gives the appointment once its payment was tried. */
export async function act(context, user, id, action, change) {
  await inTransaction(context, async (tx) => change(tx, await lockForAction(tx, user, id, action)));
  return readAppointment(context, user, id);
}

export async function acceptRequest(context, lawyer, id) {
  const accepted = await act(context, lawyer, id, 'accept', async (tx, appointment) => {
    await changeStatus(tx, appointment, 'confirmed');
    await aimPayment(tx, id, 'capture');
  });
  if (accepted.paymentStatus !== 'failed') return accepted;
  throw paymentRefused("The client's payment was refused, so the request has been cancelled.");
}

const decline = (action, endedBy) => (context, lawyer, id) =>
  act(context, lawyer, id, action, async (tx, appointment) => {
    await changeStatus(tx, appointment, 'declined', endedBy);
    await aimPayment(tx, id, 'return');
  });

export const declineRequest = decline('decline', 'lawyer');
export const declineForConflict = decline('decline-conflict', 'conflict');

async function cancel(tx, appointment, { role, endedBy = role, onlyIfRefunded, isLeftToSweep }) {
  const returnsMoney = cancellationReturnsMoney(appointment, role, tx.clock.now());
  if (onlyIfRefunded && !returnsMoney) {
    throw conflict(
      'This appointment is confirmed and past its refund deadline, so it can no longer be refunded. It has not been cancelled.',
      { code: 'no_longer_refundable' },
    );
  }
  await changeStatus(tx, appointment, 'cancelled', endedBy);
  if (returnsMoney) await aimPayment(tx, appointment.id, 'return', { isLeftToSweep });
}

/** `onlyIfRefunded` holds the server to what the cancel dialog promised. */
export const cancelAppointment = (context, user, id, { onlyIfRefunded }) =>
  act(context, user, id, 'cancel', (tx, appointment) =>
    cancel(tx, appointment, { role: user.role, onlyIfRefunded }),
  );

/** Cancels all that lies ahead for `user`, under the refund rule for their role. */
export async function cancelFutureAppointments(tx, user, endedBy) {
  const now = tx.clock.now();
  const rows = await lockFutureAppointments(tx.db, user.id, now);
  for (const [index, row] of rows.entries()) {
    const appointment = { ...row, proposal: openProposal(row, now) };
    // A full calendar's refunds, sent at once, would flood the payment service and the pool.
    const isLeftToSweep = index >= CALLS_AT_ONCE;
    await cancel(tx, appointment, { role: user.role, endedBy, isLeftToSweep });
  }
}

export const markCompleted = (context, lawyer, id) =>
  act(context, lawyer, id, 'complete', (tx, appointment) =>
    changeStatus(tx, appointment, 'completed'),
  );

export const markNoShow = (context, lawyer, id) =>
  act(context, lawyer, id, 'no-show', (tx, appointment) =>
    changeStatus(tx, appointment, 'no_show'),
  );

/** "The lawyer didn't attend": the money is not earned until a moderator has decided. */
export const disputeAttendance = (context, client, id) =>
  act(context, client, id, 'dispute', async (tx) => {
    await updatePayment(tx.db, id, { dispute: 'open', disputedAt: tx.clock.now() });
    await tellParties(tx, await lockAppointment(tx.db, id), 'appointment.disputed', 'client');
  });
