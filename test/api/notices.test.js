import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { runOnce } from 'graphile-worker';
import { workerOptions } from '../../backend/jobs/runner.js';
import { mailNotices } from '../../backend/services/notices/deliveryService.js';
import { KINDS } from '../../backend/services/notices/kinds/index.js';
import { notify } from '../../backend/services/notices/noticeService.js';
import { inTransaction } from '../../backend/utils/transaction.js';
import { NOTICE_TOPICS } from '../../common/schemas/notices.js';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import {
  act,
  book,
  createAppointment,
  createClient,
  createLawyer,
  setStatus,
} from '../support/factories.js';
import { allPages, eventually, ok, refused } from '../support/http.js';
import { mailTo, subjectsTo, unreadKinds } from '../support/notices.js';
import { connectSocket, nextEvent } from '../support/sockets.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const tell = (person, subjectId, kind = 'message.new') =>
  inTransaction(world.context, (tx) => notify(tx, person.id, { kind, subjectId }));

test('every kind has a fixed title and a topic with switches', () => {
  for (const [kind, { title, topic }] of Object.entries(KINDS)) {
    assert.ok(typeof title === 'string' && NOTICE_TOPICS.includes(topic), kind);
  }
});

test("a request is announced, and mailed without a sweep, in each reader's zone", async (t) => {
  const lawyer = await createLawyer(world);
  const client = await createClient(world, { displayName: 'Dana <b>& Co', timeZone: 'Asia/Tokyo' });
  await world.runJobs();
  const heard = nextEvent(await connectSocket(t, world, lawyer), 'notice:new');
  const { id } = await ok(book(client, lawyer, { mode: 'phone', phone: '518 555 0142' }));
  assert.equal((await heard).subjectId, id);

  await runOnce(workerOptions(world.context));
  const { subject, text, html } = mailTo(world, lawyer).at(-1);
  assert.equal(subject, 'Consultation requested');
  assert.match(text, /Dana <b>& Co asks for a consultation on Mon, Feb 8 at 9:00 AM EST/);
  assert.match(html, /Dana &lt;b&gt;&amp; Co/);
  assert.ok(html.includes(`${world.url}/appointments/${id}`));
  assert.doesNotMatch(text + html, /my lease|555 0142/);
  assert.match(mailTo(world, client)[0].text, /Mon, Feb 8 at 11:00 PM GMT\+9/);
});

for (const [status, actor, action, kind, isAfterEnd] of [
  ['requested', 'lawyer', 'accept', 'confirmed'],
  ['requested', 'lawyer', 'decline', 'declined'],
  ['requested', 'client', 'cancel', 'cancelled'],
  ['confirmed', 'lawyer', 'cancel', 'cancelled'],
  ['confirmed', 'lawyer', 'complete', 'completed', true],
  ['confirmed', 'lawyer', 'no-show', 'no_show', true],
  ['confirmed', 'client', 'dispute', 'disputed', true],
]) {
  test(`a ${actor}'s "${action}" badges and mails the other party`, async () => {
    const { appointment, ...people } = await createAppointment(world, { status });
    const other = people[actor === 'client' ? 'lawyer' : 'client'];
    for (const person of Object.values(people)) await ok(person.post('/notices/read'));
    await world.runJobs();
    if (isAfterEnd) world.clock.set(appointment.endAt);
    await ok(act(people[actor], appointment, action));
    await world.runJobs();

    assert.deepEqual(await unreadKinds(other, appointment), [`appointment.${kind}`]);
    assert.deepEqual(await unreadKinds(people[actor], appointment), []);
    const { subject, text } = mailTo(world, other).at(-1);
    assert.equal(subject, KINDS[`appointment.${kind}`].title);
    assert.ok(text.includes(people[actor].displayName));
  });
}

test('both parties hear why the system ended an appointment', async () => {
  const [unanswered, unpaid] = [await createAppointment(world), await createAppointment(world)];
  world.payments.mode = 'refuseCapture';
  await refused(402, act(unpaid.lawyer, unpaid.appointment, 'accept'));
  world.clock.advance(DAY);
  await world.runJobs();
  for (const role of ['client', 'lawyer']) {
    assert.ok(
      mailTo(world, unanswered[role]).some(({ text }) => /not answered in time/.test(text)),
    );
    assert.ok(mailTo(world, unpaid[role]).some(({ text }) => /payment was refused/.test(text)));
    assert.ok(!subjectsTo(world, unpaid[role]).includes('Consultation confirmed'));
  }
});

