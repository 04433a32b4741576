import { ROOM_CLOSES_AFTER } from '../../../common/calls.js';
import { before } from '../../../common/time.js';
import { vacateClosedRooms } from '../../queries/appointments/calls.js';
import { inTransaction } from '../../utils/transaction.js';

/** Ends the calls in rooms that have closed: one appointment's, or as a sweep all of them. */
export const endClosedCalls = (context, appointment) =>
  inTransaction(context, async ({ db, clock, afterCommit }) => {
    const endedBy = before(clock.now(), ROOM_CLOSES_AFTER);
    const seats = await vacateClosedRooms(db, endedBy, appointment?.id);
    afterCommit(({ realtime }) => {
      for (const { socketId, appointmentId } of seats)
        realtime.emit([socketId], 'call:ended', { appointmentId, code: 'room_closed' });
    });
  });
