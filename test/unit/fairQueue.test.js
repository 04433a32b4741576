import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createFairQueue } from '../../backend/utils/fairQueue.js';

test("a newcomer does not wait behind another's pile", async () => {
  const enqueue = createFairQueue({ each: 1, all: 1 }, { each: 10, all: 10 });
  const order = [];
  await Promise.all([...'aaaab'].map((owner) => enqueue(owner, () => nextTurn(order.push(owner)))));
  assert.equal(order.join(''), 'abaaa');
});

test('a full queue refuses at once, and has room again even after failures', async () => {
  const enqueue = createFairQueue({ each: 1, all: 1 }, { each: 2, all: 3 });
  const fail = () => nextTurn().then(() => assert.fail());
  const statuses = () =>
    Promise.all(
      [...'aaabc'].map((owner) => enqueue(owner, fail).catch((error) => error.status ?? 'ran')),
    );
  const expected = ['ran', 'ran', 429, 'ran', 503];
  assert.deepEqual([await statuses(), await statuses()], [expected, expected]);
});
