import assert from 'node:assert/strict';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createPaymentClient } from '../../backend/adapters/payments.js';
import { serve } from '../support/http.js';

const clientOf = async (t, handler, timeout) =>
  createPaymentClient({ PAYMENTS_URL: await serve(t, handler), PAYMENTS_TOKEN: 'secret' }, timeout);

test('a call carries the token, its key and its request', async (t) => {
  let seen;
  const client = await clientOf(t, async (req, res) => {
    seen = [
      req.method,
      req.url,
      req.headers.authorization,
      req.headers['idempotency-key'],
      await json(req),
    ];
    res.end('{"status":"captured"}');
  });
  assert.deepEqual(await client.send('capture', { paymentId: 'p1' }, 'key'), {
    status: 'captured',
  });
  assert.deepEqual(seen, [
    'POST',
    '/payments/capture',
    'Bearer secret',
    'key',
    { paymentId: 'p1' },
  ]);
});

test('a refusal may come with status 402', async (t) => {
  const client = await clientOf(t, (req, res) => res.writeHead(402).end('{"status":"failed"}'));
  assert.deepEqual(await client.send('hold', {}, 'key'), { status: 'failed' });
});

for (const [name, status, body] of [
  ['a server error that says "failed"', 500, '{"status":"failed"}'],
  ["a proxy's page", 200, '<html>'],
  ['a hold without an id', 200, '{"status":"held"}'],
  [
    'a checkout that is not a web address',
    200,
    '{"status":"pending","paymentId":"p","checkoutUrl":"javascript:1"}',
  ],
]) {
  test(`${name} leaves the outcome unknown`, async (t) => {
    const client = await clientOf(t, (req, res) => res.writeHead(status).end(body));
    await assert.rejects(client.send('hold', {}, 'key'), /no outcome/);
  });
}

test('silence leaves the outcome unknown', async (t) => {
  const client = await clientOf(t, () => {}, 50);
  await assert.rejects(client.send('hold', {}, 'key'), { name: 'TimeoutError' });
});
