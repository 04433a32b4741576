import { setImmediate as nextTurn } from 'node:timers/promises';
import PQueue from 'p-queue';

const TURN_MS = 10;

/** Maps one item after another, and lets other requests run every few milliseconds. */
export async function mapInTurns(items, work) {
  const results = [];
  let since = -Infinity;
  for (const item of items) {
    if (performance.now() - since > TURN_MS) {
      await nextTurn();
      since = performance.now();
    }
    results.push(await work(item));
  }
  return results;
}

/** Joins chunks as they come, letting other requests run in between. One big copy would stall them. */
export async function joinInTurns(chunks, mostBytes) {
  const whole = Buffer.alloc(mostBytes);
  let length = 0;
  for await (const chunk of chunks) {
    whole.set(chunk, length);
    length += chunk.length;
    await nextTurn();
  }
  return whole.subarray(0, length);
}

/** Gives `inTurn(work)`, which lets only so many run at once. */
export function createTurns(concurrency) {
  const queue = new PQueue({ concurrency });
  // p-queue keeps finished tasks for a while, so it must not be given one that holds a file.
  const waitForTurn = () => new Promise((enter) => queue.add(() => new Promise(enter)));

  return async function inTurn(work) {
    const leave = await waitForTurn();
    try {
      return await work();
    } finally {
      leave();
    }
  };
}
