import assert from 'node:assert/strict';
import { test } from 'node:test';
import { disputeAttendance } from '../../backend/services/appointments/transitionService.js';
import { DAY } from '../../common/time.js';
import {
  act,
  createAppointment,
  createDispute,
  createLawyer,
  createModerator,
  payOut,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { racing } from '../support/races.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

/** A lawyer with three confirmed appointments of $200, an hour apart. */
async function createPractice(fields) {
  const lawyer = await createLawyer(world, { payoutAccountId: 'acct_1', ...fields });
  const bookings = [];
  while (bookings.length < 3)
    bookings.push(await createAppointment(world, { lawyer, status: 'confirmed' }));
  return { lawyer, bookings, moderator: await createModerator(world) };
}

const owedTo = async (moderator, lawyer) =>
  (await allPages(moderator, '/moderation/balances'))
    .filter(({ id }) => id === lawyer.id)
    .map(({ owedCents }) => owedCents);

test('racing moderators record one payout, which the lawyer then sees', async () => {
  const { lawyer, moderator } = await createPractice();
  assert.deepEqual(await owedTo(moderator, lawyer), []);
  world.clock.advance(20 * DAY);
  assert.deepEqual(await owedTo(moderator, lawyer), [60_000]);

  const colleague = await createModerator(world);
  const replies = await Promise.all(
    [moderator, moderator, colleague].map((each) => payOut(each, lawyer, 20_000)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 409, 409]);
  const { earnedCents, paidOutCents } = await ok(lawyer.get('/me/payouts'));
  assert.deepEqual([earnedCents, paidOutCents], [40_000, 20_000]);
  assert.equal((await allPages(lawyer, '/me/payouts/history')).length, 1);
  assert.match((await ok(lawyer.get('/notices'))).items[0].text, /^\$200 of your fees/);
});

test('an amount that was never owed is refused, as is an unexplained payout to no account', async () => {
  const { lawyer, moderator } = await createPractice({ payoutAccountId: null });
  world.clock.advance(20 * DAY);
  for (const cents of [30_000, 80_000])
    assert.ok((await refused(409, payOut(moderator, lawyer, cents))).fields.amountCents);
  assert.ok((await refused(400, payOut(moderator, lawyer, 60_000))).fields.reason);
  await refused(403, payOut(lawyer, lawyer, 60_000));
  await ok(payOut(moderator, lawyer, 60_000, { reason: 'By cheque.' }));
});

test('a payout waits for a dispute that is under way, and leaves its fee out', async () => {
  const { lawyer, moderator, bookings } = await createPractice();
  const [{ client, appointment }] = bookings;
  world.clock.set(appointment.endAt);
  const reply = await racing(
    world,
    (tx) => disputeAttendance(tx, { id: client.id, role: 'client' }, appointment.id),
    () => {
      world.clock.advance(4 * DAY);
      return payOut(moderator, lawyer, 60_000);
    },
  );
  await refused(409, reply);
  assert.deepEqual(await owedTo(moderator, lawyer), [40_000]);
});

test('a server whose clock is behind cannot refund or dispute what was paid out', async () => {
  const { lawyer, moderator, bookings } = await createPractice();
  const [{ client, appointment }] = bookings;
  world.clock.advance(20 * DAY);
  await ok(payOut(moderator, lawyer, 60_000));
  world.clock.set(appointment.endAt);
  await refused(409, act(client, appointment, 'dispute'));
  await refused(409, act(lawyer, appointment, 'cancel'));
});

test('a disputed fee is owed once the dispute is dismissed', async () => {
  const { lawyer, appointment } = await createDispute(world);
  world.clock.advance(4 * DAY);
  const moderator = await createModerator(world);
  assert.deepEqual(await owedTo(moderator, lawyer), []);
  await ok(moderator.post(`/moderation/payments/${appointment.id}/dismiss`, { reason: 'Met.' }));
  assert.deepEqual(await owedTo(moderator, lawyer), [20_000]);
});

test('a name that a spreadsheet would run stays text in the CSV', async () => {
  const names = ['=1+1', '+1', '-1', '@SUM(A1)', '\tTab', 'Zoë "Z", Esq.;=1'];
  for (const name of names) {
    const { lawyer } = await createAppointment(world, { status: 'confirmed' });
    await world.query('UPDATE users SET display_name = $1 WHERE id = $2', name, lawyer.id);
  }
  world.clock.advance(20 * DAY);
  const moderator = await createModerator(world);
  const csv = String(await ok(moderator.get('/moderation/balances.csv')));
  for (const name of names.slice(0, -1)) assert.ok(csv.includes(`,"'${name}",`), name);
  assert.match(csv, /,"Zoë ""Z"", Esq.;=1",".+",,"200","USD",1\r\n/);
});
