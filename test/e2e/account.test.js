import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import {
  checkScreen,
  dialog,
  field,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import {
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
  createReview,
  setStatus,
  uniqueEmail,
} from '../support/factories.js';
import { eventually, ok, refused } from '../support/http.js';

const world = useBrowserWorld();

async function askForMail(page, email) {
  await fill(page, { 'E-mail address': email });
  await page.keyboard.press('Enter');
  await sees(page, 'Check your e-mail');
  const { subject, text } = world.mailbox.messagesTo(email).at(-1);
  return { code: /\d{6}/.exec(subject)[0], link: /http\S+/.exec(text)[0] };
}

const storedOnDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('the code screen survives a reload, and a pasted code replaces a wrong one', async () => {
  const page = await world.open(null);
  await tap(page, 'Send me a code');
  await sees(page, /Enter an e-mail address/);
  await checkScreen(page, 'welcome');
  const { code } = await askForMail(page, uniqueEmail());
  await page.reload();
  await field(page, 'Six-digit code').pressSequentially(code === '111111' ? '222222' : '111111');
  await sees(page, /That code is not right/);
  await checkScreen(page, 'code');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await sees(page, 'How will you use Counselhall?');
});

test('a scanner can open the link first, and it then signs in the tab that asked too', async () => {
  const { client, appointment } = await createAppointment(world);
  const page = await world.open(null, `/appointments/${appointment.id}`);
  const { link } = await askForMail(page, client.email);
  const scanner = await world.open(null, link);
  await sees(scanner, 'Finish signing in');
  await checkScreen(scanner, 'link');

  const tab = await page.context().newPage();
  await tab.goto(link);
  await tap(tab, 'Sign in');
  await sees(tab, appointment.summary);
  await sees(page, 'Appointments');
  await tap(scanner, 'Sign in');
  await sees(scanner, /expired or was already used/);
});

test('signing out, or a 401, returns to Welcome and wipes the cache', async () => {
  for (const isByChoice of [true, false]) {
    const { client, appointment } = await createAppointment(world);
    const page = await world.open(client, '/appointments');
    await eventually(async () =>
      assert.ok((await storedOnDevice(page)).includes(appointment.summary)),
    );
    if (isByChoice) {
      await tap(page, 'Me', 'tab');
      await tap(page, 'Sign out');
      await tap(dialog(page), 'Sign out');
    } else {
      await world.query('DELETE FROM sessions WHERE user_id = $1', client.id);
      await page.reload();
    }
    await sees(page, 'Sign in or create an account');
    await eventually(async () => {
      await refused(401, client.get('/me'));
      const stored = await storedOnDevice(page);
      for (const secret of [client.token, client.email, appointment.summary])
        assert.ok(!stored.includes(secret));
    });
  }
});

test('a client edits their profile, and is asked before edits are dropped', async () => {
  const client = await createClient(world);
  const page = await world.open(client, '/me');
  await tap(page, 'Edit profile', 'link');
  await fill(page, { Name: 'New Name', 'Time zone': 'mumbai' });
  await tap(page, 'Asia/Kolkata');

  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add a photo')]);
  await chooser.setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await sees(page, 'Change photo');
  await checkScreen(page, 'edit profile');

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');
  await sees(page, 'Profile saved.');
  await tap(page, 'Back');
  await sees(page, 'New Name');
  const { timeZone, photoUrl } = await ok(client.get('/me'));
  assert.equal(timeZone, 'Asia/Kolkata');
  assert.ok(photoUrl);
});

test('a rejected lawyer reads the reason and resubmits, and a suspended one is told why', async () => {
  const lawyer = await createLawyer(world, { verified: false });
  const moderator = await world.open(await createModerator(world));
  await sees(moderator, 'Test Lawyer');
  await checkScreen(moderator, 'queue');
  await tap(moderator, /Test Lawyer/, 'link');
  await tap(moderator, 'Reject');
  await tap(dialog(moderator), 'Reject');
  await sees(moderator, 'Give a reason.');
  await checkScreen(moderator, 'reject');
  await fill(moderator, { Reason: 'That number is not on the roll.' });
  await tap(dialog(moderator), 'Reject');
  await sees(moderator, 'Lawyer rejected.');

  const page = await world.open(lawyer, '/me');
  await sees(page, 'That number is not on the roll.');
  await checkScreen(page, 'me rejected');
  await tap(page, 'Correct and resubmit', 'link');
  await fill(page, { 'Bar number': '5550001', 'Hourly fee (USD)': '1.250' });
  await tap(page, 'Save and resubmit');
  await sees(page, '1.250 could mean 1250 or 1.25. Type the one you mean.');
  await fill(page, { 'Hourly fee (USD)': '99,50' });
  await tap(page, 'Save and resubmit');
  await sees(page, 'Sent to the moderators again.');
  const { barNumber, feeCents } = await ok(setStatus(world, lawyer, 'verified'));
  assert.deepEqual([barNumber, feeCents], ['5550001', 9950]);

  await ok(setStatus(world, lawyer, 'suspended', 'Licence lapsed.'));
  await page.goto('/me');
  await sees(page, /Licence lapsed/);
});

test('a lawyer copies hours, blocks a date, and sees faults, clashes and the preview', async () => {
  const { lawyer } = await createAppointment(world, { status: 'confirmed' });
  const page = await world.open(lawyer, '/me/availability');
  await tap(page, 'Add hours on Monday');
  await fill(page, { 'Monday hours 2 from': '11' });
  await tap(page, 'Save');
  await sees(page, 'Ranges on the same day cannot overlap.');
  await checkScreen(page, 'availability');

  await fill(page, { 'Monday hours 2 from': '10pm', 'Monday hours 2 to': '24:00' });
  await tap(page, 'Copy Monday to other days');
  await tap(dialog(page), 'Friday', 'checkbox');
  await tap(page, 'Copy hours');
  await tap(page, 'Block Monday, February 8', 'checkbox');
  await tap(page, 'Block Friday, February 12', 'checkbox');
  await sees(page, '1 booking outside these hours');
  await tap(page, '11:00 PM', 'radio');
  await sees(page, 'Friday, February 5');
  await checkScreen(page, 'availability preview');
  await tap(page, 'Save');
  await sees(page, 'Availability saved.');

  const { rules, blockedDates } = await ok(lawyer.get('/me/availability'));
  assert.deepEqual(
    rules.map(({ weekday, startMin, endMin }) => `${weekday} ${startMin}-${endMin}`),
    ['1 540-720', '1 1320-1440', '5 540-720', '5 1320-1440'],
  );
  assert.deepEqual(blockedDates, ['2027-02-08', '2027-02-12']);
});

test('a lawyer sees their reviews and money, and saves a payout account', async () => {
  const lawyer = await createLawyer(world);
  await createReview(world, lawyer, { stars: 4, text: 'Patient and clear.' });
  const page = await world.open(lawyer, '/me', { colorScheme: 'dark' });
  await tap(page, 'Reviews received', 'link');
  await sees(page, 'Patient and clear.');
  await checkScreen(page, 'reviews received');
  await page.goBack();
  await tap(page, /^Payouts/, 'link');
  await sees(page, '$200');
  await checkScreen(page, 'payouts');
  await fill(page, { 'Account reference': 'acct_77' });
  await tap(page, 'Save account');
  await seesNo(page, /You can be booked without one/);
  assert.equal((await ok(lawyer.get('/me/payouts'))).payoutAccountId, 'acct_77');
});
