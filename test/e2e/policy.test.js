import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, tap, useBrowserWorld } from '../support/browser.js';
import { createClient, createLawyer } from '../support/factories.js';
import { eventually, serve } from '../support/http.js';

const world = useBrowserWorld();

test('the page allows nothing inline, and only the devices that the app uses', async () => {
  for (const path of ['/', '/index.html', '/appointments']) {
    const policy = (await fetch(world.url + path)).headers.get('Content-Security-Policy');
    assert.match(policy, /default-src 'self'.*style-src 'self' 'sha256-/);
    assert.doesNotMatch(policy, /unsafe|\*/);
  }
  const page = await world.open(null);
  const allowed = await page.evaluate(() =>
    ['camera', 'microphone', 'display-capture', 'geolocation', 'payment', 'usb'].filter((feature) =>
      document.featurePolicy.allowsFeature(feature),
    ),
  );
  assert.deepEqual(allowed, ['camera', 'microphone', 'display-capture', 'geolocation']);
});

test('a touch screen needs nothing that the policy forbids', async () => {
  await createLawyer(world);
  const touch = { hasTouch: true, isMobile: true };
  await (await world.open(null, '/', touch)).getByRole('textbox').waitFor();
  const page = await world.open(await createClient(world), '/', touch);
  await sees(page, 'Test Lawyer');
  await tap(page, 'Me', 'tab');
  await sees(page, 'Sign out');
});

test('inline code is blocked, and both that and a visit to another host would fail a test', async (t) => {
  const elsewhere = await serve(t, (req, res) => res.end());
  const page = await world.open(null);
  const hasRun = await page.evaluate(() => {
    const add = (tag, textContent) =>
      document.head.append(Object.assign(document.createElement(tag), { textContent }));
    add('script', 'window.hasRun = true');
    add('style', 'body { display: none }');
    return window.hasRun;
  });
  assert.equal(hasRun, undefined);
  await eventually(() => assert.match(world.faults.join(), /script-src.*style-src/s));
  await page.goto(elsewhere);
  await page.close();
  assert.ok(world.faults.splice(0).some((fault) => fault.includes(elsewhere)));
});
