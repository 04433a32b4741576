import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { MINUTE } from '../../common/time.js';
import { api } from '../services/api';
import { onSocketEvent, sendEvent } from '../services/socket';
import {
  fetchThread,
  loadEarlierMessages,
  messageAfterGap,
  threadPath,
  trimThread,
} from '../services/threadCache';
import { useAction } from './useAction';
import { copyFromLists, refresh, useList, useResource } from './useServerData';

const PATH = '/conversations';

// Events bring changes at once. The slow poll finds a lost one that no later event gives away.
const LIVE = { keepOffline: true, staleTime: 0, refetchInterval: MINUTE };

export const useConversations = (box) => useList(PATH, { ...LIVE, params: { box } });

export const useConversation = (id) =>
  useResource(`${PATH}/${id}`, { ...LIVE, ...copyFromLists(PATH, id) });

/** The lookup, and the `conversation` if there is one. Offline, the kept list may know of it. */
export function useConversationWith(personId) {
  const lookup = useList(PATH, { params: { personId }, staleTime: 0 });
  const listed = useConversations('main').items;
  const conversation = [...lookup.items, ...listed].find(({ other }) => other.id === personId);
  return { lookup, conversation };
}

export const useMessageCounts = () =>
  useResource(`${PATH}/counts`, LIVE).data ?? { unread: 0, requests: 0 };

export const useUnreadMessageCount = () => useMessageCounts().unread;

/** `answer` is accept or decline. */
export const answerRequest = ({ id }, answer) =>
  sendEvent(`conversation:${answer}`, { conversationId: id }).finally(() => refresh(PATH));

export const setBlocked = ({ id }, isBlocked) =>
  api[isBlocked ? 'put' : 'delete'](`${PATH}/${id}/block`).finally(() => refresh(PATH));

/** Marks the newest message as read while the thread is in view and has no gap. */
function useReadMark({ id, state }, messages) {
  const isAppInView = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isSeen = useIsFocused() && isAppInView && !messageAfterGap(messages);
  const messageId = isSeen && messages[0]?.id;

  // A new `state` comes with a notice, which the mark clears too.
  useEffect(() => {
    if (!messageId) return undefined;
    const mark = () => sendEvent('message:read', { conversationId: id, messageId }).catch(() => {});
    mark();
    return onSocketEvent('connect', mark);
  }, [id, messageId, state]);
}

/** A conversation's messages, newest first. `earlier` is the action that loads more, if any. */
export function useThread(conversation) {
  const { id } = conversation;
  const query = useResource(threadPath(id), {
    ...LIVE,
    queryFn: ({ signal }) => fetchThread(id, signal),
    // It compares by position, so one new message would make copies of all the others.
    structuralSharing: false,
  });
  const earlier = useAction(() => loadEarlierMessages(id), { showsOwnError: true });
  const messages = query.data ?? [];
  useReadMark(conversation, messages);
  useEffect(() => () => trimThread(id), [id]);
  return { query, messages, earlier: messages.at(-1)?.seq > 1 ? earlier : null };
}
