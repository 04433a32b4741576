import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach } from 'node:test';
import axe from 'axe-core';
import { chromium } from 'playwright-core';
import which from 'which';
import { serveWebApp } from '../../backend/middleware/webApp.js';
import { eventually, ok } from './http.js';
import { ROOT } from './processes.js';
import { useWorld } from './world.js';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

export const WEB_EXPORT = path.join(ROOT, 'dist');

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(args = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  assert.ok(executablePath, 'Install Chromium, or set CHROMIUM_PATH to it.');
  return chromium.launch({ executablePath, args });
}

/** A browser context on the world's clock, with `person` signed in. */
export async function openContext(browser, world, person, contextOptions) {
  const session = person && { token: person.token, user: await ok(person.get('/me')) };
  const localStorage = person ? [{ name: 'session', value: JSON.stringify(session) }] : [];
  const context = await browser.newContext({
    baseURL: world.url,
    viewport: PHONE,
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
    ...contextOptions,
  });
  await context.clock.setSystemTime(world.clock.now());
  return context;
}

/** Notes crashes, breaches of the content security policy, and requests to any other host. */
function watchForFaults(context, appUrl, { environment, faults }) {
  context.on('weberror', (crash) => faults.push(crash.error().stack));
  context.on('console', (message) => {
    if (/(Content Security|Permissions) Policy/i.test(message.text())) faults.push(message.text());
  });
  context.on('request', (request) => {
    const url = request.url();
    const isCheckout =
      url.startsWith(`${environment.PAYMENTS_URL}/`) && request.isNavigationRequest();
    // Chromium's PDF reader is made of files that are part of the browser.
    const staysInBrowser = /^(data|chrome|chrome-extension):/.test(url);
    if (new URL(url).origin !== appUrl && !staysInBrowser && !isCheckout)
      faults.push(`Requested ${url}`);
  });
}

/**
 * A world that serves the web export, with `open(person, address, contextOptions)` to get a page
 * in a browser context of its own. `person` is a factory's caller, or null for a stranger.
 */
export function useBrowserWorld({ browserArgs, ...options } = {}) {
  let browser;
  const contexts = [];

  afterEach(async (t) => {
    const pages = t.passed === false ? contexts.flatMap((context) => context.pages()) : [];
    await Promise.all(
      pages.map((page, index) => saveScreenshot(page, `failed ${t.name} ${index}`)),
    );
    await Promise.all(contexts.splice(0).map((context) => context.close()));
    assert.deepEqual(world.faults.splice(0), []);
  });
  after(async () => (await browser)?.close());

  const world = useWorld({ web: serveWebApp(WEB_EXPORT), ...options });

  world.faults = [];
  world.open = async (person, address = '/', contextOptions = {}) => {
    browser ??= launchChromium(browserArgs);
    const context = await openContext(await browser, world, person, contextOptions);
    contexts.push(context);
    watchForFaults(context, contextOptions.baseURL ?? world.url, world);
    const page = await context.newPage();
    await page.goto(address);
    return page;
  };
  return world;
}

function named(name, role) {
  if (typeof name !== 'string') return { name };
  // A tab's name ends with its badge, when it has one.
  return role === 'tab' ? { name: new RegExp(`^${name}(, \\d+ new)?$`) } : { name, exact: true };
}

/** Taps the visible control with this name. `scope` is a page or a part of one. */
export const tap = (scope, name, role = 'button') =>
  scope.getByRole(role, named(name, role)).click();

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fill(scope, values) {
  for (const [label, text] of Object.entries(values)) await field(scope, label).fill(text);
}

const visibleText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true }).first();

export const sees = (scope, text) => visibleText(scope, text).waitFor();

export const seesNo = (scope, text) => visibleText(scope, text).waitFor({ state: 'hidden' });

/** Waits until nothing that the page has stored holds `text`. */
export const forgets = (page, text) =>
  eventually(async () => {
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    assert.ok(!stored.includes(text), stored);
  });

export const dialog = (page) => page.getByRole('dialog');

const saveScreenshot = (page, name) =>
  page.screenshot({ path: path.join(ROOT, 'test-results', `${name.replace(/\W+/g, '-')}.png`) });

/**
 * Fails if the screen in view has a serious accessibility fault or scrolls sideways.
 * With SCREENSHOTS=1 it also saves the screen to test-results/, at phone and desktop width.
 */
export async function checkScreen(page, name) {
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async () => {
    // Chromium itself lets the keyboard focus a region that scrolls.
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      rules: { 'scrollable-region-focusable': { enabled: false } },
    });
    const overflow =
      document.documentElement.scrollWidth > window.innerWidth ? ['scrolls sideways'] : [];
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`)
      .concat(overflow);
  });

  if (process.env.SCREENSHOTS) {
    const original = page.viewportSize();
    for (const size of [original, original.width === DESKTOP.width ? PHONE : DESKTOP]) {
      await page.setViewportSize(size);
      await page.waitForTimeout(400);
      await saveScreenshot(page, `${name} ${size.width}`);
    }
    await page.setViewportSize(original);
    await page.waitForTimeout(200);
  }
  assert.deepEqual(faults, [], name);
}
