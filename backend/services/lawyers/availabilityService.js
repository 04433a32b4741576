import { consultationPrice } from '../../../common/money.js';
import { fitsSchedule, openSlots } from '../../../common/slots.js';
import { MINUTE } from '../../../common/time.js';
import { findSchedule, replaceSchedule } from '../../queries/lawyers/availability.js';
import { findCards } from '../../queries/lawyers/lawyerCards.js';
import { lockLawyer, updateProfile } from '../../queries/lawyers/lawyers.js';
import { createMinuteWriter } from '../../utils/minuteWriter.js';
import { wholeList } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { refreshListing } from './listingService.js';
import { assertListed } from './profileService.js';

/** The schedule with its upcoming bookings. `clashes` are those that now fall outside it. */
export async function getAvailability({ db, clock }, lawyer) {
  const schedule = await findSchedule(db, lawyer.id, clock.now());
  const booked = schedule.booked
    .filter(({ isPresented }) => isPresented)
    .map(({ id, startAt, endAt }) => ({ id, startAt: new Date(startAt), endAt: new Date(endAt) }));
  return { ...schedule, booked, clashes: booked.filter((each) => !fitsSchedule(schedule, each)) };
}

export const saveAvailability = (context, user, availability) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, user);
    const lawyer = await lockLawyer(tx.db, user.id);
    await replaceSchedule(tx.db, user.id, availability);

    const lengths = availability.rules.map(({ slotMinutes }) => slotMinutes);
    if (lawyer && lengths.length > 0 && !lengths.includes(lawyer.consultMinutes)) {
      await updateProfile(tx.db, user.id, { consultMinutes: lengths[0] });
    }
    await refreshListing(tx, user.id);
    return getAvailability(tx, user);
  });

export const priceSlot = (lawyer, { start, end }, toInstant = (millis) => new Date(millis)) => ({
  startAt: toInstant(start),
  endAt: toInstant(end),
  priceCents: consultationPrice(lawyer.feeCents, (end - start) / MINUTE),
});

export async function listSlots({ db, clock }, { id }) {
  const now = clock.now();
  const lawyer = assertListed((await findCards(db, [id], null, now))[0]);
  const writeMinute = createMinuteWriter();
  return wholeList(
    openSlots(lawyer, lawyer.booked, now).map((slot) => priceSlot(lawyer, slot, writeMinute)),
  );
}
