import sql from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from '../fragments.js';

const SUMMARY = sql`
  id, owner_id, kind, name, format, size_bytes, truncated, notices, created_at, updated_at`;

const owned = (ownerId, id) => sql`id = ${id} AND owner_id = ${ownerId}`;

export const insertDocument = (db, document) =>
  db.row(sql`INSERT INTO documents ${columnsAndValues(document)} RETURNING ${SUMMARY}, text`);

export const findDocument = (db, ownerId, id) =>
  db.row(sql`SELECT ${SUMMARY}, text FROM documents WHERE ${owned(ownerId, id)}`);

export const findUploadedFile = (db, ownerId, id) =>
  db.row(sql`
    SELECT name, format, file FROM documents WHERE ${owned(ownerId, id)} AND kind = 'upload'`);

export const findDocuments = (db, ownerId, cursor) =>
  db.rows(sql`
    SELECT ${SUMMARY} FROM documents WHERE owner_id = ${ownerId}
    ${pageAfter(['created_at', 'id'], 'DESC', cursor)}`);

export const updateDocument = (db, ownerId, id, changes) =>
  db.row(sql`
    UPDATE documents SET ${assignments(changes)} WHERE ${owned(ownerId, id)}
    RETURNING ${SUMMARY}, text`);

export const deleteDocument = (db, ownerId, id) =>
  db.row(sql`DELETE FROM documents WHERE ${owned(ownerId, id)} RETURNING id`);
