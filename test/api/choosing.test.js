import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { after, HOUR, MINUTE } from '../../common/time.js';
import { MONDAY_10, MONDAY_9, START } from '../support/clock.js';
import {
  book,
  createClient,
  createLawyer,
  createModerator,
  MONDAY_MORNING,
  setStatus,
  slotStarts,
} from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const find = (viewer, search) => allPages(viewer, `/lawyers?${new URLSearchParams(search)}`);
const idsOf = (lawyers) => lawyers.map(({ id }) => id).sort();

test('a result shows its next open time and the real price of that consultation', async () => {
  const client = await createClient(world);
  const rules = [{ ...MONDAY_MORNING, slotMinutes: 45 }];
  const lawyer = await createLawyer(world, { city: 'Nextville', rules });
  const shown = async () =>
    (await find(client, { city: 'Nextville' })).map(({ nextOpenAt, priceCents }) => [
      nextOpenAt,
      priceCents,
    ]);
  assert.deepEqual(await shown(), [[MONDAY_9, 15_000]]);
  await ok(book(client, lawyer));
  assert.deepEqual(await shown(), [['2027-02-08T14:45:00.000Z', 15_000]]);
  await ok(lawyer.put('/me/availability', { rules: [] }));
  assert.deepEqual(await shown(), [[null, 15_000]]);
});

test('language, jurisdiction and free consultation each narrow the list', async () => {
  const city = 'Filterton';
  const speaker = await createLawyer(world, { city, languages: ['English', 'Français'] });
  const texan = await createLawyer(world, { city, jurisdiction: 'TX' });
  const free = await createLawyer(world, { city, feeCents: 0 });
  for (const [filter, lawyers] of [
    [{ language: 'francais' }, [speaker]],
    [{ jurisdiction: 'texas' }, [texan]],
    [{ freeOnly: true }, [free]],
    [{ freeOnly: false }, [speaker, texan, free]],
    [{ language: 'Latin' }, []],
  ]) {
    assert.deepEqual(idsOf(await find(free, { city, ...filter })), idsOf(lawyers));
  }
  assert.deepEqual((await ok(free.get('/languages?q=fran'))).items, ['Français']);
});

test('a deadline heeds bookings and blocked dates, across pages', async () => {
  const city = 'Deadline';
  const lawyers = await Promise.all(
    Array.from({ length: 45 }, () => createLawyer(world, { city })),
  );
  const [booked, ...blocked] = lawyers.splice(0, 22);
  const client = await createClient(world);
  await ok(book(client, booked));
  for (const lawyer of blocked)
    await ok(
      lawyer.put('/me/availability', { rules: [MONDAY_MORNING], blockedDates: ['2027-02-08'] }),
    );

  assert.deepEqual(idsOf(await find(client, { city, availableBefore: MONDAY_10 })), idsOf(lawyers));
  for (const availableBefore of [MONDAY_9, START])
    assert.deepEqual(await find(client, { city, availableBefore }), []);
});

test("a deadline agrees with each lawyer's own slots, in any zone and across a clock change", async () => {
  const city = 'Everywhere';
  const eveOfChange = '2027-03-12T00:00:00Z';
  world.clock.set(eveOfChange);
  const lawyers = [];
  for (const timeZone of ['America/New_York', 'Asia/Kolkata', 'Pacific/Auckland']) {
    for (const [weekday, startMin, endMin, slotMinutes] of [
      [0, 120, 150, 30],
      [0, 0, 420, 120],
      [6, 1320, 1440, 45],
      [1, 545, 720, 60],
    ]) {
      lawyers.push(
        await createLawyer(world, {
          city,
          timeZone,
          rules: [{ weekday, startMin, endMin, slotMinutes }],
        }),
      );
    }
  }
  const minutes = fc.noBias(fc.nat(4 * 24 * 60));
  for (const [from, ahead] of [
    [52 * 60 + 55, 130],
    ...fc.sample(fc.tuple(minutes, minutes), { seed: 3, numRuns: 25 }),
  ]) {
    world.clock.set(after(eveOfChange, from * MINUTE));
    const availableBefore = after(world.clock.now(), ahead * MINUTE).toISOString();
    const firsts = await Promise.all(
      lawyers.map(async (lawyer) => (await slotStarts(lawyer, lawyer))[0]),
    );
    const expected = lawyers.filter((_, index) => firsts[index] < availableBefore);
    assert.deepEqual(idsOf(await find(lawyers[0], { city, availableBefore })), idsOf(expected));
  }
});

test("a client's saved lawyers are their own, newest first, and only while listed", async () => {
  const [client, other] = [await createClient(world), await createClient(world)];
  const [first, second] = [await createLawyer(world), await createLawyer(world)];
  const saved = async (person) => (await allPages(person, '/me/saved-lawyers')).map(({ id }) => id);
  for (const lawyer of [first, second, second]) {
    world.clock.advance(MINUTE);
    await ok(client.put(`/me/saved-lawyers/${lawyer.id}`));
  }
  assert.deepEqual([await saved(client), await saved(other)], [[second.id, first.id], []]);
  assert.equal((await ok(client.get(`/lawyers/${first.id}`))).isSaved, true);
  assert.equal((await ok(other.get(`/lawyers/${first.id}`))).isSaved, false);

  await ok(setStatus(world, second, 'suspended', 'Lapsed.'));
  await ok(client.delete(`/me/saved-lawyers/${first.id}`));
  assert.deepEqual(await saved(client), []);
  await refused(404, other.put(`/me/saved-lawyers/${second.id}`));
});

test('each licence counts only once it is verified, and keeps its own date', async () => {
  const ohio = { jurisdiction: 'Ohio', barNumber: 'OH-1' };
  const utah = { jurisdiction: 'Utah', barNumber: 'UT-2' };
  const lawyer = await createLawyer(world, { otherLicences: [ohio] });
  const hold = (otherLicences) =>
    lawyer.put('/me/lawyer-profile', { ...lawyer.profile, otherLicences });
  const badges = async () =>
    (await ok(lawyer.get(`/lawyers/${lawyer.id}`))).licences.map(
      ({ jurisdiction, verifiedAt }) => `${jurisdiction} ${verifiedAt}`,
    );

  world.clock.advance(HOUR);
  await ok(hold([ohio, utah]));
  assert.deepEqual(await find(lawyer, { jurisdiction: 'Utah' }), []);
  await ok(setStatus(world, lawyer, 'verified'));
  assert.deepEqual(idsOf(await find(lawyer, { jurisdiction: 'Utah' })), [lawyer.id]);
  assert.deepEqual(await badges(), [
    `New York ${START}`,
    `Ohio ${START}`,
    `Utah ${world.clock.now().toISOString()}`,
  ]);

  const claimant = await createLawyer(world, {
    verified: false,
    otherLicences: [{ ...utah, barNumber: 'ut 002' }],
  });
  const moderator = await createModerator(world);
  assert.deepEqual(
    idsOf((await ok(moderator.get(`/moderation/lawyers/${claimant.id}`))).sameBarNumber),
    [lawyer.id],
  );

  assert.equal((await ok(hold([ohio]))).pendingChanges, null);
  assert.deepEqual(await find(lawyer, { jurisdiction: 'Utah' }), []);
  assert.ok((await refused(400, hold([{ ...ohio, jurisdiction: 'ny' }]))).fields.otherLicences);
});
