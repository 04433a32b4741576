import { updateAppointment } from '../../queries/appointments.js';
import { openConversationForBooking } from '../messages/conversationService.js';
import { tellParties } from './partyNotices.js';
import { planReminder } from './reminderService.js';

// Every change that the parties can see goes through these two, whoever or whatever causes it.

/** The payment is held, so the lawyer may now see the request. */
export async function presentRequest(tx, { id }) {
  const appointment = await updateAppointment(tx.db, id, { presentedAt: tx.clock.now() });
  await openConversationForBooking(tx, appointment);
  await tellParties(tx, appointment, 'appointment.requested', 'client');
}

/** `endedBy` explains a decline or cancellation: client, lawyer, deadline, suspension or payment. */
export async function changeStatus(tx, { id }, status, endedBy = null) {
  const appointment = await updateAppointment(tx.db, id, { status, endedBy });
  if (!appointment.presentedAt) return;
  // Only the lawyer makes a change that is not an ending.
  await tellParties(tx, appointment, `appointment.${status}`, endedBy ?? 'lawyer');
  if (status === 'confirmed') await planReminder(tx, appointment);
}
