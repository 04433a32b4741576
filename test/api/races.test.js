import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createClient,
  createLawyer,
  slotStarts,
  uniqueEmail,
} from '../support/factories.js';
import { createClock } from '../../dev/standIns/clock.js';
import { createCaller, eventually, ok } from '../support/http.js';
import { startServerProcess } from '../support/processes.js';
import { useWorld } from '../support/world.js';

const world = useWorld({ clock: createClock(new Date()) });

describe('two server processes on one database', () => {
  let servers;
  const via = (index, person) => createCaller(servers[index % 2].url, person?.token);

  before(async () => {
    servers = await Promise.all([0, 1].map(() => startServerProcess(world.environment)));
  });
  after(() => Promise.all(servers.map((server) => server.stop())));

  test('50 clients racing for one slot leave one appointment and one hold', async () => {
    const lawyer = await createLawyer(world, { rules: ALL_WEEK });
    const clients = await Promise.all(Array.from({ length: 50 }, () => createClient(world)));
    const startAt = (await slotStarts(lawyer, lawyer))[5];

    const replies = await Promise.all(
      clients.map((client, index) => book(via(index, client), lawyer, { startAt })),
    );
    const answers = replies.map(
      ({ status, body }) => `${status} ${body.status ?? body.error.message}`,
    );
    assert.deepEqual(answers.sort(), ['201 requested', ...Array(49).fill('409 Slot just taken')]);
    assert.equal(
      (await world.query('SELECT FROM appointments WHERE lawyer_id = $1', lawyer.id)).length,
      1,
    );
    assert.deepEqual(
      world.payments.calls.map(({ kind }) => kind),
      ['hold'],
    );
  });

  test('accept racing cancel never leaves money and status at odds', async () => {
    const lawyer = await createLawyer(world, { rules: ALL_WEEK });
    const starts = await slotStarts(lawyer, lawyer);
    const race = (isLate) => async (startAt) => {
      const { client, appointment } = await createAppointment(world, { lawyer, startAt });
      const [accept] = await Promise.all([
        act(via(0, lawyer), appointment, 'accept'),
        ok(act(via(1, client), appointment, 'cancel')),
      ]);
      const expected = { 200: isLate ? 'captured' : 'refunded', 409: 'released' }[accept.status];
      await eventually(async () => {
        const { status, paymentStatus, paymentId } = await ok(
          client.get(`/appointments/${appointment.id}`),
        );
        assert.equal(status, 'cancelled');
        assert.equal(world.payments.books.get(paymentId).status, expected);
        assert.equal(paymentStatus, expected === 'captured' ? 'captured' : 'refunded');
      });
    };
    await Promise.all([
      ...starts.slice(2, 17).map(race(true)),
      ...starts.slice(50, 65).map(race(false)),
    ]);
  });

  test('the sign-in limit is shared', async () => {
    const email = uniqueEmail();
    const replies = await Promise.all(
      Array.from({ length: 10 }, (_, index) => via(index).post('/auth/request', { email })),
    );
    assert.equal(replies.filter(({ status }) => status === 429).length, 4);
  });
});
