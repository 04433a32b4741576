import { makeZip } from 'client-zip';
import { after, MINUTE } from '../../../common/time.js';
import { replaceTicket, takeTicket } from '../../queries/accounts/exports.js';
import { findUser } from '../../queries/accounts/users.js';
import { conflict, forbidden } from '../../utils/errors.js';
import { hashToken, randomToken } from '../../utils/tokens.js';
import { filesOf } from './exportFiles.js';

/** A download goes straight to disk and sends no session, so it has a link that works once. */
export async function createExportLink({ db, clock }, { sessionId }) {
  const token = randomToken();
  await replaceTicket(db, {
    sessionId,
    tokenHash: hashToken(token),
    expiresAt: after(clock.now(), MINUTE),
  });
  return { url: `/api/exports/${token}` };
}

/** A deletion breaks the download off, or what is left would pass for the whole archive. */
async function* filesUntilDeleted(context, user) {
  for await (const file of filesOf(context, user)) {
    yield file;
    const { deletedAt } = await findUser(context.db, user.id);
    if (deletedAt) throw conflict('This account has just been deleted.');
  }
}

/** A ZIP stream. Each page and file is read only once the one before it has been sent. */
export async function openExport(context, token) {
  const user = await takeTicket(context.db, hashToken(token), context.clock.now());
  if (user) return makeZip(filesUntilDeleted(context, user));
  throw forbidden('This link has expired or was already used. Start the download again.', {
    code: 'link_expired',
  });
}
