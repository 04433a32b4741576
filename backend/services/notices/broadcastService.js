import { insertNoticeForAll } from '../../queries/broadcasts.js';

/** Tells many people at once, in the app only: that much mail or push would hold up bookings'. */
export async function notifyAll(tx, userIds, notice) {
  const { kind, subjectId } = notice;
  await insertNoticeForAll(tx.db, userIds, notice, tx.clock.now());
  tx.afterCommit(({ realtime }) => realtime.emit(userIds, 'notice:new', { kind, subjectId }));
}
