import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createEventChannel } from './eventChannel.js';

const MAX_EVENT_BYTES = 256 * 1024;

/** For commands, which serve no sockets. Apps catch up when they next fetch. */
export const NO_SOCKETS = { emit() {}, disconnect() {} };

/** Reaches sockets on every server process. A room is a user's id, a session's or a socket's. */
export function createRealtime({ db, cipher, log, settings }) {
  // Events and sign-outs were missed. An app that reconnects is checked again, and catches up.
  const channel = createEventChannel(db, () =>
    io.of('/').sockets.forEach((socket) => socket.conn.close()),
  );
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    cors: { origin: settings.PUBLIC_URL },
    adapter: createAdapter(channel, {
      errorHandler: (error) => log.failure('An event did not cross processes', error),
    }),
  });

  // Socket.IO would read an empty list of rooms as "everyone".
  const deliver = (rooms, event, payload) =>
    rooms.length > 0 && io.local.to(rooms).emit(event, payload);
  io.on('deliver', (sealed) =>
    cipher.openJson(Buffer.from(sealed, 'base64')).forEach((each) => deliver(...each)),
  );

  // Events made together, such as a message and its notice, cross to other processes together.
  // They pass through the database, so they are sealed like stored words.
  const outgoing = [];
  const publish = () =>
    io.serverSideEmit('deliver', cipher.sealJson(outgoing.splice(0)).toString('base64'));

  return {
    io,
    /** Call after the commit, so that nobody hears of what is then rolled back. */
    emit(rooms, event, payload) {
      deliver(rooms, event, payload);
      if (outgoing.length === 0) queueMicrotask(publish);
      outgoing.push([rooms, event, payload]);
    },
    disconnect(room) {
      // The adapter would wait for the database before it closed this process's own sockets.
      io.local.in(room).disconnectSockets(true);
      // After the events made so far, which may tell the app why.
      queueMicrotask(() => io.in(room).disconnectSockets(true));
    },
  };
}
