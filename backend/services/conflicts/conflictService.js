import { updateAppointment } from '../../queries/appointments/appointments.js';
import { updateProfile } from '../../queries/lawyers/lawyers.js';
import { conflict } from '../../utils/errors.js';
import { tellParties } from '../appointments/partyNotices.js';
import { act } from '../appointments/transitionService.js';
import { openConversationForBooking } from '../messages/conversationService.js';

/** The switch governs new requests only: a summary that is withheld stays so until it is cleared. */
export async function switchConflictCheck({ db }, lawyer, { checksConflicts }) {
  const saved = await updateProfile(db, lawyer.id, { checksConflicts });
  if (!saved) throw conflict('Fill in your profile first.');
  return { checksConflicts };
}

export const clearRequest = (context, lawyer, id) =>
  act(context, lawyer, id, 'clear', async (tx) => {
    const cleared = await updateAppointment(tx.db, id, { conflictCheck: 'cleared' });
    await openConversationForBooking(tx, cleared);
    await tellParties(tx, cleared, 'appointment.cleared', 'lawyer');
  });
