import nodemailer from 'nodemailer';
import { SECOND } from '../../common/time.js';
import { isLoopback } from '../config/settings.js';

/** Mail servers quote the recipient in their replies, so only the codes are kept. */
export class MailError extends Error {
  constructor({ code, responseCode, command }) {
    super(`The mail was not sent (${[code, responseCode].filter(Boolean).join(' ')})`);
    this.code = code;
    this.isRecipientRefused = command === 'RCPT TO' && responseCode >= 500;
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
        throw new MailError(error);
      }
    },
  };
}
