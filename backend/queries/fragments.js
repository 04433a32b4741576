import sql, { empty, join, raw } from 'sql-template-tag';
import { PAGE_FETCH } from '../utils/paging.js';

const column = (field) =>
  raw(`"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`);

const given = (fields) => Object.entries(fields).filter(([, value]) => value !== undefined);

/** `(a, b) VALUES ($1, $2)`. The keys become column names, so they must be ours or a schema's. */
export function columnsAndValues(fields) {
  const entries = given(fields);
  return sql`(${join(entries.map(([field]) => column(field)))})
    VALUES (${join(entries.map(([, value]) => value))})`;
}

/** `a = $1, b = $2`, for the fields that are not undefined. */
export const assignments = (fields) =>
  join(given(fields).map(([field, value]) => sql`${column(field)} = ${value}`));

/** The name by which others know a user. A client can act before giving one. */
export const shownName = (alias) => raw(`coalesce(${alias}.display_name, 'Member')`);

/** The conditions joined by AND, leaving out the falsy ones. */
export const allOf = (...conditions) => join([sql`true`, ...conditions.filter(Boolean)], ' AND ');

/** Ends a WHERE clause with one page in the order of `columns`, starting after `cursor`. */
export function pageAfter(columns, direction, cursor, rows = PAGE_FETCH) {
  const beyond = raw(direction === 'DESC' ? '<' : '>');
  return sql`
    ${cursor ? sql`AND (${raw(columns.join(', '))}) ${beyond} (${join(cursor)})` : empty}
    ORDER BY ${raw(columns.map((name) => `${name} ${direction}`).join(', '))}
    LIMIT ${raw(String(rows))}`;
}

/** Keeps a whole statement from being prepared, since a search's best plan depends on its words. */
export const planEachTime = ({ text, values }) => ({ text, values, isPlannedEachTime: true });
