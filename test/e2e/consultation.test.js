import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import {
  checkScreen,
  DESKTOP,
  dialog,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { callStats, FAKE_DEVICES, openWithDevices, seeEachOther } from '../support/callPages.js';
import { MONDAY_10, MONDAY_11 } from '../support/clock.js';
import { createClient, createLawyer } from '../support/factories.js';
import { ok } from '../support/http.js';

const world = useBrowserWorld({ browserArgs: FAKE_DEVICES });

const SUMMARY = 'I moved out in May and Harbor Lettings still has my $1,800.';

test('from plain words to a booking, a cleared conflict, a move, the call and a review', async () => {
  await createLawyer(world, { displayName: 'Family Counsel' });
  const counsel = await createLawyer(world, { practiceAreas: ['Landlord and Tenant'] });
  await ok(counsel.put('/me/conflict-check', { checksConflicts: true }));
  const client = await openWithDevices(world, await createClient(world), '/find');
  const lawyer = await openWithDevices(world, counsel, '/appointments', { viewport: DESKTOP });

  await sees(client, 'Family Counsel');
  await fill(client, { 'Search lawyers': 'my landlord kept my deposit' });
  await client.getByRole('button', { name: 'Remove Landlord and Tenant' }).waitFor();
  await seesNo(client, 'Family Counsel');
  await tap(client, /Test Lawyer/, 'link');
  await tap(client, '9:00 AM', 'radio');
  await fill(client, {
    'Who is on the other side?': 'Harbor Lettings LLC',
    'What do you need help with?': SUMMARY,
  });
  await tap(client, 'Pay $200 and request');
  await sees(client, 'Withheld');

  await tap(lawyer, /Test Client/, 'link');
  await sees(lawyer, 'Harbor Lettings LLC');
  await seesNo(lawyer, SUMMARY);
  await tap(lawyer, 'No conflict');
  await tap(dialog(lawyer), 'Clear and read');
  await sees(lawyer, SUMMARY);
  await tap(lawyer, 'Accept');
  await sees(client, 'Confirmed');

  await tap(client, 'Propose a new time');
  await tap(dialog(client), '10:00 AM', 'radio');
  await tap(client, 'Send proposal');
  await tap(lawyer, 'Move it');
  await sees(client, 'The room opens Mon, Feb 8 at 9:50 AM EST.');

  async function enterCall(page) {
    await tap(page, 'Join call');
    await sees(page, 'Check your devices');
    await tap(page, 'Join call');
  }
  world.clock.set(MONDAY_10);
  await client.reload();
  await enterCall(client);
  await sees(lawyer, 'Test Client joined at 10:00 AM');
  await checkScreen(lawyer, 'appointment with an open room');
  world.clock.advance(2 * MINUTE);
  await enterCall(lawyer);
  await seeEachOther(client, lawyer);
  for (const page of [client, lawyer])
    assert.ok((await callStats(page)).some(({ framesDecoded }) => framesDecoded > 0));

  world.clock.set(MONDAY_11);
  for (const page of [client, lawyer]) {
    await tap(page, 'Leave');
    await tap(page, 'Open the appointment');
  }
  await sees(client, 'Test Lawyer joined at 10:02 AM');
  await sees(lawyer, 'Mark completed');
  await seesNo(lawyer, 'Mark no-show');
  await tap(lawyer, 'Mark completed');

  await sees(client, 'The room is closed.');
  await checkScreen(client, 'appointment after its call');
  await tap(client, 'Leave review');
  await tap(client, '5 stars', 'radio');
  await tap(client, 'Post review');
  await sees(client, 'Your review');
  await tap(client, 'View profile', 'link');
  await sees(client, '5.0 (1)');
  assert.deepEqual(
    [...world.payments.books.values()].map(({ status }) => status),
    ['captured'],
  );
});
