import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { MINUTE } from '../../common/time.js';
import { openSession } from '../support/assistant.js';
import { ask } from '../support/community.js';
import { makeDocx, paragraph, run, upload } from '../support/documentFiles.js';
import {
  createAppointment,
  createClient,
  createLawyer,
  createModerator,
  signIn,
} from '../support/factories.js';
import { fileForm, ok, refused } from '../support/http.js';
import { createConversation, pdfSaying, phonePhoto } from '../support/messages.js';
import { useWorld } from '../support/world.js';

const world = useWorld();

const linkFor = async (person) => (await ok(person.post('/me/exports'))).url.replace('/api', '');

async function archiveOf(person) {
  const bytes = await ok(world.stranger.get(await linkFor(person)));
  const files = unzipSync(bytes);
  const file = (ending) => files[Object.keys(files).find((name) => name.endsWith(ending))];
  return { bytes, file, json: (name) => JSON.parse(strFromU8(file(`${name}.json`))) };
}

test('an archive holds every page of what a person has, with their files', async (t) => {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const [lease, contract] = [pdfSaying('the lease'), makeDocx(paragraph(run('The contract.')))];
  const name = 'Договор: аренды.PDF';
  const attachment = await ok(client.post(`${path}/attachments`, fileForm(lease, name)));
  await client.say(conversation, 'Here it is.', { attachmentId: attachment.id });
  for (let count = 0; count < 20; count++) await lawyer.say(conversation, `Point ${count}`);
  await createAppointment(world, { client, lawyer });
  await ok(client.put('/me/photo', fileForm(await phonePhoto(), 'me.jpg')));
  const question = await ask(client);
  await ok(upload(lawyer, contract));
  const session = await openSession(lawyer);
  await ok(session.ask('What is an easement?'));

  const ofClient = await archiveOf(client);
  assert.equal(ofClient.json('account').email, client.email);
  assert.equal(ofClient.json('appointments')[0].summary, 'A question about my lease.');
  assert.equal(ofClient.json('posts')[0].title, question.title);
  assert.equal(ofClient.json('messages').length, 22);
  assert.ok(lease.equals(ofClient.file('Договор- аренды.PDF')));
  assert.ok(ofClient.file('photo.jpg'));
  assert.ok(!ofClient.bytes.includes('easement') && !ofClient.bytes.includes(lawyer.email));

  const ofLawyer = await archiveOf(lawyer);
  assert.equal(ofLawyer.json(session.id).at(-1).content, 'What is an easement?');
  assert.ok(Buffer.from(await contract).equals(ofLawyer.file('Contract.docx')));
  assert.ok(!ofLawyer.bytes.includes(client.email));
});

test("a summary that awaits a conflict check is not in the lawyer's archive", async () => {
  const lawyer = await createLawyer(world);
  await ok(lawyer.put('/me/conflict-check', { checksConflicts: true }));
  const summary = 'I hid the ledgers.';
  const { client } = await createAppointment(world, { lawyer, summary, otherParties: ['Acme'] });
  assert.ok((await archiveOf(client)).bytes.includes(summary));
  assert.ok(!(await archiveOf(lawyer)).bytes.includes(summary));
});

test('a moderator and someone without a role have archives too', async () => {
  for (const person of [await createModerator(world), await signIn(world)])
    assert.equal((await archiveOf(person)).json('account').id, person.id);
});

/** A download far larger than the network's buffers, read as far as its first document. */
async function startLongDownload() {
  const lawyer = await createLawyer(world);
  await world.query(
    `INSERT INTO documents (owner_id, kind, name, text, size_bytes, created_at, updated_at)
     SELECT $1, 'draft', $2, $3, 0, $4, $4 FROM generate_series(1, 15)`,
    lawyer.id,
    world.context.cipher.seal('Brief'),
    world.context.cipher.seal('x'.repeat(4_000_000)),
    world.clock.now(),
  );
  const { body } = await fetch(`${world.url}/api${await linkFor(lawyer)}`);
  const reader = body.getReader();
  for (let size = 0; size < 100_000;) size += (await reader.read()).value.length;
  return { lawyer, reader };
}

test('a cancelled download leaves the server answering', async () => {
  const { lawyer, reader } = await startLongDownload();
  await reader.cancel();
  await ok(lawyer.delete('/me'));
});

test('files are read as they are sent, and a download that loses one fails visibly', async () => {
  const { lawyer, reader } = await startLongDownload();
  await ok(lawyer.delete('/me'));
  await assert.rejects(async () => {
    while (!(await reader.read()).done);
  });
});

test('a link works once, for a minute, and only while its session lasts', async () => {
  const client = await createClient(world);
  const spoilers = [
    (link) => ok(world.stranger.get(link)),
    () => world.clock.advance(MINUTE),
    () => ok(client.post('/auth/sign-out')),
  ];
  for (const spoil of spoilers) {
    const link = await linkFor(client);
    await spoil(link);
    await refused(403, world.stranger.get(link));
  }
});
