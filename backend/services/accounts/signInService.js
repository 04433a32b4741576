import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '../../../common/limits.js';
import { after, MINUTE } from '../../../common/time.js';
import * as codes from '../../queries/accounts/signInCodes.js';
import { findOrCreateUser } from '../../queries/accounts/users.js';
import { badField, unavailable } from '../../utils/errors.js';
import { layOutMail } from '../../utils/mailLayout.js';
import { hashToken, randomToken } from '../../utils/tokens.js';
import { inTransaction } from '../../utils/transaction.js';
import { getAccount } from './accountService.js';
import { startSession } from './sessionService.js';

const MAX_WRONG_TRIES = 5;

const signedParts = (email, code) => ['sign-in code', email, code];

const signInMail = (code, url) => ({
  subject: `${code} is your Counselhall sign-in code`,
  ...layOutMail({
    heading: 'Your sign-in code',
    paragraphs: [
      `Enter this code, or use the link below. Either works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
    ],
    highlight: code,
    action: { label: 'Sign in', url },
    footnote:
      'If you did not ask to sign in, ignore this e-mail. Never share the code with anyone.',
  }),
});

export async function sendSignInMail(context, { email }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const linkToken = randomToken();
  await codes.replaceCode(context.db, {
    email,
    codeHash: context.cipher.sign(...signedParts(email, code)),
    linkHash: hashToken(linkToken),
    expiresAt: after(context.clock.now(), SIGN_IN_CODE_MINUTES * MINUTE),
  });

  // Browsers never send a fragment, so the token stays out of proxy logs.
  const url = `${context.settings.PUBLIC_URL}/sign-in/link#${linkToken}`;
  try {
    await context.mail.send({ to: email, ...signInMail(code, url) });
  } catch (cause) {
    if (cause.isRecipientRefused) {
      throw badField('email', 'The mail server refused that address. Check its spelling.');
    }
    throw unavailable('We could not send the e-mail just now. Try again in a moment.', { cause });
  }
}

async function redeem(tx, email) {
  await codes.deleteCode(tx.db, email);
  const { id } = await findOrCreateUser(tx.db, email, tx.clock.now());
  return { token: await startSession(tx, id), user: await getAccount(tx, id) };
}

export async function signInWithCode(context, { email, code }) {
  const session = await inTransaction(context, async (tx) => {
    const sent = await codes.lockCode(tx.db, email, tx.clock.now());
    if (!sent || sent.wrongTries >= MAX_WRONG_TRIES) {
      throw badField('code', 'That code no longer works. Ask for a new one.', 'code_expired');
    }
    if (tx.cipher.verify(sent.codeHash, ...signedParts(email, code))) return redeem(tx, email);
    // Throwing here would roll the count back.
    await codes.countWrongTry(tx.db, email);
    return null;
  });
  if (session) return session;
  throw badField('code', 'That code is not right. Check the newest e-mail.', 'wrong_code');
}

export const signInWithLink = (context, { token }) =>
  inTransaction(context, async (tx) => {
    const sent = await codes.lockCodeByLink(tx.db, hashToken(token), tx.clock.now());
    if (sent) return redeem(tx, sent.email);
    throw badField(
      'token',
      'This link has expired or was already used. Ask for a new one.',
      'link_expired',
    );
  });

export const forgetExpiredCodes = ({ db, clock }) => codes.deleteExpiredCodes(db, clock.now());
