import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { signInRequestSchema } from '../../common/schemas/accounts.js';
import { SECOND } from '../../common/time.js';
import { RATE_LIMITS } from '../config/rateLimits.js';
import { createRateLimitStore } from '../services/operations/rateLimitService.js';
import { limitReached } from '../utils/errors.js';
import { parse } from '../utils/input.js';

export const callerOf = (req) => ipKeyGenerator(req.ip ?? 'disconnected');

const KEYS = {
  account: (req) => req.user.id,
  address: (req) => parse(signInRequestSchema, req.body).email,
  caller: callerOf,
};

function createLimiter(context, name) {
  const { per, limit, windowMs, message, failuresOnly = false } = RATE_LIMITS[name];
  return rateLimit({
    limit,
    windowMs,
    keyGenerator: KEYS[per],
    store: createRateLimitStore(context, name),
    skipSuccessfulRequests: failuresOnly,
    legacyHeaders: false,
    handler(req, res, next) {
      res.set('Retry-After', Math.ceil((req.rateLimit.resetTime - context.clock.now()) / SECOND));
      next(limitReached(message));
    },
  });
}

export const createLimiters = (context) =>
  Object.fromEntries(Object.keys(RATE_LIMITS).map((name) => [name, createLimiter(context, name)]));

/** Applies one of the limits in config/rateLimits.js. */
export const limit = (name) => (req, res, next) => req.app.locals.limiters[name](req, res, next);
