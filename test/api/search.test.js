import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { haversineKm } from '../../backend/utils/geo.js';
import { createClient, createLawyer, createReview, setStatus } from '../support/factories.js';
import { allPages, ok, refused } from '../support/http.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

describe('finding lawyers', () => {
  let client;
  const find = (search) => allPages(client, `/lawyers?${new URLSearchParams(search)}`);
  const names = async (search) => (await find(search)).map(({ displayName }) => displayName);
  const lawyer = (displayName, fields) => createLawyer(world, { displayName, ...fields });

  before(async () => {
    client = await createClient(world);
    await lawyer('Ana Núñez', { city: 'Łódź' });
    await lawyer("Pat O'Neil", { city: 'St. Louis' });
    await lawyer('Kim Lloyd-Baker', { city: 'Winston-Salem' });
    await lawyer('Олег Иванов', { city: 'Київ' });
    await lawyer('Lee Smith', { city: 'Saint Louis, MO' });
  });

  for (const [search, ...expected] of [
    [{ q: 'nunez' }, 'Ana Núñez'],
    [{ q: 'NU\u0301N\u0303EZ' }, 'Ana Núñez'],
    [{ q: 'lodz' }, 'Ana Núñez'],
    [{ city: 'lodz' }, 'Ana Núñez'],
    [{ q: 'O’Neil' }, "Pat O'Neil"],
    [{ q: 'oneil' }, "Pat O'Neil"],
    [{ q: 'o neil' }, "Pat O'Neil"],
    [{ q: 'Lloyd-Baker' }, 'Kim Lloyd-Baker'],
    [{ q: 'lloyd baker' }, 'Kim Lloyd-Baker'],
    [{ q: 'Baker, Ki' }, 'Kim Lloyd-Baker'],
    [{ q: 'иванов' }, 'Олег Иванов'],
    [{ city: 'winston salem' }, 'Kim Lloyd-Baker'],
    [{ city: 'st louis' }, 'Lee Smith', "Pat O'Neil"],
    [{ q: 'nunes' }, 'Ana Núñez'],
    [{ q: 'lee smtih' }, 'Lee Smith'],
    [{ q: 'zzzzzz' }],
  ]) {
    test(`${JSON.stringify(search)} finds ${expected.join(', ') || 'nobody'}`, async () => {
      assert.deepEqual((await names(search)).sort(), expected);
    });
  }

  test('any text gives a list, in the address or in the body', async () => {
    const awkward = [
      '100%',
      'a & b',
      '"',
      '\\',
      '(',
      "'",
      ':*',
      '!',
      '\u0000',
      '😀',
      'x'.repeat(80),
      'constructor',
    ];
    const random = fc.sample(fc.string({ unit: 'binary', maxLength: 30 }), {
      seed: 2,
      numRuns: 40,
    });
    for (const text of [...awkward, ...random]) {
      for (const search of [{ q: text }, { city: text }]) {
        assert.deepEqual(
          (await ok(client.post('/lawyers/query', search))).items,
          await find(search),
        );
      }
    }
  });

  test('a name outranks a practice area, which outranks a mention in the bio', async () => {
    await lawyer('In Bio', { bio: 'Some maritime work.' });
    await lawyer('In Area', { practiceAreas: ['Maritime'] });
    await lawyer('Maritime Named');
    assert.deepEqual(await names({ q: 'maritime' }), ['Maritime Named', 'In Area', 'In Bio']);
  });

  test('ratings filter and sort as displayed, and the unrated come last', async () => {
    const city = 'Ratington';
    await lawyer('Unrated', { city });
    for (const [name, stars] of [
      ['Low', [1]],
      ['Rounded Up', [5, 5, 4]],
      ['Top', [5]],
    ]) {
      const rated = await lawyer(name, { city });
      for (const each of stars) await createReview(world, rated, { stars: each });
    }
    assert.deepEqual(await names({ city, sort: 'rating' }), [
      'Top',
      'Rounded Up',
      'Low',
      'Unrated',
    ]);
    assert.deepEqual(await names({ city, sort: 'rating', minRating: 4.7 }), ['Top', 'Rounded Up']);
    assert.deepEqual(await names({ city, minRating: 1 }), ['Rounded Up', 'Top', 'Low']);
  });

  test('a radius crosses longitude 180, and the exact spot is 0 km away', async () => {
    const here = { lat: -16.8, lng: 179.9 };
    await lawyer('Across', { city: 'Taveuni', lat: -16.8, lng: -179.9 });
    await lawyer('Here', { city: 'Taveuni', ...here });
    await lawyer('Far', { city: 'Taveuni', lat: -18.1, lng: 178.4 });
    await lawyer('Unplaced', { city: 'Taveuni' });

    const near = await find({ ...here, radiusKm: 50, sort: 'distance' });
    assert.deepEqual(
      near.map((each) => [each.displayName, each.distanceKm.toFixed(1)]),
      [
        ['Here', '0.0'],
        ['Across', '21.3'],
      ],
    );
    assert.deepEqual(await names({ ...here, city: 'Taveuni', sort: 'distance' }), [
      'Here',
      'Across',
      'Far',
      'Unplaced',
    ]);
    assert.ok((await find({ city: 'Taveuni' })).every(({ distanceKm }) => distanceKm === null));
  });

  test('paging neither skips nor repeats, under every sort and filter', async () => {
    const origin = { lat: 40, lng: -100 };
    const crowd = await Promise.all(
      Array.from({ length: 47 }, (_, index) =>
        lawyer(index % 2 ? `Pager ${index}` : `Other ${index}`, {
          city: 'Crowdville',
          bio: 'A pager.',
          feeCents: (index % 5) * 10_000,
          practiceAreas: index % 3 ? ['Tax'] : ['Elder', 'Traffic'],
          ...(index % 8 && { lat: 40 + (index % 4) / 10, lng: -100 }),
        }),
      ),
    );
    const filters = [
      [{}, () => true],
      [{ q: 'pager' }, () => true],
      [{ q: 'pagr' }, ({ displayName }) => displayName.startsWith('Pager')],
      [{ area: 'Tax' }, ({ practiceAreas }) => practiceAreas.includes('Tax')],
      [{ maxFeeCents: 20_000 }, ({ feeCents }) => feeCents <= 20_000],
      [{ maxFeeCents: 0 }, ({ feeCents }) => feeCents === 0],
      [{ radiusKm: 25 }, (profile) => !profile.lat || haversineKm(origin, profile) <= 25],
    ];
    for (const sort of ['relevance', 'rating', 'distance']) {
      for (const [filter, matches] of filters) {
        const found = await find({ ...origin, ...filter, city: 'Crowdville', sort });
        const expected = crowd.filter(({ profile }) => matches(profile));
        assert.deepEqual(found.map(({ id }) => id).sort(), expected.map(({ id }) => id).sort());
        const distances = found.map(({ distanceKm }) => distanceKm ?? 1e6);
        if (sort === 'distance')
          assert.deepEqual(
            distances,
            distances.toSorted((a, b) => a - b),
          );
      }
    }
    assert.equal((await ok(client.get('/lawyers?city=Crowdville'))).items.length, 20);
  });

  test("city suggestions follow verified lawyers' cities", async () => {
    const suggested = async () => (await ok(client.post('/cities/query', { q: 'zur' }))).items;
    const resident = await lawyer('Resident', { city: 'Zürich', verified: false });
    assert.deepEqual(await suggested(), []);
    await ok(setStatus(world, resident, 'verified'));
    assert.deepEqual(await suggested(), ['Zürich']);
    await ok(resident.patch('/me', { city: 'Bern' }));
    assert.deepEqual(await suggested(), []);
  });

  test('a bad filter is named', async () => {
    for (const [query, field] of [
      ['area=Wizardry', 'area'],
      ['minRating=6', 'minRating'],
      ['maxFeeCents=lots', 'maxFeeCents'],
      ['lat=10', 'lng'],
      ['radiusKm=5', 'lat'],
      ['sort=price', 'sort'],
      ['page=2', 'page'],
      ['q=a&q=b', 'q'],
    ]) {
      assert.ok((await refused(400, client.get(`/lawyers?${query}`))).fields[field], query);
    }
  });
});
