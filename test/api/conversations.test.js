import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { RATE_LIMITS } from '../../backend/config/rateLimits.js';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { book, createLawyer, setStatus, signIn } from '../support/factories.js';
import { allPages, eventually, ok, refused } from '../support/http.js';
import { createConversation, goOnline } from '../support/messages.js';
import { subjectsTo } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const stateAt = async (person, path) => (await ok(person.get(path))).state;

const bodiesAt = async (person, path) =>
  (await allPages(person, `${path}/messages`)).map(({ body }) => body).reverse();

test('a request holds one message until the lawyer accepts', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world, {
    isOpen: false,
  });
  const more = { conversationId: conversation.id, lawyerId: lawyer.id, body: 'And another.' };
  assert.equal(conversation.state, 'request');
  for (const event of ['message:send', 'conversation:request'])
    assert.equal((await client.isRefused(409, event, more)).code, 'request_pending');
  await client.isRefused(403, 'conversation:accept', more);

  const [first] = client.heard('message:new');
  assert.deepEqual(
    await client.ask('conversation:request', { ...more, id: first.id }),
    conversation,
  );
  assert.deepEqual(await ok(lawyer.get('/conversations/counts')), { unread: 1, requests: 1 });
  assert.equal((await allPages(lawyer, '/conversations?box=requests')).length, 1);
  assert.equal((await allPages(lawyer, '/conversations?box=main')).length, 0);
  assert.equal((await allPages(client, '/conversations?box=main')).length, 1);

  assert.equal((await lawyer.ask('conversation:accept', more)).state, 'open');
  await client.ask('message:send', more);
  assert.deepEqual(await bodiesAt(lawyer, path), ['Hello.', 'And another.']);
  assert.deepEqual(
    lawyer.heard('conversation:request').map(({ state }) => state),
    ['request'],
  );
  assert.deepEqual(
    client.heard('conversation:accept').map(({ state }) => state),
    ['open'],
  );
});

test('only a client starts a conversation, with a verified lawyer, and not without end', async (t) => {
  const { client, lawyer } = await createConversation(t, world);
  const to = ({ id }) => ({ lawyerId: id, body: 'Hello.' });
  await lawyer.isRefused(403, 'conversation:request', to(lawyer));
  await client.isRefused(404, 'conversation:request', to(client));
  await client.isRefused(
    404,
    'conversation:request',
    to(await createLawyer(world, { verified: false })),
  );
  await world.query('UPDATE rate_limits SET hits = $1', RATE_LIMITS.messageRequests.limit);
  await client.isRefused(429, 'conversation:request', to(await createLawyer(world)));
});

test("a verified lawyer's reply opens a request", async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world, {
    isOpen: false,
  });
  await ok(setStatus(world, lawyer, 'suspended', 'Dues unpaid.'));
  await lawyer.isRefused(403, 'message:send', { conversationId: conversation.id, body: 'Yes?' });
  await ok(setStatus(world, lawyer, 'verified'));
  await lawyer.say(conversation, 'How can I help?');
  assert.equal(await stateAt(client, path), 'open');
});

test('a declined request stays closed until a booking is held', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world, {
    isOpen: false,
  });
  const message = { conversationId: conversation.id, body: 'Please?' };
  await lawyer.ask('conversation:decline', message);
  await client.isRefused(409, 'message:send', message);
  await lawyer.isRefused(409, 'conversation:accept', message);

  world.payments.mode = 'refuseHold';
  await refused(402, book(client, lawyer));
  assert.equal((await ok(client.get(path))).closedBecause, 'declined');
  world.payments.mode = 'succeed';
  await ok(book(client, lawyer));
  await ok(book(client, lawyer));
  await client.ask('message:send', message);
  assert.equal((await allPages(client, '/conversations')).length, 1);
});

test('a block by either side stops messages and bookings, until that side lifts it', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const message = { conversationId: conversation.id, body: 'Still there?' };
  for (const [blocker, blocked] of [
    [client, lawyer],
    [lawyer, client],
  ]) {
    assert.equal((await ok(blocker.put(`${path}/block`))).closedBecause, 'you_blocked');
    const { state, closedBecause } = await ok(blocked.delete(`${path}/block`));
    assert.deepEqual([state, closedBecause], ['closed', null]);
    for (const person of [client, lawyer]) await person.isRefused(409, 'message:send', message);
    assert.equal((await refused(409, book(client, lawyer))).code, 'blocked');

    await ok(blocker.delete(`${path}/block`));
    await blocked.ask('message:send', message);
  }
  await ok(book(client, lawyer));
});

test('the other party keeps a closed conversation with a deleted account', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  await world.query(
    "UPDATE users SET email = NULL, deleted_at = now(), display_name = 'Deleted user' WHERE id = $1",
    client.id,
  );
  const { state, closedBecause, other } = await ok(lawyer.get(path));
  assert.deepEqual([state, closedBecause, other.name], ['closed', 'deleted', 'Deleted user']);
  assert.deepEqual(await bodiesAt(lawyer, path), ['Hello.']);
  await lawyer.isRefused(409, 'message:send', { conversationId: conversation.id, body: 'Hello?' });
});

