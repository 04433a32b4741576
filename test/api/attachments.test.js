import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_UPLOAD_BYTES } from '../../common/limits.js';
import { DAY, MINUTE } from '../../common/time.js';
import { createModerator } from '../support/factories.js';
import { allPages, fileForm, ok, refused } from '../support/http.js';
import { createConversation, goOnline, pdfSaying, phonePhoto } from '../support/messages.js';
import { dumpDatabase, useWorld } from '../support/world.js';

const world = useWorld();

const LEASE = pdfSaying('the quincunx clause');

const upload = (person, path, bytes = LEASE, name = 'lease.pdf') =>
  person.post(`${path}/attachments`, fileForm(bytes, name));

const follow = (link) => world.stranger.get(link.replace('/api', ''));

async function sendFile({ client, conversation, path }, bytes, name) {
  const { id } = await ok(upload(client, path, bytes, name));
  return client.say(conversation, '', { attachmentId: id });
}

test('a file downloads under its own name, which ends as its content does', async (t) => {
  const chat = await createConversation(t, world);
  for (const [name, saved = name] of [
    ['Договор аренды (копия).PDF'],
    ['Résumé.pdf'],
    ['契約書 100%; v2.pdf'],
    ['façade.html', 'façade.html.pdf'],
  ]) {
    const { attachment, attachmentUrl } = await sendFile(chat, LEASE, name);
    const { body, headers } = await follow(attachmentUrl);
    const [, encoded] = /^attachment;.*filename\*=UTF-8''(.+)$/i.exec(
      headers.get('Content-Disposition'),
    );
    assert.deepEqual([attachment.name, decodeURIComponent(encoded), body], [saved, saved, LEASE]);
    assert.equal(headers.get('Content-Type'), 'application/pdf');
    assert.equal(headers.get('X-Content-Type-Options'), 'nosniff');
    assert.equal(headers.get('Cache-Control'), 'no-store');
  }
});

test('a PDF with stray bytes ahead of its header is a PDF', async (t) => {
  const { client, path } = await createConversation(t, world);
  for (const stray of ['\r\n', '\uFEFF']) {
    const { mimeType } = await ok(upload(client, path, Buffer.concat([Buffer.from(stray), LEASE])));
    assert.equal(mimeType, 'application/pdf');
  }
});

