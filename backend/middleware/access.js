import { authenticate } from '../services/accounts/sessionService.js';
import { forbidden } from '../utils/errors.js';

/**
 * Middleware that sets `req.user` from the bearer token, then refuses whoever fails `admits`.
 * Socket events apply the same rule through its `check(user)`.
 */
function guard(admits, refusal) {
  function check(user) {
    if (!admits(user)) throw forbidden(refusal);
  }
  async function middleware(req, res, next) {
    const token = /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1];
    req.user = await authenticate(req.context, token);
    check(req.user);
    next();
  }
  return Object.assign(middleware, { check });
}

export const signedIn = guard(() => true);

export const members = guard(({ role }) => role !== null, 'Finish setting up your account first.');

export const clients = guard(({ role }) => role === 'client', 'Only clients can do this.');

export const lawyers = guard(({ role }) => role === 'lawyer', 'Only lawyers can do this.');

export const clientsAndLawyers = guard(
  ({ role }) => role === 'client' || role === 'lawyer',
  'Only clients and lawyers can do this.',
);

export const verifiedLawyers = guard(
  ({ lawyerStatus }) => lawyerStatus === 'verified',
  'Only verified lawyers can do this.',
);

export const moderators = guard(({ role }) => role === 'moderator', 'Only moderators can do this.');
