import { CHECKOUT_WINDOW } from '../../../common/appointments.js';
import { before } from '../../../common/time.js';
import { deleteAppointment, lockExpiredRequest } from '../../queries/appointments.js';
import { inTransaction } from '../../utils/transaction.js';
import { aimPayment } from '../payments/paymentService.js';
import { changeStatus } from './statusService.js';

async function expireOneRequest(tx) {
  const now = tx.clock.now();
  const request = await lockExpiredRequest(tx.db, now, before(now, CHECKOUT_WINDOW));
  if (!request) return false;
  if (request.presentedAt) await changeStatus(tx, request, 'declined', 'deadline');
  else await deleteAppointment(tx.db, request.id);
  await aimPayment(tx, request.id, 'return');
  return true;
}

/** Declines the requests that went unanswered, and removes those that went unpaid. */
export async function expireRequests(context) {
  while (await inTransaction(context, expireOneRequest));
}
