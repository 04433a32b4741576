import { randomBytes } from 'node:crypto';
import { ok } from './http.js';

export const mailTo = (world, { email }) => world.mailbox.messagesTo(email);

export const subjectsTo = (world, person) => mailTo(world, person).map(({ subject }) => subject);

/** The kinds of a person's unread notices about `subject`, in alphabetical order. */
export const unreadKinds = async (person, subject) =>
  (await ok(person.get('/notices/unread'))).items
    .filter(({ subjectId }) => subjectId === subject.id)
    .map(({ kind }) => kind)
    .sort();

export const newPushToken = () => randomBytes(32).toString('hex');

export async function addPhone(person, { platform = 'ios', pushToken = newPushToken() } = {}) {
  await ok(person.put('/me/phone', { platform, pushToken }));
  return pushToken;
}
