import { isDeepStrictEqual } from 'node:util';
import { updateProfile } from '../../queries/lawyers.js';
import { updateUser } from '../../queries/users.js';

// Credentials are what a moderator checks: the name, the bar number and the jurisdiction.

export async function applyCredentials({ db }, lawyerId, { displayName, ...licence }) {
  await updateUser(db, lawyerId, { displayName });
  await updateProfile(db, lawyerId, licence);
}

/** What differs from the credentials in force, once `given` is laid over the waiting changes. */
function differences(lawyer, given) {
  const stated = Object.entries(given).filter(([, value]) => value !== undefined);
  const wanted = Object.entries({ ...lawyer.pendingChanges, ...Object.fromEntries(stated) });
  const changed = wanted.filter(([field, value]) => value !== lawyer[field]);
  return changed.length > 0 ? Object.fromEntries(changed) : null;
}

/** Applies new credentials at once, unless the old ones were verified: then they await approval. */
export async function changeCredentials(tx, lawyer, given) {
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
