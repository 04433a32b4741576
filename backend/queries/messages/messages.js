import sql from 'sql-template-tag';
import { pageAfter } from '../fragments.js';
import { noticeUpsert } from '../notices/notices.js';
import { CONVERSATION_STATE, isParty, otherPartyOf } from './conversations.js';

const MESSAGES = sql`
  SELECT m.*, a.name, a.mime_type, a.size_bytes
  FROM messages m LEFT JOIN attachments a ON a.id = m.attachment_id`;

export const findMessage = (db, id) => db.row(sql`${MESSAGES} WHERE m.id = ${id}`);

export const findMessages = (db, conversationId, cursor) =>
  db.rows(sql`
    ${MESSAGES} WHERE m.conversation_id = ${conversationId}
    ${pageAfter(['m.seq'], 'DESC', cursor)}`);

/**
 * Checks, numbers and stores a message, with its recipient's `notice`, in one statement. It stores
 * neither and gives null unless the conversation is the sender's and open, and the id is new.
 */
export const appendMessage = (
  db,
  sender,
  { id, conversationId, body, attachmentId, sentAt },
  notice,
) =>
  db.row(sql`
    WITH turn AS (
      UPDATE conversations c SET last_seq = last_seq + 1, active_at = greatest(active_at, ${sentAt})
      WHERE id = ${conversationId} AND ${isParty(sender)} AND ${CONVERSATION_STATE} = 'open'
        AND NOT EXISTS (SELECT FROM messages WHERE id = ${id})
      RETURNING id, last_seq, ${otherPartyOf(sender)} AS recipient_id, active_at
    ), sent AS (
      INSERT INTO messages
        (conversation_id, seq, recipient_id, sent_at, id, sender_id, body, attachment_id)
      SELECT turn.*, ${id}, ${sender.id}, ${body}, ${attachmentId} FROM turn
      RETURNING *
    ), told AS (
      -- The table's trigger drops a notice that is for nobody.
      ${noticeUpsert({ ...notice, userId: sql`(SELECT recipient_id FROM sent)` })}
    )
    SELECT * FROM sent LEFT JOIN told ON true`);

/** Two copies of a message raced, and this is the loser's error. */
export const isRepeatedId = (error) => error.constraint === 'messages_pkey';

export const readMessagesUpTo = (db, readerId, { conversationId, seq }, now) =>
  db.row(sql`
    WITH marked AS (
      UPDATE messages SET read_at = ${now}
      WHERE recipient_id = ${readerId} AND conversation_id = ${conversationId}
        AND seq <= ${seq} AND read_at IS NULL
      RETURNING id
    )
    SELECT count(*) FROM marked`);
