import { before, DAY, HOUR } from '../../../common/time.js';
import * as sessions from '../../queries/accounts/sessions.js';
import { lockUser } from '../../queries/accounts/users.js';
import { notSignedIn } from '../../utils/errors.js';
import { hashToken, randomToken } from '../../utils/tokens.js';

const IDLE_LIMIT = 30 * DAY;
// Recording every use would turn each read into a write.
const TOUCH_INTERVAL = HOUR;

const sessionEnded = () => notSignedIn('Sign in to continue.');

export async function startSession({ db, clock }, userId) {
  const token = randomToken();
  await sessions.insertSession(db, {
    userId,
    tokenHash: hashToken(token),
    lastUsedAt: clock.now(),
  });
  return token;
}

/** The token's user as `{id, role, displayName, timeZone, lawyerStatus, sessionId}`, or a 401. */
export async function authenticate({ db, clock }, token) {
  if (typeof token !== 'string') throw sessionEnded();
  const now = clock.now();
  const user = await sessions.findSessionUser(db, hashToken(token), before(now, IDLE_LIMIT));
  if (!user) throw sessionEnded();
  if (now - user.lastUsedAt >= TOUCH_INTERVAL) await sessions.touchSession(db, user.sessionId, now);
  return user;
}

/** Makes one person's changes take turns. A transaction takes this lock before any other. */
export async function lockAccount(tx, user) {
  const account = await lockUser(tx.db, user.id);
  if (!account) throw sessionEnded();
  return account;
}

export async function endSession({ db, realtime }, { sessionId }) {
  await sessions.deleteSession(db, sessionId);
  realtime.disconnect(sessionId);
}

export async function forgetIdleSessions({ db, clock, realtime }) {
  const idle = await sessions.deleteSessionsUnusedSince(db, before(clock.now(), IDLE_LIMIT));
  idle.forEach(({ id }) => realtime.disconnect(id));
}
