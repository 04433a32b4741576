import pg from 'pg';
import { SECOND } from '../../common/time.js';
import { unavailable } from '../utils/errors.js';

const { builtins } = pg.types;

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, Number);
// A date has no zone, so it must not become an instant.
types.setTypeParser(builtins.DATE, String);

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// SQLSTATEs: connection, a prepared statement outdated by a migration, read-only after a failover,
// login refused, no such database, rolled back, out of resources, intervention or time-out, system.
const isOutage = (error) =>
  !(error instanceof pg.DatabaseError) || /^(08|0A000|25006|28|3D|40|53|57|58)/.test(error.code);

const outage = (cause) =>
  unavailable('The service is unavailable just now. Try again in a moment.', { cause });

// Each prepared statement holds memory in every connection that has run it.
const MAX_PREPARED = 500;
const preparedNames = new Map();

function preparedName(text) {
  if (!preparedNames.has(text) && preparedNames.size < MAX_PREPARED)
    preparedNames.set(text, `statement ${preparedNames.size}`);
  return preparedNames.get(text);
}

/** `rows` and `row` prepare and run a `sql` template, and name the columns in camelCase. */
function queryable(connection) {
  async function rows({ text, values, isPlannedEachTime }) {
    const name = values?.length > 0 && !isPlannedEachTime ? preparedName(text) : undefined;
    const result = await connection
      .query({ name, text, values, rowMode: 'array' })
      .catch((error) => {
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

const SESSION_SETTINGS = [
  // Our statements are short: compiling one, or starting workers for it, costs more than it saves.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // With less, a search's bitmap of matches turns lossy, and whole pages are read again.
  'work_mem=16MB',
  // Frees the locks of a server whose machine has vanished.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=4',
];

/** Connections are named after `keyId`, the key that this process seals with, for rotation to see. */
export function createDatabase({ connectionString, keyId, statementTimeout = 0 }, log) {
  const config = {
    connectionString,
    application_name: `counselhall ${keyId}`,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  };
  const pool = new pg.Pool({
    ...config,
    statement_timeout: statementTimeout,
    // For a database that has fallen silent, and so cannot report its own time-out.
    query_timeout: statementTimeout * 1.1,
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
      // A silent database would keep ROLLBACK waiting too. Closing the connection has its effect.
      isBroken = error.status === 503;
      if (!isBroken) await connection.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      connection.release(isBroken);
    }
  }

  /** A connection outside the pool and its time limits. The caller ends it. */
  async function connectAlone() {
    const connection = new pg.Client(config).on('error', noteDrop);
    await connection.connect();
    return connection;
  }

  return { ...queryable(pool), transaction, pool, connectAlone, close: () => pool.end() };
}
