import assert from 'node:assert/strict';
import { inTransaction } from '../../backend/utils/transaction.js';
import { eventually } from './http.js';

/**
 * Runs `first(tx)`. Only once `second()` waits for its locks does it run `rest(tx)` and commit.
 * Gives the second's result.
 */
export async function racing(world, first, second, rest) {
  let result;
  await inTransaction(world.context, async (tx) => {
    await first(tx);
    result = second();
    await eventually(async () => {
      const waiting = await world.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      assert.ok(waiting.length > 0);
    });
    await rest?.(tx);
  });
  return result;
}
