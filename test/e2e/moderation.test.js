import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY } from '../../common/time.js';
import {
  checkScreen,
  dialog,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import {
  createAppointment,
  createDispute,
  createLawyer,
  createModerator,
} from '../support/factories.js';

const world = useBrowserWorld();

test('a moderator finds a lawyer, refunds a dispute, records a payout and reads the log', async () => {
  const lawyer = await createLawyer(world, {
    displayName: 'Marisol Núñez',
    payoutAccountId: 'acct_42',
  });
  await createLawyer(world);
  await createAppointment(world, { lawyer, status: 'completed' });
  await createDispute(world, { lawyer });
  world.clock.advance(DAY);
  const page = await world.open(await createModerator(world));

  await tap(page, 'Verified', 'tab');
  await sees(page, 'Test Lawyer');
  await fill(page, { 'Name, e-mail or bar number': 'nunez' });
  await seesNo(page, 'Test Lawyer');
  await sees(page, 'Marisol Núñez');
  await checkScreen(page, 'console search');

  await tap(page, 'Payments', 'tab');
  await tap(page, /Disputed/, 'link');
  await sees(page, 'The lawyer did not join');
  await checkScreen(page, 'console dispute');
  await tap(page, 'Refund client');
  await fill(page, { Reason: 'The lawyer never joined the call.' });
  await tap(dialog(page), 'Refund client');
  await sees(page, 'Refunded');

  await page.goto('/payments');
  await sees(page, 'No payment needs you');
  await tap(page, 'Payouts', 'tab');
  const [saved] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export CSV')]);
  assert.match(await readFile(await saved.path(), 'utf8'), /"Marisol Núñez",.+,"acct_42","200"/);
  await tap(page, /Marisol/, 'link');
  await sees(page, 'acct_42');
  await checkScreen(page, 'console balance');
  await tap(page, 'Record a payout');
  await tap(page, 'Record payout');
  await sees(page, '$0');

  await tap(page, 'Me', 'tab');
  await tap(page, /Audit log/, 'link');
  await tap(page, 'Money', 'radio');
  await seesNo(page, 'Test Moderator verified a lawyer');
  await sees(page, 'The lawyer never joined the call.');
  await checkScreen(page, 'console log');

  const payouts = await world.open(lawyer, '/me/payouts');
  await sees(payouts.getByRole('heading', { name: 'Payouts made' }).locator('../../..'), '$200');
  await checkScreen(payouts, 'console lawyer');
});
