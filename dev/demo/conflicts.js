import { bookAppointment } from '../../backend/services/appointments/bookingService.js';
import { switchConflictCheck } from '../../backend/services/conflicts/conflictService.js';
import { listSlots } from '../../backend/services/lawyers/availabilityService.js';

/** The first lawyer gets a request that names one of their past clients. */
export async function seedConflictCheck(context, { lawyers: [lawyer], clients: [client] }) {
  await switchConflictCheck(context, lawyer, { checksConflicts: true });
  const { items: slots } = await listSlots(context, lawyer);
  await bookAppointment(context, client, {
    lawyerId: lawyer.id,
    startAt: slots.at(-1).startAt,
    mode: 'video',
    summary: 'My landlord has kept my deposit for two months and will not say why.',
    otherParties: ['O. Castelano', 'Lakeshore Example Rentals LLC'],
  });
}
