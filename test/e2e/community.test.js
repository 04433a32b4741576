import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_ARTICLES } from '../../dev/demo/communityContent.js';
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
import { answer, ask, createCrowd, publish, report } from '../support/community.js';
import { createClient, createLawyer, createModerator, createReview } from '../support/factories.js';
import { eventually, ok, refused } from '../support/http.js';

const world = useBrowserWorld();

const TENANCY = 'Landlord and Tenant';

async function confirm(page, label, reason) {
  await tap(page, label);
  if (reason) await fill(page, { Reason: reason });
  await tap(dialog(page), label);
  await dialog(page).waitFor({ state: 'hidden' });
}

test("check 10: a verified lawyer's answer shows the Lawyer badge and the footer", async () => {
  const asker = await createClient(world, { displayName: 'Dana Whitfield' });
  const lawyer = await createLawyer(world, {
    displayName: 'Marisol Núñez',
    practiceAreas: [TENANCY],
  });
  await ask(await createClient(world), {
    title: 'Landlords and late deposits',
    jurisdiction: 'Ohio',
  });
  const title = 'Can my landlord keep my deposit for repainting?';

  const page = await world.open(asker, '/community');
  await tap(page, 'Ask a question', 'link');
  await sees(page, 'Posts are public');
  await fill(page, { Title: title, Details: 'I lived there for four years and left it clean.' });
  await sees(page, 'Landlords and late deposits');
  await checkScreen(page, 'community ask');
  await tap(page, 'Post question');
  await sees(page, 'Say where this is happening.');
  await tap(page, 'Practice area: Choose');
  await tap(page, TENANCY, 'radio');
  await fill(page, { Jurisdiction: 'New York' });
  await tap(page, /^Ask without my name/, 'checkbox');
  await tap(page, 'Post question');
  await sees(page, 'No answers yet');

  const desk = await world.open(lawyer, '/community', { viewport: DESKTOP });
  await sees(desk, 'Landlords and late deposits');
  await checkScreen(desk, 'community list');
  await tap(desk, 'For you', 'radio');
  await seesNo(desk, 'Landlords and late deposits');
  await tap(desk, /repainting/, 'link');
  await tap(desk, 'Write an answer');
  await fill(desk, { 'Your answer': 'Repainting after four years is usually ordinary wear.' });
  await tap(desk, 'Post answer');
  await sees(desk, 'Lawyer · New York');
  await sees(desk, 'You are all caught up');
  assert.ok(!(await desk.content()).includes('Dana'));
  await tap(desk, 'Trends', 'link');
  await sees(desk, '2 questions');
  await checkScreen(desk, 'community trends');

  const reply = page.getByRole('article');
  await sees(reply, 'Lawyer · New York');
  await sees(reply, 'General information, not legal advice.');
  await tap(reply, 'Upvote answer, 0 votes');
  await reply.getByLabel('Undo upvote of answer, 1 vote').waitFor();
  await tap(reply, 'Accept');
  await sees(reply, 'Accepted answer');
  await checkScreen(page, 'community thread');
  const book = reply.getByRole('link', { name: 'Book Marisol Núñez' });
  assert.equal(await book.getAttribute('href'), `/lawyers/${lawyer.id}/book`);
  await tap(reply, /Lawyer · New York/, 'link');
  await sees(page, 'Answers in Q&A');
  await sees(page, '1 answer, 1 accepted');
});

test('an author finds, edits and withdraws a discussion', async () => {
  const author = await createClient(world);
  await ask(author, {
    type: 'discussion',
    title: 'Small claims stories',
    practiceArea: 'Litigation',
  });
  await ask(author, { type: 'discussion', title: 'Mediation day' });
  const page = await world.open(author, '/community');
  await tap(page, 'Discussions', 'tab');
  await tap(page, 'Filters');
  await tap(page, 'Litigation', 'radio');
  await tap(page, 'Show results');
  await fill(page, { 'Search discussions': 'mediation' });
  await sees(page, 'Nothing matches');
  await tap(page, 'Remove Litigation');
  await tap(page, /Mediation day/, 'link');
  await tap(page, 'Edit');
  await fill(page, { Title: 'Mediation week' });
  await tap(page, 'Save changes');
  await sees(page, 'Mediation week');
  await confirm(page, 'Withdraw');
  await sees(page, 'Nothing matches');
});

test("a withdrawn question keeps a lawyer's answer, and takes no more", async () => {
  const asker = await createClient(world);
  const post = await ask(asker);
  const { body } = await answer(await createLawyer(world), post);
  const page = await world.open(asker, `/posts/${post.id}`);
  await confirm(page, 'Withdraw');
  await page.goto(`/posts/${post.id}`);
  await sees(page, 'Withdrawn question');
  await sees(page, body);
  assert.equal(await page.getByRole('button', { name: /^(Write|Accept|Edit)/ }).count(), 0);
  await checkScreen(page, 'withdrawn question');
});

