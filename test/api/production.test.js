import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createAppointment } from '../support/factories.js';
import { createCaller, ok, refused } from '../support/http.js';
import { runScript, startServerProcess } from '../support/processes.js';
import { startSurroundings, startWorld } from '../support/world.js';

const start = (environment) => runScript(['backend/server.js'], environment);
const listed = (output) => [...output.matchAll(/^ {2}- (\w+)/gm)].map(([, name]) => name);

test('missing settings stop the server with a list of them', async () => {
  const { code, output } = await start({});
  assert.equal(code, 1);
  assert.deepEqual(listed(output), [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'ENCRYPTION_KEYS',
    'PAYMENTS_URL',
    'PAYMENTS_TOKEN',
  ]);
});

test('malformed and unsafe settings are listed without their values', async () => {
  const faulty = {
    DATABASE_URL: 'mysql://hunter2@localhost/counselhall',
    PORT: 'eighty',
    PUBLIC_URL: 'http://law.example.org',
    TRUST_PROXY: 'true',
    SMTP_URL: 'mail.example.org',
    MAIL_FROM: 'Counselhall',
    ENCRYPTION_KEYS: 'hunter2',
    PAYMENTS_URL: 'http://127.0.0.1.example.org',
    CURRENCY: 'DOLLARS',
  };
  const { output } = await start({ ...faulty, PAYMENTS_TOKEN: 'hunter2' });
  assert.deepEqual(listed(output), Object.keys(faulty));
  assert.ok(!output.includes('hunter2'));
});

test('two servers start together on an empty database, and a moderator signs in', async (t) => {
  const { environment, mailbox, stop } = await startSurroundings();
  const servers = await Promise.all([0, 1].map(() => startServerProcess(environment)));
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(stop));
  assert.equal(servers.filter(({ output }) => output.includes('Migrated')).length, 1);

  const made = await runScript(
    ['backend/scripts/admin.js', 'add-moderator', 'Clerk@Example.com'],
    environment,
  );
  assert.equal(made.code, 0, made.output);
  const email = 'clerk@example.com';
  const [first, second] = servers.map(({ url }) => createCaller(url));
  await refused(401, first.get('/me'));
  await ok(first.post('/auth/request', { email }));
  const [code] = /\d{6}/.exec(mailbox.messagesTo(email)[0].subject);
  assert.equal((await ok(second.post('/auth/verify', { email, code }))).user.role, 'moderator');
  assert.equal(await servers[0].stop(), 0);
});

test('a key or a currency that does not fit the stored data stops the server', async (t) => {
  const world = await startWorld();
  t.after(world.stop);
  await createAppointment(world);
  const { output } = await start({
    ...world.environment,
    ENCRYPTION_KEYS: randomBytes(32).toString('base64'),
    CURRENCY: 'JPY',
  });
  assert.deepEqual(listed(output), ['ENCRYPTION_KEYS', 'CURRENCY']);
});

test('without PostgreSQL, development says so in one line with the remedy', async () => {
  const { code, output } = await runScript(['dev/start.js'], {
    DATABASE_URL: 'postgresql:///counselhall?host=/nonexistent',
  });
  assert.equal(code, 1);
  assert.match(output, /^PostgreSQL is not reachable .* set DATABASE_URL .*\n$/);
});
