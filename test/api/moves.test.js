import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, HOUR } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
  slotStarts,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { subjectsTo, unreadKinds } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

/** So many hours from the appointment's first start. */
const at = (hours) => after(MONDAY_9, hours * HOUR).toISOString();

async function createMovable(fields) {
  const lawyer = await createLawyer(world, { rules: ALL_WEEK });
  const booking = await createAppointment(world, {
    status: 'confirmed',
    lawyer,
    startAt: at(0),
    ...fields,
  });
  const path = `/appointments/${booking.appointment.id}`;
  return {
    ...booking,
    send: (role, verb, hours, more) =>
      act(booking[role], booking.appointment, `${verb}-move`, { startAt: at(hours), ...more }),
    read: () => ok(booking.client.get(path)),
    slots: async (role) => (await ok(booking[role].get(`${path}/slots`))).items,
  };
}

const setSlotLength = (lawyer, slotMinutes, hours) =>
  ok(
    lawyer.put('/me/availability', {
      rules: ALL_WEEK.map((rule) => ({ ...rule, slotMinutes, ...hours })),
      blockedDates: [],
    }),
  );

test('a move keeps the payment and the price, frees the old slot and tells both', async () => {
  const { client, lawyer, appointment, send } = await createMovable();
  await ok(lawyer.put('/me/lawyer-profile', { ...lawyer.profile, feeCents: 90_000 }));
  assert.equal((await ok(send('client', 'propose', 48))).startAt, at(0));
  assert.ok((await unreadKinds(lawyer, appointment)).includes('move.proposed'));

  const moved = await ok(send('lawyer', 'accept', 48));
  assert.deepEqual(
    [moved.startAt, moved.endAt, moved.status, moved.priceCents, moved.paymentId, moved.proposal],
    [at(48), at(49), 'confirmed', 20_000, appointment.paymentId, null],
  );
  const open = await slotStarts(client, lawyer);
  assert.deepEqual([open.includes(at(0)), open.includes(at(48))], [true, false]);
  await world.runJobs();
  for (const person of [client, lawyer])
    assert.ok(subjectsTo(world, person).includes('Consultation moved'));
});

// Each step is "hour role verb new-start", in hours from the first start.
for (const [name, steps, refundBy] of [
  ['the client asks at the last moment', '-24 client propose 96, -2 lawyer accept 96', 72],
  ['the client asks late', '-23 client propose 96, -22 lawyer accept 96', -24],
  [
    'a second move after a late one',
    '-3 client propose 96, -3 lawyer accept 96, 1 client propose 200, 1 lawyer accept 200',
    -24,
  ],
  [
    "the lawyer's move after a late one",
    '-3 client propose 96, -3 lawyer accept 96, 1 lawyer propose 97, 1 client accept 97',
    -24,
  ],
  [
    'the lawyer counters a late request',
    '-3 client propose 96, -3 lawyer propose 97, -3 client accept 97',
    -24,
  ],
  [
    'the lawyer declines a late request, then offers a time',
    '-3 client propose 96, -3 lawyer decline 96, -2 lawyer propose 97, -2 client accept 97',
    -24,
  ],
  [
    'the client moves it near, then far',
    '-90 client propose -80, -90 lawyer accept -80, -89 client propose 96, -89 lawyer accept 96',
    -104,
  ],
  ['the lawyer asks late', '-3 lawyer propose 96, -2 client accept 96', 72],
  [
    "the client counters the lawyer's late request",
    '-3 lawyer propose 96, -2 client propose 120, -2 lawyer accept 120',
    96,
  ],
  [
    'the client asks late, long after declining the lawyer',
    '-90 lawyer propose 96, -90 client decline 96, -3 client propose 96, -3 lawyer accept 96',
    -24,
  ],
  ['the lawyer brings it a little forward', '-30 lawyer propose -10, -30 client accept -10', -24],
  ['the lawyer brings it far forward', '-90 lawyer propose -80, -90 client accept -80', -80],
]) {
  test(`the refund deadline is hour ${refundBy}: ${name}`, async () => {
    const { client, appointment, send, slots } = await createMovable();
    let promised;
    let last;
    for (const step of steps.split(', ')) {
      const [hour, role, verb, start] = step.split(' ');
      world.clock.set(at(hour));
      if (verb === 'propose')
        promised = (await slots(role)).find(({ startAt }) => startAt === at(start));
      last = await ok(send(role, verb, start));
    }
    assert.deepEqual([promised.refundBy, last.refundBy], [at(refundBy), at(refundBy)]);
    await ok(act(client, appointment, 'cancel'));
    const isInTime = world.clock.now() <= new Date(at(refundBy));
    assert.equal(
      world.payments.books.get(appointment.paymentId).status,
      isInTime ? 'refunded' : 'captured',
    );
  });
}

for (const [name, steps, payment] of [
  ["while the lawyer's proposal is open", [['lawyer', 'propose']], 'refunded'],
  [
    "after declining the lawyer's proposal",
    [
      ['lawyer', 'propose'],
      ['client', 'decline'],
    ],
    'captured',
  ],
  ['while their own proposal is open', [['client', 'propose']], 'captured'],
  [
    'once the lawyer has countered their own',
    [
      ['client', 'propose'],
      ['lawyer', 'propose'],
    ],
    'captured',
  ],
]) {
  test(`a client cancels late ${name}: the payment is ${payment}`, async () => {
    const { client, appointment, send } = await createMovable();
    world.clock.set(at(-3));
    for (const [role, verb] of steps) await ok(send(role, verb, 96));
    assert.equal((await ok(act(client, appointment, 'cancel'))).paymentStatus, payment);
  });
}

