import { isDeepStrictEqual } from 'node:util';
import { updateUser } from '../../queries/accounts/users.js';
import { replaceOtherLicences, updateProfile } from '../../queries/lawyers/lawyers.js';

// Credentials are what a moderator checks: the name, and each licence's jurisdiction and number.

export async function applyCredentials(
  { db },
  lawyerId,
  { displayName, otherLicences, ...licence },
) {
  await updateUser(db, lawyerId, { displayName });
  await updateProfile(db, lawyerId, licence);
  if (otherLicences) await replaceOtherLicences(db, lawyerId, otherLicences);
}

const licencesHeld = (lawyer) => lawyer.otherLicences.map(({ verifiedAt, ...licence }) => licence);

const isAmong = (licences) => (licence) =>
  licences.some((each) => isDeepStrictEqual(each, licence));

/** What needs checking, once `given` is laid over the changes that already wait. */
function differences(lawyer, given) {
  const stated = Object.entries(given).filter(([, value]) => value !== undefined);
  const wanted = Object.entries({ ...lawyer.pendingChanges, ...Object.fromEntries(stated) });
  const changed = wanted.filter(([field, value]) =>
    field === 'otherLicences'
      ? !value.every(isAmong(licencesHeld(lawyer)))
      : value !== lawyer[field],
  );
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/** Applies new credentials at once, unless the old ones were verified: then they await approval. */
export async function changeCredentials(tx, lawyer, given) {
  // Giving a licence up needs nobody's approval.
  if (given.otherLicences) {
    await replaceOtherLicences(
      tx.db,
      lawyer.id,
      licencesHeld(lawyer).filter(isAmong(given.otherLicences)),
    );
  }
  const changes = differences(lawyer, given);
  if (isDeepStrictEqual(changes, lawyer.pendingChanges)) return;

  const revision = lawyer.revision + 1;
  if (lawyer.verifiedAt) {
    await updateProfile(tx.db, lawyer.id, {
      revision,
      pendingChanges: changes,
      waitingSince: changes && (lawyer.waitingSince ?? tx.clock.now()),
      ...(lawyer.status === 'verified' && { statusReason: null }),
    });
  } else {
    await applyCredentials(tx, lawyer.id, changes);
    await updateProfile(tx.db, lawyer.id, { revision });
  }
}
