import { createAdapters } from '../../../backend/adapters/index.js';
import { createPaymentClient } from '../../../backend/adapters/payments.js';
import { createLogger } from '../../../backend/config/logger.js';
import { readSettings } from '../../../backend/config/settings.js';
import { runAsProcess, startService } from '../../../backend/lifecycle.js';
import { followClock } from './sharedClock.js';

// The real server on a shared clock. After SIGUSR2 it is killed when it next reaches CRASH_POINT.

const { CLOCK_FILE, CRASH_POINT } = process.env;
const PAYMENT_TIMEOUT = 300;

let isDoomed = false;
process.on('SIGUSR2', () => (isDoomed = true));

function reach(point) {
  if (isDoomed && point === CRASH_POINT) process.kill(process.pid, 'SIGKILL');
}

const watchCalls = (payments) => ({
  ...payments,
  async send(kind, ...rest) {
    reach(`${kind} committed`);
    const reply = await payments.send(kind, ...rest);
    reach(`${kind} answered`);
    return reply;
  },
});

const watchCommits = (transaction) => (work) =>
  transaction(async (db) => {
    const result = await work(db);
    if (!isDoomed) return result;
    const written = await db.rows({
      text: 'SELECT kind, outcome FROM payment_calls WHERE xmin = pg_current_xact_id()::xid',
    });
    for (const { kind, outcome } of written)
      reach(`${kind} ${outcome === 'unknown' ? 'written' : 'recorded'}`);
    return result;
  });

await runAsProcess(async () => {
  const settings = readSettings(process.env);
  const service = await startService({
    settings,
    adapters: {
      ...createAdapters(settings),
      clock: followClock(CLOCK_FILE),
      log: createLogger({ level: 'error' }),
      mail: null,
      payments: watchCalls(createPaymentClient(settings, PAYMENT_TIMEOUT)),
    },
  });
  const { db } = service.context;
  db.transaction = watchCommits(db.transaction);
  return service;
});
