import { createAppointment } from './factories.js';

/** A confirmed video appointment, with the clock at its start. */
export async function createOpenRoom(world, fields) {
  const booking = await createAppointment(world, { status: 'confirmed', ...fields });
  world.clock.set(booking.appointment.startAt);
  return booking;
}