test('a lawyer hears nothing of a request that was never paid for', async () => {
  world.payments.mode = 'checkout';
  const { client, lawyer, appointment } = await createAppointment(world);
  await ok(act(client, appointment, 'cancel'));
  assert.deepEqual(await unreadKinds(lawyer, appointment), []);
});

test("a moderator's decisions reach the lawyer, and their reason stays in the app", async () => {
  const lawyer = await createLawyer(world);
  await ok(setStatus(world, lawyer, 'suspended', 'Licence lapsed'));
  await world.runJobs();
  assert.deepEqual(await unreadKinds(lawyer, lawyer), ['lawyer.suspended', 'lawyer.verified']);
  assert.deepEqual(
    mailTo(world, lawyer).map(({ text }) => text.includes('lapsed')),
    [false, false],
  );
});

test('unread messages make one notice and one mail, until they are read', async () => {
  const client = await createClient(world);
  const subjectId = randomUUID();
  async function mailCountAfter(wait) {
    world.clock.advance(wait);
    await world.runJobs();
    return mailTo(world, client).length;
  }
  await Promise.all([1, 2, 3].map(() => tell(client, subjectId)));
  assert.equal(await mailCountAfter(4 * MINUTE), 0);
  await tell(client, subjectId);
  assert.equal(await mailCountAfter(MINUTE), 1);
  await tell(client, subjectId);
  assert.equal(await mailCountAfter(HOUR), 1);

  await ok(client.post('/notices/read', { subjectId }));
  await tell(client, subjectId);
  await ok(client.post('/notices/read', { subjectId }));
  assert.equal(await mailCountAfter(HOUR), 1);
  await tell(client, subjectId);
  assert.equal(await mailCountAfter(HOUR), 2);
  assert.equal((await allPages(client, '/notices')).length, 1);
});

test('the list pages, is private, and is read on every device at once', async (t) => {
  const [client, other] = [await createClient(world), await createClient(world)];
  const subjects = Array.from({ length: 25 }, () => randomUUID());
  for (const subjectId of subjects) await tell(client, subjectId);
  const listed = await allPages(client, '/notices');
  assert.deepEqual(listed.map(({ subjectId }) => subjectId).sort(), subjects.sort());

  assert.deepEqual(await allPages(other, '/notices'), []);
  await ok(other.post('/notices/read', { subjectId: subjects[0] }));
  await refused(401, world.stranger.get('/notices'));
  await refused(400, client.post('/notices/read', { subjectId: '' }));

  const heard = nextEvent(await connectSocket(t, world, client), 'notice:read');
  await ok(client.post('/notices/read', { subjectId: subjects[1] }));
  await heard;
  assert.equal((await ok(client.get('/notices/unread'))).items.length, 24);
});

test('a topic that is switched off is listed but not mailed', async () => {
  const client = await createClient(world);
  const change = { channel: 'mail', topic: 'appointments', isOn: false };
  const { mail } = await ok(client.patch('/me/notice-settings', change));
  assert.deepEqual([mail.appointments, mail.messages], [false, true]);
  await refused(400, client.patch('/me/notice-settings', { ...change, topic: 'news' }));

  const { appointment } = await createAppointment(world, { client, status: 'confirmed' });
  await world.runJobs();
  assert.deepEqual(mailTo(world, client), []);
  assert.deepEqual(await unreadKinds(client, appointment), ['appointment.confirmed']);
});

for (const [code, outcome, count] of [
  [451, 'is sent once the server is back', 1],
  [550, 'is given up', 0],
]) {
  test(`mail refused with ${code} ${outcome}`, async () => {
    await world.runJobs();
    const lawyer = await createLawyer(world);
    world.mailbox.refusalCode = code;
    await world.runJobs();
    world.mailbox.refusalCode = null;
    for (const wait of [MINUTE, HOUR]) {
      world.clock.advance(wait);
      await world.runJobs();
      assert.equal(mailTo(world, lawyer).length, count);
    }
  });
}

test('a send that hangs is taken over by another process', async () => {
  await world.runJobs();
  const lawyer = await createLawyer(world);
  let tries = 0;
  const stuck = { ...world.context, mail: { send: () => new Promise(() => tries++) } };
  mailNotices(stuck);
  await eventually(() => assert.equal(tries, 1));

  await world.runJobs();
  assert.equal(mailTo(world, lawyer).length, 0);
  world.clock.advance(MINUTE);
  await world.runJobs();
  assert.deepEqual([tries, mailTo(world, lawyer).length], [1, 1]);
});
