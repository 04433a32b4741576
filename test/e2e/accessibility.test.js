import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkScreen,
  DESKTOP,
  dialog,
  field,
  PHONE,
  sees,
  useBrowserWorld,
} from '../support/browser.js';
import { createClient, createLawyer } from '../support/factories.js';
import { findMisfits, setTextSize, SMALL_PHONE } from '../support/textFit.js';

const world = useBrowserWorld();

const MOST_TAB_PRESSES = 40;

const hasFocus = (control) => control.and(control.page().locator(':focus')).waitFor();

async function tabTo(control) {
  const isFocused = () => control.evaluate((element) => element === document.activeElement);
  for (let presses = 0; !(await isFocused()); presses += 1) {
    assert.ok(presses < MOST_TAB_PRESSES, `Tab never reached ${control}`);
    await control.page().keyboard.press('Tab');
  }
  const outline = await control.evaluate((element) => getComputedStyle(element).outlineStyle);
  assert.notEqual(outline, 'none', `${control} shows no focus`);
}

const KEYBOARD = {
  async press(control) {
    await tabTo(control);
    await control.page().keyboard.press('Enter');
  },
  async type(control, text) {
    await tabTo(control);
    await control.page().keyboard.type(text);
  },
};

const POINTER = {
  press: (control) => control.click(),
  type: (control, text) => control.fill(text),
};

const WAYS = [
  { way: 'by keyboard', surname: 'Abara', hands: KEYBOARD, viewport: DESKTOP },
  { way: 'by keyboard at 320 px', surname: 'Brandt', hands: KEYBOARD, viewport: SMALL_PHONE },
  { way: 'at 200% text on a phone', surname: 'Costello', viewport: PHONE, textSize: 200 },
  { way: 'at 200% text on a desktop', surname: 'Dimitrov', viewport: DESKTOP, textSize: 200 },
];

async function signIn({ email }, { way, hands = POINTER, viewport, textSize = 100 }) {
  const page = await world.open(null, '/', { viewport });
  await setTextSize(page, textSize);
  await page.reload();
  const person = {
    page,
    press: (name, role = 'button') => hands.press(page.getByRole(role, { name, exact: true })),
    type: (label, text) => hands.type(field(page, label), text),
    async reads(text) {
      await sees(page, text);
      await checkScreen(page, `${way} ${text}`);
      assert.deepEqual(await findMisfits(page), [], text);
    },
    arrivesAt: (name) => hasFocus(page.getByRole('heading', { level: 1, name, exact: true })),
  };
  const size = await field(page, 'E-mail address').evaluate(
    (box) => getComputedStyle(box).fontSize,
  );
  assert.equal(size, `${(16 * textSize) / 100}px`);
  await person.type('E-mail address', email);
  await person.press('Send me a code');
  await person.reads('Check your e-mail');
  const [code] = /\d{6}/.exec(world.mailbox.messagesTo(email).at(-1).subject);
  await person.type('Six-digit code', code);
  return person;
}

for (const settings of WAYS) {
  test(`a client finds, books and pays, and the lawyer accepts, ${settings.way}`, async () => {
    const { surname } = settings;
    const account = await createLawyer(world, { displayName: `Marisol ${surname}` });

    const client = await signIn(await createClient(world), settings);
    await client.arrivesAt('Find a lawyer');
    await client.reads(account.displayName);
    await client.press(new RegExp(surname), 'link');
    await client.arrivesAt('Lawyer profile');
    await client.reads('Monday, February 8');
    await client.press('10:00 AM', 'radio');
    await client.arrivesAt('Book');
    await client.type('What do you need help with?', 'My deposit.');
    await client.reads('Total');
    await client.press('Pay $200 and request');
    await client.arrivesAt('Appointment');
    await client.reads('Held: charged only if the request is accepted');

    const lawyer = await signIn(account, settings);
    await lawyer.arrivesAt('Assistant');
    await lawyer.press(/^Appointments/, 'tab');
    await lawyer.arrivesAt('Appointments');
    await lawyer.reads('Test Client');
    await lawyer.press(/Test Client/, 'link');
    await lawyer.arrivesAt('Appointment');
    await lawyer.press('Decline');
    await hasFocus(dialog(lawyer.page).getByRole('button', { name: 'Close' }));
    await lawyer.reads('Decline this request?');
    await lawyer.press('Go back');
    await hasFocus(lawyer.page.getByRole('button', { name: 'Decline' }));
    await lawyer.press('Accept');
    await lawyer.reads('Paid');
  });
}
