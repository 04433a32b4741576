import { randomUUID } from 'node:crypto';
import { ROOM_REFUSALS } from '../../../common/calls.js';
import { lockAppointment } from '../../queries/appointments/appointments.js';
import { findSeats, takeSeat } from '../../queries/appointments/calls.js';
import { conflict, notFound } from '../../utils/errors.js';
import { inTransaction } from '../../utils/transaction.js';
import { readAppointment } from '../appointments/appointmentService.js';
import { connectionSettings } from './relay.js';

/** A party's video appointment, if its room is in one of `states`. */
export async function admit(context, user, id, states = ['open']) {
  if (user.onlyCallId && user.onlyCallId !== id) throw notFound('This link is for another call.');
  const appointment = await readAppointment(context, user, id);
  if (!appointment.call) throw notFound('This appointment is not a video call.');
  const { state } = appointment.call;
  if (!states.includes(state)) throw conflict(ROOM_REFUSALS[state], { code: `room_${state}` });
  return appointment;
}

async function readSeats({ db }, user, appointment) {
  const seats = await findSeats(db, appointment);
  return {
    own: seats.find(({ userId }) => userId === user.id),
    other: seats.find(({ userId }) => userId !== user.id),
    lastRound: Math.max(0, ...seats.map(({ round }) => round)),
  };
}

/** What the call page shows. A pass can read this, so it holds nothing of the matter or the money. */
export async function describeRoom(context, user, { appointmentId }) {
  const { startAt, endAt, call, clientName, clientPhotoUrl, lawyerName, lawyerPhotoUrl } =
    await admit(context, user, appointmentId, ['early', 'open']);
  const viewer = { role: user.role, timeZone: user.timeZone };
  return { startAt, endAt, call, clientName, clientPhotoUrl, lawyerName, lawyerPhotoUrl, viewer };
}

/**
 * Seats this socket and starts a round, in which whoever was already there makes the offer.
 * A `visitId` resumes after a drop, and starts no round if the call itself `isConnected` still.
 */
export const joinRoom = (context, user, { appointmentId, visitId, isConnected }, socketId) =>
  inTransaction(context, async (tx) => {
    await lockAppointment(tx.db, appointmentId);
    const appointment = await admit(tx, user, appointmentId);
    const { own, other, lastRound } = await readSeats(tx, user, appointment);
    if (visitId && visitId !== own?.visitId)
      throw conflict('You joined this call somewhere else.', { code: 'replaced' });

    const round = visitId && isConnected ? lastRound : lastRound + 1;
    const visit = { visitId: visitId ?? randomUUID(), round };
    await takeSeat(
      tx.db,
      { appointmentId, startAt: appointment.startAt, userId: user.id, joinedAt: tx.clock.now() },
      { ...visit, socketId },
    );
    tx.afterCommit(({ realtime }) => {
      const { clientId, lawyerId } = appointment;
      if (!own) realtime.emit([clientId, lawyerId], 'call:attended', { appointmentId });
      else if (own.socketId !== socketId)
        realtime.emit([own.socketId], 'call:ended', { appointmentId, code: 'replaced' });
      if (other && round > lastRound)
        realtime.emit([other.socketId], 'call:joined', { appointmentId, round });
    });
    return { ...visit, connection: connectionSettings(tx, user, appointment) };
  });

/** Hands an offer, answer or candidate from one seat's socket to the other's. */
export async function passSignal(context, user, signal, socketId) {
  const appointment = await admit(context, user, signal.appointmentId);
  const { own, other } = await readSeats(context, user, appointment);
  if (own?.socketId !== socketId) throw conflict('Join the call first.', { code: 'not_joined' });
  if (other) context.realtime.emit([other.socketId], 'call:signal', signal);
  return {};
}
