import { api } from './api';
import { keyOf, queryClient } from './queryClient';

const MAX_CATCH_UP_PAGES = 10;
const KEPT_AFTER_LEAVING = 100;

/** Where a conversation's loaded messages are cached, newest first. */
export const threadPath = (conversationId) => `/threads/${conversationId}`;

const threadKey = (conversationId) => keyOf(threadPath(conversationId));

const heldMessages = (conversationId) => queryClient.getQueryData(threadKey(conversationId)) ?? [];

/** Changes a loaded thread without passing it off as freshly fetched. */
function changeThread(conversationId, change) {
  const key = threadKey(conversationId);
  const { data, dataUpdatedAt } = queryClient.getQueryState(key) ?? {};
  return data && queryClient.setQueryData(key, change(data), { updatedAt: dataUpdatedAt });
}

const merged = (...lists) =>
  [...new Map(lists.flat().map((message) => [message.seq, message])).values()].sort(
    (a, b) => b.seq - a.seq,
  );

/** The newest message whose predecessor is missing from the middle of the list. */
export const messageAfterGap = (messages) =>
  messages.find(({ seq }, index) => messages[index + 1]?.seq < seq - 1);

const fetchPage = async (conversationId, before, signal) =>
  (await api.get(`/conversations/${conversationId}/messages`, { params: { before }, signal }))
    .items;

/** Fetches the newest messages and fills any gap. Past a very long one, scrolling loads the rest. */
export async function fetchThread(conversationId, signal) {
  const fetched = [];
  let edge;
  for (let pages = 1; ; pages += 1) {
    fetched.push(...(await fetchPage(conversationId, edge?.seq, signal)));
    const messages = merged(heldMessages(conversationId), fetched);
    edge = messageAfterGap(messages);
    if (!edge) return messages;
    if (pages === MAX_CATCH_UP_PAGES) return messages.slice(0, messages.indexOf(edge) + 1);
  }
}

export async function loadEarlierMessages(conversationId) {
  const earlier = await fetchPage(conversationId, heldMessages(conversationId).at(-1).seq);
  changeThread(conversationId, (held) => merged(held, earlier));
}

/** Adds a message to its thread, and tells whether the thread is loaded and has no gap. */
export function addToThread(message) {
  const messages = changeThread(message.conversationId, (held) => merged([message], held));
  return Boolean(messages) && !messageAfterGap(messages);
}

export function trimThread(conversationId) {
  changeThread(conversationId, (held) => held.slice(0, KEPT_AFTER_LEAVING));
}
