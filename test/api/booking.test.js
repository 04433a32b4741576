import assert from 'node:assert/strict';
import { test } from 'node:test';
import { before, HOUR } from '../../common/time.js';
import { MONDAY_10, MONDAY_11, MONDAY_9 } from '../support/clock.js';
import {
  book,
  createAppointment,
  createClient,
  createLawyer,
  MONDAY_MORNING,
  slotStarts,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const pair = (fields) => Promise.all([createClient(world), createLawyer(world, fields)]);
const holdsFor = (client) =>
  world.payments.calls.filter(({ request }) => request.payerId === client.id);

test('a booking holds the price and takes the slot', async () => {
  const [client, lawyer] = await pair({ payoutAccountId: 'acct_1' });
  const { status, body } = await book(client, lawyer, { startAt: '2027-02-08T09:00:00-05:00' });
  assert.deepEqual(
    [status, body.status, body.paymentStatus, body.startAt, body.endAt],
    [201, 'requested', 'held', MONDAY_9, MONDAY_10],
  );
  assert.deepEqual(
    holdsFor(client).map(({ request }) => request),
    [
      {
        appointmentId: body.id,
        payerId: client.id,
        payeeAccountId: 'acct_1',
        amountCents: 20_000,
        currency: 'USD',
      },
    ],
  );
  assert.deepEqual((await slotStarts(client, lawyer)).slice(0, 2), [MONDAY_10, MONDAY_11]);

  const error = await refused(409, book(await createClient(world), lawyer, { startAt: MONDAY_9 }));
  assert.equal(error.message, 'Slot just taken');
});

test('the price is pro rata, frozen at booking, and never more than was shown', async () => {
  const [client, lawyer] = await pair({
    feeCents: 9_999,
    rules: [{ ...MONDAY_MORNING, slotMinutes: 30 }],
  });
  const { id } = await ok(book(client, lawyer, { priceCents: 5_000 }));
  await ok(
    lawyer.put('/me/lawyer-profile', { ...lawyer.profile, consultMinutes: 30, feeCents: 90_000 }),
  );
  assert.equal((await ok(client.get(`/appointments/${id}`))).priceCents, 5_000);
  assert.equal(
    (await refused(409, book(client, lawyer, { priceCents: 5_000 }))).code,
    'price_changed',
  );
});

test('a double tap or a retry books once and holds once', async () => {
  const [client, lawyer] = await pair();
  const pay = (startAt = MONDAY_9) =>
    book(client, lawyer, { startAt }, { 'Idempotency-Key': 'tap' });
  const replies = [...(await Promise.all([ok(pay()), ok(pay())])), await ok(pay())];
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  await refused(409, pay(MONDAY_10));
  await refused(409, book(client, lawyer, { startAt: MONDAY_9 }));
  assert.equal(holdsFor(client).length, 1);
});

test('a client cannot book two lawyers for overlapping times, even at once', async () => {
  const [client, first] = await pair();
  const second = await createLawyer(world, { rules: [{ ...MONDAY_MORNING, startMin: 570 }] });
  const replies = await Promise.all([book(client, first), book(client, second)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  assert.match(
    replies.find(({ body }) => body.error).body.error.message,
    /already have an appointment/,
  );
});

test('the database itself forbids an overlap for a lawyer and for a client', async () => {
  const { appointment } = await createAppointment(world);
  const [client, lawyer] = await pair();
  const overlap = (clientId, lawyerId) =>
    world.query(
      `INSERT INTO appointments (client_id, lawyer_id, start_at, end_at, mode, status, respond_by, created_at)
       SELECT $1, $2, end_at - interval '1 minute', end_at + interval '1 hour', mode, 'confirmed', respond_by, created_at
       FROM appointments WHERE id = $3`,
      clientId,
      lawyerId,
      appointment.id,
    );
  await assert.rejects(overlap(client.id, appointment.lawyerId), { constraint: 'lawyer_is_free' });
  await assert.rejects(overlap(appointment.clientId, lawyer.id), { constraint: 'client_is_free' });
});

test('only a slot on offer at that moment is booked', async () => {
  const [client, lawyer] = await pair();
  for (const startAt of [
    '2027-02-08T14:30:00Z',
    '2027-02-09T14:00:00Z',
    '2027-02-22T14:00:00Z',
    '2027-02-01T14:00:00Z',
  ]) {
    assert.equal((await refused(409, book(client, lawyer, { startAt }))).code, 'slot_not_offered');
  }
  world.clock.set(before(MONDAY_9, 2 * HOUR - 1));
  assert.match(
    (await refused(409, book(client, lawyer, { startAt: MONDAY_9 }))).message,
    /2 hours/,
  );
  assert.deepEqual(holdsFor(client), []);
});

test('a summary counts code points', async () => {
  const [client, lawyer] = await pair();
  const summary = '😀'.repeat(1000);
  assert.ok((await refused(400, book(client, lawyer, { summary: `${summary}!` }))).fields.summary);
  assert.equal((await ok(book(client, lawyer, { summary }))).summary, summary);
});

test('a phone booking needs a number, and an in-person one shows the office', async () => {
  const [client, lawyer] = await pair({ officeAddress: '1 Court Street' });
  for (const phone of [undefined, '', 'call me', '12345']) {
    assert.ok((await refused(400, book(client, lawyer, { mode: 'phone', phone }))).fields.phone);
  }
  for (const phone of ['+1 (518) 555‑0142', '518.555.0142 ext. 12']) {
    assert.equal(
      (await ok(book(client, lawyer, { mode: 'phone', phone: `\u202a${phone}\u202c` }))).phone,
      phone,
    );
  }
  assert.equal(
    (await ok(book(client, lawyer, { mode: 'in_person' }))).officeAddress,
    '1 Court Street',
  );
});

test('the summary and phone number reach the two parties and nothing else', async () => {
  const secrets = { summary: 'My landlord kept the deposit', phone: '518 555 0199' };
  const { lawyer, appointment } = await createAppointment(world, { mode: 'phone', ...secrets });
  const path = `/appointments/${appointment.id}`;
  assert.equal((await ok(lawyer.get(path))).summary, secrets.summary);
  for (const outsider of await pair()) await refused(404, outsider.get(path));

  const kept = (await dumpDatabase(world)) + world.logLines + JSON.stringify(world.payments.calls);
  assert.ok(kept.includes(appointment.id));
  for (const secret of Object.values(secrets)) assert.ok(!kept.includes(secret));
});
