import { lockUser } from '../../queries/accounts/users.js';
import { findApplications } from '../../queries/lawyers/applicationSearch.js';
import * as lawyers from '../../queries/lawyers/lawyers.js';
import { conflict, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { cancelFutureAppointments } from '../appointments/transitionService.js';
import { notify } from '../notices/noticeService.js';
import { recordModeration } from '../operations/auditService.js';
import { applyCredentials } from './credentialService.js';
import { standingView } from './lawyerViews.js';
import { refreshListing } from './listingService.js';

const noSuchLawyer = () => notFound('There is no such lawyer.');

/** Lawyers as a moderator sees them, each with the others who gave the same bar number. */
async function asApplications(context, rows) {
  const claims = rows.flatMap((lawyer) => {
    const claimed = { ...lawyer, ...lawyer.pendingChanges };
    return [claimed, ...claimed.otherLicences].map(({ barNumber }) => ({
      id: lawyer.id,
      barNumber,
    }));
  });
  const twins = await lawyers.findBarNumberTwins(context.db, claims);
  return rows.map((lawyer) => ({
    ...standingView(context, lawyer),
    email: lawyer.email,
    revision: lawyer.revision,
    createdAt: lawyer.createdAt,
    sameBarNumber: twins.filter(({ claimantId }) => claimantId === lawyer.id),
  }));
}

/** Oldest first. The default list is whatever waits: new lawyers and changed credentials. */
export async function listApplications(context, { status = 'pending_verification', q, page }) {
  const isQueue = status === 'pending_verification';
  const rows = await findApplications(context.db, { status, q }, readCursor(page));
  return toPage(await asApplications(context, rows), (row) => [
    isQueue ? row.waitingSince : row.createdAt,
    row.id,
  ]);
}

export async function getApplication(context, id) {
  const lawyer = await lawyers.findLawyer(context.db, id);
  if (!lawyer) throw noSuchLawyer();
  return (await asApplications(context, [lawyer]))[0];
}

const ANSWERED = { pendingChanges: null, waitingSince: null };

const onlyAddsLicences = ({ pendingChanges }) =>
  Object.keys(pendingChanges ?? {}).join() === 'otherLicences';

/** What setting `status` means for this lawyer: the action to log and the profile's changes. */
function interpret(lawyer, status, now) {
  const change = `${lawyer.status} -> ${status}`;
  switch (change) {
    case 'pending_verification -> verified':
    case 'rejected -> verified':
      return { action: 'lawyer.verified', changes: { ...ANSWERED, status, verifiedAt: now } };
    case 'pending_verification -> rejected':
      return { action: 'lawyer.rejected', changes: { ...ANSWERED, status } };
    case 'verified -> suspended':
      return { action: 'lawyer.suspended', changes: { status } };
    case 'suspended -> verified':
      return { action: 'lawyer.reinstated', changes: { status } };
    case 'verified -> verified':
      return {
        action: lawyer.pendingChanges ? 'credentials.approved' : 'lawyer.verified',
        changes: { ...ANSWERED, verifiedAt: onlyAddsLicences(lawyer) ? lawyer.verifiedAt : now },
      };
    case 'verified -> rejected':
      if (lawyer.pendingChanges) return { action: 'credentials.rejected', changes: ANSWERED };
      throw conflict('This lawyer is already verified. Suspend them instead.');
    default:
      throw conflict(
        lawyer.status === status
          ? `This lawyer is already ${status}.`
          : `Only a ${status === 'suspended' ? 'verified' : 'waiting'} lawyer can be ${status}.`,
      );
  }
}

export const decideOnLawyer = (context, moderator, id, { status, reason, revision }) =>
  inTransaction(context, async (tx) => {
    await lockUser(tx.db, id);
    const lawyer = await lawyers.lockLawyer(tx.db, id);
    if (!lawyer) throw noSuchLawyer();
    if (revision && revision !== lawyer.revision && status !== 'suspended') {
      throw conflict('The lawyer has just changed these details. Check them again.', {
        code: 'stale',
      });
    }
    if (status === 'verified' && !lawyer.displayName) {
      throw conflict('This lawyer has not given a name yet.');
    }

    const { action, changes } = interpret(lawyer, status, tx.clock.now());
    await lawyers.updateProfile(tx.db, id, {
      ...changes,
      statusReason: status === 'verified' ? null : reason,
    });
    if (action === 'credentials.approved') await applyCredentials(tx, id, lawyer.pendingChanges);
    if (action === 'lawyer.suspended')
      await cancelFutureAppointments(tx, { id, role: 'lawyer' }, 'suspension');
    if (status === 'verified') await lawyers.verifyOtherLicences(tx.db, id, tx.clock.now());
    await refreshListing(tx, id);
    await recordModeration(tx, moderator, { action, targetId: id, reason });
    await notify(tx, id, { kind: action, subjectId: id });
    return getApplication(tx, id);
  });
