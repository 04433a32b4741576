import { REPORTS_THAT_HIDE } from '../../../common/community.js';
import { findHiddenItems, findItems } from '../../queries/community/items.js';
import * as reports from '../../queries/community/reports.js';
import { conflict, forbidden } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { notify } from '../notices/noticeService.js';
import { recordModeration } from '../operations/auditService.js';
import { itemView } from './forumViews.js';
import { changeVisibility, lockItem, readItem } from './itemService.js';
import { IN_SEQUENCE } from './orders.js';

async function tellAuthor(tx, item, kind) {
  if (item.authorDeletedAt) return;
  await notify(tx, item.authorId, { kind, subjectId: item.id, details: { what: item.kind } });
}

/** Repeating an open report changes nothing, so a retry is safe. */
export const reportItem = (context, reporter, { targetId, reason }) =>
  inTransaction(context, async (tx) => {
    const item = await lockItem(tx, reporter, targetId);
    if (item.authorId === reporter.id) throw forbidden('You cannot report what you wrote.');
    const earlier = await reports.findReport(tx.db, targetId, reporter.id);
    if (earlier?.state === 'open') return earlier;
    if (earlier) throw conflict('A moderator has already looked at your report of this.');
    if (item.hidden) throw conflict('This is already hidden.');

    const report = await reports.insertReport(tx.db, {
      targetId,
      reason,
      reporterId: reporter.id,
      createdAt: tx.clock.now(),
    });
    const { count } = await reports.countOpenReports(tx.db, targetId);
    // A lawyer's friends must not be able to take down a bad review.
    if (count >= REPORTS_THAT_HIDE && item.kind !== 'review') {
      await changeVisibility(tx, item, true);
      await tellAuthor(tx, item, 'content.reported');
    }
    return report;
  });

export async function listReportedItems({ db }, moderator, { state, page }) {
  const present = (item) => itemView(moderator, item);
  if (state === 'hidden') {
    const hidden = await findHiddenItems(db, moderator, readCursor(page));
    return toPage(hidden, ({ createdAt, id }) => [createdAt, id], present);
  }
  const firsts = await reports.findFirstOpenReports(db, IN_SEQUENCE.cursor(page));
  const { items: ids, next } = IN_SEQUENCE.page(firsts, ({ targetId }) => targetId);
  return { items: (await findItems(db, moderator, ids)).map(present), next };
}

export const getReportedItem = async (context, moderator, id) =>
  itemView(moderator, await readItem(context, moderator, id));

/** Reporters go unnamed: one of them may be the thread's anonymous asker. */
export async function listReportsOn({ db }, id, { page }) {
  const rows = await reports.findReportsOn(db, id, IN_SEQUENCE.cursor(page));
  return IN_SEQUENCE.page(rows, ({ seq, ...report }) => report);
}

const DECISIONS = {
  hide: {
    hidden: true,
    reportState: 'actioned',
    logged: 'hidden',
    refusal: (item, hadReports) => item.hidden && !hadReports && 'This is already hidden.',
  },
  restore: {
    hidden: false,
    reportState: 'dismissed',
    logged: 'restored',
    refusal: (item) => !item.hidden && 'This is already visible.',
  },
  dismiss: {
    hidden: false,
    reportState: 'dismissed',
    logged: 'reports_dismissed',
    refusal: (item, hadReports) => !hadReports && 'These reports have already been dealt with.',
  },
};

export const decideOnItem = (context, moderator, id, decision, { reason }) =>
  inTransaction(context, async (tx) => {
    const { hidden, reportState, logged, refusal } = DECISIONS[decision];
    const item = await lockItem(tx, moderator, id);
    const closed = await reports.closeReports(tx.db, id, reportState);
    const objection = refusal(item, closed.length > 0);
    if (objection) throw conflict(objection);

    await changeVisibility(tx, item, hidden);
    await recordModeration(tx, moderator, {
      action: `${item.kind}.${logged}`,
      targetId: id,
      reason,
    });
    if (hidden) await tellAuthor(tx, item, 'content.hidden');
    else if (item.hidden) await tellAuthor(tx, item, 'content.restored');
    return getReportedItem(tx, moderator, id);
  });
