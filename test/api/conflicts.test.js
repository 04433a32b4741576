import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { DAY } from '../../common/time.js';
import { createCheckingLawyer, switchCheck } from '../support/conflicts.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
  setStatus,
  slotStarts,
} from '../support/factories.js';
import { eventually, ok, refused } from '../support/http.js';
import { mailTo, unreadKinds } from '../support/notices.js';
import { connectSocket } from '../support/sockets.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const SECRET = 'I hid the zeppelin';
const PARTY = 'Quillfeather Holdings';

const createChecked = async (fields) =>
  createAppointment(world, {
    lawyer: await createCheckingLawyer(world),
    summary: SECRET,
    otherParties: [PARTY],
    ...fields,
  });

const conversationsOf = async (person) => (await ok(person.get('/conversations'))).items;

test('a lawyer who checks must be given names, or told that there are none', async () => {
  const [client, lawyer] = [await createClient(world), await createCheckingLawyer(world)];
  await ok(lawyer.put('/me/lawyer-profile', lawyer.profile));
  assert.equal((await ok(client.get(`/lawyers/${lawyer.id}`))).checksConflicts, true);
  for (const otherParties of [
    undefined,
    null,
    PARTY,
    [' '],
    ['x'.repeat(201)],
    [`${SECRET}. `.repeat(4)],
    Array(21).fill(PARTY),
  ]) {
    const { fields } = await refused(400, book(client, lawyer, { otherParties }));
    assert.deepEqual(Object.keys(fields), ['otherParties']);
  }
  assert.equal((await ok(book(client, lawyer, { otherParties: [] }))).conflictCheck, 'pending');
});

test('clearing gives the summary, opens the conversation and allows Accept', async () => {
  const { client, lawyer, appointment } = await createChecked();
  assert.equal(appointment.summary, SECRET);
  assert.doesNotMatch(await dumpDatabase(world), /zeppelin|quillfeather/i);
  await refused(409, act(lawyer, appointment, 'accept'));
  await refused(403, act(client, appointment, 'clear'));
  await refused(404, act(await createLawyer(world), appointment, 'clear'));
  assert.deepEqual(await conversationsOf(client), []);

  const cleared = await ok(act(lawyer, appointment, 'clear'));
  assert.deepEqual([cleared.summary, cleared.otherParties], [SECRET, [PARTY]]);
  assert.equal((await conversationsOf(client))[0].state, 'open');
  assert.deepEqual(await unreadKinds(client, appointment), ['appointment.cleared']);
  await refused(409, act(lawyer, appointment, 'decline-conflict'));
  assert.equal((await ok(act(lawyer, appointment, 'accept'))).status, 'confirmed');
});

test('switching the check off frees no summary, even from a form that was open', async () => {
  const { client, lawyer } = await createChecked();
  await switchCheck(lawyer, false);
  await ok(book(client, lawyer, { otherParties: [] }));
  await ok(book(client, lawyer, { summary: 'Unchecked' }));
  const { items } = await ok(lawyer.get('/appointments?when=upcoming'));
  assert.deepEqual(
    items.map(({ summary }) => summary),
    [null, null, 'Unchecked'],
  );
});

test("a lawyer's export holds a summary only once it is cleared", async () => {
  const { lawyer, appointment } = await createChecked();
  async function exported() {
    const { url } = await ok(lawyer.post('/me/exports'));
    const files = unzipSync(await ok(lawyer.get(url.replace('/api', ''))));
    return Buffer.concat(Object.values(files)).toString();
  }
  assert.doesNotMatch(await exported(), /zeppelin/);
  await ok(act(lawyer, appointment, 'clear'));
  assert.match(await exported(), /zeppelin/);
});

test('a request that is not paid for cannot be cleared', async () => {
  world.payments.mode = 'checkout';
  const { client, lawyer, appointment } = await createChecked();
  await refused(404, act(lawyer, appointment, 'clear'));
  await ok(act(client, appointment, 'cancel'));
});