test('copies of a message that race from two devices are stored once, without a gap', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const laptop = await goOnline(t, world, await signIn(world, client.email));
  const ids = Array.from({ length: 30 }, () => randomUUID());
  const [fromPhone, fromLaptop] = await Promise.all(
    [client, laptop].map((device) =>
      Promise.all(ids.map((id) => device.say(conversation, id, { id }))),
    ),
  );
  assert.deepEqual(fromPhone, fromLaptop);
  assert.deepEqual(
    fromPhone.map(({ seq }) => seq),
    ids.map((id, index) => index + 2),
  );
  assert.deepEqual(await bodiesAt(lawyer, path), ['Hello.', ...ids]);
  assert.deepEqual(
    (await ok(lawyer.get(`${path}/messages?before=3`))).items.map(({ seq }) => seq),
    [2, 1],
  );

  const borrowed = { conversationId: conversation.id, id: ids[0], body: 'Mine now.' };
  assert.equal((await lawyer.isRefused(409, 'message:send', borrowed)).code, 'id_reused');
  await ok(lawyer.put(`${path}/block`));
  assert.deepEqual(await client.ask('message:send', borrowed), fromPhone[0]);
});

test("neither a sender's clock nor a slow server's changes the order", async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const question = await lawyer.say(conversation, 'Did you sign?');
  world.clock.advance(-10 * MINUTE);
  const answer = await client.say(conversation, 'No.', { sentAt: world.clock.now(), seq: 1 });
  assert.equal(answer.sentAt, question.sentAt);
  assert.deepEqual(await bodiesAt(client, path), ['Hello.', 'Did you sign?', 'No.']);
});

test('reading marks all before it, tells the sender and clears the notices', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const second = await client.say(conversation, 'Two.');
  const third = await client.say(conversation, 'Three.');
  const read = ({ id }) =>
    lawyer.ask('message:read', { conversationId: conversation.id, messageId: id });
  const unreadNotices = () =>
    world.query(
      'SELECT FROM notices WHERE user_id = $1 AND subject_id = $2 AND read_at IS NULL',
      lawyer.id,
      conversation.id,
    );

  await read(second);
  await eventually(() => assert.equal(client.heard('message:read')[0].messageId, second.id));
  assert.equal((await ok(lawyer.get(path))).unreadCount, 1);
  assert.equal((await ok(client.get(path))).otherReadSeq, 2);
  assert.equal((await unreadNotices()).length, 1);

  await read(third);
  await read(second);
  assert.equal((await ok(lawyer.get('/conversations/counts'))).unread, 0);
  assert.equal((await unreadNotices()).length, 0);
  assert.ok((await allPages(client, `${path}/messages`)).every(({ readAt }) => readAt));
});

test('an unopened acceptance and the message after it make one mail, unless a day apart', async (t) => {
  const ACCEPTED = 'Message request accepted';
  async function wait(time) {
    world.clock.advance(time);
    await world.runJobs();
  }
  for (const [gap, subjects] of [
    [0, [ACCEPTED]],
    [HOUR, [ACCEPTED]],
    [DAY, [ACCEPTED, 'You have a new message']],
  ]) {
    const { client, lawyer, conversation } = await createConversation(t, world);
    await wait(gap);
    await lawyer.say(conversation, 'When did you move out?');
    await wait(5 * MINUTE);
    assert.deepEqual(subjectsTo(world, client), subjects);
  }
});

test('bad input names its field, and 10,000 emoji fit', async (t) => {
  const { client, conversation, path } = await createConversation(t, world);
  for (const [field, value] of [
    ['body', ' \n'],
    ['body', 7],
    ['body', 'x'.repeat(10_001)],
    ['id', 'one'],
    ['conversationId', null],
    ['attachmentId', {}],
  ]) {
    const message = { conversationId: conversation.id, body: 'Fine.', [field]: value };
    assert.ok((await client.isRefused(400, 'message:send', message)).fields[field]);
  }
  await refused(400, client.get(`${path}/messages?before=1e12`));
  const body = '🙂'.repeat(10_000);
  assert.equal((await client.say(conversation, body, { attachmentId: null })).body, body);
});

test('a socket with too much waiting is refused, and recovers', async (t) => {
  const { client, conversation } = await createConversation(t, world);
  const bulk = 'x'.repeat(250_000);
  const { stuck } = await world.context.db.transaction(async (db) => {
    await db.rows({ text: 'SELECT FROM conversations FOR UPDATE' });
    const waiting = client.say(conversation, 'Held up.');
    const replies = Array.from({ length: 140 }, () => client.socket.emitWithAck('bulk', bulk));
    assert.equal((await replies.at(-1)).status, 429);
    return { stuck: Promise.all([waiting, ...replies]) };
  });
  await stuck;
  assert.equal((await client.say(conversation, 'After.')).seq, 3);
});
