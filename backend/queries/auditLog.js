import sql from 'sql-template-tag';
import { columnsAndValues } from './fragments.js';

export const insertAuditEntry = (db, entry) =>
  db.rows(sql`INSERT INTO audit_log ${columnsAndValues(entry)}`);
