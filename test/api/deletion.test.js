import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DELETION_RULES } from '../../backend/queries/accounts/deletionRules.js';
import { deleteAccount } from '../../backend/services/accounts/deletionService.js';
import { saveLawyer } from '../../backend/services/directory/savedLawyerService.js';
import { before, DAY, HOUR } from '../../common/time.js';
import { openSession } from '../support/assistant.js';
import { answer, ask } from '../support/community.js';
import {
  act,
  book,
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
  createReview,
  payOut,
  setStatus,
  signIn,
} from '../support/factories.js';
import { allPages, fileForm, ok, refused } from '../support/http.js';
import { createConversation, phonePhoto } from '../support/messages.js';
import { racing } from '../support/races.js';
import { nextEvent } from '../support/sockets.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const leave = (person) => ok(person.delete('/me'));

const tracesOf = async (pattern) =>
  (await dumpDatabase(world)).split('\n').filter((cell) => pattern.test(cell));

const rowsOf = (reference, { id }) =>
  world.query(`SELECT * FROM ${reference.split('.')[0]} WHERE ${reference} = $1`, id);

const ERASED = Object.keys(DELETION_RULES).filter((reference) => DELETION_RULES[reference].erases);

test('every column that refers to a user has a deletion rule, and every erased one a guard', async () => {
  const names = async (text) => (await world.query(text)).map(({ name }) => name).sort();
  assert.deepEqual(
    await names(`
      SELECT conrelid::regclass || '.' || attname AS name
      FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY (conkey)
      WHERE confrelid = 'users'::regclass`),
    Object.keys(DELETION_RULES).sort(),
  );
  assert.deepEqual(
    await names(`
      SELECT tgrelid::regclass || '.' || replace(tgname, '_has_left', '') AS name
      FROM pg_trigger WHERE tgname LIKE '%_has_left'`),
    ERASED.toSorted(),
  );
});

test('a dump holds nothing that identifies a deleted lawyer', async () => {
  const moderator = await createModerator(world);
  const lawyer = await createLawyer(world, {
    displayName: 'Zoltán Quillfeather',
    email: 'zq@inkwell.example',
    city: 'Ypsilanti',
    barNumber: 'WQ-9081726354',
    otherLicences: [{ jurisdiction: 'Ohio', barNumber: 'OHX55' }],
    officeAddress: '12 Wrenfield Lane',
    payoutAccountId: 'acct_quillfeather',
  });
  await ok(lawyer.put('/me/photo', fileForm(await phonePhoto(), 'me.jpg')));
  await ok((await openSession(lawyer)).ask('What is a lease?'));
  await ok(lawyer.post('/documents/drafts', { name: 'Letter', text: 'Dear Sir' }));
  const { client } = await createReview(world, lawyer, { stars: 5, text: 'Zoltan was kind.' });
  const reply = await answer(lawyer, await ask(client), 'Ask in writing. Zoltán Quillfeather');
  const reason = 'QUILLFEATHER (wq 9081726354) advertises 12 Wrenfield Lane.';
  await ok(client.post('/reports', { targetId: reply.id, reason }));
  await ok(moderator.post(`/moderation/items/${reply.id}/hide`, { reason }));
  const impostor = await createLawyer(world, { verified: false });
  await ok(setStatus(world, impostor, 'rejected', 'You are not Zoltán Quillfeather.'));
  await ok(setStatus(world, lawyer, 'verified', 'On the roll as Z. Quillfether.'));
  await ok(lawyer.patch('/me', { displayName: 'Zoltán Vexley' }));
  await ok(world.stranger.post('/auth/request', { email: lawyer.email }));

  const pattern = /zolt|quillfe|vexley|inkwell|ypsilanti|9081726354|OHX55|wrenfield/i;
  assert.notDeepEqual(await tracesOf(pattern), []);
  await leave(lawyer);
  assert.deepEqual(await tracesOf(pattern), []);
  for (const reference of ERASED) assert.deepEqual(await rowsOf(reference, lawyer), [], reference);
  const hidden = await ok(moderator.get(`/moderation/items/${reply.id}`));
  assert.equal(hidden.hiddenReason, '[removed] ([removed]) advertises [removed].');
  await refused(404, client.get(`/lawyers/${lawyer.id}`));
  assert.equal((await allPages(client, '/appointments'))[0].lawyerName, 'Deleted user');
});

test("a name that is an ordinary word is not erased from other people's records", async () => {
  const lawyer = await createLawyer(world);
  await ok(setStatus(world, lawyer, 'suspended', 'Sent spam'));
  for (const displayName of ['spam', 'Sent spam'])
    await leave(await createClient(world, { displayName }));
  assert.equal((await ok(lawyer.get('/me'))).lawyerProfile.statusReason, 'Sent spam');
});

test('an account can be deleted before it is set up, and so can a moderator', async () => {
  for (const person of [await signIn(world), await createModerator(world)]) {
    assert.equal((await leave(person)).email, null);
    await refused(401, person.delete('/me'));
  }
});

