import { randomBytes } from 'node:crypto';
import { Writable } from 'node:stream';
import { after, before, beforeEach } from 'node:test';
import { runOnce } from 'graphile-worker';
import { createAdapters } from '../../backend/adapters/index.js';
import { createLogger } from '../../backend/config/logger.js';
import { readSettings } from '../../backend/config/settings.js';
import { SWEEPS, workerOptions } from '../../backend/jobs/runner.js';
import { startService } from '../../backend/lifecycle.js';
import { databaseUrl, dropDatabase, ensureDatabase } from '../../dev/postgres.js';
import { createClock } from '../../dev/standIns/clock.js';
import { startStandIns } from '../../dev/standIns/index.js';
import { START } from './clock.js';
import { createCaller, freePort } from './http.js';

/** A fresh database and stand-ins, with the settings that point a server at them. */
export async function startSurroundings(overrides, keepsDatabase = false) {
  const paymentsToken = randomBytes(8).toString('hex');
  const standIns = await startStandIns({ paymentsToken });
  const port = await freePort();
  const environment = {
    DATABASE_URL: databaseUrl(`counselhall_test_${randomBytes(6).toString('hex')}`),
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    SMTP_URL: standIns.mailbox.url,
    MAIL_FROM: 'Counselhall <no-reply@counselhall.test>',
    ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
    PAYMENTS_URL: standIns.url,
    PAYMENTS_TOKEN: paymentsToken,
    ASSISTANT_URL: `${standIns.url}/v1`,
    ...(typeof overrides === 'function' ? overrides(standIns) : overrides),
  };
  await ensureDatabase(environment.DATABASE_URL).catch(async (error) => {
    await standIns.stop();
    throw error;
  });
  return {
    ...standIns,
    environment,
    url: environment.PUBLIC_URL,
    stop: () =>
      Promise.all([standIns.stop(), keepsDatabase || dropDatabase(environment.DATABASE_URL)]),
  };
}

/**
 * The real server in this process, on a clock that moves only when told to. `restore(url)` can
 * fill its database first.
 */
export async function startWorld({
  environment,
  keepsDatabase,
  restore,
  adapters,
  clock = createClock(START),
  ...options
} = {}) {
  const surroundings = await startSurroundings(environment, keepsDatabase);
  const settings = readSettings(surroundings.environment);
  const logLines = [];
  const stream = new Writable({
    write: (line, encoding, done) => done(null, logLines.push(String(line))),
  });
  async function giveUp(error) {
    await surroundings.stop();
    throw error;
  }
  await restore?.(settings.DATABASE_URL).catch(giveUp);
  const service = await startService({
    settings,
    adapters: { ...createAdapters(settings), clock, log: createLogger({ stream }), ...adapters },
    worksJobs: false,
    // Benchmarks load their data through a world.
    statementTimeout: 0,
    ...options,
  }).catch(giveUp);
  const { context } = service;

  return {
    ...surroundings,
    context,
    clock,
    logLines,
    stranger: createCaller(surroundings.url),
    query: (text, ...values) => context.db.rows({ text, values }),
    /** Runs every sweep once, then whatever is in the queue. */
    async runJobs() {
      for (const [, sweep] of SWEEPS) await sweep.run(context);
      await runOnce(workerOptions(context));
    },
    async stop() {
      await service.stop();
      await surroundings.stop();
    },
  };
}

/** One world for a test file. Each test starts at the same time, with the stand-ins working. */
export function useWorld(options) {
  const world = {};
  let started;
  const start = () =>
    (started ??= startWorld(options).then((parts) => Object.assign(world, parts)));
  before(start);
  beforeEach(async () => {
    await start();
    world.clock.reset();
    world.payments.mode = 'succeed';
    Object.assign(world.model, { mode: 'answer', reply: null });
    world.mailbox.refusalCode = null;
  });
  after(() => world.stop?.());
  return world;
}

/** Every row of every table as text, with byte strings decoded: what a stolen dump would show. */
export async function dumpDatabase(world) {
  const tables = await world.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const cells = [];
  for (const { name } of tables) {
    for (const row of await world.query(`SELECT * FROM ${name}`)) cells.push(...Object.values(row));
  }
  return cells
    .map((cell) => (Buffer.isBuffer(cell) ? cell.toString() : JSON.stringify(cell)))
    .join('\n');
}
