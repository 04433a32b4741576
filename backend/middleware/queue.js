import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { SECOND } from '../../common/time.js';
import { MAX_QUEUED, QUEUES } from '../config/queues.js';
import { createFairQueue } from '../utils/fairQueue.js';
import { callerOf } from './rateLimit.js';

const MAX_STALL = 30 * SECOND;

const queues = Object.fromEntries(
  Object.entries(QUEUES).map(([name, atOnce]) => [name, createFairQueue(atOnce, MAX_QUEUED)]),
);

/**
 * Answers in the request's turn in one of config/queues.js. The last of `steps` is the handler. Any
 * before it read the body, which until then stays with the sender and out of our memory.
 */
export function queued(name, ...steps) {
  const handler = steps.pop();
  return (req, res) =>
    queues[name](req.user?.id ?? callerOf(req), async () => {
      if (req.socket.destroyed) return;
      const closed = finished(res).catch(() => {});
      // Whoever stops sending or receiving must not keep the turn.
      req.setTimeout(MAX_STALL);
      for (const step of steps) await Promise.race([promisify(step)(req, res), closed]);
      if (res.destroyed) return;
      // Our own work on a body can be silent for longer.
      if (steps.length > 0) res.setTimeout(0);
      await handler(req, res);
      res.setTimeout(MAX_STALL);
      await closed;
    });
}
