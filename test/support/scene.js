import { after, HOUR, MINUTE } from '../../common/time.js';
import { openSession } from './assistant.js';
import { START } from './clock.js';
import { answer, ask, GUIDE, publish, report } from './community.js';
import { makeDocx, paragraph, upload } from './documentFiles.js';
import * as make from './factories.js';
import { fileForm, ok } from './http.js';
import { createDepositLaw } from './library.js';
import { goOnline, phonePhoto } from './messages.js';

export const hour = (count) => after(START, count * HOUR).toISOString();

export const SCENE_TIME = after(hour(120), -5 * MINUTE);

async function createPeople(t, world) {
  const online = async (person) => goOnline(t, world, await person);
  return {
    stranger: world.stranger,
    noRole: await make.signIn(world),
    client: await online(make.createClient(world)),
    otherClient: await make.createClient(world),
    waiting: await make.createLawyer(world, { verified: false }),
    lawyer: await online(make.createLawyer(world, { rules: make.ALL_WEEK })),
    otherLawyer: await make.createLawyer(world),
    moderator: await make.createModerator(world),
    bystander: await online(make.createClient(world)),
  };
}

/** One in each state that some action needs. The clock ends at SCENE_TIME. */
async function createAppointments(world, { client, lawyer }) {
  const at = async (count, status, fields) =>
    (
      await make.createAppointment(world, {
        client,
        lawyer,
        status,
        startAt: hour(count),
        ...fields,
      })
    ).appointment;
  await ok(make.act(client, await at(3, 'completed'), 'review', { stars: 5 }));
  const ended = await at(100, 'confirmed');
  const disputed = await at(101, 'confirmed');
  const completed = await at(102, 'completed');
  await ok(make.act(client, disputed, 'dispute'));
  const moving = await at(200, 'confirmed');
  await ok(make.act(client, moving, 'propose-move', { startAt: hour(210) }));
  const declined = await at(201);
  world.payments.mode = 'down';
  await ok(make.act(lawyer, declined, 'decline'));
  world.payments.mode = 'succeed';
  const ahead = {
    imminent: await at(120, 'confirmed'),
    confirmed: await at(202, 'confirmed'),
    requested: await at(203),
    unchecked: await at(204, 'requested', { otherParties: ['Birch Homes'] }),
  };
  world.clock.set(SCENE_TIME);
  // The stand-in then takes each payment on trust, so an undone refund cannot spoil a capture.
  world.payments.books.clear();
  return { ...ahead, ended, disputed, completed, moving, declined, unsettled: declined };
}

async function createMessages({ client, lawyer, bystander }, picture) {
  const [conversation] = (await ok(client.get('/conversations'))).items;
  const { id } = await ok(
    client.post(`/conversations/${conversation.id}/attachments`, fileForm(picture, 'Door.jpg')),
  );
  return {
    conversation,
    message: await client.say(conversation, 'The door.', { attachmentId: id }),
    attachment: await ok(client.get(`/attachments/${id}`)),
    enquiry: await bystander.ask('conversation:request', { lawyerId: lawyer.id, body: 'Hello.' }),
  };
}

async function createResearch(world, { lawyer }, contract) {
  const session = await openSession(lawyer, 'draft');
  return {
    authority: (await createDepositLaw(world)).leading,
    session,
    turn: await ok(session.ask('Draft a demand letter.')),
    document: await ok(upload(lawyer, contract)),
    draft: await ok(lawyer.post('/documents/drafts', { name: 'Letter', text: 'Dear Sir' })),
  };
}

async function createCommunity({ client, lawyer, moderator, bystander }) {
  const post = await ask(client);
  const hiddenPost = await ask(client);
  await ok(report(bystander, post));
  await ok(moderator.post(`/moderation/items/${hiddenPost.id}/hide`, { reason: 'Spam' }));
  return {
    post,
    hiddenPost,
    answer: await answer(lawyer, post),
    article: await publish(moderator),
    unpublished: await ok(moderator.post('/articles', GUIDE)),
  };
}

const secretIn = (url) => /([\w-]+)(?:\.ics)?$/.exec(url)[1];

export const secretFrom = async (person, path) => secretIn((await ok(person.post(path))).url);

async function createSecrets(world, { client }, { imminent }, picture) {
  const email = make.uniqueEmail();
  await ok(world.stranger.post('/auth/request', { email }));
  const [{ subject, text }] = world.mailbox.messagesTo(email);
  return {
    email,
    code: /\d{6}/.exec(subject)[0],
    link: /#([\w-]+)/.exec(text)[1],
    photo: secretIn((await ok(client.put('/me/photo', fileForm(picture, 'Me.jpg')))).photoUrl),
    feed: await secretFrom(client, '/me/calendar-feed'),
    export: await secretFrom(client, '/me/exports'),
    ticket: await secretFrom(client, `/calls/${imminent.id}/ticket`),
  };
}

/** Every kind of person, and every kind of thing that a client and a lawyer can have. */
export async function createScene(t, world) {
  const people = await createPeople(t, world);
  const picture = await phonePhoto();
  const contract = makeDocx(paragraph('The deposit is returned within thirty days.'));
  const appointments = await createAppointments(world, people);
  return {
    ...people,
    ...appointments,
    ...(await createMessages(people, picture)),
    ...(await createResearch(world, people, contract)),
    ...(await createCommunity(people)),
    secrets: await createSecrets(world, people, appointments, picture),
    picture,
    contract,
  };
}
