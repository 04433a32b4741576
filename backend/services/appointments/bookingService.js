import { answerDeadline } from '../../../common/appointments.js';
import { BOOKING_NOTICE, openSlots } from '../../../common/slots.js';
import { toMillis } from '../../../common/time.js';
import * as appointments from '../../queries/appointments.js';
import { findSchedule } from '../../queries/availability.js';
import { lockLawyer } from '../../queries/lawyers.js';
import { conflict, paymentRefused } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { priceSlot } from '../lawyers/availabilityService.js';
import { assertListed } from '../lawyers/profileService.js';
import { assertNotBlocked } from '../messages/conversationService.js';
import { openPayment } from '../payments/paymentService.js';
import { appointmentView } from './appointmentView.js';

const timeRefused = (code, message) => conflict(message, { code, fields: { startAt: message } });

/** The slot that starts at `startAt`, if the locked lawyer offers it at this moment. */
async function requireOpenSlot({ db, clock }, lawyer, startAt) {
  const now = clock.now();
  const start = toMillis(startAt);
  const schedule = await findSchedule(db, lawyer.id, now);
  const slotAmong = (booked) =>
    openSlots(schedule, booked, now).find((slot) => slot.start === start);

  const slot = slotAmong(schedule.booked);
  if (slot) return priceSlot(lawyer, slot);
  if (slotAmong([])) throw timeRefused('slot_taken', 'Slot just taken');
  throw timeRefused(
    'slot_not_offered',
    start - now < BOOKING_NOTICE
      ? 'A booking must start at least 2 hours from now. Choose a later time.'
      : 'That time is no longer offered. Choose another.',
  );
}

/** The appointment that an earlier try of this same request made, if there was one. */
async function findEarlierTry({ db }, client, { idempotencyKey, lawyerId, startAt }) {
  const earlier =
    idempotencyKey && (await appointments.findByIdempotencyKey(db, client.id, idempotencyKey));
  if (
    earlier &&
    (earlier.lawyerId !== lawyerId || toMillis(earlier.startAt) !== toMillis(startAt))
  ) {
    throw conflict('That Idempotency-Key was used for a different booking.', {
      code: 'key_reused',
    });
  }
  return earlier;
}

async function createRequest(tx, client, booking) {
  const { db, cipher, clock } = tx;
  const lawyer = assertListed(await lockLawyer(db, booking.lawyerId));
  await assertNotBlocked(tx, client.id, lawyer.id);
  const { startAt, endAt, priceCents } = await requireOpenSlot(tx, lawyer, booking.startAt);
  if (await appointments.findClientOverlap(db, client.id, startAt, endAt)) {
    throw timeRefused('client_busy', 'You already have an appointment at that time.');
  }
  if (booking.priceCents !== undefined && booking.priceCents !== priceCents) {
    throw conflict('The price has just changed. Check it before you pay.', {
      code: 'price_changed',
    });
  }

  const createdAt = clock.now();
  const appointment = await appointments.insertAppointment(db, {
    clientId: client.id,
    lawyerId: lawyer.id,
    startAt,
    endAt,
    mode: booking.mode,
    summary: cipher.seal(booking.summary),
    phone: booking.mode === 'phone' ? cipher.seal(booking.phone) : null,
    status: 'requested',
    respondBy: answerDeadline(createdAt, startAt),
    idempotencyKey: booking.idempotencyKey,
    createdAt,
  });
  await openPayment(tx, appointment, {
    amountCents: priceCents,
    payeeAccountId: lawyer.payoutAccountId,
  });
  return appointment;
}

export async function bookAppointment(context, client, booking) {
  const { id } = await inTransaction(context, async (tx) => {
    await lockAccount(tx, client);
    return (await findEarlierTry(tx, client, booking)) || createRequest(tx, client, booking);
  });

  // The hold was tried after the commit, and a refusal has removed the request.
  const row = await appointments.findAppointment(context.db, client, id);
  if (!row) throw paymentRefused('The payment was refused, and you were not charged. Try again.');
  return appointmentView(context, client, row);
}
