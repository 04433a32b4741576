import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '../../backend/utils/sums.js';
import { dropPopulations } from '../../bench/population/index.js';
import { HEAVY } from '../../bench/population/members.js';
import { inNation } from '../../bench/population/nation.js';
import { allPages, ok } from '../support/http.js';

test('among 13,000 lawyers, the longest lists neither skip nor repeat a row', (t) => {
  t.after(dropPopulations);
  return inNation(13_000, {}, async ({ heavy: { client, moderator }, ids, query }) => {
    async function readAll(person, path, count) {
      const items = await allPages(person, path);
      assert.deepEqual([items.length, new Set(items.map(({ id }) => id)).size], [count, count]);
      return items;
    }
    const [disputes] = await query(`SELECT count(*) FROM payments WHERE dispute = 'open'`);
    await readAll(moderator, '/moderation/payments', disputes.count);
    await readAll(client, `/conversations/${ids.conversation}/messages`, HEAVY);

    const { ratingAvg, ratingCount } = await ok(client.get(`/lawyers/${ids.lawyer}`));
    const reviews = await readAll(client, `/lawyers/${ids.lawyer}/reviews`, ratingCount);
    assert.equal(Math.round((10 * sumOf(reviews, ({ stars }) => stars)) / HEAVY) / 10, ratingAvg);
  });
});
