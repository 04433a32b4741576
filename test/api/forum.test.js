import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../common/time.js';
import {
  accept,
  answer,
  ask,
  createCrowd,
  noticeKinds,
  QUESTION,
  report,
} from '../support/community.js';
import { createClient, createLawyer, createModerator, setStatus } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const titles = async (viewer, query) =>
  (await allPages(viewer, `/posts?${new URLSearchParams(query)}`)).map(({ title }) => title);

test("the Lawyer badge follows the author's status, and the asker is told once", async () => {
  const [asker, lawyer] = [await createClient(world), await createLawyer(world)];
  const post = await ask(asker);
  const reply = await answer(lawyer, post);
  await answer(lawyer, post);
  assert.deepEqual([reply.isLawyer, reply.lawyerJurisdiction], [true, 'New York']);
  assert.deepEqual(await noticeKinds(world, asker), ['question.answered']);

  await ok(setStatus(world, lawyer, 'suspended', 'Lapsed.'));
  assert.equal((await allPages(asker, `/posts/${post.id}/answers`))[0].isLawyer, false);
});

test('only the asker accepts, and the profile counts it', async () => {
  const [asker, lawyer] = [await createClient(world), await createLawyer(world)];
  const [post, other] = [await ask(asker), await ask(asker)];
  const [first, second] = [await answer(lawyer, post), await answer(lawyer, post)];
  await refused(404, accept(lawyer, post, first.id));
  await refused(404, accept(asker, other, first.id));
  await ok(accept(asker, post, first.id));
  assert.equal((await ok(accept(asker, post, second.id))).acceptedAnswerId, second.id);
  assert.equal((await allPages(asker, `/posts/${post.id}/answers`))[0].id, second.id);

  const record = await ok(asker.get(`/lawyers/${lawyer.id}/answers`));
  assert.deepEqual([record.items.length, record.answerCount, record.acceptedCount], [2, 2, 1]);
  assert.equal((await ok(accept(asker, post, null))).acceptedAnswerId, null);
});

test('racing votes give exact counts', async () => {
  const [author, eager, ...crowd] = await createCrowd(world, 8);
  const post = await ask(author);
  const reply = await answer(author, post);
  for (const { id } of [post, reply]) {
    const path = `/votes/${id}`;
    await refused(403, author.put(path, { value: 1 }));
    await refused(400, eager.put(path, { value: 5 }));
    const voters = [...Array(10).fill(eager), ...crowd];
    await Promise.all(voters.map((voter) => ok(voter.put(path, { value: 1 }))));
    assert.equal((await ok(eager.put(path, { value: 1 }))).votes, 7);
    assert.equal((await ok(eager.put(path, { value: -1 }))).votes, 5);
    const undone = await Promise.all([ok(eager.delete(path)), ok(eager.delete(path))]);
    assert.deepEqual([undone[0].votes, undone[1].votes], [6, 6]);
  }
});

test('an anonymous asker is left out everywhere, their own replies included', async () => {
  const asker = await createLawyer(world, { displayName: 'Quiet Person' });
  const [reader, moderator] = [await createClient(world), await createModerator(world)];
  const post = await ask(asker, { isAnonymous: true });
  const reply = await answer(asker, post);
  await ok(report(reader, reply));
  const other = await answer(reader, post);
  await ok(report(asker, other));
  assert.deepEqual([reply.authorName, reply.isLawyer, reply.isMine], ['Anonymous', false, true]);

  const thread = ['/posts', `/posts/${post.id}`, `/posts/${post.id}/answers`];
  const items = ['', `/${post.id}`, `/${reply.id}`, `/${other.id}/reports`];
  const seen = JSON.stringify(
    await Promise.all([
      ...thread.flatMap((path) => [ok(reader.get(path)), ok(moderator.get(path))]),
      ...items.map((path) => ok(moderator.get(`/moderation/items${path}`))),
    ]),
  );
  assert.ok(seen.includes(reply.id) && !seen.includes(asker.id) && !seen.includes('Quiet'));
  assert.deepEqual(await allPages(reader, `/lawyers/${asker.id}/answers`), []);
});

test('authors edit and withdraw their own, and nobody else does', async () => {
  const [author, other] = await createCrowd(world, 2);
  const post = await ask(author);
  const reply = await answer(other, post);
  const [postPath, replyPath] = [`/posts/${post.id}`, `/answers/${reply.id}`];
  await refused(404, other.put(postPath, QUESTION));
  await refused(404, other.delete(postPath));
  await refused(404, author.put(replyPath, { body: 'Mine now.' }));
  await refused(404, author.delete(replyPath));

  assert.ok((await ok(author.put(postPath, { ...QUESTION, title: 'Houseboat rent' }))).editedAt);
  assert.deepEqual(await titles(other, { q: 'houseboat' }), ['Houseboat rent']);
  assert.equal((await ok(other.put(replyPath, { body: 'Better.' }))).body, 'Better.');

  await ok(accept(author, post, reply.id));
  await ok(other.delete(replyPath));
  const { answerCount, acceptedAnswerId } = await ok(author.get(postPath));
  assert.deepEqual([answerCount, acceptedAnswerId], [0, null]);

  await answer(author, post);
  const { targetId } = await ok(report(other, post));
  await ok(author.delete(postPath));
  await refused(404, author.get(postPath));
  assert.deepEqual(await world.query('SELECT id FROM reports WHERE target_id = $1', targetId), []);
});

