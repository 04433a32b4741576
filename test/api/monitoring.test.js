import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { act, createAppointment } from '../support/factories.js';
import { eventually, freePort, ok } from '../support/http.js';
import { scrape } from '../support/metrics.js';
import { connectSocket } from '../support/sockets.js';
import { useWorld } from '../support/world.js';

const METRICS_PORT = String(await freePort());
const world = useWorld({ environment: { METRICS_PORT } });

test('metrics show what is stuck, and that it has cleared', async (t) => {
  const { client, appointment } = await createAppointment(world);
  await connectSocket(t, world, client);
  world.payments.mode = 'down';
  await ok(act(client, appointment, 'cancel'));
  world.clock.advance(5 * MINUTE);

  const stuck = await scrape(METRICS_PORT);
  for (const [name, value] of Object.entries({
    'request_seconds_count{method="POST",route="/appointments/:id/cancel",status="200"}': 1,
    'failures_total{message="A payment call has no outcome yet"}': 1,
    'backlog{kind="payment_calls"}': 1,
    'backlog_age_seconds{kind="payment_calls"}': 300,
    'backlog_age_seconds{kind="mail"}': 300,
    'database_pool{state="waiting"}': 0,
    database_up: 1,
    sockets: 1,
  }))
    assert.equal(stuck[name], value, name);
  assert.ok(stuck['backlog{kind="jobs"}'] > 0);
  assert.ok(!Object.keys(stuck).join().includes(appointment.id));

  world.payments.mode = 'succeed';
  await world.runJobs();
  const cleared = await scrape(METRICS_PORT);
  for (const kind of ['jobs', 'payment_calls', 'mail', 'push'])
    assert.equal(cleared[`backlog{kind="${kind}"}`], 0, kind);
});

test('the public port has no metrics', async () => {
  for (const path of ['/metrics', '/api/metrics'])
    assert.equal((await fetch(world.url + path)).status, 404);
});

test('every line that a request causes carries its id', async () => {
  const { client, appointment } = await createAppointment(world);
  world.payments.mode = 'down';
  const id = (await act(client, appointment, 'cancel')).headers.get('X-Request-Id');
  await eventually(() =>
    assert.deepEqual(
      world.logLines.filter((line) => line.includes(id)).map((line) => JSON.parse(line).message),
      ['A payment call has no outcome yet', 'Request'],
    ),
  );
});

test('an error that quotes a value is logged without it', async () => {
  for (const fail of [
    () => world.query('SELECT $1::uuid', 'the "Zanzibar"\n  at Zanzibar affair'),
    () => world.query('INSERT INTO users (display_name) VALUES ($1)', 'Zanzibar'),
    async () => JSON.parse('Zanzibar'),
  ]) {
    await fail().catch((error) => world.context.log.failure('It failed', error));
    assert.match(world.logLines.at(-1), /It failed.* at /);
    assert.doesNotMatch(world.logLines.at(-1), /Zanzibar/);
  }
});
