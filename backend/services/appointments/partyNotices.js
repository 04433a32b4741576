import { isWithheld } from '../../../common/appointments.js';
import { advanceSequence } from '../../queries/appointments/calendars.js';
import { KINDS } from '../notices/kinds/index.js';
import { notify } from '../notices/noticeService.js';

/**
 * Gives both parties a notice about an appointment's row, as it is after the change.
 * `actorRole` names the party who made that change, if either did.
 */
export async function tellParties(tx, appointment, kind, actorRole) {
  const { id, clientId, lawyerId, status, startAt, respondBy, endedBy } = appointment;
  const { invite, hasReceipt } = KINDS[kind];
  const isInCalendars = status === 'confirmed' || appointment.calendarSequence > 0;
  const { calendarSequence } =
    invite && isInCalendars ? await advanceSequence(tx.db, id) : appointment;
  const details = {
    status,
    startAt,
    respondBy,
    endedBy,
    calendarSequence,
    isWithheld: isWithheld(appointment),
    proposedStartAt: appointment.proposedStartAt,
    proposalLapsesAt: appointment.proposalLapsesAt,
  };

  for (const [role, userId, personId] of [
    ['client', clientId, lawyerId],
    ['lawyer', lawyerId, clientId],
  ]) {
    const isReceipt = role === actorRole;
    if (isReceipt && !hasReceipt) continue;
    await notify(tx, userId, { kind, subjectId: id, personId, details, isReceipt });
  }
}
