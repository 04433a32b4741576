import parseAddresses from 'nodemailer/lib/addressparser';
import { findEvent } from '../../queries/appointments/calendars.js';
import { calendarEvent, calendarFile } from './calendarFile.js';

/** Whether the appointment has been moved or cancelled since this notice about it. */
export async function isSuperseded({ db }, { userId, subjectId, details }) {
  const { calendarSequence } = await findEvent(db, userId, subjectId);
  return calendarSequence > details.calendarSequence;
}

/** The invite that a notice's mail carries. A request that was never confirmed has none. */
export async function inviteFor(context, { userId, subjectId, email }) {
  const appointment = await findEvent(context.db, userId, subjectId);
  if (appointment.calendarSequence === 0) return null;

  const method = appointment.status === 'cancelled' ? 'CANCEL' : 'REQUEST';
  const [sender] = parseAddresses(context.settings.MAIL_FROM);
  const event = {
    ...calendarEvent(context, appointment),
    // The service invites each party alone, so neither learns the other's address.
    organizer: { name: 'Counselhall', email: sender.address },
    attendees: [{ email, status: 'ACCEPTED', rsvp: false }],
  };
  return {
    method,
    filename: 'invite.ics',
    content: await calendarFile({ method, events: [event] }),
  };
}
