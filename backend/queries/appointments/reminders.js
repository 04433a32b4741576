import sql from 'sql-template-tag';

/** One confirmed appointment whose reminder is due, or was planned for a start that has moved. */
export const lockAppointmentToRemind = (db, now, skippedIds) =>
  db.row(sql`
    SELECT *, reminders_for <> start_at AS has_moved FROM appointments
    WHERE status = 'confirmed' AND (remind_at <= ${now} OR reminders_for <> start_at)
    AND id <> ALL (${skippedIds})
    -- Said again as two index scans, since the planner expects nearly every row to have moved.
    AND id = ANY(ARRAY(
      SELECT id FROM appointments WHERE status = 'confirmed' AND reminders_for <> start_at
      UNION ALL
      (SELECT id FROM appointments WHERE status = 'confirmed' AND remind_at <= ${now}
        ORDER BY remind_at LIMIT ${20 + skippedIds.length})))
    LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`);

export const setReminder = (db, id, remindAt) =>
  db.rows(sql`
    UPDATE appointments SET remind_at = ${remindAt}, reminders_for = start_at WHERE id = ${id}`);
