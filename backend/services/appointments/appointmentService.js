import { actionRefusal } from '../../../common/appointments.js';
import {
  findAppointment,
  findAppointments,
  lockAppointment,
} from '../../queries/appointments/appointments.js';
import { conflict, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { settlePayment } from '../payments/paymentService.js';
import { appointmentView } from './appointmentView.js';

/** The appointment as `user` sees it, or a 404 when it is absent or someone else's. */
export async function readAppointment(context, user, id) {
  const row = await findAppointment(context.db, user, id);
  if (!row) throw notFound('This appointment was not found.');
  return appointmentView(context, user, row);
}

/** As `readAppointment`, but a client back from the checkout need not wait for the next sweep. */
export async function getAppointment(context, user, id) {
  const appointment = await readAppointment(context, user, id);
  if (!appointment.checkoutUrl) return appointment;
  await settlePayment(context, id);
  return readAppointment(context, user, id);
}

export async function listAppointments(context, user, { when, page }) {
  const rows = await findAppointments(context.db, user, {
    when,
    now: context.clock.now(),
    cursor: readCursor(page),
  });
  return toPage(
    rows,
    ({ startAt, id }) => [startAt, id],
    (row) => appointmentView(context, user, row),
  );
}

/** Locks the appointment and gives it, if the state table lets `user` take `action` now. */
export async function lockForAction(tx, user, id, action) {
  await lockAppointment(tx.db, id);
  const appointment = await readAppointment(tx, user, id);
  const refusal = actionRefusal(appointment, action, user.role, tx.clock.now());
  if (refusal) throw conflict(refusal, { code: 'wrong_state' });
  return appointment;
}
