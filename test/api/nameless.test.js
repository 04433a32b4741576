import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { ask } from '../support/community.js';
import { act, book, createClient, createLawyer, signIn } from '../support/factories.js';
import { ok } from '../support/http.js';
import { goOnline } from '../support/messages.js';
import { mailTo } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

test('a client who has given no name is shown to others under a stand-in for one', async (t) => {
  const lawyer = await createLawyer(world);
  const client = await goOnline(t, world, await signIn(world));
  await ok(client.patch('/me', { role: 'client' }));
  await client.ask('conversation:request', { lawyerId: lawyer.id, body: 'Hello.' });
  const appointment = await ok(book(client, lawyer, { otherParties: ['Birch Homes'] }));
  const later = await ok(book(await createClient(world), lawyer, { otherParties: ['Ash Ltd'] }));
  for (const { id } of [appointment, later])
    assert.deepEqual((await ok(lawyer.get(`/appointments/${id}/conflict-matches`))).items, []);
  await ok(act(lawyer, appointment, 'clear'));
  const { clientName, endAt } = await ok(act(lawyer, appointment, 'accept'));
  world.clock.advance(10 * MINUTE);
  await world.runJobs();
  world.clock.set(endAt);
  await ok(act(lawyer, appointment, 'complete'));

  const review = await ok(act(client, appointment, 'review', { stars: 5, showName: true }));
  const conversations = await ok(lawyer.get(`/conversations?personId=${client.id}`));
  assert.deepEqual(
    [
      clientName,
      conversations.items[0].other.name,
      review.authorName,
      (await ask(client)).authorName,
    ],
    Array(4).fill('Member'),
  );
  const told = [...mailTo(world, lawyer), ...(await ok(lawyer.get('/notices'))).items];
  assert.ok(told.length > 0);
  for (const { text } of told) assert.doesNotMatch(text, /null|undefined/);
});
