import { makeZip } from 'client-zip';
import { after, MINUTE } from '../../../common/time.js';
import { replaceTicket, takeTicket } from '../../queries/exports.js';
import { hashToken, randomToken } from '../../utils/cipher.js';
import { forbidden } from '../../utils/errors.js';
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

/** A ZIP stream. Each page and file is read only once the one before it has been sent. */
export async function openExport(context, token) {
  const user = await takeTicket(context.db, hashToken(token), context.clock.now());
  if (user) return makeZip(filesOf(context, user));
  throw forbidden('This link has expired or was already used. Start the download again.', {
    code: 'link_expired',
  });
}
