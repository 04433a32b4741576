import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../../common/time.js';

const RETRY_DELAYS = [0.1, 1, 3, 10].map((seconds) => seconds * SECOND);

/**
 * What Socket.IO's PostgreSQL adapter is given in place of the pool. The adapter tries each event
 * once, never gives back a listener that has dropped, and does not say that it missed anything.
 * So this retries, listens on a connection of its own, and calls `onGap` once it listens again.
 */
export function createEventChannel(db, onGap) {
  let listener = null;
  let hasTried = false;

  async function query(text, values) {
    for (const delay of RETRY_DELAYS) {
      const result = await db.pool.query(text, values).catch(() => null);
      if (result) return result;
      await sleep(delay, null, { ref: false });
    }
    return db.pool.query(text, values);
  }

  async function connect() {
    const isAfterGap = hasTried;
    hasTried = true;
    const connection = await db.connectAlone();
    // A drop during LISTEN makes the adapter connect twice, which would deliver every event twice.
    listener?.removeAllListeners('end').end();
    listener = connection;
    return {
      release: () => connection.end(),
      removeAllListeners: (event) => connection.removeAllListeners(event),
      on: (event, handler) => connection.on(event, handler),
      async query(listen) {
        await connection.query(listen);
        if (isAfterGap) onGap();
      },
    };
  }

  return { query, connect };
}
