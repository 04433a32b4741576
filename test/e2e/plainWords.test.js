import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  checkScreen,
  DESKTOP,
  field,
  fill,
  sees,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createClient, createLawyer } from '../support/factories.js';
import { eventually } from '../support/http.js';

const world = useBrowserWorld();

const LAWYERS = {
  'Lena Marsh': 'Landlord and Tenant',
  'Esther Stone': 'Estate Planning',
  'Maria Flores': 'Family',
  'Will Rent': 'Tax',
  'Bill Wills': 'Immigration',
};

const STORY = 'I moved out of Zanzibar Court in May and my landlord kept my deposit. '.repeat(70);

const type = (page, text) => fill(page, { 'Search lawyers': text });

function listsOnly(page, name) {
  const listed = page.getByRole('link').getByText(new RegExp(Object.keys(LAWYERS).join('|')));
  return eventually(async () => assert.deepEqual(await listed.allTextContents(), [name]));
}

describe('Find, in plain words', () => {
  let client;

  before(async () => {
    client = await createClient(world);
    for (const [displayName, area] of Object.entries(LAWYERS)) {
      await createLawyer(world, { displayName, practiceAreas: [area] });
    }
  });

  test('a problem lists lawyers in its area, and the guess can be changed or dropped', async () => {
    const page = await world.open(client, '/find');
    await type(page, 'my landlord is evicting me after my divorce');
    await listsOnly(page, 'Lena Marsh');
    await checkScreen(page, 'plain words');

    await tap(page, 'Family');
    await listsOnly(page, 'Maria Flores');
    await tap(page, 'Another area');
    await tap(page, 'Tax', 'radio');
    await listsOnly(page, 'Will Rent');
    await tap(page, 'Remove Tax');
    await sees(page, 'No lawyers match; widen filters.');

    await type(page, 'mom died without a will');
    await listsOnly(page, 'Esther Stone');
  });

  test('words that tell nothing ask for an area, and the choice goes when they do', async () => {
    const page = await world.open(client, '/find');
    await type(page, 'I do not know what to do');
    await tap(page, 'Choose an area');
    await tap(page, 'Family', 'radio');
    await page.setViewportSize(DESKTOP);
    await sees(page, 'Choose a lawyer');
    await listsOnly(page, 'Maria Flores');
    await tap(page, 'Clear search');
    await sees(page, 'Lena Marsh');
  });

  test('a name is found even when the guess fails', async () => {
    const page = await world.open(client, '/find');
    await page.route('**/api/practice-areas/suggest', (route) => route.fulfill({ status: 502 }));
    await type(page, 'Esther');
    await listsOnly(page, 'Esther Stone');
    await field(page, 'Search lawyers').press('Enter');
    assert.equal(await field(page, 'Search lawyers').inputValue(), 'Esther');
  });

  test('names still find their lawyers, and single words their areas', async () => {
    const page = await world.open(client, '/find');
    for (const [text, name] of [
      ['Will Rent', 'Will Rent'],
      ['divorce', 'Maria Flores'],
      ['bill wills', 'Bill Wills'],
      ['Mari', 'Maria Flores'],
      ['evic', 'Lena Marsh'],
    ]) {
      await type(page, text);
      await listsOnly(page, name);
    }
  });

  test('a long story stays readable, and out of storage and addresses', async () => {
    const page = await world.open(client, '/find');
    const addresses = [];
    page.on('request', (request) => addresses.push(request.url()));
    const boxHeight = async () => (await field(page, 'Search lawyers').boundingBox()).height;
    const stored = () => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
    const emptyHeight = await boxHeight();
    await checkScreen(page, 'plain words empty');

    await type(page, STORY);
    await listsOnly(page, 'Lena Marsh');
    assert.ok((await boxHeight()) > 2 * emptyHeight);
    await checkScreen(page, 'plain words story');

    // A search without words is stored, so its arrival shows that the device has saved since.
    await tap(page, 'Clear search');
    assert.equal(await boxHeight(), emptyHeight);
    await tap(page, 'Rating', 'tab');
    await eventually(async () => assert.match(await stored(), /sort\W+rating/));
    assert.doesNotMatch([await stored(), page.url(), ...addresses].join(' '), /Zanzibar/i);
    assert.doesNotMatch(await stored(), /area\W+Landlord/);
  });
});
