import sql, { join, raw } from 'sql-template-tag';
import { prefixQuery } from '../../utils/searchWords.js';
import { pageAfter, planEachTime } from '../fragments.js';
import { LAWYERS } from './lawyers.js';

const listOf = (status) =>
  status === 'pending_verification'
    ? {
        holds: sql`p.waiting_since IS NOT NULL AND p.status <> 'suspended'`,
        since: 'p.waiting_since',
      }
    : { holds: sql`p.status = ${status}`, since: 'p.created_at' };

const FEW_NAMESAKES = 5000;

// The planner takes every prefix for a common one, and would walk the whole list for a rare name.
async function nameMatch(db, words) {
  const match = sql`u.name_words @@ ${words}::tsquery`;
  const { ids } = await db.row(
    planEachTime(sql`
      WITH named AS MATERIALIZED (SELECT id FROM users u WHERE ${match})
      SELECT ARRAY (SELECT id FROM named LIMIT ${FEW_NAMESAKES}) AS ids`),
  );
  return ids.length < FEW_NAMESAKES ? sql`p.user_id = ANY (${ids})` : match;
}

/** The ways in which `q` can name a lawyer. Each has an index of its own, so each is a query. */
async function matchesOf(db, q) {
  const isBarNumber = (column) => sql`bar_number_key(${raw(column)}) = bar_number_key(${q})`;
  const words = prefixQuery(q);
  return [
    words && (await nameMatch(db, words)),
    sql`starts_with(u.email, ${q.toLowerCase()})`,
    isBarNumber('p.bar_number'),
    sql`p.waiting_since IS NOT NULL AND ${isBarNumber("p.pending_changes ->> 'barNumber'")}`,
    sql`u.id IN (SELECT lawyer_id FROM other_licences WHERE ${isBarNumber('bar_number')})`,
  ].filter(Boolean);
}

/** Oldest first. The waiting list also holds verified lawyers whose credentials have changed. */
export async function findApplications(db, { status, q }, cursor) {
  const { holds, since } = listOf(status);
  const onePage = sql`${holds} ${pageAfter([since, 'p.user_id'], 'ASC', cursor)}`;
  if (!q) return db.rows(sql`${LAWYERS} WHERE ${onePage}`);

  const pages = (await matchesOf(db, q)).map(
    (match) => sql`(
      SELECT u.id FROM lawyer_profiles p JOIN users u ON u.id = p.user_id
      WHERE ${match} AND ${onePage})`,
  );
  return db.rows(
    planEachTime(
      sql`${LAWYERS} WHERE p.user_id = ANY (ARRAY (${join(pages, ' UNION ')})) AND ${onePage}`,
    ),
  );
}
