import { before, DAY, HOUR, MINUTE } from '../../../common/time.js';
import { lockAppointmentToRemind, setReminder } from '../../queries/appointments/reminders.js';
import { sweepRows } from '../../utils/sweep.js';
import { tellParties } from './partyNotices.js';

// Nobody needs reminding of what they were told a moment ago.
const QUIET_TIME = 15 * MINUTE;

export function planReminder({ db, clock }, { id, startAt }) {
  const remindAt = [DAY, HOUR]
    .map((lead) => before(startAt, lead))
    .find((time) => time - clock.now() >= QUIET_TIME);
  return setReminder(db, id, remindAt ?? null);
}

const lockNext = ({ db, clock }, skippedIds) =>
  lockAppointmentToRemind(db, clock.now(), skippedIds);

async function remind(tx, appointment) {
  const timeLeft = appointment.startAt - tx.clock.now();
  if (timeLeft > 0 && !appointment.hasMoved) {
    await tellParties(tx, appointment, timeLeft > HOUR ? 'reminder.day' : 'reminder.hour');
  }
  await planReminder(tx, appointment);
}

export const sendReminders = (context) => sweepRows(context, lockNext, remind);
