import { io } from 'socket.io-client';
import { SECOND } from '../../common/time.js';
import { stopAll } from '../utils/stopAll';
import { RequestError, SERVER_URL } from './api';
import { onComingBack } from './queryClient';

const ACKNOWLEDGE_WITHIN = 15 * SECOND;
const RETRY_REFUSED_AFTER = 3 * SECOND;

let createSocket = (auth) =>
  // Without long polling, a load balancer needs no sticky sessions.
  io(SERVER_URL || undefined, {
    auth,
    transports: ['websocket'],
    reconnectionDelayMax: 15 * SECOND,
  });

/** Lets an entry point hand in another way to connect. */
export function setSocketFactory(factory) {
  createSocket = factory;
}

let socket = null;
const listeners = new Set();

const announce = (event, payload) =>
  listeners.forEach((each) => each.event === event && each.listener(payload));

/** Hears `event` across reconnects and sessions. "connect" fires on every reconnect too. */
export function onSocketEvent(event, listener) {
  const entry = { event, listener };
  listeners.add(entry);
  return () => {
    listeners.delete(entry);
  };
}

function closeSocket() {
  const closing = socket;
  socket = null;
  closing?.disconnect();
}

/** Skips what is left of the backoff, for when the network or the app has just come back. */
function reconnectNow() {
  if (socket && !socket.connected) socket.disconnect().connect();
}

/** Keeps a socket open. Gives the function that closes it. */
export function openSocket(auth, onRefused) {
  closeSocket();
  const opened = createSocket(auth);
  socket = opened;
  // Socket.IO retries a lost connection by itself, but not one that the server ended or refused.
  const revive = () => socket === opened && !opened.active && opened.connect();

  opened.onAny(announce);
  opened.on('connect', () => announce('connect'));
  opened.on('disconnect', () => {
    announce('disconnect');
    revive();
  });
  opened.on('connect_error', ({ data }) =>
    data?.status === 401 ? onRefused() : setTimeout(revive, RETRY_REFUSED_AFTER),
  );

  const stops = [onComingBack(reconnectNow), closeSocket];
  return () => stopAll(stops);
}

/** Sends an event and resolves with its acknowledgement, or rejects with a RequestError. */
export async function sendEvent(event, payload) {
  if (!socket?.connected) throw new RequestError();
  const reply = await socket
    .timeout(ACKNOWLEDGE_WITHIN)
    .emitWithAck(event, payload)
    .catch(() => {
      throw new RequestError();
    });
  if (reply?.error) throw new RequestError({ status: reply.status, ...reply.error });
  return reply;
}
