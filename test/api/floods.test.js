import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { QUEUES } from '../../backend/config/queues.js';
import { RATE_LIMITS } from '../../backend/config/rateLimits.js';
import { MAX_UPLOAD_BYTES, TEXT_LIMITS } from '../../common/limits.js';
import { createClock } from '../../dev/standIns/clock.js';
import { createClient, uniqueEmail } from '../support/factories.js';
import { fileForm, freePort, ok } from '../support/http.js';
import { createConversation, pdfSaying, phonePhoto } from '../support/messages.js';
import { startServerProcess } from '../support/processes.js';
import { useWorld } from '../support/world.js';

const MB = 2 ** 20;
const MAX_GROWTH = 500 * MB;

const world = useWorld({ clock: createClock(new Date()) });

const atOnce = (length, work) => Promise.all(Array.from({ length }, work));

/** A server process with a small heap. `growthDuring(work)` gives the most that its memory rose. */
async function startCappedServer(t) {
  const port = await freePort();
  const server = await startServerProcess({
    ...world.environment,
    METRICS_PORT: String(port),
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  t.after(() => server.stop('SIGKILL'));
  async function resident() {
    const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
    return Number(/^process_resident_memory_bytes (\d+)/m.exec(metrics)[1]);
  }
  const idle = await resident();
  return {
    url: server.url,
    async growthDuring(work) {
      const readings = [];
      const watch = setInterval(() => readings.push(resident()), 500);
      await work().finally(() => clearInterval(watch));
      return Math.max(await resident(), ...(await Promise.all(readings))) - idle;
    },
  };
}

const asJson = (bytes) => ({
  bytes,
  headers: { 'Content-Type': 'application/json' },
});

async function asUpload(size) {
  const form = new Response(fileForm(Buffer.alloc(size), 'a.pdf'));
  return {
    bytes: Buffer.from(await form.arrayBuffer()),
    headers: Object.fromEntries(form.headers),
  };
}

test("one account's flood leaves the server's memory bounded", async (t) => {
  const server = await startCappedServer(t);
  const { path, lawyer } = await createConversation(t, world);
  const [attach, check] = [`/api${path}/attachments`, '/api/library/cite-check'];
  const pdf = fileForm(Buffer.concat([pdfSaying('')], MAX_UPLOAD_BYTES), 'a.pdf');
  const { id } = await ok(lawyer.post(`${path}/attachments`, pdf));
  const link = (await ok(lawyer.get(`/attachments/${id}`))).url;
  const text = '"So held." Roe v. Doe, 1 U.S. 1. '.repeat(1000).padEnd(TEXT_LIMITS.citeCheck, 'é ');

  // fetch would hold a copy of the body for each request.
  async function statusOf(address, { bytes, headers }) {
    const sent = request(server.url + address, {
      method: bytes ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${lawyer.token}`, ...headers },
    });
    const [reply] = await once(sent.end(bytes), 'response');
    await once(reply.resume(), 'end');
    return reply.statusCode;
  }

  for (const [count, flood, status, address, body] of [
    [60, 'uploads of 10 MB', 415, attach, await asUpload(MAX_UPLOAD_BYTES)],
    [4, 'uploads a byte larger', 413, attach, await asUpload(MAX_UPLOAD_BYTES + 1)],
    [15, 'downloads of 10 MB', 200, link, {}],
    [10, 'cite checks of the longest text', 200, check, asJson(JSON.stringify({ text }))],
    [
      50,
      'bodies that would swell when parsed',
      413,
      '/api/posts',
      asJson(`[${'{},'.repeat(300_000)}{}]`),
    ],
  ]) {
    const send = async () => assert.equal(await statusOf(address, body), status, flood);
    const growth = await server.growthDuring(() => atOnce(count, send));
    t.diagnostic(`${count} ${flood}: ${Math.round(growth / MB)} MB above idle`);
    assert.ok(growth < MAX_GROWTH, flood);
  }
});

test('uploads that never finish hold up nobody else, and leave no turn taken', async () => {
  const [dawdler, other] = [await createClient(world), await createClient(world)];
  const photo = await phonePhoto();
  const unfinished = await atOnce(2 * QUEUES.uploads.all, async () => {
    const upload = request(`${world.url}/api/me/photo`, {
      method: 'PUT',
      headers: {
        Authorization: `Bearer ${dawdler.token}`,
        'Content-Type': 'multipart/form-data; boundary=b',
        Expect: '100-continue',
      },
    });
    await once(upload, 'continue');
    return upload.on('error', () => {});
  });
  await ok(dawdler.get('/me'));

  await ok(other.put('/me/photo', fileForm(photo, 'a.jpg')));
  assert.ok(unfinished.every((upload) => !upload.destroyed));
  for (const upload of unfinished) upload.destroy();
  await ok(dawdler.put('/me/photo', fileForm(photo, 'a.jpg')));
});

test('sign-ins that succeed use up no allowance of codes', async () => {
  const email = uniqueEmail();
  for (let count = 0; count <= RATE_LIMITS.codesPerAddress.limit; count += 1) {
    await ok(world.stranger.post('/auth/request', { email }));
    const [code] = /\d{6}/.exec(world.mailbox.messagesTo(email).at(-1).subject);
    await ok(world.stranger.post('/auth/verify', { email, code }));
  }
  const key = world.context.cipher.sign('rate limit', 'codesPerCaller', '127.0.0.1');
  assert.deepEqual(await world.query('SELECT hits FROM rate_limits WHERE key = $1', key), [
    { hits: 0 },
  ]);
});
