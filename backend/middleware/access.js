import { authenticate } from '../services/accounts/sessionService.js';
import { forbidden } from '../utils/errors.js';

/** A guard that sets `req.user` from the bearer token, then refuses whoever fails `admits`. */
const guard = (admits, refusal) => async (req, res, next) => {
  const token = /^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1];
  req.user = await authenticate(req.context, token);
  if (!admits(req.user)) throw forbidden(refusal);
  next();
};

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
