import { useLinkTo } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { api } from '../services/api';
import * as push from '../services/push';
import { keyOf } from '../services/queryClient';
import { createAccountStore } from '../stores/accountStore';
import { useAddressStore } from '../stores/addressStore';
import { askToConfirm } from '../stores/confirmStore';
import { useSessionStore } from '../stores/sessionStore';
import { markSubjectRead, useNoticeSettings, useUnreadNotices } from './useNotices';
import { refresh } from './useServerData';

const PATH = '/me/phone';

const AWAITS_A_REPLY = /^\/(appointments|messages)\/./;

const useOfferStore = createAccountStore('pushOffer', { wasMade: false, wasPrompted: false });

useSessionStore.subscribe(
  (session, previous) => previous.token && !session.token && push.stopPush(),
);

/** Until its owner has allowed or denied push, the server does not know a phone, and so mails. */
async function reportPermission() {
  const { granted, canAskAgain } = await push.readPushPermission();
  if (granted || !canAskAgain || useOfferStore.getState().wasPrompted) {
    await api.put(PATH, {
      platform: Platform.OS,
      pushToken: granted ? await push.getPushToken() : null,
    });
  }
  return { granted, canAskAgain };
}

/** A query for `{granted, canAskAgain}`. The permission or token can change while the app is away. */
export function usePushPermission() {
  const settings = useNoticeSettings({ enabled: push.CAN_RECEIVE_PUSH });
  return useQuery({
    queryKey: keyOf(PATH),
    queryFn: reportPermission,
    enabled: push.CAN_RECEIVE_PUSH && settings.data?.hasPush === true,
    refetchOnWindowFocus: 'always',
  });
}

export async function allowPush() {
  await push.requestPushPermission();
  useOfferStore.setState({ wasMade: true, wasPrompted: true });
  await refresh(PATH);
  await refresh('/me/notice-settings');
}

/** A lawyer waits on others from the start, and a client once they have booked or written. */
function useOfferWhenItMatters(role) {
  const { data: permission } = usePushPermission();
  const matters = useAddressStore(
    ({ address }) => role === 'lawyer' || AWAITS_A_REPLY.test(address),
  );
  const canOffer = permission?.canAskAgain && !permission.granted;
  useEffect(() => {
    if (!matters || !canOffer || useOfferStore.getState().wasMade) return;
    useOfferStore.setState({ wasMade: true });
    askToConfirm({
      title: 'Get notified on this phone?',
      message:
        'Hear at once about booking changes, reminders and messages. Your lock screen never shows who they are from or what they say.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
      onConfirm: allowPush,
    });
  }, [matters, canOffer]);
}

export function usePush(role) {
  const linkTo = useLinkTo();
  const unreadCount = useUnreadNotices().length;
  useOfferWhenItMatters(role);
  useEffect(() => {
    push.setIconBadge(unreadCount);
  }, [unreadCount]);
  useEffect(
    () =>
      push.onPushTapped(({ path, subjectId }) => {
        linkTo(path);
        markSubjectRead(subjectId);
      }),
    [linkTo],
  );
}
