import assert from 'node:assert/strict';
import { buffer, json } from 'node:stream/consumers';
import { test } from 'node:test';
import { lockCode } from '../../backend/queries/accounts/signInCodes.js';
import { deleteAccount } from '../../backend/services/accounts/deletionService.js';
import { filesOf } from '../../backend/services/accounts/exportFiles.js';
import { openExport } from '../../backend/services/accounts/exportService.js';
import { signInWithCode } from '../../backend/services/accounts/signInService.js';
import { PAGE_SIZE } from '../../common/limits.js';
import { SECOND } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { racing } from '../support/races.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const pair = async () => ({ client: await createClient(world), lawyer: await createLawyer(world) });

const paymentsOf = ({ id }) =>
  [...world.payments.books.values()]
    .filter(({ payerId }) => payerId === id)
    .map(({ status }) => status);

for (const [role, refusal] of [
  ['client', 401],
  ['lawyer', 404],
]) {
  test(`a booking that waits for the ${role}'s deletion holds nothing`, async () => {
    const parties = await pair();
    const booking = racing(
      world,
      (tx) => deleteAccount(tx, parties[role], {}),
      () => book(parties.client, parties.lawyer, { startAt: MONDAY_9 }),
    );
    await refused(refusal, booking);
    assert.deepEqual(paymentsOf(parties.client), []);
  });

  test(`a hold that is in flight as the ${role} leaves is released`, async (t) => {
    const parties = await pair();
    const { send } = world.payments;
    const leaveFirst = (...call) => ok(parties[role].delete('/me')).then(() => send(...call));
    t.mock.method(world.payments, 'send', leaveFirst, { times: 1 });
    assert.equal((await ok(book(parties.client, parties.lawyer))).status, 'cancelled');
    assert.deepEqual(paymentsOf(parties.client), ['released']);
  });
}

test('a deletion waits for a sign-in that is under way, and ends its session too', async () => {
  const client = await createClient(world);
  const { email } = client;
  await ok(world.stranger.post('/auth/request', { email }));
  const [code] = /\d{6}/.exec(world.mailbox.messages.at(-1).subject);
  const deletion = racing(
    world,
    (tx) => lockCode(tx.db, email, world.clock.now()),
    () => client.delete('/me'),
    (tx) => signInWithCode(tx, { email, code }),
  );
  await ok(deletion);
  assert.deepEqual(await world.query('SELECT id FROM sessions WHERE user_id = $1', client.id), []);
});

test('an archive misses nothing that others reorder while it is being sent', async () => {
  const lawyer = await createLawyer(world, { rules: ALL_WEEK });
  const oldest = await createAppointment(world, { lawyer });
  world.clock.advance(SECOND);
  for (let count = 0; count < PAGE_SIZE; count++) await createAppointment(world, { lawyer });
  await ok(act(lawyer, oldest.appointment, 'propose-move', { startAt: MONDAY_9 }));
  await world.query(
    `UPDATE conversations SET stage = 'closed' WHERE client_id = $1`,
    oldest.client.id,
  );

  const changes = {
    'appointments.json': () =>
      act(oldest.client, oldest.appointment, 'accept-move', { startAt: MONDAY_9 }),
    'conversations.json': () => book(oldest.client, lawyer),
  };
  async function* interrupted(chunks, change) {
    let sent = 0;
    for await (const chunk of chunks) {
      yield chunk;
      if (++sent === 2) await ok(change());
    }
  }
  const lengths = [];
  for await (const { name, input } of filesOf(world.context, { id: lawyer.id, role: 'lawyer' }))
    if (changes[name]) lengths.push((await json(interrupted(input, changes[name]))).length);
  assert.deepEqual(lengths, [PAGE_SIZE + 1, PAGE_SIZE + 1]);
});

test('a deletion breaks off a download that is under way', async () => {
  const client = await createClient(world);
  const { url } = await ok(client.post('/me/exports'));
  const archive = await openExport(world.context, url.split('/').at(-1));
  await ok(client.delete('/me'));
  await assert.rejects(buffer(archive), /has just been deleted/);
});
