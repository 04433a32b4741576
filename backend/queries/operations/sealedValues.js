import sql, { join, raw } from 'sql-template-tag';
import { pageAfter } from '../fragments.js';

// Identifiers come quoted from the catalogue, and a key's id is hexadecimal.

const keyIdOf = (value) => `encode(substring(${value} FROM 2 FOR 8), 'hex')`;

const isRow = ({ primaryKey }, rowKey) => sql`(${raw(primaryKey.join(', '))}) = (${join(rowKey)})`;

export const findSealedColumns = (db) =>
  db.rows(sql`
    SELECT c.oid::regclass::text AS "table", quote_ident(a.attname) AS name, ARRAY(
      SELECT quote_ident(k.attname) FROM pg_index i
      JOIN pg_attribute k ON k.attrelid = c.oid AND k.attnum = ANY (i.indkey)
      WHERE i.indrelid = c.oid AND i.indisprimary
      ORDER BY array_position(i.indkey::smallint[], k.attnum)) AS primary_key
    FROM pg_attribute a JOIN pg_class c ON c.oid = a.attrelid
    WHERE a.atttypid = 'sealed'::regtype AND c.relkind = 'r'
    ORDER BY 1, 2`);

/** A page of rows, each with the id of the key that sealed its value. The values stay behind. */
export const findKeysOfRows = (db, { table, name, primaryKey }, afterRowKey, count) =>
  db.rows(sql`
    SELECT ARRAY[${raw(primaryKey.map((part) => `${part}::text`).join(', '))}] AS row_key,
      ${raw(keyIdOf(name))} AS key_id
    FROM ${raw(table)} WHERE true ${pageAfter(primaryKey, 'ASC', afterRowKey, count)}`);

export const lockSealedValue = (db, column, rowKey) =>
  db.row(sql`
    SELECT ${raw(column.name)} AS value FROM ${raw(column.table)}
    WHERE ${isRow(column, rowKey)} FOR NO KEY UPDATE`);

export const replaceSealedValue = (db, column, rowKey, value) =>
  db.rows(sql`
    UPDATE ${raw(column.table)} SET ${raw(column.name)} = ${value} WHERE ${isRow(column, rowKey)}`);

/** From now on PostgreSQL itself refuses to store a value that this key sealed. */
export const refuseValuesOfKey = (db, keyId) =>
  db.rows(
    raw(`ALTER DOMAIN sealed ADD CONSTRAINT key_${keyId}_is_retired
      CHECK (${keyIdOf('VALUE')} <> '${keyId}') NOT VALID`),
  );
