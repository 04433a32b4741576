import escapeHtml from 'escape-html';
import { Router } from 'express';
import { page } from './page.js';

const PLATFORMS = { 1: 'ios', 2: 'android' };
const MAX_NOTIFICATIONS = 100;
const MASK = '*'.repeat(10);

/**
 * gorush, with Apple and Google behind it. `delivered` holds what reached a phone, and `errors`
 * maps a token to what its push service says instead. With a `feedbackUrl` it plays async mode.
 */
export function createPushGateway() {
  const gateway = {
    feedbackUrl: null,
    errors: new Map(),
    delivered: [],
    deliveredTo: (token) => gateway.delivered.filter(({ tokens }) => tokens.includes(token)),
  };
  return gateway;
}

/** Delivers to each token, and gives the log entries of those that failed. */
const deliver = (gateway, notification) =>
  notification.tokens.flatMap((token) => {
    const { notif_id, message, topic } = notification;
    const platform = PLATFORMS[notification.platform];
    const error = platform === 'ios' && !topic ? 'MissingTopic' : gateway.errors.get(token);
    if (error) {
      const masked = MASK + token.slice(MASK.length, -MASK.length) + MASK;
      return { notif_id, type: 'failed-push', platform, token: masked, message, error };
    }
    gateway.delivered.push({ ...notification, tokens: [token] });
    return [];
  });

const report = (url, failure) =>
  fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json; charset=utf-8' },
    body: JSON.stringify(failure),
  });

export const pushRoutes = (gateway) =>
  Router().post('/api/push', async ({ body: { notifications } }, res) => {
    if (!notifications?.length || notifications.length > MAX_NOTIFICATIONS) {
      res.status(400).json({ code: 400, message: 'Send from 1 to 100 notifications.' });
      return;
    }
    const { feedbackUrl } = gateway;
    const failures = notifications.flatMap((notification) => deliver(gateway, notification));
    const counts = notifications.flatMap(({ tokens }) => tokens).length;
    res.json({ success: 'ok', counts, logs: feedbackUrl ? [] : failures });
    if (feedbackUrl) await Promise.all(failures.map((failure) => report(feedbackUrl, failure)));
  });

const pushCard = ({ message, platform, data }) =>
  `<section><h2>${escapeHtml(message)}</h2>${PLATFORMS[platform]} · opens ${escapeHtml(data.body.path)}</section>`;

export const pushPages = ({ delivered }) =>
  Router().get('/push', (req, res) => {
    const empty = '<section>No pushes yet. Allow them in a development build on a phone.</section>';
    res.send(page('Push', delivered.map(pushCard).reverse().join('') || empty));
  });
