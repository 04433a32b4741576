import { limitReached } from '../utils/errors.js';
import { countValues } from '../utils/jsonSize.js';
import { addTo } from '../utils/sums.js';

const MAX_WAITING_BYTES = 32 * 1024 * 1024;
// So that tiny events are bounded too, at 8,192.
const LEAST_EVENT_BYTES = 4 * 1024;
const BYTES_PER_VALUE = 64;

// By account, so that opening more sockets buys no more memory.
const waitingBytes = new Map();

/**
 * Makes a socket's events take turns, so that they are stored in the order they were sent. Gives
 * `inTurn(work)`, to be called as each event arrives. It rejects at once when too much is waiting.
 */
export function createBacklog(socket) {
  const { id } = socket.data.user;
  let previous = Promise.resolve();
  let arrivedBytes = 0;
  socket.conn.on('packet', ({ data = '' }) => {
    arrivedBytes += data.length + BYTES_PER_VALUE * countValues(String(data));
  });

  return async function inTurn(work) {
    const bytes = Math.max(arrivedBytes, LEAST_EVENT_BYTES);
    arrivedBytes = 0;
    if ((waitingBytes.get(id) ?? 0) + bytes > MAX_WAITING_BYTES)
      throw limitReached('Too much was sent at once. Try again in a moment.');
    addTo(waitingBytes, id, bytes);
    const result = previous.then(work).finally(() => {
      if (addTo(waitingBytes, id, -bytes).get(id) === 0) waitingBytes.delete(id);
    });
    previous = result.catch(() => {});
    return result;
  };
}
