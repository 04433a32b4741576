import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { Server } from 'socket.io';

const MAX_EVENT_BYTES = 256 * 1024;

/** For commands, which serve no sockets. Apps catch up when they next fetch. */
export const NO_SOCKETS = { emit() {}, disconnect() {} };

/** The adapter never gives back a listener that has dropped, so it must not take one of the pool's. */
const withOwnListener = (pool, connectionString) => ({
  query: (text, values) => pool.query(text, values),
  async connect() {
    const listener = new pg.Client({ connectionString, keepAlive: true }).on('error', () => {});
    await listener.connect();
    return Object.assign(listener, { release: () => listener.end() });
  },
});

/** Reaches sockets on every server process. A room is a user's id, a session's or a socket's. */
export function createRealtime({ db, cipher, log, settings }) {
  const io = new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    cors: { origin: settings.PUBLIC_URL },
    adapter: createAdapter(withOwnListener(db.pool, settings.DATABASE_URL), {
      errorHandler: (error) => log.failure('An event did not cross processes', error),
    }),
  });

  // Socket.IO would read an empty list of rooms as "everyone".
  const deliver = (rooms, event, payload) =>
    rooms.length > 0 && io.local.to(rooms).emit(event, payload);
  io.on('deliver', (sealed) => deliver(...JSON.parse(cipher.open(Buffer.from(sealed, 'base64')))));

  return {
    io,
    /** Call after the commit, so that nobody hears of what is then rolled back. */
    emit(rooms, event, payload) {
      deliver(rooms, event, payload);
      // What crosses processes passes through the database, so it is sealed like stored words.
      io.serverSideEmit(
        'deliver',
        cipher.seal(JSON.stringify([rooms, event, payload])).toString('base64'),
      );
    },
    disconnect: (room) => io.in(room).disconnectSockets(true),
  };
}
