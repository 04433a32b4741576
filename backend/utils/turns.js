import { setImmediate as nextTurn } from 'node:timers/promises';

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