test("withdrawing erases the asker's words and name, and leaves other people's answers", async () => {
  const [asker, lawyer] = [await createClient(world), await createLawyer(world)];
  const post = await ask(asker, { title: 'Zeppelin hangar rent', body: 'My zeppelin is stuck.' });
  const path = `/posts/${post.id}`;
  const advice = await answer(lawyer, post);
  await answer(asker, post, 'The zeppelin is blue.');
  await ok(accept(asker, post, advice.id));
  await ok(asker.delete(path));

  const remains = await ok(lawyer.get(path));
  const answers = await allPages(lawyer, `${path}/answers`);
  const profile = await ok(asker.get(`/lawyers/${lawyer.id}/answers`));
  assert.deepEqual([remains.isWithdrawn, remains.answerCount, profile.acceptedCount], [true, 1, 1]);
  assert.deepEqual(
    answers.map(({ id }) => id),
    [advice.id],
  );
  assert.doesNotMatch(
    JSON.stringify([remains, answers, profile]),
    new RegExp(`${asker.id}|${asker.displayName}`),
  );
  assert.doesNotMatch(await dumpDatabase(world), /zeppelin/i);
  assert.deepEqual(await titles(asker, { only: 'mine' }), []);
  assert.deepEqual(await allPages(asker, '/similar-questions?q=withdrawn+question'), []);

  await refused(404, asker.put(path, QUESTION));
  await refused(404, asker.delete(path));
  await refused(404, lawyer.post(`${path}/answers`, { body: 'Also…' }));
  await refused(404, lawyer.put(`/votes/${post.id}`, { value: 1 }));
  await refused(404, report(lawyer, post));
  await ok(report(asker, advice));
  await ok(lawyer.delete(`/answers/${advice.id}`));
});

test('withdrawing does not bring back a thread that a moderator hid', async () => {
  const [asker, other] = await createCrowd(world, 2);
  const moderator = await createModerator(world);
  const post = await ask(asker);
  await answer(other, post);
  await ok(moderator.post(`/moderation/items/${post.id}/hide`, { reason: 'Names a witness.' }));
  await ok(asker.delete(`/posts/${post.id}`));
  await refused(404, other.get(`/posts/${post.id}/answers`));
});

test('posts are filtered by area under either of its names', async () => {
  const asker = await createClient(world);
  await ask(asker, { title: 'Song royalties', practiceArea: 'Entertainment' });
  for (const name of ['area', 'practiceArea'])
    assert.deepEqual(await titles(asker, { [name]: 'Entertainment' }), ['Song royalties']);
});

test('limits count characters, and faults name their field', async () => {
  const author = await createClient(world);
  await ask(author, { title: '😀'.repeat(150), body: '😀'.repeat(5000) });
  await ok(author.post('/posts', { type: 'discussion', title: 'Hello', body: 'All.' }));
  const bad = { title: 'x'.repeat(151), body: ' ', practiceArea: 'Space', jurisdiction: '' };
  const { fields } = await refused(400, author.post('/posts', { ...QUESTION, ...bad }));
  assert.deepEqual(Object.keys(fields), Object.keys(bad));
});

test('search reads words as people type them', async () => {
  const author = await createClient(world);
  const title = "Evicted from O'Neil's café";
  await ask(author, { title, body: 'A non-compete too.', jurisdiction: 'Vermont' });
  for (const q of [
    'EVICTION',
    'cafe',
    'O’Neil',
    'evicte',
    'noncompete',
    'compete with the café in',
  ])
    assert.deepEqual(await titles(author, { q }), [title], q);
  for (const jurisdiction of ['vermont ', 'VT'])
    assert.deepEqual(await titles(author, { jurisdiction }), [title]);
  for (const q of ['100%', 'a & b', '"', '\\', '(', '1e5 0x1', 'the'])
    for (const path of ['posts', 'similar-questions', 'articles'])
      await ok(author.post(`/${path}/query`, { q }));

  await ask(author, { title: 'Evicted in winter' });
  const similar = await ok(
    author.post('/similar-questions/query', { q: 'Can my cafe be evicted?' }),
  );
  assert.deepEqual(
    similar.items.map((post) => post.title),
    [title],
  );
});

test('every order pages exactly, for common words and for rare ones', async () => {
  const author = await createClient(world);
  await world.query(
    `INSERT INTO posts (author_id, type, title, body, practice_area, votes, is_answered, words,
       title_stems, created_at)
     SELECT $1, CASE WHEN n % 11 = 0 THEN 'discussion' ELSE 'question' END, n, '', 'Maritime',
       n % 7, n % 3 = 0, prose_words(CASE WHEN n > 6960 OR n % 200 = 0 THEN 'salvage' ELSE '' END),
       '', now()
     FROM generate_series(1, 7000) n`,
    author.id,
  );
  const newest = Array.from({ length: 7000 }, (_, index) => 7000 - index).filter(
    (n) => n > 6960 || n % 200 === 0,
  );
  const expected = {
    newest,
    top: newest.toSorted((a, b) => (b % 7) - (a % 7)),
    unanswered: newest.filter((n) => n % 3 !== 0),
  };
  for (const [sort, numbers] of Object.entries(expected))
    assert.deepEqual(
      await titles(author, { q: 'salvage', area: 'Maritime', sort }),
      numbers.map(String),
    );
});

