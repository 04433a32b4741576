import { after } from '../../../common/time.js';
import { RATE_LIMITS } from '../../config/rateLimits.js';
import {
  addHit,
  deleteCount,
  deleteOldCounts,
  removeHit,
} from '../../queries/operations/rateLimits.js';

/** An express-rate-limit store that all processes share. Keys are hashed: they name people. */
export function createRateLimitStore({ db, cipher, clock, log }, name) {
  const stored = (key) => cipher.sign('rate limit', name, key);
  return {
    prefix: name,
    increment: (key) =>
      addHit(db, stored(key), clock.now(), after(clock.now(), RATE_LIMITS[name].windowMs)),
    // This runs after the reply is sent, where nothing else would catch a failure.
    decrement: (key) =>
      removeHit(db, stored(key)).catch((error) => log.failure('A hit was not given back', error)),
    resetKey: (key) => deleteCount(db, stored(key)),
  };
}

/** A code that was used bothered nobody, so it stops counting against its address and caller. */
export const forgiveCode = (context, { email, caller }) =>
  Promise.all([
    createRateLimitStore(context, 'codesPerAddress').decrement(email),
    createRateLimitStore(context, 'codesPerCaller').decrement(caller),
  ]);

export const forgetOldCounts = ({ db, clock }) => deleteOldCounts(db, clock.now());
