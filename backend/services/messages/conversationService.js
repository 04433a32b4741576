import * as conversations from '../../queries/messages/conversations.js';
import { conflict, forbidden, orNotFound } from '../../utils/errors.js';
import { readCursor, toPage } from '../../utils/paging.js';
import { inTransaction } from '../../utils/transaction.js';
import { markSubjectRead, notify } from '../notices/noticeService.js';
import { conversationView } from './messageViews.js';

const ANSWERS = {
  accept: { stage: 'open', event: 'conversation:accept', kind: 'conversation.accepted' },
  decline: { stage: 'closed', event: 'conversation:changed', kind: 'conversation.declined' },
  // The reply's own notice is enough.
  reply: { stage: 'open', event: 'conversation:accept' },
};

const found = orNotFound('This conversation is not available.');

export const requireConversation = async ({ db }, user, id) =>
  found(await conversations.findConversation(db, user, id));

export const requireLockedConversation = async (tx, user, id) =>
  found(await conversations.lockConversation(tx.db, user, id));

export function assertWritable({ state }, { role }) {
  if (state === 'closed')
    throw conflict('This conversation is closed.', { code: 'conversation_closed' });
  if (state === 'request' && role === 'client') {
    throw conflict('You can write again once the lawyer accepts your request.', {
      code: 'request_pending',
    });
  }
}

export const getConversation = async (context, user, id) =>
  conversationView(context, user, await requireConversation(context, user, id));

export const listConversations = async (context, user, { page, ...filters }) =>
  toPage(
    await conversations.findConversations(context.db, user, filters, readCursor(page)),
    ({ activeAt, id }) => [activeAt, id],
    (row) => conversationView(context, user, row),
  );

export const countWaiting = ({ db }, user) => conversations.countWaiting(db, user);

/** Once `tx` commits, sends each party the conversation as they see it. */
export async function announceConversation(tx, event, { id, clientId, lawyerId }) {
  for (const party of [
    { id: clientId, role: 'client' },
    { id: lawyerId, role: 'lawyer' },
  ]) {
    const view = await getConversation(tx, party, id);
    tx.afterCommit(({ realtime }) => realtime.emit([party.id], event, view));
  }
}

/** `answer` is accept, decline or reply. Giving the same answer again changes nothing. */
export const answerRequest = (context, user, id, answer) =>
  inTransaction(context, async (tx) => {
    const { stage, event, kind } = ANSWERS[answer];
    const conversation = await requireLockedConversation(tx, user, id);
    if (user.lawyerStatus !== 'verified')
      throw forbidden('Only a verified lawyer can answer a request.');
    if (conversation.state !== stage) {
      if (conversation.state !== 'request') throw conflict('This request is no longer waiting.');
      await conversations.updateConversation(tx.db, id, { stage });
      await markSubjectRead(tx, user.id, id);
      if (kind) await notify(tx, conversation.clientId, { kind, subjectId: id, personId: user.id });
      await announceConversation(tx, event, conversation);
    }
    return getConversation(tx, user, id);
  });

export const setBlocked = (context, user, id, isBlocked) =>
  inTransaction(context, async (tx) => {
    const conversation = await requireLockedConversation(tx, user, id);
    await conversations.updateConversation(tx.db, id, { [`${user.role}Blocks`]: isBlocked });
    await announceConversation(tx, 'conversation:changed', conversation);
    return getConversation(tx, user, id);
  });

export async function assertNotBlocked({ db }, clientId, lawyerId) {
  const pair = await conversations.findPairConversation(db, clientId, lawyerId);
  if (!pair?.clientBlocks && !pair?.lawyerBlocks) return;
  throw conflict(
    pair.clientBlocks
      ? 'You have blocked this lawyer. Unblock them in Messages to book.'
      : 'This lawyer cannot take your booking.',
    { code: 'blocked' },
  );
}

/** A booking opens the pair's conversation, even after a declined request. A block stays. */
export async function openConversationForBooking(tx, { clientId, lawyerId }) {
  const opened = await conversations.upsertOpenConversation(tx.db, {
    clientId,
    lawyerId,
    activeAt: tx.clock.now(),
  });
  if (opened) await announceConversation(tx, 'conversation:changed', opened);
}
