import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { before, DAY, MINUTE } from '../../common/time.js';
import {
  checkScreen,
  DESKTOP,
  dialog,
  field,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { makePdf } from '../support/documentFiles.js';
import { createAppointment, createClient, createLawyer, signIn } from '../support/factories.js';
import { allPages, eventually, ok } from '../support/http.js';
import { createConversation, goOnline, phonePhoto } from '../support/messages.js';

const world = useBrowserWorld();

async function write(page, body) {
  await fill(page, { Message: body });
  await tap(page, 'Send');
}

/** Waits until the thread holds exactly these words, oldest first. */
const showsThread = (page, bodies) =>
  eventually(async () => {
    const bubbles = await page.getByRole('article').allInnerTexts();
    assert.deepEqual(bubbles.map((text) => text.split('\n')[0]).reverse(), bodies);
  });

const showsTab = (page, name) => page.getByRole('tab', { name, exact: true }).waitFor();

/** Reloads the page on a socket that can be `cut`, or can lose the frames that match `loses`. */
async function badConnection(page) {
  const sockets = [];
  const line = {
    isCut: false,
    loses: null,
    cut() {
      line.isCut = true;
      return Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
  };
  await page.context().routeWebSocket(/socket\.io/, (socket) => {
    if (line.isCut) return socket.close();
    sockets.push(socket);
    return socket
      .connectToServer()
      .onMessage((frame) => line.loses?.test(frame) || socket.send(frame));
  });
  await page.reload();
  return line;
}

async function attach(page, name, mimeType, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Attach a file'),
  ]);
  await chooser.setFiles({ name, mimeType, buffer });
}

test('check 8: a first message is a request, and no more can follow until it is accepted', async () => {
  const lawyer = await createLawyer(world, { displayName: 'Miriam Okafor' });
  const client = await createClient(world, { displayName: 'Dana Whitfield' });
  const phone = await world.open(client, `/lawyers/${lawyer.id}`);
  const desk = await world.open(lawyer, '/messages', { viewport: DESKTOP });
  await sees(desk, 'No conversations yet');

  const question = 'My landlord has kept my deposit. Is that something you handle?';
  await tap(phone, 'Message', 'link');
  await fill(phone, { Message: question });
  await checkScreen(phone, 'message request');
  await tap(phone, 'Send');
  await sees(phone, 'You can write again once Miriam Okafor accepts.');
  assert.equal(await field(phone, 'Message').count(), 0);
  const [{ id, state }] = await allPages(client, '/conversations');
  assert.equal(state, 'request');
  await phone.waitForURL(`/messages/${id}`);

  await showsTab(desk, 'Messages, 1 new');
  await sees(desk, 'Requests (1)');
  await tap(desk, 'View requests');
  await tap(desk, /^Dana Whitfield.* 1 unread Request$/, 'link');
  await sees(phone, 'Read');
  await checkScreen(desk, 'message request waiting');
  await tap(desk, 'Accept');

  await write(phone, 'Thank you.');
  await showsThread(desk, [question, 'Thank you.']);
  await fill(desk, { Message: 'When did you move out?' });
  await field(desk, 'Message').press('Enter');
  await showsThread(phone, [question, 'Thank you.', 'When did you move out?']);
  await tap(phone, 'Back');
  await sees(phone, 'Lawyer profile');
  await tap(phone, 'Messages', 'tab');
  await phone.waitForURL('/messages');
  await checkScreen(phone, 'messages');
});

test('an appointment leads to its conversation, which keeps a draft and can be blocked', async () => {
  const { lawyer, appointment } = await createAppointment(world);
  const page = await world.open(lawyer, `/appointments/${appointment.id}`);
  await tap(page, 'Message', 'link');
  await fill(page, { Message: 'Please bring' });
  await tap(page, 'Back');
  await page.goto('/messages');
  await tap(page, /Draft: Please bring/, 'link');
  assert.equal(await field(page, 'Message').inputValue(), 'Please bring');

  await tap(page, 'Conversation options');
  await tap(page, /^Block/);
  await sees(page, /^You blocked Test Client/);
  await checkScreen(page, 'conversation blocked');
  await tap(page, 'Unblock');
  await tap(page, 'Send');
  await sees(page, 'Sent');
});

test('the outbox outlasts a reload and a second tab, and empties in order on any screen', async (t) => {
  const { client, lawyer, conversation } = await createConversation(t, world);
  const phone = await world.open(client, `/messages/${conversation.id}`);
  await phone.context().clock.setSystemTime(before(world.clock.now(), 10 * MINUTE));
  const line = await badConnection(phone);
  await line.cut();
  const secondTab = await phone.context().newPage();
  await secondTab.goto(phone.url());

  await write(phone, 'One');
  await showsThread(secondTab, ['Hello.', 'One']);
  await write(secondTab, 'Two');
  await showsThread(phone, ['Hello.', 'One', 'Two']);
  await write(phone, 'Three');
  await sees(phone, 'Pending');
  await phone.goto('/me');
  await tap(phone, 'Sign out');
  await sees(dialog(phone), /^3 unsent messages will be lost/);
  await tap(phone, 'Stay');

  line.isCut = false;
  await Promise.all([phone.reload(), secondTab.goto('/find')]);
  const desk = await world.open(lawyer, `/messages/${conversation.id}`);
  await showsThread(desk, ['Hello.', 'One', 'Two', 'Three']);
});

