import pg from 'pg';
import { SECOND } from '../../common/time.js';
import { unavailable } from '../utils/errors.js';

const { builtins } = pg.types;

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
// A date has no zone, so it must not become an instant.
types.setTypeParser(builtins.DATE, String);

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// SQLSTATE classes: connection, rolled back, out of resources, operator intervention.
const isOutage = (error) =>
  !(error instanceof pg.DatabaseError) || /^(08|40|53|57)/.test(error.code);

const outage = (cause) =>
  unavailable('The service is unavailable just now. Try again in a moment.', { cause });

/** `rows` and `row` run a `sql` template and name the columns in camelCase. */
function queryable(connection) {
  async function rows({ text, values }) {
    const result = await connection.query({ text, values, rowMode: 'array' }).catch((error) => {
      throw isOutage(error) ? outage(error) : error;
    });
    const names = result.fields.map((field) => camelCase(field.name));
    return result.rows.map((cells) => {
      const row = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row;
    });
  }
  return { rows, row: async (query) => (await rows(query))[0] ?? null };
}

export function createDatabase(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    // Our statements are short: compiling one, or starting workers for it, costs more than it saves.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
  });
  // Without listeners a dropped connection would end the process; the pool replaces it.
  const noteDrop = (error) => log.warn('A database connection dropped', { code: error.code });
  pool.on('error', () => {});
  pool.on('connect', (connection) => connection.on('error', noteDrop));

  async function transaction(work) {
    const connection = await pool.connect().catch((error) => {
      throw outage(error);
    });
    const db = queryable(connection);
    let isBroken = false;
    try {
      await db.rows({ text: 'BEGIN' });
      const result = await work(db);
      await db.rows({ text: 'COMMIT' });
      return result;
    } catch (error) {
      await connection.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      connection.release(isBroken);
    }
  }

  return { ...queryable(pool), transaction, pool, close: () => pool.end() };
}
