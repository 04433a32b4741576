import { BOOKING_NOTICE, isClearOf, openSlots, slotsOfLength } from '../../../common/slots.js';
import { toMillis } from '../../../common/time.js';
import { findClientBookings } from '../../queries/appointments/appointments.js';
import { findSchedule } from '../../queries/lawyers/availability.js';
import { conflict } from '../../utils/errors.js';

// `booking` below is `{lawyerId, clientId}` for a new one, or the appointment that is to move.

const NOT_OFFERED = 'That time is no longer offered. Choose another.';

const timeRefused = (code, message) => conflict(message, { code, field: 'startAt' });

const besides = (booking, booked) => booked.filter(({ id }) => id !== booking.id);

/** An appointment that moves keeps its length, and may overlap its own old time. */
const slotsFor = (booking, schedule, booked, now) =>
  booking.id
    ? slotsOfLength(schedule, besides(booking, booked), now, booking.endAt - booking.startAt)
    : openSlots(schedule, booked, now);

const suitsClient = async ({ db, clock }, booking) =>
  isClearOf(besides(booking, await findClientBookings(db, booking.clientId, clock.now())));

/** The slots that `role` can choose. Gaps must not show a lawyer the client's other appointments. */
export async function findOpenSlots(context, booking, role) {
  const now = context.clock.now();
  const schedule = await findSchedule(context.db, booking.lawyerId, now);
  const slots = slotsFor(booking, schedule, schedule.booked, now);
  return role === 'client' ? slots.filter(await suitsClient(context, booking)) : slots;
}

/** The slot that starts at `startAt`, if the lawyer offers it at this moment. */
export async function requireOpenSlot({ db, clock }, booking, startAt) {
  const now = clock.now();
  const start = toMillis(startAt);
  const schedule = await findSchedule(db, booking.lawyerId, now);
  const slotAmong = (booked) =>
    slotsFor(booking, schedule, booked, now).find((slot) => slot.start === start);

  const slot = slotAmong(schedule.booked);
  if (slot) return slot;
  if (slotAmong([])) throw timeRefused('slot_taken', 'Slot just taken');
  throw timeRefused(
    'slot_not_offered',
    start - now < BOOKING_NOTICE
      ? 'A booking must start at least 2 hours from now. Choose a later time.'
      : NOT_OFFERED,
  );
}

/** Having seen another lawyer is private, so only the client is told the cause. */
export async function assertClientIsFree(context, booking, slot, role) {
  const isFree = await suitsClient(context, booking);
  if (isFree(slot)) return;
  throw role === 'client'
    ? timeRefused('client_busy', 'You already have an appointment at that time.')
    : timeRefused('slot_not_offered', NOT_OFFERED);
}
