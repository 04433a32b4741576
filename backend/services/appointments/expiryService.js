import { CHECKOUT_WINDOW } from '../../../common/appointments.js';
import { before } from '../../../common/time.js';
import { deleteAppointment, lockExpiredRequest } from '../../queries/appointments/appointments.js';
import { sweepRows } from '../../utils/sweep.js';
import { aimPayment } from '../payments/paymentService.js';
import { changeStatus } from './statusService.js';

const lockNext = ({ db, clock }, skippedIds) =>
  lockExpiredRequest(db, clock.now(), before(clock.now(), CHECKOUT_WINDOW), skippedIds);

async function expire(tx, request) {
  if (request.presentedAt) await changeStatus(tx, request, 'declined', 'deadline');
  else await deleteAppointment(tx.db, request.id);
  await aimPayment(tx, request.id, 'return', { isLeftToSweep: true });
}

/** Declines the requests that went unanswered, and removes those that went unpaid. */
export const expireRequests = (context) => sweepRows(context, lockNext, expire);
