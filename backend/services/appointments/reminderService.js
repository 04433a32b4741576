import { before, DAY, HOUR, MINUTE } from '../../../common/time.js';
import { lockAppointmentToRemind, setReminder } from '../../queries/reminders.js';
import { inTransaction } from '../../utils/transaction.js';
import { tellParties } from './partyNotices.js';

// Nobody needs reminding of what they were told a moment ago.
const QUIET_TIME = 15 * MINUTE;

export function planReminder({ db, clock }, { id, startAt }) {
  const remindAt = [DAY, HOUR]
    .map((lead) => before(startAt, lead))
    .find((time) => time - clock.now() >= QUIET_TIME);
  return setReminder(db, id, remindAt ?? null);
}

async function remindOfOne(tx) {
  const now = tx.clock.now();
  const appointment = await lockAppointmentToRemind(tx.db, now);
  if (!appointment) return false;
  const timeLeft = appointment.startAt - now;
  if (timeLeft > 0 && !appointment.hasMoved) {
    await tellParties(tx, appointment, timeLeft > HOUR ? 'reminder.day' : 'reminder.hour');
  }
  await planReminder(tx, appointment);
  return true;
}

export async function sendReminders(context) {
  while (await inTransaction(context, remindOfOne));
}
