import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  act,
  createAppointment,
  createClient,
  createLawyer,
  createReview,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

test('a client reviews their own completed appointment, once', async () => {
  const lawyer = await createLawyer(world);
  await createReview(world, lawyer, { stars: 5 });
  const { client, appointment } = await createAppointment(world, { lawyer, status: 'confirmed' });
  const review = (person, stars = 4) =>
    act(person, appointment, 'review', { stars, text: 'Clear.' });

  await refused(409, review(client));
  world.clock.set(appointment.endAt);
  await ok(act(lawyer, appointment, 'complete'));
  await refused(404, review(await createClient(world)));
  for (const stars of [0, 6, 4.5, '4'])
    assert.ok((await refused(400, review(client, stars))).fields.stars);

  const replies = await Promise.all([review(client), review(client)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409]);
  const { ratingAvg, ratingCount } = await ok(client.get(`/lawyers/${lawyer.id}`));
  assert.deepEqual([ratingAvg, ratingCount], [4.5, 2]);
});

test('a review names its author only if they chose so', async () => {
  const lawyer = await createLawyer(world);
  const { client, appointment } = await createReview(world, lawyer, { stars: 2 });
  await createReview(world, lawyer, { stars: 5, showName: true });
  const reviews = await allPages(lawyer, '/me/reviews');
  assert.deepEqual(reviews.map(({ authorName }) => authorName).sort(), [
    'Test Client',
    'Verified client',
  ]);
  for (const id of [client.id, appointment.id]) assert.ok(!JSON.stringify(reviews).includes(id));
  assert.equal((await ok(lawyer.get(`/appointments/${appointment.id}`))).review, null);
});

test('reviews come 20 to a page', async () => {
  const lawyer = await createLawyer(world);
  for (let count = 0; count < 21; count += 1) await createReview(world, lawyer, { stars: 3 });
  const path = `/lawyers/${lawyer.id}/reviews`;
  assert.equal((await ok(lawyer.get(path))).items.length, 20);
  assert.equal(new Set((await allPages(lawyer, path)).map(({ id }) => id)).size, 21);
});
