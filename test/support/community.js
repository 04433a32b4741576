import { createClient } from './factories.js';
import { ok } from './http.js';

export const QUESTION = {
  type: 'question',
  title: 'Can my landlord keep my deposit?',
  body: 'I moved out six weeks ago.',
  practiceArea: 'Landlord and Tenant',
  jurisdiction: 'New York',
};

export const GUIDE = {
  kind: 'guide',
  title: 'Getting a deposit back',
  bodyMarkdown: 'Ask **in writing** first.',
  practiceAreas: ['Landlord and Tenant'],
};

export const ask = (author, fields) => ok(author.post('/posts', { ...QUESTION, ...fields }));

export const answer = (author, post, body = 'Ask for an itemised list.') =>
  ok(author.post(`/posts/${post.id}/answers`, { body }));

export const accept = (asker, post, answerId) =>
  asker.put(`/posts/${post.id}/accepted-answer`, { answerId });

export const report = (reporter, { id }) =>
  reporter.post('/reports', { targetId: id, reason: 'Spam' });

export const createCrowd = (world, length) =>
  Promise.all(Array.from({ length }, () => createClient(world)));

export async function publish(moderator, fields) {
  const { id } = await ok(moderator.post('/articles', { ...GUIDE, ...fields }));
  return ok(moderator.post(`/articles/${id}/publish`));
}

export const noticeKinds = async (world, { id }) =>
  (await world.query('SELECT kind FROM notices WHERE user_id = $1 ORDER BY kind', id)).map(
    ({ kind }) => kind,
  );

export const loggedActions = async (world, { id }) =>
  (await world.query('SELECT action FROM audit_log WHERE target_id = $1 ORDER BY id', id)).map(
    ({ action }) => action,
  );
