import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  accept,
  answer,
  ask,
  createCrowd,
  loggedActions,
  noticeKinds,
  QUESTION,
  report,
} from '../support/community.js';
import { createLawyer, createModerator, createReview } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const decide = (moderator, { id }, decision, reason) =>
  moderator.post(`/moderation/items/${id}/${decision}`, { reason });

const listed = async (viewer, path, { id }) =>
  (await allPages(viewer, path)).filter((item) => item.id === id);

const statusOf = async (viewer, { id }) => (await ok(viewer.get(`/posts/${id}`))).status;

test('three accounts hide an item, and after a dismissal they cannot again', async () => {
  const [author, first, ...others] = await createCrowd(world, 4);
  const moderator = await createModerator(world);
  const post = await ask(author);
  await refused(403, report(author, post));
  await Promise.all([1, 2, 3].map(() => ok(report(first, post))));
  assert.equal(await statusOf(first, post), 'visible');

  await Promise.all(others.map((reporter) => ok(report(reporter, post))));
  assert.equal(await statusOf(author, post), 'hidden');
  await refused(403, decide(author, post, 'dismiss'));
  await ok(decide(moderator, post, 'dismiss'));
  await refused(409, decide(moderator, post, 'dismiss'));

  for (const reporter of [first, ...others]) await refused(409, report(reporter, post));
  assert.equal(await statusOf(first, post), 'visible');
  assert.deepEqual(await listed(moderator, '/moderation/items', post), []);
  assert.deepEqual(await loggedActions(world, post), ['question.reports_dismissed']);
  assert.deepEqual(await noticeKinds(world, author), ['content.reported', 'content.restored']);
});

test('racing reports stop at three, and make one entry and one notice', async () => {
  const [author, ...crowd] = await createCrowd(world, 9);
  const post = await ask(author);
  const replies = await Promise.all(crowd.map((reporter) => report(reporter, post)));
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [201, 201, 201, 404, 404, 404, 404, 404],
  );
  const entries = await listed(await createModerator(world), '/moderation/items', post);
  assert.deepEqual(
    entries.map(({ openReports }) => openReports),
    [3],
  );
  assert.deepEqual(await noticeKinds(world, author), ['content.reported']);
});

test('a hidden post is gone for all but its author and moderators', async () => {
  const [author, reader] = await createCrowd(world, 2);
  const [lawyer, moderator] = [await createLawyer(world), await createModerator(world)];
  const post = await ask(author, { title: 'Beekeeping nuisance' });
  const reply = await answer(lawyer, post);
  assert.ok((await refused(400, decide(moderator, post, 'hide'))).fields.reason);
  await ok(decide(moderator, post, 'hide', 'It names a neighbour.'));

  for (const path of ['/posts', '/posts?q=beekeeping', '/posts?sort=top']) {
    const found = await Promise.all(
      [reader, author, moderator].map((each) => listed(each, path, post)),
    );
    assert.deepEqual(
      found.map(({ length }) => length),
      [0, 1, 1],
    );
  }
  assert.deepEqual(await listed(reader, '/similar-questions?q=beekeeping', post), []);
  assert.equal((await ok(reader.get(`/lawyers/${lawyer.id}/answers`))).answerCount, 0);
  for (const path of [`/posts/${post.id}`, `/posts/${post.id}/answers`, `/me/items/${post.id}`])
    await refused(404, reader.get(path));
  await refused(404, reader.post(`/posts/${post.id}/answers`, { body: 'Hello?' }));
  for (const { id } of [post, reply]) await refused(404, reader.put(`/votes/${id}`, { value: 1 }));

  assert.equal(
    (await ok(author.get(`/me/items/${post.id}`))).hiddenReason,
    'It names a neighbour.',
  );
  await refused(409, author.put(`/posts/${post.id}`, QUESTION));
  assert.equal((await listed(moderator, '/moderation/items?state=hidden', post)).length, 1);
  await ok(decide(moderator, post, 'restore'));
  assert.equal((await ok(reader.get(`/posts/${post.id}`))).hiddenReason, null);
  assert.deepEqual(await loggedActions(world, post), ['question.hidden', 'question.restored']);
});

test('a question whose accepted answer is hidden is unanswered until it is restored', async () => {
  const [asker] = await createCrowd(world, 1);
  const [lawyer, moderator] = [await createLawyer(world), await createModerator(world)];
  const post = await ask(asker);
  const reply = await answer(lawyer, post);
  await ok(accept(asker, post, reply.id));
  await ok(decide(moderator, reply, 'hide', 'Touting.'));

  const [unanswered] = await listed(asker, '/posts?sort=unanswered', post);
  assert.deepEqual([unanswered.answerCount, unanswered.acceptedAnswerId], [0, null]);
  assert.deepEqual(await allPages(asker, `/posts/${post.id}/answers`), []);
  assert.equal((await allPages(lawyer, `/posts/${post.id}/answers`))[0].hiddenReason, 'Touting.');
  assert.equal((await ok(asker.get(`/lawyers/${lawyer.id}/answers`))).acceptedCount, 0);

  await ok(decide(moderator, reply, 'restore'));
  assert.equal((await ok(asker.get(`/posts/${post.id}`))).acceptedAnswerId, reply.id);
});

test('only a moderator hides a review, which corrects the rating and Find', async () => {
  const lawyer = await createLawyer(world, { city: 'Utica' });
  const moderator = await createModerator(world);
  await createReview(world, lawyer, { stars: 5 });
  const { client, review } = await createReview(world, lawyer, { stars: 1 });
  const standing = async () => {
    const { ratingAvg, ratingCount } = await ok(lawyer.get(`/lawyers/${lawyer.id}`));
    const reviews = await allPages(lawyer, `/lawyers/${lawyer.id}/reviews`);
    const topRated = await allPages(client, '/lawyers?city=Utica&minRating=5');
    return [ratingAvg, ratingCount, reviews.length, topRated.length];
  };
  for (const reporter of [lawyer, ...(await createCrowd(world, 2))])
    await ok(report(reporter, review));
  assert.deepEqual(await standing(), [3, 2, 2, 0]);

  assert.equal((await ok(decide(moderator, review, 'hide', 'Abusive.'))).authorName, 'Anonymous');
  assert.deepEqual(await standing(), [5, 1, 1, 1]);
  const [own] = await listed(client, `/lawyers/${lawyer.id}/reviews`, review);
  assert.equal(own.hiddenReason, 'Abusive.');
  assert.ok((await noticeKinds(world, client)).includes('content.hidden'));

  await ok(decide(moderator, review, 'restore'));
  assert.deepEqual(await standing(), [3, 2, 2, 0]);
});
