import sql from 'sql-template-tag';

/** Queues one of JOBS to run now. In a transaction, it is queued only if that commits. */
export const enqueue = (db, name) => db.rows(sql`SELECT 1 FROM graphile_worker.add_job(${name})`);
