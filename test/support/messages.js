import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createClient, createLawyer } from './factories.js';
import { connectSocket } from './sockets.js';

export const pdfSaying = (words) => Buffer.from(`%PDF-1.4\n% ${words}\n%%EOF\n`);

/** A portrait photo as a phone saves it: on its side, with a turn and a place in its EXIF. */
export const phonePhoto = () =>
  sharp({ create: { width: 800, height: 600, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '42/1 39/1 9/1' } })
    .jpeg()
    .toBuffer();

/** The person with a `socket`, and ways to send events that must succeed or be refused. */
export async function goOnline(t, server, person) {
  const socket = await connectSocket(t, server, person);
  const emit = (event, payload) => socket.emitWithAck(event, { id: randomUUID(), ...payload });
  async function ask(event, payload) {
    const reply = await emit(event, payload);
    assert.equal(reply.error, undefined);
    return reply;
  }
  return {
    ...person,
    socket,
    ask,
    say: ({ id }, body, fields) => ask('message:send', { conversationId: id, body, ...fields }),
    heard: (event) => socket.heard.flatMap(([name, payload]) => (name === event ? [payload] : [])),
    async isRefused(status, event, payload) {
      const reply = await emit(event, payload);
      assert.equal(reply.status, status, JSON.stringify(reply));
      return reply.error;
    },
  };
}

/** `{client, lawyer, conversation}` after the client's request and, if `isOpen`, its acceptance. */
export async function createConversation(t, world, { isOpen = true, body = 'Hello.' } = {}) {
  const client = await goOnline(t, world, await createClient(world));
  const lawyer = await goOnline(t, world, await createLawyer(world));
  const conversation = await client.ask('conversation:request', { lawyerId: lawyer.id, body });
  if (isOpen) await lawyer.ask('conversation:accept', { conversationId: conversation.id });
  return { client, lawyer, conversation, path: `/conversations/${conversation.id}` };
}
