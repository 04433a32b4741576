import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent, openSocket } from '../services/socket';
import { expireSession, leaveDevice, useSessionStore } from '../stores/sessionStore';

/** Keeps the session's socket open for as long as the caller is mounted. */
export function useSocketConnection() {
  const token = useSessionStore((session) => session.token);
  useSocketEvent('account:deleted', leaveDevice);
  useEffect(() => openSocket({ token }, expireSession), [token]);
}

export function useSocketEvent(event, listener) {
  const hear = useEffectEvent(listener);
  useEffect(() => onSocketEvent(event, (payload) => hear(payload)), [event]);
}
