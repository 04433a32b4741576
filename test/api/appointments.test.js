import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, before, DAY, HOUR, SECOND } from '../../common/time.js';
import { MONDAY_9, START } from '../support/clock.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
  slotStarts,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

/** The status, the payment as we show it, and the payment in the service's own books. */
async function outcome({ client, appointment }) {
  const { status, paymentStatus, paymentId } = await ok(
    client.get(`/appointments/${appointment.id}`),
  );
  return `${status} ${paymentStatus} ${world.payments.books.get(paymentId).status}`;
}

const ENDED = after(MONDAY_9, HOUR);

for (const [from, role, action, at, expected] of [
  ['requested', 'lawyer', 'accept', START, 'confirmed captured captured'],
  ['requested', 'lawyer', 'decline', START, 'declined refunded released'],
  ['requested', 'client', 'cancel', before(MONDAY_9, 3 * HOUR), 'cancelled refunded released'],
  ['confirmed', 'client', 'cancel', before(MONDAY_9, 24 * HOUR), 'cancelled refunded refunded'],
  [
    'confirmed',
    'client',
    'cancel',
    before(MONDAY_9, 24 * HOUR - SECOND),
    'cancelled captured captured',
  ],
  ['confirmed', 'lawyer', 'cancel', before(MONDAY_9, SECOND), 'cancelled refunded refunded'],
  ['confirmed', 'lawyer', 'complete', ENDED, 'completed captured captured'],
  ['confirmed', 'lawyer', 'no-show', ENDED, 'no_show captured captured'],
  ['requested', 'lawyer', 'accept', after(START, 24 * HOUR), 409],
  ['requested', 'client', 'accept', START, 403],
  ['requested', 'lawyer', 'cancel', START, 409],
  ['requested', 'lawyer', 'complete', ENDED, 409],
  ['confirmed', 'lawyer', 'accept', START, 409],
  ['confirmed', 'lawyer', 'decline', START, 409],
  ['confirmed', 'lawyer', 'complete', before(ENDED, SECOND), 409],
  ['confirmed', 'lawyer', 'no-show', before(ENDED, SECOND), 409],
  ['confirmed', 'client', 'complete', ENDED, 403],
  ['confirmed', 'client', 'cancel', ENDED, 409],
  ['completed', 'lawyer', 'cancel', ENDED, 409],
  ['completed', 'lawyer', 'no-show', ENDED, 409],
]) {
  test(`${from}: the ${role}'s ${action} at ${new Date(at).toISOString()} gives ${expected}`, async () => {
    const booking = await createAppointment(world, { status: from });
    const unchanged = await outcome(booking);
    world.clock.set(at);
    const reply = act(booking[role], booking.appointment, action);
    await (Number.isInteger(expected) ? refused(expected, reply) : ok(reply));
    assert.equal(await outcome(booking), Number.isInteger(expected) ? unchanged : expected);
  });
}

test("nobody acts on someone else's appointment", async () => {
  const { appointment } = await createAppointment(world);
  await refused(404, act(await createLawyer(world), appointment, 'accept'));
  await refused(404, act(await createClient(world), appointment, 'cancel'));
  await refused(404, act(await createClient(world), { id: 'not-an-id' }, 'cancel'));
});

for (const [when, bookedAt, deadline] of [
  ['24 hours after it was made', START, after(START, 24 * HOUR)],
  [
    'an hour before its start, if that is sooner',
    before(MONDAY_9, 5 * HOUR),
    before(MONDAY_9, HOUR),
  ],
]) {
  test(`an unanswered request is declined ${when}`, async () => {
    world.clock.set(bookedAt);
    const booking = await createAppointment(world);
    assert.equal(booking.appointment.respondBy, deadline.toISOString());
    world.clock.set(before(deadline, 1));
    await world.runJobs();
    assert.equal(await outcome(booking), 'requested held held');
    world.clock.set(deadline);
    await world.runJobs();
    assert.equal(await outcome(booking), 'declined refunded released');
  });
}

test('a declined or cancelled appointment frees its slot', async () => {
  const { client, lawyer, appointment } = await createAppointment(world);
  await ok(act(lawyer, appointment, 'decline'));
  const again = await ok(book(client, lawyer, { startAt: MONDAY_9 }));
  await ok(act(client, again, 'cancel'));
  assert.equal((await slotStarts(client, lawyer))[0], MONDAY_9);
});

test('a cancellation that was promised a refund does not go through without one', async () => {
  world.clock.set(before(MONDAY_9, 5 * HOUR));
  const booking = await createAppointment(world, { status: 'confirmed' });
  await refused(409, act(booking.client, booking.appointment, 'cancel', { onlyIfRefunded: true }));
  assert.equal(await outcome(booking), 'confirmed captured captured');
});

test('upcoming runs soonest first and past latest first, across pages', async () => {
  const [client, lawyer] = [
    await createClient(world),
    await createLawyer(world, { rules: ALL_WEEK }),
  ];
  const starts = (await slotStarts(client, lawyer)).slice(0, 23);
  for (const startAt of starts.toReversed()) await ok(book(client, lawyer, { startAt }));
  const listed = async (person, when) =>
    (await allPages(person, `/appointments?when=${when}`)).map(({ startAt }) => startAt);

  assert.deepEqual(await listed(client, 'upcoming'), starts);
  assert.deepEqual(await listed(client, 'past'), []);
  world.clock.advance(2 * DAY);
  assert.deepEqual(await listed(lawyer, 'upcoming'), []);
  assert.deepEqual(await listed(lawyer, 'past'), starts.toReversed());
});
