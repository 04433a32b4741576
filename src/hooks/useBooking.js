import { useState } from 'react';
import { createPostOnce } from '../services/postOnce';
import { refreshBookings, rememberAppointment, useAppointment } from './useAppointments';

/**
 * One booking, from Pay until the payment is held. `stage` is `editing`, `paying` (at the
 * checkout, or the outcome is not known yet), `failed` or `requested`.
 */
export function useBooking() {
  const [postOnce] = useState(createPostOnce);
  const [id, setId] = useState(null);
  const { data: appointment, error } = useAppointment(id);

  async function book(booking) {
    setId(null);
    try {
      setId(rememberAppointment(await postOnce('/appointments', booking)).id);
      refreshBookings();
    } catch (failure) {
      // After a lost reply the slot stays on offer, so that the same booking can be sent again.
      if (failure.isRefusal) refreshBookings();
      throw failure;
    }
  }

  return { book, appointment, stage: stageOf(appointment, error) };
}

function stageOf(appointment, error) {
  if (error?.status === 404) return 'failed';
  if (!appointment || appointment.endedBy === 'client') return 'editing';
  return appointment.payBy ? 'paying' : 'requested';
}
