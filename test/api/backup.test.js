import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { ask } from '../support/community.js';
import { createAppointment, createClient } from '../support/factories.js';
import { createAuthority } from '../support/library.js';
import { runTool } from '../support/processes.js';
import { fillSealedColumns, readBack } from '../support/storedData.js';
import { startWorld, useWorld } from '../support/world.js';

const world = useWorld();

test('a backup of a running server restores to one that reads the same and carries on', async (t) => {
  const emails = await fillSealedColumns(t, world);
  await createAuthority(world);
  await ask(await createClient(world));
  const { DATABASE_URL, ENCRYPTION_KEYS } = world.environment;
  const file = path.join(tmpdir(), `counselhall-${randomUUID()}.dump`);
  t.after(() => rm(file));

  await runTool('pg_dump', ['--format=custom', `--file=${file}`, DATABASE_URL]);
  const restored = await startWorld({
    environment: { ENCRYPTION_KEYS },
    restore: (url) =>
      runTool('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${url}`, file]),
  });
  t.after(restored.stop);

  assert.deepEqual(await readBack(restored, emails), await readBack(world, emails));
  const { appointment } = await createAppointment(restored, { status: 'confirmed' });
  assert.equal(appointment.paymentStatus, 'captured');
});
