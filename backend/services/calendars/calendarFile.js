import ical, { foldLines } from 'ical-generator';
import { mapInTurns } from '../../utils/turns.js';

const END = 'END:VCALENDAR';

const MODE_NAMES = { video: 'Video', phone: 'Phone', in_person: 'In-person' };

/** An appointment as an event. Its id is the UID, so every copy of it is the same event. */
export function calendarEvent({ clock, settings }, appointment) {
  const { id, mode, otherName, officeAddress, status } = appointment;
  const url = `${settings.PUBLIC_URL}/appointments/${id}`;
  return {
    id,
    sequence: appointment.calendarSequence,
    stamp: clock.now(),
    start: appointment.startAt,
    end: appointment.endAt,
    // A calendar's alerts put the title on the lock screen, so the name goes below it.
    summary: 'Counselhall consultation',
    description: `${MODE_NAMES[mode]} consultation with ${otherName}\n${url}`,
    location: mode === 'in_person' ? officeAddress : `${MODE_NAMES[mode]} call`,
    url,
    status: status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    class: 'PRIVATE',
  };
}

/** The library folds lines slowly, so events are written one by one between other requests. */
export async function calendarFile({ events, ...fields }) {
  const calendar = ical({ prodId: { company: 'Counselhall', product: 'Appointments' }, ...fields });
  const head = String(calendar).replace(END, '');
  const entries = await mapInTurns(events, (event) =>
    foldLines(String(calendar.createEvent(event))),
  );
  return `${head}${entries.join('')}${END}\r\n`;
}
