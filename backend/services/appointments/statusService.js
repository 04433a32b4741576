import { isWithheld } from '../../../common/appointments.js';
import { updateAppointment } from '../../queries/appointments/appointments.js';
import { endClosedCalls } from '../calls/closingService.js';
import { openConversationForBooking } from '../messages/conversationService.js';
import { tellParties } from './partyNotices.js';
import { planReminder } from './reminderService.js';

// Every change that the parties can see goes through these two, whoever or whatever causes it.

/** The payment is held, so the lawyer may now see the request. */
export async function presentRequest(tx, { id }) {
  const appointment = await updateAppointment(tx.db, id, { presentedAt: tx.clock.now() });
  if (!isWithheld(appointment)) await openConversationForBooking(tx, appointment);
  await tellParties(tx, appointment, 'appointment.requested', 'client');
}

/** `endedBy` is client, lawyer, moderator, conflict, deadline, suspension or payment. */
export async function changeStatus(tx, { id }, status, endedBy = null) {
  const appointment = await updateAppointment(tx.db, id, { status, endedBy });
  if (!appointment.presentedAt) return;
  // Only the lawyer finds a conflict, or makes a change that is not an ending.
  const actor = !endedBy || endedBy === 'conflict' ? 'lawyer' : endedBy;
  await tellParties(tx, appointment, `appointment.${status}`, actor);
  if (status === 'confirmed') await planReminder(tx, appointment);
  else await endClosedCalls(tx, appointment);
}
