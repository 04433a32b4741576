import sql from 'sql-template-tag';
import { assignments, columnsAndValues, pageAfter } from '../fragments.js';

const utcDay = (instant) => sql`(${instant}::timestamptz AT TIME ZONE 'UTC')::date`;

export const findUsage = (db, lawyerId, now) =>
  db.row(sql`
    SELECT turns FROM assistant_usage WHERE lawyer_id = ${lawyerId} AND day = ${utcDay(now)}`);

/** Counts one more turn today, or gives null when `limit` is already reached. */
export const countTurn = (db, lawyerId, now, limit) =>
  db.row(sql`
    INSERT INTO assistant_usage AS u (lawyer_id, day, turns) VALUES (${lawyerId}, ${utcDay(now)}, 1)
    ON CONFLICT (lawyer_id, day) DO UPDATE SET turns = u.turns + 1 WHERE u.turns < ${limit}
    RETURNING turns`);

export const insertTurn = (db, turn) =>
  db.row(sql`INSERT INTO assistant_turns ${columnsAndValues(turn)} RETURNING *`);

export const findAnswer = (db, lawyerId, id) =>
  db.row(sql`
    SELECT t.* FROM assistant_turns t JOIN assistant_sessions s ON s.id = t.session_id
    WHERE t.id = ${id} AND t.role = 'assistant' AND s.lawyer_id = ${lawyerId}`);

export const findTurns = (db, sessionId, cursor) =>
  db.rows(sql`
    SELECT * FROM assistant_turns WHERE session_id = ${sessionId}
    ${pageAfter(['position'], 'DESC', cursor)}`);

const exchangesOf = (sessionId) => sql`
  SELECT a.question_id, a.status, a.mode, q.content AS question, a.content AS answer
  FROM assistant_turns a JOIN assistant_turns q ON q.id = a.question_id
  WHERE a.session_id = ${sessionId}`;

export const findLastExchange = (db, sessionId) =>
  db.row(sql`${exchangesOf(sessionId)} ORDER BY a.position DESC LIMIT 1`);

export const findAnsweredExchanges = (db, sessionId, count) =>
  db.rows(sql`
    ${exchangesOf(sessionId)} AND a.status IN ('complete', 'cut_off')
    ORDER BY a.position DESC LIMIT ${count}`);

export const deleteExchange = (db, questionId) =>
  db.rows(sql`DELETE FROM assistant_turns WHERE id = ${questionId}`);

/** Changes a turn only while its status is one of `statuses`, and gives null otherwise. */
export const updateTurn = (db, id, statuses, changes) =>
  db.row(sql`
    UPDATE assistant_turns SET ${assignments(changes)}
    WHERE id = ${id} AND status = ANY(${statuses}) RETURNING id`);

// One statement ends the answer and gives its turn back, so neither can happen twice or alone.
const endUncounted = (condition, changes) => sql`
  WITH ended AS (
    UPDATE assistant_turns t SET ${assignments(changes)} FROM assistant_sessions s
    WHERE s.id = t.session_id AND t.status = 'writing' AND ${condition}
    RETURNING s.lawyer_id, t.session_id, ${utcDay(sql`t.created_at`)} AS day
  ), given_back AS (
    UPDATE assistant_usage u SET turns = u.turns - e.turns
    FROM (SELECT lawyer_id, day, count(*) AS turns FROM ended GROUP BY lawyer_id, day) e
    WHERE u.lawyer_id = e.lawyer_id AND u.day = e.day
  )
  SELECT * FROM ended`;

export const giveUpAnswer = (db, id, changes) => db.rows(endUncounted(sql`t.id = ${id}`, changes));

export const giveUpSessionAnswers = (db, sessionId) =>
  db.rows(endUncounted(sql`t.session_id = ${sessionId}`, { status: 'stopped' }));

export const giveUpSilentAnswers = (db, since, changes) =>
  db.rows(endUncounted(sql`t.heard_at <= ${since}`, changes));
