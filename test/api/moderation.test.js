import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../common/time.js';
import { ask, loggedActions, publish } from '../support/community.js';
import {
  act,
  createAppointment,
  createClient,
  createDispute,
  createLawyer,
  createModerator,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { unreadKinds } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const REASON = { reason: 'I heard both sides.' };

const decide = (moderator, { id }, decision, body = REASON) =>
  moderator.post(`/moderation/payments/${id}/${decision}`, body);

const queued = async (moderator, appointment) =>
  (await allPages(moderator, '/moderation/payments')).find(({ id }) => id === appointment.id);

test('a lawyer is found by name, e-mail address or any bar number, within a list', async () => {
  const moderator = await createModerator(world);
  const { id } = await createLawyer(world, {
    displayName: 'Łucja O’Neil-Núñez',
    email: 'lucja@firm.example',
    barNumber: 'NY-004521',
    otherLicences: [{ jurisdiction: 'Ohio', barNumber: '778899' }],
  });
  await createLawyer(world);
  const found = async (q, status = 'verified') =>
    (await ok(moderator.post('/moderation/lawyers/query', { q, status }))).items.map(
      (lawyer) => lawyer.id,
    );

  for (const q of ['nunez luc', "o'neil", 'oneil', ' Lucja@Firm', 'ny 4521', '778899'])
    assert.deepEqual(await found(q), [id], q);
  for (const q of ['%', '\\', '(', "' & !", 'nobody']) assert.deepEqual(await found(q), [], q);
  assert.deepEqual(await found('nunez', 'suspended'), []);
});

test('the audit log says who did what to what and why, filtered and paged', async () => {
  const moderator = await createModerator(world);
  const question = await ask(await createClient(world));
  await ok(moderator.post(`/moderation/items/${question.id}/hide`, { reason: 'Spam' }));
  for (let count = 0; count < 11; count++) await publish(moderator);
  const log = (filter) => allPages(moderator, `/moderation/audit-log?${filter}`);

  assert.equal((await log(`moderatorId=${moderator.id}`)).length, 23);
  const entries = await log('topic=content');
  assert.deepEqual(await log(`targetId=${question.id}`), entries);
  assert.deepEqual(
    entries.map((entry) => [entry.moderatorName, entry.description, entry.excerpt, entry.reason]),
    [['Test Moderator', 'hid a question', question.title, 'Spam']],
  );
});

test('a dispute is refunded with a logged reason, and both parties are told', async () => {
  const moderator = await createModerator(world);
  const { client, lawyer, appointment } = await createDispute(world, {
    mode: 'phone',
    phone: '518 555 0142',
  });
  assert.doesNotMatch(JSON.stringify(await queued(moderator, appointment)), /my lease|555 0142/);
  await refused(403, decide(client, appointment, 'refund'));
  await refused(400, decide(moderator, appointment, 'refund', {}));

  assert.equal((await ok(decide(moderator, appointment, 'refund'))).dispute, 'refunded');
  assert.equal(world.payments.books.get(appointment.paymentId).status, 'refunded');
  assert.equal(await queued(moderator, appointment), undefined);
  assert.deepEqual(await loggedActions(world, appointment), ['payment.refunded']);
  for (const party of [client, lawyer])
    assert.ok((await unreadKinds(party, appointment)).includes('payment.refunded'));
});

test('of a racing refund and dismissal, only one happens', async () => {
  const moderator = await createModerator(world);
  const { appointment } = await createDispute(world);
  const replies = await Promise.all(
    ['dismiss', 'refund'].map((decision) => decide(moderator, appointment, decision)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(
    world.payments.books.get(appointment.paymentId).status,
    replies[0].status === 200 ? 'captured' : 'refunded',
  );
});

test('a lawyer who cancels settles the dispute', async () => {
  const { lawyer, appointment } = await createDispute(world);
  assert.equal((await ok(act(lawyer, appointment, 'cancel'))).dispute, 'refunded');
  assert.equal(await queued(await createModerator(world), appointment), undefined);
});

async function createStuckCapture() {
  const booked = await createAppointment(world);
  world.payments.mode = 'down';
  await ok(act(booked.lawyer, booked.appointment, 'accept'));
  return { ...booked, moderator: await createModerator(world) };
}

test('a call long without an outcome is listed, and retried under its own key', async () => {
  const { moderator, appointment } = await createStuckCapture();
  await refused(404, moderator.get(`/moderation/payments/${appointment.id}`));
  world.clock.advance(HOUR);
  await world.runJobs();
  assert.equal((await queued(moderator, appointment)).openCall.kind, 'capture');

  world.payments.mode = 'loseReply';
  assert.equal((await ok(decide(moderator, appointment, 'retry'))).state, 'held');
  world.payments.mode = 'succeed';
  assert.equal((await ok(decide(moderator, appointment, 'retry'))).state, 'captured');
  const [first, second] = world.payments.calls.slice(-2);
  assert.deepEqual(first, second);
  await refused(409, decide(moderator, appointment, 'refund'));
});

test('refunding a stuck charge cancels its appointment and returns the money', async () => {
  const { moderator, client, appointment } = await createStuckCapture();
  world.clock.advance(HOUR);
  await ok(decide(moderator, appointment, 'refund'));
  world.payments.mode = 'succeed';
  world.clock.advance(HOUR);
  await world.runJobs();
  const { status, paymentStatus } = await ok(client.get(`/appointments/${appointment.id}`));
  assert.deepEqual([status, paymentStatus], ['cancelled', 'refunded']);
});
