import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { rotateKeys } from '../../backend/services/operations/keyRotationService.js';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { createLawyer, signIn, uniqueEmail } from '../support/factories.js';
import { eventually, fileForm, ok } from '../support/http.js';
import { createConversation, pdfSaying } from '../support/messages.js';
import { runScript } from '../support/processes.js';
import { fillSealedColumns, readBack } from '../support/storedData.js';
import { startSurroundings, startWorld } from '../support/world.js';

const [OLD, NEW] = [0, 1].map(() => randomBytes(32).toString('base64'));
const BOTH = `${NEW},${OLD}`;
const ROTATE = ['backend/scripts/admin.js', 'rotate-keys'];

/** Gives `restartWith(keys)`, which replaces the world on one database. */
async function useDatabase(t) {
  const { environment, stop } = await startSurroundings();
  let world;
  t.after(() => world.stop().finally(stop));
  return async (ENCRYPTION_KEYS) => {
    await world?.stop();
    world = await startWorld({
      environment: { DATABASE_URL: environment.DATABASE_URL, ENCRYPTION_KEYS },
      keepsDatabase: true,
    });
    return world;
  };
}

async function outputOf(expectedCode, args, world, ENCRYPTION_KEYS) {
  const { code, output } = await runScript(args, { ...world.environment, ENCRYPTION_KEYS });
  assert.equal(code, expectedCode, output);
  return output;
}

test('after a rotation that was stopped and resumed, the old key can be dropped', async (t) => {
  const restartWith = await useDatabase(t);
  let world = await restartWith(OLD);
  const oldCipher = world.context.cipher;
  const { client, conversation, path } = await createConversation(t, world);
  const largest = fileForm(pdfSaying('x'.repeat(MAX_UPLOAD_BYTES - 100)), 'Bundle.pdf');
  const { id } = await ok(client.post(`${path}/attachments`, largest));
  await client.say(conversation, 'The bundle.', { attachmentId: id });
  const emails = [client.email, ...(await fillSealedColumns(t, world))];
  const before = await readBack(world, emails);
  assert.match(await outputOf(1, ROTATE, world, BOTH), /still encrypts with another key/);

  world = await restartWith(BOTH);
  await assert.rejects(
    rotateKeys(world.context, () => assert.fail('Stopped')),
    /Stopped/,
  );
  assert.match(await outputOf(1, ['backend/server.js'], world, NEW), /lacks a key/);
  const resumed = await outputOf(0, ROTATE, world, BOTH);
  assert.match(resumed, /attachments.content: 2 values/);
  assert.doesNotMatch(resumed, /appointments.other_parties/);

  world = await restartWith(NEW);
  assert.deepEqual(await readBack(world, emails), before);
  await assert.rejects(
    world.query('UPDATE messages SET body = $1', oldCipher.seal('Late')),
    /is_retired/,
  );
  assert.match(await outputOf(1, ['backend/server.js'], world, `${OLD},${NEW}`), /rotated out/);
});

test('rotation reaches every page of a table, and keeps an edit made meanwhile', async (t) => {
  const restartWith = await useDatabase(t);
  let world = await restartWith(OLD);
  const lawyer = await createLawyer(world);
  const { id } = await ok(lawyer.post('/documents/drafts', { name: 'Memo', text: 'First' }));
  await world.query(
    `INSERT INTO assistant_sessions (lawyer_id, mode, title, created_at, updated_at)
     SELECT $1, 'research', CASE WHEN n % 20 = 0 THEN $2::bytea END, now(), now()
     FROM generate_series(1, 2500) n`,
    lawyer.id,
    world.context.cipher.seal('A title'),
  );

  world = await restartWith(BOTH);
  const { db, cipher } = world.context;
  const counts = {};
  let rotation;
  await db.transaction(async (edit) => {
    await edit.rows({ text: 'UPDATE documents SET name = $1', values: [cipher.seal('Edited')] });
    rotation = rotateKeys(world.context, ({ name }, count) => (counts[name] = count));
    await eventually(async () => {
      const waiting = await world.query(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      );
      assert.equal(waiting.length, 1);
    });
  });
  await rotation;
  assert.equal(counts.title, 125);

  const reader = await signIn(await restartWith(NEW), lawyer.email);
  const { name, text } = await ok(reader.get(`/documents/${id}`));
  assert.deepEqual([name, text], ['Edited', 'First']);
});

test('a sign-in code outlasts a change of the first key', async (t) => {
  const restartWith = await useDatabase(t);
  const { stranger, mailbox } = await restartWith(OLD);
  const email = uniqueEmail();
  await ok(stranger.post('/auth/request', { email }));
  const [code] = /\d{6}/.exec(mailbox.messagesTo(email)[0].subject);
  await ok((await restartWith(BOTH)).stranger.post('/auth/verify', { email, code }));
});