test('only a PDF has a link for reading, and its page may run no script', async (t) => {
  const chat = await createConversation(t, world);
  async function readingUrlOf(bytes) {
    const { attachment } = await sendFile(chat, bytes, 'attachment');
    return (await ok(chat.lawyer.get(`/attachments/${attachment.id}`))).readingUrl;
  }
  const { body, headers } = await follow(await readingUrlOf(LEASE));
  assert.deepEqual(body, LEASE);
  assert.match(headers.get('Content-Disposition'), /^inline; filename="?attachment\.pdf/);
  assert.equal(headers.get('Content-Type'), 'application/pdf');
  assert.match(headers.get('Content-Security-Policy'), /^default-src 'none'(?!.*script-src)/);
  assert.equal(await readingUrlOf(await phonePhoto()), null);
});

test('a photo is turned upright, loses its location and gets a thumbnail', async (t) => {
  const chat = await createConversation(t, world);
  const original = await phonePhoto();
  assert.ok((await sharp(original).metadata()).exif);
  const { attachment } = await sendFile(chat, original, 'IMG_0042.JPG');
  const links = await ok(chat.lawyer.get(`/attachments/${attachment.id}`));
  for (const [link, size] of [
    [links.url, [600, 800]],
    [links.thumbnailUrl, [480, 480]],
  ]) {
    const { width, height, exif } = await sharp(await ok(follow(link))).metadata();
    assert.deepEqual([width, height, exif], [...size, undefined]);
  }
});

test('a file is judged by its content and its size', async (t) => {
  const { client, path } = await createConversation(t, world);
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const ofSize = (size) => Buffer.concat([LEASE], size);
  assert.match((await refused(415, upload(client, path, heic, 'a.jpg'))).message, /^HEIC/);
  await refused(415, upload(client, path, '<svg xmlns="http://www.w3.org/2000/svg"/>', 'a.png'));
  await refused(415, upload(client, path, ''));
  await refused(422, upload(client, path, (await phonePhoto()).subarray(0, 100), 'a.jpg'));
  await refused(400, upload(client, path, LEASE, 'n'.repeat(256)));
  await refused(413, upload(client, path, ofSize(MAX_UPLOAD_BYTES + 1)));
  const { id } = await ok(upload(client, path, ofSize(MAX_UPLOAD_BYTES)));

  world.clock.advance(30 * DAY);
  await world.runJobs();
  assert.deepEqual(await world.query('SELECT FROM attachments WHERE id = $1', id), []);
});

test('an altered or expired link is refused, and a fresh one works', async (t) => {
  const chat = await createConversation(t, world);
  const { attachment, attachmentUrl: link } = await sendFile(chat);
  const another = (await sendFile(chat)).attachment;
  for (const altered of [
    link.split('?')[0],
    link.slice(0, -1),
    `${link.slice(0, -1)}é`,
    link.replace('expires=1', 'expires=2'),
    link.replace(attachment.id, another.id),
    link.replace('/file', '/thumbnail'),
  ]) {
    assert.equal((await refused(403, follow(altered))).code, 'link_invalid');
  }
  world.clock.advance(15 * MINUTE - 1);
  await ok(follow(link));
  world.clock.advance(1);
  assert.equal((await refused(403, follow(link))).code, 'link_expired');
  await ok(follow((await ok(chat.lawyer.get(`/attachments/${attachment.id}`))).url));
});

test('a third account gets nothing of a conversation', async (t) => {
  const chat = await createConversation(t, world);
  const others = await createConversation(t, world);
  const moderator = await goOnline(t, world, await createModerator(world));
  const { id: messageId, attachment, conversationId } = await sendFile(chat);

  for (const [person, status] of [
    [others.client, 404],
    [others.lawyer, 404],
    [moderator, 403],
  ]) {
    for (const path of [chat.path, `${chat.path}/messages`, `/attachments/${attachment.id}`])
      await refused(status, person.get(path));
    await refused(status, person.put(`${chat.path}/block`));
    await refused(status, upload(person, chat.path));
    for (const event of ['message:send', 'message:read'])
      await person.isRefused(status, event, { conversationId, messageId, body: 'Hi.' });
    assert.ok(!JSON.stringify(person.socket.heard).includes(conversationId));
  }

  const own = { conversationId: others.conversation.id, body: 'Hi.' };
  await others.client.isRefused(409, 'message:send', { ...own, id: messageId });
  for (const attachmentId of [attachment.id, randomUUID()])
    await others.client.isRefused(404, 'message:send', { ...own, attachmentId });
  assert.deepEqual(await allPages(others.client, `/conversations?personId=${chat.lawyer.id}`), []);

  const unsent = await ok(upload(chat.client, chat.path));
  await refused(404, chat.lawyer.get(`/attachments/${unsent.id}`));
});

test('the database, the log and the mail hold none of the words or file names', async (t) => {
  const chat = await createConversation(t, world, { isOpen: false, body: 'About the quincunx.' });
  await chat.lawyer.say(chat.conversation, 'Which quincunx? '.repeat(600));
  await ok(follow((await sendFile(chat, LEASE, 'quincunx.pdf')).attachmentUrl));
  world.clock.advance(10 * MINUTE);
  await world.runJobs();

  const mail = world.mailbox.messages;
  assert.deepEqual(
    mail
      .filter(({ text }) => text.includes(chat.conversation.id))
      .map(({ recipient }) => recipient)
      .sort(),
    [chat.client.email, chat.lawyer.email].sort(),
  );
  for (const text of [await dumpDatabase(world), world.logLines.join(), JSON.stringify(mail)])
    assert.ok(!text.includes('quincunx'));
});
