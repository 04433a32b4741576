import { z } from 'zod';
import { AUDIT_ACTIONS } from '../../../common/audit.js';
import { findAuditEntries, insertAuditEntry } from '../../queries/operations/auditLog.js';
import { readCursor, toPage } from '../../utils/paging.js';

const DESCRIPTIONS = Object.assign({}, ...Object.values(AUDIT_ACTIONS));

export async function listAuditEntries({ db }, { topic, page, ...filters }) {
  const actions = topic && Object.keys(AUDIT_ACTIONS[topic]);
  return toPage(
    await findAuditEntries(db, { ...filters, actions }, readCursor(page, z.tuple([z.int()]))),
    ({ id }) => [id],
    (entry) => ({ ...entry, description: DESCRIPTIONS[entry.action] }),
  );
}

/** Call within the action's own transaction. `moderator` is null for the operator's commands. */
export const recordModeration = (tx, moderator, { action, targetId, reason }) =>
  insertAuditEntry(tx.db, {
    moderatorId: moderator?.id,
    action,
    targetId,
    reason,
    createdAt: tx.clock.now(),
  });
