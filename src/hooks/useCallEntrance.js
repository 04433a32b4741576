import { openCall } from '../services/call/entrance';
import { useAction } from './useAction';
import { refresh } from './useServerData';
import { useSocketEvent } from './useSocket';

/** The action that opens an appointment's call. Meanwhile, who has joined is kept up to date. */
export function useCallEntrance(id) {
  useSocketEvent('call:attended', ({ appointmentId }) => refresh(`/appointments/${appointmentId}`));
  return useAction(() => openCall(id));
}
