import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { serveWebApp } from '../../backend/middleware/webApp.js';
import { checkScreen, sees, seesNo, tap, useBrowserWorld } from '../support/browser.js';
import { createAppointment } from '../support/factories.js';
import { eventually } from '../support/http.js';
import { ROOT, runScript } from '../support/processes.js';

// A copy of the export, so that a test can release a new version of it.
const release = mkdtempSync(path.join(tmpdir(), 'counselhall-'));
cpSync(path.join(ROOT, 'dist'), release, { recursive: true });
after(() => rmSync(release, { recursive: true }));

// A browser's offline switch does not reach its service worker, so the files are cut off here.
let isReachable = true;
const files = serveWebApp(release);
const world = useBrowserWorld({
  web: (req, res, next) => (isReachable ? files(req, res, next) : res.destroy()),
});

async function setOnline(page, isOnline) {
  isReachable = isOnline;
  await page.context().setOffline(!isOnline);
}

async function openInstalled(person, address) {
  isReachable = true;
  const page = await world.open(person, address, { serviceWorkers: 'allow' });
  await eventually(async () =>
    assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))),
  );
  return page;
}

const untilCached = (page, text) =>
  eventually(async () => assert.ok((await page.evaluate(() => localStorage.cache)).includes(text)));

test('check 11: offline, Appointments shows cached items and Book says "You\'re offline"', async () => {
  const { client, lawyer, appointment } = await createAppointment(world);
  const page = await openInstalled(client, '/find');
  await tap(page, /Test Lawyer/, 'link');
  await untilCached(page, lawyer.profile.bio);
  await tap(page, /^Appointments/, 'tab');
  await untilCached(page, appointment.id);

  await setOnline(page, false);
  await page.reload();
  await sees(page, /^Offline\. Last updated/);
  await checkScreen(page, 'appointments offline');
  await tap(page, /Test Lawyer/, 'link');
  await sees(page, appointment.summary);
  await tap(page, 'View profile', 'link');
  await sees(page, lawyer.profile.bio);
  assert.ok(await page.getByRole('link', { name: "You're offline" }).isDisabled());
  await checkScreen(page, 'lawyer profile offline');

  await setOnline(page, true);
  await sees(page, '10:00 AM');
  await seesNo(page, /^Offline/);
  await tap(page, 'Book', 'link');
  await sees(page, 'Choose a time');
});

test('a new release replaces the cached one', async () => {
  const page = await openInstalled(null, '/');
  const isNewRelease = async () => {
    await page.reload();
    await sees(page, 'Sign in or create an account');
    return page.evaluate(() => 'next' in document.body.dataset);
  };
  assert.equal(await isNewRelease(), false);

  const index = path.join(release, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-next'));
  assert.equal((await runScript(['scripts/finishWebBuild.js', release])).code, 0);
  assert.equal(await isNewRelease(), true);

  await eventually(async () => {
    const cached = await page.evaluate(async () =>
      (await caches.match('/index.html', { ignoreSearch: true })).text(),
    );
    assert.match(cached, /data-next/);
  });
  await setOnline(page, false);
  assert.equal(await isNewRelease(), true);
});

test('scripts are served compressed and cached for good, and the page never is', async () => {
  isReachable = true;
  const page = await fetch(`${world.url}/find`);
  assert.match(page.headers.get('Cache-Control'), /max-age=0/);
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  for (const encoding of ['br', 'gzip']) {
    const { headers } = await fetch(world.url + script, {
      method: 'HEAD',
      headers: { 'Accept-Encoding': encoding },
    });
    assert.equal(headers.get('Content-Encoding'), encoding);
    assert.match(headers.get('Cache-Control'), /immutable/);
  }
  assert.equal((await fetch(`${world.url}/_expo/missing.js`)).status, 404);
});
