import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createDatabase } from '../../backend/adapters/database.js';
import { createLogger } from '../../backend/config/logger.js';
import { planEachTime } from '../../backend/queries/fragments.js';
import { eventually } from '../support/http.js';
import { relayToDatabase } from '../support/relay.js';
import { startSurroundings } from '../support/world.js';

const OUTAGE = { status: 503 };

test('a database that is slow or falls silent gives an outage, and every slot comes back', async (t) => {
  const { environment, stop } = await startSurroundings();
  const relay = await relayToDatabase(environment.DATABASE_URL);
  const db = createDatabase(
    { connectionString: relay.url, keyId: 'none', statementTimeout: 500 },
    createLogger({ level: 'error' }),
  );
  t.after(() => db.close().then(stop));
  const answers = (connection) => connection.row(sql`SELECT 1 AS one`);

  await assert.rejects(db.rows(sql`SELECT pg_sleep(60)`), OUTAGE);
  await eventually(() => Promise.all([db, db, db].map(answers)));
  const fallsSilent = db.transaction(async (tx) => {
    relay.hang();
    await Promise.all([db, db].map((each) => assert.rejects(answers(each), OUTAGE)));
    await answers(tx);
  });
  await assert.rejects(fallsSilent, OUTAGE);
  assert.equal(db.pool.totalCount, db.pool.idleCount);

  relay.restore();
  assert.deepEqual(await eventually(() => db.transaction(answers)), { one: 1 });
});

test('a statement is prepared unless it is to be planned each time', async (t) => {
  const { environment, stop } = await startSurroundings();
  const db = createDatabase(
    { connectionString: environment.DATABASE_URL, keyId: 'none' },
    createLogger({ level: 'error' }),
  );
  t.after(() => db.close().then(stop));

  const prepared = await db.transaction(async (tx) => {
    await tx.row(sql`SELECT ${1}::int AS usual`);
    await tx.row(planEachTime(sql`SELECT ${1}::int AS search`));
    return tx.rows(sql`SELECT statement FROM pg_prepared_statements`);
  });
  assert.deepEqual(prepared, [{ statement: 'SELECT $1::int AS usual' }]);
});
