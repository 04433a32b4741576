import {
  appointmentListSchema,
  bookingSchema,
  cancellationSchema,
  idempotencySchema,
  reviewSchema,
} from '../../common/schemas/appointments.js';
import { getAppointment, listAppointments } from '../services/appointments/appointmentService.js';
import { bookAppointment } from '../services/appointments/bookingService.js';
import { leaveReview } from '../services/appointments/reviewService.js';
import * as transitions from '../services/appointments/transitionService.js';
import { parse } from '../utils/input.js';

export async function book({ context, user, body, headers }, res) {
  const booking = {
    ...parse(bookingSchema, body),
    ...parse(idempotencySchema, { idempotencyKey: headers['idempotency-key'] }),
  };
  res.status(201).json(await bookAppointment(context, user, booking));
}

export async function list({ context, user, query }, res) {
  res.json(await listAppointments(context, user, parse(appointmentListSchema, query)));
}

const answerWith =
  (service) =>
  async ({ context, user, params }, res) =>
    res.json(await service(context, user, params.id));

export const show = answerWith(getAppointment);
export const accept = answerWith(transitions.acceptRequest);
export const decline = answerWith(transitions.declineRequest);
export const complete = answerWith(transitions.markCompleted);
export const noShow = answerWith(transitions.markNoShow);
export const dispute = answerWith(transitions.disputeAttendance);

export async function cancel({ context, user, params, body }, res) {
  res.json(
    await transitions.cancelAppointment(context, user, params.id, parse(cancellationSchema, body)),
  );
}

export async function review({ context, user, params, body }, res) {
  res.status(201).json(await leaveReview(context, user, params.id, parse(reviewSchema, body)));
}
