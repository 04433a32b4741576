import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { updateUser } from '../../backend/queries/accounts/users.js';
import { updateAppointment } from '../../backend/queries/appointments/appointments.js';
import { tellParties } from '../../backend/services/appointments/partyNotices.js';
import { inTransaction } from '../../backend/utils/transaction.js';
import { MONDAY_10, MONDAY_11, MONDAY_9 } from '../support/clock.js';
import { act, createAppointment, createLawyer } from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { mailTo, subjectsTo } from '../support/notices.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

function readCalendar(bytes) {
  const calendar = new ICAL.Component(ICAL.parse(String(bytes)));
  return calendar.getAllSubcomponents('vevent').map((event) => ({
    ...Object.fromEntries(
      event.getAllProperties().map((each) => [each.name, each.getFirstValue()]),
    ),
    method: calendar.getFirstPropertyValue('method'),
    startAt: event.getFirstPropertyValue('dtstart').toJSDate().toISOString(),
  }));
}

const invitesTo = (person) =>
  mailTo(world, person)
    .flatMap(({ attachments }) => attachments)
    .filter(({ contentType }) => contentType === 'text/calendar')
    .flatMap(({ content }) => readCalendar(content));

const fetchFeed = ({ url }) => world.stranger.get(url.replace(`${world.url}/api`, ''));

test("each party's invite is updated and cancelled in place", async () => {
  const { client, lawyer, appointment } = await createAppointment(world, {
    status: 'confirmed',
    mode: 'phone',
    phone: '518 555 0142',
  });
  const { id } = appointment;
  await world.runJobs();
  await inTransaction(world.context, async (tx) => {
    const moved = await updateAppointment(tx.db, id, { startAt: MONDAY_10, endAt: MONDAY_11 });
    await tellParties(tx, moved, 'appointment.moved', 'lawyer');
  });
  await world.runJobs();
  await ok(act(client, appointment, 'cancel'));
  await world.runJobs();

  for (const [person, other] of [
    [client, lawyer],
    [lawyer, client],
  ]) {
    const invites = invitesTo(person);
    assert.deepEqual(
      invites.map((each) => [each.uid, each.sequence, each.method, each.status, each.startAt]),
      [
        [id, 1, 'REQUEST', 'CONFIRMED', MONDAY_9],
        [id, 2, 'REQUEST', 'CONFIRMED', MONDAY_10],
        [id, 3, 'CANCEL', 'CANCELLED', MONDAY_10],
      ],
    );
    assert.equal(invites[2].organizer, 'mailto:no-reply@counselhall.test');
    assert.equal(invites[2].attendee.toLowerCase(), `mailto:${person.email}`);
    for (const secret of ['my lease', '555 0142', other.email]) {
      assert.ok(!JSON.stringify(invites).includes(secret), secret);
    }
  }
});

test('a request that was never confirmed sends no invite', async () => {
  const { client, lawyer, appointment } = await createAppointment(world);
  await ok(act(client, appointment, 'cancel'));
  await world.runJobs();
  assert.ok(subjectsTo(world, lawyer).includes('Consultation cancelled'));
  assert.deepEqual(invitesTo(lawyer), []);
});

test('commas, semicolons, quotes and line breaks in names stay text', async () => {
  const displayName = `Núñez, "Jo"; Esq. \\ ${'Ж😀'.repeat(20)}\nEND:VEVENT\nSTATUS:CANCELLED`;
  const officeAddress = '12 State St, Suite 4; rear door';
  const lawyer = await createLawyer(world, { officeAddress });
  // The API would turn a name's line breaks into spaces.
  await updateUser(world.context.db, lawyer.id, { displayName });
  const { client } = await createAppointment(world, {
    lawyer,
    status: 'confirmed',
    mode: 'in_person',
  });
  await world.runJobs();

  const feed = await ok(fetchFeed(await ok(client.post('/me/calendar-feed'))));
  assert.ok(
    String(feed)
      .split('\r\n')
      .every((line) => Buffer.byteLength(line) <= 75),
  );
  for (const [event] of [invitesTo(client), readCalendar(feed)]) {
    assert.ok(event.description.startsWith(`In-person consultation with ${displayName}\n`));
    assert.deepEqual(
      [event.summary, event.location, event.status],
      ['Counselhall consultation', officeAddress, 'CONFIRMED'],
    );
  }
});

test("the feed holds only its owner's confirmed appointments", async () => {
  const { lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  await createAppointment(world, { lawyer });
  const feed = await ok(lawyer.post('/me/calendar-feed'));
  const { body, headers } = await fetchFeed(feed);
  assert.match(headers.get('Content-Type'), /^text\/calendar/);
  assert.deepEqual(
    readCalendar(body).map(({ uid }) => uid),
    [appointment.id],
  );
  assert.doesNotMatch(JSON.stringify(readCalendar(body)), /my lease/);

  await ok(act(lawyer, appointment, 'cancel'));
  assert.deepEqual(readCalendar(await ok(fetchFeed(feed))), []);
});

test("the feed's address is a secret that can be replaced and revoked", async () => {
  const lawyer = await createLawyer(world);
  assert.deepEqual(await ok(lawyer.get('/me/calendar-feed')), { url: null });
  const first = await ok(lawyer.post('/me/calendar-feed'));
  const second = await ok(lawyer.post('/me/calendar-feed'));
  assert.deepEqual(await ok(lawyer.get('/me/calendar-feed')), second);
  await refused(404, fetchFeed(first));
  await ok(fetchFeed(second));

  const [, token] = /([\w-]+)\.ics$/.exec(second.url);
  assert.ok(!`${await dumpDatabase(world)}${world.logLines}`.includes(token));
  await ok(lawyer.delete('/me/calendar-feed'));
  await refused(404, fetchFeed(second));
});
