import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkScreen,
  dialog,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createClient, createLawyer, createModerator } from '../support/factories.js';

const world = useBrowserWorld();

test('a client saves lawyers, compares three, and filters by deadline, language and price', async () => {
  const wednesdays = [{ weekday: 3, startMin: 600, endMin: 720, slotMinutes: 30 }];
  await createLawyer(world, {
    displayName: 'Early Counsel',
    rules: wednesdays,
    practiceAreas: ['Landlord and Tenant', 'Consumer Protection'],
  });
  await createLawyer(world, {
    displayName: 'Free Counsel',
    rules: wednesdays,
    feeCents: 0,
    languages: ['English', 'Spanish'],
  });
  await createLawyer(world, { displayName: 'Monday Counsel' });
  await createLawyer(world, { displayName: 'Fourth Counsel' });
  const page = await world.open(await createClient(world), '/find');
  await sees(page, '$100 for 30 min');
  await sees(page, 'Wed, Feb 3, 10:00 AM');

  for (const name of ['Early', 'Free', 'Monday', 'Fourth']) {
    await tap(page, `Save ${name} Counsel`, 'checkbox');
    await page.getByRole('checkbox', { name: `Save ${name}`, checked: true }).waitFor();
  }
  await tap(page, 'Saved lawyers', 'link');
  for (const name of ['Early', 'Free', 'Monday'])
    await tap(page, `Compare ${name} Counsel`, 'checkbox');
  assert.ok(await page.getByRole('checkbox', { name: 'Compare Fourth' }).isDisabled());
  await checkScreen(page, 'saved');
  await tap(page, 'Compare 3 lawyers', 'link');
  await sees(page, 'Next open time');
  await sees(page, 'Spanish');
  await checkScreen(page, 'compare');

  await tap(page, 'Find', 'tab');
  await tap(page, 'Filters');
  await tap(page, 'Fri, Feb 5', 'radio');
  await tap(page, 'Show lawyers');
  await seesNo(page, 'Monday Counsel');
  await sees(page, 'Early Counsel');
  await tap(page, 'Filters');
  await fill(page, { Language: 'spanish' });
  await tap(page, 'Free consultation only', 'checkbox');
  await tap(page, 'Show lawyers');
  await seesNo(page, 'Early Counsel');
  await sees(page, 'Free Counsel');
  await checkScreen(page, 'find filtered');
});

test('a lawyer adds a licence, and its badge appears once a moderator approves it', async () => {
  const lawyer = await createLawyer(world);
  const page = await world.open(lawyer, '/me/profile');
  await tap(page, 'Add another jurisdiction');
  await fill(page, { 'Jurisdiction 2': 'Vermont' });
  await tap(page, 'Save');
  await sees(page, 'Enter your bar number.');
  await checkScreen(page, 'other licence');
  await fill(page, { 'Bar number 2': 'VT-31' });
  await tap(page, 'Save');
  await sees(page, 'Profile saved.');

  const moderator = await world.open(await createModerator(world), `/verification/${lawyer.id}`);
  await sees(moderator, 'Vermont, bar number VT-31');
  await tap(moderator, 'Approve changes');
  await tap(dialog(moderator), 'Approve changes');
  await sees(moderator, 'Changes approved.');

  await page.goto(`/lawyers/${lawyer.id}`);
  await sees(page, 'Verified in Vermont, Feb 2, 2027');
  await checkScreen(page, 'two licences');
});
