import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  act,
  ALL_WEEK,
  book,
  createAppointment,
  createLawyer,
  MONDAY_MORNING,
  setStatus,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const TENANCY = 'Landlord and Tenant';

/** A request in a jurisdiction of its own, where `addLawyer` adds more lawyers. */
async function createMatter() {
  const local = { jurisdiction: randomUUID(), practiceAreas: [TENANCY], rules: ALL_WEEK };
  const addLawyer = (displayName, fields) =>
    createLawyer(world, { ...local, displayName, ...fields });
  const lawyer = await addLawyer('First choice', { practiceAreas: ['Family', TENANCY] });
  const booking = await createAppointment(world, {
    lawyer,
    summary: 'My landlord kept my deposit.',
    otherParties: [],
    startAt: MONDAY_9,
  });
  const path = `/appointments/${booking.appointment.id}/alternatives`;
  const offered = async () =>
    (await ok(booking.client.get(path))).items.map(({ displayName }) => displayName);
  return { ...booking, addLawyer, path, offered };
}

test('similar lawyers share the area and jurisdiction, can be booked, and come soonest first', async () => {
  const { client, lawyer, appointment, addLawyer, path, offered } = await createMatter();
  await addLawyer('Next week', { rules: [MONDAY_MORNING] });
  await addLawyer('Today');
  await addLawyer('No hours', { rules: [] });
  await addLawyer('Other area', { practiceAreas: ['Family'] });
  await addLawyer('Other state', { jurisdiction: 'Utah' });
  const conflicted = await addLawyer('Conflicted');
  await ok(
    act(conflicted, await ok(book(client, conflicted, { otherParties: [] })), 'decline-conflict'),
  );

  assert.deepEqual(await offered(), []);
  await ok(act(lawyer, appointment, 'decline'));
  assert.deepEqual(await offered(), ['Today', 'Next week']);
  await refused(403, lawyer.get(path));
});

const taking =
  (role, ...actions) =>
  async (matter) => {
    for (const action of actions) await ok(act(matter[role], matter.appointment, action));
  };

for (const [ending, end, expected] of [
  ['a conflict', taking('lawyer', 'decline-conflict'), ['Another']],
  ["the lawyer's cancellation", taking('lawyer', 'clear', 'accept', 'cancel'), ['Another']],
  ['the deadline', () => world.clock.advance(DAY), ['Another']],
  [
    'a suspension',
    ({ lawyer }) => ok(setStatus(world, lawyer, 'suspended', 'Lapsed.')),
    ['Another'],
  ],
  ["the client's own cancellation", taking('client', 'cancel'), []],
]) {
  test(`${ending} brings ${expected.length} other lawyers`, async () => {
    const matter = await createMatter();
    await matter.addLawyer('Another');
    await end(matter);
    await world.runJobs();
    assert.deepEqual(await matter.offered(), expected);
  });
}
