import { io } from 'socket.io-client';

/** A connected socket for a token or pass, closed when test `t` ends. `heard` lists `[event, payload]`. */
export function connectSocket(t, { url }, { token, callPass }, options) {
  const socket = io(url, {
    auth: { token, callPass },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  t.after(() => socket.disconnect());
  socket.heard = [];
  socket.onAny((event, payload) => socket.heard.push([event, payload]));
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
  });
}

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));
