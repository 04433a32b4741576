import { randomUUID } from 'node:crypto';
import { after } from '../../../common/time.js';
import * as notices from '../../queries/notices/notices.js';
import { enqueue } from '../../queries/operations/jobs.js';
import { readCursor, toPage, wholeList } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { KINDS } from './kinds/index.js';

/**
 * A notice as it is stored, but for its reader. `personId` is the other person in it.
 * `details` is stored in the clear, so it holds ids, times and codes: no names or private words.
 * A receipt, for what the reader did themselves, is listed and mailed but makes no badge or push.
 */
export function draftNotice(tx, { kind, subjectId, personId, details = {}, isReceipt }) {
  const { collapses = false, mailAfter } = KINDS[kind];
  const now = tx.clock.now();
  return {
    id: randomUUID(),
    kind,
    subjectId,
    personId,
    details,
    collapses,
    createdAt: now,
    readAt: isReceipt ? now : null,
    mailDueAt: mailAfter === undefined ? null : after(now, mailAfter),
    pushDueAt: tx.push && !isReceipt ? now : null,
  };
}

/** Starts a drafted notice on its way, once the database has said how it was `stored`. */
export async function dispatchNotice(tx, { id, kind, subjectId }, stored) {
  const { topic, mailAfter } = KINDS[kind];
  // The database stores no notice for a deleted account.
  if (!stored?.noticeId) return;
  if (stored.pushDueAt) await enqueue(tx.db, 'pushNotices');

  const isRepeat = stored.noticeId !== id;
  if (isRepeat) return;
  if (mailAfter === 0) await enqueue(tx.db, 'mailNotices');
  tx.afterCommit(({ realtime }) =>
    realtime.emit([stored.userId], 'notice:new', { id, kind, topic, subjectId }),
  );
}

/** Tells `userId` of something, if the transaction commits. */
export async function notify(tx, userId, about) {
  const notice = draftNotice(tx, about);
  await dispatchNotice(tx, notice, await notices.storeNotice(tx.db, { ...notice, userId }));
}

/** Tells many people at once, in the app only: that much mail or push would hold up bookings'. */
export async function notifyAll(tx, userIds, notice) {
  const { kind, subjectId } = notice;
  await notices.insertNoticeForAll(tx.db, userIds, notice, tx.clock.now());
  tx.afterCommit(({ realtime }) => realtime.emit(userIds, 'notice:new', { kind, subjectId }));
}

/** Clears the badges for something that `userId` has opened, on all their devices. */
export async function markSubjectRead(tx, userId, subjectId) {
  const read = await notices.markNoticesRead(tx.db, userId, subjectId, tx.clock.now());
  if (read.length > 0) tx.afterCommit(({ realtime }) => realtime.emit([userId], 'notice:read', {}));
}

/** Without a `subjectId`, everything is marked. */
export const markRead = (context, user, { subjectId }) =>
  inTransaction(context, (tx) => markSubjectRead(tx, user.id, subjectId));

function noticeView(notice) {
  const { id, kind, subjectId, createdAt, readAt } = notice;
  const { topic, title, text, path } = KINDS[kind];
  return {
    id,
    kind,
    topic,
    subjectId,
    title,
    text: text(notice),
    path: path(notice),
    createdAt,
    readAt,
  };
}

export async function listNotices({ db }, user, { page }) {
  const rows = await notices.findNotices(db, user.id, readCursor(page));
  return toPage(rows, ({ createdAt, id }) => [createdAt, id], noticeView);
}

/** What the badges count. */
export async function listUnread({ db }, user) {
  const rows = await notices.findUnreadNotices(db, user.id);
  return wholeList(rows.map((row) => ({ ...row, tab: KINDS[row.kind].tab ?? null })));
}
