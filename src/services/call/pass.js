import { api } from '../api';

const keyOf = (appointmentId) => `callPass:${appointmentId}`;

const ticketInAddress = () => window.location.hash.slice(1);

export const wasOpenedByApp = (appointmentId) =>
  Boolean(ticketInAddress() || sessionStorage.getItem(keyOf(appointmentId)));

/** This tab's pass to the room, for which a ticket in the address is traded first. */
export async function obtainPass(appointmentId) {
  const ticket = ticketInAddress();
  if (ticket) {
    const { callPass } = await api.post(`/calls/${appointmentId}/pass`, { ticket });
    sessionStorage.setItem(keyOf(appointmentId), callPass);
    window.history.replaceState(null, '', window.location.pathname);
  }
  return sessionStorage.getItem(keyOf(appointmentId));
}

export const forgetPass = (appointmentId) => sessionStorage.removeItem(keyOf(appointmentId));
