import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MONDAY_10, MONDAY_11, MONDAY_9 } from '../support/clock.js';
import {
  createAppointment,
  createLawyer,
  MONDAY_MORNING,
  slotStarts,
} from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const save = (lawyer, rules, blockedDates = []) =>
  lawyer.put('/me/availability', { rules, blockedDates });

test('saved hours come back, and a blocked date gives no slots', async () => {
  const lawyer = await createLawyer(world);
  const saved = await ok(save(lawyer, [MONDAY_MORNING], ['2027-02-15', '2027-02-15']));
  assert.deepEqual([saved.rules, saved.blockedDates], [[MONDAY_MORNING], ['2027-02-15']]);
  assert.deepEqual(await slotStarts(lawyer, lawyer), [MONDAY_9, MONDAY_10, MONDAY_11]);
});

test('bad ranges and dates are named, and change nothing', async () => {
  const lawyer = await createLawyer(world, { verified: false });
  for (const fault of [
    { startMin: 700, endMin: 800 },
    { weekday: 7 },
    { weekday: 2, endMin: 540 },
    { weekday: 2, endMin: 1441 },
    { weekday: 2, slotMinutes: 10 },
  ]) {
    assert.ok(
      (await refused(400, save(lawyer, [MONDAY_MORNING, { ...MONDAY_MORNING, ...fault }]))).fields
        .rules,
    );
  }
  assert.ok((await refused(400, save(lawyer, [null]))).fields.rules);
  for (const date of ['2027-02-30', '02/03/2027', '0000-01-01']) {
    assert.ok((await refused(400, save(lawyer, [], [date]))).fields.blockedDates);
  }
  assert.deepEqual((await ok(lawyer.get('/me/availability'))).rules, [MONDAY_MORNING]);
});

test('an edit cancels nothing and lists the clashes', async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  const clashes = async (...schedule) =>
    (await ok(save(lawyer, ...schedule))).clashes.map(({ id }) => id);
  assert.deepEqual(await clashes([{ ...MONDAY_MORNING, slotMinutes: 45 }]), []);
  assert.deepEqual(await clashes([{ ...MONDAY_MORNING, startMin: 570 }]), [appointment.id]);
  assert.deepEqual(await clashes([MONDAY_MORNING], ['2027-02-08']), [appointment.id]);
  assert.equal((await ok(client.get(`/appointments/${appointment.id}`))).status, 'confirmed');
});

test('the consultation length and the slot length stay in step', async () => {
  const lawyer = await createLawyer(world);
  const setLength = (consultMinutes) =>
    lawyer.put('/me/lawyer-profile', { ...lawyer.profile, consultMinutes });
  await ok(save(lawyer, [{ ...MONDAY_MORNING, endMin: 600, slotMinutes: 30 }]));
  assert.equal((await ok(lawyer.get('/me'))).lawyerProfile.consultMinutes, 30);
  await ok(setLength(20));
  assert.equal((await ok(lawyer.get('/me/availability'))).rules[0].slotMinutes, 20);
  assert.ok((await refused(400, setLength(90))).fields.consultMinutes);
});
