import assert from 'node:assert/strict';
import { createHmac } from 'node:crypto';
import { test } from 'node:test';
import { readSettings } from '../../backend/config/settings.js';
import { after, HOUR, MINUTE, SECOND } from '../../common/time.js';
import { createOpenRoom } from '../support/calls.js';
import { MONDAY_9, MONDAY_10, MONDAY_11 } from '../support/clock.js';
import { act, createAppointment, createClient, createLawyer } from '../support/factories.js';
import { createCaller, eventually, ok, refused } from '../support/http.js';
import { goOnline } from '../support/messages.js';
import { startServerProcess } from '../support/processes.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const TURN_URLS = ['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349?transport=tcp'];
const TURN_SECRET = 'shared with the relay';

const world = useWorld({ environment: { TURN_URLS: TURN_URLS.join(', '), TURN_SECRET } });

const OFFER = {
  round: 2,
  description: { type: 'offer', sdp: 'a=fingerprint:secret\n'.repeat(500) },
};

async function meet(t, lawyersServer = world) {
  const { appointment, client, lawyer } = await createOpenRoom(world);
  return {
    appointment,
    room: { appointmentId: appointment.id },
    client: await goOnline(t, world, client),
    lawyer: await goOnline(t, lawyersServer, lawyer),
  };
}

const hearsOnly = (person, event, payloads) =>
  eventually(() => assert.deepEqual(person.heard(event), payloads));

const callOf = async (person, { id }) => (await ok(person.get(`/appointments/${id}`))).call;

const ticketFor = async (person, { id }) =>
  new URL((await ok(person.post(`/calls/${id}/ticket`))).url).hash.slice(1);

const redeem = ({ id }, ticket) => world.stranger.post(`/calls/${id}/pass`, { ticket });

test('a room is open from 10 minutes before the start until 30 after the end', async (t) => {
  const { client, room } = await meet(t);
  const opensAt = after(MONDAY_9, -10 * MINUTE);
  const closesAt = after(MONDAY_10, 30 * MINUTE);
  for (const [now, code] of [
    [after(opensAt, -1), 'room_early'],
    [opensAt, undefined],
    [after(closesAt, -1), undefined],
    [closesAt, 'room_closed'],
  ]) {
    world.clock.set(now);
    await world.runJobs();
    assert.equal((await client.socket.emitWithAck('call:join', room)).error?.code, code);
  }
  await hearsOnly(client, 'call:ended', [{ ...room, code: 'room_closed' }]);
});

test('only a confirmed video appointment has a room', async (t) => {
  for (const [fields, status] of [
    [{ status: 'requested' }, 409],
    [{ status: 'confirmed', mode: 'in_person' }, 404],
  ]) {
    world.clock.reset();
    const { client, appointment } = await createOpenRoom(world, fields);
    await (
      await goOnline(t, world, client)
    ).isRefused(status, 'call:join', { appointmentId: appointment.id });
    await refused(status, client.post(`/calls/${appointment.id}/ticket`));
  }
});

test('signals and a cancellation cross processes, and nothing of them is stored', async (t) => {
  const other = await startServerProcess({ ...world.environment, TURN_URLS: '' });
  t.after(() => other.stop());
  world.clock.set(new Date());
  const { client, lawyer, appointment, room } = await meet(t, other);
  // The other process is on the real clock, so the appointment has to come to it.
  world.clock.set(new Date());
  await world.query(
    'UPDATE appointments SET start_at = $2, end_at = $3 WHERE id = $1',
    appointment.id,
    world.clock.now(),
    after(world.clock.now(), HOUR),
  );

  await lawyer
    .ask('call:join', room)
    .then(({ connection }) => assert.deepEqual(connection, { iceServers: [] }));
  await client.ask('call:join', room);
  await hearsOnly(lawyer, 'call:joined', [{ ...room, round: 2 }]);
  await lawyer.ask('call:signal', { ...room, ...OFFER });
  await hearsOnly(client, 'call:signal', [{ ...room, ...OFFER }]);
  assert.doesNotMatch((await dumpDatabase(world)) + world.logLines + other.output, /fingerprint/);

  await ok(act(client, appointment, 'cancel'));
  await hearsOnly(lawyer, 'call:ended', [{ ...room, code: 'room_closed' }]);
  await lawyer.isRefused(409, 'call:signal', { ...room, ...OFFER });
});

test('a third account cannot enter, signal or listen, and bad signals are refused', async (t) => {
  const { client, lawyer, appointment, room } = await meet(t);
  const outsiders = [];
  for (const create of [createClient, createLawyer])
    outsiders.push(await goOnline(t, world, await create(world)));
  await client.ask('call:join', room);

  for (const outsider of outsiders) {
    for (const event of ['call:room', 'call:join', 'call:signal'])
      await outsider.isRefused(404, event, { ...room, ...OFFER });
  }
  await refused(404, outsiders[0].post(`/calls/${appointment.id}/ticket`));
  await lawyer.isRefused(409, 'call:signal', { ...room, ...OFFER });

  await lawyer.ask('call:join', room);
  for (const description of [undefined, 'text', { type: 'offer', sdp: 'x'.repeat(100_001) }]) {
    const { fields } = await lawyer.isRefused(400, 'call:signal', {
      ...room,
      round: 2,
      description,
    });
    assert.ok(fields.description);
  }
  await lawyer.ask('call:signal', { ...room, ...OFFER });
  await hearsOnly(client, 'call:signal', [{ ...room, ...OFFER }]);
  assert.deepEqual(
    outsiders.flatMap(({ socket }) => socket.heard),
    [],
  );
});

