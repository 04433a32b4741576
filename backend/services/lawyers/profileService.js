import { setSlotLength } from '../../queries/lawyers/availability.js';
import { findCards } from '../../queries/lawyers/lawyerCards.js';
import {
  findLawyer,
  insertProfile,
  lockLawyer,
  updateProfile,
} from '../../queries/lawyers/lawyers.js';
import { badField, notFound } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { lockAccount } from '../accounts/sessionService.js';
import { toCard } from '../directory/cardService.js';
import { applyCredentials, changeCredentials } from './credentialService.js';
import { ownProfileView, publicProfileView } from './lawyerViews.js';
import { refreshListing } from './listingService.js';

export function assertListed(lawyer) {
  if (lawyer?.status !== 'verified') throw notFound('This lawyer is not in the directory.');
  return lawyer;
}

export const requireListedLawyer = async ({ db }, id) => assertListed(await findLawyer(db, id));

export async function getPublicProfile(context, viewer, id) {
  const [lawyer] = await findCards(context.db, [id], viewer.id, context.clock.now());
  return { ...publicProfileView(context, assertListed(lawyer)), ...toCard(context, lawyer) };
}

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

async function createProfile(tx, userId, { otherLicences, ...profile }) {
  await insertProfile(tx.db, { ...profile, ...submission(tx), userId, createdAt: tx.clock.now() });
  await applyCredentials(tx, userId, { otherLicences });
}

async function editProfile(tx, lawyer, { barNumber, jurisdiction, otherLicences, ...details }) {
  await updateProfile(tx.db, lawyer.id, {
    ...details,
    ...(lawyer.status === 'rejected' && submission(tx)),
  });
  await changeCredentials(tx, lawyer, { barNumber, jurisdiction, otherLicences });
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
    else await createProfile(tx, user.id, profile);
    return ownProfileView(tx, await findLawyer(tx.db, user.id));
  });
