import {
  appointmentListSchema,
  bookingSchema,
  cancellationSchema,
  moveAnswerSchema,
  proposalSchema,
  reviewSchema,
} from '../../common/schemas/appointments.js';
import { listAlternatives } from '../services/appointments/alternativeService.js';
import { getAppointment, listAppointments } from '../services/appointments/appointmentService.js';
import { bookAppointment } from '../services/appointments/bookingService.js';
import * as moves from '../services/appointments/moveService.js';
import { leaveReview } from '../services/appointments/reviewService.js';
import * as transitions from '../services/appointments/transitionService.js';
import { clearRequest } from '../services/conflicts/conflictService.js';
import { listMatches } from '../services/conflicts/matchService.js';
import { parse, parseRepeatable } from '../utils/input.js';
import { answerWith } from './answerWith.js';

export async function book({ context, user, body, headers }, res) {
  const booking = parseRepeatable(bookingSchema, body, headers);
  res.status(201).json(await bookAppointment(context, user, booking));
}

export async function list({ context, user, query }, res) {
  res.json(await listAppointments(context, user, parse(appointmentListSchema, query)));
}

export const show = answerWith(getAppointment);
export const accept = answerWith(transitions.acceptRequest);
export const decline = answerWith(transitions.declineRequest);
export const complete = answerWith(transitions.markCompleted);
export const noShow = answerWith(transitions.markNoShow);
export const dispute = answerWith(transitions.disputeAttendance);
export const cancel = answerWith(transitions.cancelAppointment, cancellationSchema);
export const alternatives = answerWith(listAlternatives);

export const conflictMatches = answerWith(listMatches);
export const clear = answerWith(clearRequest);
export const declineConflict = answerWith(transitions.declineForConflict);

export const moveSlots = answerWith(moves.listMoveSlots);
export const proposeMove = answerWith(moves.proposeMove, proposalSchema);
export const acceptMove = answerWith(moves.acceptMove, moveAnswerSchema);
export const declineMove = answerWith(moves.declineMove, moveAnswerSchema);
export const withdrawMove = answerWith(moves.withdrawMove, moveAnswerSchema);

export async function review({ context, user, params, body }, res) {
  res.status(201).json(await leaveReview(context, user, params.id, parse(reviewSchema, body)));
}