test("a client's questions, reviews and appointments stay, without the client", async () => {
  const client = await createClient(world, { displayName: 'Will Oxenbridge' });
  const { lawyer, appointment } = await createAppointment(world, {
    client,
    status: 'completed',
    mode: 'phone',
    phone: '+1 (518) 555-0142',
  });
  await ok(act(client, appointment, 'review', { stars: 4, showName: true }));
  const question = await ask(client, { body: 'Will I win? Call 518.555.0142, Will Oxenbridge' });

  await leave(client);
  assert.deepEqual(await tracesOf(/oxenbridg|555\.0142/i), []);
  const { authorName, body } = await ok(lawyer.get(`/posts/${question.id}`));
  assert.deepEqual([authorName, body], ['Deleted user', 'Will I win? Call [removed], [removed]']);
  const [review] = await allPages(lawyer, '/me/reviews');
  assert.deepEqual([review.authorName, review.stars], ['Deleted user', 4]);
  const [kept] = await rowsOf('appointments.client_id', client);
  assert.deepEqual(Object.values(kept).filter(Buffer.isBuffer), []);

  const stranger = await ok((await signIn(world, client.email)).get('/me'));
  assert.notEqual(stranger.id, client.id);
  assert.equal(stranger.role, null);
});

test('future appointments are cancelled under the normal refund rules, as previewed', async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  await createAppointment(world, { client, lawyer, status: 'confirmed' });
  await createAppointment(world, { client, lawyer });
  assert.equal((await ok(client.get('/me/deletion'))).unrefundedCents, 0);

  world.clock.set(before(appointment.startAt, 23.5 * HOUR));
  await refused(409, client.delete('/me?unrefundedCents=0'));
  assert.equal((await ok(client.get('/me/deletion'))).unrefundedCents, 20_000);
  await ok(client.delete('/me?unrefundedCents=20000'));
  assert.deepEqual(
    (await allPages(lawyer, '/appointments')).map(
      ({ status, paymentId }) => `${status}, ${world.payments.books.get(paymentId).status}`,
    ),
    ['cancelled, released', 'cancelled, refunded', 'cancelled, captured'],
  );
});

test('sessions and sockets end, and the other party keeps a closed conversation', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  await Promise.all([
    nextEvent(client.socket, 'disconnect'),
    nextEvent(lawyer.socket, 'conversation:closed'),
    leave(await signIn(world, client.email)),
  ]);
  assert.equal(client.heard('account:deleted').length, 1);
  await refused(401, client.get('/me'));
  const { state, other, lastMessage } = await ok(lawyer.get(path));
  assert.deepEqual([state, other.name, lastMessage.body], ['closed', 'Deleted user', 'Hello.']);
  await lawyer.isRefused(409, 'message:send', { conversationId: conversation.id, body: 'Hello?' });
});

test("a lawyer can still complete a deleted client's appointment", async () => {
  const { client, lawyer, appointment } = await createAppointment(world, { status: 'confirmed' });
  world.clock.set(appointment.endAt);
  await leave(client);
  await ok(act(lawyer, appointment, 'complete'));
  assert.deepEqual(await rowsOf('notices.user_id', client), []);
});

test('a payout reference is kept only until what is owed has been paid', async () => {
  const lawyer = await createLawyer(world, { payoutAccountId: 'acct_owed' });
  await createAppointment(world, { lawyer, status: 'completed' });
  await createAppointment(world, { lawyer, status: 'confirmed' });
  assert.equal((await ok(lawyer.get('/me/deletion'))).owedCents, 20_000);
  await leave(lawyer);
  world.clock.advance(3 * DAY);
  await world.runJobs();

  const moderator = await createModerator(world);
  const { payoutAccountId } = await ok(moderator.get(`/moderation/balances/${lawyer.id}`));
  assert.equal(payoutAccountId, 'acct_owed');
  await ok(payOut(moderator, lawyer, 20_000));
  assert.deepEqual(await rowsOf('kept_payout_accounts.lawyer_id', lawyer), []);
});

test('a hold without an outcome is repeated unchanged, then released and forgotten', async () => {
  const lawyer = await createLawyer(world, { payoutAccountId: 'acct_unsettled' });
  world.payments.mode = 'loseReply';
  const { id } = await ok(book(await createClient(world), lawyer));
  await leave(lawyer);
  world.payments.mode = 'succeed';
  world.clock.advance(HOUR);
  await world.runJobs();

  const isOurs = ({ appointmentId }) => appointmentId === id;
  const [first, second] = world.payments.calls.filter(({ request }) => isOurs(request));
  assert.deepEqual(second, first);
  assert.equal([...world.payments.books.values()].find(isOurs).status, 'released');
  assert.deepEqual(await tracesOf(/acct_unsettled/), []);
});

test('a request that races the deletion leaves no row, whichever commits first', async () => {
  const lawyer = await createLawyer(world);
  const [early, late] = [await createClient(world), await createClient(world)];
  await racing(
    world,
    (tx) => saveLawyer(tx, early, lawyer.id),
    () => leave(early),
  );
  assert.deepEqual(await rowsOf('saved_lawyers.client_id', early), []);

  const saving = racing(
    world,
    (tx) => deleteAccount(tx, late, {}),
    () => late.put(`/me/saved-lawyers/${lawyer.id}`),
  );
  await refused(409, saving);
  assert.deepEqual(await rowsOf('saved_lawyers.client_id', late), []);
});
