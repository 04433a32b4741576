import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { runStatement } from '../../dev/postgres.js';
import { createClock } from '../../dev/standIns/clock.js';
import { createAppointment } from '../support/factories.js';
import { FIRST_RELEASE } from '../support/firstRelease.js';
import { readBack } from '../support/storedData.js';
import { startWorld, useWorld } from '../support/world.js';

const { now, emails, replies } = JSON.parse(await readFile(FIRST_RELEASE.record));

const world = useWorld({
  clock: createClock(now),
  environment: { ENCRYPTION_KEYS: FIRST_RELEASE.key },
  restore: async (url) => runStatement(url, await readFile(FIRST_RELEASE.dump, 'utf8')),
});

/** A later release may add fields to a reply. */
function withoutNewFields(value, recorded) {
  if (Array.isArray(value))
    return value.map((item, index) => withoutNewFields(item, recorded?.[index]));
  if (!(value instanceof Object && recorded instanceof Object)) return value;
  return Object.fromEntries(
    Object.keys(recorded).map((field) => [field, withoutNewFields(value[field], recorded[field])]),
  );
}

const schemaOf = async ({ query }) =>
  (
    await query(`
      SELECT concat_ws(' ', table_name, column_name, udt_name, domain_name, is_nullable) AS part
      FROM information_schema.columns WHERE table_schema = 'public'
      UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
      UNION ALL SELECT conname FROM pg_constraint
      WHERE connamespace = 'public'::regnamespace AND contype <> 'n'
      ORDER BY 1`)
  ).map(({ part }) => part);

test('what the first release stored reads as it did then', async () => {
  assert.deepEqual(withoutNewFields(await readBack(world, emails), replies), replies);
});

test('its waiting mail is sent, and it takes new bookings', async () => {
  await world.runJobs();
  assert.ok(emails.some((email) => world.mailbox.messagesTo(email).length > 0));
  const { appointment } = await createAppointment(world, { status: 'confirmed' });
  assert.equal(appointment.paymentStatus, 'captured');
});

test('once migrated it has the schema of a new database, so no released migration was edited', async (t) => {
  const fresh = await startWorld();
  t.after(fresh.stop);
  assert.deepEqual(await schemaOf(world), await schemaOf(fresh));
});
