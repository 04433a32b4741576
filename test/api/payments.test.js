import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  act,
  book,
  createAppointment,
  createClient,
  createLawyer,
  slotStarts,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const view = (person, { id }) => person.get(`/appointments/${id}`);
const states = async (reply) => {
  const { status, paymentStatus } = await ok(reply);
  return `${status} ${paymentStatus}`;
};
const inTheBooks = ({ id }) =>
  [...world.payments.books.values()]
    .filter(({ appointmentId }) => appointmentId === id)
    .map(({ status }) => status);

function bookWhile(mode, fields) {
  world.payments.mode = mode;
  return createAppointment(world, fields);
}

async function recoverAfter(millis) {
  world.payments.mode = 'succeed';
  world.clock.advance(millis);
  await world.runJobs();
}

test('a refused hold removes the request and frees the slot', async () => {
  const [client, lawyer] = [await createClient(world), await createLawyer(world)];
  world.payments.mode = 'refuseHold';
  await refused(402, book(client, lawyer));
  for (const person of [client, lawyer])
    assert.deepEqual((await ok(person.get('/appointments'))).items, []);
  assert.equal((await slotStarts(client, lawyer))[0], MONDAY_9);
});

test('a refused capture cancels the request, frees the slot and leaves no hold', async () => {
  const { client, lawyer, appointment } = await bookWhile('refuseCapture');
  await refused(402, act(lawyer, appointment, 'accept'));
  for (const person of [client, lawyer])
    assert.equal(await states(view(person, appointment)), 'cancelled failed');
  assert.equal((await slotStarts(client, lawyer))[0], MONDAY_9);
  assert.deepEqual(inTheBooks(appointment), ['released']);
});

test('a free consultation never calls the payment service', async () => {
  const lawyer = await createLawyer(world, { feeCents: 0 });
  const callsBefore = world.payments.calls.length;
  const { client, appointment } = await createAppointment(world, { lawyer, status: 'confirmed' });
  assert.equal(await states(act(client, appointment, 'cancel')), 'cancelled refunded');
  assert.equal(world.payments.calls.length, callsBefore);
});

test('the lawyer sees a checkout only once it is paid', async () => {
  const { client, lawyer, appointment } = await bookWhile('checkout');
  assert.equal(appointment.paymentStatus, 'pending');
  await refused(404, view(lawyer, appointment));
  await refused(404, act(lawyer, appointment, 'accept'));
  assert.notEqual((await slotStarts(client, lawyer))[0], MONDAY_9);

  await fetch(appointment.checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ status: 'held' }),
  });
  await recoverAfter(2 * SECOND);
  assert.equal(await states(view(lawyer, appointment)), 'requested held');
  assert.deepEqual(inTheBooks(appointment), ['held']);
});

test('a declined card removes the request', async () => {
  const { client, appointment } = await bookWhile('checkout');
  world.payments.finishCheckout(appointment.paymentId, 'failed');
  world.clock.advance(2 * SECOND);
  await refused(404, view(client, appointment));
});

test('an unfinished checkout is released and removed after 15 minutes', async () => {
  const { client, appointment } = await bookWhile('checkout');
  await recoverAfter(15 * MINUTE - 1);
  assert.equal(await states(view(client, appointment)), 'requested pending');
  await recoverAfter(1);
  await refused(404, view(client, appointment));
  assert.deepEqual(inTheBooks(appointment), ['released']);
});

test('a checkout paid just as the client cancels is released, unseen by the lawyer', async () => {
  const { client, lawyer, appointment } = await bookWhile('checkout');
  world.payments.finishCheckout(appointment.paymentId, 'held');
  assert.equal(await states(act(client, appointment, 'cancel')), 'cancelled refunded');
  assert.deepEqual(inTheBooks(appointment), ['released']);
  await refused(404, view(lawyer, appointment));
});

test('a lost reply is unknown, and is retried under the same key', async () => {
  const { client, appointment } = await bookWhile('loseReply');
  assert.equal(appointment.paymentStatus, 'pending');
  await recoverAfter(MINUTE);
  assert.equal(await states(view(client, appointment)), 'requested held');
  const [first, second] = world.payments.calls.filter(
    ({ request }) => request.appointmentId === appointment.id,
  );
  assert.deepEqual(second, first);
  assert.deepEqual(inTheBooks(appointment), ['held']);
});

test('a hold whose outcome is learnt after its request was removed is released', async () => {
  const { client, appointment } = await bookWhile('loseReply');
  world.clock.advance(15 * MINUTE);
  await world.runJobs();
  await refused(404, view(client, appointment));
  assert.deepEqual(inTheBooks(appointment), ['held']);
  await recoverAfter(MINUTE);
  assert.deepEqual(inTheBooks(appointment), ['released']);
});

for (const fault of ['down', 'loseReply']) {
  test(`accepting and cancelling during "${fault}" ends in one refund, all in the ledger`, async () => {
    const { client, lawyer, appointment } = await createAppointment(world);
    world.payments.mode = fault;
    assert.equal(await states(act(lawyer, appointment, 'accept')), 'confirmed held');
    assert.equal(await states(act(client, appointment, 'cancel')), 'cancelled held');
    await recoverAfter(MINUTE);
    assert.equal(await states(view(client, appointment)), 'cancelled refunded');
    assert.deepEqual(inTheBooks(appointment), ['refunded']);
    const calls = await world.query(
      'SELECT outcome FROM payment_calls WHERE appointment_id = $1 ORDER BY kind',
      appointment.id,
    );
    assert.deepEqual(
      calls.map(({ outcome }) => outcome),
      ['captured', 'held', 'refunded'],
    );
  });
}
