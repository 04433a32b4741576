import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateAppointment } from '../../backend/queries/appointments/appointments.js';
import { sendReminders } from '../../backend/services/appointments/reminderService.js';
import { after, before, DAY, HOUR, MINUTE, SECOND } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import { act, createAppointment } from '../support/factories.js';
import { ok } from '../support/http.js';
import { subjectsTo, unreadKinds } from '../support/notices.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const confirmed = () => createAppointment(world, { status: 'confirmed' });

/** The reminders that both parties have had by `time`, with several processes sweeping. */
async function remindersBy(time, { client, lawyer, appointment }) {
  world.clock.set(time);
  await Promise.all([1, 2, 3].map(() => sendReminders(world.context)));
  const remindersOf = async (person) =>
    (await unreadKinds(person, appointment)).filter((kind) => kind.startsWith('reminder'));
  assert.deepEqual(await remindersOf(client), await remindersOf(lawyer));
  return remindersOf(client);
}

test('reminders come 24 hours and 1 hour ahead, once each', async () => {
  const booking = await confirmed();
  for (const [lead, expected] of [
    [DAY + SECOND, []],
    [DAY, ['reminder.day']],
    [HOUR + SECOND, ['reminder.day']],
    [HOUR, ['reminder.day', 'reminder.hour']],
    [MINUTE, ['reminder.day', 'reminder.hour']],
  ]) {
    assert.deepEqual(await remindersBy(before(MONDAY_9, lead), booking), expected);
    await world.runJobs();
  }
  assert.deepEqual(subjectsTo(world, booking.client).slice(2), [
    'Consultation within 24 hours',
    'Consultation within the hour',
  ]);
});

test('a late booking gets only the last reminder', async () => {
  world.clock.set(before(MONDAY_9, 5 * HOUR));
  const booking = await confirmed();
  assert.deepEqual(await remindersBy(before(MONDAY_9, 4 * HOUR), booking), []);
  assert.deepEqual(await remindersBy(before(MONDAY_9, HOUR), booking), ['reminder.hour']);
});

test('after an outage only a reminder that still helps is sent', async () => {
  const booking = await confirmed();
  assert.deepEqual(await remindersBy(before(MONDAY_9, 30 * MINUTE), booking), ['reminder.hour']);
  world.clock.reset();
  assert.deepEqual(await remindersBy(MONDAY_9, await confirmed()), []);
  await world.runJobs();
  assert.ok(!subjectsTo(world, booking.client).includes('Consultation within the hour'));
});

test('a cancelled appointment has no reminder', async () => {
  const booking = await confirmed();
  await ok(act(booking.client, booking.appointment, 'cancel'));
  assert.deepEqual(await remindersBy(before(MONDAY_9, HOUR), booking), []);
});

test('reminders follow a start that moves', async () => {
  const booking = await confirmed();
  const startAt = before(MONDAY_9, 3 * DAY);
  const times = { startAt, endAt: after(startAt, HOUR) };
  await updateAppointment(world.context.db, booking.appointment.id, times);
  assert.deepEqual(await remindersBy(world.clock.now(), booking), []);
  assert.deepEqual(await remindersBy(before(startAt, DAY), booking), ['reminder.day']);
  assert.deepEqual(await remindersBy(before(MONDAY_9, DAY), booking), ['reminder.day']);
});
