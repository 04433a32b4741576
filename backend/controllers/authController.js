import {
  signInCodeSchema,
  signInLinkSchema,
  signInRequestSchema,
} from '../../common/schemas/accounts.js';
import { endSession } from '../services/accounts/sessionService.js';
import {
  sendSignInMail,
  signInWithCode,
  signInWithLink,
} from '../services/accounts/signInService.js';
import { parse } from '../utils/input.js';

export async function requestCode({ context, body }, res) {
  await sendSignInMail(context, parse(signInRequestSchema, body));
  res.json({ sent: true });
}

export async function verifyCode({ context, body }, res) {
  res.json(await signInWithCode(context, parse(signInCodeSchema, body)));
}

export async function verifyLink({ context, body }, res) {
  res.json(await signInWithLink(context, parse(signInLinkSchema, body)));
}

export async function signOut({ context, user }, res) {
  await endSession(context, user);
  res.status(204).end();
}
