import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../common/time.js';
import { halfWritten, openSession, turnsLeft } from '../support/assistant.js';
import { createClient, createLawyer, createModerator } from '../support/factories.js';
import { allPages, createCaller, eventually, ok, refused } from '../support/http.js';
import { startServerProcess } from '../support/processes.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

async function newSession(mode) {
  const lawyer = await createLawyer(world);
  return { lawyer, session: await openSession(lawyer, mode) };
}

const untilModelIsIdle = () => eventually(() => assert.equal(world.model.open, 0));

test('a session is named by its first question, and can be renamed and deleted', async () => {
  const { lawyer, session } = await newSession();
  await openSession(lawyer, 'draft');
  world.clock.advance(MINUTE);
  const { status, body } = await session.ask('When is a\ndeposit due back?');
  assert.deepEqual([status, body.role, body.status], [201, 'assistant', 'complete']);
  assert.ok(body.tokens > 0);

  const titles = async () => (await allPages(lawyer, '/assistant/sessions')).map((s) => s.title);
  assert.deepEqual(await titles(), ['When is a deposit due back?', 'New draft session']);
  await ok(lawyer.patch(session.path, { title: 'Deposits' }));
  await ok(session.ask('And with interest?'));
  assert.deepEqual(await titles(), ['Deposits', 'New draft session']);
  assert.deepEqual(
    world.model.lastRequest.messages.map(({ role }) => role),
    ['system', 'user', 'assistant', 'user'],
  );

  await ok(lawyer.delete(session.path));
  assert.deepEqual(await titles(), ['New draft session']);
  assert.equal(await turnsLeft(lawyer), 98);
});

test('only verified lawyers get in, and none reaches the work of another', async () => {
  const { session } = await newSession('draft');
  const answer = await ok(session.ask('A letter.'));
  for (const outsider of [
    await createClient(world),
    await createModerator(world),
    await createLawyer(world, { verified: false }),
  ]) {
    await refused(403, outsider.post('/assistant/sessions', { mode: 'research' }));
    await refused(403, outsider.get(`${session.path}/turns`));
  }
  await refused(401, world.stranger.get('/assistant/sessions'));

  const other = await createLawyer(world);
  await refused(404, other.get(session.path));
  await refused(404, other.get(`${session.path}/turns`));
  await refused(404, other.post(`${session.path}/turns`, { text: 'Hello' }));
  await refused(404, other.patch(session.path, { title: 'Mine' }));
  await refused(404, other.delete(session.path));
  await refused(404, other.post(`/assistant/turns/${answer.id}/stop`));
  await refused(404, other.patch(`/assistant/turns/${answer.id}`, { content: 'Mine' }));
  assert.deepEqual(await allPages(other, '/assistant/sessions'), []);
  assert.equal(await turnsLeft(other), 100);
  assert.deepEqual((await session.turns()).at(-1), answer);
});

test('bad input names its field and uses no turn', async () => {
  const { lawyer, session } = await newSession();
  for (const [field, turn] of [
    ['text', { text: ' \n' }],
    ['text', { text: 7 }],
    ['text', { text: '约'.repeat(3000) }],
    ['mode', { text: 'Hello', mode: 'chat' }],
    ['documentId', { text: 'Hello', documentId: '7' }],
    ['draft', { draft: { type: 'constructor', facts: {} } }],
    ['draft', { draft: { type: 'nda', facts: { colour: 'blue' } } }],
  ]) {
    assert.deepEqual(Object.keys((await refused(400, session.ask(turn))).fields), [field]);
  }
  assert.equal(await turnsLeft(lawyer), 100);
});

test('130 turns at once give exactly 100 answers, until the next UTC day', async () => {
  const lawyer = await createLawyer(world, { timeZone: 'Asia/Tokyo' });
  const sessions = await Promise.all(Array.from({ length: 130 }, () => openSession(lawyer)));
  world.model.mode = 'hold';
  const replies = Promise.all(sessions.map((session) => session.ask('Is a deposit refundable?')));
  // Ten times more answers are under way than the pool has connections.
  await eventually(() => assert.equal(world.model.open, 100));
  world.model.mode = 'answer';
  const statuses = (await replies).map(({ status }) => status).sort();
  assert.deepEqual(statuses, [...Array(100).fill(201), ...Array(30).fill(429)]);

  const { message } = await refused(429, sessions[0].ask('One more?'));
  assert.match(message, /limit of 100 .* resets at 9:00 AM GMT\+9 on \w+day/);
  world.clock.set((await ok(lawyer.get('/assistant/allowance'))).resetsAt);
  await ok(sessions[0].ask('One more?'));
});