for (const [endedBy, end] of Object.entries({
  conflict: ({ lawyer, appointment }) => ok(act(lawyer, appointment, 'decline-conflict')),
  lawyer: ({ lawyer, appointment }) => ok(act(lawyer, appointment, 'decline')),
  client: async ({ client, appointment }) => void (await ok(act(client, appointment, 'cancel'))),
  deadline: () => world.clock.advance(DAY),
  suspension: ({ lawyer }) => ok(setStatus(world, lawyer, 'suspended', 'Licence lapsed.')),
})) {
  test(`a request ended uncleared by ${endedBy} never gives the lawyer its summary`, async (t) => {
    const lawyer = await createCheckingLawyer(world);
    const socket = await connectSocket(t, world, lawyer);
    const booking = await createChecked({ lawyer });
    const { client, appointment } = booking;
    const path = `/appointments/${appointment.id}`;
    const { url: feed } = await ok(lawyer.post('/me/calendar-feed'));
    const readAll = () =>
      Promise.all([
        fetch(feed).then((reply) => reply.text()),
        ...[
          path,
          `${path}/conflict-matches`,
          `${path}/slots`,
          '/appointments',
          '/notices',
          '/conversations',
          '/me/availability',
          '/me/payouts/payments',
        ].map((each) => ok(lawyer.get(each))),
      ]);

    const [startAt] = await slotStarts(client, lawyer);
    await ok(act(client, appointment, 'propose-move', { startAt }));
    const seen = [
      await ok(act(lawyer, appointment, 'accept-move', { startAt })),
      await readAll(),
      await end(booking),
    ];
    await refused(409, act(lawyer, appointment, 'clear'));
    await world.runJobs();
    await eventually(() => assert.ok(socket.heard.length > 0 && mailTo(world, lawyer).length > 0));
    seen.push(await readAll(), socket.heard, mailTo(world, lawyer), world.logLines);
    assert.match(JSON.stringify(seen), /Quillfeather/);
    assert.doesNotMatch(JSON.stringify(seen), /zeppelin/);

    const ended = await ok(client.get(path));
    assert.deepEqual([ended.endedBy, ended.summary, ended.holdReleased], [endedBy, SECRET, true]);
    assert.ok(
      mailTo(world, client).some(({ text }) => text.includes('Your summary was never sent')),
    );
    assert.deepEqual(await conversationsOf(client), []);
  });
}

test("matches run both ways, within the lawyer's own records, and never reach the client", async (t) => {
  const lawyer = await createCheckingLawyer(world, { rules: ALL_WEEK });
  const request = async (displayName, otherParties, to = lawyer) =>
    createAppointment(world, {
      client: await createClient(world, { displayName }),
      lawyer: to,
      otherParties,
    });

  const victor = await request('Víctor Hale', ['WHITFEILD, Dana', 'Harrow Holdings Inc.']);
  await ok(book(victor.client, lawyer, { otherParties: [] }));
  await request('Unrelated Person', ['Zenith Holdings']);
  await request('Odile Marsh', ['Dana Whitfield'], await createCheckingLawyer(world));
  const writer = await connectSocket(
    t,
    world,
    await createClient(world, { displayName: 'Piet Oakes' }),
  );
  await writer.emitWithAck('conversation:request', {
    lawyerId: lawyer.id,
    id: randomUUID(),
    body: 'Hello.',
  });
  world.payments.mode = 'checkout';
  await request('Odile Marsh', []);
  world.payments.mode = 'succeed';

  const { client, appointment } = await request('Dana Whitfield', [
    'Harrow Holdings, LLC',
    'Hale, Victor',
    'Odile Marsh',
    'P. Oakes',
  ]);
  const path = `/appointments/${appointment.id}/conflict-matches`;
  const { items } = await ok(lawyer.get(path));
  assert.deepEqual(
    items.map(
      ({ side, knownName, knownSide, likeness }) =>
        `${side}, ${likeness}: ${knownSide} ${knownName}`,
    ),
    [
      'other_party, same: client Víctor Hale',
      'other_party, similar: client Piet Oakes',
      'client, similar: other_party WHITFEILD, Dana',
      'other_party, same: other_party Harrow Holdings Inc.',
    ],
  );
  await refused(403, client.get(path));
  await refused(404, (await createLawyer(world)).get(path));

  await ok(act(lawyer, appointment, 'decline-conflict'));
  await world.runJobs();
  assert.deepEqual(await unreadKinds(lawyer, appointment), ['appointment.requested']);
  const told = [
    await ok(client.get('/appointments')),
    await ok(client.get('/notices')),
    mailTo(world, client),
  ];
  assert.doesNotMatch(
    JSON.stringify(told),
    new RegExp(`Víctor|WHITFEILD|Piet|${victor.client.id}`),
  );
});
