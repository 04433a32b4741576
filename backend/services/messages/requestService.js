import { RATE_LIMITS } from '../../config/rateLimits.js';
import { findLawyer } from '../../queries/lawyers/lawyers.js';
import * as conversations from '../../queries/messages/conversations.js';
import { limitReached } from '../../utils/errors.js';
import { lockAccount } from '../accounts/sessionService.js';
import { assertListed } from '../lawyers/profileService.js';
import { createRateLimitStore } from '../operations/rateLimitService.js';
import { announceConversation, getConversation } from './conversationService.js';
import { inSendingTransaction, storeMessage } from './messageService.js';

async function countRequest(tx, client) {
  const { limit, message } = RATE_LIMITS.messageRequests;
  const { totalHits } = await createRateLimitStore(tx, 'messageRequests').increment(client.id);
  if (totalHits > limit) throw limitReached(message);
}

/** Gives null if a booking has just opened the pair's conversation. */
async function createRequest(tx, client, { lawyerId, ...draft }) {
  assertListed(await findLawyer(tx.db, lawyerId));
  await countRequest(tx, client);
  // It is open for as long as it takes to store its one message.
  const created = await conversations.upsertOpenConversation(tx.db, {
    clientId: client.id,
    lawyerId,
    activeAt: tx.clock.now(),
  });
  if (!created) return null;
  await storeMessage(tx, client, {
    ...draft,
    conversationId: created.id,
    noticeKind: 'conversation.requested',
  });
  await conversations.updateConversation(tx.db, created.id, { stage: 'request' });
  await announceConversation(tx, 'conversation:request', created);
  return created;
}

/** A client's first message. Where the pair has a conversation, it is a message like any other. */
export function requestConversation(context, client, request) {
  return inSendingTransaction(context, async (tx) => {
    const findPair = () => conversations.findPairConversation(tx.db, client.id, request.lawyerId);
    await lockAccount(tx, client);
    const created = !(await findPair()) && (await createRequest(tx, client, request));
    const { id } = created || (await findPair());
    if (!created) await storeMessage(tx, client, { ...request, conversationId: id });
    return getConversation(tx, client, id);
  });
}
