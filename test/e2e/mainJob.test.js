import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeModerator } from '../../backend/services/accounts/accountService.js';
import {
  checkScreen,
  DESKTOP,
  dialog,
  field,
  fill,
  sees,
  tap,
  useBrowserWorld,
} from '../support/browser.js';

const world = useBrowserWorld();

async function signInAs(email, contextOptions) {
  const page = await world.open(null, '/', contextOptions);
  await fill(page, { 'E-mail address': email });
  await tap(page, 'Send me a code');
  await sees(page, 'Check your e-mail');
  await fill(page, {
    'Six-digit code': /\d{6}/.exec(world.mailbox.messagesTo(email).at(-1).subject)[0],
  });
  return page;
}

async function signUpClient(email) {
  const page = await signInAs(email);
  await tap(page, /^Client/, 'radio');
  await checkScreen(page, 'role');
  await tap(page, 'Continue');
  await fill(page, { Name: 'Test Client', City: 'Albany' });
  assert.equal(await field(page, 'Time zone').inputValue(), 'America/New_York');
  await checkScreen(page, 'client onboarding');
  await tap(page, 'Continue');
  return page;
}

test('check 1: a new client reaches Find, with the empty hint and no lawyers', async () => {
  const page = await signUpClient('first@example.com');
  await sees(page, 'No lawyers match; widen filters.');
  await checkScreen(page, 'find empty');
  await tap(page, 'Remove Albany');
  await sees(page, 'Lawyers appear here as soon as they are verified.');
  assert.equal(new URL(page.url()).pathname, '/find');
  assert.equal(await page.title(), 'Find a lawyer · Counselhall');
});

test('checks 2, 3 and 5: a lawyer signs up, is verified, is found and booked, and accepts', async () => {
  const lawyer = await signInAs('lawyer@example.com');
  await tap(lawyer, /^Lawyer/, 'radio');
  await tap(lawyer, 'Continue');
  await fill(lawyer, {
    Name: 'Test Lawyer',
    City: 'Albany',
    Jurisdiction: 'new y',
    'Bar number': '4417023',
    Bio: 'I help tenants with deposits, repairs and evictions.',
    'Hourly fee (USD)': '$1,250',
  });
  await tap(lawyer, 'New York');
  await tap(lawyer, 'Landlord and Tenant', 'checkbox');
  await checkScreen(lawyer, 'lawyer onboarding');
  await tap(lawyer, 'Submit for verification');
  await sees(lawyer, 'Waiting for verification');
  await checkScreen(lawyer, 'lawyer waiting');

  await tap(lawyer, 'Set your hours', 'link');
  await tap(lawyer, 'Monday', 'checkbox');
  await fill(lawyer, { 'Monday hours to': 'noon' });
  await tap(lawyer, 'Save');
  await sees(lawyer, 'Availability saved.');

  const client = await signUpClient('client@example.com');
  await sees(client, 'No lawyers match; widen filters.');

  await makeModerator(world.context, 'moderator@example.com');
  const moderator = await signInAs('moderator@example.com', { viewport: DESKTOP });
  await fill(moderator, { Name: 'Test Moderator' });
  await tap(moderator, 'Continue');
  await tap(moderator, /Test Lawyer/, 'link');
  await sees(moderator, '4417023');
  await checkScreen(moderator, 'application');
  await tap(moderator, 'Verify');
  await tap(dialog(moderator), 'Verify');
  await sees(moderator, 'No waiting lawyers');

  const times = client.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');
  await client.reload();
  await tap(client, /Test Lawyer/, 'link');
  await sees(client, 'Monday, February 8');
  assert.deepEqual(await times.allTextContents(), ['9:00 AM', '10:00 AM', '11:00 AM']);
  await tap(client, '10:00 AM', 'radio');
  await fill(client, { 'What do you need help with?': 'My landlord kept my deposit.' });
  await checkScreen(client, 'book');
  await client.getByRole('button', { name: 'Pay $1,250 and request' }).dblclick();
  await sees(client, 'Held: charged only if the request is accepted');
  await checkScreen(client, 'appointment requested');

  await tap(client, 'Find', 'tab');
  await tap(client, /Test Lawyer/, 'link');
  await sees(client, 'Monday, February 8');
  await times.nth(2).waitFor({ state: 'detached' });
  assert.deepEqual(await times.allTextContents(), ['9:00 AM', '11:00 AM']);

  await lawyer.reload();
  await tap(lawyer, /^Appointments/, 'tab');
  await sees(lawyer, 'Test Client');
  await checkScreen(lawyer, 'appointments');
  await tap(lawyer, /Test Client/, 'link');
  await sees(lawyer, 'My landlord kept my deposit.');
  await checkScreen(lawyer, 'appointment to answer');
  await tap(lawyer, 'Accept');
  await sees(lawyer, 'Confirmed');
  await sees(lawyer, 'Paid');
  assert.deepEqual(
    [...world.payments.books.values()].map(({ status, amountCents }) => [status, amountCents]),
    [['captured', 125_000]],
  );
});
