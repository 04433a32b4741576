import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { api } from '../services/api';
import { refreshBookings, rememberAppointment, useAppointment } from './useAppointments';

/**
 * One booking, from Pay until the payment is held. `stage` is `editing`, `paying` (at the
 * checkout, or the outcome is not known yet), `failed` or `requested`.
 */
export function useBooking() {
  const attempt = useRef(null);
  const [id, setId] = useState(null);
  const { data: appointment, error } = useAppointment(id);

  async function book(booking) {
    // Sending the same booking again after a lost reply reuses its key, and so books once.
    const content = JSON.stringify(booking);
    if (attempt.current?.content !== content) attempt.current = { content, key: randomUUID() };
    setId(null);
    try {
      const headers = { 'Idempotency-Key': attempt.current.key };
      setId(rememberAppointment(await api.post('/appointments', booking, { headers })).id);
      attempt.current = null;
    } catch (failure) {
      if (failure.isRefusal) attempt.current = null;
      throw failure;
    } finally {
      if (!attempt.current) refreshBookings();
    }
  }

  return { book, appointment, stage: stageOf(appointment, error) };
}

function stageOf(appointment, error) {
  if (error?.status === 404) return 'failed';
  if (!appointment || appointment.endedBy === 'client') return 'editing';
  return appointment.payBy ? 'paying' : 'requested';
}
