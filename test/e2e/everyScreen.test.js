import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkScreen, DESKTOP, PHONE, useBrowserWorld } from '../support/browser.js';
import { createScene } from '../support/scene.js';
import { addressOf, SCREENS } from '../support/screens.js';
import { findMisfits, setTextSize, SMALL_PHONE } from '../support/textFit.js';

const world = useBrowserWorld();

const idsIn = (scene) => ({
  applicant: scene.waiting.id,
  appointment: scene.moving.id,
  article: scene.article.id,
  authority: scene.authority.id,
  conversation: scene.conversation.id,
  dispute: scene.disputed.id,
  document: scene.draft.id,
  lawyer: scene.lawyer.id,
  otherLawyer: scene.otherLawyer.id,
  post: scene.post.id,
  session: scene.session.id,
});

async function waitUntilLoaded(page, title) {
  await page.waitForFunction((start) => document.title.startsWith(start), `${title} ·`);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
}

async function faultsOn(page, { name, address, title }) {
  const faults = [];
  const note = (setting) => (fault) => faults.push(`${name}, ${setting}: ${fault}`);
  async function runAxe(colorScheme, viewport) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.goto(address);
    await waitUntilLoaded(page, title);
    await checkScreen(page, `${name} ${colorScheme}`).catch(({ actual, message }) =>
      note(colorScheme)(actual ?? message),
    );
  }
  await runAxe('dark', DESKTOP);
  await runAxe('light', PHONE);
  await page.setViewportSize(SMALL_PHONE);
  (await findMisfits(page)).forEach(note('320 px'));
  await page.setViewportSize(PHONE);
  await setTextSize(page, 200);
  (await findMisfits(page)).forEach(note('200% text'));
  await setTextSize(page, 100);
  return faults;
}

test('text that does not fit is noticed', async () => {
  const page = await world.open(null);
  const title = page.getByRole('heading', { name: 'Counselhall' });
  await title.evaluate(({ style }) => Object.assign(style, { left: '200px', top: '50px' }));
  const misfits = (await findMisfits(page)).join('\n');
  assert.match(misfits, /off the side: Counselhall/);
  assert.match(misfits, /overlap: Counselhall/);
});

test('every screen of every role passes axe, and fits at 320 px and at 200% text', async (t) => {
  const scene = await createScene(t, world);
  const ids = idsIn(scene);
  const uncovered = SCREENS.filter(({ path, roles }) => !roles.length || !addressOf(path, ids));
  assert.deepEqual(uncovered, []);

  async function tour(role) {
    const screens = SCREENS.filter(({ roles }) => roles.includes(role));
    assert.ok(screens.length > 20, role);
    const page = await world.open(scene[role]);
    const faults = [];
    for (const { path, title } of screens) {
      const screen = { name: `tour ${role} ${path}`, address: addressOf(path, ids), title };
      faults.push(...(await faultsOn(page, screen)));
    }
    return faults;
  }

  const faults = await Promise.all(['client', 'lawyer', 'moderator'].map(tour));
  assert.deepEqual(faults.flat(), []);
});