test('a second device takes the seat, and the first cannot take it back by reconnecting', async (t) => {
  const { client, room } = await meet(t);
  const { visitId } = await client.ask('call:join', room);
  assert.equal((await client.ask('call:join', { ...room, visitId, isConnected: true })).round, 1);
  assert.equal((await client.ask('call:join', { ...room, visitId })).round, 2);

  await (await goOnline(t, world, client)).ask('call:join', room);
  await hearsOnly(client, 'call:ended', [{ ...room, code: 'replaced' }]);
  await client.isRefused(409, 'call:join', { ...room, visitId });
  await client.isRefused(409, 'call:signal', { ...room, ...OFFER });
});

test('both see who joined and when, and a client who attended is no no-show', async (t) => {
  const { client, lawyer, appointment, room } = await meet(t);
  await client.ask('call:room', room);
  assert.equal((await callOf(lawyer, appointment)).clientJoinedAt, null);
  await client.ask('call:join', room);
  world.clock.set(MONDAY_10);
  await client.ask('call:join', room);

  for (const person of [client, lawyer]) {
    const { clientJoinedAt, lawyerJoinedAt } = await callOf(person, appointment);
    assert.deepEqual([clientJoinedAt, lawyerJoinedAt], [MONDAY_9, null]);
    await hearsOnly(person, 'call:attended', [room]);
  }
  assert.match(
    (await refused(409, act(lawyer, appointment, 'no-show'))).message,
    /joined the call/,
  );
  await ok(act(lawyer, appointment, 'complete'));
});

test('joining before a move, or only after the end, is not attending', async (t) => {
  const { client, lawyer, appointment, room } = await meet(t);
  world.clock.advance(-5 * MINUTE);
  await client.ask('call:join', room);
  await ok(act(lawyer, appointment, 'propose-move', { startAt: MONDAY_11 }));
  const moved = await ok(act(client, appointment, 'accept-move', { startAt: MONDAY_11 }));
  assert.equal(moved.call.clientJoinedAt, null);
  await hearsOnly(client, 'call:ended', [{ ...room, code: 'room_closed' }]);

  world.clock.set(moved.endAt);
  await client.ask('call:join', room);
  await ok(act(lawyer, appointment, 'no-show'));
});

test('a relay credential follows the TURN REST scheme and lapses with the room', async (t) => {
  const { client, room } = await meet(t);
  const { connection } = await client.ask('call:join', room);
  const [{ username }] = connection.iceServers;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  assert.deepEqual(connection, {
    iceServers: [{ urls: TURN_URLS, username, credential }],
    iceTransportPolicy: 'relay',
  });
  assert.equal(username.split(':')[0] * SECOND, after(MONDAY_10, 30 * MINUTE).getTime());
  assert.ok(!username.includes(client.id));

  for (const [change, problem] of [
    [{ TURN_SECRET: '' }, /TURN_SECRET is missing/],
    [{ TURN_URLS: 'turn://127.0.0.1' }, /TURN_URLS is malformed/],
    [{ TURN_POLICY: 'direct' }, /TURN_POLICY is malformed/],
  ])
    assert.throws(() => readSettings({ ...world.environment, ...change }), problem);
});

test('a ticket works once, for two minutes and for its own room, and is stored hashed', async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  const next = await createAppointment(world, { status: 'confirmed', client, lawyer });
  const late = await ticketFor(client, appointment);
  world.clock.advance(2 * MINUTE);
  await refused(404, redeem(appointment, late));

  const ticket = await ticketFor(client, appointment);
  assert.ok(!(await dumpDatabase(world)).includes(ticket));
  await refused(404, redeem(next.appointment, ticket));
  await refused(400, redeem(appointment, 7));
  const replies = await Promise.all([1, 2, 3].map(() => redeem(appointment, ticket)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 404, 404]);
  const { callPass } = replies.find(({ status }) => status === 201).body;
  assert.ok(!(await dumpDatabase(world)).includes(callPass));
});

test('a pass opens one room and nothing else, until it lapses or its session ends', async (t) => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  const next = await createAppointment(world, { status: 'confirmed', client, lawyer });
  world.clock.set(MONDAY_10);
  const { callPass } = await ok(redeem(appointment, await ticketFor(client, appointment)));
  const browser = await goOnline(t, world, { callPass });
  const room = { appointmentId: appointment.id };

  assert.doesNotMatch(JSON.stringify(await browser.ask('call:room', room)), /lease|price/i);
  await browser.ask('call:join', room);
  await ok(act(lawyer, next.appointment, 'cancel'));
  await browser.isRefused(404, 'call:room', { appointmentId: next.appointment.id });
  await browser.isRefused(403, 'conversation:request', { lawyerId: lawyer.id, body: 'Hello.' });
  assert.deepEqual(browser.socket.heard, []);
  await refused(401, createCaller(world.url, callPass).get('/me'));
  await assert.rejects(goOnline(t, world, { token: callPass }), /Sign in/);

  world.clock.advance(12 * HOUR);
  await browser.isRefused(401, 'call:room', room);
  world.clock.set(MONDAY_10);
  await ok(client.post('/auth/sign-out'));
  await browser.isRefused(401, 'call:join', room);
});
