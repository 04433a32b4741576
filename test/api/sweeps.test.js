import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workerOptions } from '../../backend/jobs/runner.js';
import { before, DAY, HOUR, MINUTE } from '../../common/time.js';
import { act, createAppointment } from '../support/factories.js';
import { eventually, ok } from '../support/http.js';
import { unreadKinds } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const createTwo = async (fields) => [
  await createAppointment(world, fields),
  await createAppointment(world, fields),
];

const fieldOfEach = (bookings, field) =>
  Promise.all(
    bookings.map(
      async ({ client, appointment }) =>
        (await ok(client.get(`/appointments/${appointment.id}`)))[field],
    ),
  );

/** Runs the sweeps while every write to one appointment's row of `table` fails. */
async function sweepWithPoisoned(table, column, { appointment }) {
  await world.query(
    `ALTER TABLE ${table} ADD CONSTRAINT poison CHECK (${column} <> '${appointment.id}') NOT VALID`,
  );
  await world.runJobs().finally(() => world.query(`ALTER TABLE ${table} DROP CONSTRAINT poison`));
  assert.ok(
    world.logLines.some((line) => line.includes(appointment.id) && line.includes('poison')),
  );
}

test('a request that cannot be expired holds up no other, and is tried again', async () => {
  const bookings = await createTwo();
  world.clock.advance(DAY);
  await sweepWithPoisoned('appointments', 'id', bookings[0]);
  assert.deepEqual(await fieldOfEach(bookings, 'status'), ['requested', 'declined']);
  await world.runJobs();
  assert.deepEqual(await fieldOfEach(bookings, 'paymentStatus'), ['refunded', 'refunded']);
});

test('a payment whose outcome cannot be recorded holds up no other', async () => {
  const bookings = await createTwo();
  world.payments.mode = 'down';
  for (const { client, appointment } of bookings) await ok(act(client, appointment, 'cancel'));
  world.payments.mode = 'succeed';
  world.clock.advance(MINUTE);
  await sweepWithPoisoned('payment_calls', 'appointment_id', bookings[0]);
  assert.deepEqual(await fieldOfEach(bookings, 'isSettling'), [true, false]);
  await world.runJobs();
  assert.deepEqual(await fieldOfEach(bookings, 'isSettling'), [false, false]);
});

test('a reminder that cannot be sent holds up no other', async () => {
  const [poisoned, { client, appointment }] = await createTwo({ status: 'confirmed' });
  world.clock.set(before(appointment.startAt, DAY));
  await sweepWithPoisoned('appointments', 'id', poisoned);
  assert.ok((await unreadKinds(client, appointment)).includes('reminder.day'));
});

test('a hung payment service holds one worker, and requests still expire', async () => {
  const bookings = await createTwo();
  let calls = 0;
  const payments = { send: () => new Promise(() => calls++) };
  const { taskList } = workerOptions({ ...world.context, payments });

  world.clock.advance(DAY);
  await taskList.expireRequests();
  assert.deepEqual(await fieldOfEach(bookings, 'status'), ['declined', 'declined']);
  taskList.retryPaymentCalls();
  await eventually(() => assert.equal(calls, 2));
  world.clock.advance(HOUR);
  await taskList.retryPaymentCalls();
  assert.equal(calls, 2);

  await world.runJobs();
  assert.deepEqual(await fieldOfEach(bookings, 'paymentStatus'), ['refunded', 'refunded']);
});
