import { createHash } from 'node:crypto';
import { databaseUrl } from './postgres.js';

const apiPort = Number(process.env.PORT ?? 3000);

export const PORTS = { api: apiPort, app: apiPort + 1, standIns: apiPort + 2, smtp: apiPort + 3 };

export const addressOf = (name) => `http://localhost:${PORTS[name]}`;

export const MODERATOR_EMAIL = 'moderator@counselhall.test';

/** The server's settings for development. The key guards nothing but a developer's own data. */
export const devEnvironment = {
  DATABASE_URL: databaseUrl('counselhall_dev'),
  ENCRYPTION_KEYS: createHash('sha256').update('counselhall development').digest('base64'),
  ...process.env,
  PORT: String(PORTS.api),
  PUBLIC_URL: addressOf('app'),
  SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
  MAIL_FROM: 'Counselhall <no-reply@counselhall.test>',
  PAYMENTS_URL: `http://127.0.0.1:${PORTS.standIns}`,
  PAYMENTS_TOKEN: 'development',
  PUSH_URL: process.env.PUSH_URL ?? `http://127.0.0.1:${PORTS.standIns}`,
  ASSISTANT_URL: process.env.ASSISTANT_URL || `http://127.0.0.1:${PORTS.standIns}/v1`,
};
