import sql from 'sql-template-tag';
import { columnsAndValues } from '../fragments.js';
import { isParty } from './conversations.js';

const DETAILS = sql`a.id AS attachment_id, a.name, a.mime_type, a.size_bytes`;

export const insertAttachment = (db, attachment) =>
  db.row(sql`INSERT INTO attachments AS a ${columnsAndValues(attachment)} RETURNING ${DETAILS}`);

export const markAttachmentSent = (db, uploaderId, { attachmentId, conversationId }) =>
  db.row(sql`
    UPDATE attachments a SET unsent_since = NULL
    WHERE id = ${attachmentId} AND conversation_id = ${conversationId}
      AND uploader_id = ${uploaderId}
    RETURNING ${DETAILS}`);

/** Until it is sent, only its uploader finds it. */
export const findAttachment = (db, user, id) =>
  db.row(sql`
    SELECT ${DETAILS} FROM attachments a JOIN conversations c ON c.id = a.conversation_id
    WHERE a.id = ${id} AND ${isParty(user)}
      AND (a.unsent_since IS NULL OR a.uploader_id = ${user.id})`);

export const findAttachmentBytes = (db, id, part) =>
  db.row(sql`
    SELECT ${DETAILS}, ${part === 'thumbnail' ? sql`thumbnail` : sql`content`} AS bytes
    FROM attachments a WHERE id = ${id}`);

export const deleteAttachmentsUnsentSince = (db, since) =>
  db.rows(sql`DELETE FROM attachments WHERE unsent_since <= ${since}`);
