import { createLogger } from '../config/logger.js';
import { createMailer } from './mail.js';
import { createModelClient } from './model.js';
import { createPaymentClient } from './payments.js';
import { createPushClient } from './push.js';

/** The real clients of everything outside the process, at the addresses in `settings`. */
export const createAdapters = (settings) => ({
  clock: { now: () => new Date() },
  log: createLogger(),
  mail: createMailer(settings),
  model: createModelClient(settings),
  payments: createPaymentClient(settings),
  push: createPushClient(settings),
});
