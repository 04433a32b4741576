import escapeHtml from 'escape-html';
import { Router } from 'express';
import { page } from './page.js';

const SHOWN = 50;

const messageCard = ({ subject, recipient, date, textAsHtml }, index) => `<section>
<h2>${escapeHtml(subject)}</h2>
<small>To ${escapeHtml(recipient)} at ${date.toLocaleTimeString()} · <a href="/mail/${index}">View as HTML</a></small>
${textAsHtml}
</section>`;

export const mailboxPages = ({ messages }) =>
  Router()
    .get('/mail', (req, res) => {
      const cards = messages.map(messageCard).slice(-SHOWN).reverse().join('');
      const empty = '<section>No mail yet. Ask for a sign-in code in the app.</section>';
      res.send(page('Mailbox', cards || empty, '<meta http-equiv="refresh" content="5">'));
    })
    .get('/mail/:index', (req, res, next) => {
      const message = messages[req.params.index];
      return message ? res.send(message.html) : next();
    });
