import { disputeAttendance } from '../../backend/services/appointments/transitionService.js';
import { DAY } from '../../common/time.js';
import { addPastConsultation } from './directory.js';

export async function seedDispute(context, lawyer, client) {
  context.clock.advance(-6 * DAY);
  await disputeAttendance(context, client, await addPastConsultation(context, lawyer, client));
  context.clock.reset();
}
