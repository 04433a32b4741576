import { findOrCreateUser, findUser, updateUser } from '../../queries/accounts/users.js';
import { findLawyer, lockLawyer } from '../../queries/lawyers/lawyers.js';
import { conflict } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { changeCredentials } from '../lawyers/credentialService.js';
import { ownProfileView } from '../lawyers/lawyerViews.js';
import { refreshListing } from '../lawyers/listingService.js';
import { recordModeration } from '../operations/auditService.js';
import { photoUrl } from './photoService.js';
import { lockAccount } from './sessionService.js';

export async function getAccount(context, id) {
  const user = await findUser(context.db, id);
  const lawyer = user.role === 'lawyer' ? await findLawyer(context.db, id) : null;
  return {
    id,
    email: user.email,
    role: user.role,
    displayName: user.displayName,
    city: user.city,
    lat: user.lat,
    lng: user.lng,
    timeZone: user.timeZone,
    photoUrl: photoUrl(user.photoId),
    currency: context.settings.CURRENCY,
    createdAt: user.createdAt,
    lawyerProfile: lawyer && ownProfileView(context, lawyer),
  };
}

export const updateAccount = (context, user, changes) =>
  inTransaction(context, async (tx) => {
    const { role } = await lockAccount(tx, user);
    if (role && changes.role && changes.role !== role) {
      throw conflict('Your role was chosen when you signed up, and cannot change.', {
        code: 'role_fixed',
        field: 'role',
      });
    }

    const lawyer = await lockLawyer(tx.db, user.id);
    if (lawyer) {
      const { displayName, ...unchecked } = changes;
      await updateUser(tx.db, user.id, unchecked);
      await changeCredentials(tx, lawyer, { displayName });
      await refreshListing(tx, user.id);
    } else {
      await updateUser(tx.db, user.id, changes);
    }
    return getAccount(tx, user.id);
  });

export const makeModerator = (context, email) =>
  inTransaction(context, async (tx) => {
    const { id, role } = await findOrCreateUser(tx.db, email, tx.clock.now());
    if (role === 'moderator') return;
    if (role)
      throw conflict(`${email} belongs to a ${role}. A moderator needs an address of their own.`);
    await updateUser(tx.db, id, { role: 'moderator' });
    await recordModeration(tx, null, { action: 'moderator.added', targetId: id });
  });
