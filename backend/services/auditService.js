import { insertAuditEntry } from '../queries/auditLog.js';

/** Call within the action's own transaction. `moderator` is null for the operator's commands. */
export const recordModeration = (tx, moderator, { action, targetId, reason }) =>
  insertAuditEntry(tx.db, {
    moderatorId: moderator?.id,
    action,
    targetId,
    reason,
    createdAt: tx.clock.now(),
  });
