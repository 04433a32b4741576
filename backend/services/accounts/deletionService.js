import { applyDeletionRules } from '../../queries/accounts/deletionRules.js';
import { deleteCode } from '../../queries/accounts/signInCodes.js';
import * as traces from '../../queries/accounts/traces.js';
import { findUser, updateUser } from '../../queries/accounts/users.js';
import { findFutureAppointments } from '../../queries/appointments/appointments.js';
import { updatePost } from '../../queries/community/posts.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { conflict } from '../../utils/errors.js';
import { sumOf } from '../../utils/sums.js';
import { inTransaction } from '../../utils/transaction.js';
import { appointmentView } from '../appointments/appointmentView.js';
import { cancelFutureAppointments } from '../appointments/transitionService.js';
import { refreshListing } from '../lawyers/listingService.js';
import { keepPayoutAccount } from '../payments/balanceService.js';
import { getPayouts } from '../payments/payoutService.js';
import { getAccount } from './accountService.js';
import { createRedactor, isFullName } from './redaction.js';
import { lockAccount } from './sessionService.js';

const NOBODY = {
  email: null,
  displayName: 'Deleted user',
  city: null,
  lat: null,
  lng: null,
  timeZone: 'UTC',
  photoId: null,
};

const totalPrice = (appointments) => sumOf(appointments, ({ priceCents }) => priceCents);

/** What deleting the account now would do to its appointments and its money. */
export async function previewDeletion(context, user) {
  const rows = await findFutureAppointments(context.db, user, context.clock.now());
  const appointments = rows.map((row) => appointmentView(context, user, row));
  const { heldCents, disputedCents, earnedCents, ...payouts } = await getPayouts(context, user);
  return {
    appointments,
    unrefundedCents: totalPrice(appointments.filter(({ isRefundable }) => !isRefundable)),
    owedCents:
      user.role === 'lawyer'
        ? heldCents + disputedCents + earnedCents - totalPrice(appointments)
        : 0,
    payoutAccountId: payouts.payoutAccountId,
    currency: payouts.currency,
  };
}

async function identifiersOf({ db, cipher }, account, lawyer) {
  const claims = [account, lawyer, lawyer?.pendingChanges].filter(Boolean);
  const licences = claims.flatMap((claim) => [claim, ...(claim.otherLicences ?? [])]);
  return {
    names: claims.flatMap(({ displayName }) => displayName ?? []),
    addresses: [account.email, lawyer?.officeAddress, lawyer?.payoutAccountId].filter(Boolean),
    phones: (await traces.findPhonesGiven(db, account.id)).map(({ phone }) => cipher.open(phone)),
    barNumbers: licences.flatMap(({ barNumber }) => barNumber ?? []),
  };
}

async function redactTexts(tx, account, lawyer) {
  const identifiers = await identifiersOf(tx, account, lawyer);
  const redact = createRedactor(identifiers);
  // These can quote an earlier name or a mistyped number, which no search would find.
  await traces.replaceReasonsOn(tx.db, account.id, 'Removed when the account was deleted.');
  await traces.rewriteTexts(
    tx.db,
    { ...account, fullName: identifiers.names.find(isFullName) },
    redact,
  );
  for (const post of await traces.findOwnPosts(tx.db, account.id)) {
    const [title, body] = [redact(post.title), redact(post.body)];
    if (title !== post.title || body !== post.body)
      await updatePost(tx.db, post.id, { title, body });
  }
}

async function holdToPreview(tx, user, unrefundedCents) {
  if ((await previewDeletion(tx, user)).unrefundedCents <= unrefundedCents) return;
  throw conflict(
    'An appointment can no longer be refunded, so nothing was deleted. Check the list again.',
    { code: 'no_longer_refundable' },
  );
}

/** `unrefundedCents`, if given, is the most that the person has agreed to lose. */
export const deleteAccount = (context, user, { unrefundedCents }) =>
  inTransaction(context, async (tx) => {
    // Signing in locks the code and then the account, so the other order could deadlock with it.
    await deleteCode(tx.db, (await findUser(tx.db, user.id)).email);
    const account = await lockAccount(tx, user);
    const lawyer = await lockLawyer(tx.db, user.id);
    await traces.lockAppointmentsOf(tx.db, user.id);
    if (unrefundedCents !== undefined) await holdToPreview(tx, account, unrefundedCents);

    await cancelFutureAppointments(tx, account);
    if (lawyer) await keepPayoutAccount(tx, lawyer);
    await redactTexts(tx, account, lawyer);
    // This waits for every row that is being added for the person, so the rules miss none.
    await updateUser(tx.db, user.id, { ...NOBODY, deletedAt: tx.clock.now() });
    await applyDeletionRules(tx.db, user.id);
    await refreshListing(tx, user.id);

    const others = (await traces.findCorrespondents(tx.db, user.id)).map(({ id }) => id);
    // A socket that holds only a pass to a call is not in its account's room.
    const inCalls = (await traces.findCallSockets(tx.db, user.id)).map(({ socketId }) => socketId);
    tx.afterCommit(({ realtime }) => {
      realtime.emit(others, 'conversation:closed', { personId: user.id });
      realtime.emit([user.id], 'account:deleted', {});
      realtime.disconnect([user.id, ...inCalls]);
    });
    return getAccount(tx, user.id);
  });
