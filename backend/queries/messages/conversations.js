import sql, { raw } from 'sql-template-tag';
import { allOf, assignments, columnsAndValues, pageAfter, shownName } from '../fragments.js';

/** The state of conversation `c`. */
export const CONVERSATION_STATE = sql`
  CASE WHEN c.client_blocks OR c.lawyer_blocks OR EXISTS (
    SELECT FROM users WHERE id IN (c.client_id, c.lawyer_id) AND deleted_at IS NOT NULL
  ) THEN 'closed' ELSE c.stage END`;

/** Whether conversation `c` waits for this user's answer. */
const awaitsAnswer = ({ role }) =>
  role === 'lawyer' ? sql`(c.stage = 'request' AND ${CONVERSATION_STATE} <> 'closed')` : sql`false`;

const BOXES = { requests: awaitsAnswer, main: (user) => sql`NOT ${awaitsAnswer(user)}` };

const partyColumn = (isClient) => raw(isClient ? 'c.client_id' : 'c.lawyer_id');

export const isParty = ({ id, role }) => sql`${partyColumn(role === 'client')} = ${id}`;

export const otherPartyOf = ({ role }) => partyColumn(role !== 'client');

const seenBy = (user) => sql`
  SELECT c.*, ${CONVERSATION_STATE} AS state,
    other.id AS other_id, ${shownName('other')} AS other_name, other.photo_id AS other_photo_id,
    other.deleted_at AS other_deleted_at,
    latest.sender_id, latest.body, latest.sent_at, a.name AS attachment_name,
    (SELECT count(*) FROM messages
      WHERE recipient_id = ${user.id} AND conversation_id = c.id AND read_at IS NULL
    ) AS unread_count,
    (SELECT coalesce(min(seq) - 1, c.last_seq) FROM messages
      WHERE recipient_id = other.id AND conversation_id = c.id AND read_at IS NULL
    ) AS other_read_seq
  FROM conversations c
  JOIN users other ON other.id = ${otherPartyOf(user)}
  LEFT JOIN messages latest ON latest.conversation_id = c.id AND latest.seq = c.last_seq
  LEFT JOIN attachments a ON a.id = latest.attachment_id
  WHERE ${isParty(user)}`;

export const findConversation = (db, user, id) => db.row(sql`${seenBy(user)} AND c.id = ${id}`);

/** Reads in a statement of its own, so that the counts are as fresh as the locked row. */
export async function lockConversation(db, user, id) {
  await db.rows(sql`
    SELECT FROM conversations c WHERE id = ${id} AND ${isParty(user)} FOR NO KEY UPDATE`);
  return findConversation(db, user, id);
}

export const findConversations = (db, user, { box, personId }, cursor) =>
  db.rows(sql`
    ${seenBy(user)} AND ${allOf(BOXES[box]?.(user), personId && sql`other.id = ${personId}`)}
    ${pageAfter(['c.active_at', 'c.id'], 'DESC', cursor)}`);

export const findPairConversation = (db, clientId, lawyerId) =>
  db.row(sql`
    SELECT * FROM conversations WHERE client_id = ${clientId} AND lawyer_id = ${lawyerId}`);

export const countWaiting = (db, user) =>
  db.row(sql`
    SELECT
      (SELECT count(*) FROM messages WHERE recipient_id = ${user.id} AND read_at IS NULL) AS unread,
      (SELECT count(*) FROM conversations c WHERE ${isParty(user)} AND ${awaitsAnswer(user)}) AS requests`);

/** Gives null when the pair's conversation was open already. */
export const upsertOpenConversation = (db, pair) =>
  db.row(sql`
    INSERT INTO conversations ${columnsAndValues({ ...pair, stage: 'open' })}
    ON CONFLICT (client_id, lawyer_id)
    DO UPDATE SET stage = 'open', active_at = greatest(conversations.active_at, excluded.active_at)
    WHERE conversations.stage <> 'open'
    RETURNING *`);

export const updateConversation = (db, id, changes) =>
  db.rows(sql`UPDATE conversations SET ${assignments(changes)} WHERE id = ${id}`);
