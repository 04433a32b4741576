import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkScreen,
  dialog,
  field,
  fill,
  forgets,
  sees,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createClient } from '../support/factories.js';
import { allPages, eventually, ok, refused } from '../support/http.js';
import { createConversation } from '../support/messages.js';
import { addPhone, mailTo } from '../support/notices.js';

const world = useBrowserWorld();

const WELCOME = 'Sign in or create an account';

async function openLinkOf(page, person) {
  await ok(world.stranger.post('/auth/request', { email: person.email }));
  await page.goto(/http\S+/.exec(mailTo(world, person).at(-1).text)[0]);
}

async function signInByLink(page, person) {
  await openLinkOf(page, person);
  await tap(page, 'Sign in');
  await tap(page, 'Messages', 'tab');
}

async function openThread(t) {
  const chat = await createConversation(t, world);
  return { ...chat, page: await world.open(chat.client, `/messages/${chat.conversation.id}`) };
}

test('after a 401, unsent messages wait for their own account and no other', async (t) => {
  const { client, lawyer, path, page } = await openThread(t);
  const stored = async () => (await allPages(lawyer, `${path}/messages`)).map(({ body }) => body);
  let isCut = true;
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isCut ? socket.close() : socket.connectToServer(),
  );
  await page.reload();
  for (const body of ['One', 'Two']) {
    await fill(page, { Message: body });
    await tap(page, 'Send');
  }
  await ok(client.post('/auth/sign-out'));
  isCut = false;
  await page.reload();
  await sees(page, WELCOME);

  await signInByLink(page, await createClient(world));
  await tap(page, 'Me', 'tab');
  await tap(page, 'Sign out');
  await sees(dialog(page), /^Drafts and anything saved/);
  await tap(dialog(page), 'Sign out');
  await sees(page, WELCOME);
  assert.deepEqual(await stored(), ['Hello.']);

  await signInByLink(page, client);
  await eventually(async () => assert.deepEqual(await stored(), ['Two', 'One', 'Hello.']));
});

test('a sign-out with no network ends the session and its pushes later, whoever is signed in by then', async (t) => {
  const { client, page } = await openThread(t);
  const pushToken = await addPhone(client);
  await fill(page, { Message: 'Half a thought' });
  await page.route('**/auth/sign-out', (route) => route.abort());
  await page.goto('/me');
  await tap(page, 'Sign out');
  await tap(dialog(page), 'Sign out');
  await sees(page, WELCOME);
  await forgets(page, 'Half a thought');

  await signInByLink(page, await createClient(world));
  await sees(page, 'No conversations yet');
  await page.context().setOffline(true);
  await sees(page, /^Offline/);
  await page.unrouteAll();
  await ok(client.get('/me'));
  await page.context().setOffline(false);
  await forgets(page, client.token);
  await refused(401, client.get('/me'));
  assert.deepEqual(await world.query('SELECT FROM phones WHERE push_token = $1', pushToken), []);
  await page.reload();
  await sees(page, 'No conversations yet');
});

test('a sign-in link asks before it replaces whoever is signed in', async (t) => {
  const { client, page } = await openThread(t);
  const other = await createClient(world);
  await fill(page, { Message: 'Half a thought' });

  await page.goto(`/sign-in/link#${'x'.repeat(43)}`);
  await sees(page, `Already signed in as ${client.email}`);
  await checkScreen(page, 'link while signed in');
  await tap(page, 'Sign in');
  await sees(page, /expired or was already used/);
  await tap(page, 'Keep this account');
  await sees(page, 'Find a lawyer');

  await signInByLink(page, client);
  await sees(page, 'Draft: Half a thought');
  await eventually(() => refused(401, client.get('/me')));

  await signInByLink(page, other);
  await sees(page, 'No conversations yet');
  await forgets(page, 'Half a thought');
  await eventually(async () =>
    assert.deepEqual(await world.query('SELECT FROM sessions WHERE user_id = $1', client.id), []),
  );
});

test('a tab that has not opened Messages yet knows the draft typed in another', async (t) => {
  const { client, conversation } = await createConversation(t, world);
  const first = await world.open(client, '/find');
  await sees(first, 'Find a lawyer');
  const second = await first.context().newPage();
  await second.goto(`/messages/${conversation.id}`);
  await fill(second, { Message: 'Half a thought' });
  await tap(first, 'Messages', 'tab');
  await sees(first, 'Draft: Half a thought');
});

test('damaged storage costs only what was damaged', async (t) => {
  const { client, page } = await openThread(t);
  const damage = async (keys) => {
    await page.addInitScript((each) => each.forEach((key) => (localStorage[key] = '{"cut')), keys);
    await page.reload();
  };
  await fill(page, { Message: 'Half a thought' });
  await damage(['cache', `account:${client.id}:outbox`]);
  assert.equal(await field(page, 'Message').inputValue(), 'Half a thought');
  await damage(['session']);
  await sees(page, WELCOME);
});

test('where storage is forbidden, the app works from memory and says so', async (t) => {
  const { client } = await createConversation(t, world);
  const page = await world.open(null);
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    }),
  );
  await signInByLink(page, client);
  await tap(page, /You: Hello/, 'link');
  await fill(page, { Message: 'Still here' });
  await sees(page, /^This device cannot store drafts/);
  await tap(page, 'Send');
  await sees(page.getByRole('article').filter({ hasText: 'Still here' }), 'Sent');
});
