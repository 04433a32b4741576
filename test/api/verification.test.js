import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, before } from '../../common/time.js';
import { MONDAY_9 } from '../support/clock.js';
import {
  book,
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
  setStatus,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const standing = async (lawyer) => (await ok(lawyer.get('/me'))).lawyerProfile;
const idsAt = async (caller, path) => (await allPages(caller, path)).map(({ id }) => id);
const queue = async () => idsAt(await createModerator(world), '/moderation/lawyers');

test('a lawyer cannot be found, seen or booked until verified', async () => {
  const client = await createClient(world);
  const lawyer = await createLawyer(world, { verified: false, displayName: 'Waiting Applicant' });
  assert.equal((await standing(lawyer)).status, 'pending_verification');
  assert.deepEqual(await idsAt(client, '/lawyers?q=applicant'), []);
  for (const part of ['', '/slots', '/reviews'])
    await refused(404, client.get(`/lawyers/${lawyer.id}${part}`));
  await refused(404, book(client, lawyer, { startAt: MONDAY_9 }));
  await refused(403, lawyer.put(`/moderation/lawyers/${lawyer.id}/status`, { status: 'verified' }));

  await ok(setStatus(world, lawyer, 'verified'));
  assert.deepEqual(await idsAt(client, '/lawyers?q=applicant'), [lawyer.id]);
});

test('the queue is oldest first, and a resubmission joins its end', async () => {
  const first = await createLawyer(world, { verified: false });
  world.clock.advance(MINUTE);
  const second = await createLawyer(world, { verified: false });
  assert.deepEqual(await queue(), [first.id, second.id]);

  assert.ok((await refused(400, setStatus(world, first, 'rejected', ' '))).fields.reason);
  await ok(setStatus(world, first, 'rejected', 'The number is not on the roll.'));
  assert.equal((await standing(first)).statusReason, 'The number is not on the roll.');

  world.clock.advance(MINUTE);
  const again = await ok(first.put('/me/lawyer-profile', { ...first.profile, barNumber: '777' }));
  assert.deepEqual(
    [again.status, again.barNumber, again.statusReason],
    ['pending_verification', '777', null],
  );
  assert.deepEqual(await queue(), [second.id, first.id]);
});

test('a bar number already in use is flagged, however it is written', async () => {
  const holder = await createLawyer(world, { barNumber: 'NY-004521' });
  const claimant = await createLawyer(world, { barNumber: 'ny 4521', verified: false });
  const moderator = await createModerator(world);
  const { sameBarNumber } = await ok(moderator.get(`/moderation/lawyers/${claimant.id}`));
  assert.deepEqual(
    sameBarNumber.map(({ id }) => id),
    [holder.id],
  );
});

test("a verified lawyer's new credentials wait for approval, and other edits do not", async () => {
  const lawyer = await createLawyer(world, { displayName: 'Former Name', barNumber: '1001' });
  const shown = async () => {
    const { displayName, barNumber, bio } = await ok(lawyer.get(`/lawyers/${lawyer.id}`));
    return [displayName, barNumber, bio];
  };
  await ok(lawyer.patch('/me', { displayName: 'Married Name' }));
  await ok(lawyer.put('/me/lawyer-profile', { ...lawyer.profile, barNumber: '2002', bio: 'New.' }));
  assert.deepEqual(await shown(), ['Former Name', '1001', 'New.']);
  assert.ok((await queue()).includes(lawyer.id));

  await ok(setStatus(world, lawyer, 'verified'));
  assert.deepEqual(await shown(), ['Married Name', '2002', 'New.']);
  assert.deepEqual(await idsAt(lawyer, '/lawyers?q=married'), [lawyer.id]);
});

test('rejected or withdrawn changes leave the lawyer verified as they were', async () => {
  const lawyer = await createLawyer(world, { displayName: 'True Name' });
  await ok(lawyer.patch('/me', { displayName: 'Borrowed Name' }));
  await ok(setStatus(world, lawyer, 'rejected', 'Not the name on the roll.'));
  const { status, displayName, pendingChanges } = await standing(lawyer);
  assert.deepEqual([status, displayName, pendingChanges], ['verified', 'True Name', null]);

  await ok(lawyer.patch('/me', { displayName: 'Another Name' }));
  await ok(lawyer.patch('/me', { displayName: 'True Name' }));
  assert.ok(!(await queue()).includes(lawyer.id));
});

test('a moderator cannot approve credentials that changed after they were read', async () => {
  const lawyer = await createLawyer(world, { verified: false });
  const moderator = await createModerator(world);
  const { revision } = await ok(moderator.get(`/moderation/lawyers/${lawyer.id}`));
  await ok(lawyer.patch('/me', { displayName: 'Swapped Name' }));
  await refused(
    409,
    moderator.put(`/moderation/lawyers/${lawyer.id}/status`, { status: 'verified', revision }),
  );
});

test('suspension cancels and refunds what lies ahead, and is logged', async () => {
  const { lawyer, ...done } = await createAppointment(world, { status: 'completed' });
  const confirmed = await createAppointment(world, { lawyer, status: 'confirmed' });
  world.clock.set(before(confirmed.appointment.startAt, 3 * HOUR));
  const requested = await createAppointment(world, { lawyer });

  await ok(setStatus(world, lawyer, 'suspended', 'Licence lapsed.'));
  const outcome = async ({ client, appointment }) => {
    const { status, paymentStatus, paymentId } = await ok(
      client.get(`/appointments/${appointment.id}`),
    );
    return [status, paymentStatus, world.payments.books.get(paymentId).status];
  };
  assert.deepEqual(await outcome(done), ['completed', 'captured', 'captured']);
  assert.deepEqual(await outcome(confirmed), ['cancelled', 'refunded', 'refunded']);
  assert.deepEqual(await outcome(requested), ['cancelled', 'refunded', 'released']);

  await ok(lawyer.put('/me/lawyer-profile', lawyer.profile));
  await refused(404, done.client.get(`/lawyers/${lawyer.id}`));
  await ok(setStatus(world, lawyer, 'verified'));
  await ok(done.client.get(`/lawyers/${lawyer.id}`));

  assert.deepEqual(
    await world.query(
      'SELECT action, reason FROM audit_log WHERE target_id = $1 ORDER BY id',
      lawyer.id,
    ),
    [
      { action: 'lawyer.verified', reason: null },
      { action: 'lawyer.suspended', reason: 'Licence lapsed.' },
      { action: 'lawyer.reinstated', reason: null },
    ],
  );
});

test('a public profile holds no private field', async () => {
  const lawyer = await createLawyer(world, {
    payoutAccountId: 'acct_secret',
    lat: 42.123456,
    lng: -73.654321,
  });
  const client = await createClient(world);
  const shown = JSON.stringify([
    await ok(client.get(`/lawyers/${lawyer.id}`)),
    await allPages(client, '/lawyers'),
  ]);
  for (const hidden of [lawyer.email, 'acct_secret', '42.123456'])
    assert.ok(!shown.includes(hidden));
});
