import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../common/time.js';
import {
  checkScreen,
  DESKTOP,
  dialog,
  PHONE,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import {
  captures,
  FAKE_DEVICES,
  hears,
  joinCall,
  openWithDevices,
  seeEachOther,
  seesMoving,
  SHARED_TAB,
} from '../support/callPages.js';
import { createOpenRoom } from '../support/calls.js';
import { act, createClient } from '../support/factories.js';
import { eventually, ok } from '../support/http.js';

const world = useBrowserWorld({ browserArgs: FAKE_DEVICES });

const countConnections = (page) => page.evaluate(() => window.opened.connections.length);

// A headless page is never hidden by itself.
const setHidden = (page, value) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, value);

// Chromium cannot unplug a fake camera, so this does what a browser does then.
const unplugCamera = (page) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
    const camera = window.opened.tracks.find(({ kind }) => kind === 'video');
    camera.stop();
    camera.dispatchEvent(new Event('ended'));
  });

async function dropSockets({ id }) {
  const seated = async () =>
    (await world.query('SELECT socket_id FROM call_seats WHERE appointment_id = $1', id)).map(
      ({ socketId }) => socketId,
    );
  const dropped = await seated();
  for (const socket of world.context.realtime.io.sockets.sockets.values()) socket.conn.close();
  await eventually(async () =>
    assert.ok((await seated()).every((each) => !dropped.includes(each))),
  );
}

test('a call goes from the device check through every control to leaving', async () => {
  const room = await createOpenRoom(world);
  world.clock.advance(-HOUR);
  const client = await openWithDevices(world, room.client, `/appointments/${room.appointment.id}`);
  await tap(client, 'Check camera and microphone');
  await seesMoving(client, 'Your camera');
  await sees(client, 'The room opens Mon, Feb 8 at 8:50 AM EST.');
  assert.ok(await client.getByRole('button', { name: 'Join call' }).isDisabled());
  await client.locator('[role=meter]:not([aria-valuenow="0"])').waitFor();
  world.clock.advance(HOUR);
  await checkScreen(client, 'call device check');
  await tap(client, 'Join call');
  await sees(client, 'Waiting for Test Lawyer');
  await checkScreen(client, 'call waiting');

  await setHidden(client, true);
  await captures(client, []);
  const lawyer = await joinCall(world, room.lawyer, room.appointment, { viewport: DESKTOP });
  await sees(lawyer, 'Test Client (muted)');
  await captures(client, []);
  await setHidden(client, false);
  await Promise.all([seeEachOther(client, lawyer), hears(client), hears(lawyer)]);
  await checkScreen(client, 'call');

  for (const size of [PHONE, DESKTOP]) {
    await lawyer.setViewportSize(size);
    await seeEachOther(client, lawyer);
  }

  await tap(client, 'Mute');
  await sees(lawyer, 'Test Client (muted)');
  await captures(client, ['video']);
  await tap(client, 'Unmute');
  await tap(client, 'Stop camera');
  await sees(lawyer, 'Their camera is off.');
  await captures(client, ['audio']);

  await tap(client, 'Audio only', 'switch');
  await sees(lawyer, 'Audio only: no video is sent either way.');
  await lawyer.waitForFunction(() =>
    window.opened.connections
      .at(-1)
      .getSenders()
      .every(({ track }) => track?.kind !== 'video'),
  );
  await tap(client, 'Start camera');
  await tap(client, 'Devices');
  await tap(client, 'Fake Audio Input 2', 'radio');
  await client.getByRole('radio', { name: 'Fake Audio Input 2', checked: true }).waitFor();
  await tap(dialog(client), 'Close');
  await captures(client, ['audio', 'video']);
  await seeEachOther(client, lawyer);

  const lease = await lawyer.context().newPage();
  await lease.setContent(
    `<title>${SHARED_TAB}</title><h1>Residential lease</h1><progress></progress>`,
  );
  await lawyer.bringToFront();
  await tap(lawyer, 'Share screen');
  await seesMoving(client, "Test Lawyer's screen");
  await checkScreen(client, 'call shared screen');
  await tap(lawyer, 'Stop sharing');
  await seesNo(client, "Test Lawyer's screen");
  assert.equal(await countConnections(lawyer), 1);

  await tap(client, 'Leave');
  await captures(client, []);
  await sees(lawyer, 'Test Client left the call');
  await checkScreen(client, 'call left');
});

test('a call outlasts a lost socket, comes back after a drop or reload, and ends on a cancellation', async () => {
  const room = await createOpenRoom(world);
  const [client, lawyer] = await Promise.all(
    [room.client, room.lawyer].map((person) => joinCall(world, person, room.appointment)),
  );
  await seeEachOther(client, lawyer);

  await dropSockets(room.appointment);
  await seeEachOther(client, lawyer);
  assert.equal(await countConnections(client), 1);

  await client.evaluate(() => window.opened.connections[0].close());
  await lawyer.waitForFunction(() => window.opened.connections.length > 1);
  await seeEachOther(client, lawyer);

  await tap(client, 'Mute');
  await client.reload();
  await tap(client, 'Rejoin call');
  await seeEachOther(client, lawyer);
  await sees(lawyer, 'Test Client (muted)');

  await ok(act(room.lawyer, room.appointment, 'cancel'));
  for (const page of [client, lawyer]) {
    await sees(page, 'This room has closed');
    await captures(page, []);
  }
});

test('a denied or missing camera gets a clear message and an audio call', async () => {
  const room = await createOpenRoom(world);
  const client = await openWithDevices(world, room.client, `/calls/${room.appointment.id}`, {
    permissions: ['microphone'],
    colorScheme: 'dark',
  });
  await sees(client, 'Your camera is blocked');
  await checkScreen(client, 'call camera denied');
  await tap(client, 'Join call');
  const lawyer = await joinCall(world, room.lawyer, room.appointment);
  await sees(lawyer, 'Their camera is off.');
  await Promise.all([hears(client), hears(lawyer)]);
  await tap(client, 'Go on without it');
  await seesNo(client, 'Your camera is blocked');

  await unplugCamera(lawyer);
  await sees(lawyer, 'Your camera stopped');
  await tap(lawyer, 'Retry camera');
  await sees(lawyer, 'No camera was found');
  await sees(client, 'Their camera is off.');
  await hears(client);
  await checkScreen(lawyer, 'call camera missing');
});

test("a phone's browser enters once by ticket and can rejoin; nobody else gets in", async () => {
  const room = await createOpenRoom(world);
  const address = `/calls/${room.appointment.id}`;
  const { url } = await ok(room.client.post(`${address}/ticket`));
  const phone = await openWithDevices(world, null, url);
  await tap(phone, 'Join call');
  await sees(phone, 'Waiting for Test Lawyer');
  assert.equal(new URL(phone.url()).hash, '');

  for (const [person, opened, refusal] of [
    [null, url, 'This link no longer works'],
    [null, address, 'Sign in to join'],
    [await createClient(world), address, 'This appointment was not found.'],
  ]) {
    const page = await openWithDevices(world, person, opened);
    await sees(page, refusal);
    await captures(page, []);
  }

  await phone.reload();
  await tap(phone, 'Rejoin call');
  await seeEachOther(phone, await joinCall(world, room.lawyer, room.appointment));

  await joinCall(world, room.client, room.appointment);
  await sees(phone, 'You joined somewhere else');
  await captures(phone, []);
  await phone.goto('/appointments');
  await sees(phone, 'Send me a code');
});