test('lost acknowledgements, lost events and a sleep leave every message shown once, in order', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const page = await world.open(client, `/messages/${conversation.id}`);
  const line = await badConnection(page);

  line.loses = /^43|message:new/;
  await write(page, 'Stored, unanswered');
  await eventually(async () => assert.equal((await ok(client.get(path))).lastSeq, 2));
  await line.cut();
  const missed = Array.from({ length: 25 }, (_, index) => `Point ${index + 1}`);
  for (const body of missed) await lawyer.say(conversation, body);
  Object.assign(line, { isCut: false, loses: /Lost on the way/ });
  await showsThread(page, ['Hello.', 'Stored, unanswered', ...missed]);
  await seesNo(page, 'Pending');

  await lawyer.say(conversation, 'Lost on the way');
  await lawyer.say(conversation, 'Heard');
  await showsThread(page, ['Hello.', 'Stored, unanswered', ...missed, 'Lost on the way', 'Heard']);
});

test('a refused message says why and does not hold up the next', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const second = await goOnline(t, world, (await createAppointment(world, { client })).lawyer);
  const page = await world.open(client, `/messages/${conversation.id}`);
  const line = await badConnection(page);
  await line.cut();
  await write(page, 'Too late');
  await page.goto(`/messages/with/${second.id}`);
  await write(page, 'In time');
  await ok(lawyer.put(`${path}/block`));

  line.isCut = false;
  await page.goto(`/messages/${conversation.id}`);
  await sees(page.getByRole('article'), 'This conversation is closed.');
  await eventually(() => assert.equal(second.heard('message:new')[0].body, 'In time'));
  await checkScreen(page, 'message refused');
  await ok(lawyer.delete(`${path}/block`));
  await tap(page, 'Try again');
  await eventually(() => assert.equal(lawyer.heard('message:new').at(-1).body, 'Too late'));
});

test('reading clears the badge elsewhere, older pages load on scroll, and the thread opens offline', async (t) => {
  const { client, lawyer, conversation } = await createConversation(t, world);
  for (let point = 1; point <= 45; point += 1) await lawyer.say(conversation, `Point ${point}`);
  const laptop = await world.open(await signIn(world, client.email), '/find');
  await showsTab(laptop, 'Messages, 45 new');
  const phone = await world.open(client, `/messages/${conversation.id}`);
  await showsTab(laptop, 'Messages');

  await phone.getByRole('article').first().hover();
  await eventually(async () => {
    await phone.mouse.wheel(0, -600);
    assert.equal(await phone.getByText('Hello.').count(), 1);
  });
  await phone.waitForFunction(() => localStorage.cache.includes('Hello.'));
  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await sees(phone, /^Offline\. Last updated/);
  await sees(phone.getByRole('article'), 'Point 45');
});

test('files are checked before the upload, viewed, and downloaded under their names', async (t) => {
  const { client, lawyer, conversation } = await createConversation(t, world);
  await lawyer.say(conversation, 'Could you send me the lease, and a photo of the wall?');
  world.clock.advance(DAY);
  const phone = await world.open(client, `/messages/${conversation.id}`);
  const uploads = [];
  await phone.route('**/conversations/*/attachments', (route) => uploads.push(route));
  await fill(phone, { Message: 'Here it is.' });
  await attach(phone, 'scan.pdf', 'application/pdf', Buffer.alloc(MAX_UPLOAD_BYTES + 1));
  await sees(phone, 'That file is larger than 10 MB.');
  await attach(phone, 'notes.txt', 'text/plain', Buffer.from('Notes'));
  await sees(phone, /^“notes.txt” cannot be attached/);
  assert.equal(uploads.length, 0);

  const name = 'Договор аренды (копия).PDF';
  const lease = await makePdf(['The tenant shall pay the rent.']);
  await attach(phone, name, 'application/pdf', lease);
  await phone.getByRole('progressbar', { name: 'Upload' }).waitFor();
  await eventually(() => uploads[0].continue());
  await phone.getByRole('button', { name: 'Remove the file' }).waitFor();
  await phone.unrouteAll();
  await tap(phone, 'Send');
  await attach(phone, 'wall.jpg', 'image/jpeg', await phonePhoto());
  await tap(phone, 'Send');
  await phone.getByRole('button', { name: 'View wall.jpg' }).locator('img').waitFor();
  await checkScreen(phone, 'conversation');

  const desk = await world.open(lawyer, `/messages/${conversation.id}`, {
    viewport: DESKTOP,
    colorScheme: 'dark',
  });
  await sees(desk, 'Here it is.');
  await checkScreen(desk, 'conversation dark');
  world.clock.advance(20 * MINUTE);
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    tap(desk, `Download ${name}`),
  ]);
  assert.equal(download.suggestedFilename(), name);
  assert.deepEqual(await readFile(await download.path()), lease);
  const [reader] = await Promise.all([desk.waitForEvent('popup'), tap(desk, /^Договор/)]);
  await reader.waitForURL(/\/reading\?/);
  assert.deepEqual(await reader.evaluate(() => [document.contentType, window.opener]), [
    'application/pdf',
    null,
  ]);
  await reader.close();
  await tap(desk, 'View wall.jpg');
  const picture = dialog(desk).getByRole('img', { name: 'wall.jpg' });
  await eventually(async () =>
    assert.equal(await picture.evaluate((image) => image.naturalHeight), 800),
  );
  await checkScreen(desk, 'picture viewer');
});
