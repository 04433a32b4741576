import { answerDeadline, LIVE_STATUSES } from '../../../common/appointments.js';
import { proposalDeadline, termsOfProposal } from '../../../common/moves.js';
import { toMillis } from '../../../common/time.js';
import { lockUser } from '../../queries/accounts/users.js';
import { updateAppointment } from '../../queries/appointments/appointments.js';
import { lockLawyer } from '../../queries/lawyers/lawyers.js';
import { findPairConversation } from '../../queries/messages/conversations.js';
import { badField, conflict } from '../../utils/errors.js';
import { wholeList } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { endClosedCalls } from '../calls/closingService.js';
import { lockForAction, readAppointment } from './appointmentService.js';
import { tellParties } from './partyNotices.js';
import { assertClientIsFree, findOpenSlots, requireOpenSlot } from './slotService.js';
import { act } from './transitionService.js';

const NO_PROPOSAL = { proposedBy: null, proposedStartAt: null, proposalLapsesAt: null };

/** The times that `user` could propose, each with what it would mean for a refund. */
export async function listMoveSlots(context, user, id) {
  const appointment = await readAppointment(context, user, id);
  if (!LIVE_STATUSES.includes(appointment.status)) return wholeList([]);
  const slots = await findOpenSlots(context, appointment, user.role);
  const now = context.clock.now();
  return wholeList(
    slots
      .filter(({ start }) => start !== toMillis(appointment.startAt))
      .map(({ start }) => termsOfProposal(appointment, { by: user.role, startAt: start }, now)),
  );
}

/** Reserves nothing. `refundBy` holds the server to the terms that the proposer was shown. */
export const proposeMove = (context, user, id, { startAt, refundBy }) =>
  act(context, user, id, 'propose-move', async (tx, appointment) => {
    const pair = await findPairConversation(tx.db, appointment.clientId, appointment.lawyerId);
    if (pair?.clientBlocks || pair?.lawyerBlocks) {
      throw conflict('A new time cannot be proposed while your conversation is closed.', {
        code: 'blocked',
      });
    }
    if (toMillis(startAt) === toMillis(appointment.startAt)) {
      throw badField('startAt', 'The appointment is already at that time. Choose another.');
    }
    const slot = await requireOpenSlot(tx, appointment, startAt);
    // A refusal here would let a lawyer probe the client's calendar.
    if (user.role === 'client') await assertClientIsFree(tx, appointment, slot, user.role);

    const now = tx.clock.now();
    const terms = termsOfProposal(appointment, { by: user.role, startAt }, now);
    if (refundBy && toMillis(refundBy) !== toMillis(terms.refundBy)) {
      throw conflict('The refund terms have just changed. Check them before you propose.', {
        code: 'terms_changed',
      });
    }
    const proposed = await updateAppointment(tx.db, id, {
      proposedBy: user.role,
      proposedStartAt: terms.startAt,
      proposalLapsesAt: proposalDeadline(appointment, startAt, now),
      askedLate: terms.askedLate,
    });
    await tellParties(tx, proposed, 'move.proposed', user.role);
  });

/** An answer names the time that it is to, so it never lands on a newer proposal. */
function requireProposal({ proposal }, { startAt }) {
  if (toMillis(proposal.startAt) === toMillis(startAt)) return proposal;
  throw conflict('A different time has just been proposed. Check it first.', { code: 'stale' });
}

async function move(tx, user, appointment, { startAt, endAt, refundBy }) {
  const slot = await requireOpenSlot(tx, appointment, startAt);
  await assertClientIsFree(tx, appointment, slot, user.role);
  const moved = await updateAppointment(tx.db, appointment.id, {
    ...NO_PROPOSAL,
    startAt,
    endAt,
    refundBy,
    ...(appointment.status === 'requested' && {
      respondBy: answerDeadline(tx.clock.now(), startAt),
    }),
  });
  await tellParties(tx, moved, 'appointment.moved', user.role);
  await endClosedCalls(tx, moved);
}

export const acceptMove = (context, user, id, answer) =>
  inTransaction(context, async (tx) => {
    // Whoever accepts, these are the locks that a booking takes, in its order.
    const { clientId, lawyerId } = await readAppointment(tx, user, id);
    await lockUser(tx.db, clientId);
    await lockLawyer(tx.db, lawyerId);
    const appointment = await lockForAction(tx, user, id, 'accept-move');
    await move(tx, user, appointment, requireProposal(appointment, answer));
    return readAppointment(tx, user, id);
  });

const dropProposal = (action, noticeKind) => (context, user, id, answer) =>
  act(context, user, id, action, async (tx, appointment) => {
    requireProposal(appointment, answer);
    await tellParties(tx, await updateAppointment(tx.db, id, NO_PROPOSAL), noticeKind, user.role);
  });

export const declineMove = dropProposal('decline-move', 'move.declined');
export const withdrawMove = dropProposal('withdraw-move', 'move.withdrawn');
