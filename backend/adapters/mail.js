import nodemailer from 'nodemailer';
import { SECOND } from '../../common/time.js';
import { isLoopback } from '../config/settings.js';

// Servers also wait for RCPT TO to refuse the sender, the login or relaying. That is a fault in the
// settings and not in the address, so the mail is kept. 5.7.x is "security or policy" in RFC 3463.
const REFUSES_SENDER = /^530|\b5\.(7\.\d+|1\.[78])\b|\bsender|\bauthenticat|\brelay(?! recipient)/i;

/** Mail servers quote the recipient in their replies, so only the codes are kept. */
class MailError extends Error {
  constructor({ code, originalCode, responseCode, response, command }, recipient) {
    super(
      `The mail was not sent (${[code, originalCode, responseCode].filter(Boolean).join(' ')})`,
    );
    this.code = code;
    this.isRecipientRefused =
      command === 'RCPT TO' &&
      responseCode >= 500 &&
      !REFUSES_SENDER.test(response.replaceAll(recipient, ''));
  }
}

export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const { protocol, hostname, port, username, password } = new URL(SMTP_URL);
  const transport = nodemailer.createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback(SMTP_URL),
    ignoreTLS: isLoopback(SMTP_URL),
    auth: username
      ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
      : undefined,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ to, ...message }) {
      try {
        await transport.sendMail({ ...message, from: MAIL_FROM, to: { name: '', address: to } });
      } catch (error) {
        throw new MailError(error, to);
      }
    },
  };
}
