import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import PQueue from 'p-queue';
import { enqueue } from '../../../backend/queries/operations/jobs.js';
import { createRandom } from '../../../bench/population/random.js';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../../common/time.js';
import { START } from '../clock.js';
import { payOut } from '../factories.js';
import { allPages, eventually, ok } from '../http.js';
import { startWorld } from '../world.js';
import { assertNothingPaidEarly, readBooks } from './books.js';
import { createModel } from './model.js';
import { createPeople } from './people.js';
import { ACTIONS, endOf } from './rules.js';
import { CRASH_POINTS, createServers } from './servers.js';
import { leadClock } from './sharedClock.js';
import { createTraffic } from './traffic.js';
import { FAULTS, startUnreliablePayments } from './unreliablePayments.js';

const REQUESTS_AT_ONCE = 16;
const MAX_ROUNDS = 400;
const STEPS = [3 * SECOND, 20 * SECOND, MINUTE, 15 * MINUTE, 3 * HOUR, 11 * HOUR, DAY];

/** A run goes on until each of these has happened, so it cannot pass by missing one. */
const MUST_HAPPEN = [
  ...Object.keys(ACTIONS),
  ...[...Object.keys(FAULTS), 'refuses a hold', 'refuses a capture'].map((it) => `service ${it}`),
  ...['client', 'lawyer', 'deadline', 'payment', 'suspension'].map((it) => `ended by ${it}`),
  ...['slot_taken', 'client_busy', 'payment_refused'].map((it) => `booking refused: ${it}`),
  ...['checkout paid', 'checkout declined', 'client deleted', 'lawyer deleted'],
  ...['dispute refunded', 'stuck payment: refund', 'payout', 'request cut off'],
];

/** Moves on by a step, or to the very second of some booking's next deadline. */
function moveClock({ world: { clock }, model, random }) {
  const now = clock.now().getTime();
  const deadlines = model
    .open()
    .flatMap(({ states: [state] }) => [state.refundBy, state.answerBy, state.start, endOf(state)])
    .filter((time) => time > now && time < now + 6 * HOUR);
  clock.set((random.chance(0.2) && random.pick(deadlines)) || now + random.pick(STEPS));
}

// The queue's own timers run on real time.
const queueSweeps = ({ context }) =>
  Promise.all(['expireRequests', 'retryPaymentCalls'].map((job) => enqueue(context.db, job)));

async function drain(world, moderator) {
  world.clock.set(after(world.clock.now(), 7 * DAY));
  await eventually(async () => {
    world.clock.set(after(world.clock.now(), MINUTE));
    await queueSweeps(world);
    const unfinished = await world.query(`
      SELECT appointment_id FROM payment_calls WHERE closed_at IS NULL
      UNION SELECT id FROM appointments WHERE status = 'requested'`);
    assert.deepEqual(unfinished, [], 'The jobs did not drain');
  }, 2 * MINUTE);
  for (const balance of await allPages(moderator, '/moderation/balances'))
    await ok(payOut(moderator, balance, balance.owedCents, { number: balance.nextNumber }));
}

async function play(parts, bookings, missing) {
  const { world, servers, payments, model, random, count } = parts;
  const perRound = Math.max(8, Math.round(bookings / 100));
  const people = await createPeople(parts, Math.round(0.75 * perRound));
  const planRound = createTraffic(parts, people);
  const queue = new PQueue({ concurrency: REQUESTS_AT_ONCE });

  for (let round = 0; model.all().length < bookings || missing().length > 0; round += 1) {
    assert.ok(round < MAX_ROUNDS, `These never happened: ${missing().join(', ')}`);
    count('round');
    payments.isDown = random.chance(payments.isDown ? 0.5 : 0.04);
    servers.doomNext(model.all().length / bookings);
    await queueSweeps(world);
    await queue.addAll(planRound(perRound)).finally(() => queue.clear());
    people.tellModel();
    await model.check();
    await assertNothingPaidEarly(parts);
    moveClock(parts);
  }

  payments.isDown = false;
  await drain(world, people.moderator);
  await model.check(model.all());
  return readBooks(parts);
}

/**
 * Plays rounds of simultaneous requests until there are `bookings` bookings and `kills` dead servers,
 * then lets the jobs drain. Gives the `books`, a `tally` of what happened, and the servers' `errors`.
 */
export async function simulate({ seed, bookings, kills }) {
  const tally = {};
  const count = (name) => (tally[name] = (tally[name] ?? 0) + 1);
  const crashPoints = CRASH_POINTS.slice(0, kills);
  const required = [...MUST_HAPPEN, ...crashPoints.map((point) => `killed: ${point}`)];
  const missing = () => required.filter((name) => !tally[name]);

  const clockFile = join(tmpdir(), `counselhall-clock-${randomUUID()}`);
  const clock = leadClock(clockFile, START);

  const parts = { random: createRandom(seed), count };
  try {
    parts.payments = await startUnreliablePayments({ random: createRandom(seed + 1), count });
    parts.world = await startWorld({ clock, environment: { PAYMENTS_URL: parts.payments.url } });
    parts.model = createModel(parts);
    const environment = { ...parts.world.environment, CLOCK_FILE: clockFile };
    parts.servers = createServers({
      environment,
      crashPoints,
      random: createRandom(seed + 2),
      count,
    });
    await parts.servers.start();
    const books = await play(parts, bookings, missing);
    const logged = await parts.servers.stop();
    return { books, tally, errors: logged.filter((line) => !line.includes('has no outcome yet')) };
  } finally {
    await parts.servers?.stop();
    await parts.world?.stop();
    parts.payments?.stop();
    rmSync(clockFile);
  }
}
