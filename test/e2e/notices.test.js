import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { checkScreen, dialog, sees, seesNo, tap, useBrowserWorld } from '../support/browser.js';
import {
  act,
  createAppointment,
  createClient,
  createLawyer,
  setStatus,
} from '../support/factories.js';
import { eventually, ok } from '../support/http.js';
import { unreadKinds } from '../support/notices.js';

const world = useBrowserWorld();

const seesControl = (page, role, name) => page.getByRole(role, { name, exact: true }).waitFor();

test('a request badges the tab and the bell, and opening it clears both', async () => {
  const lawyer = await createLawyer(world);
  const page = await world.open(lawyer, '/appointments');
  await sees(page, 'No upcoming appointments');
  world.clock.advance(MINUTE);
  const withdrawn = await createAppointment(world, { lawyer });
  world.clock.advance(MINUTE);
  await ok(act(withdrawn.client, withdrawn.appointment, 'cancel'));
  world.clock.advance(MINUTE);
  await createAppointment(world, {
    lawyer,
    client: await createClient(world, { displayName: 'Dana Reyes' }),
  });
  await seesControl(page, 'tab', 'Appointments, 2 new');
  await sees(page, 'Dana Reyes');
  await sees(page, 'There is news of 1 past or cancelled appointment.');
  await checkScreen(page, 'notice badges');

  await tap(page, 'Notifications, 4 new', 'link');
  await sees(page, 'Your profile is verified');
  await checkScreen(page, 'notice list');
  await tap(page, /Dana Reyes asks/, 'link');
  await sees(page, 'Issue summary');
  await seesControl(page, 'tab', 'Appointments, 1 new');

  await page.goto('/notifications');
  await tap(page, 'Mark all as read');
  await seesControl(page, 'tab', 'Appointments');
  await seesNo(page, 'New');
  await tap(page, 'Back');
  await seesControl(page, 'link', 'Notifications');
});

test('an open appointment follows changes, and catches up after its socket drops', async () => {
  const { client, lawyer, appointment } = await createAppointment(world);
  const page = await world.open(client, '/me');
  let line;
  let isCut = false;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isCut ? socket.close() : (line = socket).connectToServer(),
  );
  await page.goto(`/appointments/${appointment.id}`);
  await sees(page, 'Requested');
  await ok(act(lawyer, appointment, 'accept'));
  await sees(page, 'Confirmed');
  await eventually(async () => assert.deepEqual(await unreadKinds(client, appointment), []));

  await tap(page, 'Back');
  await sees(page, 'Upcoming');
  isCut = true;
  await line.close();
  await ok(act(lawyer, appointment, 'cancel'));
  isCut = false;
  await sees(page, 'No upcoming appointments');
  await seesControl(page, 'tab', 'Appointments, 1 new');
});

test('a waiting lawyer sees the decision as it is made', async () => {
  const lawyer = await createLawyer(world, { verified: false });
  const page = await world.open(lawyer, '/me');
  await sees(page, 'Payouts');
  await ok(setStatus(world, lawyer, 'verified'));
  await sees(page, 'See what clients see');
});

test('mail and the calendar link are managed from Me', async () => {
  const client = await createClient(world);
  const page = await world.open(client, '/me', { colorScheme: 'dark' });
  await tap(page, /^Notification settings/, 'link');
  await tap(page, /^Reminders/, 'checkbox');
  await page.getByRole('checkbox', { name: /^Reminders/, checked: false }).waitFor();
  assert.equal((await ok(client.get('/me/notice-settings'))).mail.reminders, false);
  await checkScreen(page, 'notice settings');

  await page.goto('/me');
  await tap(page, /^Calendar/, 'link');
  await tap(page, 'Create a link');
  const url = await page.getByText(/\.ics$/).textContent();
  assert.equal((await fetch(url)).status, 200);
  await checkScreen(page, 'notice calendar');
  await tap(page, 'Turn off');
  await tap(dialog(page), 'Turn it off');
  await sees(page, 'Create a link');
  assert.equal((await fetch(url)).status, 404);
});
