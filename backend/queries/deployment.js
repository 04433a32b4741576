import sql from 'sql-template-tag';

export const ping = (db) => db.row(sql`SELECT 1`);

export const lockDeployment = (db, currency) =>
  db.row(sql`
    INSERT INTO deployment (currency, key_ids) VALUES (${currency}, '{}')
    ON CONFLICT (only_row) DO UPDATE SET only_row = true
    RETURNING currency, key_ids, EXISTS (SELECT FROM lawyer_profiles) OR EXISTS (SELECT FROM payments) AS has_amounts`);

export const updateDeployment = (db, { currency, keyIds }) =>
  db.rows(sql`UPDATE deployment SET currency = ${currency}, key_ids = ${keyIds}`);
