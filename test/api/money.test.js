import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reconcile } from '../support/money/books.js';
import { simulate } from '../support/money/simulation.js';

const having = (entries, wanted) => entries.find(({ fate, cents }) => fate === wanted && cents > 0);

const FLAWS = {
  'a cent': [/the service's differ/, ({ ours }) => (having(ours, 'captured').cents += 1)],
  'an orphaned hold': [/orphaned/, ({ theirs }) => (having(theirs, 'uncharged').fate = 'held')],
  'a double charge': [/service's differ/, ({ theirs }) => theirs.push(having(theirs, 'captured'))],
  'a retry under a new key': [/A double/, ({ calls }) => calls.push({ ...calls[0], key: 'new' })],
  'a double payout': [/Payouts/, ({ payouts }) => payouts.push(payouts[0])],
  'a refund that neither side made': [
    /the model's differ/,
    ({ ours, theirs }) => {
      const { id } = having(ours, 'refunded');
      for (const entry of [...ours, ...theirs]) if (entry.id === id) entry.fate = 'captured';
    },
  ],
};

test('the books agree to the cent after payment faults and killed servers', async (t) => {
  const { books, errors } = await simulate({ seed: 1, bookings: 200, kills: 4 });
  assert.deepEqual(errors, []);
  reconcile(books);

  for (const [flaw, [message, spoil]] of Object.entries(FLAWS)) {
    await t.test(`${flaw} would have been noticed`, () => {
      const spoiled = structuredClone(books);
      spoil(spoiled);
      assert.throws(() => reconcile(spoiled), message);
    });
  }
});