test('a proposal that has become late since its terms were shown is refused', async () => {
  const { send, read } = await createMovable();
  world.clock.set(at(-23.9));
  assert.equal(
    (await refused(409, send('client', 'propose', 96, { refundBy: at(72) }))).code,
    'terms_changed',
  );
  assert.equal((await read()).askedLate, false);
});

test('only the other party answers, only the proposer withdraws, and only the time named', async () => {
  const { appointment, send, read } = await createMovable();
  await refused(400, send('client', 'propose', 0));
  await refused(409, send('client', 'propose', 0.25));
  await refused(
    404,
    act(await createClient(world), appointment, 'propose-move', { startAt: at(5) }),
  );
  await ok(send('client', 'propose', 5));
  for (const [role, verb] of [
    ['client', 'accept'],
    ['client', 'decline'],
    ['client', 'propose'],
    ['lawyer', 'withdraw'],
  ])
    await refused(409, send(role, verb, 5));
  await ok(send('client', 'withdraw', 5));
  await refused(409, send('lawyer', 'accept', 5));
  await ok(send('client', 'propose', 6));
  assert.equal((await refused(409, send('lawyer', 'accept', 5))).code, 'stale');
  assert.equal((await read()).startAt, at(0));
});

for (const [when, proposedAt, start, lapsesAt] of [
  ['after a day', -100, 96, -76],
  ['at the old start', -3, 96, 0],
  ['2 hours before the new start', -50, -40, -42],
]) {
  test(`a proposal lapses ${when}`, async () => {
    const { send, read } = await createMovable();
    world.clock.set(at(proposedAt));
    assert.equal((await ok(send('lawyer', 'propose', start))).proposal.answerBy, at(lapsesAt));
    world.clock.set(at(lapsesAt));
    await refused(409, send('client', 'accept', start));
    assert.equal((await read()).proposal, null);
  });
}

test('nothing is proposed across a block, once it has started, or before it is paid for', async () => {
  const blocked = await createMovable();
  await world.query(
    'UPDATE conversations SET lawyer_blocks = true WHERE lawyer_id = $1',
    blocked.lawyer.id,
  );
  assert.equal((await refused(409, blocked.send('client', 'propose', 48))).code, 'blocked');
  const started = await createMovable();
  world.payments.mode = 'checkout';
  const unpaid = await createMovable({ status: 'requested' });
  await refused(409, unpaid.send('client', 'propose', 48));
  world.clock.set(at(0));
  await refused(409, started.send('client', 'propose', 48));
});

test('a moved request stays held, and its answer deadline follows', async () => {
  world.clock.set(at(-5));
  const { send, read } = await createMovable({ status: 'requested' });
  await ok(send('lawyer', 'propose', 96));
  assert.equal((await ok(send('client', 'accept', 96))).respondBy, at(19));
  world.clock.set(at(1));
  await world.runJobs();
  await ok(send('client', 'propose', 4));
  await ok(send('lawyer', 'accept', 4));
  const { status, paymentStatus, respondBy } = await read();
  assert.deepEqual([status, paymentStatus, respondBy], ['requested', 'held', at(3)]);
});

test('it keeps its length when slots shrink, and may overlap its own old time', async () => {
  const { lawyer, send, slots } = await createMovable();
  await setSlotLength(lawyer, 30, { startMin: 540, endMin: 780 });
  await ok(book(await createClient(world), lawyer, { startAt: at(2) }));
  const onMonday = (await slots('client'))
    .map(({ startAt }) => startAt)
    .filter((start) => start >= at(0) && start < at(5));
  assert.deepEqual(onMonday, [0.5, 1, 2.5, 3].map(at));
  for (const start of [1.5, 3.5]) await refused(409, send('client', 'propose', start));
  await ok(send('client', 'propose', 0.5));
  assert.equal((await ok(send('lawyer', 'accept', 0.5))).endAt, at(1.5));
});

test('the client must be free, and the lawyer is not told of their other appointments', async () => {
  const { client, send, slots } = await createMovable();
  await ok(send('client', 'propose', 5));
  await createMovable({ client, startAt: at(5) });
  assert.equal((await refused(409, send('lawyer', 'accept', 5))).code, 'slot_not_offered');
  const offers = async (role) => (await slots(role)).some(({ startAt }) => startAt === at(5));
  assert.deepEqual([await offers('client'), await offers('lawyer')], [false, true]);
  await ok(send('lawyer', 'propose', 5));
  assert.equal((await refused(409, send('client', 'accept', 5))).code, 'client_busy');
});

test('of a move and a booking that race for one time, exactly one gets it', async () => {
  const { client, lawyer, send, read } = await createMovable();
  const rivals = [
    [await createClient(world), lawyer],
    [client, await createLawyer(world, { rules: ALL_WEEK })],
  ];
  for (let start = 1; start <= 8; start += 1) {
    const { startAt: before } = await ok(send('client', 'propose', start));
    const [move, booking] = await Promise.all([
      send('lawyer', 'accept', start),
      book(...rivals[start % 2], { startAt: at(start) }),
    ]);
    assert.match(`${move.status} ${booking.status}`, /200 409|409 201/);
    assert.equal((await read()).startAt, move.status === 200 ? at(start) : before);
    if (move.status === 409) await ok(send('client', 'withdraw', start));
  }
});
