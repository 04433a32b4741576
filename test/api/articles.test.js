import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tellFollowers } from '../../backend/services/community/followService.js';
import { createCrowd, GUIDE, loggedActions, noticeKinds, publish } from '../support/community.js';
import { createClient, createModerator } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const titles = async (viewer, query) =>
  (await allPages(viewer, `/articles?${query}`)).map(({ title }) => title).sort();

test('members see an article only while it is published, and each step is logged', async () => {
  const [moderator, reader] = [await createModerator(world), await createClient(world)];
  await refused(403, reader.post('/articles', GUIDE));
  const draft = await ok(moderator.post('/articles', GUIDE));
  const path = `/articles/${draft.id}`;
  await refused(404, reader.get(path));
  await refused(403, reader.get('/articles?only=drafts'));
  assert.deepEqual(await titles(moderator, 'only=drafts'), [GUIDE.title]);

  await ok(moderator.put(path, { ...draft, title: 'Deposits' }));
  assert.equal((await refused(409, moderator.put(path, draft))).code, 'stale');
  await ok(moderator.post(`${path}/publish`));
  assert.equal((await ok(reader.get(path))).title, 'Deposits');
  await refused(409, moderator.delete(path));

  await ok(moderator.post(`${path}/unpublish`));
  await refused(404, reader.get(path));
  assert.deepEqual(await titles(reader, 'q=deposits'), []);
  await ok(moderator.delete(path));
  assert.deepEqual(
    await loggedActions(world, draft),
    ['drafted', 'edited', 'published', 'unpublished', 'deleted'].map((step) => `article.${step}`),
  );
});

test('lists filter by section, words, area, tag and what the reader follows', async () => {
  const [moderator, reader] = [await createModerator(world), await createClient(world)];
  await publish(moderator, { title: 'Verdict', kind: 'news', tags: ['Case outcomes'] });
  await publish(moderator, { title: 'Rates', kind: 'news', practiceAreas: ['Tax', 'Business'] });
  await publish(moderator, { title: 'Fees', kind: 'faq', bodyMarkdown: 'On _retainers_.' });
  await ok(reader.put('/me/followed-areas', { practiceAreas: ['Business', 'Business'] }));
  const expected = {
    'section=news': ['Rates', 'Verdict'],
    'section=guides': ['Fees'],
    'q=retainer': ['Fees'],
    'area=Tax': ['Rates'],
    'tag=Case outcomes': ['Verdict'],
    'only=following': ['Rates'],
  };
  for (const [query, found] of Object.entries(expected))
    assert.deepEqual(await titles(reader, query), found, query);
});

test('each follower is told once, across batches, racing sweeps and republishing', async () => {
  const [follower, bystander] = await createCrowd(world, 2);
  const moderator = await createModerator(world);
  const practiceAreas = ['Elder', 'Family'];
  await ok(follower.put('/me/followed-areas', { practiceAreas }));
  await ok(bystander.put('/me/followed-areas', { practiceAreas: ['Traffic'] }));
  await world.query(
    `WITH crowd AS (
       INSERT INTO users (email, created_at)
       SELECT n || '@example.com', now() FROM generate_series(1, 4200) n RETURNING id, email)
     INSERT INTO followed_areas
     SELECT id, 'Elder' FROM crowd WHERE email < '3'
     UNION ALL SELECT id, 'Family' FROM crowd WHERE email > '2'`,
  );
  const { id } = await publish(moderator, { practiceAreas });
  await Promise.all([tellFollowers(world.context), tellFollowers(world.context)]);
  await ok(moderator.post(`/articles/${id}/unpublish`));
  await ok(moderator.post(`/articles/${id}/publish`));
  await world.runJobs();

  assert.deepEqual(
    await world.query(
      'SELECT count(*), count(DISTINCT user_id) AS people FROM notices WHERE subject_id = $1',
      id,
    ),
    [{ count: 4201, people: 4201 }],
  );
  assert.deepEqual(await noticeKinds(world, follower), ['article.published']);
  assert.deepEqual(await noticeKinds(world, bystander), []);
});
