import { answerDeadline } from '../../../common/appointments.js';
import { PARTIES_NEEDED } from '../../../common/schemas/appointments.js';
import { toMillis } from '../../../common/time.js';
import * as appointments from '../../queries/appointments/appointments.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { badField, conflict, paymentRefused } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { priceSlot } from '../lawyers/availabilityService.js';
import { assertListed } from '../lawyers/profileService.js';
import { assertNotBlocked } from '../messages/conversationService.js';
import { awaitPayment, openPayment } from '../payments/paymentService.js';
import { appointmentView } from './appointmentView.js';
import { assertClientIsFree, requireOpenSlot } from './slotService.js';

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
  if (lawyer.checksConflicts && !booking.otherParties)
    throw badField('otherParties', PARTIES_NEEDED);
  const parties = { clientId: client.id, lawyerId: lawyer.id };
  const slot = await requireOpenSlot(tx, parties, booking.startAt);
  await assertClientIsFree(tx, parties, slot, 'client');
  const { startAt, endAt, priceCents } = priceSlot(lawyer, slot);
  if (booking.priceCents !== undefined && booking.priceCents !== priceCents) {
    throw conflict('The price has just changed. Check it before you pay.', {
      code: 'price_changed',
    });
  }

  const createdAt = clock.now();
  const appointment = await appointments.insertAppointment(db, {
    ...parties,
    startAt,
    endAt,
    mode: booking.mode,
    summary: cipher.seal(booking.summary),
    phone: booking.mode === 'phone' ? cipher.seal(booking.phone) : null,
    // A client who gave names was promised the check, even if the lawyer has just switched it off.
    ...(booking.otherParties && {
      conflictCheck: 'pending',
      otherParties: cipher.sealJson(booking.otherParties),
    }),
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

/** The second tap of a double tap waits for the first one's hold, so both get the same answer. */
async function findOnceTried(context, client, id) {
  const row = await appointments.findAppointment(context.db, client, id);
  if (row?.paymentState !== 'pending' || row.checkoutUrl) return row;
  await awaitPayment(context, id);
  return appointments.findAppointment(context.db, client, id);
}

export async function bookAppointment(context, client, booking) {
  const { id } = await inTransaction(context, async (tx) => {
    await lockAccount(tx, client);
    return (await findEarlierTry(tx, client, booking)) || createRequest(tx, client, booking);
  });

  // The hold was tried after the commit, and a refusal has removed the request.
  const row = await findOnceTried(context, client, id);
  if (!row) throw paymentRefused('The payment was refused, and you were not charged. Try again.');
  return appointmentView(context, client, row);
}
