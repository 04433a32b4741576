import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createModelClient } from '../../backend/adapters/model.js';
import { HOUR } from '../../common/time.js';
import { halfWritten, openSession, turnsLeft } from '../support/assistant.js';
import { ALL_WEEK, book, createClient, createLawyer, uniqueEmail } from '../support/factories.js';
import { createCaller, eventually, freePort, ok, refused } from '../support/http.js';
import { createConversation, goOnline } from '../support/messages.js';
import { scrape } from '../support/metrics.js';
import { mailTo } from '../support/notices.js';
import { startServerProcess } from '../support/processes.js';
import { relayTo, relayToDatabase } from '../support/relay.js';
import { useWorld } from '../support/world.js';

// The world sets the scene and works no jobs. The outages happen to processes beside it.
const world = useWorld();
beforeEach(() => world.clock.set(new Date()));

async function startServer(t, environment, command) {
  const server = await startServerProcess({ ...world.environment, ...environment }, command);
  t.after(() => server.stop());
  return Object.assign(server, { stranger: createCaller(server.url) });
}

const through = (server, person) => ({ ...person, ...createCaller(server.url, person.token) });

/** A reply shows that the server has finished admitting the socket. */
async function settleIn(t, server, person) {
  const online = await goOnline(t, server, person);
  await online.isRefused(404, 'hello');
  return online;
}

const isCutOff = ({ socket }) => eventually(() => assert.ok(socket.disconnected));

test('requests, jobs and sockets heal each time the database comes back', async (t) => {
  const database = await relayToDatabase(world.environment.DATABASE_URL);
  const METRICS_PORT = await freePort();
  const [first, second] = await Promise.all([
    startServer(t, { DATABASE_URL: database.url, METRICS_PORT }),
    startServer(t, { DATABASE_URL: database.url }),
  ]);
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const connectBoth = () => Promise.all([settleIn(t, first, client), settleIn(t, second, lawyer)]);
  let [sender, reader] = await connectBoth();

  for (const round of ['One', 'Two', 'Three']) {
    database.drop();
    const { message } = await refused(503, through(first, client).get('/appointments'));
    assert.match(message, /Try again in a moment/);
    await sender.isRefused(503, 'message:send', { conversationId: conversation.id, body: 'No' });
    await refused(503, second.stranger.get('/health'));
    await ok(second.stranger.get('/health/live'));
    assert.equal((await scrape(METRICS_PORT)).database_up, 0);

    database.restore();
    await Promise.all([sender, reader].map(isCutOff));
    [sender, reader] = await connectBoth();
    await sender.say(conversation, round);
    const booked = await createLawyer(world);
    await ok(book(through(first, await createClient(world)), booked));
    await eventually(() => {
      assert.ok(mailTo(world, booked).some(({ subject }) => /request/i.test(subject)));
      assert.deepEqual(
        reader.heard('message:new').map(({ body }) => body),
        [round],
      );
    });
  }

  const { items } = await ok(lawyer.get(`${path}/messages`));
  assert.deepEqual(
    items.map(({ body }) => body),
    ['Three', 'Two', 'One', 'Hello.'],
  );
  // The one that stays busy is the job queue's listener.
  await eventually(async () =>
    assert.equal((await scrape(METRICS_PORT))['database_pool{state="busy"}'], 1),
  );
});

test('a sign-out that a process missed still closes the socket', async (t) => {
  const database = await relayToDatabase(world.environment.DATABASE_URL);
  const server = await startServer(t, { DATABASE_URL: database.url });
  const client = await settleIn(t, server, await createClient(world));
  database.drop();
  await ok(client.post('/auth/sign-out'));
  // Long enough for every worker and listener to fail to reconnect.
  const tries = database.connections + 40;
  await eventually(() => assert.ok(database.connections > tries));
  database.restore();
  await isCutOff(client);
  await assert.rejects(goOnline(t, server, client), ({ data }) => data.status === 401);
});

test('mail outlasts a server that hangs, then dies while the database is away', async (t) => {
  const [client, lawyer] = await Promise.all([createClient(world), createLawyer(world)]);
  await world.runJobs();
  const database = await relayToDatabase(world.environment.DATABASE_URL);
  const mail = await relayTo(world.environment.SMTP_URL);
  const server = await startServer(t, { DATABASE_URL: database.url, SMTP_URL: mail.url });
  const askForCode = () => server.stranger.post('/auth/request', { email: uniqueEmail() });
  const mailedBefore = mailTo(world, lawyer).length;

  mail.hang();
  await ok(book(through(server, client), lawyer));
  await eventually(() => assert.ok(mail.connections > 0));
  database.drop();
  mail.drop();
  await eventually(() => assert.match(server.output, /Unawaited work failed/));

  database.restore();
  await eventually(() => ok(server.stranger.get('/health')));
  assert.match((await refused(503, askForCode())).message, /could not send the e-mail/);
  mail.restore();
  await ok(askForCode());
  world.clock.advance(HOUR);
  await world.runJobs();
  assert.equal(mailTo(world, lawyer).length, mailedBefore + 1);
});

test('a hung model costs no turn, and the next question is answered', async (t) => {
  const lawyer = await createLawyer(world);
  const session = await openSession(lawyer);
  const impatient = createModelClient(world.context.settings, { silence: 100, whole: HOUR });
  t.mock.method(world.context.model, 'complete', impatient.complete, { times: 1 });
  world.model.mode = 'hold';
  assert.equal((await refused(503, session.ask('Why?'))).message, 'Assistant unavailable, retry');
  await eventually(() => assert.equal(world.model.open, 0));

  world.model.mode = 'answer';
  await ok(session.ask('Why?'));
  assert.equal(await turnsLeft(lawyer), 99);
});

test('SIGTERM to npm start finishes a booking under way, and gives back a turn', async (t) => {
  const payments = await relayTo(world.environment.PAYMENTS_URL);
  const command = ['npm', 'start', '--no-update-notifier'];
  const server = await startServer(t, { PAYMENTS_URL: payments.url }, command);
  const client = await createClient(world);
  const lawyer = await createLawyer(world, { rules: ALL_WEEK });

  world.model.mode = 'hold';
  const session = await openSession(through(server, lawyer));
  const turn = session.ask('Is a deposit refundable?');
  await halfWritten(session);
  payments.hang();
  const booking = book(through(server, client), lawyer);
  await eventually(() => assert.ok(payments.connections > 0));

  const stopped = server.stop('SIGTERM');
  await refused(503, turn);
  payments.restore();
  const { id } = await ok(booking);
  assert.equal(await stopped, 0);
  await assert.rejects(server.stranger.get('/health/live'));
  assert.equal((await ok(lawyer.get(`/appointments/${id}`))).paymentStatus, 'held');
  assert.equal(await turnsLeft(lawyer), 100);
});
