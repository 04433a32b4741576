import assert from 'node:assert/strict';
import { test } from 'node:test';
import { after, DAY } from '../../common/time.js';
import { act, createAppointment, createLawyer } from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

async function totals(lawyer) {
  const payouts = Object.entries(await ok(lawyer.get('/me/payouts')));
  return Object.fromEntries(payouts.filter(([name, cents]) => name.endsWith('Cents') && cents > 0));
}

test('money is earned three days after the end, unless it was refunded', async () => {
  const { lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  const refunded = await createAppointment(world, { lawyer, status: 'confirmed' });
  const declined = await createAppointment(world, { lawyer });
  await ok(act(lawyer, refunded.appointment, 'cancel'));
  await ok(act(lawyer, declined.appointment, 'decline'));

  world.clock.set(after(appointment.endAt, 3 * DAY - 1));
  assert.deepEqual(await totals(lawyer), { heldCents: 20_000, refundedCents: 20_000 });
  world.clock.advance(1);
  assert.deepEqual(await totals(lawyer), { earnedCents: 20_000, refundedCents: 20_000 });
  const { items } = await ok(lawyer.get('/me/payouts/payments'));
  assert.deepEqual(items.map(({ stage }) => stage).sort(), ['earned', 'refunded']);
});

test("a client's dispute stops the money from being earned, whatever the lawyer marked", async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  await refused(409, act(client, appointment, 'dispute'));
  world.clock.set(appointment.endAt);
  await ok(act(lawyer, appointment, 'no-show'));
  assert.equal((await ok(act(client, appointment, 'dispute'))).dispute, 'open');
  await refused(409, act(client, appointment, 'dispute'));
  world.clock.advance(4 * DAY);
  assert.deepEqual(await totals(lawyer), { disputedCents: 20_000 });
});

test('a dispute comes too late once the money is earned', async () => {
  const { client, appointment } = await createAppointment(world, { status: 'completed' });
  world.clock.advance(3 * DAY);
  await refused(409, act(client, appointment, 'dispute'));
});

test('the payout account survives a profile edit', async () => {
  const lawyer = await createLawyer(world);
  await ok(lawyer.put('/me/payouts/account', { payoutAccountId: ' acct_42 ' }));
  assert.equal(
    (await ok(lawyer.put('/me/lawyer-profile', lawyer.profile))).payoutAccountId,
    'acct_42',
  );
});
