import { openURL } from 'expo-linking';
import { api } from '../api';

/** A phone's browser is not signed in, so it is handed a ticket. */
export async function openCall(appointmentId) {
  const { url } = await api.post(`/calls/${appointmentId}/ticket`, {});
  await openURL(url);
}
