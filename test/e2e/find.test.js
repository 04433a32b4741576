import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import {
  checkScreen,
  DESKTOP,
  fill,
  sees,
  seesNo,
  tap,
  useBrowserWorld,
} from '../support/browser.js';
import { createClient, createLawyer, createReview } from '../support/factories.js';
import { eventually } from '../support/http.js';

const world = useBrowserWorld();

const listsInOrder = (page, names) =>
  eventually(async () =>
    assert.deepEqual(
      await page
        .getByRole('link')
        .getByText(/ Counsel$/)
        .allTextContents(),
      names,
    ),
  );

describe('Find', () => {
  let client;

  before(async () => {
    client = await createClient(world);
    const near = await createLawyer(world, {
      displayName: 'Near Counsel',
      lat: 42.66,
      lng: -73.76,
      feeCents: 35_000,
    });
    const far = await createLawyer(world, {
      displayName: 'Far Counsel',
      lat: 42.8,
      lng: -73.9,
      practiceAreas: ['Tax', 'Business'],
    });
    await createLawyer(world, { displayName: 'Unplaced Counsel', feeCents: 0 });
    await createReview(world, near, { stars: 3 });
    await createReview(world, far, { stars: 5 });
    await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        createLawyer(world, { displayName: `Elsewhere ${index}`, city: 'Buffalo' }),
      ),
    );
  });

  test('filters, sorts and searches, and keeps the typed words out of every address', async () => {
    const page = await world.open(client, '/find', {
      geolocation: { latitude: 42.66, longitude: -73.76 },
      permissions: ['geolocation'],
    });
    const addresses = [];
    page.on('request', (request) => addresses.push(request.url()));
    await tap(page, 'Rating', 'tab');
    await listsInOrder(page, ['Far Counsel', 'Near Counsel', 'Unplaced Counsel']);
    await tap(page, 'Distance', 'tab');
    await listsInOrder(page, ['Near Counsel', 'Far Counsel', 'Unplaced Counsel']);
    await sees(page, 'Albany · 0 km');
    await checkScreen(page, 'find');

    await tap(page, 'Filters');
    await fill(page, { 'Maximum hourly fee (USD)': '$200' });
    await tap(page, '25 km', 'radio');
    await tap(page, 'Show lawyers');
    await listsInOrder(page, ['Far Counsel']);
    await tap(page, 'Filters');
    await fill(page, { 'Maximum hourly fee (USD)': '' });
    await tap(page, 'Family', 'radio');
    await tap(page, 'Show lawyers');
    await listsInOrder(page, ['Near Counsel']);
    await tap(page, 'Filters');
    await tap(page, '4+', 'radio');
    await tap(page, 'Show lawyers');
    await tap(page, 'Clear filters');

    await fill(page, { 'Search lawyers': 'unplased' });
    await listsInOrder(page, ['Unplaced Counsel']);
    assert.doesNotMatch([...addresses, page.url()].join(' '), /unplased|42\.66/);
    await tap(page, 'Filters');
    await sees(page, 'Minimum rating');
    await checkScreen(page, 'filters');
  });

  test('without location permission it stays with the city and shows no distance', async () => {
    const page = await world.open(client, '/find', { permissions: [] });
    await tap(page, 'Distance', 'tab');
    await sees(page, /Your location is not available/);
    await sees(page, 'Near Counsel');
    await seesNo(page, / km$/);
  });

  test('scrolling loads the next page, and on a desktop the list stays beside the profile', async () => {
    const page = await world.open(client, '/find', { viewport: DESKTOP });
    await tap(page, 'Remove Albany');
    await sees(page, /^Elsewhere/);
    await eventually(async () => {
      await page.mouse.wheel(0, 2000);
      assert.ok(await page.getByText('Near Counsel').isVisible());
    });
    await tap(page, /Near Counsel/, 'link');
    await sees(page, 'Open times');
    await sees(page, 'Find a lawyer');
    await page.goBack();
    await sees(page, 'Choose a lawyer');
  });

  test('it shows that it is loading, says when it fails, and recovers', async () => {
    const page = await world.open(client, '/me');
    let fail;
    const failure = new Promise((resolve) => (fail = resolve));
    await page.route('**/api/lawyers/query', (route) =>
      failure.then(() => route.fulfill({ status: 502 })),
    );
    await tap(page, 'Find', 'tab');
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await checkScreen(page, 'find loading');
    fail();
    await sees(page, "This didn't load");
    await checkScreen(page, 'find error');
    await sees(page, "This didn't load");
    await page.unrouteAll();
    await tap(page, 'Try again');
    await sees(page, 'Near Counsel');

    await page.context().setOffline(true);
    await sees(page, 'Offline. Last updated just now.');
    await checkScreen(page, 'find offline');
  });
});
