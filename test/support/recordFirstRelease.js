// Writes the fixture of test/api/firstRelease.test.js. It is a test so that it can use the factories.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DEMO_CLIENTS, DEMO_LAWYERS, demoEmail } from '../../dev/demo/people.js';
import { createClock } from '../../dev/standIns/clock.js';
import { FIRST_RELEASE } from './firstRelease.js';
import { runScript, runTool } from './processes.js';
import { fillSealedColumns, readBack } from './storedData.js';
import { startWorld } from './world.js';

// Headings, commands that only psql knows, and a setting that PostgreSQL 15 lacks.
const NOT_PORTABLE =
  /^(--\n-- .*\n--|-- Dumped .*|\\(un)?restrict .*|SET transaction_timeout .*)\n+/gm;
const AS_PLAIN_SQL = ['--rows-per-insert=100', '--no-owner', '--no-privileges', '--no-comments'];

test('the first release is recorded', async (t) => {
  const clock = createClock(new Date());
  const world = await startWorld({ clock, environment: { ENCRYPTION_KEYS: FIRST_RELEASE.key } });
  t.after(world.stop);
  const { code, output } = await runScript(['dev/seed.js'], world.environment);
  assert.equal(code, 0, output);

  const emails = [DEMO_CLIENTS[0], DEMO_LAWYERS[0]].map(demoEmail);
  emails.push(...(await fillSealedColumns(t, world)));
  const record = { now: clock.now(), emails, replies: await readBack(world, emails) };
  const { stdout } = await runTool('pg_dump', [...AS_PLAIN_SQL, world.environment.DATABASE_URL]);
  await writeFile(FIRST_RELEASE.dump, stdout.replace(NOT_PORTABLE, ''));
  await writeFile(FIRST_RELEASE.record, `${JSON.stringify(record)}\n`);
});
