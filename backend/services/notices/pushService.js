import { deadPhoneIds, MAX_PHONES_PER_PUSH } from '../../adapters/push.js';
import { findUnreadNotices } from '../../queries/notices/notices.js';
import * as phones from '../../queries/notices/phones.js';
import { inTransaction } from '../../utils/transaction.js';

/** The phone belongs to the session, so its pushes end when that does. */
export const registerPhone = (context, { sessionId }, phone) =>
  inTransaction(context, async ({ db }) => {
    await phones.deleteReplacedPhones(db, { ...phone, sessionId });
    await phones.insertPhone(db, { ...phone, sessionId });
  });

export async function pushNotice({ db, push }, notice, { title, path }) {
  const reachable = await phones.findReachablePhones(db, notice.userId, MAX_PHONES_PER_PUSH);
  if (reachable.length === 0) return;
  const dead = await push.send(reachable, {
    id: notice.id,
    text: title,
    badge: (await findUnreadNotices(db, notice.userId)).length,
    data: { path: path(notice), subjectId: notice.subjectId },
  });
  if (dead.length > 0) await phones.deletePhones(db, dead);
}

/** A gateway that queues its pushes reports each failure afterwards. */
export const notePushFailure = ({ db }, failure) =>
  phones.deletePhones(db, deadPhoneIds([failure]));
