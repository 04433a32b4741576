import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import { before, HOUR } from '../../common/time.js';
import { openSession } from '../support/assistant.js';
import { checkScreen, fill, forgets, sees, tap, useBrowserWorld } from '../support/browser.js';
import { ask } from '../support/community.js';
import { createAppointment, createLawyer } from '../support/factories.js';
import { ok } from '../support/http.js';

const world = useBrowserWorld();

test('check 12: a deleted user’s questions show "Deleted user", and their assistant sessions are gone', async () => {
  const lawyer = await createLawyer(world, { displayName: 'Marisol Núñez' });
  const { client } = await createAppointment(world, { lawyer, status: 'completed' });
  await createAppointment(world, { lawyer, status: 'confirmed' });
  const question = await ask(lawyer);
  await ok((await openSession(lawyer)).ask('What is an easement?'));
  const otherDevice = await world.open(lawyer, '/community/ask');
  await fill(otherDevice, { Title: 'An unsent draft' });

  const page = await world.open(lawyer, '/me');
  await tap(page, 'Delete account', 'link');
  await sees(page, 'The client will be refunded the full $200.');
  await sees(page, '$200 has not been paid out yet');
  await checkScreen(page, 'leaving lawyer');
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await sees(page, 'Your account is deleted.');
  for (const device of [page, otherDevice]) await forgets(device, lawyer.id);

  const reader = await world.open(client, `/posts/${question.id}`);
  await sees(reader, question.body);
  await sees(reader, 'Deleted user');
  for (const table of ['assistant_sessions', 'assistant_turns'])
    assert.deepEqual(await world.query(`SELECT id FROM ${table}`), []);
});

test('a client downloads their data, and sees which appointment would not be refunded', async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  await createAppointment(world, { client, lawyer, status: 'confirmed' });
  world.clock.set(before(appointment.startAt, 23.5 * HOUR));
  const page = await world.open(client, '/me', { colorScheme: 'dark' });
  await tap(page, 'Download my data', 'link');
  const [saved] = await Promise.all([page.waitForEvent('download'), tap(page, 'Download my data')]);
  assert.ok(unzipSync(await readFile(await saved.path()))['appointments.json']);
  await checkScreen(page, 'leaving data');

  await page.goto('/me/delete');
  await sees(page, /the \$200 you paid will not be refunded/);
  await sees(page, 'You will be refunded the full $200.');
  await checkScreen(page, 'leaving client');
});
