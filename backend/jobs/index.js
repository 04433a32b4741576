import { MINUTE, SECOND } from '../../common/time.js';
import { forgetIdleSessions } from '../services/accounts/sessionService.js';
import { forgetExpiredCodes } from '../services/accounts/signInService.js';
import { expireRequests } from '../services/appointments/expiryService.js';
import { sendReminders } from '../services/appointments/reminderService.js';
import { failAbandonedAnswers } from '../services/assistant/answerWriter.js';
import { endClosedCalls } from '../services/calls/closingService.js';
import { forgetOldTickets } from '../services/calls/ticketService.js';
import { tellFollowers } from '../services/community/followService.js';
import { forgetUnsentAttachments } from '../services/messages/attachmentService.js';
import { mailNotices, pushNotices } from '../services/notices/deliveryService.js';
import { forgetOldCounts } from '../services/operations/rateLimitService.js';
import { forgetSettledAccounts } from '../services/payments/balanceService.js';
import { retryPaymentCalls } from '../services/payments/paymentService.js';

/**
 * Each job is a sweep, queued at its interval or sooner by `enqueue`. `run(context)` asks the
 * context's clock what is due, so it also finishes whatever a crash left open.
 */
export const JOBS = {
  expireRequests: { run: expireRequests, every: 15 * SECOND },
  retryPaymentCalls: { run: retryPaymentCalls, every: 3 * SECOND },
  sendReminders: { run: sendReminders, every: 30 * SECOND },
  mailNotices: { run: mailNotices, every: 10 * SECOND },
  pushNotices: { run: pushNotices, every: 10 * SECOND },
  tellFollowers: { run: tellFollowers, every: 5 * SECOND },
  failAbandonedAnswers: { run: failAbandonedAnswers, every: 15 * SECOND },
  endClosedCalls: { run: endClosedCalls, every: 30 * SECOND },
  forgetOldTickets: { run: forgetOldTickets, every: 10 * MINUTE },
  forgetExpiredCodes: { run: forgetExpiredCodes, every: 10 * MINUTE },
  forgetIdleSessions: { run: forgetIdleSessions, every: 10 * MINUTE },
  forgetUnsentAttachments: { run: forgetUnsentAttachments, every: 10 * MINUTE },
  forgetSettledAccounts: { run: forgetSettledAccounts, every: MINUTE },
  forgetOldCounts: { run: forgetOldCounts, every: 10 * MINUTE },
};
