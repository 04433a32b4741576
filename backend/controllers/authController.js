import {
  signInCodeSchema,
  signInLinkSchema,
  signInRequestSchema,
} from '../../common/schemas/accounts.js';
import { callerOf } from '../middleware/rateLimit.js';
import { endSession } from '../services/accounts/sessionService.js';
import {
  sendSignInMail,
  signInWithCode,
  signInWithLink,
} from '../services/accounts/signInService.js';
import { forgiveCode } from '../services/operations/rateLimitService.js';
import { parse } from '../utils/input.js';

export async function requestCode({ context, body }, res) {
  await sendSignInMail(context, parse(signInRequestSchema, body));
  res.json({ sent: true });
}

const verifying = (signIn, schema) => async (req, res) => {
  const session = await signIn(req.context, parse(schema, req.body));
  await forgiveCode(req.context, { email: session.user.email, caller: callerOf(req) });
  res.json(session);
};

export const verifyCode = verifying(signInWithCode, signInCodeSchema);
export const verifyLink = verifying(signInWithLink, signInLinkSchema);

export async function signOut({ context, user }, res) {
  await endSession(context, user);
  res.status(204).end();
}
