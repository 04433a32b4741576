import { z } from 'zod';
import { sequenceNumber } from '../../../common/schemas/messages.js';
import { markAttachmentSent } from '../../queries/messages/attachments.js';
import * as messages from '../../queries/messages/messages.js';
import { conflict, notFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inOneStatement, inTransaction } from '../../utils/transaction.js';
import { dispatchNotice, draftNotice, markSubjectRead } from '../notices/noticeService.js';
import {
  answerRequest,
  assertWritable,
  requireConversation,
  requireLockedConversation,
} from './conversationService.js';
import { messageView } from './messageViews.js';

const CURSOR = z.tuple([sequenceNumber]);

async function takeAttachment(tx, sender, draft) {
  const attachment = await markAttachmentSent(tx.db, sender.id, draft);
  if (attachment) return attachment;
  throw notFound('That file is no longer available. Attach it again.', { field: 'attachmentId' });
}

/** The usual case: a new message in an open conversation. Any other gives null. */
async function deliver(tx, sender, { noticeKind: kind = 'message.new', ...draft }) {
  const attachment = draft.attachmentId && (await takeAttachment(tx, sender, draft));
  const sealed = { ...draft, body: tx.cipher.seal(draft.body ?? ''), sentAt: tx.clock.now() };
  const notice = draftNotice(tx, { kind, subjectId: draft.conversationId, personId: sender.id });
  const row = await messages.appendMessage(tx.db, sender, sealed, notice);
  if (!row) return null;

  const { recipientId } = row;
  const message = messageView(tx, { ...row, ...attachment });
  tx.afterCommit(({ realtime }) => realtime.emit([recipientId, sender.id], 'message:new', message));
  await dispatchNotice(tx, notice, row);
  return message;
}

/** What `deliver` passes over: a resend, a lawyer's reply to a request, or a refusal. */
async function deliverUnusual(tx, sender, draft) {
  const conversation = await requireLockedConversation(tx, sender, draft.conversationId);
  const earlier = await messages.findMessage(tx.db, draft.id);
  if (earlier) {
    if (earlier.senderId !== sender.id || earlier.conversationId !== conversation.id)
      throw conflict('That id belongs to another message.', { code: 'id_reused' });
    return messageView(tx, earlier);
  }
  assertWritable(conversation, sender);
  if (conversation.state === 'request') await answerRequest(tx, sender, conversation.id, 'reply');
  return storeMessage(tx, sender, draft);
}

export const storeMessage = async (tx, sender, draft) =>
  (await deliver(tx, sender, draft)) ?? deliverUnusual(tx, sender, draft);

/** A send that loses a race to its own resend runs again. */
const despiteResend = (send) =>
  send().catch((error) => {
    if (!messages.isRepeatedId(error)) throw error;
    return send();
  });

export const inSendingTransaction = (context, work) =>
  despiteResend(() => inTransaction(context, work));

export async function sendMessage(context, sender, draft) {
  const usual =
    !draft.attachmentId &&
    (await despiteResend(() => deliver(inOneStatement(context), sender, draft)));
  return usual || inSendingTransaction(context, (tx) => storeMessage(tx, sender, draft));
}

export async function listMessages(context, user, conversationId, { page, before }) {
  const cursor = readCursor(page, CURSOR) ?? (before && [before]);
  await requireConversation(context, user, conversationId);
  return toPage(
    await messages.findMessages(context.db, conversationId, cursor),
    ({ seq }) => [seq],
    (row) => messageView(context, row),
  );
}

/** Marks a message and all before it as read. */
export const markRead = (context, reader, { conversationId, messageId }) =>
  inTransaction(context, async (tx) => {
    const { otherId, unreadCount } = await requireLockedConversation(tx, reader, conversationId);
    const message = await messages.findMessage(tx.db, messageId);
    if (message?.conversationId !== conversationId) throw notFound('There is no such message.');

    const readAt = tx.clock.now();
    const mark = { conversationId, messageId, seq: message.seq, readerId: reader.id, readAt };
    const { count } = await messages.readMessagesUpTo(tx.db, reader.id, message, readAt);
    if (count > 0)
      tx.afterCommit(({ realtime }) => realtime.emit([otherId, reader.id], 'message:read', mark));
    if (count === unreadCount) await markSubjectRead(tx, reader.id, conversationId);
    return mark;
  });
