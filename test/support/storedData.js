import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { findSealedColumns } from '../../backend/queries/operations/sealedValues.js';
import { openSession } from './assistant.js';
import { switchCheck } from './conflicts.js';
import { makeDocx, paragraph, upload } from './documentFiles.js';
import { createAppointment, createLawyer, createModerator, signIn } from './factories.js';
import { allPages, fileForm, ok } from './http.js';
import { createConversation, phonePhoto } from './messages.js';

/** Puts a value in every sealed column, through the API. Gives the addresses of who can read them. */
export async function fillSealedColumns(t, world) {
  const { client, lawyer, conversation, path } = await createConversation(t, world);
  const photo = await ok(
    client.post(`${path}/attachments`, fileForm(await phonePhoto(), 'Dégâts.jpg')),
  );
  await client.say(conversation, 'The ceiling, after the flood.', { attachmentId: photo.id });
  await createAppointment(world, { client, lawyer, mode: 'phone', phone: '+1 518 555 0142' });
  await ok(lawyer.post('/me/calendar-feed'));
  await ok(upload(lawyer, makeDocx(paragraph('The Tenant shall pay the rent monthly.'))));
  const drafting = await openSession(lawyer, 'draft');
  await ok(drafting.ask({ draft: { type: 'legal-memo', facts: { client: 'ООО «Ромашка»' } } }));

  await switchCheck(lawyer, true);
  await createAppointment(world, { client, lawyer, otherParties: ['Harbor Row LLC'] });

  const leaver = await createLawyer(world, { payoutAccountId: 'acct_example' });
  await createAppointment(world, { lawyer: leaver, status: 'completed' });
  await ok(leaver.delete('/me'));
  world.clock.reset();

  for (const { table, name } of await findSealedColumns(world.context.db)) {
    const [{ count }] = await world.query(`SELECT count(${name}) FROM ${table}`);
    assert.ok(count > 0, `Write and read ${table}.${name} in ${import.meta.url}`);
  }
  return [client, lawyer, await createModerator(world)].map(({ email }) => email);
}

const OWN = [
  '/me',
  '/notices',
  '/appointments?when=upcoming',
  '/appointments?when=past',
  '/conversations',
  '/me/calendar-feed',
];

const FIRST_READS = {
  client: OWN,
  lawyer: [
    ...OWN,
    '/me/availability',
    '/me/reviews',
    '/me/payouts',
    '/documents',
    '/assistant/sessions',
    '/library/search?q=deposit',
  ],
  moderator: [
    '/lawyers?sort=rating',
    '/lawyers?q=Lawyre',
    '/posts?q=deposit',
    '/articles',
    '/moderation/balances',
  ],
};

/** Where each thing read at a path leads. */
const NEXT_READS = [
  [/^\/conversations$/, ({ id }) => [`/conversations/${id}/messages`]],
  [/\/messages$/, ({ attachment }) => [attachment && `/attachments/${attachment.id}`]],
  [/^\/attachments|calendar-feed$/, ({ url, thumbnailUrl }) => [url, thumbnailUrl]],
  [
    /^\/documents$/,
    ({ id, kind }) => [`/documents/${id}`, kind === 'upload' && `/documents/${id}/file`],
  ],
  [
    /^\/assistant\/sessions$/,
    ({ id }) => [`/assistant/sessions/${id}`, `/assistant/sessions/${id}/turns`],
  ],
  [/^\/posts\?/, ({ id }) => [`/posts/${id}/answers`]],
];

async function read(person, path) {
  const body = await ok(person.get(path));
  if (path.endsWith('.ics')) return [{ starts: String(body).match(/^DTSTART.*/gm) }];
  if (Buffer.isBuffer(body)) return [{ sha256: createHash('sha256').update(body).digest('hex') }];
  return body.items ? allPages(person, path) : [body];
}

/** What the API shows these people, by address and path, without the server's port or signatures. */
export async function readBack(world, emails) {
  const replies = {};
  for (const email of emails) {
    const person = await signIn(world, email);
    const paths = [...FIRST_READS[(await ok(person.get('/me'))).role]];
    for (const path of paths) {
      const things = await read(person, path);
      replies[`${email} ${path}`] = things;
      const [, leadsTo = () => []] = NEXT_READS.find(([pattern]) => pattern.test(path)) ?? [];
      paths.push(
        ...things
          .flatMap(leadsTo)
          .filter(Boolean)
          .map((url) => url.replace(/^.*?\/api\//, '/')),
      );
    }
  }
  return JSON.parse(
    JSON.stringify(replies)
      .replaceAll(world.url, '')
      .replace(/\?expires=[^"]+/g, ''),
  );
}
