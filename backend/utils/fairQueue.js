import { limitReached, unavailable } from './errors.js';
import { createTurns } from './turns.js';

/**
 * Gives `enqueue(owner, work)`. Work passes through its owner's own queue into the shared one, so
 * nobody waits behind more than a few of anyone else's. Both bounds are `{each, all}`.
 */
export function createFairQueue(atOnce, maxQueued) {
  const inSharedTurn = createTurns(atOnce.all);
  const lanes = new Map();
  let queued = 0;

  return async function enqueue(owner, work) {
    const lane = lanes.get(owner) ?? { inTurn: createTurns(atOnce.each), queued: 0 };
    if (lane.queued >= maxQueued.each)
      throw limitReached('Too many of your requests are waiting. Try again when they are done.');
    if (queued >= maxQueued.all) throw unavailable('The server is busy. Try again in a minute.');

    lanes.set(owner, lane);
    lane.queued += 1;
    queued += 1;
    try {
      return await lane.inTurn(() => inSharedTurn(work));
    } finally {
      lane.queued -= 1;
      queued -= 1;
      if (lane.queued === 0) lanes.delete(owner);
    }
  };
}
