import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signIn } from '../support/factories.js';
import { ok } from '../support/http.js';
import { startServerProcess } from '../support/processes.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

test('a socket needs a session, and an unknown event is refused in the REST shape', async (t) => {
  for (const token of [undefined, 'wrong', { not: 'text' }]) {
    await assert.rejects(
      connectSocket(t, world, { token }),
      ({ data }) => data.error.code === 'not_signed_in',
    );
  }
  const socket = await connectSocket(t, world, await signIn(world));
  assert.equal((await socket.emitWithAck('constructor')).error.code, 'not_found');
});

test('events and sign-outs reach another process, and leave no words in the database', async (t) => {
  const other = await startServerProcess(world.environment);
  t.after(() => other.stop());
  world.clock.set(new Date());
  const phone = await signIn(world);
  const laptop = await signIn(world, phone.email);
  const [onPhone, onLaptop] = await Promise.all(
    [phone, laptop].map((device) => connectSocket(t, other, device)),
  );

  const words = 'privileged words '.repeat(1000);
  world.context.realtime.emit([phone.id], 'news', words);
  assert.equal(await nextEvent(onLaptop, 'news'), words);
  assert.ok(!(await dumpDatabase(world)).includes('privileged'));

  await Promise.all([nextEvent(onPhone, 'disconnect'), ok(phone.post('/auth/sign-out'))]);
  assert.equal((await onLaptop.emitWithAck('anything')).status, 404);
});
