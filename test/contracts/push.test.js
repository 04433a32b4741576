import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createPushClient } from '../../backend/adapters/push.js';
import { readSettings } from '../../backend/config/settings.js';
import { devEnvironment } from '../../dev/environment.js';
import { serve } from '../support/http.js';

// The shapes are those of gorush 1.23: notify/notification.go, router/server.go and logx/log.go.

const IPHONE = { id: randomUUID(), platform: 'ios', pushToken: 'apple-token' };
const ANDROID = { id: randomUUID(), platform: 'android', pushToken: 'google:token' };
const ALERT = { id: randomUUID(), text: 'Hello', badge: 3, data: { path: '/me' } };

const clientOf = async (t, handler) =>
  createPushClient({
    PUSH_URL: await serve(t, handler),
    PUSH_TOKEN: 'secret',
    PUSH_IOS_TOPIC: 'org.example.app',
  });

const reply = (counts, logs = []) => JSON.stringify({ success: 'ok', counts, logs });

const failure = ({ id, platform }, error) => ({
  notif_id: id,
  type: 'failed-push',
  platform,
  token: '***********',
  message: 'Hello',
  error,
});

test('each platform gets its own fields, and only iOS a topic', async (t) => {
  let seen;
  const client = await clientOf(t, async (req, res) => {
    seen = [req.method, req.url, req.headers.authorization, await json(req)];
    res.end(reply(2));
  });
  assert.deepEqual(await client.send([IPHONE, ANDROID], ALERT), []);

  const shared = {
    message: 'Hello',
    priority: 'high',
    sound: 'default',
    data: { body: { path: '/me' } },
  };
  const notifications = [
    {
      ...shared,
      notif_id: IPHONE.id,
      tokens: ['apple-token'],
      platform: 1,
      topic: 'org.example.app',
      push_type: 'alert',
      collapse_id: ALERT.id,
      badge: 3,
    },
    {
      ...shared,
      notif_id: ANDROID.id,
      tokens: ['google:token'],
      platform: 2,
      android: { notification: { tag: ALERT.id, channel_id: 'default' } },
    },
  ];
  assert.deepEqual(seen, ['POST', '/api/push', 'Bearer secret', { notifications }]);
});

test("the default topic is the app's bundle id", async () => {
  const { expo } = JSON.parse(await readFile(new URL('../../app.json', import.meta.url)));
  assert.equal(readSettings(devEnvironment).PUSH_IOS_TOPIC, expo.ios.bundleIdentifier);
});

for (const [phone, error] of [
  [IPHONE, 'Unregistered'],
  [IPHONE, 'BadDeviceToken'],
  [IPHONE, 'ExpiredToken'],
  [ANDROID, 'Requested entity was not found.'],
  [ANDROID, 'NotRegistered'],
  [ANDROID, 'The registration token is not a valid FCM registration token'],
]) {
  test(`"${error}" is a dead token, though the token is masked`, async (t) => {
    const client = await clientOf(t, (req, res) => res.end(reply(2, [failure(phone, error)])));
    assert.deepEqual(await client.send([IPHONE, ANDROID], ALERT), [phone.id]);
  });
}

for (const [name, status, body] of [
  ["the operator's expired key", 200, reply(1, [failure(IPHONE, 'ExpiredProviderToken')])],
  ['a wrong topic', 200, reply(1, [failure(IPHONE, 'DeviceTokenNotForTopic')])],
  ['a full queue', 200, reply(1, [failure(IPHONE, 'max capacity reached')])],
  ['a disabled platform', 200, reply(0)],
  ['a refused bearer token', 401, '{"code":401,"message":"Unauthorized"}'],
  ["a proxy's page", 200, '<html>'],
]) {
  test(`${name} fails the push and kills no token`, async (t) => {
    const client = await clientOf(t, (req, res) => res.writeHead(status).end(body));
    await assert.rejects(client.send([IPHONE], ALERT), /push/);
  });
}
