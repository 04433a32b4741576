import assert from 'node:assert/strict';
import { test } from 'node:test';
import { before, HOUR } from '../../common/time.js';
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
import { MONDAY_9 } from '../support/clock.js';
import { createCheckingLawyer } from '../support/conflicts.js';
import { createAppointment, createClient, createLawyer } from '../support/factories.js';

const world = useBrowserWorld();

const SUMMARY_LABEL = 'What do you need help with?';
const PARTIES_LABEL = 'Who is on the other side?';
const SUMMARY = 'My landlord kept my deposit.';
const PAY = 'Pay $200 and request';

const openBoth = ({ client, lawyer, appointment }) =>
  Promise.all([
    world.open(client, `/appointments/${appointment.id}`),
    world.open(lawyer, `/appointments/${appointment.id}`, { colorScheme: 'dark' }),
  ]);

test('a lawyer switches the check on, sees a match, clears it and accepts', async () => {
  const lawyer = await createLawyer(world, { displayName: 'Marisol Núñez' });
  const victor = await createClient(world, { displayName: 'Victor Hale' });
  await createAppointment(world, { lawyer, client: victor, status: 'confirmed' });
  const desk = await world.open(lawyer, '/me/conflict-check');
  await tap(desk, /^Check for conflicts first/, 'checkbox');
  await sees(desk, 'Saved.');
  await checkScreen(desk, 'conflict switch');

  const page = await world.open(await createClient(world), `/lawyers/${lawyer.id}/book`);
  await tap(page, '10:00 AM', 'radio');
  await fill(page, { [SUMMARY_LABEL]: SUMMARY });
  await tap(page, PAY);
  await sees(page, 'Name the other parties, or say that there is none.');
  await checkScreen(page, 'conflict book');
  await fill(page, { [PARTIES_LABEL]: 'V. Hale\n\nHarrow Holdings, LLC\n' });
  await tap(page, PAY);
  await sees(page, 'Withheld');
  await checkScreen(page, 'conflict waiting');

  await tap(desk, 'Appointments', 'tab');
  await tap(desk, /Test Client/, 'link');
  await sees(desk, '1 possible match');
  await seesNo(desk, SUMMARY);
  await desk.getByText(/Similar to V. Hale/).scrollIntoViewIfNeeded();
  await checkScreen(desk, 'conflict matches');
  await tap(desk, 'No conflict');
  await tap(desk, 'Clear and read');
  await sees(desk, SUMMARY);
  await tap(desk, 'Accept');
  await sees(page, 'Confirmed');
});

test('after a decline for conflict, the client books a similar lawyer without retyping', async () => {
  const local = { jurisdiction: 'Vermont', practiceAreas: ['Landlord and Tenant'] };
  await createCheckingLawyer(world, { ...local, displayName: 'Imani Lloyd-Baker' });
  const lawyer = await createCheckingLawyer(world, local);
  const [page, desk] = await openBoth(
    await createAppointment(world, { lawyer, summary: SUMMARY, otherParties: ['Victor Hale'] }),
  );
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));
  await sees(desk, 'No matches');
  await tap(desk, 'I have a conflict');
  await tap(desk, 'Decline request');
  await sees(desk, /its summary was never sent to you/);

  await sees(page, /Your summary was never sent to the lawyer/);
  await sees(page, 'Imani Lloyd-Baker');
  await checkScreen(page, 'conflict declined');
  await tap(page, /Imani Lloyd-Baker/, 'link');
  await sees(page, PAY);
  assert.equal(await field(page, SUMMARY_LABEL).inputValue(), SUMMARY);
  assert.equal(await field(page, PARTIES_LABEL).inputValue(), 'Victor Hale');
  assert.doesNotMatch([page.url(), ...addresses].join(), /landlord|Hale/);
  await tap(page, 'There is no other party', 'checkbox');
  await tap(page, PAY);
  await sees(page, 'Requested');
  await sees(page, 'There is no other party');
});

test('a late move says that it stays non-refundable, from the proposal to the cancellation', async () => {
  const booking = await createAppointment(world, { status: 'confirmed' });
  world.clock.set(before(MONDAY_9, 3 * HOUR));
  const [page, desk] = await openBoth(booking);
  async function chooseNextMonday(screen, button, time) {
    await tap(screen, button);
    await tap(dialog(screen), /15/, 'tab');
    await tap(screen, time, 'radio');
    await sees(dialog(screen), /The \$200 payment carries over. It stays non-refundable/);
  }

  await chooseNextMonday(page, 'Propose a new time', '9:00 AM');
  await checkScreen(page, 'move choose');
  await tap(page, 'Send proposal');
  await sees(page, 'Withdraw proposal');
  await sees(desk, 'Test Client asks to move this');
  await checkScreen(desk, 'move proposed');

  await chooseNextMonday(desk, 'Suggest another time', '11:00 AM');
  await tap(desk, 'Send proposal');
  await tap(page, 'Move it');
  await seesNo(desk, 'Monday, February 8');
  await sees(page, '11:00 AM – 12:00 PM EST');
  await checkScreen(page, 'move done');
  await tap(page, 'Cancel appointment');
  await sees(
    page,
    'You asked to move it with under 24 hours to go, so the $200 you paid will not be refunded.',
  );
  await tap(page, 'Yes, cancel it');
  await sees(page, 'Paid, and not refunded: cancelled after a late request to move');
});
