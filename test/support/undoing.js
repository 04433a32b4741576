import { randomUUID } from 'node:crypto';
import PQueue from 'p-queue';

const UNDO = Symbol('undo');

/** A database on the one connection of a transaction's `db`. Its own transactions are savepoints. */
function nestedIn(db) {
  const statements = new PQueue({ concurrency: 1 });
  const rows = (query) => statements.add(() => db.rows(query));
  const row = (query) => statements.add(() => db.row(query));
  async function transaction(work) {
    const savepoint = `"${randomUUID()}"`;
    await rows({ text: `SAVEPOINT ${savepoint}` });
    try {
      return await work({ rows, row });
    } catch (error) {
      await rows({ text: `ROLLBACK TO ${savepoint}` });
      throw error;
    }
  }
  return { rows, row, transaction };
}

/** Runs `work`, then takes back all that the server stored meanwhile. Calls can nest, not overlap. */
export async function undoing({ context }, work) {
  const outer = context.db;
  let result;
  try {
    await outer.transaction(async (db) => {
      context.db = { ...outer, ...nestedIn(db) };
      result = await work();
      await context.background.settled();
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) throw error;
  } finally {
    context.db = outer;
  }
  return result;
}
