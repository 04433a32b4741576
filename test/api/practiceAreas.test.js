import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createClient } from '../support/factories.js';
import { ok, refused } from '../support/http.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const suggest = (caller, text) => caller.post('/practice-areas/suggest', { text });

describe('POST /practice-areas/suggest', () => {
  test('it lists areas, best first, and none for a name', async () => {
    const client = await createClient(world);
    assert.deepEqual(await ok(suggest(client, 'my landlord kept my deposit')), {
      items: ['Landlord and Tenant', 'Litigation', 'Real Estate'],
      next: null,
    });
    assert.deepEqual(await ok(suggest(client, "Pat O'Neil")), { items: [], next: null });
  });

  test('a story of the greatest length is read, and is neither stored nor logged', async () => {
    const client = await createClient(world);
    const story = 'Zanzibar fired me'.padStart(5000, 'It is a long tale.\n');
    assert.equal((await ok(suggest(client, story))).items[0], 'Employment');
    assert.doesNotMatch(`${await dumpDatabase(world)} ${world.logLines}`, /Zanzibar/i);
  });

  test('it needs a session, and text within the limit', async () => {
    const client = await createClient(world);
    await refused(401, suggest(world.stranger, 'divorce'));
    for (const text of [undefined, ' ', 7, ['divorce'], 'a'.repeat(5001)]) {
      assert.ok((await refused(400, suggest(client, text))).fields.text);
    }
  });
});
