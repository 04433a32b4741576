import { MINUTE, SECOND } from '../../common/time.js';
import { api } from '../services/api';
import { copyFromLists, refresh, replaceResource, useList, useResource } from './useServerData';

const pathOf = (id) => `/appointments/${id}`;

export const useAppointments = (when) =>
  useList('/appointments', { params: { when }, keepOffline: true });

export const useAppointment = (id) =>
  useResource(pathOf(id), {
    ...copyFromLists('/appointments', id),
    enabled: Boolean(id),
    keepOffline: true,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !state.error?.isRefusal && (state.data?.isSettling ? 2 : 30) * SECOND,
  });

// Each slot states refund terms, so an old copy must never be shown.
export const useMoveSlots = (id) =>
  useResource(`${pathOf(id)}/slots`, { gcTime: 0, refetchInterval: MINUTE });

export const useConflictMatches = (id) =>
  useResource(`${pathOf(id)}/conflict-matches`, { gcTime: 0 });

export const useAlternatives = (id) => useResource(`${pathOf(id)}/alternatives`);

export function rememberAppointment(appointment) {
  replaceResource(pathOf(appointment.id), appointment);
  return appointment;
}

/** Even a refused action shows that something has changed, so this follows every try. */
export const refreshBookings = () =>
  refresh('/appointments', '/lawyers', '/me/payouts', '/me/availability');

export async function actOnAppointment({ id }, action, body = {}) {
  try {
    const reply = await api.post(`${pathOf(id)}/${action}`, body);
    if (action !== 'review') rememberAppointment(reply);
  } finally {
    refreshBookings();
  }
}
