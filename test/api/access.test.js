import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setStatus } from '../support/factories.js';
import { ok } from '../support/http.js';
import { ACCESS, nameOf, NAMES, PEOPLE, WAYS_IN } from '../support/routes.js';
import { createScene, SCENE_TIME } from '../support/scene.js';
import { attempt } from '../support/sending.js';
import { undoing } from '../support/undoing.js';
import { validRequest } from '../support/validRequests.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const FATES = {
  async suspended({ lawyer }) {
    await ok(setStatus(world, lawyer, 'suspended', 'Licence lapsed.'));
    return lawyer;
  },
  async deleted({ client }) {
    await ok(client.delete('/me'));
    return client;
  },
};

test('fixtures/access.txt has a row for every route and event, and no other', () => {
  assert.deepEqual(Object.keys(ACCESS).sort(), NAMES);
});

test('everyone gets what their column says', async (t) => {
  const scene = await createScene(t, world);

  async function checkColumn(column) {
    world.clock.set(SCENE_TIME);
    const person = scene[column] ?? (await FATES[column](scene));
    const faults = [];
    for (const way of WAYS_IN) {
      const { status, body } = await attempt(t, world, person, validRequest(way, scene));
      const expected = ACCESS[nameOf(way)][column];
      if ((status < 300 ? 'ok' : String(status)) !== expected)
        faults.push(`${way}: ${status} instead of ${expected}. ${body.error?.message ?? ''}`);
    }
    assert.deepEqual(faults, []);
  }

  for (const column of PEOPLE)
    await t.test(column, () => undoing(world, () => checkColumn(column)));
});
