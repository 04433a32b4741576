import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { signIn } from '../support/factories.js';
import { allPages, createCaller, eventually, ok } from '../support/http.js';
import { createConversation, goOnline } from '../support/messages.js';
import { startServerProcess } from '../support/processes.js';
import { connectSocket } from '../support/sockets.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const EACH = 500;
const CUT_ONE_IN = 12;

/**
 * A device on a bad connection. It resends until it is acknowledged and keeps what it hears.
 * After a cut it tries `servers` in order.
 */
function flakyDevice(t, person, servers, seed) {
  const dice = fc.sample(fc.noBias(fc.nat(CUT_ONE_IN * 4 - 1)), { seed, numRuns: EACH * 2 });
  const device = { person, held: new Map(), heardIds: [], resends: 0 };
  let socket;

  async function connect() {
    for (const server of servers) {
      socket = await connectSocket(t, server, person).catch(() => null);
      if (socket) break;
    }
    socket.on('message:new', (message) => {
      device.heardIds.push(message.id);
      device.held.set(message.seq, message);
    });
  }

  device.send = async (draft) => {
    for (;;) {
      if (!socket?.connected) await connect();
      const reply = socket.emitWithAck('message:send', draft).catch(() => null);
      const { ws } = socket.io.engine.transport;
      // The lowest throws cut the line, that many milliseconds after sending.
      const thrown = dice.pop();
      if (thrown < 4) setTimeout(() => ws?.terminate(), thrown);
      const message = await reply;
      if (message) return device.held.set(message.seq, message);
      device.resends += 1;
    }
  };

  /** Fetches the newest page, then only what the sequence shows to be missing. */
  device.catchUp = async (path) => {
    for (let before = ''; before !== 1;) {
      const { items } = await ok(person.get(`${path}/messages?before=${before}`));
      items.forEach(
        (message) => device.held.has(message.seq) || device.held.set(message.seq, message),
      );
      before = items.at(-1).seq;
      while (device.held.has(before - 1)) before -= 1;
    }
    return [...device.held.values()].sort((a, b) => a.seq - b.seq);
  };
  return device;
}

test('1,000 messages arrive once and in order through cut connections and a killed process', async (t) => {
  world.clock.set(new Date());
  const doomed = await startServerProcess(world.environment);
  t.after(() => doomed.stop('SIGKILL'));
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const devices = [client, lawyer].map((person, seed) =>
    flakyDevice(t, person, [doomed, world], seed),
  );
  const written = ({ id }) => Array.from({ length: EACH }, (_, index) => `${id} ${index}`);

  lawyer.socket.on('message:new', ({ seq }) => seq === EACH && doomed.stop('SIGKILL'));
  await Promise.all(
    devices.map(async (device) => {
      for (const body of written(device.person))
        await device.send({ conversationId: conversation.id, id: randomUUID(), body });
    }),
  );
  await assert.rejects(createCaller(doomed.url).get('/health'));
  t.diagnostic(`resends: ${devices.map(({ resends }) => resends)}`);

  const stored = (await allPages(client, `${path}/messages`)).reverse();
  assert.equal(stored.length, 2 * EACH + 1);
  stored.forEach(({ seq }, index) => assert.equal(seq, index + 1));
  for (const { person, heardIds, resends, catchUp } of devices) {
    const own = stored.slice(1).filter(({ senderId }) => senderId === person.id);
    assert.ok(resends > 0);
    assert.deepEqual(
      own.map(({ body }) => body),
      written(person),
    );
    assert.equal(new Set(heardIds).size, heardIds.length);
    assert.deepEqual(await catchUp(path), stored);
  }

  const laptop = await goOnline(t, world, await signIn(world, lawyer.email));
  const unread = () =>
    Promise.all(
      [client, lawyer, laptop].map(
        async (device) => (await ok(device.get('/conversations/counts'))).unread,
      ),
    );
  assert.deepEqual(await unread(), [EACH, EACH + 1, EACH + 1]);
  await lawyer.ask('message:read', {
    conversationId: conversation.id,
    messageId: stored.at(-1).id,
  });
  await eventually(() => assert.equal(laptop.heard('message:read').length, 1));
  assert.deepEqual(await unread(), [EACH, 0, 0]);
});
