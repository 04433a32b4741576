import sql from 'sql-template-tag';
import { assignments } from '../fragments.js';

export const ping = (db) => db.row(sql`SELECT 1`);

export const lockDeployment = (db, currency) =>
  db.row(sql`
    INSERT INTO deployment (currency, key_ids) VALUES (${currency}, '{}')
    ON CONFLICT (only_row) DO UPDATE SET only_row = true
    RETURNING *, EXISTS (SELECT FROM lawyer_profiles) OR EXISTS (SELECT FROM payments) AS has_amounts`);

export const updateDeployment = (db, changes) =>
  db.rows(sql`UPDATE deployment SET ${assignments(changes)}`);

/** Connections are named after the key that their process seals with. */
export const countOtherWriters = (db) =>
  db.row(sql`
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name LIKE 'counselhall %'
      AND application_name <> current_setting('application_name')`);
