import sql from 'sql-template-tag';

/** How much of each kind of work is waiting, and since when. A client's checkout is not counted. */
export const findBacklogs = (db) =>
  db.rows(sql`
    SELECT 'jobs' AS kind, count(*), min(created_at) AS since FROM graphile_worker.jobs
    WHERE locked_at IS NULL AND attempts < max_attempts
    UNION ALL
    SELECT 'payment_calls', count(*), min(created_at) FROM payment_calls
    WHERE closed_at IS NULL AND (outcome = 'unknown' OR unanswered_tries > 1)
    UNION ALL
    SELECT 'mail', count(*), min(created_at) FROM notices WHERE mail_due_at IS NOT NULL
    UNION ALL
    SELECT 'push', count(*), min(created_at) FROM notices WHERE push_due_at IS NOT NULL`);
