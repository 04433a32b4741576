import { useEffect } from 'react';
import { SECOND } from '../../common/time.js';
import { keyOf, queryClient } from '../services/queryClient';
import { onSocketEvent, sendEvent } from '../services/socket';
import { addToThread, threadPath } from '../services/threadCache';
import { onOutboxChange, settleMessage, unsentMessages } from '../stores/outboxStore';
import { expireSession } from '../stores/sessionStore';
import { stopAll } from '../utils/stopAll';
import { refresh } from './useServerData';

const LONGEST_BACKOFF = 30 * SECOND;

const CONVERSATION_EVENTS = [
  'conversation:request',
  'conversation:accept',
  'conversation:changed',
  'conversation:closed',
  'message:read',
];

const outdated = new Set();
let isCatchingUp = false;

/** As `refresh`, but a burst of events costs one fetch at a time. */
async function catchUp(...paths) {
  paths.forEach((path) => outdated.add(path));
  if (isCatchingUp) return;
  isCatchingUp = true;
  while (outdated.size > 0) {
    const due = [...outdated];
    outdated.clear();
    // A first fetch that began before the event would otherwise pass for the refresh.
    await Promise.all(due.map((path) => queryClient.cancelQueries({ queryKey: keyOf(path) })));
    await refresh(...due);
  }
  isCatchingUp = false;
}

function receive(message) {
  if (!addToThread(message)) catchUp(threadPath(message.conversationId));
  catchUp('/conversations');
}

async function send({ id, personId, conversationId, body, attachment }) {
  if (conversationId) {
    const attachmentId = attachment?.id;
    receive(await sendEvent('message:send', { conversationId, id, body, attachmentId }));
  } else {
    await sendEvent('conversation:request', { lawyerId: personId, id, body });
    await refresh('/conversations');
  }
}

/** Sends the outbox one message at a time, each until the server has stored or refused it. */
function startSending() {
  let isSending = false;
  let isStopped = false;
  let failures = 0;
  let retry;

  async function sendNext() {
    const message = unsentMessages().find(({ refusal }) => !refusal);
    if (isSending || isStopped || !message) return;
    isSending = true;
    clearTimeout(retry);
    const error = await send(message).catch((failure) => failure);
    isSending = false;

    if (error?.status === 401) {
      expireSession();
    } else if (error && !error.isRefusal) {
      retry = setTimeout(sendNext, Math.min(2 ** failures * SECOND, LONGEST_BACKOFF));
      failures += 1;
    } else {
      failures = 0;
      settleMessage(message, error ? { refusal: error.message } : { isSent: true });
    }
  }

  const stops = [onOutboxChange(sendNext), onSocketEvent('connect', sendNext)];
  return () => {
    isStopped = true;
    stopAll(stops);
  };
}

/** Sends and receives messages on whichever screen is open. */
export function useMessageDelivery() {
  useEffect(() => {
    const stops = [
      startSending(),
      onSocketEvent('message:new', receive),
      onSocketEvent('connect', () => catchUp('/conversations', threadPath(''))),
      ...CONVERSATION_EVENTS.map((event) => onSocketEvent(event, () => catchUp('/conversations'))),
    ];
    return () => stopAll(stops);
  }, []);
}
