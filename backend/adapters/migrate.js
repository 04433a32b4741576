import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { SettingsError } from '../config/settings.js';

const MIGRATIONS = fileURLToPath(new URL('../migrations', import.meta.url));
const OLDEST_POSTGRES = 15;

const quiet = () => {};

async function requireFitDatabase(connection) {
  const show = async (name) => (await connection.query(`SHOW ${name}`)).rows[0][name];
  if (parseInt(await show('server_version'), 10) < OLDEST_POSTGRES)
    throw new SettingsError([`DATABASE_URL must name PostgreSQL ${OLDEST_POSTGRES} or newer`]);
  if ((await show('server_encoding')) !== 'UTF8') {
    throw new SettingsError([
      'DATABASE_URL must name a UTF-8 database (createdb --encoding UTF8 --template template0)',
    ]);
  }
}

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate({ db, log }) {
  const connection = await db.connectAlone().catch((error) => {
    throw new SettingsError([`DATABASE_URL cannot be reached: ${error.message || error.code}`]);
  });
  try {
    await requireFitDatabase(connection);
    await connection.query(`SELECT pg_advisory_lock(hashtext('counselhall migrations'))`);
    const applied = await runner({
      dbClient: connection,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: quiet,
    });
    await runMigrations({ pgPool: db.pool, logger: new Logger(() => quiet) });
    if (applied.length > 0) log.info('Migrated', { migrations: applied.map(({ name }) => name) });
  } finally {
    // Closing the connection frees the lock.
    await connection.end();
  }
}
