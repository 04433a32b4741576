/**
 * Runs `work(tx)` in one transaction. `tx` is the context with its `db` bound to the transaction,
 * plus `afterCommit(step)` for whatever must not hold a lock, such as a network call. Each step is
 * given the outer context. A step that fails is logged and left to the sweeps.
 */
export async function inTransaction(context, work) {
  if (context.afterCommit) return work(context);

  const steps = [];
  const afterCommit = (step) => steps.push(step);
  const result = await context.db.transaction((db) => work({ ...context, db, afterCommit }));
  await Promise.all(
    steps.map(async (step) => {
      try {
        await step(context);
      } catch (error) {
        context.log.failure('A step after a commit failed', error);
      }
    }),
  );
  return result;
}

/** A `tx` for work that stores all in one statement, and so can save a BEGIN and a COMMIT. */
export const inOneStatement = (context) => ({ ...context, afterCommit: (step) => step(context) });
