import { z } from 'zod';
import { DISPUTE_WINDOW } from '../../../common/appointments.js';
import { before } from '../../../common/time.js';
import { findLawyer, updateProfile } from '../../queries/lawyers/lawyers.js';
import { findEarnings, findPayouts, sumEarnings } from '../../queries/payments/payouts.js';
import { conflict } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';

const STAGES = ['held', 'disputed', 'earned', 'refunded', 'paidOut'];

export const earnedBy = (clock) => before(clock.now(), DISPUTE_WINDOW);

export async function getPayouts({ db, clock, settings }, user) {
  const [lawyer, sums] = await Promise.all([
    findLawyer(db, user.id),
    sumEarnings(db, user.id, earnedBy(clock)),
  ]);
  const centsAt = (stage) => sums.find((sum) => sum.stage === stage)?.cents ?? 0;
  return {
    payoutAccountId: lawyer?.payoutAccountId ?? null,
    currency: settings.CURRENCY,
    ...Object.fromEntries(STAGES.map((stage) => [`${stage}Cents`, centsAt(stage)])),
  };
}

export async function listEarnings({ db, clock }, user, { page }) {
  const rows = await findEarnings(db, user.id, earnedBy(clock), readCursor(page));
  return toPage(rows, ({ createdAt, appointmentId }) => [createdAt, appointmentId]);
}

export async function listPayouts({ db }, lawyer, { page }) {
  const rows = await findPayouts(db, lawyer.id, readCursor(page, z.tuple([z.int32()])));
  return toPage(rows, ({ number }) => [number]);
}

export async function setPayoutAccount(context, user, { payoutAccountId }) {
  const saved = await updateProfile(context.db, user.id, { payoutAccountId });
  if (!saved) throw conflict('Fill in your profile first.');
  return getPayouts(context, user);
}
