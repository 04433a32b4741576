import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkScreen,
  DESKTOP,
  dialog,
  field,
  fill,
  PHONE,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import {
  ALL_WEEK,
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
} from '../support/factories.js';

const world = useBrowserWorld();

for (const viewport of [PHONE, DESKTOP]) {
  test(`Back retraces a link into another tab at ${viewport.width} px`, async () => {
    const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
    await world.runJobs();
    const address = `/appointments/${appointment.id}`;
    const page = await world.open(client, address, { viewport });
    async function visitAndReturn(link, there, here) {
      await tap(page, link, 'link');
      await page.waitForURL(there);
      await tap(page, 'Back');
      await page.waitForURL(here);
    }
    await visitAndReturn('View profile', `/lawyers/${lawyer.id}`, address);
    await page.locator(':focus', { hasText: 'View profile' }).waitFor();
    await visitAndReturn('Message', /\/messages\/[\w-]+$/, address);
    await visitAndReturn('Message', /\/messages\/[\w-]+$/, address);

    await tap(page, 'Appointments', 'tab');
    await page.waitForURL('/appointments');
    await tap(page, /^Notifications/, 'link');
    await visitAndReturn(/accepted|confirmed/, address, '/notifications');
    await tap(page, 'Back');
    await page.waitForURL('/appointments');
  });
}

test('a lawyer is led to set hours, and to mark a consultation that has ended', async () => {
  const newcomer = await world.open(await createLawyer(world, { rules: [] }));
  await tap(newcomer, 'Set your hours', 'link');
  await newcomer.waitForURL('/me/availability');

  const { lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  await createAppointment(world, { lawyer, status: 'confirmed' });
  world.clock.set(appointment.endAt);
  const page = await world.open(lawyer, '/appointments');
  await sees(page, '1 consultation to mark');
  await checkScreen(page, 'way unmarked');
  await tap(page, 'Open the one with Test Client', 'link');
  await tap(page, 'Mark completed');
  await sees(page, 'Marked as completed.');
  await checkScreen(page, 'way toast');
  await tap(page, 'Back');
  await sees(page, 'Upcoming');
  await seesNo(page, '1 consultation to mark');
});

test('a sheet closes on a tap outside until it is typed in, and a decision leads on', async () => {
  const first = await createLawyer(world, { verified: false });
  const second = await createLawyer(world, { verified: false });
  const page = await world.open(await createModerator(world), `/verification/${first.id}`);
  const tapOutside = () => dialog(page).click({ position: { x: 200, y: 20 } });
  await tap(page, 'Verify');
  await tapOutside();
  await dialog(page).waitFor({ state: 'detached' });

  await tap(page, 'Verify');
  await fill(page, { 'Reason (optional)': 'On the roll.' });
  await tapOutside();
  assert.equal(await field(page, 'Reason (optional)').inputValue(), 'On the roll.');
  await tap(dialog(page), 'Verify');
  await sees(page, 'Lawyer verified.');
  await checkScreen(page, 'way next');
  await tap(page, 'Next in the queue', 'link');
  await page.waitForURL(`/verification/${second.id}`);
  await tap(page, 'Verify');
  await tap(dialog(page), 'Verify');
  await sees(page, 'That was the last one in the queue.');
});

test('Book scrolls to a refusal under its time picker', async () => {
  const lawyer = await createLawyer(world, { rules: ALL_WEEK });
  const page = await world.open(await createClient(world), `/lawyers/${lawyer.id}/book`);
  await page.getByRole('tablist', { name: 'Day' }).getByRole('tab').nth(2).click();
  await tap(page, 'Request appointment');
  await page.waitForFunction(
    (alert) => {
      const { left, top } = alert.getBoundingClientRect();
      return document.elementFromPoint(left + 2, top + 2) === alert;
    },
    await page.getByRole('alert').first().elementHandle(),
  );
});
