import { setSlotLength } from '../../queries/availability.js';
import { findLawyer, insertProfile, lockLawyer, updateProfile } from '../../queries/lawyers.js';
import { badField, notFound } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { changeCredentials } from './credentialService.js';
import { ownProfileView, publicProfileView } from './lawyerViews.js';
import { refreshListing } from './listingService.js';

export function assertListed(lawyer) {
  if (lawyer?.status !== 'verified') throw notFound('This lawyer is not in the directory.');
  return lawyer;
}

export const requireListedLawyer = async ({ db }, id) => assertListed(await findLawyer(db, id));

export const getPublicProfile = async (context, id) =>
  publicProfileView(context, await requireListedLawyer(context, id));

const submission = ({ clock }) => ({
  status: 'pending_verification',
  statusReason: null,
  waitingSince: clock.now(),
});

async function keepSlotsInStep({ db }, lawyerId, minutes) {
  const ranges = await setSlotLength(db, lawyerId, minutes);
  if (ranges.some(({ rangeMinutes }) => rangeMinutes < minutes)) {
    throw badField(
      'consultMinutes',
      `Some of your weekly hours are shorter than ${minutes} minutes. Change them under Availability first.`,
    );
  }
}

async function editProfile(tx, lawyer, { barNumber, jurisdiction, ...details }) {
  await updateProfile(tx.db, lawyer.id, {
    ...details,
    ...(lawyer.status === 'rejected' && submission(tx)),
  });
  await changeCredentials(tx, lawyer, { barNumber, jurisdiction });
  if (details.consultMinutes !== lawyer.consultMinutes) {
    await keepSlotsInStep(tx, lawyer.id, details.consultMinutes);
  }
  await refreshListing(tx, lawyer.id);
}

/** A first save, or a save after a rejection, puts the lawyer in the moderators' queue. */
export const saveLawyerProfile = (context, user, profile) =>
  inTransaction(context, async (tx) => {
    await lockAccount(tx, user);
    const lawyer = await lockLawyer(tx.db, user.id);
    if (lawyer) await editProfile(tx, lawyer, profile);
    else
      await insertProfile(tx.db, {
        ...profile,
        ...submission(tx),
        userId: user.id,
        createdAt: tx.clock.now(),
      });
    return ownProfileView(tx, await findLawyer(tx.db, user.id));
  });
