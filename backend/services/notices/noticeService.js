import { randomUUID } from 'node:crypto';
import { after } from '../../../common/time.js';
import * as notices from '../../queries/notices.js';
import { KINDS } from './kinds/index.js';

/**
 * Tells `userId` of something, if the transaction commits. `personId` is the other person in it.
 * `details` is stored in the clear, so it holds ids, times and codes: no names or private words.
 */
export async function notify(tx, userId, { kind, subjectId, personId, details = {} }) {
  const { collapses = false, mailAfter } = KINDS[kind];
  const now = tx.clock.now();
  const id = randomUUID();
  const stored = await notices.storeNotice(tx.db, {
    id,
    userId,
    kind,
    subjectId,
    personId,
    details,
    collapses,
    createdAt: now,
    mailDueAt: mailAfter === undefined ? null : after(now, mailAfter),
    pushDueAt: tx.push ? now : null,
  });
  if (stored.id !== id) return;
  tx.afterCommit(({ realtime }) => realtime.emit([userId], 'notice:new', { id, kind, subjectId }));
}

/** Clears the badges for something that `userId` has opened, on all their devices. */
export async function markSubjectRead(tx, userId, subjectId) {
  const read = await notices.readSubjectNotices(tx.db, userId, subjectId, tx.clock.now());
  if (read.length > 0) tx.afterCommit(({ realtime }) => realtime.emit([userId], 'notice:read', {}));
}
