import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATE_LIMITS } from '../../backend/config/rateLimits.js';
import { DAY, MINUTE } from '../../common/time.js';
import { signIn, uniqueEmail } from '../support/factories.js';
import { createCaller, ok, refused } from '../support/http.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld({ environment: { TRUST_PROXY: '1' } });

const ask = (email, headers) => world.stranger.post('/auth/request', { email }, headers);
const verify = (email, code) => world.stranger.post('/auth/verify', { email, code });
const follow = (token) => world.stranger.post('/auth/link', { token });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email = uniqueEmail()) {
  await ok(ask(email));
  const { subject, text } = world.mailbox.messages.at(-1);
  const link = new URL(/http\S+/.exec(text)[0]);
  return { email, subject, link, code: /\d{6}/.exec(subject)[0], linkToken: link.hash.slice(1) };
}

test('a mailed code signs a new person in, once', async () => {
  const { email, code, subject, linkToken } = await mailedCode();
  assert.match(subject, /^[ -~]+$/);
  const { token, user } = await ok(verify(email, code));
  assert.equal(user.role, null);
  assert.equal((await ok(createCaller(world.url, token).get('/me'))).email, email);
  await refused(400, verify(email, code));
  await refused(400, follow(linkToken));
});

test('letter case and stray spaces in the address make no second account', async () => {
  const first = await mailedCode('Dana@Example.com ');
  const { user } = await ok(verify('\u00a0DANA@example.COM', first.code));
  const second = await mailedCode('dana@example.com');
  assert.equal((await ok(verify(second.email, second.code))).user.id, user.id);
});

test('the reply does not tell whether an account exists', async () => {
  const { email } = await signIn(world);
  assert.deepEqual(await ok(ask(email)), await ok(ask(uniqueEmail())));
});

for (const separator of [' ', '-', ' – ', '\u00a0']) {
  test(`a code pasted with ${JSON.stringify(separator)} in it works`, async () => {
    const { email, code } = await mailedCode();
    await ok(verify(email, ` ${code.slice(0, 3)}${separator}${code.slice(3)}\n`));
  });
}

test("a mail scanner's visit uses up nothing, and the link then works once", async () => {
  const { email, code, link, linkToken } = await mailedCode();
  await fetch(link);
  assert.equal((await ok(follow(linkToken))).user.email, email);
  await refused(400, follow(linkToken));
  await refused(400, verify(email, code));
});

test('the code and the link last ten minutes', async () => {
  const [early, late] = [await mailedCode(), await mailedCode()];
  world.clock.advance(10 * MINUTE - 1);
  await ok(verify(early.email, early.code));
  world.clock.advance(1);
  await refused(400, verify(late.email, late.code));
  await refused(400, follow(late.linkToken));
});

test('four wrong tries leave the code good, and five void it even when sent at once', async () => {
  for (const [tries, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const { email, code } = await mailedCode();
    const errors = await Promise.all(
      Array.from({ length: tries }, () => refused(400, verify(email, otherThan(code)))),
    );
    assert.ok(errors.every(({ fields }) => fields.code));
    assert.equal((await verify(email, code)).status, status);
  }
});

test('a code sent twice at once starts one session', async () => {
  const { email, code } = await mailedCode();
  const replies = await Promise.all([verify(email, code), verify(email, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test('requests for one address are limited, and allowed again later', async () => {
  const email = uniqueEmail();
  const { limit, windowMs } = RATE_LIMITS.codesPerAddress;
  await Promise.all(Array.from({ length: limit }, () => ok(ask(email))));
  const reply = await ask(email.toUpperCase());
  await refused(429, reply);
  assert.equal(reply.headers.get('Retry-After'), '900');
  world.clock.advance(windowMs);
  await ok(ask(email));
});

test('one caller is limited across addresses, and others are not', async () => {
  const caller = { 'X-Forwarded-For': '203.0.113.9' };
  for (let sent = 0; sent < RATE_LIMITS.codesPerCaller.limit; sent += 50) {
    await Promise.all(Array.from({ length: 50 }, () => refused(400, ask('no address', caller))));
  }
  await refused(429, ask(uniqueEmail(), caller));
  await ok(ask(uniqueEmail()));
});

test('guessing at an address is stopped without locking its owner out', async () => {
  const email = uniqueEmail();
  for (let tries = 0; tries < RATE_LIMITS.wrongCodesPerAddress.limit; tries += 1) {
    await refused(400, verify(email, '123456'));
  }
  const { code, linkToken } = await mailedCode(email);
  await refused(429, verify(email, code));
  await ok(follow(linkToken));
});

test('links and session tokens are stored only as hashes', async () => {
  const { code, linkToken } = await mailedCode();
  const { token } = await signIn(world);
  const dump = await dumpDatabase(world);
  for (const secret of [`"${code}"`, linkToken, token]) assert.ok(!dump.includes(secret));
});

test('a session ends after 30 idle days, and use keeps it alive', async () => {
  const [idle, active] = [await signIn(world), await signIn(world)];
  world.clock.advance(29 * DAY);
  await ok(active.get('/me'));
  world.clock.advance(DAY);
  await refused(401, idle.get('/me'));
  await world.runJobs();
  await ok(active.get('/me'));
});

test('signing out ends that session alone', async () => {
  const phone = await signIn(world);
  const laptop = await signIn(world, phone.email);
  await ok(phone.post('/auth/sign-out'));
  await refused(401, phone.get('/me'));
  await ok(laptop.get('/me'));
});

test('a malformed address is named, and cannot add a recipient', async () => {
  for (const email of [
    '',
    'dana',
    'a@b',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    7,
  ]) {
    assert.ok((await refused(400, ask(email))).fields.email);
  }
});

test('a mail server that refuses gives a clear answer, and the address is not logged', async () => {
  const email = uniqueEmail();
  world.mailbox.refusalCode = 451;
  await refused(503, ask(email));
  world.mailbox.refusalCode = 550;
  assert.ok((await refused(400, ask(email))).fields.email);
  assert.ok(!world.logLines.join('').includes(email));
});
