import assert from 'node:assert/strict';
import { test } from 'node:test';
import { before, HOUR, MINUTE } from '../../common/time.js';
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
import {
  createAppointment,
  createClient,
  createLawyer,
  createReview,
} from '../support/factories.js';
import { ok } from '../support/http.js';

const world = useBrowserWorld();

const SUMMARY_LABEL = 'What do you need help with?';
const SUMMARY = 'I was dismissed without notice.';
const PAY = 'Pay $200 and request';

async function readyToPay(lawyer) {
  const client = await createClient(world);
  const page = await world.open(
    client,
    `/lawyers/${(lawyer ?? (await createLawyer(world))).id}/book`,
  );
  await tap(page, '9:00 AM', 'radio');
  await fill(page, { [SUMMARY_LABEL]: SUMMARY });
  return { client, page };
}

const assertSummaryKept = async (page) =>
  assert.equal(await field(page, SUMMARY_LABEL).inputValue(), SUMMARY);

test('check 4: of two clients who pay for one slot at once, one sees "Slot just taken"', async () => {
  const lawyer = await createLawyer(world);
  const pages = [(await readyToPay(lawyer)).page, (await readyToPay(lawyer)).page];
  await Promise.all(pages.map((page) => tap(page, PAY)));
  const outcomes = await Promise.all(
    pages.map((page) =>
      page
        .getByText(/^(Requested|Slot just taken)$/)
        .filter({ visible: true })
        .textContent(),
    ),
  );
  assert.deepEqual(outcomes.toSorted(), ['Requested', 'Slot just taken']);

  const loser = pages[outcomes.indexOf('Slot just taken')];
  await seesNo(loser, '9:00 AM');
  await assertSummaryKept(loser);
  await checkScreen(loser, 'book slot taken');
});

test('check 6: cancelling 30 hours ahead refunds the payment', async () => {
  const { client, appointment } = await createAppointment(world, { status: 'confirmed' });
  world.clock.set(before(appointment.startAt, 30 * HOUR));
  const page = await world.open(client, `/appointments/${appointment.id}`);
  await tap(page, 'Cancel appointment');
  await sees(page, 'You will be refunded the full $200.');
  await checkScreen(page, 'cancel dialog');
  await tap(page, 'Yes, cancel it');
  await sees(page, 'Cancelled');
  await sees(page, 'Refunded in full');
  assert.equal(world.payments.books.get(appointment.paymentId).status, 'refunded');
});

test('check 7: a 4-star review after a 5 shows 4.5 (2), and a second is refused', async () => {
  const lawyer = await createLawyer(world);
  await createReview(world, lawyer, { stars: 5, text: 'Explained my options in plain words.' });
  const { client, appointment } = await createAppointment(world, { lawyer, status: 'completed' });
  const pages = [];
  for (const stars of ['4 stars', '1 star']) {
    const page = await world.open(client, `/appointments/${appointment.id}`);
    await tap(page, 'Leave review');
    await tap(page, stars, 'radio');
    pages.push(page);
  }
  const [first, second] = pages;
  await checkScreen(first, 'review');
  await tap(first, 'Post review');
  await sees(first, 'Your review');
  await seesNo(first, 'Leave review');
  await tap(second, 'Post review');
  await sees(second, 'You have already reviewed this appointment.');

  await tap(first, 'View profile', 'link');
  await sees(first, '4.5 (2)');
  await checkScreen(first, 'lawyer profile');
});

test('a refused payment keeps the summary, and paying again works', async () => {
  const { page } = await readyToPay();
  world.payments.mode = 'refuseHold';
  await tap(page, PAY);
  await sees(page, /The payment was refused/);
  await checkScreen(page, 'book refused');
  await page.reload();
  await assertSummaryKept(page);
  world.payments.mode = 'succeed';
  await tap(page, PAY);
  await sees(page, 'Requested');
});

test('a checkout that is declined returns to the form, and one that is paid sends the request', async () => {
  const { page } = await readyToPay();
  world.payments.mode = 'checkout';
  async function payWith(choice) {
    await tap(page, PAY);
    await sees(page, 'Finish paying');
    await checkScreen(page, 'book checkout');
    const [checkout] = await Promise.all([
      page.context().waitForEvent('page'),
      tap(page, 'Open the payment page'),
    ]);
    await tap(checkout, choice);
    await sees(checkout, /This checkout is finished/);
    await checkout.close();
    world.clock.advance(MINUTE);
  }
  await payWith('Decline the card');
  await sees(page, /did not go through/);
  await assertSummaryKept(page);
  await payWith('Approve the card');
  await sees(page, 'Requested');
});

test('paying again after a lost reply books once', async () => {
  const { client, page } = await readyToPay();
  await page.route('**/api/appointments', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await tap(page, PAY);
  await sees(page, "You're offline");
  await tap(page, PAY);
  await sees(page, 'Requested');
  assert.equal((await ok(client.get('/appointments'))).items.length, 1);
});

test('a slot that came under two hours away is refused, and the list refreshes', async () => {
  world.clock.set(before(MONDAY_9, 2 * HOUR + MINUTE));
  const { page } = await readyToPay();
  await sees(page, /it is non-refundable/);
  world.clock.advance(2 * MINUTE);
  await tap(page, PAY);
  await sees(page, /at least 2 hours from now/);
  await seesNo(page, '9:00 AM');
  await assertSummaryKept(page);
});

test('the counter counts an emoji once, and each fault shows beside its field', async () => {
  const { page } = await readyToPay();
  await fill(page, { [SUMMARY_LABEL]: '😀'.repeat(1000) });
  await sees(page, '1,000 / 1,000');
  await tap(page, 'Phone', 'radio');
  await tap(page, PAY);
  await sees(page, 'Enter the phone number that the lawyer should call.');
  await fill(page, { 'Your phone number': '(518) 555-0142' });
  await tap(page, PAY);
  await sees(page, 'The lawyer calls you on (518) 555-0142');
  await tap(page, 'Cancel appointment');
  await tap(dialog(page), 'Yes, cancel it');
  await sees(page, 'Hold released: you were not charged');
});

test("a Los Angeles lawyer's Monday 17:00 is listed under Tuesday in Tokyo", async () => {
  const rules = [{ weekday: 1, startMin: 1020, endMin: 1080, slotMinutes: 60 }];
  const lawyer = await createLawyer(world, { timeZone: 'America/Los_Angeles', rules });
  const page = await world.open(
    await createClient(world, { timeZone: 'Asia/Tokyo' }),
    `/lawyers/${lawyer.id}`,
  );
  await sees(page, 'Tuesday, February 9');
  await sees(page, '10:00 AM');
  await sees(page, 'Shown in Tokyo time (GMT+9)');
});