test('a failure keeps the question, is not counted, and is replaced by its retry', async () => {
  const { lawyer, session } = await newSession();
  const transcript = async () => (await session.turns()).map((turn) => [turn.status, turn.content]);
  world.model.reply = 'Within thirty days.';
  for (const mode of ['down', 'errorFrame', 'silentEnd', 'dropConnection']) {
    world.model.mode = mode;
    assert.equal(
      (await refused(503, session.ask('When?'))).message,
      'Assistant unavailable, retry',
    );
    assert.deepEqual(await transcript(), [
      ['complete', 'When?'],
      ['failed', ''],
    ]);
    assert.equal(await turnsLeft(lawyer), 100);
  }
  world.model.mode = 'cutOff';
  await ok(session.ask('When?'));
  assert.deepEqual(await transcript(), [
    ['complete', 'When?'],
    ['cut_off', 'Within thirty'],
  ]);
  assert.equal(await turnsLeft(lawyer), 99);
});

test('a turn that fails after midnight goes back to the day it was taken from', async () => {
  const { lawyer, session } = await newSession();
  world.model.mode = 'hold';
  const reply = session.ask('Late at night');
  await halfWritten(session);
  world.clock.advance(DAY);
  world.model.mode = 'silentEnd';
  await refused(503, reply);
  assert.equal(await turnsLeft(lawyer), 100);
  world.clock.reset();
  assert.equal(await turnsLeft(lawyer), 100);
});

test('deleting a session ends the answer under way', async () => {
  const { lawyer, session } = await newSession();
  world.model.mode = 'hold';
  assert.equal((await session.ask({ text: 'Never mind', wait: false })).status, 202);
  await halfWritten(session);
  await ok(lawyer.delete(session.path));
  await untilModelIsIdle();
  assert.equal(await turnsLeft(lawyer), 100);
});

/** Starts an answer on a server process of its own, and leaves it half written. */
async function askAnotherProcess(t) {
  world.clock.set(new Date());
  const { lawyer, session } = await newSession();
  const server = await startServerProcess(world.environment);
  t.after(() => server.stop('SIGKILL'));
  const heard = nextEvent(await connectSocket(t, world, lawyer), 'assistant:text');
  Object.assign(world.model, { mode: 'hold', reply: 'See 999 U.S. 999 for the other half.' });
  const reply = createCaller(server.url, lawyer.token).post(`${session.path}/turns`, {
    text: 'Why?',
  });
  return { lawyer, session, server, heard, reply, answer: await halfWritten(session) };
}

test('an answer streams to, and is stopped from, another process', async (t) => {
  const bystander = await connectSocket(t, world, await createLawyer(world));
  const { lawyer, heard, reply, answer } = await askAnotherProcess(t);
  assert.deepEqual(await heard, { id: answer.id, offset: 0, text: 'See 999 U.S. 999' });

  const stopped = await ok(lawyer.post(`/assistant/turns/${answer.id}/stop`));
  assert.deepEqual(
    [stopped.status, stopped.content, stopped.citations[0].status],
    ['stopped', 'See 999 U.S. 999', 'not_found'],
  );
  assert.deepEqual(await ok(reply), stopped);
  await untilModelIsIdle();
  await ok(lawyer.post(`/assistant/turns/${answer.id}/stop`));
  assert.equal(await turnsLeft(lawyer), 100);
  assert.deepEqual(
    bystander.heard.filter(([event]) => event.startsWith('assistant')),
    [],
  );
});

test('SIGTERM does not wait for the model, and gives the turn back', async (t) => {
  const { lawyer, server, reply } = await askAnotherProcess(t);
  assert.equal(await server.stop(), 0);
  await refused(503, reply);
  assert.equal(await turnsLeft(lawyer), 100);
});

test('a sweep gives back the turn of a process that died', async (t) => {
  const { lawyer, session, server, reply } = await askAnotherProcess(t);
  await Promise.all([assert.rejects(reply), server.stop('SIGKILL')]);
  await world.runJobs();
  assert.equal(await turnsLeft(lawyer), 99);
  world.clock.set(Date.now() + MINUTE);
  await world.runJobs();
  assert.equal(await turnsLeft(lawyer), 100);
  assert.equal((await session.turns()).at(-1).status, 'failed');
});

test('questions, answers, facts and titles reach neither a dump nor the log', async () => {
  const { lawyer, session } = await newSession('draft');
  world.model.reply = 'Zanzibar owes the money.';
  await ok(session.ask({ draft: { type: 'nda', facts: { discloser: 'Zanzibar Ltd' } } }));
  await ok(lawyer.patch(session.path, { title: 'Zanzibar matter' }));
  world.model.mode = 'errorFrame';
  await refused(503, session.ask('Name Zanzibar twice.'));
  assert.doesNotMatch((await dumpDatabase(world)) + world.logLines.join(''), /zanzibar/i);
});
