import { formatMoney } from '../../../common/money.js';
import * as balances from '../../queries/payments/balances.js';
import { insertPayout } from '../../queries/payments/payouts.js';
import { badField, conflict, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { photoUrl } from '../accounts/photoService.js';
import { notify } from '../notices/noticeService.js';
import { recordModeration } from '../operations/auditService.js';
import { earnedBy } from './payoutService.js';

const balanceView = ({ cipher, settings }, row) => ({
  id: row.id,
  displayName: row.displayName,
  email: row.email,
  photoUrl: photoUrl(row.photoId),
  payoutAccountId: row.payoutAccountId ?? cipher.open(row.keptAccount),
  owedCents: row.owedCents,
  currency: settings.CURRENCY,
  paymentCount: row.paymentCount,
  nextNumber: row.nextNumber,
});

export const listBalances = async (context, { page }) =>
  toPage(
    await balances.findBalances(context.db, earnedBy(context.clock), readCursor(page)),
    ({ since, firstId }) => [since, firstId],
    (row) => balanceView(context, row),
  );

export async function getBalance(context, lawyerId) {
  const row = await balances.findBalance(context.db, lawyerId, earnedBy(context.clock));
  if (!row) throw notFound('There is no such lawyer.');
  return balanceView(context, row);
}

/** More may have been earned since the moderator looked, so the amount picks the payments. */
function paymentsCoveredBy(amountCents, earned, { owedCents, currency }) {
  const covered = earned.filter(({ runningCents }) => runningCents <= amountCents);
  if (covered.at(-1)?.runningCents === amountCents)
    return covered.map(({ appointmentId }) => appointmentId);
  throw conflict(
    `That matches neither the ${formatMoney(owedCents, currency)} owed now nor an earlier total. Nothing was recorded.`,
    { code: 'amount_differs', field: 'amountCents' },
  );
}

export const recordPayout = (context, moderator, lawyerId, { amountCents, number, reason }) =>
  inTransaction(context, async (tx) => {
    const earned = await balances.lockEarnedPayments(tx.db, lawyerId, earnedBy(tx.clock));
    const balance = await getBalance(tx, lawyerId);
    if (number !== balance.nextNumber) {
      throw conflict('A payout to this lawyer has just been recorded. Check what is still owed.', {
        code: 'stale',
      });
    }
    const covered = paymentsCoveredBy(amountCents, earned, balance);
    if (!balance.payoutAccountId && !reason)
      throw badField('reason', 'This lawyer has no payout account. Say how the money was sent.');

    const payout = await insertPayout(tx.db, {
      lawyerId,
      number,
      amountCents,
      currency: balance.currency,
      createdAt: tx.clock.now(),
    });
    await balances.markPaidOut(tx.db, covered, payout.createdAt);
    await forgetSettledAccounts(tx);
    const action = 'payout.recorded';
    await recordModeration(tx, moderator, { action, targetId: payout.id, reason });
    await notify(tx, lawyerId, {
      kind: action,
      subjectId: lawyerId,
      details: { amountCents, currency: payout.currency },
    });
    return payout;
  });

/** For a lawyer who is leaving, and only if some money is or may yet be theirs. */
export async function keepPayoutAccount(tx, { id, payoutAccountId }) {
  if (!payoutAccountId) return;
  await balances.insertKeptAccount(tx.db, {
    lawyerId: id,
    payoutAccountId: tx.cipher.seal(payoutAccountId),
  });
  await forgetSettledAccounts(tx);
}

export const forgetSettledAccounts = ({ db }) => balances.deleteSettledAccounts(db);