test('answers page in order of votes, then age', async () => {
  const [asker, other] = await createCrowd(world, 2);
  const post = await ask(asker);
  const ids = [];
  while (ids.length < 22) ids.push((await answer(other, post)).id);
  await ok(asker.put(`/votes/${ids.at(-1)}`, { value: 1 }));
  const listed = await allPages(asker, `/posts/${post.id}/answers`);
  assert.deepEqual(
    listed.map(({ id }) => id),
    [ids.at(-1), ...ids.slice(0, -1)],
  );
});

test('"For you" holds unanswered questions in the areas and jurisdiction of the lawyer', async () => {
  const lawyer = await createLawyer(world, {
    practiceAreas: ['Tax', 'Elder'],
    jurisdiction: 'Ohio',
  });
  const asker = await createClient(world);
  const askIn = (title, practiceArea, jurisdiction) =>
    ask(asker, { title, practiceArea, jurisdiction });
  await answer(asker, await askIn('Followed up', 'Tax', 'ohio'));
  await askIn('Waiting', 'Elder', 'OH');
  await answer(lawyer, await askIn('Answered', 'Tax', 'Ohio'));
  await askIn('Elsewhere', 'Tax', 'Utah');
  await askIn('Another area', 'Family', 'Ohio');
  assert.deepEqual(await titles(lawyer, { only: 'for_you' }), ['Waiting', 'Followed up']);
  assert.deepEqual(await titles(lawyer, { only: 'for_you', area: 'Tax' }), ['Followed up']);
  assert.equal((await titles(asker, { only: 'mine' })).length, 5);
  await refused(403, asker.get('/posts?only=for_you'));
});

test('a second licence counts in "For you" and on the badge', async () => {
  const otherLicences = [{ jurisdiction: 'Maine', barNumber: 'ME-1' }];
  const lawyer = await createLawyer(world, { otherLicences });
  const post = await ask(await createClient(world), { practiceArea: 'Family', jurisdiction: 'ME' });
  assert.deepEqual(await titles(lawyer, { only: 'for_you' }), [post.title]);
  assert.equal((await answer(lawyer, post)).lawyerJurisdiction, 'Maine');
});

test('Trends counts visible questions by week', async () => {
  const [asker, ...reporters] = await createCrowd(world, 4);
  const securities = { ...QUESTION, practiceArea: 'Securities' };
  const [moved, withdrawn, hidden] = [
    await ask(asker),
    await ask(asker, securities),
    await ask(asker, securities),
  ];
  world.clock.advance(7 * DAY);
  await Promise.all([
    ask(asker, securities),
    ask(asker, securities),
    ask(asker, { ...securities, type: 'discussion' }),
  ]);
  await ok(asker.put(`/posts/${moved.id}`, securities));
  await ok(asker.delete(`/posts/${withdrawn.id}`));
  for (const reporter of reporters) await ok(report(reporter, hidden));

  const { weeks, areas } = await ok(asker.get('/trends'));
  const { counts, total } = areas.find(({ practiceArea }) => practiceArea === 'Securities');
  assert.deepEqual([weeks.at(-1), counts.slice(-3), total], ['2027-02-08', [0, 1, 2], 3]);
});

test('what a deleted account wrote reads "Deleted user"', async () => {
  const [lawyer, reader] = [await createLawyer(world), await createClient(world)];
  const post = await ask(lawyer, { jurisdiction: 'Guam' });
  await answer(lawyer, post);
  await world.query(
    `WITH profile AS (DELETE FROM lawyer_profiles WHERE user_id = $1)
     UPDATE users SET email = NULL, deleted_at = now(), display_name = 'Deleted user' WHERE id = $1`,
    lawyer.id,
  );
  for (const path of ['/posts?jurisdiction=Guam', `/posts/${post.id}/answers`]) {
    const [{ authorName, authorId, isLawyer }] = await allPages(reader, path);
    assert.deepEqual([authorName, authorId, isLawyer], ['Deleted user', null, false]);
  }
  await answer(reader, post);
  assert.ok(!(await noticeKinds(world, lawyer)).includes('question.answered'));
});

test('a rare word finds its post when the unfinished word after it is in most others', async () => {
  const client = await createClient(world);
  const { id } = await ask(client, { title: 'An easement for a zipline' });
  await ask(client, { title: 'An easement for a driveway' });
  for (let count = 0; count < 55; count += 1) await ask(client, { title: 'A zoning appeal' });
  const found = async (q) => (await ok(client.post('/posts/query', { type: 'question', q }))).items;
  assert.deepEqual(
    (await found('easements z')).map((post) => post.id),
    [id],
  );
});
