import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import {
  CALLS_AT_ONCE,
  retryPaymentCalls,
} from '../../backend/services/payments/paymentService.js';
import { MINUTE } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
  setStatus,
} from '../support/factories.js';
import { eventually, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

async function sweep() {
  world.payments.mode = 'succeed';
  world.clock.advance(MINUTE);
  await retryPaymentCalls(world.context);
}

for (const [stage, present, action, expected] of [
  ['checkout', 'released', null, 'removed'],
  ['checkout', 'failed', 'cancel', 'cancelled refunded'],
  ['requested', 'released', 'accept', 'cancelled failed'],
  ['requested', 'failed', 'accept', 'cancelled failed'],
  ['requested', 'refunded', 'accept', 'cancelled failed'],
  ['requested', 'captured', 'cancel', 'cancelled refunded'],
  ['confirmed', 'released', 'cancel', 'cancelled refunded'],
  // Here "failed" can as well mean that the money was not given back.
  ['requested', 'failed', 'cancel', 'cancelled held, still trying'],
  ['confirmed', 'failed', 'cancel', 'cancelled captured, still trying'],
]) {
  test(`${stage}: ${action ?? 'a poll'} answered with the present status "${present}" gives ${expected}`, async (t) => {
    const { payments } = world;
    if (stage === 'checkout') payments.mode = stage;
    const status = stage === 'confirmed' ? stage : 'requested';
    const { client, lawyer, appointment } = await createAppointment(world, { status });
    const payment = Object.assign(payments.books.get(appointment.paymentId), { status: present });
    const { send } = payments;
    t.mock.method(payments, 'send', async (...call) => {
      if (present !== 'failed') await send(...call);
      return payment;
    });

    await (action ? act(action === 'accept' ? lawyer : client, appointment, action) : sweep());
    const { body } = await client.get(`/appointments/${appointment.id}`);
    const [openCall] = await world.query(
      'SELECT id FROM payment_calls WHERE appointment_id = $1 AND closed_at IS NULL',
      appointment.id,
    );
    const shown = body.error ? 'removed' : `${body.status} ${body.paymentStatus}`;
    assert.equal(openCall ? `${shown}, still trying` : shown, expected);
  });
}

for (const [mode, answer] of [
  ['succeed', 'held'],
  ['refuseHold', 'payment_refused'],
]) {
  test(`a second tap while the hold is in flight also gets "${answer}"`, async (t) => {
    const [client, lawyer] = [await createClient(world), await createLawyer(world)];
    world.payments.mode = mode;
    const gate = new EventEmitter();
    const { send } = world.payments;
    const holds = t.mock.method(world.payments, 'send', (...call) =>
      once(gate, 'open').then(() => send(...call)),
    ).mock;
    const reads = t.mock.method(world.context.db, 'row').mock;
    const pay = () => book(client, lawyer, { startAt: MONDAY_9 }, { 'Idempotency-Key': 'tap' });

    const taps = [pay(), pay()];
    await eventually(() => {
      assert.equal(holds.callCount(), 1);
      assert.ok(reads.calls.some(({ arguments: [{ text }] }) => /AND is_under_way/.test(text)));
    });
    gate.emit('open');
    for (const { body } of await Promise.all(taps))
      assert.equal(body.paymentStatus ?? body.error.code, answer);
    assert.equal(holds.callCount(), 1);
  });
}

test('a hold that is learnt of after the 15 minutes never reaches the lawyer', async () => {
  world.payments.mode = 'checkout';
  const { lawyer, appointment } = await createAppointment(world);
  world.payments.finishCheckout(appointment.paymentId, 'held');
  world.clock.advance(14 * MINUTE);
  await sweep();
  await refused(404, lawyer.get(`/appointments/${appointment.id}`));
  await world.runJobs();
  assert.equal(world.payments.books.get(appointment.paymentId).status, 'released');
});

test('a charge that is still under way can be disputed', async () => {
  const { client, lawyer, appointment } = await createAppointment(world);
  world.payments.mode = 'loseReply';
  await ok(act(lawyer, appointment, 'accept'));
  world.clock.set(appointment.endAt);
  assert.equal((await ok(act(client, appointment, 'dispute'))).dispute, 'open');
});

test('a refund that is still under way cannot be disputed', async (t) => {
  const { client, lawyer, appointment } = await createAppointment(world);
  world.payments.mode = 'loseReply';
  await ok(act(lawyer, appointment, 'accept'));
  world.clock.set(appointment.endAt);
  world.payments.mode = 'succeed';
  t.mock.method(world.payments, 'send', async () => ({ status: 'captured' }));
  const moderator = await createModerator(world);
  const path = `/moderation/payments/${appointment.id}/refund`;
  assert.equal((await ok(moderator.post(path, { reason: 'It is stuck.' }))).state, 'captured');
  await refused(409, act(client, appointment, 'dispute'));
});

test('a suspension sends a few calls at once, and leaves the rest to the sweep', async () => {
  const client = await createClient(world);
  const lawyer = await createLawyer(world, { rules: ALL_WEEK });
  const paymentIds = [];
  while (paymentIds.length < CALLS_AT_ONCE + 2)
    paymentIds.push((await ok(book(client, lawyer))).paymentId);
  const stillHeld = () => paymentIds.filter((id) => world.payments.books.get(id).status === 'held');

  await ok(setStatus(world, lawyer, 'suspended', 'Struck off.'));
  assert.equal(stillHeld().length, 2);
  await sweep();
  assert.deepEqual(stillHeld(), []);
});
