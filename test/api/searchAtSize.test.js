import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dropPopulations, openPopulation } from '../../bench/population/index.js';
import { checkAgainstBruteForce } from '../../bench/search/bruteForce.js';
import { drawQueries } from '../../bench/search/queries.js';
import { createClient } from '../support/factories.js';

test('among 13,000 lawyers, every kind of search pages exactly as a brute-force scan does', async (t) => {
  const size = 13_000;
  const world = await openPopulation(size);
  t.after(() => world.stop().then(dropPopulations));
  const queries = drawQueries({ size, seed: 1, count: 4 });
  const typos = await checkAgainstBruteForce(world, await createClient(world), size, queries);
  assert.deepEqual(typos, { asked: 4, found: 4 });
});
