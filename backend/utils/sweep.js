import { inTransaction } from './transaction.js';

/**
 * Runs `handle(tx, row)` on each row that `lockNext(tx, skippedIds)` gives, a transaction for each.
 * A row that fails is skipped until the next sweep, so that it cannot hold up the rows behind it.
 */
export async function sweepRows(context, lockNext, handle) {
  const skippedIds = [];
  while (!context.background.isAborted()) {
    let row;
    try {
      await inTransaction(context, async (tx) => {
        row = await lockNext(tx, skippedIds);
        if (row) await handle(tx, row);
      });
    } catch (error) {
      if (!row) throw error;
      context.log.failure('A sweep skipped a row', error, { id: row.id });
      skippedIds.push(row.id);
    }
    if (!row) return;
  }
}
