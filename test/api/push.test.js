import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { createAppointment, createClient, signIn } from '../support/factories.js';
import { eventually, ok, refused } from '../support/http.js';
import { addPhone, mailTo, subjectsTo, unreadKinds } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld({ environment: ({ url }) => ({ PUSH_URL: url }) });

async function confirmFor(client) {
  const { appointment } = await createAppointment(world, { client, status: 'confirmed' });
  await world.runJobs();
  return appointment;
}

const pushesTo = (token) => world.pushGateway.deliveredTo(token);

const isMailed = async (person) => (await ok(person.get('/me/notice-settings'))).mail.appointments;

test('a phone gets a nameless push that opens the appointment, and no mail', async () => {
  const client = await createClient(world);
  const token = await addPhone(client);
  const { id } = await confirmFor(client);
  assert.deepEqual(
    pushesTo(token).map(({ message, badge, data }) => [message, badge, data.body.path]),
    [['Consultation confirmed', 1, `/appointments/${id}`]],
  );
  assert.deepEqual(mailTo(world, client), []);
});

test('someone who also uses the web gets both', async () => {
  const client = await createClient(world);
  const token = await addPhone(await signIn(world, client.email), { platform: 'android' });
  await confirmFor(client);
  assert.equal(pushesTo(token).length, 1);
  assert.ok(subjectsTo(world, client).includes('Consultation confirmed'));
});

test('denying push leaves the badge, and mail only if it is turned on', async () => {
  const [quiet, mailed] = [await createClient(world), await createClient(world)];
  await ok(
    mailed.patch('/me/notice-settings', { channel: 'mail', topic: 'appointments', isOn: true }),
  );
  for (const client of [quiet, mailed]) {
    await addPhone(client, { pushToken: null });
    assert.deepEqual(await unreadKinds(client, await confirmFor(client)), [
      'appointment.confirmed',
    ]);
  }
  assert.deepEqual(mailTo(world, quiet), []);
  assert.ok(subjectsTo(world, mailed).includes('Consultation confirmed'));
});

test("a token ends with its session, and never serves a phone's previous account", async () => {
  const [signedOut, replaced] = [await createClient(world), await createClient(world)];
  const phone = await signIn(world, signedOut.email);
  const tokens = [await addPhone(phone), await addPhone(replaced)];
  await ok(phone.post('/auth/sign-out'));
  await addPhone(await createClient(world), { pushToken: tokens[1] });
  await confirmFor(signedOut);
  await confirmFor(replaced);
  assert.deepEqual(tokens.flatMap(pushesTo), []);
});

for (const mode of ['sync', 'async']) {
  test(`a dead token is forgotten in ${mode} mode, and mail takes over`, async (t) => {
    world.pushGateway.feedbackUrl = mode === 'async' ? `${world.url}/api/push/feedback` : null;
    t.after(() => (world.pushGateway.feedbackUrl = null));
    const client = await createClient(world);
    world.pushGateway.errors.set(await addPhone(client), 'Unregistered');
    assert.equal(await isMailed(client), false);
    await confirmFor(client);
    await eventually(async () => assert.equal(await isMailed(client), true));
  });
}

test('a push that fails is tried again, and its token is never logged', async () => {
  const client = await createClient(world);
  const token = await addPhone(client);
  world.pushGateway.errors.set(token, 'ServiceUnavailable');
  await confirmFor(client);
  assert.equal(pushesTo(token).length, 0);
  world.pushGateway.errors.delete(token);
  world.clock.advance(MINUTE);
  await world.runJobs();
  assert.equal(pushesTo(token).length, 1);
  assert.ok(!world.logLines.join().includes(token.slice(10, -10)));
});

test("a token of Expo's hosted service is refused", async () => {
  const client = await createClient(world);
  const phone = { platform: 'ios', pushToken: 'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]' };
  assert.ok((await refused(400, client.put('/me/phone', phone))).fields.pushToken);
});
