import { updateAppointment } from '../../queries/appointments.js';

// Every change that the parties can see goes through these two, whoever or whatever causes it.

/** The payment is held, so the lawyer may now see the request. */
export const presentRequest = (tx, { id }) =>
  updateAppointment(tx.db, id, { presentedAt: tx.clock.now() });

/** `endedBy` explains a decline or cancellation: client, lawyer, deadline, suspension or payment. */
export const changeStatus = (tx, { id }, status, endedBy = null) =>
  updateAppointment(tx.db, id, { status, endedBy });
