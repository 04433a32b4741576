import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/api';
import { useAddressStore } from '../stores/addressStore';
import { useUser } from './useAccount';
import { refresh, replaceResource, useList, useResource } from './useServerData';
import { useSocketEvent } from './useSocket';

const SETTINGS = '/me/notice-settings';

export const useNotices = () => useList('/notices', { keepOffline: true, staleTime: 0 });

const useUnreadQuery = () =>
  useResource('/notices/unread', { keepOffline: true, refetchOnWindowFocus: 'always' });

export const useUnreadNotices = () => useUnreadQuery().data?.items ?? [];

/** The ids of the things under a tab, such as "/appointments", that have unread notices. */
export function useUnreadSubjects(tab) {
  const unread = useUnreadNotices().filter((notice) => notice.tab === tab);
  return new Set(unread.map(({ subjectId }) => subjectId));
}

const markRead = (which) => api.post('/notices/read', which).then(() => refresh('/notices'));

export const markAllRead = () => markRead({});

// If this fails the badge stays, and it is tried again when the subject is next in view.
export const markSubjectRead = (subjectId) => markRead({ subjectId }).catch(() => {});

export const useNoticeSettings = (options) => useResource(SETTINGS, options);

export const changeNoticeSetting = async (change) =>
  replaceResource(SETTINGS, await api.patch(SETTINGS, change));

/** A subject is open when its id is in the address. The account's own address is /me. */
function useReadWhatIsOpen() {
  const accountId = useUser()?.id;
  const address = useAddressStore((state) => state.address);
  const { data, dataUpdatedAt } = useUnreadQuery();
  const isOpen = (id) => (id === accountId ? address === '/me' : address.includes(id));
  const subjectId = data?.items.map((notice) => notice.subjectId).find(isOpen);
  useEffect(() => {
    if (subjectId && focusManager.isFocused()) markSubjectRead(subjectId);
  }, [subjectId, dataUpdatedAt]);
}

const REFRESH_BY_TOPIC = {
  // Not the slots: a client whose reply was lost must be able to send the same booking again.
  appointments: () => refresh('/appointments', '/me/payouts'),
  account: () => refresh('/me/account', '/me/payouts'),
  community: () => refresh('/posts'),
};

/** Keeps the badges, and the screens that notices are about, up to date. */
export function useLiveNotices() {
  useSocketEvent('notice:new', ({ topic }) => {
    refresh('/notices');
    REFRESH_BY_TOPIC[topic]?.();
  });
  useSocketEvent('notice:read', () => refresh('/notices'));
  useSocketEvent('connect', () => refresh('/notices', '/appointments', '/me/account'));
  useReadWhatIsOpen();
}