test('a post or reply that is sent again after a lost response is stored once', async () => {
  const author = await createClient(world);
  const page = await world.open(author, '/community/discuss');
  async function postTwice(label, address) {
    await page.route(address, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await tap(page, label);
    await sees(page, /^You're offline/);
    await tap(page, label);
  }
  await fill(page, { Title: 'Jury duty', Details: 'What was it like?' });
  await postTwice('Post discussion', '**/api/posts');
  await sees(page, 'No replies yet');
  await tap(page, 'Write a reply');
  await fill(page, { 'Your reply': 'Long.' });
  await postTwice('Post reply', '**/answers');
  await sees(page, 'Your reply is posted.');
  const { items } = await ok(author.get('/posts?only=mine'));
  assert.deepEqual(
    items.map(({ answerCount }) => answerCount),
    [1],
  );
});

test('markup stays text, and an article loads nothing from another host', async () => {
  const markup = '<b id="markup">Bold</b><script>document.title = "ran"</script>';
  const link = '[tap](javascript:void(0))';
  const author = await createClient(world, { displayName: '<i id="markup">Eve</i>' });
  const post = await ask(author, { title: markup, body: link });
  const image = `${world.url.replace('127.0.0.1', 'localhost')}/picture.png`;
  const article = await publish(await createModerator(world), {
    kind: 'news',
    bodyMarkdown: [markup, link, `![A chart](${image})`, 'A 501(c)(3)', '[Find](/find)'].join(
      '\n\n',
    ),
  });
  const live = '#markup, a[href^="javascript"], img[src*="picture"]';

  const page = await world.open(author, `/posts/${post.id}`);
  for (const text of [markup, link, author.displayName]) await sees(page, text);
  assert.equal(await page.locator(live).count(), 0);
  await page.goto(`/articles/${article.id}`);
  for (const text of [markup, link, '[Image: A chart]', 'A 501(c)(3)']) await sees(page, text);
  assert.equal(await page.locator(live).count(), 0);
  await tap(page.getByRole('article'), 'Find', 'link');
  await sees(page, 'Find a lawyer');
});

test('a moderator writes a guide, which a follower reads offline and takes to Find', async () => {
  const guide = DEMO_ARTICLES.find(({ kind }) => kind === 'guide');
  const reader = await createClient(world);
  const page = await world.open(reader, '/community', { colorScheme: 'dark' });
  await tap(page, 'News', 'tab');
  await tap(page, 'Follow areas', 'link');
  await tap(page, TENANCY, 'checkbox');
  await checkScreen(page, 'community following');
  await tap(page, 'Save');

  const desk = await world.open(await createModerator(world), '/community', { viewport: DESKTOP });
  await tap(desk, 'Guides & FAQs', 'tab');
  await tap(desk, 'Write an article', 'link');
  await fill(desk, {
    Title: guide.title,
    'Summary (optional)': guide.summary,
    Text: guide.bodyMarkdown,
  });
  await tap(desk, 'Practice areas: Choose');
  await tap(desk, TENANCY, 'checkbox');
  await tap(desk, 'Done');
  await tap(desk, 'Preview', 'tab');
  await desk.getByRole('heading', { name: 'What to do' }).waitFor();
  await desk.reload();
  assert.equal(await field(desk, 'Text').inputValue(), guide.bodyMarkdown);
  await checkScreen(desk, 'community editor');
  await tap(desk, 'Save draft');
  await confirm(desk, 'Publish');
  await checkScreen(desk, 'community published');

  await tap(page, 'Guides & FAQs', 'tab');
  await tap(page, 'Following', 'radio');
  await tap(page, new RegExp(guide.title), 'link');
  await sees(page, 'Faded paint');
  await eventually(async () =>
    assert.match(JSON.stringify(await page.context().storageState()), /Faded paint/),
  );
  await tap(page, 'Back');
  await page.context().setOffline(true);
  await tap(page, new RegExp(guide.title), 'link');
  await sees(page, 'Faded paint');
  await checkScreen(page, 'community reader');
  await page.context().setOffline(false);
  await tap(page, `Find ${TENANCY} lawyers`, 'link');
  await page.getByLabel(`Remove ${TENANCY}`).waitFor();

  await confirm(desk, 'Unpublish');
  await refused(404, reader.get(new URL(desk.url()).pathname));
});

test('a moderator dismisses, hides and restores, and the author reads why', async () => {
  const [author, ...crowd] = await createCrowd(world, 4);
  const lawyer = await createLawyer(world);
  const { review } = await createReview(world, lawyer, { stars: 1, text: 'A fool.' });
  const post = await ask(crowd[0], { title: 'Towed from my own space' });
  const reply = await answer(author, post, 'Call my cousin, who is cheap.');
  for (const reporter of crowd) await ok(report(reporter, reply));

  const own = await world.open(lawyer, '/me/reviews');
  await confirm(own, 'Report', 'It is only an insult.');

  const desk = await world.open(await createModerator(world), '/reports', { viewport: DESKTOP });
  await tap(desk, /3 open reports/, 'link');
  await sees(desk, 'Hidden until a moderator reviews it');
  await checkScreen(desk, 'community reports');
  await confirm(desk, 'Dismiss reports');
  await tap(desk, 'Open the thread', 'link');
  await tap(desk.getByRole('article'), 'Hide');
  await fill(desk, { Reason: 'No advertising.' });
  await tap(dialog(desk), 'Hide');
  await sees(desk, 'Hidden by a moderator');

  const page = await world.open(author, `/community/yours/${reply.id}`);
  await sees(page, 'No advertising.');
  await checkScreen(page, 'community hidden');
  await confirm(desk, 'Restore');
  await seesNo(desk, 'Hidden by a moderator');

  await desk.goto(`/reports/${review.id}`);
  await sees(desk, 'It is only an insult.');
  await confirm(desk, 'Hide', 'Abusive.');
  await sees(desk, 'No open reports');
  await tap(desk, "Open the lawyer's profile", 'link');
  await sees(desk, 'No reviews yet');
});
