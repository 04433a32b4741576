import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkScreen,
  DESKTOP,
  dialog,
  fill,
  PHONE,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createLawyer } from '../support/factories.js';
import { eventually } from '../support/http.js';
import { createAuthority, createDepositLaw, HOLDING, recital } from '../support/library.js';

const world = useBrowserWorld();

const markedHolding = (page) =>
  page.getByTestId('marked').filter({ hasText: HOLDING, visible: true });

const isScrolledTo = (page, locator) =>
  eventually(async () => {
    const { y } = await locator.boundingBox();
    assert.ok(y > 100 && y < page.viewportSize().height / 2, `at ${y}`);
  }, 10_000);

test('a lawyer searches, filters, reads the passage and follows citations', async () => {
  const page = await world.open(await createLawyer(world), '/library');
  await sees(page, 'The library is empty');
  const { leading, following, statute } = await createDepositLaw(world);
  await page.reload();
  await sees(page, 'Search 3 authorities');
  await checkScreen(page, 'library start');

  await fill(page, { 'Search the library': 'landlord keeps security deposit' });
  await sees(page, statute.title);
  await checkScreen(page, 'library results');

  await tap(page, 'Filters');
  await tap(dialog(page), 'Cases', 'radio');
  await fill(dialog(page), { Through: '6/25/90' });
  await tap(page, 'Show results');
  await sees(page, 'Give a year such as 1966, or a date such as 1966-06-13.');
  await checkScreen(page, 'library filters');
  await fill(dialog(page), { Through: '1990' });
  await tap(page, 'Show results');
  await seesNo(page, following.title);

  await tap(page, new RegExp(`^${leading.title}`), 'link');
  await markedHolding(page).waitFor();
  await isScrolledTo(page, page.getByTestId('marked').filter({ visible: true }).first());
  await checkScreen(page, 'library reader');

  await tap(page, 'Cited by 1', 'tab');
  await sees(page, following.title);
  await checkScreen(page, 'library cited by');
  await tap(page, new RegExp(following.title), 'link');
  await tap(page, 'Cited by 0', 'tab');
  await sees(page, 'Nothing in this library cites it');

  await tap(page, 'Back');
  await sees(page, 'Cited by 1');
  await page.goBack();
  await tap(page, 'Remove Through 1990');
  await sees(page, following.title);
  assert.equal(new URL(page.url()).search, '');
});

test('a passage deep in a megabyte of text opens in view, with little else drawn', async () => {
  const text = `${recital(4000)}\n\n${HOLDING}\n\n${recital(1000)}`;
  const { id } = await createAuthority(world, { text });
  const start = text.indexOf(HOLDING);
  const address = `/library/${id}?start=${start}&end=${start + HOLDING.length}`;
  const page = await world.open(await createLawyer(world), address, {
    viewport: DESKTOP,
    colorScheme: 'dark',
  });
  await isScrolledTo(page, markedHolding(page));
  assert.ok((await page.getByText(/^On day/).count()) < 500);
  await checkScreen(page, 'library long dark');
  for (const size of [PHONE, DESKTOP]) {
    await page.setViewportSize(size);
    await page
      .getByText('No sessions yet')
      .waitFor({ state: size === PHONE ? 'hidden' : 'visible' });
    await isScrolledTo(page, markedHolding(page));
  }

  await tap(page, 'Show earlier text');
  await isScrolledTo(page, page.getByText(/^On day 3981 /));
  await tap(page, 'Read from the start');
  await isScrolledTo(page, page.getByText(/^On day 1 /));
  await checkScreen(page, 'library top dark');
  await tap(page, 'Go to the passage');
  await isScrolledTo(page, markedHolding(page));
});
